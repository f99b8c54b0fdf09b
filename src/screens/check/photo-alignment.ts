import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import type { CheckGeometry } from '@tonelle/engine/schemas/skin-check';

/** As fractions of the frame's width and height. */
const EYE_DISTANCE = 0.33;
const EYE_LEVEL = 0.4;

interface PhotoAlignment {
  /** The photo's rectangle in the frame, before rotation. */
  bounds: ImageSize & { left: number; top: number };
  /** About the center of `bounds`, clockwise. */
  rotationRadians: number;
}

/** Returns the placement that levels a photo's eyes and puts them at the same points of `frame` for any photo. */
export function alignPhoto({ photoSize, eyeCenters }: CheckGeometry, frame: ImageSize): PhotoAlignment {
  const [[leftX, leftY], [rightX, rightY]] = eyeCenters;
  const scale = (EYE_DISTANCE * frame.width) / Math.hypot(rightX - leftX, rightY - leftY);
  const rotationRadians = Math.atan2(leftY - rightY, rightX - leftX);
  const [cos, sin] = [Math.cos(rotationRadians), Math.sin(rotationRadians)];

  // The offset from the midpoint of the eyes to the photo's center.
  const offsetX = (scale * (photoSize.width - leftX - rightX)) / 2;
  const offsetY = (scale * (photoSize.height - leftY - rightY)) / 2;
  const [width, height] = [scale * photoSize.width, scale * photoSize.height];
  const left = frame.width / 2 + offsetX * cos - offsetY * sin - width / 2;
  const top = EYE_LEVEL * frame.height + offsetX * sin + offsetY * cos - height / 2;
  return { bounds: { left, top, width, height }, rotationRadians };
}
