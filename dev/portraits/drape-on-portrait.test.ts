import { getPoint } from '@tonelle/engine/face-chart/curves';
import { createDrapeGeometry } from '@tonelle/engine/profile/drape';
import { SKIN_DEPTHS } from '@tonelle/engine/schemas/vocabulary';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { renderPortrait } from './render-portrait';

const PANEL_WIDTH = 100;
const CHIN_INDEX = 152;
/** The lower lip, the middle of the chin, and both lower cheeks. */
const LOWER_FACE_INDICES = [17, 199, 214, 434];

/** Returns one opacity value per panel pixel. */
function rasterizeCloth(clothPath: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="172"><path d="${clothPath}"/></svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

it.each(SKIN_DEPTHS)('leaves the lower face of the %s portrait uncovered', async (skinDepth) => {
  const { landmarks, size } = await renderPortrait({ skinDepth });

  const { crop, clothPath } = createDrapeGeometry({ landmarks, photoSize: size });

  const opacities = await rasterizeCloth(clothPath);
  const faceOpacities = LOWER_FACE_INDICES.map((index) => {
    const [x, y] = getPoint(landmarks, index);
    const scale = PANEL_WIDTH / crop.width;
    return opacities[Math.floor((y - crop.y) * scale) * PANEL_WIDTH + Math.floor((x - crop.x) * scale)];
  });
  expect(faceOpacities).toEqual([0, 0, 0, 0]);
});

it('covers the whole panel below a photo that cuts off the chin', async () => {
  const { landmarks, size } = await renderPortrait();
  const photoSize = { width: size.width, height: Math.round(getPoint(landmarks, CHIN_INDEX)[1]) - 20 };

  const { crop, clothPath } = createDrapeGeometry({ landmarks, photoSize });

  const firstEmptyRow = Math.ceil((crop.height * PANEL_WIDTH) / crop.width) + 1;
  const opacities = (await rasterizeCloth(clothPath)).subarray(firstEmptyRow * PANEL_WIDTH);
  expect(new Set(opacities)).toEqual(new Set([255]));
});
