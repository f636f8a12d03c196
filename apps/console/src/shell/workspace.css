.workspace {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  main {
    min-height: 0;
  }
}

.pause {
  padding: 12px 24px;
  border-left: 4px solid var(--warning);
  background: var(--warningTint);
  code {
    font-weight: 600;
    white-space: nowrap;
  }
}

dialog.cover {
  width: 100vw;
  max-width: none;
  height: 100vh;
  max-height: none;
  border: 0;
  border-radius: 0;
  background: var(--page);
}
