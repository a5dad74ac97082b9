.layout {
  display: flex;
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  flex: 0 0 200px;
  width: 200px;
  height: 100dvh;
  overflow-y: auto;
  border-right: var(--kumoji-border);
  background: var(--kumoji-card);
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 6px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;

  &:hover {
    background: var(--kumoji-page);
  }

  &[aria-current] {
    background: var(--kumoji-accent-background);
    color: var(--kumoji-accent);
    font-weight: 700;
  }
}

.count {
  margin-left: auto;
  color: var(--kumoji-neutral);
  font-size: 12px;

  [aria-current] > & {
    color: inherit;
  }
}

.header {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-height: var(--kumoji-header-height);
  padding: 9px 20px;
  border-bottom: var(--kumoji-border);
  background: var(--kumoji-card);
}

.content {
  container: page / inline-size;
  flex: 1;
  min-width: 0;
  max-width: 1400px;
  margin: 0 auto;
  padding: 16px 20px 96px;
}

.aside {
  position: sticky;
  top: var(--kumoji-header-height);
  flex: 0 0 308px;
  height: calc(100dvh - var(--kumoji-header-height));
  padding: 16px;
  overflow-y: auto;
  border-left: var(--kumoji-border);
  background: var(--kumoji-card);
}

@media print {
  .layout {
    min-height: 0;
  }

  .sidebar,
  .header,
  .aside {
    display: none;
  }

  .content {
    padding: 0;
  }
}
