import { describe, expect, it } from 'vitest';
import { estimateDurationMin } from './duration';
import { createTestStep } from './testing/lesson-fixtures';

describe('estimateDurationMin', () => {
  it.each([
    [[20], 1],
    [[90, 110], 3],
    [[600, null], 0],
  ])('maps step durations of %j seconds to %i', (durations, expectedMinutes) => {
    const steps = durations.map((durationSeconds) => createTestStep({ durationSeconds }));

    expect(estimateDurationMin({ kind: 'massage', steps })).toBe(expectedMinutes);
  });

  it('rounds the reading time of an article up', () => {
    const steps = [createTestStep({ text: 'word '.repeat(181) })];

    expect(estimateDurationMin({ kind: 'article', steps })).toBe(2);
  });
});
