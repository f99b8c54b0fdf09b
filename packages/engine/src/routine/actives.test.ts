import { expect, it } from 'vitest';
import { detectActives, detectStepActives } from './actives';
import { createProductReference } from './product-reference';
import { createCatalogProduct, createRoutineStep } from './testing/routine-fixtures';

it.each([
  'RETINOL 0.5%',
  'Sérum au rétinol',
  'Retin-A',
  'my tret',
  'Tretinoin',
  'Differin gel',
  'Retinaldehyde',
  'Fragrance-free retinol cream',
  'Retinol, free from fragrance',
  'Retinol (free of parabens)',
  'Retin-A™',
  'tret0.025',
  'Vitamin A serum',
  'No7 retinol cream',
])('detects a retinoid in %j', (text) => {
  expect(detectActives(text)).toEqual(['retinoid']);
});

it.each([
  'Glycolic toner',
  'AHA/BHA peel',
  '2% bha liquid',
  'Acide salicylique',
  'ácido glicólico',
  'Salicylsäure',
  'AHA30%+BHA2% peel',
])('detects an exfoliating acid in %j', (text) => {
  expect(detectActives(text)).toEqual(['exfoliating_acid']);
});

it.each([
  ['Peroxyde de benzoyle', 'other_irritant'],
  ['Hidroquinona 2%', 'hydroquinone'],
])('detects in %j the active %s', (text, expectedActive) => {
  expect(detectActives(text)).toEqual([expectedActive]);
});

it.each([
  'Bakuchiol alternative to retinol',
  'Hyaluronic acid',
  'Butylene glycol',
  'Ethylhexyl salicylate',
  'Alpha arbutin',
  'Ahava cream',
  'Bakuchiol retinol alternative',
  'Retinol-free night cream',
  'Crème sans rétinol',
  '',
])('detects nothing in %j', (text) => {
  expect(detectActives(text)).toEqual([]);
});

const NIGHT_CREAM = createCatalogProduct({ id: 'night-cream', category: 'moisturizer' });
const RETINOL_CREAM = { ...NIGHT_CREAM, keyIngredients: ['Retinol'] };

it('reads an ingredient that was added to a step’s catalog product', () => {
  const step = createRoutineStep({ product: createProductReference(NIGHT_CREAM) });

  expect(detectStepActives(step, [RETINOL_CREAM])).toEqual(['retinoid']);
});

it('keeps the actives of a product that left the catalog', () => {
  const step = createRoutineStep({ product: createProductReference(RETINOL_CREAM) });

  expect(detectStepActives(step, [])).toEqual(['retinoid']);
});
