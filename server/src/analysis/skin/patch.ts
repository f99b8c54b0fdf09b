import { CHANNEL_COUNT, resampleImage, type RgbaImage } from '@tonelle/engine/capture/rgba-image';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { mean } from 'simple-statistics';
import type { FacePhoto } from '../face-photo';
import { listPolygonPixels } from '../image/polygon';
import { getLuminance, SRGB_TO_LINEAR } from '../image/srgb';
import {
  getPoint,
  getPolygon,
  measureDistance,
  OUTER_EYE_CORNERS,
  type Landmark,
} from '../landmarks/landmark';
import type { Mask } from './mask';
import { blurPlane, PIXELS_PER_MM, subtractFromBlur, type Plane } from './plane';
import type { Outline } from './regions';
import { estimateQuantile } from './statistics';

/** The adult mean distance between the outer eye corners, which gives a photo its scale. */
const EYE_SPAN_MM = 90;
/** Skin around the outline, so that filters have real neighbors at its edge. */
const MARGIN_MM = 3;
/** Keeps sensor noise in near-black pixels from dominating a logarithm. */
const BLACK_OFFSET = 0.005;
const DETAIL_SIGMA_MM = 0.5;
export const SHADING_SIGMA_MM = 1;
const LOG_LINEAR = SRGB_TO_LINEAR.map((linear) => Math.log(linear + BLACK_OFFSET));

/** In logarithms, exposure and white balance are offsets, which differences between pixels cancel. */
interface LogPlanes {
  logLuminance: Plane;
  /** ln(B/R). Surface reflection raises it, and melanin lowers it. */
  blueness: Plane;
  /** ln(RB/G²). Blood raises it, while melanin and color temperature barely move it. */
  redness: Plane;
}

/** One area of the face, leveled by the eyes and scaled to `PIXELS_PER_MM`. */
export interface Patch extends LogPlanes {
  /** `logLuminance` without its fine detail. */
  shading: Plane;
  /** The band of `logLuminance` that holds pores and fine lines. */
  detail: Plane;
  /** The outline, in pixels of the photo. */
  polygon: Point[];
  /** The number of pixels inside the outline, excluded ones too. */
  outlinePixelCount: number;
  /** The pixels of the planes that are measured. */
  pixelIndices: number[];
}

export function measurePixelsPerMm(landmarks: readonly Landmark[]): number {
  return measureDistance(landmarks, ...OUTER_EYE_CORNERS) / EYE_SPAN_MM;
}

function rotatePoint([x, y]: Point, angleRadians: number): Point {
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  return [x * cos - y * sin, x * sin + y * cos];
}

function convertToLogPlanes({ width, height, data }: RgbaImage): LogPlanes {
  const createPlane = (): Plane => ({ width, height, values: new Float32Array(width * height) });
  const planes = { logLuminance: createPlane(), blueness: createPlane(), redness: createPlane() };
  for (let index = 0; index < width * height; index += 1) {
    const red = LOG_LINEAR[data[index * CHANNEL_COUNT] ?? 0] ?? 0;
    const green = LOG_LINEAR[data[index * CHANNEL_COUNT + 1] ?? 0] ?? 0;
    const blue = LOG_LINEAR[data[index * CHANNEL_COUNT + 2] ?? 0] ?? 0;
    planes.logLuminance.values[index] = getLuminance(red, green, blue);
    planes.blueness.values[index] = blue - red;
    planes.redness.values[index] = red + blue - 2 * green;
  }
  return planes;
}

export function computeLuminanceBands(logLuminance: Plane): Pick<Patch, 'shading' | 'detail'> {
  const shading = blurPlane(logLuminance, SHADING_SIGMA_MM);
  return { shading, detail: subtractFromBlur(logLuminance, DETAIL_SIGMA_MM, shading) };
}

/** Resamples the part of the photo that the landmarks at `outlineIndices` enclose. */
export function extractPatch({ image, landmarks }: FacePhoto, outlineIndices: Outline): Patch {
  const [leftX, leftY] = getPoint(landmarks, OUTER_EYE_CORNERS[0]);
  const [rightX, rightY] = getPoint(landmarks, OUTER_EYE_CORNERS[1]);
  const angleRadians = Math.atan2(rightY - leftY, rightX - leftX);
  const sourceStep = measurePixelsPerMm(landmarks) / PIXELS_PER_MM;

  const polygon = getPolygon(landmarks, outlineIndices);
  const leveled = polygon.map(([x, y]) => rotatePoint([x / sourceStep, y / sourceStep], -angleRadians));
  const margin = MARGIN_MM * PIXELS_PER_MM;
  const left = Math.min(...leveled.map(([x]) => x)) - margin;
  const top = Math.min(...leveled.map(([, y]) => y)) - margin;
  const width = Math.ceil(Math.max(...leveled.map(([x]) => x)) + margin - left);
  const height = Math.ceil(Math.max(...leveled.map(([, y]) => y)) + margin - top);

  const [centerX, centerY] = rotatePoint([left + width / 2, top + height / 2], angleRadians);
  const source = {
    x: (centerX - width / 2) * sourceStep,
    y: (centerY - height / 2) * sourceStep,
    width: width * sourceStep,
    height: height * sourceStep,
  };
  const isSupersampled = Math.round(sourceStep) > 1;
  const pixels = resampleImage(image, source, { width, height }, { angleRadians, isSupersampled });
  const outline = leveled.map(([x, y]): Point => [x - left, y - top]);

  const planes = convertToLogPlanes(pixels);
  const pixelIndices = listPolygonPixels(outline, pixels);
  return {
    ...planes,
    ...computeLuminanceBands(planes.logLuminance),
    polygon,
    pixelIndices,
    outlinePixelCount: pixelIndices.length,
  };
}

export function getMeasuredFraction({ pixelIndices, outlinePixelCount }: Patch): number {
  return pixelIndices.length / Math.max(outlinePixelCount, 1);
}

/** Returns the median of one plane, averaged over one or more `patches`. */
export function measureLevel(patches: readonly Patch[], planeName: keyof LogPlanes): number {
  return mean(patches.map((patch) => estimateQuantile(patch[planeName], patch.pixelIndices, 0.5)));
}

export function excludePixels(patch: Patch, mask: Mask): Patch {
  return { ...patch, pixelIndices: patch.pixelIndices.filter((index) => mask[index] === 0) };
}
