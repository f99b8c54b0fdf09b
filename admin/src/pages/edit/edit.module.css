.bar {
  position: sticky;
  top: 0;
  z-index: 10;
  display: flex;
  gap: 16px;
  align-items: center;
  margin: calc(-1 * var(--page-padding));
  margin-bottom: 4px;
  padding: 20px var(--page-padding) 12px;
  background: var(--page);
}

.heading {
  flex: 1;
  min-width: 0;
}

@media (width < 48em) {
  .bar {
    position: static;
  }

  .actions {
    position: fixed;
    inset: auto 0 0;
    z-index: 10;
    justify-content: flex-end;
    padding: 10px 20px;
    border-top: 1px solid var(--border);
    background: var(--navigation);
  }
}
