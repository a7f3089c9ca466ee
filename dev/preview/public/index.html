<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Torenwacht preview</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe id="app" title="Torenwacht" allow="autoplay"></iframe>

    <aside>
      <header>
        <img src="/assets/logo.svg" alt="" />
        <h1>Torenwacht preview</h1>
      </header>
      <p id="dataset"></p>
      <button id="send-sample">Send a sample message</button>

      <h2>Phone</h2>
      <label>
        API
        <select id="api-mode">
          <option value="normal">Normal</option>
          <option value="delayed">Delayed</option>
          <option value="failing">Failing</option>
        </select>
      </label>
      <label>
        Notification permission
        <select id="permission">
          <option value="undetermined">Not asked</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label>
        Alarm sound
        <select id="audibility">
          <option value="bypassesDoNotDisturb">Always</option>
          <option value="blockedByDoNotDisturb">Not in DND</option>
          <option value="muted">Muted</option>
        </select>
      </label>
      <label>
        Appearance
        <select id="color-scheme">
          <option value="light dark">System</option>
          <option value="light">Light</option>
          <option value="dark">Dark</option>
        </select>
      </label>
      <div class="button-row">
        <button id="relaunch">Relaunch</button>
        <button id="reinstall">Reinstall</button>
      </div>

      <h2>Device calls</h2>
      <ul id="device-calls" aria-label="Device calls"></ul>
    </aside>

    <script src="/dev/preview/panel/index.bundle?platform=web"></script>
  </body>
</html>
