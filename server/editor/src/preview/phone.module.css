.phone {
  flex: 0 1 580px;
  width: 276px;
  min-height: 360px;
  margin: 0 auto;
  overflow: hidden;
  border: 6px solid light-dark(#1c1c1c, #444444);
  border-radius: 38px;
  isolation: isolate;
}

.screen {
  height: 100%;
  overflow-y: auto;
  background: var(--kumoji-card);
  font-size: 11px;
  line-height: 1.55;
  overflow-wrap: anywhere;
  scrollbar-width: none;
}

.cover {
  position: relative;
  display: grid;
  height: 200px;
  background: var(--kumoji-accent-background);
  color: var(--kumoji-accent);
  place-items: center;

  & > img {
    width: 100%;
    height: 200px;
    object-fit: cover;
  }
}

.coverCaption {
  position: absolute;
  right: 8px;
  bottom: 20px;
  max-width: 90%;
  padding: 1px 6px;
  border-radius: 4px;
  background: rgb(0 0 0 / 65%);
  color: #ffffff;
  font-size: 9px;
  font-weight: 600;
}

.sheet {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 5px;
  margin-top: -12px;
  padding: 12px 12px 28px;
  border-radius: 12px 12px 0 0;
  background: var(--kumoji-card);
}

.section {
  margin-top: 8px;
  white-space: pre-line;
}

.actions {
  display: flex;
  justify-content: space-around;
  margin: 0 -12px;
  padding: 6px 4px 12px;
  border-bottom: var(--kumoji-border);

  & > svg {
    width: 32px;
    height: 32px;
    padding: 9px;
    overflow: visible;
    border-radius: 50%;
    background: var(--kumoji-page);
  }
}

.tabs {
  display: flex;
  margin-top: 3px;
  font-size: 10px;
  line-height: 24px;
  text-align: center;

  & > span {
    flex: auto;
    border-radius: 12px;
  }

  & > :first-child {
    background: var(--kumoji-accent-background);
    color: var(--kumoji-accent);
    font-weight: 700;
  }
}
