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
