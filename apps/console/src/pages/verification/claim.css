.claim-beside-evidence {
  display: grid;
  grid-template-columns: 180px minmax(0, 1fr);
  gap: 24px;
  align-items: start;
  .facts {
    display: block;
  }
  dd {
    margin-bottom: 10px;
    font-weight: 600;
  }
  &[data-enlarged='true'] {
    grid-template-columns: minmax(0, 1fr);
    > :last-child {
      order: -1;
    }
    img.file {
      max-height: none;
    }
  }
}

.evidence {
  position: relative;
  > button {
    position: absolute;
    top: -12px;
    right: 0;
  }
}

.findings {
  display: grid;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  &:empty {
    display: none;
  }
  > section {
    display: flex;
    flex-flow: row wrap;
    gap: 4px 20px;
    align-items: center;
  }
  h3 {
    width: 100%;
  }
}

.tick {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 32px;
  input {
    flex: none;
    width: 24px;
    height: 24px;
    margin: 0;
    accent-color: var(--action);
  }
}

.faces {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 8px;
  figure {
    margin: 0;
  }
  > :nth-child(-n + 2) {
    grid-column: span 3;
  }
}
