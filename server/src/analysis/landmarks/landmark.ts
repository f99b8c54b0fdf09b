import type { Rectangle } from '@tonelle/engine/capture/rectangle';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { extent } from 'simple-statistics';

/** A face mesh point in image pixels. `z` has the same unit and grows away from the camera. */
export interface Landmark {
  x: number;
  y: number;
  z: number;
}

/** Image-left corner first. */
export const OUTER_EYE_CORNERS = [33, 263] as const;

export function getLandmark(landmarks: readonly Landmark[], index: number): Landmark {
  const landmark = landmarks[index];
  if (!landmark) throw new RangeError(`index must be 0-${landmarks.length - 1}, received ${index}`);
  return landmark;
}

export function getPoint(landmarks: readonly Landmark[], index: number): Point {
  const { x, y } = getLandmark(landmarks, index);
  return [x, y];
}

export function getPolygon(landmarks: readonly Landmark[], indices: readonly number[]): Point[] {
  return indices.map((index) => getPoint(landmarks, index));
}

export function getLandmarkBounds(landmarks: readonly Landmark[]): Rectangle {
  const [left, right] = extent(landmarks.map(({ x }) => x));
  const [top, bottom] = extent(landmarks.map(({ y }) => y));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the distance between two landmarks in the image plane. */
export function measureDistance(
  landmarks: readonly Landmark[],
  firstIndex: number,
  secondIndex: number,
): number {
  const first = getLandmark(landmarks, firstIndex);
  const second = getLandmark(landmarks, secondIndex);
  return Math.hypot(second.x - first.x, second.y - first.y);
}
