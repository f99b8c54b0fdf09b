import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import { describe, expect, it } from 'vitest';
import { classifySkinType, estimateOiliness } from './skin-type';

const TYPICAL_SHEEN = { tZone: 0, cheeks: 0 };
const ANSWERS: ScanAnswers = {
  hair: 'natural',
  feelAfterCleansing: 'comfortable',
  middayShine: 'none',
  productReactions: 'rarely',
};

function classifyFromSheen(sheen: typeof TYPICAL_SHEEN, answers: ScanAnswers | null) {
  return classifySkinType(estimateOiliness(sheen, answers), [], answers);
}

describe('classifySkinType', () => {
  it.each([
    ['comfortable', 'none', 'normal'],
    ['tight', 'none', 'dry'],
    ['comfortable', 't_zone', 'combination'],
    ['tight', 't_zone', 'combination'],
    ['oily', 'all_over', 'oily'],
  ] as const)(
    'maps a feel of %s and a shine of %s to %s',
    (feelAfterCleansing, middayShine, expectedType) => {
      expect(classifyFromSheen(TYPICAL_SHEEN, { ...ANSWERS, feelAfterCleansing, middayShine })).toBe(
        expectedType,
      );
    },
  );

  it.each([
    [-1, -1, 'dry'],
    [0, 0, 'normal'],
    [1, 0, 'combination'],
    [1, 1, 'oily'],
  ])(
    'without answers maps a T-zone sheen of %i and a cheek sheen of %i to %s',
    (tZone, cheeks, expectedType) => {
      expect(classifyFromSheen({ tZone, cheeks }, null)).toBe(expectedType);
    },
  );

  it('lets a glossy photo decide when the answers are mixed', () => {
    expect(classifyFromSheen({ tZone: 1, cheeks: 1 }, { ...ANSWERS, feelAfterCleansing: 'oily' })).toBe(
      'oily',
    );
  });

  it('does not let a matte photo overrule shine all over', () => {
    expect(classifyFromSheen({ tZone: -9, cheeks: -9 }, { ...ANSWERS, middayShine: 'all_over' })).toBe(
      'oily',
    );
  });

  it('does not call comfortable skin dry because of soft light', () => {
    expect(classifyFromSheen({ tZone: -9, cheeks: -9 }, ANSWERS)).toBe('normal');
  });

  it.each([
    ['often', 'mild', 'sensitive'],
    ['sometimes', 'moderate', 'sensitive'],
    ['sometimes', 'mild', 'normal'],
    ['rarely', 'severe', 'normal'],
  ] as const)('maps reacting %s with %s redness to %s', (productReactions, severity, expectedType) => {
    const answers = { ...ANSWERS, productReactions };

    expect(classifySkinType(TYPICAL_SHEEN, [{ type: 'redness', severity }], answers)).toBe(expectedType);
  });
});
