import { renderIcons, renderScreenArt } from './app-art/render-app-art';
import { renderMoodboards } from './moodboards/render-moodboards';
import { renderProductTiles } from './product-tiles/render-product-tiles';

const RENDERERS = new Map([
  ['icons', renderIcons],
  ['screens', renderScreenArt],
  ['moodboards', renderMoodboards],
  ['products', renderProductTiles],
]);

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !RENDERERS.has(name));
if (unknownName !== undefined) {
  console.error(`Unknown art group "${unknownName}"; expected one of: ${[...RENDERERS.keys()].join(', ')}`);
  process.exit(2);
}

for (const [name, render] of RENDERERS) {
  if (requestedNames.length > 0 && !requestedNames.includes(name)) continue;
  console.log(`Rendering ${name}`);
  await render();
}
