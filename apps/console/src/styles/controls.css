button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button:enabled,
tr[tabindex] {
  cursor: pointer;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--fieldOutline);
  border-radius: 12px;
  background: var(--card);
  font-weight: 600;
  white-space: nowrap;
  &.main {
    border-color: var(--action);
    background: var(--action);
    color: var(--onAction);
  }
  &.danger {
    border-color: var(--error);
    background: var(--errorTint);
    color: var(--error);
  }
  &.quiet {
    border-color: transparent;
    background: none;
    color: var(--secondary);
  }
  /* Its words, not its unseen edge, line up with the column's title. */
  td:first-child > &.quiet {
    margin-left: -17px;
    color: var(--action);
  }
  &:enabled:hover {
    filter: brightness(0.96);
  }
  &:disabled {
    opacity: 0.55;
  }
  &[aria-busy='true'] {
    cursor: progress;
  }
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--fieldOutline);
  border-radius: 12px;
  background: var(--card);
  &[aria-invalid='true'] {
    border-color: var(--error);
  }
}

::placeholder {
  color: var(--caption);
}

textarea {
  min-height: 104px;
  resize: vertical;
}

.field {
  display: grid;
  gap: 6px;
  label {
    font-weight: 600;
  }
  p:empty {
    display: none;
  }
  [role='alert'] {
    color: var(--error);
  }
  [type='checkbox'] {
    width: 20px;
    height: 20px;
    margin: 0;
  }
}

.refusal {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--errorTint);
  color: var(--error);
}

.search {
  display: flex;
  flex: 0 1 480px;
  gap: 8px;
  min-width: 0;
  input {
    flex: 1;
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  button {
    min-height: 44px;
    padding: 0 14px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: var(--secondary);
    font-weight: 600;
  }
  [aria-pressed='true'] {
    background: var(--action);
    color: var(--onAction);
  }
}

.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 16px;
  text-align: start;
  &[data-numeric='true'] {
    font-variant-numeric: tabular-nums;
    text-align: end;
    white-space: nowrap;
  }
}

/* Past this width an unbroken link or name wraps, and leaves the other columns their room. */
td {
  max-width: max(28ch, 40cqi);
}

tbody tr {
  border-top: 1px solid var(--outline);
  &:focus-visible {
    outline-offset: -2px;
  }
  &[tabindex]:hover {
    background: var(--page);
  }
  &[tabindex][aria-current='true'] {
    background: var(--actionTint);
    box-shadow: inset 3px 0 var(--action);
  }
}

.file {
  width: 100%;
  max-height: 60vh;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--neutralTint);
  object-fit: contain;
}

iframe.file {
  height: 60vh;
}

.state {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 56px 24px;
  color: var(--secondary);
  text-align: center;
  strong {
    color: var(--text);
    font-size: 18px;
  }
}

.skeleton {
  display: grid;
  gap: 16px;
  padding: 20px;
  i {
    height: 28px;
    border-radius: 8px;
    background: var(--outline);
  }
  &[role='progressbar'] i {
    @media (prefers-reduced-motion: no-preference) {
      animation: fade 0.8s infinite alternate;
    }
  }
}

@keyframes fade {
  to {
    opacity: 0.45;
  }
}
