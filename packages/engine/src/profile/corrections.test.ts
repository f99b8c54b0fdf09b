import { describe, expect, it } from 'vitest';
import type { Concern } from '../schemas/scan';
import { setConcernOverride, setTraitOverride } from './corrections';

describe('setTraitOverride', () => {
  it('keeps the other corrections', () => {
    expect(setTraitOverride({ undertone: 'cool' }, 'faceShape', 'heart')).toEqual({
      undertone: 'cool',
      faceShape: 'heart',
    });
  });

  it('removes the correction for a null value', () => {
    expect(setTraitOverride({ faceShape: 'heart' }, 'faceShape', null)).toStrictEqual({});
  });

  it('throws for a value of another trait', () => {
    expect(() => setTraitOverride({}, 'faceShape', 'almond')).toThrow(/faceShape/);
  });
});

describe('setConcernOverride', () => {
  const concerns: Concern[] = [
    { type: 'redness', severity: 'mild' },
    { type: 'shine', severity: 'moderate' },
  ];
  const traits = { scan: { id: 'latest-scan' }, concerns };

  it('replaces the severity of a concern in the latest scan', () => {
    expect(setConcernOverride({}, traits, 'shine', 'severe').concerns).toEqual({
      scanId: 'latest-scan',
      items: [
        { type: 'redness', severity: 'mild' },
        { type: 'shine', severity: 'severe' },
      ],
    });
  });

  it('removes the concern for a null severity', () => {
    expect(setConcernOverride({}, traits, 'shine', null).concerns?.items).toEqual([
      { type: 'redness', severity: 'mild' },
    ]);
  });
});
