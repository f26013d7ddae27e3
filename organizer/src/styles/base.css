:root {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  font:
    17px/1.35 Barlow,
    sans-serif;
  font-variant-numeric: tabular-nums;
  accent-color: var(--success-banner-background);
}

* {
  box-sizing: border-box;
  margin: 0;
}
ul {
  padding: 0;
  list-style: none;
}
svg {
  flex: none;
}
strong {
  font-weight: 700;
}
h2 {
  font-size: 22px;
}
:focus-visible {
  outline: 2px solid var(--success-foreground);
  outline-offset: 2px;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 18px;
  border: 1.5px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;

  svg {
    font-size: 20px;
  }
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    filter: brightness(0.88);
  }
  &.primary {
    border-color: transparent;
    background: var(--success-banner-background);
    color: var(--success-banner-foreground);
  }
  &.destructive {
    border-color: transparent;
    background: var(--error-banner-background);
    color: var(--error-banner-foreground);
  }
  &.quiet {
    padding: 0 8px;
    border: 0;
    color: var(--error-foreground);
    font-size: 15px;
  }
  &:disabled {
    background: var(--surfaceVariant);
    color: var(--supportingText);
    filter: none;
    cursor: default;
  }
}

input:not([type]),
textarea {
  min-width: 0;
  padding: 11px 14px;
  border: 1px solid var(--supportingText);
  border-radius: 14px;
  background: var(--surface);

  &:focus-visible {
    outline-offset: -1px;
  }
  &::placeholder {
    color: var(--supportingText);
  }
  &[aria-invalid='true'] {
    border-color: var(--error-foreground);
  }
}

dialog {
  width: min(460px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;

  form {
    display: grid;
    gap: 16px;
  }
  &::backdrop {
    background: var(--backdrop);
  }
}

.dialog-buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.page-header,
main {
  max-width: 1440px;
  margin: auto;
  padding: 16px 24px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding-bottom: 0;

  h1 {
    flex: 1;
    font-size: 24px;
    white-space: nowrap;
  }
  span {
    font-weight: 400;
  }
}

.tabs {
  display: flex;
  padding: 4px;
  border-radius: 16px;
  background: var(--surfaceVariant);

  button {
    min-width: 140px;
    min-height: 44px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: var(--supportingText);
  }
  [aria-current='true'] {
    background: var(--text);
    color: var(--background);
  }
}

.two-columns {
  display: grid;
  grid-template-columns: minmax(320px, 30%) minmax(0, 1fr);
  align-items: start;
  gap: 24px;

  @media (width < 1080px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;

  h2 {
    flex: 1;
  }
}

.card {
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

.panel {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  border-radius: 24px;
  background: var(--panel);
  color: var(--panelText);

  .label {
    color: var(--panelLabel);
  }
}

.contours {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--panelAccent);

  path {
    vector-effect: non-scaling-stroke;
  }
}

.label {
  color: var(--supportingText);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1.8px;
  text-transform: uppercase;
}
.supporting {
  color: var(--supportingText);
  strong {
    color: var(--text);
  }
}

.success {
  background: var(--success-background);
  color: var(--success-foreground);
}
.info {
  background: var(--info-background);
  color: var(--info-foreground);
}
.warning {
  background: var(--warning-background);
  color: var(--warning-foreground);
}
.error {
  background: var(--error-background);
  color: var(--error-foreground);
}

.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 5px 12px;
  border-radius: 999px;
  font-size: 15px;
  font-weight: 700;
  white-space: nowrap;
}

.callout {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 14px;
  font-size: 15px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.checkbox {
  display: flex;
  gap: 10px;
  font-size: 15px;
  cursor: pointer;

  input {
    flex: none;
    width: 20px;
    height: 20px;
  }
  strong {
    display: block;
    font-size: 17px;
  }
}

.tile {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  border-radius: 28px;
  font-size: 44px;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 72px 24px;
  text-align: center;

  h2,
  h3 {
    font-size: 25px;
  }
  p {
    max-width: 440px;
  }
}
