import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { STARTER_CONTENT, STARTER_MEDIA_DIRECTORY } from './starter-content';

it.each([
  ['moodboards', STARTER_CONTENT.archetypes.flatMap((archetype) => archetype.moodboardKeys)],
  ['products', STARTER_CONTENT.products.map((product) => product.imageKey)],
])('has exactly the files in %s that starter content names', async (directory, expectedKeys) => {
  const fileNames = await readdir(path.join(STARTER_MEDIA_DIRECTORY, directory));

  expect(new Set(fileNames.map((fileName) => `${directory}/${fileName}`))).toEqual(new Set(expectedKeys));
});
