import { expect, it } from 'vitest';
import { getArchetypeName } from './archetype-name';

it.each([
  ['a published archetype', 'soft-autumn', 'Gentle Fall'],
  ['an unpublished seasonal archetype', 'deep-winter', 'Deep Winter'],
  ['an unpublished archetype of an editor', '0b9f6c1e-5d0a-4c57-9d55-0d6d2f1f8a11', 'Custom'],
])('names %s', (_description, archetypeId, expectedName) => {
  expect(getArchetypeName([{ id: 'soft-autumn', name: 'Gentle Fall' }], archetypeId)).toBe(expectedName);
});
