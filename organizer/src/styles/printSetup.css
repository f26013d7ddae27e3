.list-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px;

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }
  header label {
    font-size: 20px;
    font-weight: 700;
  }
  > p {
    font-size: 15px;
  }
  textarea {
    resize: vertical;
    tab-size: 16;
  }
}

.sheet-preview {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px;
  padding: 24px;
  border-radius: 24px;
  background: var(--surfaceVariant);

  .sheet {
    zoom: 0.32;
    border-radius: 16px;
    box-shadow: 0 4px 24px #00000024;
  }
}
