import { createInputTensor, findOutput, type ModelRunner } from '@tonelle/engine/capture/model-runner';
import { getBounds, intersectRectangles } from '@tonelle/engine/capture/rectangle';
import { resampleImage } from '@tonelle/engine/capture/rgba-image';
import type { Point } from '@tonelle/engine/schemas/primitives';
import type { FacePhoto } from '../face-photo';
import { listPolygonPixels } from '../image/polygon';
import { getPoint, getPolygon, measureDistance } from '../landmarks/landmark';
import { computeChromaticityDistance, computeLuminanceDistance, getChromaticity } from './chromaticity';
import { averageColors, samplePixels, selectQuantileRange, type LinearRgb } from './sampling';

const MASK_SIZE_PX = 256;
const MASK_SIZE = { width: MASK_SIZE_PX, height: MASK_SIZE_PX };
/** The side of the segmented square, in face lengths. */
const HEAD_CROP_SCALE = 2.4;
const MIN_PERSON_PROBABILITY = 0.8;
const EROSION_PX = 4;
/** The mesh's outline from one temple over the forehead to the other. */
const FOREHEAD_ARC = [162, 21, 54, 103, 67, 109, 10, 338, 297, 332, 284, 251, 389];
const NOSE_BRIDGE = 168;
/** Hair is read between these multiples of the arc's distance from the nose bridge. */
const INNER_ARC_SCALE = 1.3;
const OUTER_ARC_SCALE = 2.2;
/** A pixel this close to the skin in both color and brightness is forehead or scalp. */
const SCALP_CHROMATICITY_DISTANCE = 0.17;
const SCALP_LUMINANCE_DISTANCE = 0.9;
const MIN_HAIR_FRACTION = 0.45;
const MIN_HAIR_SAMPLE_COUNT = 50;
/** Of luminance: above the shadows between strands, below the shine. */
const HAIR_QUANTILES = [0.25, 0.7] as const;

/** Samples the band around the forehead, as far as the segmenter says that it belongs to the person. */
async function sampleCrown(segmenter: ModelRunner, { image, landmarks }: FacePhoto): Promise<LinearRgb[]> {
  const [centerX, centerY] = getPoint(landmarks, NOSE_BRIDGE);
  const side = HEAD_CROP_SCALE * measureDistance(landmarks, 10, 152);
  const square = { x: centerX - side / 2, y: centerY - side / 2, width: side, height: side };
  const area = intersectRectangles(square, getBounds(image));
  const head = resampleImage(image, area, MASK_SIZE, { supersampling: 2 });
  const mask = findOutput(await segmenter.run(createInputTensor(head, 0)), MASK_SIZE_PX * MASK_SIZE_PX);

  const getArc = (scale: number): Point[] =>
    getPolygon(landmarks, FOREHEAD_ARC).map(([x, y]) => [
      ((centerX + (x - centerX) * scale - area.x) / area.width) * MASK_SIZE_PX,
      ((centerY + (y - centerY) * scale - area.y) / area.height) * MASK_SIZE_PX,
    ]);
  const neighborOffsets = [0, -EROSION_PX, EROSION_PX, -EROSION_PX * MASK_SIZE_PX];
  const pixelIndices = listPolygonPixels(
    [...getArc(INNER_ARC_SCALE), ...getArc(OUTER_ARC_SCALE).reverse()],
    MASK_SIZE,
  ).filter((index) =>
    neighborOffsets.every((offset) => (mask[index + offset] ?? 0) >= MIN_PERSON_PROBABILITY),
  );
  return samplePixels(head, pixelIndices);
}

/** Returns the hair's color as photographed, or null when the head is bald or cropped by the frame. */
export async function measureHairColor(
  segmenter: ModelRunner,
  face: FacePhoto,
  skinColor: LinearRgb,
): Promise<LinearRgb | null> {
  const colors = await sampleCrown(segmenter, face);
  const skinChromaticity = getChromaticity(skinColor);
  const hairColors = colors.filter(
    (color) =>
      computeChromaticityDistance(getChromaticity(color), skinChromaticity) > SCALP_CHROMATICITY_DISTANCE ||
      computeLuminanceDistance(color, skinColor) > SCALP_LUMINANCE_DISTANCE,
  );
  if (hairColors.length < Math.max(MIN_HAIR_SAMPLE_COUNT, MIN_HAIR_FRACTION * colors.length)) return null;
  return averageColors(selectQuantileRange(hairColors, HAIR_QUANTILES));
}
