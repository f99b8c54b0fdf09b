import path from 'node:path';
import { listAppArt } from './app-art/app-art-files';
import { listCovers } from './covers/cover-files';
import { listMoodboardTiles } from './moodboards/moodboard-files';
import { listProductTiles } from './product-tiles/product-tile-files';
import { writeImage } from './write-image';

const pathFilters = process.argv.slice(2);
const artFiles = [...listAppArt(), ...listMoodboardTiles(), ...listProductTiles(), ...listCovers()]
  .map((file) => ({ ...file, relativePath: path.relative(process.cwd(), file.filePath) }))
  .filter(
    ({ relativePath }) =>
      pathFilters.length === 0 || pathFilters.some((filter) => relativePath.includes(filter)),
  );

if (artFiles.length === 0) {
  console.error(`No art file has a path that contains any of: ${pathFilters.join(', ')}`);
  process.exit(2);
}

for (const { filePath, relativePath, renderImage } of artFiles) {
  await writeImage(await renderImage(), filePath);
  console.log(relativePath);
}
