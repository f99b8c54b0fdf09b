import { randomUUID } from 'node:crypto';
import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { generateRoutine } from '@tonelle/engine/routine/generate-routine';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import type { DemoMemberOptions } from '../../dev/demo/demo-member';
import { DEMO_PROFILE, type DemoRecord } from '../../dev/demo/demo-records';

const FIRST_SCAN_DATE = '2025-01-01';

/** Returns a member whose routine was generated for oily skin, and whose rescan reads as dry. */
export function createRescannedMember(): DemoMemberOptions {
  const steps = generateRoutine({
    userId: randomUUID(),
    member: { ...DEMO_PROFILE, skinType: 'oily', concerns: [{ type: 'shine', severity: 'moderate' }] },
    products: STARTER_PRODUCTS,
    startedOn: FIRST_SCAN_DATE,
  });
  return {
    scans: [{ ageDays: 0, traits: { skinType: 'dry', concerns: [{ type: 'dryness', severity: 'mild' }] } }],
    hasGeneratedRoutine: false,
    records: [
      {
        collection: 'routineReview',
        id: SINGLETON_ID,
        data: { scanId: createDatedId(FIRST_SCAN_DATE, randomUUID()) },
      },
      ...steps.map((step): DemoRecord => ({ collection: 'routineSteps', id: step.id, data: step })),
    ],
  };
}
