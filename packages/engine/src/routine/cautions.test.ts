import { describe, expect, it } from 'vitest';
import { findActiveOverlaps, listStepCautions } from './cautions';
import type { StepRecord } from './schedule';
import { createOwnProduct, createRoutineStep } from './testing/routine-fixtures';

const RETINOID_STEP = createRoutineStep({ product: createOwnProduct('Adapalene gel'), weekdays: [1, 3, 5] });
const ACID_STEP = createRoutineStep({ title: 'Glycolic toner', weekdays: [3, 6] });

describe('listStepCautions', () => {
  it('gives the member’s own retinoid the pregnancy caution', () => {
    expect(listStepCautions(RETINOID_STEP, [])).toEqual([expect.stringContaining('pregnant')]);
  });

  it('advises moving a morning retinoid to the evening', () => {
    expect(listStepCautions({ ...RETINOID_STEP, period: 'AM' }, [])[0]).toContain('belong in the evening');
  });

  it('gives hydroquinone the pregnancy caution', () => {
    const step = createRoutineStep({ product: createOwnProduct('Hydroquinone 2% cream') });

    expect(listStepCautions(step, [])).toEqual([expect.stringContaining('pregnant')]);
  });

  it('gives other steps no caution', () => {
    expect(listStepCautions(ACID_STEP, [])).toEqual([]);
  });
});

describe('findActiveOverlaps', () => {
  it('returns the evenings that a retinoid and an acid share', () => {
    expect(findActiveOverlaps([RETINOID_STEP, ACID_STEP], [])).toEqual([
      { retinoidStep: RETINOID_STEP, acidStep: ACID_STEP, weekdays: [3] },
    ]);
  });

  it.each<[string, Partial<StepRecord>]>([
    ['on other evenings', { weekdays: [2, 6] }],
    ['in the morning', { period: 'AM' }],
    ['paused', { active: false }],
  ])('ignores an acid that is %s', (_, overrides) => {
    expect(findActiveOverlaps([RETINOID_STEP, { ...ACID_STEP, ...overrides }], [])).toEqual([]);
  });

  it('ignores one product that is formulated with both', () => {
    expect(findActiveOverlaps([createRoutineStep({ title: 'Retinol + AHA serum' })], [])).toEqual([]);
  });
});
