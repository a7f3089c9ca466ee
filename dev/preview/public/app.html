<!doctype html>
<html lang="nl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Torenwacht</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"></div>

    <!-- Stand-ins for what the phone's operating system draws. -->
    <div id="status-bar" aria-hidden="true">
      <span id="clock"></span>
      <span id="status-icons">&#xf04a2;&#xf05a9;&#xf0079;</span>
    </div>
    <div id="home-indicator"></div>
    <section id="notification" aria-label="Systeemmelding" hidden>
      <button id="notification-open">
        <img src="/assets/logo.svg" alt="" />
        <strong id="notification-title"></strong>
        <span id="notification-body"></span>
      </button>
      <button id="notification-dismiss" aria-label="Wis systeemmelding">
        ×
      </button>
    </section>
    <dialog id="permission-prompt" aria-labelledby="permission-question">
      <p id="permission-question">Mag Torenwacht je meldingen sturen?</p>
      <form method="dialog">
        <button value="denied">Niet toestaan</button>
        <button value="granted" autofocus>Toestaan</button>
      </form>
    </dialog>

    <script src="/dev/preview/app/index.bundle?platform=web"></script>
  </body>
</html>
