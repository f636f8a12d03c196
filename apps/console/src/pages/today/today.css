.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(112px, 1fr));
  gap: 8px;
  button {
    display: flex;
    flex-direction: column;
    padding: 12px 8px 12px 12px;
    text-align: start;
  }
  strong {
    font-size: 24px;
    font-variant-numeric: tabular-nums;
  }
  [aria-pressed='true'] {
    border-color: var(--action);
    box-shadow: inset 0 0 0 1px var(--action);
  }
}

.nothing-listed {
  padding: 16px;
  color: var(--secondary);
}

.weeks td {
  padding-block: 8px;
  white-space: nowrap;
}
