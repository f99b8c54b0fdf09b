import { convertToDegrees } from '@tonelle/engine/math/scalar';
import { getLandmark, type Landmark } from './landmark';

/** Mirror-image landmark pairs, image-left first: eye corners, temples, cheekbones and jaw. */
const LEFT_RIGHT_PAIRS = [
  [33, 263],
  [133, 362],
  [54, 284],
  [234, 454],
  [172, 397],
] as const;
/** From the forehead to the chin. */
const TOP_BOTTOM_PAIRS = [
  [10, 152],
  [109, 148],
  [338, 377],
] as const;

interface HeadAxes {
  right: Landmark;
  down: Landmark;
  back: Landmark;
}

interface HeadPose {
  yawDegrees: number;
  /** Positive when the chin is lowered. */
  pitchDegrees: number;
  rollDegrees: number;
}

function computeDotProduct(first: Landmark, second: Landmark): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function computeCrossProduct(first: Landmark, second: Landmark): Landmark {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

function normalizeVector({ x, y, z }: Landmark): Landmark {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

function getMeanDirection(
  landmarks: readonly Landmark[],
  pairs: readonly (readonly [number, number])[],
): Landmark {
  const sum = { x: 0, y: 0, z: 0 };
  for (const [startIndex, endIndex] of pairs) {
    const start = getLandmark(landmarks, startIndex);
    const end = getLandmark(landmarks, endIndex);
    sum.x += end.x - start.x;
    sum.y += end.y - start.y;
    sum.z += end.z - start.z;
  }
  return normalizeVector(sum);
}

function getHeadAxes(landmarks: readonly Landmark[]): HeadAxes {
  const right = getMeanDirection(landmarks, LEFT_RIGHT_PAIRS);
  const back = normalizeVector(computeCrossProduct(right, getMeanDirection(landmarks, TOP_BOTTOM_PAIRS)));
  return { right, down: computeCrossProduct(back, right), back };
}

export function measureHeadPose(landmarks: readonly Landmark[]): HeadPose {
  const { right, down } = getHeadAxes(landmarks);
  return {
    yawDegrees: convertToDegrees(Math.asin(right.z)),
    pitchDegrees: convertToDegrees(Math.asin(down.z)),
    rollDegrees: convertToDegrees(Math.atan2(right.y, right.x)),
  };
}

/** Rotates the landmarks in three dimensions so that yaw, pitch and roll are zero. */
export function frontalizeLandmarks(landmarks: readonly Landmark[]): Landmark[] {
  const { right, down, back } = getHeadAxes(landmarks);
  return landmarks.map((landmark) => ({
    x: computeDotProduct(landmark, right),
    y: computeDotProduct(landmark, down),
    z: computeDotProduct(landmark, back),
  }));
}
