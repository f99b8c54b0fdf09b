import { CHANNEL_COUNT, type RgbaImage } from '@tonelle/engine/capture/rgba-image';
import { convertRgbToLab, type Lab, type Rgb } from '@tonelle/engine/color/color';
import type { FacePhoto } from '../face-photo';
import { listPolygonPixels } from '../image/polygon';
import { decodeSrgb, encodeSrgb, getLuminance, SRGB_TO_LINEAR } from '../image/srgb';
import { getPolygon } from '../landmarks/landmark';

const MAX_SAMPLE_COUNT = 600;

/** sRGB primaries in linear light; 1 is the image's full scale. */
export type LinearRgb = readonly [red: number, green: number, blue: number];

/** Returns the colors at `pixelIndices`, evenly thinned to at most `MAX_SAMPLE_COUNT`. */
export function samplePixels({ data }: RgbaImage, pixelIndices: readonly number[]): LinearRgb[] {
  const stride = Math.ceil(pixelIndices.length / MAX_SAMPLE_COUNT);
  const readChannel = (offset: number): number => SRGB_TO_LINEAR[data[offset] ?? 0] ?? 0;
  return pixelIndices
    .filter((_, index) => index % stride === 0)
    .map((pixelIndex) => {
      const offset = pixelIndex * CHANNEL_COUNT;
      return [readChannel(offset), readChannel(offset + 1), readChannel(offset + 2)];
    });
}

/** Returns colors from inside the polygon that `landmarkIndices` outline. */
function sampleRegion({ image, landmarks }: FacePhoto, landmarkIndices: readonly number[]): LinearRgb[] {
  return samplePixels(image, listPolygonPixels(getPolygon(landmarks, landmarkIndices), image));
}

/** Returns the mean of `colors`, or black when there are none. */
export function averageColors(colors: readonly LinearRgb[]): LinearRgb {
  const averageChannel = (channel: 0 | 1 | 2): number =>
    colors.reduce((sum, color) => sum + color[channel], 0) / Math.max(colors.length, 1);
  return [averageChannel(0), averageChannel(1), averageChannel(2)];
}

/** Returns the mean of the colors between two luminance quantiles, 0-1, or black when there are none. */
export function averageQuantileRange(
  colors: readonly LinearRgb[],
  [low, high]: readonly [number, number],
): LinearRgb {
  const luminances = new Float64Array(colors.map((color) => getLuminance(...color))).sort();
  const min = luminances[Math.floor(low * colors.length)] ?? 0;
  const max = luminances[Math.ceil(high * colors.length) - 1] ?? 0;
  return averageColors(
    colors.filter((color) => {
      const luminance = getLuminance(...color);
      return luminance >= min && luminance <= max;
    }),
  );
}

/** Returns the mean color of the pixels between two luminance quantiles of each of `regions`. */
export function measureRegionColor(
  face: FacePhoto,
  regions: readonly (readonly number[])[],
  quantiles: readonly [number, number],
): LinearRgb {
  return averageColors(regions.map((region) => averageQuantileRange(sampleRegion(face, region), quantiles)));
}

export function convertRgbToLinear([red, green, blue]: Rgb): LinearRgb {
  return [decodeSrgb(red), decodeSrgb(green), decodeSrgb(blue)];
}

export function convertLinearToLab([red, green, blue]: LinearRgb): Lab {
  return convertRgbToLab([encodeSrgb(red), encodeSrgb(green), encodeSrgb(blue)]);
}
