:root {
  --kumoji-header-height: 64px;
  --kumoji-border: 1px solid var(--kumoji-divider);

  /* Keeps a focused field clear of the sticky page header. */
  scroll-padding-top: calc(var(--kumoji-header-height) + 16px);
}

/* The build compiles light-dark() for older browsers, and needs literal color-scheme values to do so. */
:root[data-mantine-color-scheme='light'] {
  color-scheme: light;
}

:root[data-mantine-color-scheme='dark'] {
  color-scheme: dark;
}

body {
  background: var(--kumoji-page);
  font-size: var(--mantine-font-size-sm);
}

.mantine-Text-root:lang(ja),
.mantine-Notification-root:lang(ja) {
  word-break: auto-phrase;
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
