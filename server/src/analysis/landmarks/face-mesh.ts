import type { FaceDetection } from '@tonelle/engine/capture/detect-faces';
import {
  computeSigmoid,
  createInputTensor,
  findOutput,
  type ModelRunner,
} from '@tonelle/engine/capture/model-runner';
import { scaleRectangle, type Rectangle } from '@tonelle/engine/capture/rectangle';
import { resampleImage, type RgbaImage } from '@tonelle/engine/capture/rgba-image';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { LANDMARK_COUNT } from '@tonelle/engine/schemas/scan';
import { extent, mean } from 'simple-statistics';
import { reduceImage, type ReducedImage } from '../image/reduce';
import { getLandmark, getPoint, OUTER_EYE_CORNERS, type Landmark } from './landmark';

const INPUT_SIZE_PX = 192;
/** The model was trained on crops with a margin of 25% on each side of the face. */
const CROP_SCALE = 1.5;
/** The mesh's bounds relative to the detector's box, as means of the London set. */
const MESH_TO_BOX_SIZE = 1.11;
const MESH_CENTER_RISE = 0.063;
/** The mesh drifts with its crop, so it runs again when the predicted crop was off by more than this. */
const MAX_CROP_ERROR = 0.03;
const MAX_BILINEAR_REDUCTION = 2.5;
const MIN_PRESENCE = 0.5;
const REFINEMENT_SCALES = [0.94, 1, 1.06];
const REFINEMENT_ANGLES_RADIANS = [-0.06, 0, 0.06];

/** A square, rotated about its center so that the eyes are level. */
interface Crop {
  area: Rectangle;
  angleRadians: number;
}

function getAngle([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.atan2(endY - startY, endX - startX);
}

function scaleLandmarks(landmarks: Landmark[], factor: number): Landmark[] {
  return landmarks.map(({ x, y, z }) => ({ x: x * factor, y: y * factor, z: z * factor }));
}

/** Predicts the crop that the landmarks would give, which often saves running the mesh a second time. */
function getDetectionCrop({ box, eyes }: FaceDetection): Crop {
  const angleRadians = getAngle(...eyes);
  const area = scaleRectangle(box, CROP_SCALE * MESH_TO_BOX_SIZE);
  const rise = MESH_CENTER_RISE * box.height;
  return {
    area: { ...area, x: area.x + rise * Math.sin(angleRadians), y: area.y - rise * Math.cos(angleRadians) },
    angleRadians,
  };
}

function getLandmarkCrop(landmarks: Landmark[]): Crop {
  const [leftCorner, rightCorner] = OUTER_EYE_CORNERS;
  const angleRadians = getAngle(getPoint(landmarks, leftCorner), getPoint(landmarks, rightCorner));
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
function computeCropError(predicted: Crop, actual: Crop): number {
  const side = actual.area.width;
  const sideError = (predicted.area.width - side) / side;
  return Math.hypot(
    (predicted.area.x - actual.area.x) / side + sideError / 2,
    (predicted.area.y - actual.area.y) / side + sideError / 2,
    sideError * Math.SQRT1_2,
    (predicted.angleRadians - actual.angleRadians) * Math.SQRT1_2,
  );
}

async function runMesh(
  mesh: ModelRunner,
  image: RgbaImage,
  { area, angleRadians }: Crop,
): Promise<Landmark[] | null> {
  const scale = area.width / INPUT_SIZE_PX;
  const size = { width: INPUT_SIZE_PX, height: INPUT_SIZE_PX };
  const input = resampleImage(image, area, size, {
    angleRadians,
    isSupersampled: scale > MAX_BILINEAR_REDUCTION,
  });
  const outputs = await mesh.run(createInputTensor(input, 0));
  const [presenceLogit = -Infinity] = findOutput(outputs, 1);
  if (computeSigmoid(presenceLogit) < MIN_PRESENCE) return null;

  const coordinates = findOutput(outputs, LANDMARK_COUNT * 3);
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  return Array.from({ length: LANDMARK_COUNT }, (_, index) => {
    const u = ((coordinates[index * 3] ?? 0) - INPUT_SIZE_PX / 2) * scale;
    const v = ((coordinates[index * 3 + 1] ?? 0) - INPUT_SIZE_PX / 2) * scale;
    return {
      x: area.x + area.width / 2 + u * cos - v * sin,
      y: area.y + area.height / 2 + u * sin + v * cos,
      z: (coordinates[index * 3 + 2] ?? 0) * scale,
    };
  });
}

/** Returns the 468 landmarks of a detected face in pixels of the original image, or null if it is no face. */
export async function locateLandmarks(
  mesh: ModelRunner,
  image: ReducedImage,
  detection: FaceDetection,
): Promise<Landmark[] | null> {
  const predictedCrop = getDetectionCrop(detection);
  const estimate = await runMesh(mesh, image, predictedCrop);
  if (!estimate) return null;

  const crop = getLandmarkCrop(estimate);
  const landmarks =
    computeCropError(predictedCrop, crop) > MAX_CROP_ERROR ? await runMesh(mesh, image, crop) : estimate;
  return landmarks && scaleLandmarks(landmarks, image.scale);
}

/** Averages the mesh over slightly different crops, which steadies the ratios that decide face shape. */
export async function refineLandmarks(
  mesh: ModelRunner,
  image: RgbaImage,
  landmarks: Landmark[],
): Promise<Landmark[]> {
  const reducedImage = reduceImage(image);
  const crop = getLandmarkCrop(scaleLandmarks(landmarks, 1 / reducedImage.scale));
  const estimates: Landmark[][] = [];
  for (const scale of REFINEMENT_SCALES) {
    for (const angleOffset of REFINEMENT_ANGLES_RADIANS) {
      const area = scaleRectangle(crop.area, scale);
      const estimate = await runMesh(mesh, reducedImage, {
        area,
        angleRadians: crop.angleRadians + angleOffset,
      });
      estimates.push(estimate ? scaleLandmarks(estimate, reducedImage.scale) : landmarks);
    }
  }
  return landmarks.map((_, index) => {
    const averageAxis = (axis: keyof Landmark): number =>
      mean(estimates.map((estimate) => getLandmark(estimate, index)[axis]));
    return { x: averageAxis('x'), y: averageAxis('y'), z: averageAxis('z') };
  });
}
