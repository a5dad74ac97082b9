.container {
  container-type: inline-size;
}

.row {
  display: grid;
  grid-template-columns: 64px repeat(4, minmax(0, 1fr));
  gap: 8px;
  margin-top: 8px;
}

.rowLabel {
  padding-top: 9px;
  font-size: 12px;
  font-weight: 700;
}

.languageLabel {
  display: none;
}

/* Every cell is as tall as the longest translation in its row. */
.cell {
  display: flex;
  flex-direction: column;
}

.inputWrapper {
  display: grid;
  flex: 1;
}

.input {
  min-height: 100%;
  padding: 7px 10px;
  line-height: 1.45;

  &[data-missing]:not(:focus, [aria-invalid='true']) {
    border: 1px dashed var(--kumoji-warning);
    background: color-mix(in srgb, var(--kumoji-warning-background) 40%, transparent);

    &::placeholder {
      color: var(--kumoji-warning);
      font-size: 12px;
      line-height: 20px;
    }
  }
}

@container (width < 700px) {
  .header {
    display: none;
  }

  .row {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    row-gap: 4px;
  }

  .rowLabel {
    grid-column: 1 / -1;
    font-size: 14px;
  }

  .languageLabel {
    display: block;
    color: var(--kumoji-neutral);
  }
}
