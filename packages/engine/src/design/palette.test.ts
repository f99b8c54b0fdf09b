import { blend, wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ['page', 'card', 'input', 'tabBar'] as const;
const TONES = ['brand', 'success', 'warning', 'danger'] as const;
const TEXT_COLORS = ['text', 'secondaryText', ...TONES] as const;

/** `backgrounds` are composited bottom first, since some tokens are translucent. */
function computeContrast(foreground: string, ...backgrounds: [string, ...string[]]) {
  return wcagContrast(blend([...backgrounds, foreground]), blend(backgrounds));
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('WCAG AA contrast of the %s palette', (_name, palette) => {
  it.each(TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface] as const)))(
    'holds for %s on %s',
    (color, surface) => {
      expect(computeContrast(palette[color], palette[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(TONES.flatMap((tone) => (['page', 'card'] as const).map((surface) => [tone, surface] as const)))(
    'holds for %s on its tint over the %s',
    (tone, surface) => {
      expect(computeContrast(palette[tone], palette[surface], palette[`${tone}Tint`])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each([palette.brand, ...palette.buttonGradient])('holds for onBrand on %s', (background) => {
    expect(computeContrast(palette.onBrand, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(palette.headerGradient)('holds for onHeader on %s', (background) => {
    expect(computeContrast(palette.onHeader, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([palette.outline, ...Object.values(palette.metrics)])(
    'holds for the graphic color %s on the page',
    (color) => {
      expect(computeContrast(color, palette.page)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
