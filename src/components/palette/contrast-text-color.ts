import { computeContrastRatio } from '@tonelle/engine/color/color';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

/** Returns white or black, whichever passes WCAG AA on `backgroundHex`. One of them always does. */
export function getContrastTextColor(backgroundHex: string): string {
  return computeContrastRatio(backgroundHex, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}
