import { expect, it } from 'vitest';
import { sortSwatchesByHue, sortSwatchesForDisplay } from './palette-order';

it('alternates accents with the most vivid lip colors, and lists the other roles after them', () => {
  const swatches = sortSwatchesForDisplay([
    { name: 'Gold', hex: '#C6A56A', role: 'metal' },
    { name: 'Nude', hex: '#C9917E', role: 'lip' },
    { name: 'Red', hex: '#D6123A', role: 'lip' },
    { name: 'Peach', hex: '#F6A27C', role: 'cheek' },
    { name: 'Teal', hex: '#5C807B', role: 'accent' },
  ]);

  expect(swatches.map((swatch) => swatch.name)).toEqual(['Teal', 'Red', 'Nude', 'Peach', 'Gold']);
});

it('keeps pink beside red although their hue angles lie on both sides of 0', () => {
  const swatches = sortSwatchesByHue([
    { name: 'Teal', hex: '#1F7370', role: 'accent' },
    { name: 'Red', hex: '#D6123A', role: 'lip' },
    { name: 'Pink', hex: '#C4589A', role: 'accent' },
  ]);

  expect(swatches.map((swatch) => swatch.name)).toEqual(['Pink', 'Red', 'Teal']);
});
