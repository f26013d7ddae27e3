:root {
  --page: light-dark(#dfe5e6, #1a211f);
  --surface: light-dark(#ffffff, #111e19);
  --text: light-dark(#0f1a16, #f1f5f3);
  --supporting: light-dark(#55635d, #9db0a8);
  --outline: light-dark(#00000024, #ffffff2e);
  color-scheme: light dark;
}

.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font-family: Barlow, sans-serif;
}

.phone {
  padding: 8px;
  border-radius: 36px;
  background: #050807;
}

.phone-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 28px;
}

/* As in React Native's layout, text may be narrower than its longest word. */
.phone-screen [dir] {
  min-width: 0;
}

.fake-camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 36%, #59634a, #232c20 55%, #10160f);
}

.fake-camera.lit {
  filter: brightness(1.6);
}

.fake-sign {
  position: absolute;
  top: 36%;
  left: 50%;
  display: flex;
  padding: 14px;
  background: #e4e4e0;
  transform: translate(-50%, -50%) rotate(-5deg);
}

.panel {
  display: grid;
  gap: 12px;
  width: min(560px, 100%);

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font-size: 22px;
  }

  h2 {
    color: var(--supporting);
    font-size: 12px;
    letter-spacing: 1.8px;
    text-transform: uppercase;
  }

  p {
    color: var(--supporting);
  }

  section {
    display: grid;
    gap: 12px;
    padding: 16px;
    border-radius: 16px;
    background: var(--surface);
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 8px;
  }

  .field {
    display: grid;
    flex: 1;
    gap: 4px;
  }

  .toggle {
    display: flex;
    align-items: center;
    gap: 4px;
    min-height: 32px;
    margin-right: 8px;
    accent-color: #10b981;
  }

  button,
  select,
  .field input {
    box-sizing: border-box;
    min-height: 40px;
    padding: 0 12px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  button {
    font-weight: 600;
    cursor: pointer;
  }

  button:active {
    opacity: 0.7;
  }

  .primary {
    border-color: transparent;
    background: #10b981;
    color: #04241c;
  }
}
