:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* A small phone has a plain status bar and a home button. */
@media (max-width: 359px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  #home-indicator {
    display: none;
  }
}

/*
 * A page cannot set env(safe-area-inset-*), so the insets are set on the element
 * through which SafeAreaProvider reads them.
 */
body > [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

body {
  margin: 0;
  overflow: hidden;
  font-family: Inter-Medium;
}

* {
  scrollbar-width: none;
}

input:focus {
  outline: none;
}

#root {
  display: flex;
  height: 100dvh;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 10000;
  /* Dark on a light screen and light on a dark one. */
  mix-blend-mode: difference;
  pointer-events: none;
}

#status-bar {
  inset: 0 8% auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  color: white;
  font: min(15px, 4vw) Inter-Bold;
}

#status-icons {
  font-family: MaterialDesignIcons;
  letter-spacing: 4px;
}

#home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

#notification,
#permission-prompt {
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: light-dark(#ffffff, #273449);
  color: light-dark(#0f172a, #f8fafc);
  box-shadow: 0 8px 32px #02061755;

  button {
    padding: 14px;
    border: 0;
    background: none;
    color: inherit;
    font: 14px Inter-Medium;
    cursor: pointer;
  }
}

#notification:not([hidden]) {
  position: fixed;
  z-index: 10000;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  display: flex;
}

#notification-open {
  display: grid;
  flex: 1;
  grid-template-columns: 40px 1fr;
  gap: 2px 12px;
  text-align: left;
  white-space: pre-line;

  img {
    grid-row: span 2;
    width: 40px;
    border-radius: 9px;
  }

  strong {
    font: 14px Inter-ExtraBold;
  }
}

#permission-prompt {
  width: 270px;
  text-align: center;

  &::backdrop {
    background: #02061799;
  }

  p {
    margin: 24px;
    font: 16px/22px Inter-Bold;
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    border-top: 1px solid #94a3b855;
  }
}
