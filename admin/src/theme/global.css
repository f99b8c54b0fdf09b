input,
textarea {
  /* Keeps a focused field clear of the sticky bars. */
  scroll-margin-block: 140px 100px;
}

body {
  background: var(--page);
  font-variant-numeric: lining-nums;
  overflow-wrap: break-word;
}
