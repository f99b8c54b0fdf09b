.entry {
  margin-bottom: 12px;
  padding: 4px 16px 16px;
  border: 1px solid color-mix(in srgb, var(--text) 14%, transparent);
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
}

.compactEntry {
  display: flex;
  align-items: flex-start;
  margin: 0 -10px 8px;
  border-radius: var(--mantine-radius-md);
  background: var(--card);
}

.entry[data-dragging],
.compactEntry[data-dragging] {
  box-shadow: var(--floating-shadow);
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--mantine-radius-md);
  color: var(--secondary-text);
}

.frame {
  position: relative;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
}

.frameActions {
  position: absolute;
  top: 6px;
  right: 6px;
}
