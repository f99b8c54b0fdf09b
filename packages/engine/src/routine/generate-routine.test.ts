import { describe, expect, it } from 'vitest';
import type { Product } from '../schemas/product';
import { generateRoutine } from './generate-routine';
import type { RoutineMember } from './skin-needs';
import { createCatalogProduct, createRoutineMember } from './testing/routine-fixtures';

const USER_ID = '3f2b8c1e-7a4d-4e6f-9b21-5c8d7e6fabcd';
const SERUMS = [
  createCatalogProduct({ id: 'calming', category: 'serum', targetConcerns: ['redness'] }),
  createCatalogProduct({ id: 'hydrating', category: 'serum', targetConcerns: ['dryness'] }),
];

function generateSteps(products: Product[], overrides: Partial<RoutineMember> = {}) {
  return generateRoutine({
    userId: USER_ID,
    member: createRoutineMember(overrides),
    products,
    startedOn: '2027-06-11',
  });
}

function listProductIds(products: Product[], overrides: Partial<RoutineMember> = {}) {
  return generateSteps(products, overrides).flatMap((step) => step.product?.productId ?? []);
}

it('keeps the essential steps when the catalog is empty', () => {
  expect(generateSteps([]).map(({ period, title }) => `${period} ${title}`)).toEqual([
    'AM Cleanse',
    'AM Moisturize',
    'AM Protect',
    'PM Cleanse',
    'PM Moisturize',
  ]);
});

it('gives a step the same id whatever the catalog and traits', () => {
  const routines = [generateSteps([]), generateSteps(SERUMS, { skinType: 'dry', skillLevel: 'advanced' })];

  expect(routines.map((steps) => steps.find((step) => step.category === 'sunscreen')?.id)).toEqual([
    '3f2b8c1e-7a4d-4e6f-9b21-5c8d7e6fa00b',
    '3f2b8c1e-7a4d-4e6f-9b21-5c8d7e6fa00b',
  ]);
});

it('chooses the serum for the more severe concern', () => {
  const concerns: RoutineMember['concerns'] = [
    { type: 'redness', severity: 'mild' },
    { type: 'dryness', severity: 'moderate' },
  ];

  expect(listProductIds(SERUMS, { concerns })).toEqual(['hydrating']);
});

it('chooses a serum for a goal when the scan has no concerns', () => {
  expect(listProductIds(SERUMS, { goals: ['hydration'] })).toEqual(['hydrating']);
});

it('names the concern in the step’s reason', () => {
  const steps = generateSteps(SERUMS, { concerns: [{ type: 'redness', severity: 'mild' }] });

  expect(steps.find((step) => step.category === 'serum')?.reason).toContain('the redness in your scan');
});

it('skips unpublished products', () => {
  expect(
    listProductIds([createCatalogProduct({ id: 'draft', category: 'cleanser', published: false })]),
  ).toEqual([]);
});

it('prefers SPF 50 for the sun protection goal', () => {
  const sunscreens = [
    createCatalogProduct({ id: 'a', category: 'sunscreen', name: 'Lotion SPF 30' }),
    createCatalogProduct({ id: 'b', category: 'sunscreen', name: 'Fluid spf50+' }),
  ];

  expect(listProductIds(sunscreens, { goals: ['sun_protection'] })).toEqual(['b']);
});

it.each(['Fluid SPF-50', 'Fluid (SPF: 30)', 'Sonnencreme LSF 50'])('reads the SPF of "%s"', (name) => {
  expect(listProductIds([createCatalogProduct({ id: 'fluid', category: 'sunscreen', name })])).toEqual([
    'fluid',
  ]);
});

it('falls back to SPF 30 for the sun protection goal', () => {
  const sunscreen = createCatalogProduct({ id: 'lotion', category: 'sunscreen', name: 'Lotion SPF 30' });

  expect(listProductIds([sunscreen], { goals: ['sun_protection'] })).toEqual(['lotion']);
});

it('never recommends hydroquinone', () => {
  const serum = createCatalogProduct({
    id: 'hydroquinone',
    category: 'serum',
    targetConcerns: ['uneven_tone'],
  });

  expect(listProductIds([serum], { skillLevel: 'advanced', goals: ['even_tone'] })).toEqual([]);
});

describe('a retinoid', () => {
  const targetConcerns: Product['targetConcerns'] = ['fine_lines', 'uneven_texture'];
  const retinol = createCatalogProduct({ id: 'retinol', category: 'treatment', targetConcerns });
  const acid = createCatalogProduct({ id: 'glycolic', category: 'exfoliant', targetConcerns });
  const member: Partial<RoutineMember> = { skillLevel: 'intermediate', goals: ['fine_lines'] };

  it('starts on two evenings a week', () => {
    const step = generateSteps([retinol], member).find(({ category }) => category === 'treatment');

    expect(step?.weekdays).toEqual([1, 4]);
  });

  it('starts without an exfoliant', () => {
    expect(listProductIds([retinol, acid], member)).toEqual(['retinol']);
  });

  it('is not recommended for texture alone', () => {
    expect(listProductIds([retinol, acid], { ...member, goals: ['smooth_texture'] })).toEqual(['glycolic']);
  });

  it.each(['Retinal 0.05%', 'Adapalene'])('is not recommended when it is %s', (ingredient) => {
    expect(listProductIds([{ ...retinol, keyIngredients: [ingredient] }], member)).toEqual([]);
  });

  it('is not recommended for severe redness', () => {
    expect(
      listProductIds([retinol], { ...member, concerns: [{ type: 'redness', severity: 'severe' }] }),
    ).toEqual([]);
  });
});
