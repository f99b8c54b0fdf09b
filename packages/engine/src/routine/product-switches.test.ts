import { expect, it } from 'vitest';
import { createProductSwitch, getTrialDay, replaceProduct, suggestTargetMetric } from './product-switches';
import { createCatalogProduct, createOwnProduct, createRoutineStep } from './testing/routine-fixtures';

const STEP = createRoutineStep({ product: createOwnProduct('Serum'), startedOn: '2027-06-01' });
const SWITCHES = [createProductSwitch(STEP, null, 'hydration')];

it.each([
  ['2027-05-31', 0],
  ['2027-06-01', 0],
  ['2027-06-29', 28],
  ['2027-06-30', null],
])('counts %s as trial day %s', (date, expectedDay) => {
  expect(getTrialDay(STEP, SWITCHES, date)).toBe(expectedDay);
});

it('has no trial day once the step has another product', () => {
  expect(getTrialDay({ ...STEP, product: createOwnProduct('Oil') }, SWITCHES, '2027-06-02')).toBeNull();
});

it('names the switch of a step without a product by its title', () => {
  expect(createProductSwitch(createRoutineStep({ title: 'Gua sha' }), null, 'texture').newProduct.name).toBe(
    'Gua sha',
  );
});

it('suggests the metric of the first measurable concern', () => {
  const product = createCatalogProduct({
    id: 'serum',
    category: 'serum',
    targetConcerns: ['redness', 'shine'],
  });

  expect(suggestTargetMetric(product)).toBe('pores');
});

it('keeps the purpose and the member’s note, but not why the old product was chosen', () => {
  const step = createRoutineStep({ reason: 'Holds water in. Chosen for dry skin. Neck too!' });

  expect(replaceProduct(step, createOwnProduct('Oil'), '2027-06-11').reason).toBe(
    'Holds water in. Neck too!',
  );
});
