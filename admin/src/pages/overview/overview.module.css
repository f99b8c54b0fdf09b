.hero {
  --glow: color-mix(in srgb, var(--accent) 24%, transparent);

  padding: clamp(24px, 4vw, 44px);
  border-radius: 32px;
  background:
    radial-gradient(circle at 92% 0, var(--glow) 190px, transparent 191px),
    radial-gradient(circle at 72% 128%, var(--glow) 140px, transparent 141px), var(--header-gradient);
  color: var(--on-header);
}

.shortcut {
  border: 1px solid rgb(255 255 255 / 22%);
  background: rgb(255 255 255 / 8%);
  color: inherit;
}

.shortcut:hover {
  background: rgb(0 0 0 / 12%);
}

.sections {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  grid-auto-flow: dense;
  gap: 16px;
}

.section {
  overflow: hidden;
  color: inherit;
}

.section:hover {
  box-shadow: 0 0 0 2px var(--accent);
}

.section[data-wide] {
  grid-column: span 2;
}

.pictures {
  display: flex;
  height: 120px;
  background: var(--input);
}

.pictures > * {
  flex: 1;
  min-width: 0;
}

@media (width < 48em) {
  .sections {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.activity {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-inline: -10px;
  padding: 7px 10px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
}

.activity:hover {
  background: var(--brand-tint);
}
