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
])('detects an exfoliating acid in %j', (text) => {
  expect(detectActives(text)).toEqual(['exfoliating_acid']);
});

it.each([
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

it('reads the key ingredients of a step’s catalog product', () => {
  const product = createCatalogProduct({
    id: 'night-cream',
    category: 'moisturizer',
    keyIngredients: ['Retinol'],
  });
  const step = createRoutineStep({ product: createProductReference(product) });

  expect(detectStepActives(step, [product])).toEqual(['retinoid']);
});
