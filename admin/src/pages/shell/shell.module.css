.shell {
  --page-padding: 40px;

  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 32px 14px 14px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--navigation);
}

.wordmark {
  padding-inline: 14px;
  font: 600 var(--mantine-h2-font-size) / 1 var(--mantine-font-family-headings);
}

.wordmark em {
  color: var(--brand);
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.link {
  position: relative;
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  padding-inline: 14px;
  border-radius: var(--mantine-radius-md);
  color: var(--secondary-text);
  text-decoration: none;
}

.link:hover,
.link[aria-current] {
  background: var(--brand-tint);
  color: var(--brand);
}

.link[aria-current] {
  font-weight: 600;
}

.link[aria-current]::before {
  position: absolute;
  left: -14px;
  width: 3px;
  height: 28px;
  border-radius: 0 3px 3px 0;
  background: var(--brand);
  content: '';
}

.main {
  width: min(100%, 1320px);
  margin-inline: auto;
  padding: var(--page-padding);
}

@media (width < 62em) {
  .shell {
    --page-padding: 20px;

    display: block;
  }

  .sidebar {
    position: static;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    height: auto;
    padding: 10px 20px 10px 6px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .sidebar .navigation {
    display: none;
  }
}
