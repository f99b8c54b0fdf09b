import type { Point } from '@tonelle/engine/schemas/primitives';
import { mean, median, weightedMean } from 'simple-statistics';
import type { FacePhoto } from '../face-photo';
import { listPolygonPixels } from '../image/polygon';
import { getPoint, measureDistance, OUTER_EYE_CORNERS } from '../landmarks/landmark';
import {
  computeChromaticityDistance,
  computeLuminanceDistance,
  computeMedianChromaticity,
  getChromaticity,
  subtractChromaticity,
} from './chromaticity';
import { averageQuantileRange, samplePixels, type LinearRgb } from './sampling';

/** Landmarks of the nose and inner cheeks, which neither a fringe nor a beard covers. */
const CENTRAL_SITES = [197, 195, 196, 419, 100, 329, 47, 277];
/** Forehead, lower cheeks and jaw. The apples of the cheeks are left out because they flush. */
const OUTER_SITES = [151, 108, 337, 69, 299, 9, 147, 376, 187, 411, 207, 427, 192, 416, 214, 434, 210, 430];
/** Mirror-image sites on the forehead, cheeks and jaw, image-left first. */
const LEFT_RIGHT_SITES = [
  [69, 299],
  [117, 346],
  [50, 280],
  [123, 352],
  [187, 411],
  [207, 427],
  [214, 434],
] as const;
/** Half the side of a site's patch, as a fraction of the eye span: about 5 mm. */
const PATCH_RADIUS = 0.055;
/** Of luminance. Freckles, stubble and frames fall below this range and shine above it. */
export const BARE_SKIN_QUANTILES = [0.4, 0.85] as const;
/** A patch this far from the central sites' median has half weight, and one much farther has none. */
const OCCLUSION_CHROMATICITY_DISTANCE = 0.25;
const OCCLUSION_LUMINANCE_DISTANCE = 0.9;
const MIN_CLIPPED_LINEAR_VALUE = 0.98;

function measureSite({ image, landmarks }: FacePhoto, landmarkIndex: number): LinearRgb {
  const [x, y] = getPoint(landmarks, landmarkIndex);
  const radius = PATCH_RADIUS * measureDistance(landmarks, ...OUTER_EYE_CORNERS);
  const square: Point[] = [
    [x - radius, y - radius],
    [x + radius, y - radius],
    [x + radius, y + radius],
    [x - radius, y + radius],
  ];
  return averageQuantileRange(samplePixels(image, listPolygonPixels(square, image)), BARE_SKIN_QUANTILES);
}

/** Returns the color of bare facial skin as photographed, leaving out patches that something covers. */
export function measureSkinColor(face: FacePhoto): LinearRgb {
  const centralColors = CENTRAL_SITES.map((site) => measureSite(face, site));
  const getMedian = (channel: 0 | 1 | 2): number => median(centralColors.map((color) => color[channel]));
  const reference: LinearRgb = [getMedian(0), getMedian(1), getMedian(2)];

  const colors = [...centralColors, ...OUTER_SITES.map((site) => measureSite(face, site))];
  // The weight falls smoothly, so that a borderline patch cannot flip the result between photos.
  const weights = colors.map((color) => {
    const distance = Math.hypot(
      computeChromaticityDistance(getChromaticity(color), getChromaticity(reference)) /
        OCCLUSION_CHROMATICITY_DISTANCE,
      computeLuminanceDistance(color, reference) / OCCLUSION_LUMINANCE_DISTANCE,
    );
    return 1 / (1 + distance ** 8);
  });
  const getMean = (channel: 0 | 1 | 2): number =>
    weightedMean(
      colors.map((color) => color[channel]),
      weights,
    );
  return [getMean(0), getMean(1), getMean(2)];
}

/** Returns the fraction of skin sites at which a channel is clipped. */
export function measureClippedSkinFraction(face: FacePhoto): number {
  const colors = [...CENTRAL_SITES, ...OUTER_SITES].map((site) => measureSite(face, site));
  return mean(colors.map((color) => (Math.max(...color) >= MIN_CLIPPED_LINEAR_VALUE ? 1 : 0)));
}

/** Returns the chromaticity distance between the two sides of the face, which one light source keeps small. */
export function measureSideColorDifference(face: FacePhoto): number {
  const { red, blue } = computeMedianChromaticity(
    LEFT_RIGHT_SITES.map(([left, right]) =>
      subtractChromaticity(
        getChromaticity(measureSite(face, left)),
        getChromaticity(measureSite(face, right)),
      ),
    ),
  );
  return Math.hypot(red, blue);
}
