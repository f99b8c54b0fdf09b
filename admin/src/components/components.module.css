.overline {
  color: var(--brand);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.tag,
.notice {
  background: var(--tone-tint);
  color: var(--tone);
}

.tag {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--mantine-radius-md);
  font-size: 0.875rem;
}

.notice > svg {
  flex: none;
}

.iconTile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--mantine-radius-md);
  background: var(--brand-tint);
  color: var(--brand);
}

.cover {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.art {
  display: flex;
  margin-bottom: 16px;
}

.art img {
  width: 88px;
  height: 112px;
  margin-inline: -10px;
  border: 3px solid var(--card);
  border-radius: 22px;
  box-shadow: var(--card-shadow);
  object-fit: cover;
}

.art img:first-child {
  transform: translateY(8px) rotate(-9deg);
}

.art img:nth-child(2) {
  z-index: 1;
}

.art img:last-child {
  transform: translateY(8px) rotate(9deg);
}

.dropZone {
  display: flex;
  flex-direction: column;
  gap: 4px;
  align-items: center;
  justify-content: center;
  width: 100%;
  padding: 20px;
  border: 1.5px dashed var(--outline);
  border-radius: var(--mantine-radius-lg);
  color: var(--brand);
  text-align: center;
}

.dropZone:hover,
.dropZone[data-dragging] {
  background: var(--brand-tint);
}

.shade {
  height: 100%;
  background-image: linear-gradient(135deg, rgb(255 255 255 / 18%), transparent 35% 70%, rgb(0 0 0 / 8%));
}

.thumbnail {
  flex: none;
  width: 52px;
  height: 52px;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  box-shadow: 0 0 0 1px var(--border);
}

.tipArt {
  height: 100%;
  /* A thumbnail shows a small, calm part of the picture, so that its icon stays legible. */
  background: url('../../../assets/art/silk-sage.webp') center / max(100%, 260px);
  color: var(--mantine-color-white);
}

.tipArt[data-period='AM'] {
  background-image: url('../../../assets/art/silk-champagne.webp');
  color: var(--mantine-color-black);
}

.tipArt[data-period='PM'] {
  background-image: url('../../../assets/art/silk-rose.webp');
}
