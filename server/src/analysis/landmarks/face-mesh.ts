import type { FaceDetection } from '@tonelle/engine/capture/detect-faces';
import {
  computeSigmoid,
  createInputTensor,
  findOutput,
  type ModelRunner,
} from '@tonelle/engine/capture/model-runner';
import { scaleRectangle } from '@tonelle/engine/capture/rectangle';
import { resampleImage, type RgbaImage } from '@tonelle/engine/capture/rgba-image';
import { LANDMARK_COUNT } from '@tonelle/engine/schemas/scan';
import { mean } from 'simple-statistics';
import { convertToGrayscale } from '../image/grayscale';
import { reduceImage, type ReducedImage } from '../image/reduce';
import { getLandmark, type Landmark } from './landmark';
import { computeCropError, getDetectionCrop, getLandmarkCrop, type Crop } from './mesh-crop';

const INPUT_SIZE_PX = 192;
/** The mesh drifts with its crop, so it runs again when the predicted crop was off by more than this. */
const MAX_CROP_ERROR = 0.03;
const MAX_BILINEAR_REDUCTION = 2.5;
const MIN_PRESENCE = 0.5;
const REFINEMENT_SCALES = [0.94, 1, 1.06];
const REFINEMENT_ANGLES_RADIANS = [-0.06, 0, 0.06];

function scaleLandmarks(landmarks: Landmark[], factor: number): Landmark[] {
  return landmarks.map(({ x, y, z }) => ({ x: x * factor, y: y * factor, z: z * factor }));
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

/** Returns the 468 landmarks of a detected face in pixels of the original image, or null below `MIN_PRESENCE`. */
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

/** Averages the mesh over slightly different crops, which reduces the noise in the ratios that decide face shape. */
export async function refineLandmarks(
  mesh: ModelRunner,
  image: RgbaImage,
  landmarks: Landmark[],
): Promise<Landmark[]> {
  const reducedImage = reduceImage(image);
  // In color, the mesh moves the face's outline toward dyed hair or a head covering.
  const grayImage = convertToGrayscale(reducedImage);
  const crop = getLandmarkCrop(scaleLandmarks(landmarks, 1 / reducedImage.scale));
  const estimates: Landmark[][] = [];
  for (const scale of REFINEMENT_SCALES) {
    for (const angleOffset of REFINEMENT_ANGLES_RADIANS) {
      const area = scaleRectangle(crop.area, scale);
      const estimate = await runMesh(mesh, grayImage, {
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
