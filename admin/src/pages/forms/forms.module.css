.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(300px, 36%);
  gap: 16px;
  align-items: start;
}

.aside {
  position: sticky;
  top: 104px;
  max-height: calc(100dvh - 120px);
  overflow-y: auto;
  border-radius: var(--mantine-radius-lg);
  box-shadow: var(--card-shadow);
}

.picture {
  overflow: hidden;
  border-radius: 22px;
}

.memberCard {
  overflow: hidden;
  border-radius: 22px;
  background: var(--page);
}

.swatch {
  aspect-ratio: 3 / 4;
  border-radius: 999px;
  box-shadow: inset 0 0 0 1px var(--border);
}

.previewRow {
  display: flex;
  gap: 10px;
  align-items: center;
  width: 100%;
  min-height: 40px;
  padding-inline: 10px;
  border-radius: var(--mantine-radius-sm);
  font-size: 0.875rem;
}

.previewRow:hover,
.previewRow[aria-pressed='true'] {
  background: var(--brand-tint);
}

.face {
  overflow: hidden;
  border-radius: var(--mantine-radius-sm);
  aspect-ratio: 4 / 5;
}

.face[aria-pressed='true'] {
  box-shadow:
    0 0 0 2px var(--card),
    0 0 0 4px var(--brand);
}

.video {
  display: block;
  width: 100%;
  max-height: 420px;
  border-radius: var(--mantine-radius-lg);
  background: var(--dark-page);
}

.pictureOption {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 0;
  border-radius: var(--mantine-radius-md);
  box-shadow: 0 0 0 1px var(--border);
}

.pictureOption img {
  height: auto;
  aspect-ratio: 4 / 5;
}

.pictureOption[data-checked] {
  box-shadow: 0 0 0 2px var(--brand);
}

@media (width < 48em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
    padding-bottom: 64px;
  }

  .aside {
    position: static;
    max-height: none;
  }
}
