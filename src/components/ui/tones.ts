import type { Palette } from '@tonelle/engine/design/palette';

/** Each tone is also a text color that passes WCAG AA on its tint. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger';

export function getToneTint(palette: Palette, tone: Tone): string {
  return palette[`${tone}Tint`];
}
