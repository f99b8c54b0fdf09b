import { expect, it } from 'vitest';
import { sortConcerns } from './concerns';

it('sorts by severity, then in the order of the concern types', () => {
  const concerns = sortConcerns([
    { type: 'shine', severity: 'mild' },
    { type: 'breakouts', severity: 'mild' },
    { type: 'dark_circles', severity: 'severe' },
  ]);

  expect(concerns.map((concern) => concern.type)).toEqual(['dark_circles', 'breakouts', 'shine']);
});
