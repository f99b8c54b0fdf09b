import { createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import type { DemoMemberOptions } from '../../../dev/demo/demo-member';

const UUID = '22222222-2222-4222-8222-222222222222';
const RETINOL = { productId: null, name: 'Retinol serum', linkUrl: null, isAntiAging: true };

/** A member with aging data in every collection that can hold some. */
export const AGING_DATA: DemoMemberOptions = {
  goals: ['hydration', 'fine_lines'],
  scans: [{ ageDays: 1, traits: { concerns: [{ type: 'fine_lines', severity: 'mild' }] } }],
  checks: [{ date: '2025-03-01' }],
  records: [
    { collection: 'routineSteps', id: UUID, data: createRoutineStep({ product: RETINOL }) },
    {
      collection: 'productSwitches',
      id: UUID,
      data: {
        stepId: UUID,
        oldProduct: null,
        newProduct: RETINOL,
        startedOn: '2025-03-01',
        targetMetric: 'aging',
      },
    },
    {
      collection: 'traitOverrides',
      id: 'singleton',
      data: { concerns: { scanId: `2025-03-01_${UUID}`, items: [{ type: 'fine_lines', severity: 'mild' }] } },
    },
  ],
};

/** Matches any part of `AGING_DATA` that a minor must not receive. */
export const AGING_PATTERN = /\baging\b|fine_lines|Retinol/;
