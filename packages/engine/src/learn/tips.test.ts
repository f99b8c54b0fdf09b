import { describe, expect, it } from 'vitest';
import type { Tip } from '../schemas/lesson';
import { createTestTip } from './testing/lesson-fixtures';
import { selectTip, type TipCriteria } from './tips';

const CRITERIA: TipCriteria = {
  goals: ['hydration'],
  traits: { skinType: 'dry', concerns: [{ type: 'redness', severity: 'mild' }] },
};
const TIPS = ['a', 'b', 'c'].map((id) => createTestTip({ id }));

describe('selectTip', () => {
  it.each<[Partial<Tip>, boolean]>([
    [{}, true],
    [{ period: 'AM' }, true],
    [{ period: 'PM' }, false],
    [{ skinTypes: ['dry', 'normal'] }, true],
    [{ skinTypes: ['oily'], goals: ['hydration'] }, false],
    [{ concerns: ['redness'], goals: ['sculpting'] }, true],
    [{ concerns: ['shine'], goals: ['hydration'] }, true],
    [{ concerns: ['shine'] }, false],
    [{ goals: ['sculpting'] }, false],
  ])('for the targeting %j returns a morning tip: %s', (targeting, isExpected) => {
    const tip = selectTip([createTestTip(targeting)], CRITERIA, '2027-03-01', 'AM');

    expect(tip !== null).toBe(isExpected);
  });

  it('skips tips for a skin type before the first scan', () => {
    const tips = [createTestTip({ skinTypes: ['dry'] })];

    expect(selectTip(tips, { goals: [], traits: null }, '2027-03-01', 'AM')).toBeNull();
  });

  it('shows every matching tip before repeating one', () => {
    const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];

    expect(dates.map((date) => selectTip(TIPS, CRITERIA, date, 'AM')?.id)).toEqual(['a', 'b', 'c', 'a']);
  });

  it('offsets the evening tip from the morning tip', () => {
    expect(selectTip(TIPS, CRITERIA, '2026-12-30', 'PM')?.id).toBe('b');
  });

  it('ignores the input order', () => {
    expect(selectTip([...TIPS].reverse(), CRITERIA, '2026-12-30', 'AM')?.id).toBe('a');
  });
});
