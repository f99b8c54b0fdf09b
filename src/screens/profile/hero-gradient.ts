import { convertHexToLch, convertLchToHex } from '@tonelle/engine/color/color';
import { clampValue } from '@tonelle/engine/math/scalar';
import type { Swatch } from '@tonelle/engine/schemas/archetype';

const CHAMPAGNE = { c: 18, h: 75 };
const MAX_CHROMA = 19;
const MIN_CHROMA = 10;

/**
 * Returns a wash in the hue of the palette's second eye shade, its mid-tone neutral. Lightness is fixed,
 * so the hero's text keeps its contrast with any palette.
 */
export function getHeroGradient(palette: readonly Swatch[], isDark: boolean): readonly [string, string] {
  const midTone = palette.filter((swatch) => swatch.role === 'eye')[1];
  const { c, h } = midTone ? convertHexToLch(midTone.hex) : CHAMPAGNE;
  const chroma = clampValue(c, MIN_CHROMA, MAX_CHROMA);
  return isDark
    ? [convertLchToHex({ l: 15, c: chroma * 0.3, h }), convertLchToHex({ l: 27, c: chroma * 0.65, h })]
    : [convertLchToHex({ l: 93, c: chroma * 0.5, h }), convertLchToHex({ l: 83, c: chroma, h })];
}
