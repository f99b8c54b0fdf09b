.search {
  flex: 4 1 220px;
}

.filter {
  flex: 1 1 130px;
  max-width: 180px;
}

.filterInput {
  background: var(--card);
  box-shadow: 0 0 0 1px var(--border);
  font-size: 0.875rem;
  text-overflow: ellipsis;
}

.filterInput:not(:placeholder-shown) {
  padding-right: 36px;
  box-shadow: 0 0 0 1px var(--brand);
  color: var(--brand);
  font-weight: 600;
}

.rows,
.tiles {
  margin: 0;
  padding: 0;
  list-style: none;
}

.rows {
  overflow: hidden;
}

.row {
  position: relative;
  display: flex;
  gap: 14px;
  align-items: center;
  padding: 11px 18px 11px 8px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row:hover,
.row[data-selected] {
  background: color-mix(in srgb, var(--accent) 9%, var(--card));
}

.row .select {
  margin-right: -10px;
}

.tiles {
  --art-ratio: 4 / 5;

  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr));
  gap: 14px;
}

.tiles[data-kind='archetypes'] {
  --art-ratio: 3 / 2;

  grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
}

.tile {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.tile:hover,
.tile[data-selected] {
  box-shadow: 0 0 0 2px var(--accent);
}

.tileArt {
  overflow: hidden;
  aspect-ratio: var(--art-ratio);
}

.title {
  display: -webkit-box;
  overflow: hidden;
  color: inherit;
  font: 600 var(--mantine-h3-font-size) / 1.15 var(--mantine-font-family-headings);
  font-variant-numeric: lining-nums;
  text-decoration: none;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

/* Makes the whole row or tile the link's target. */
.title::after {
  position: absolute;
  inset: 0;
  content: '';
}

.select,
.publish {
  z-index: 1;
  flex: none;
}

.select {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  cursor: pointer;
}

.bulkBar {
  position: sticky;
  bottom: 20px;
  z-index: 2;
  width: fit-content;
  margin: 20px auto 0;
  padding: 10px;
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-xl);
  background: var(--card);
  box-shadow: var(--floating-shadow);
}

@media (width < 36em) {
  .row {
    gap: 10px;
    padding-inline: 0 12px;
  }

  .title {
    font-size: 1.125rem;
  }

  .publish p {
    display: none;
  }
}
