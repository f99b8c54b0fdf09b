import type { FaceDetection } from '@tonelle/engine/capture/detect-faces';
import { scaleRectangle, type Rectangle } from '@tonelle/engine/capture/rectangle';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { extent } from 'simple-statistics';
import { getPoint, OUTER_EYE_CORNERS, type Landmark } from './landmark';

/** The model was trained on crops with a margin of 25% on each side of the face. */
const CROP_SCALE = 1.5;
/** The mesh's bounds relative to the detector's box, as means of the London Set. */
const MESH_TO_BOX_SIZE = 1.11;
const MESH_CENTER_RISE = 0.063;

/** A square, rotated about its center so that the eyes are level. */
export interface Crop {
  area: Rectangle;
  angleRadians: number;
}

function getAngleRadians([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.atan2(endY - startY, endX - startX);
}

/** Predicts the crop that the landmarks would give, which often saves running the mesh a second time. */
export function getDetectionCrop({ box, eyes }: FaceDetection): Crop {
  const angleRadians = getAngleRadians(...eyes);
  const area = scaleRectangle(box, CROP_SCALE * MESH_TO_BOX_SIZE);
  const rise = MESH_CENTER_RISE * box.height;
  return {
    area: { ...area, x: area.x + rise * Math.sin(angleRadians), y: area.y - rise * Math.cos(angleRadians) },
    angleRadians,
  };
}

export function getLandmarkCrop(landmarks: Landmark[]): Crop {
  const [leftCorner, rightCorner] = OUTER_EYE_CORNERS;
  const angleRadians = getAngleRadians(getPoint(landmarks, leftCorner), getPoint(landmarks, rightCorner));
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  const [minU, maxU] = extent(landmarks.map(({ x, y }) => x * cos + y * sin));
  const [minV, maxV] = extent(landmarks.map(({ x, y }) => y * cos - x * sin));
  const centerU = (minU + maxU) / 2;
  const centerV = (minV + maxV) / 2;
  const side = CROP_SCALE * Math.max(maxU - minU, maxV - minV);
  const x = centerU * cos - centerV * sin - side / 2;
  const y = centerU * sin + centerV * cos - side / 2;
  return { area: { x, y, width: side, height: side }, angleRadians };
}

/** Returns about how far the corners of two crops are apart, as a fraction of the side. */
export function computeCropError(predicted: Crop, actual: Crop): number {
  const side = actual.area.width;
  const sideError = (predicted.area.width - side) / side;
  return Math.hypot(
    (predicted.area.x - actual.area.x) / side + sideError / 2,
    (predicted.area.y - actual.area.y) / side + sideError / 2,
    sideError * Math.SQRT1_2,
    (predicted.angleRadians - actual.angleRadians) * Math.SQRT1_2,
  );
}
