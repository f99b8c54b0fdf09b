.button {
  height: 44px;
  font-size: 0.875rem;
}

.button[data-size='lg'] {
  height: 50px;
  font-size: var(--mantine-font-size-md);
}

.card {
  box-shadow: var(--card-shadow);
}

.floating {
  background: var(--card);
  border: 1px solid var(--border);
  box-shadow: var(--floating-shadow);
}

.inputWrapper {
  --input-height: 44px;
  --input-height-sm: 44px;
  --input-padding-y-sm: 10px;
  --input-bg: var(--input);
  --input-bd: transparent;
}

.inputWrapper[data-error] {
  --input-bd: var(--danger);
  --input-color: var(--text);
  --input-placeholder-color: var(--secondary-text);
}

.input {
  font-size: var(--mantine-font-size-md);
}

.label {
  margin-bottom: 6px;
  font-weight: 600;
}

.hint {
  margin-top: 6px;
  font-size: var(--mantine-font-size-sm);
  line-height: 1.4;
}

.option {
  padding: 10px 12px;
  border-radius: var(--mantine-radius-sm);
  font-size: 0.875rem;
}

.pill {
  background: var(--card);
  color: var(--text);
  font-size: var(--mantine-font-size-sm);
}

.chip {
  height: 40px;
  padding-inline: 18px;
  border: 1px solid color-mix(in srgb, var(--text) 16%, transparent);
  background: var(--card);
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.chip:hover {
  background: var(--input);
}

.chip[data-checked] {
  padding-inline: 11px 14px;
  border-color: transparent;
  background: var(--brand);
  color: var(--on-brand);
}

.chipIcon {
  color: inherit;
}

.checkbox:not(:checked, [data-indeterminate]) {
  border-color: var(--outline);
  background: var(--card);
}

input:not(:checked) + .switchTrack {
  --switch-thumb-bg: var(--outline);

  background: var(--input);
  box-shadow: inset 0 0 0 1px var(--border);
}

input:checked + .switchTrack {
  --switch-thumb-bg: var(--on-brand);
}

.pageControl {
  border-color: var(--border);
  background: var(--card);
  font-size: 0.875rem;
}

.pageControl[data-active] {
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
}

.modalTitle {
  min-width: 0;
  font: 600 var(--mantine-h2-font-size) / 1.15 var(--mantine-font-family-headings);
  font-variant-numeric: lining-nums;
}

.overlay {
  background: var(--scrim);
}

.notifications[data-position='bottom-right'] {
  /* Above the bars that stick to the bottom of a page. */
  bottom: 96px;
}

.notificationText {
  color: var(--text);
  font-size: 0.875rem;
}

.skeleton::before {
  background: transparent;
}

.skeleton::after {
  background: var(--input);
}

.menuItem {
  min-height: 44px;
  font-size: 0.875rem;
}
