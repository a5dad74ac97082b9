.fieldRow {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 12px;
  padding: 10px 16px 16px;

  /* Lines a switch up with the inputs beside it, which have a label above them. */
  & > :global(.mantine-Switch-root) {
    margin: 28px 0 0 12px;
  }
}

.cardColumns,
.cardRows {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.cardRows {
  grid-template-rows: auto 1fr;
}

@container page (width >= 760px) {
  .cardColumns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
