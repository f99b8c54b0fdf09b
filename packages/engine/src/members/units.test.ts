import { describe, expect, it } from 'vitest';
import { convertUnitsInText } from './units';

describe('convertUnitsInText', () => {
  it.each([
    ['Use 1.25 ml.', 'Use 1/4 tsp.'],
    ['Hold it 45 cm away', 'Hold it 18 in away'],
    ['Draw 3–6 mm past the corner', 'Draw 1/8–1/4 in past the corner'],
    ['Stop 4 cm short', 'Stop 1 1/2 in short'],
    ['Use 2,5 ml', 'Use 1/2 tsp'],
    ['Stop .5 cm short', 'Stop 3/16 in short'],
    ['Use 2.5 mL', 'Use 1/2 tsp'],
    ['Draw 3 - 6 mm', 'Draw 1/8 - 1/4 in'],
    ['between 2 and 4 cm', 'between 3/4 and 1 1/2 in'],
    ['a 5 x 8 cm pad', 'a 2 x 3 in pad'],
    ['SPF 50 for 2 minutes', 'SPF 50 for 2 minutes'],
  ])('converts "%s" to imperial units', (text, expectedText) => {
    expect(convertUnitsInText(text, 'imperial')).toBe(expectedText);
  });

  it.each(['Stop 1/2 cm short', 'Fill 1,000 ml', 'SPF 30 and 2 ml', 'a 0.25 mm roller', '0.1 ml of serum'])(
    'leaves "%s" as written',
    (text) => {
      expect(convertUnitsInText(text, 'imperial')).toBe(text);
    },
  );

  it('leaves the text unchanged for metric units', () => {
    expect(convertUnitsInText('Use 1.25 ml.', 'metric')).toBe('Use 1.25 ml.');
  });
});
