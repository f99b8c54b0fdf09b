import path from 'node:path';
import { STARTER_MEDIA_DIRECTORY } from '../../src/starter-content';
import type { ArtFile } from '../art-file';
import { renderMaterial, type MaterialSpec } from '../materials/render-material';

const COVER_SIZE = { width: 840, height: 630 };

const COVERS: [lessonId: string, spec: MaterialSpec][] = [
  ['evening-cleanse', { material: 'foam', colorHex: '#B7B0CC', seed: 1 }],
  ['sunscreen-to-every-edge', { material: 'cream', colorHex: '#FBF3E2', accentHex: '#E8C98A', seed: 2 }],
  ['hydration-in-layers', { material: 'water', colorHex: '#8FB4C6', seed: 3 }],
  ['calm-night-for-breakouts', { material: 'gel', colorHex: '#A9C6B4', seed: 4 }],
  ['exfoliate-without-the-sting', { material: 'drops', colorHex: '#B9A6C6', seed: 5 }],
  ['first-retinol-night', { material: 'silk', colorHex: '#4A5578', seed: 6 }],
  ['morning-for-even-tone', { material: 'drops', colorHex: '#E3A868', seed: 7 }],
  ['mask-by-zone', { material: 'swirl', colorHex: '#9BAA93', seed: 8 }],
  ['base-that-looks-like-skin', { material: 'puddle', colorHex: '#C9966E', accentHex: '#F0E4D3', seed: 9 }],
  ['blush-that-lifts', { material: 'cream', colorHex: '#C9736C', accentHex: '#F1E3D5', seed: 10 }],
  ['lip-that-lasts-dinner', { material: 'silk', colorHex: '#8E3A34', seed: 11 }],
  ['feathered-brows', { material: 'pencil', colorHex: '#6A4C36', accentHex: '#E9DFCC', seed: 12 }],
  ['sculpt-with-shadow-and-light', { material: 'pleats', colorHex: '#A9805F', seed: 13 }],
  ['three-shade-daytime-eye', { material: 'crushed', colorHex: '#A98683', accentHex: '#EBE2DE', seed: 14 }],
  ['wing-in-five-strokes', { material: 'pencil', colorHex: '#23201F', accentHex: '#D5DAE3', seed: 15 }],
  ['bronze-smoky-eye', { material: 'powder', colorHex: '#9C6238', seed: 16 }],
  ['floating-graphic-liner', { material: 'cream', colorHex: '#3463C9', accentHex: '#EFD88F', seed: 17 }],
  ['jewel-halo-eye', { material: 'velvet', colorHex: '#5E2A58', seed: 18 }],
  ['morning-de-puff', { material: 'drops', colorHex: '#94B19F', seed: 19 }],
  ['rested-eyes', { material: 'pearls', colorHex: '#9DB2C4', seed: 20 }],
  ['jaw-release', { material: 'silk', colorHex: '#B08E74', seed: 21 }],
  ['brow-and-temple-release', { material: 'silk', colorHex: '#8C7CA0', seed: 22 }],
  ['slow-fascial-release', { material: 'linen', colorHex: '#B9866A', seed: 23 }],
  ['gua-sha-basics', { material: 'agate', colorHex: '#7FAE94', accentHex: '#E6F0E2', seed: 24 }],
  ['dry-skin', { material: 'swirl', colorHex: '#EFE2CD', seed: 25 }],
  ['oily-skin', { material: 'gel', colorHex: '#9CC3C9', seed: 26 }],
  ['combination-skin', { material: 'powder', colorHex: '#DDB896', seed: 27 }],
  ['normal-skin', { material: 'linen', colorHex: '#D9CBB2', seed: 28 }],
  ['sensitive-skin', { material: 'petals', colorHex: '#EBC3BE', seed: 29 }],
  ['what-goes-on-first', { material: 'puddle', colorHex: '#E6BC72', accentHex: '#EFE6D6', seed: 30 }],
  ['how-much-to-apply', { material: 'cream', colorHex: '#FAF5EC', accentHex: '#C8B9A4', seed: 31 }],
  [
    'giving-a-product-a-fair-trial',
    { material: 'marble', colorHex: '#E8E1D5', accentHex: '#9C8A70', seed: 32 },
  ],
  [
    'finding-your-foundation-shade',
    { material: 'cream', colorHex: '#94613F', accentHex: '#EAD8C2', seed: 33 },
  ],
  ['brushes-and-how-to-wash-them', { material: 'foam', colorHex: '#D8B7AC', seed: 34 }],
  ['reading-a-sunscreen-label', { material: 'swirl', colorHex: '#F1D9A4', seed: 35 }],
  ['living-by-the-uv-index', { material: 'frond', colorHex: '#6F8A5B', accentHex: '#F0D9B0', seed: 36 }],
  ['teenage-skin', { material: 'water', colorHex: '#8FC7BC', seed: 37 }],
  ['mature-skin', { material: 'pearls', colorHex: '#CDB594', seed: 38 }],
];

export function listCovers(): ArtFile[] {
  return COVERS.map(([lessonId, spec]) => ({
    filePath: path.join(STARTER_MEDIA_DIRECTORY, 'covers', `${lessonId}.webp`),
    renderImage: () => renderMaterial(spec, COVER_SIZE),
  }));
}
