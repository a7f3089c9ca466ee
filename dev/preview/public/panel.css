body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px 48px;
  min-height: 100dvh;
  margin: 0;
  background: #cbd5e1;
  color: #0f172a;
  font: 14px/20px Inter-Medium;
}

#app {
  width: 390px;
  height: clamp(568px, 100dvh - 48px, 844px);
  border: 10px solid #020617;
  border-radius: 48px;
  background: #0f172a;
  box-shadow: 0 24px 60px #0f172a55;
  color-scheme: light dark;
}

/* A phone-sized window has no room for a bezel. */
@media (max-width: 440px) {
  #app {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}

aside {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: min(380px, 100%);
  padding: 24px;
  border-radius: 4px;
  background: #ffffff;

  > * {
    margin: 0;
  }
}

header,
label,
.button-row {
  display: flex;
  align-items: center;
  gap: 10px;
}

header img {
  width: 38px;
  border-radius: 6px;
}

h1 {
  margin: 0;
  font: 20px Inter-Black;
}

h2 {
  padding-top: 12px;
  color: #64748b;
  font: 11px Inter-Black;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

button,
select {
  height: 44px;
  padding: 0 10px;
  border: 1px solid #cbd5e1;
  border-radius: 4px;
  background: #ffffff;
  color: inherit;
  font: 14px Inter-Bold;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

select {
  width: 130px;
  margin-left: auto;
}

.button-row button {
  flex: 1;
}

#dataset {
  padding: 10px 12px;
  background: #fef3c7;
  color: #92400e;
  font-family: Inter-Bold;
}

#send-sample {
  border: 0;
  background: #ffb800;
}

#device-calls {
  height: 130px;
  padding: 10px 12px;
  overflow-y: auto;
  background: #f1f5f9;
  color: #334155;
  font: 12px/18px JetBrainsMono-Medium;
  list-style: none;
  overflow-wrap: anywhere;

  &:empty::before {
    content: 'Haptics, tones, shares, links and review prompts are listed here.';
  }
}
