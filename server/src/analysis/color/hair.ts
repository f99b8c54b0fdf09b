import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import { getBounds, intersectRectangles } from '@tonelle/engine/capture/rectangle';
import type { Lab } from '@tonelle/engine/color/color';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { median } from 'simple-statistics';
import type { FacePhoto } from '../face-photo';
import { listPolygonPixels } from '../image/polygon';
import { getPoint, getPolygon, measureDistance } from '../landmarks/landmark';
import { computeHueDifferenceDegrees } from './hue';
import { MASK_SIZE_PX, segmentPerson } from './person-mask';
import { samplePixels, type LinearRgb } from './sampling';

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
const MAX_SCALP_LIGHTNESS_DROP = 15;
const MIN_SCALP_CHROMA = 6;
const MAX_SCALP_HUE_DIFFERENCE_DEGREES = 10;
const MIN_HAIR_FRACTION = 0.45;
const MIN_HAIR_SAMPLE_COUNT = 50;

/** Samples the band around the forehead, inside the segmenter's person mask. */
export async function sampleCrown(
  segmenter: ModelRunner,
  { image, landmarks }: FacePhoto,
): Promise<LinearRgb[]> {
  const [centerX, centerY] = getPoint(landmarks, NOSE_BRIDGE);
  const side = HEAD_CROP_SCALE * measureDistance(landmarks, 10, 152);
  const square = { x: centerX - side / 2, y: centerY - side / 2, width: side, height: side };
  const area = intersectRectangles(square, getBounds(image));
  const { crop, mask } = await segmentPerson(segmenter, image, area);

  const getArc = (scale: number): Point[] =>
    getPolygon(landmarks, FOREHEAD_ARC).map(([x, y]) => [
      ((centerX + (x - centerX) * scale - area.x) / area.width) * MASK_SIZE_PX,
      ((centerY + (y - centerY) * scale - area.y) / area.height) * MASK_SIZE_PX,
    ]);
  const neighborOffsets = [0, -EROSION_PX, EROSION_PX, -EROSION_PX * MASK_SIZE_PX];
  const pixelIndices = listPolygonPixels(
    [...getArc(INNER_ARC_SCALE), ...getArc(OUTER_ARC_SCALE).reverse()],
    crop,
  ).filter((index) =>
    neighborOffsets.every((offset) => (mask[index + offset] ?? 0) >= MIN_PERSON_PROBABILITY),
  );
  return samplePixels(crop, pixelIndices);
}

/** Shine lightens a scalp and dulls its color but keeps its hue; blond hair is yellower and gray hair has none. */
function isScalpColor(color: Lab, skin: Lab): boolean {
  return (
    color.l >= skin.l - MAX_SCALP_LIGHTNESS_DROP &&
    Math.hypot(color.a, color.b) >= MIN_SCALP_CHROMA &&
    Math.abs(computeHueDifferenceDegrees(skin, color)) <= MAX_SCALP_HUE_DIFFERENCE_DEGREES
  );
}

/** Returns the hair's color among `crownColors`, or null when the head is bald or cropped by the frame. */
export function findHairColor(crownColors: readonly Lab[], skin: Lab): Lab | null {
  const hairColors = crownColors.filter((color) => !isScalpColor(color, skin));
  if (hairColors.length < Math.max(MIN_HAIR_SAMPLE_COUNT, MIN_HAIR_FRACTION * crownColors.length))
    return null;
  const getMedian = (axis: keyof Lab): number => median(hairColors.map((color) => color[axis]));
  return { l: getMedian('l'), a: getMedian('a'), b: getMedian('b') };
}
