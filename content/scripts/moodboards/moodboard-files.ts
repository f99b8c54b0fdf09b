import path from 'node:path';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import { STARTER_ARCHETYPES } from '../../src/archetypes';
import { STARTER_MEDIA_DIRECTORY } from '../../src/starter-content';
import type { ArtFile } from '../art-file';
import { renderMaterial } from '../materials/render-material';
import { MOODBOARD_TILES } from './moodboard-tiles';

const LAST_SQUARE_TILE_INDEX = 4;

function getTileSize(tileIndex: number): ImageSize {
  if (tileIndex === 0) return { width: 450, height: 690 };
  return { width: tileIndex <= LAST_SQUARE_TILE_INDEX ? 340 : 560, height: 340 };
}

function getSwatchHex(archetype: Archetype, swatchName: string): string {
  const swatch = archetype.palette.find(({ name }) => name === swatchName);
  if (!swatch) throw new Error(`Archetype ${archetype.id} has no swatch named "${swatchName}"`);
  return swatch.hex;
}

export function listMoodboardTiles(): ArtFile[] {
  return STARTER_ARCHETYPES.flatMap((archetype, archetypeIndex) =>
    archetype.moodboardKeys.map((mediaKey, tileIndex) => {
      const tile = MOODBOARD_TILES[archetype.id]?.[tileIndex];
      if (!tile) throw new Error(`MOODBOARD_TILES has no entry for ${mediaKey}`);
      const [material, swatchName, accentSwatchName = swatchName] = tile;
      const spec = {
        material,
        colorHex: getSwatchHex(archetype, swatchName),
        accentHex: getSwatchHex(archetype, accentSwatchName),
        seed: archetypeIndex * archetype.moodboardKeys.length + tileIndex + 1,
      };
      return {
        filePath: path.join(STARTER_MEDIA_DIRECTORY, mediaKey),
        renderImage: () => renderMaterial(spec, getTileSize(tileIndex)),
      };
    }),
  );
}
