@page {
  size: A4;
  margin: 0;
}

@media print {
  :root {
    color-scheme: light;
    background: white;
  }
  .page-header {
    display: none;
  }
}

/* Slightly shorter than A4, so that rounding never adds a blank page. */
.sheet {
  width: 210mm;
  height: 296mm;
  padding: 12mm;
  overflow: hidden;
  background: white;
  color: black;
  text-align: center;
  overflow-wrap: anywhere;
  break-inside: avoid;

  + .sheet {
    break-before: page;
  }
}

.cards {
  display: grid;
  grid-template: repeat(3, minmax(0, 1fr)) / repeat(2, minmax(0, 1fr));
}

.team-card {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 2mm 5mm;
  overflow: hidden;
  border: 0.2mm dashed gray;
  line-height: 1.1;

  svg {
    width: 56mm;
    height: 56mm;
  }
}

.card-id,
.card-name {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card-id {
  padding-top: 1mm;
  border-top: 1.2mm solid var(--brandAccent);
  font-size: 4mm;
  font-weight: 700;

  &.short {
    font-size: 11mm;
  }
  &.medium {
    font-size: 6mm;
  }
}

.card-name {
  font-size: 5mm;
  font-weight: 600;
  line-height: 1.2;
}
.card-instruction {
  margin-top: 1.5mm;
  font-size: 3mm;
}

.sign {
  display: flex;
  flex-direction: column;
  align-items: center;

  svg {
    width: 172mm;
    height: 172mm;
  }
}

.sign-heading {
  width: 100%;
  padding-top: 4mm;
  border-top: 4mm solid var(--brandAccent);
  font-size: 8mm;
  font-weight: 600;
  letter-spacing: 1.2mm;
  text-transform: uppercase;
}

.sign-id {
  flex: 1;
  align-content: center;
  font-weight: 700;
  line-height: 1.05;

  &.short {
    font-size: 32mm;
  }
  &.medium {
    font-size: 18mm;
  }
  &.long {
    font-size: 11mm;
  }
  &.longest {
    font-size: 4.5mm;
  }
}

.suffix {
  display: block;
  font-size: 26mm;
  letter-spacing: 3mm;
}
.sign-instruction {
  font-size: 6mm;
}
