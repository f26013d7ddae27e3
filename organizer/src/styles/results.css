.sticky {
  @media (width >= 1080px) {
    position: sticky;
    top: 16px;
  }
}

.webcam {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  min-height: 250px;
  padding: 20px;
  text-align: center;

  /* Mirrored, so that the image moves in the same direction as the phone. The decoder reads the original frames. */
  video {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
    transform: scaleX(-1);
  }
}

.webcam-icon {
  color: var(--panelAccent);
  font-size: 56px;
}
.stop-webcam {
  position: absolute;
  right: 12px;
  bottom: 12px;
  min-height: 44px;
  padding: 0 12px;
  font-size: 15px;
}

.code-field {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px 8px;

  label {
    grid-column: 1 / -1;
  }
}

.notice {
  display: grid;
  gap: 6px;
  padding: 20px;
  border-radius: 24px;
  font-weight: 600;
  overflow-wrap: anywhere;

  &.success {
    background: var(--success-banner-background);
    color: var(--success-banner-foreground);
  }
  &.info {
    background: var(--info-banner-background);
    color: var(--info-banner-foreground);
  }
  &.warning {
    background: var(--warning-banner-background);
    color: var(--warning-banner-foreground);
  }
  &.error {
    background: var(--error-banner-background);
    color: var(--error-banner-foreground);
  }
}

.notice-label {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
  svg {
    font-size: 30px;
  }
}
.notice-title {
  font-size: 30px;
  font-weight: 700;
  line-height: 1.12;
}

.needed {
  padding: 16px 16px 8px;

  ul {
    max-height: 180px;
    overflow-y: auto;
  }
  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 40px;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 32px;
  padding: 20px 24px;

  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 40px;
  }
  dd {
    font-size: 52px;
    font-weight: 600;
    line-height: 1.05;
    letter-spacing: -1px;
  }
}

.check-in {
  display: flex;
  align-items: center;
  gap: 16px;

  p {
    color: var(--panelLabel);
    font-size: 15px;
  }
  strong {
    display: block;
    color: var(--panelText);
    font-size: 20px;
  }
  .open {
    color: var(--panelAccent);
  }
  button {
    border-color: var(--panelLabel);
    background: var(--panel);
    color: inherit;
  }
}

/* Rows are grids, because `content-visibility` does not apply to table rows. */
.teams {
  display: block;
  overflow-x: auto;
  text-align: left;

  > thead,
  > tbody {
    display: block;
    min-width: 680px;
  }
  > * > tr {
    display: grid;
    grid-template-columns: minmax(0, 1.25fr) 84px 88px 208px minmax(0, 1fr);
    align-items: center;
    gap: 12px;
    padding: 10px 16px;
  }
  > tbody > .details {
    grid-template-columns: minmax(0, 1fr);
    padding-top: 0;
  }
}

.summary-row {
  border-top: 1px solid var(--outline);
  content-visibility: auto;
  contain-intrinsic-height: auto 50px;
  cursor: pointer;

  &:hover {
    background: var(--background);
  }
  button {
    width: 100%;
    justify-content: start;
    gap: 10px;
    padding: 0;
    border: 0;
    background: none;
    text-align: left;
    white-space: normal;
  }
  button svg {
    color: var(--supportingText);
    font-size: 16px;
  }
  [aria-expanded='true'] svg {
    rotate: 90deg;
  }
  small {
    display: block;
    color: var(--supportingText);
    font-size: 14px;
    font-weight: 400;
  }
}

.bib {
  flex: none;
  min-width: 48px;
  max-width: 40%;
  padding: 2px 8px 3px;
  overflow: hidden;
  border-top: 4px solid var(--brandAccent);
  border-radius: 8px;
  background: var(--surfaceVariant);
  font-size: 18px;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.team-name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  font-size: 18px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.number {
  font-size: 18px;
  font-weight: 600;
}
.warnings {
  display: grid;
  gap: 4px;
  color: var(--warning-foreground);
  font-size: 14px;
  font-weight: 600;
  line-height: 1.2;
  overflow-wrap: anywhere;
}
.team-details {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 14px;
  background: var(--background);
}

.candidate {
  display: flex;
  align-items: center;
  gap: 12px;

  p {
    flex: 1;
    color: var(--supportingText);
    font-size: 15px;
  }
  strong {
    display: block;
    color: var(--text);
    font-size: 18px;
  }
  button {
    min-width: 150px;
  }
}

.passages {
  width: 100%;
  border-collapse: collapse;

  th {
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  th,
  td {
    padding: 6px 12px 6px 0;
  }
  td {
    white-space: nowrap;
  }
  tbody tr {
    border-top: 1px solid var(--outline);
  }
  tr > :first-child {
    width: 64px;
  }
  tr > :nth-child(n + 3) {
    width: 110px;
    text-align: right;
  }
  .pill {
    min-width: 30px;
    padding: 5px 6px;
  }
}
