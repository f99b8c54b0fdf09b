import { listStepCautions } from '@tonelle/engine/routine/cautions';
import { generateRoutine } from '@tonelle/engine/routine/generate-routine';
import { proposeRoutineChanges } from '@tonelle/engine/routine/proposals';
import type { StepRecord } from '@tonelle/engine/routine/schedule';
import type { RoutineMember } from '@tonelle/engine/routine/skin-needs';
import { sortSteps } from '@tonelle/engine/routine/step-order';
import { COLLECTIONS } from '@tonelle/engine/schemas/collections';
import {
  AGE_BANDS,
  CONCERN_TYPES,
  GOALS,
  SEVERITIES,
  SKILL_LEVELS,
  SKIN_TYPES,
} from '@tonelle/engine/schemas/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { STARTER_PRODUCTS } from './index';

const PROPERTY_OPTIONS = { seed: 20270611, numRuns: 150 };
const USER_ID = '3f2b8c1e-7a4d-4e6f-9b21-5c8d7e6fabcd';

// Independent of the engine's detection, so that a gap in it fails these tests.
const RETINOID_PATTERN = /retin|adapalene/i;
const ACID_PATTERN = /glycolic|lactic|mandelic|salicylic|gluconolactone/i;
const HARSH_PATTERN = new RegExp(
  `${RETINOID_PATTERN.source}|${ACID_PATTERN.source}|benzoyl|ascorbic acid`,
  'i',
);

const memberArbitrary: fc.Arbitrary<RoutineMember> = fc.record({
  skinType: fc.constantFrom(...SKIN_TYPES),
  concerns: fc.uniqueArray(
    fc.record({ type: fc.constantFrom(...CONCERN_TYPES), severity: fc.constantFrom(...SEVERITIES) }),
    { selector: (concern) => concern.type },
  ),
  ageBand: fc.constantFrom(...AGE_BANDS),
  skillLevel: fc.constantFrom(...SKILL_LEVELS),
  goals: fc.subarray([...GOALS]),
});

function generateSteps(member: RoutineMember): StepRecord[] {
  return generateRoutine({ userId: USER_ID, member, products: STARTER_PRODUCTS, startedOn: '2027-04-01' });
}

function listProposals(member: RoutineMember, steps: StepRecord[]) {
  return proposeRoutineChanges({
    member,
    products: STARTER_PRODUCTS,
    steps,
    date: '2027-06-11',
  });
}

function acceptProposals(member: RoutineMember, steps: StepRecord[]): StepRecord[] {
  const proposedSteps = listProposals(member, steps).flatMap(
    ({ currentStep, proposedStep, otherPeriodStep }) => [
      { ...proposedStep, id: currentStep?.id ?? crypto.randomUUID() },
      ...(otherPeriodStep ? [otherPeriodStep] : []),
    ],
  );
  return [...new Map([...steps, ...proposedSteps].map((step) => [step.id, step])).values()];
}

function findProduct(step: StepRecord) {
  return STARTER_PRODUCTS.find((product) => product.id === step.product?.productId);
}

function filterByIngredient(steps: StepRecord[], pattern: RegExp): StepRecord[] {
  return steps.filter((step) =>
    findProduct(step)?.keyIngredients.some((ingredient) => pattern.test(ingredient)),
  );
}

const firstRoutineArbitrary = memberArbitrary.map((member) => ({ member, steps: generateSteps(member) }));
const rescannedRoutineArbitrary = fc
  .tuple(firstRoutineArbitrary, memberArbitrary)
  .map(([{ steps }, member]) => ({
    member,
    steps: acceptProposals(member, steps).filter((step) => step.active),
  }));

describe.each([
  ['a first routine', firstRoutineArbitrary],
  ['a routine with all rescan proposals accepted', rescannedRoutineArbitrary],
])('%s', (_, routineArbitrary) => {
  const routines = fc.sample(routineArbitrary, PROPERTY_OPTIONS);
  const retinoidSteps = routines.flatMap(({ steps }) => filterByIngredient(steps, RETINOID_PATTERN));

  it('ends every morning with a daily sunscreen', () => {
    for (const { steps } of routines) {
      const morningSteps = sortSteps(
        steps.filter((step) => step.period === 'AM'),
        [],
      );
      expect(morningSteps.at(-1)).toMatchObject({
        product: { name: expect.stringMatching(/SPF [3-9]\d/) },
        weekdays: [0, 1, 2, 3, 4, 5, 6],
      });
    }
  });

  it('gives sensitive skin and teenagers no harsh active', () => {
    const gentleSteps = routines
      .filter(({ member }) => member.skinType === 'sensitive' || member.ageBand === '13-17')
      .flatMap(({ steps }) => steps);

    expect(filterByIngredient(gentleSteps, HARSH_PATTERN)).toEqual([]);
  });

  it('gives teenagers no anti-aging product', () => {
    const teenSteps = routines
      .filter(({ member }) => member.ageBand === '13-17')
      .flatMap(({ steps }) => steps);

    expect(teenSteps.filter((step) => findProduct(step)?.isAntiAging)).toEqual([]);
  });

  it('schedules retinoids only in the evening', () => {
    expect(new Set(retinoidSteps.map((step) => step.period))).toEqual(new Set(['PM']));
  });

  it('gives every retinoid the pregnancy caution', () => {
    for (const step of retinoidSteps)
      expect(listStepCautions(step, STARTER_PRODUCTS).join()).toContain('pregnant');
  });

  it('never puts a retinoid and an exfoliating acid on one evening', () => {
    const sharedWeekdays = routines.flatMap(({ steps }) => {
      const acidWeekdays = filterByIngredient(steps, ACID_PATTERN).flatMap(({ weekdays }) => weekdays);
      return filterByIngredient(steps, RETINOID_PATTERN)
        .flatMap(({ weekdays }) => weekdays)
        .filter((weekday) => acidWeekdays.includes(weekday));
    });

    expect(sharedWeekdays).toEqual([]);
  });

  it('uses only products that suit the skin type', () => {
    for (const { member, steps } of routines) {
      const skinTypeLists = steps.map((step) => findProduct(step)?.suitsSkinTypes);
      expect(skinTypeLists.filter((list) => list?.length !== 0 && !list?.includes(member.skinType))).toEqual(
        [],
      );
    }
  });

  it('consists of records that sync accepts', () => {
    const { idSchema, dataSchema } = COLLECTIONS.routineSteps;
    const steps = routines.flatMap((routine) => routine.steps);

    expect(
      steps.filter((step) => !idSchema.safeParse(step.id).success || !dataSchema.safeParse(step).success),
    ).toEqual([]);
  });
});

it('gives a beginner at most seven steps across both periods', () => {
  fc.assert(
    fc.property(memberArbitrary, (member) => {
      expect(generateSteps({ ...member, skillLevel: 'beginner' }).length).toBeLessThanOrEqual(7);
    }),
    PROPERTY_OPTIONS,
  );
});

it('proposes nothing after a rescan with the same result', () => {
  fc.assert(
    fc.property(firstRoutineArbitrary, ({ member, steps }) => {
      expect(listProposals(member, steps)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
