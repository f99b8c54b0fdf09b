import { expect, it } from 'vitest';
import type { Product } from '../schemas/product';
import { createProductReference } from './product-reference';
import { proposeRoutineChanges } from './proposals';
import type { StepRecord } from './schedule';
import type { RoutineMember } from './skin-needs';
import { generateRoutine } from './generate-routine';
import {
  createCatalogProduct,
  createOwnProduct,
  createRoutineMember,
  createRoutineStep,
} from './testing/routine-fixtures';

const USER_ID = '22222222-2222-4222-8222-222222222222';
const RETINOL = createCatalogProduct({
  id: 'retinol',
  category: 'treatment',
  targetConcerns: ['fine_lines'],
});
const PRODUCTS: Product[] = [
  createCatalogProduct({
    id: 'matte',
    name: 'Matte SPF 50',
    category: 'sunscreen',
    suitsSkinTypes: ['oily'],
  }),
  createCatalogProduct({ id: 'mineral', name: 'Mineral SPF 50', category: 'sunscreen' }),
  createCatalogProduct({ id: 'calming', category: 'serum', targetConcerns: ['redness'] }),
  createCatalogProduct({ id: 'hydrating', category: 'serum', targetConcerns: ['dryness'] }),
  RETINOL,
];
const WITH_REDNESS: Partial<RoutineMember> = { concerns: [{ type: 'redness', severity: 'mild' }] };
const WITH_FINE_LINES: Partial<RoutineMember> = { skillLevel: 'intermediate', goals: ['fine_lines'] };

function generateSteps(overrides: Partial<RoutineMember> = {}): StepRecord[] {
  return generateRoutine({
    userId: USER_ID,
    member: createRoutineMember(overrides),
    products: PRODUCTS,
    startedOn: '2027-04-01',
  });
}

function listProposals(steps: StepRecord[], overrides: Partial<RoutineMember>): string[] {
  const member = createRoutineMember(overrides);
  return proposeRoutineChanges({
    member,
    products: PRODUCTS,
    steps,
    date: '2027-06-11',
  }).map(({ kind, proposedStep }) => `${kind} ${proposedStep.product?.productId ?? 'none'}`);
}

it('proposes nothing when the traits are unchanged', () => {
  expect(listProposals(generateSteps(WITH_REDNESS), WITH_REDNESS)).toEqual([]);
});

it('proposes a step for a new concern', () => {
  expect(listProposals(generateSteps(), WITH_REDNESS)).toEqual(['add calming']);
});

it('proposes replacing a product that does not suit the new skin type', () => {
  expect(listProposals(generateSteps({ skinType: 'oily' }), { skinType: 'dry' })).toEqual([
    'replace mineral',
  ]);
});

it('proposes replacing a serum whose concern gave way to another', () => {
  const steps = generateSteps({ concerns: [{ type: 'dryness', severity: 'mild' }] });

  expect(listProposals(steps, WITH_REDNESS)).toEqual(['replace calming']);
});

it('proposes pausing a retinoid when skin has become sensitive', () => {
  const retinolStep = createRoutineStep({ category: 'treatment', product: createProductReference(RETINOL) });

  expect(listProposals([...generateSteps(), retinolStep], { skinType: 'sensitive' })).toEqual([
    'pause retinol',
  ]);
});

it('does not propose pausing the only sunscreen when the skin type changes', () => {
  const proposals = proposeRoutineChanges({
    member: createRoutineMember({ skinType: 'dry' }),
    products: PRODUCTS.filter((product) => product.id !== 'mineral'),
    steps: generateSteps({ skinType: 'oily' }),
    date: '2027-06-11',
  });
  expect(proposals).toEqual([]);
});

it('leaves the member’s own product unchanged', () => {
  const ownStep = createRoutineStep({ category: 'serum', product: createOwnProduct('My serum') });

  expect(listProposals([...generateSteps(), ownStep], WITH_REDNESS)).toEqual([]);
});

it('leaves a paused step unchanged', () => {
  const steps = generateSteps({ skinType: 'oily' }).map((step) => ({ ...step, active: false }));

  expect(listProposals(steps, { skinType: 'dry' })).toEqual([]);
});

it('proposes a retinoid for a routine without harsh actives', () => {
  expect(listProposals(generateSteps(), WITH_FINE_LINES)).toContain('add retinol');
});

it.each(['Tretinoin', 'Glycolic toner'])('proposes no retinoid beside nightly %s', (name) => {
  const steps = [...generateSteps(), createRoutineStep({ product: createOwnProduct(name) })];

  expect(listProposals(steps, WITH_FINE_LINES)).not.toContain('add retinol');
});

it('proposes no addition to a period with 20 steps', () => {
  const steps = [...generateSteps(), ...Array.from({ length: 18 }, () => createRoutineStep())];

  expect(listProposals(steps, WITH_REDNESS)).toEqual([]);
});

it('proposes one change for a product that both periods use', () => {
  const foam = createCatalogProduct({ id: 'foam', category: 'cleanser', suitsSkinTypes: ['oily'] });
  const products = [foam, createCatalogProduct({ id: 'milk', category: 'cleanser' })];
  const steps = generateSteps().map((step) =>
    step.category === 'cleanser' ? { ...step, product: createProductReference(foam) } : step,
  );

  const proposals = proposeRoutineChanges({
    member: createRoutineMember(),
    products,
    steps,
    date: '2027-06-11',
  });

  expect(proposals).toMatchObject([
    {
      proposedStep: { period: 'AM', product: { productId: 'milk' } },
      otherPeriodStep: { period: 'PM', product: { productId: 'milk' } },
    },
  ]);
});

it('proposes no serum that another step already uses', () => {
  const product = { ...createOwnProduct('calming'), productId: 'calming' };
  const morningSerum = createRoutineStep({ period: 'AM', category: 'serum', product });

  expect(listProposals([...generateSteps(), morningSerum], WITH_REDNESS)).toEqual([]);
});

it('keeps a retinoid on the one evening that the member chose when it is replaced', () => {
  const oilyRetinol: Product = { ...RETINOL, id: 'retinol-gel', suitsSkinTypes: ['oily'] };
  const step = createRoutineStep({
    category: 'treatment',
    product: createProductReference(oilyRetinol),
    weekdays: [3],
  });

  const proposals = proposeRoutineChanges({
    member: createRoutineMember(WITH_FINE_LINES),
    products: [oilyRetinol, RETINOL],
    steps: [...generateSteps(), step],
    date: '2027-06-11',
  });

  expect(proposals).toMatchObject([{ kind: 'replace', proposedStep: { weekdays: [3] } }]);
});
