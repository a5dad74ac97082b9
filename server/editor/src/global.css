:root {
  --kumoji-header-height: 64px;
  --kumoji-border: 1px solid var(--kumoji-divider);

  /* Keeps a focused field clear of the sticky page header. */
  scroll-padding-top: calc(var(--kumoji-header-height) + 16px);
}

body {
  background: var(--kumoji-page);
  font-size: var(--mantine-font-size-sm);
}

.lucide {
  flex-shrink: 0;
}

.mantine-Paper-root {
  --paper-border-color: var(--kumoji-divider);
}

@media (pointer: coarse) {
  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-Pagination-control {
    min-width: 44px;
    min-height: 44px;
  }

  .mantine-Input-wrapper {
    --input-height-sm: 44px;
  }
}

@media print {
  body {
    background: none;
  }
}
