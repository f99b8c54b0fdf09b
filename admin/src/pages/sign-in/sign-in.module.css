.page {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  min-height: 100dvh;
}

.hero {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding: 56px;
  background:
    linear-gradient(transparent 30%, var(--dark-page) 82%),
    url('../../../../assets/art/welcome-silk.webp') center top / cover var(--dark-page);
  color: var(--dark-text);
}

.slogan {
  max-width: 8.5em;
  margin: 12px 0 0;
  font: 600 clamp(2rem, 4.4vw, 4rem) / 1.02 var(--mantine-font-family-headings);
}

.panel {
  place-self: center;
  width: min(100%, 440px);
  padding: 32px 20px;
}

@media (width < 48em) {
  .page {
    grid-template: 260px 1fr / minmax(0, 1fr);
  }

  .hero {
    padding: 24px 20px;
    border-radius: 0 0 32px 32px;
  }

  .panel {
    align-self: start;
  }
}
