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

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(134px, 1fr));
  gap: 12px;
}

.count {
  padding: 16px;
  color: inherit;
  transition: translate 150ms;
}

.count:hover {
  translate: 0 -2px;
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
