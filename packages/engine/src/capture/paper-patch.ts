import type { Rgb } from '../color/color';
import { getArea, getBounds, intersectRectangles, scaleRectangle, type Rectangle } from './rectangle';
import { CHANNEL_COUNT, getLuma, getPixel, resampleImage, type RgbaImage } from './rgba-image';

/** Grows a face box to cover the forehead and neck. */
const HEAD_SCALE = 1.3;
const GRID_SIZE_PX = 56;
/** A patch covers 2% of the frame. */
const PATCH_SIZE_PX = 8;
const PATCH_STRIDE_PX = 4;
const MAX_LUMA_VARIATION = 0.06;
const MIN_CLIPPED_VALUE = 253;
const MAX_CLIPPED_FRACTION = 0.1;
const MIN_PAPER_LUMA = 90;
/** White paper under a warm bulb that the camera has only partly corrected reaches about 0.4. */
const MAX_PAPER_SATURATION = 0.5;
/** With this fraction of the patches clipped, a patch below `MIN_PAPER_LUMA_WHEN_CLIPPED` is the room. */
const CLIPPED_PAPER_FRACTION = 0.05;
const MIN_PAPER_LUMA_WHEN_CLIPPED = 160;

interface Patch {
  /** In pixels of the searched image. */
  area: Rectangle;
  color: Rgb;
  luma: number;
  isEven: boolean;
  isClipped: boolean;
}

export interface PaperSearch {
  status: 'found' | 'clipped' | 'dim' | 'missing';
  /** The light, even, unclipped patches, brightest first. With `found`, the first is the paper. */
  colors: Rgb[];
}

export function getSaturation(color: Rgb): number {
  const maxValue = Math.max(...color);
  return maxValue === 0 ? 0 : 1 - Math.min(...color) / maxValue;
}

function measurePatch(grid: RgbaImage, left: number, top: number): Omit<Patch, 'area'> {
  const pixelCount = PATCH_SIZE_PX * PATCH_SIZE_PX;
  const color: [number, number, number] = [0, 0, 0];
  let luma = 0;
  let meanSquareLuma = 0;
  let clippedCount = 0;
  for (let row = top; row < top + PATCH_SIZE_PX; row += 1) {
    for (let column = left; column < left + PATCH_SIZE_PX; column += 1) {
      const offset = (row * grid.width + column) * CHANNEL_COUNT;
      const pixel = getPixel(grid.data, offset);
      const pixelLuma = getLuma(grid.data, offset);
      color[0] += pixel[0] / pixelCount;
      color[1] += pixel[1] / pixelCount;
      color[2] += pixel[2] / pixelCount;
      luma += pixelLuma / pixelCount;
      meanSquareLuma += (pixelLuma * pixelLuma) / pixelCount;
      if (Math.max(...pixel) >= MIN_CLIPPED_VALUE) clippedCount += 1;
    }
  }
  return {
    color,
    luma,
    isEven: meanSquareLuma - luma * luma <= (MAX_LUMA_VARIATION * luma) ** 2,
    isClipped: clippedCount / pixelCount > MAX_CLIPPED_FRACTION,
  };
}

function listPatches(image: RgbaImage): Patch[] {
  const grid = resampleImage(
    image,
    getBounds(image),
    { width: GRID_SIZE_PX, height: GRID_SIZE_PX },
    { isSupersampled: true },
  );
  const scaleX = image.width / GRID_SIZE_PX;
  const scaleY = image.height / GRID_SIZE_PX;
  const patches: Patch[] = [];
  for (let top = 0; top + PATCH_SIZE_PX <= GRID_SIZE_PX; top += PATCH_STRIDE_PX) {
    for (let left = 0; left + PATCH_SIZE_PX <= GRID_SIZE_PX; left += PATCH_STRIDE_PX) {
      const area = {
        x: left * scaleX,
        y: top * scaleY,
        width: PATCH_SIZE_PX * scaleX,
        height: PATCH_SIZE_PX * scaleY,
      };
      patches.push({ area, ...measurePatch(grid, left, top) });
    }
  }
  return patches;
}

/** Finds the brightest large, even, unclipped patch of `image` that is not part of the member's head. */
export function findPaper(image: RgbaImage, faceBox: Rectangle | null): PaperSearch {
  const head = faceBox && scaleRectangle(faceBox, HEAD_SCALE);
  const patches = listPatches(image).filter(
    ({ area }) => !head || getArea(intersectRectangles(area, head)) === 0,
  );
  const candidates = patches
    .filter(
      ({ isEven, isClipped, color }) => isEven && !isClipped && getSaturation(color) <= MAX_PAPER_SATURATION,
    )
    .sort((first, second) => second.luma - first.luma);
  const colors = candidates.filter(({ luma }) => luma >= MIN_PAPER_LUMA).map(({ color }) => color);
  const [brightest] = candidates;
  const hasClippedArea =
    patches.filter(({ isClipped }) => isClipped).length > CLIPPED_PAPER_FRACTION * patches.length;

  if (hasClippedArea && (brightest?.luma ?? 0) < MIN_PAPER_LUMA_WHEN_CLIPPED)
    return { status: 'clipped', colors };
  if (!brightest) return { status: 'missing', colors };
  return { status: colors.length > 0 ? 'found' : 'dim', colors };
}
