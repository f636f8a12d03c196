.authenticator-key {
  display: flex;
  gap: 16px;
  align-items: center;
  img {
    flex: none;
    border: 1px solid var(--outline);
    border-radius: 12px;
  }
  code {
    width: 20ch;
    font-size: 15px;
    user-select: all;
  }
}
