.console {
  display: flex;
  height: 100vh;
  main {
    display: flex;
    flex: 1;
    min-width: 0;
  }
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 18px;
  font-weight: 700;
}

.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  width: 224px;
  padding: 24px 12px 12px;
  border-right: 1px solid var(--outline);
  background: var(--card);
  overflow-y: auto;
  .brand,
  h3,
  strong {
    padding: 0 12px 4px;
  }
  a {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
    min-height: 44px;
    padding: 10px 12px;
    border-radius: 12px;
    color: var(--secondary);
    font-weight: 500;
    text-decoration: none;
    @media (pointer: fine) {
      min-height: 31px;
      padding-block: 4px;
    }
  }
  a:hover {
    background: var(--page);
  }
  a.active {
    background: var(--actionTint);
    color: var(--action);
    font-weight: 600;
  }
  .count {
    min-width: 22px;
    padding: 2px 6px;
    border-radius: 11px;
    background: var(--action);
    color: var(--onAction);
    font-size: 12px;
    font-weight: 600;
    text-align: center;
  }

  footer {
    margin-top: auto;
  }
}

.page,
.panel-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 24px;
  overflow-y: auto;
  container-type: inline-size;
  > * {
    flex-shrink: 0;
  }
}

.panel {
  display: flex;
  flex-direction: column;
  width: 46%;
  border-left: 1px solid var(--outline);
  background: var(--card);
  &.wide {
    width: 62%;
  }
  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 12px 8px 12px 24px;
    border-bottom: 1px solid var(--outline);
    overflow-wrap: anywhere;
  }
  > footer {
    padding: 14px 24px;
    border-top: 1px solid var(--outline);
    > .button {
      white-space: normal;
      overflow-wrap: anywhere;
    }
  }
  .panel-body {
    gap: 24px;
    outline-offset: -2px;
  }
  > footer:empty {
    display: none;
  }
  .flush {
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  :is(th, td) {
    padding: 8px 12px 8px 0;
  }
  @media (width < 960px) {
    &,
    &.wide {
      position: fixed;
      inset: 0;
      width: auto;
    }
  }
}

.facts {
  display: grid;
  grid-template-columns: 136px minmax(0, 1fr);
  gap: 8px 16px;
  dt {
    color: var(--secondary);
  }
}

dialog {
  width: 500px;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
  > header {
    margin-bottom: 16px;
  }
  &::backdrop {
    background: var(--scrim);
  }
}

.sign-in {
  max-width: 420px;
  margin: 14vh auto;
  padding: 32px;
  .button {
    flex: 1;
  }
}

.toast {
  position: fixed;
  bottom: 24px;
  left: 248px;
  max-width: 340px;
  padding: 12px 20px;
  border-left: 4px solid;
  border-radius: 12px;
  background: var(--successTint);
  color: var(--success);
  font-weight: 600;
  box-shadow: 0 8px 24px var(--shadow);
  pointer-events: none;
  /* In a narrow window a panel reaches this corner, with its decisions at its foot. */
  @media (width < 1200px) {
    .console:has(.panel) & {
      bottom: 140px;
    }
  }
  @media (width < 620px) {
    left: 16px;
  }
  &[data-tone='warning'] {
    background: var(--warningTint);
    color: var(--warning);
  }
  &[data-tone='error'] {
    background: var(--errorTint);
    color: var(--error);
  }
}
