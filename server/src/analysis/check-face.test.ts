import type { Rgb } from '@tonelle/engine/color/color';
import { convertToRadians } from '@tonelle/engine/math/scalar';
import { mean } from 'simple-statistics';
import { assert, describe, expect, it } from 'vitest';
import { renderPortrait } from '../../../dev/portraits/render-portrait';
import { checkPose } from './check-face';
import { readPhoto, type FacePhoto } from './face-photo';
import { listPolygonPixels } from './image/polygon';
import {
  getLandmark,
  getPolygon,
  measureDistance,
  OUTER_EYE_CORNERS,
  type Landmark,
} from './landmarks/landmark';
import { measureProportions } from './landmarks/proportions';
import { loadModels } from './models/models';

const NOSE_TIP = 1;
const LOWER_LIP_EDGE = 17;
const INNER_LOWER_LIP = [318, 402, 317, 14, 87, 178, 88];
const INNER_UPPER_LIP = [80, 81, 82, 13, 312, 311, 310];

const portrait = await renderPortrait();
const { face } = await readPhoto(await loadModels(), 'face_shape', portrait.jpeg);
assert(face);
const { image, landmarks } = face;
const eyeSpan = measureDistance(landmarks, ...OUTER_EYE_CORNERS);

function rotateLandmarks(from: keyof Landmark, to: keyof Landmark, angleDegrees: number): Landmark[] {
  const cos = Math.cos(convertToRadians(angleDegrees));
  const sin = Math.sin(convertToRadians(angleDegrees));
  const center = getLandmark(landmarks, NOSE_TIP);
  return landmarks.map((point) => {
    const [u, v] = [point[from] - center[from], point[to] - center[to]];
    return { ...point, [from]: center[from] + u * cos - v * sin, [to]: center[to] + u * sin + v * cos };
  });
}

function lowerLandmarks(indices: number[], distancePx: number): FacePhoto {
  return {
    image,
    landmarks: landmarks.map((point, index) =>
      indices.includes(index) ? { ...point, y: point.y + distancePx } : point,
    ),
  };
}

function fillRegion(photo: FacePhoto, indices: number[], color: Rgb): FacePhoto {
  const data = new Uint8Array(photo.image.data);
  for (const index of listPolygonPixels(getPolygon(photo.landmarks, indices), image))
    data.set(color, index * 4);
  return { ...photo, image: { ...image, data } };
}

describe('landmarks', () => {
  it('lie within 4% of the eye span of the points from which a portrait was drawn', () => {
    const errors = portrait.landmarks.map(([x, y], index) => {
      const located = getLandmark(landmarks, index);
      return Math.hypot(located.x - x, located.y - y);
    });

    expect(mean(errors) / eyeSpan).toBeLessThan(0.04);
  });

  it('give the same face length when the head is pitched', () => {
    expect(measureProportions(rotateLandmarks('y', 'z', 15)).length).toBeCloseTo(
      measureProportions(landmarks).length,
      5,
    );
  });
});

describe('checkPose', () => {
  it.each([
    ['yaw', 10, null, 'x', 'z'],
    ['yaw', -20, 'not_frontal', 'x', 'z'],
    ['pitch', 10, null, 'y', 'z'],
    ['pitch', 35, 'not_frontal', 'y', 'z'],
    ['roll', 30, 'not_frontal', 'x', 'y'],
  ] as const)('gives a %s of %i degrees the code %s', (_, angleDegrees, expected, from, to) => {
    expect(checkPose({ image, landmarks: rotateLandmarks(from, to, angleDegrees) })).toBe(expected);
  });

  it('refuses a face whose chin is outside the frame', () => {
    const height = Math.round(getLandmark(landmarks, LOWER_LIP_EDGE).y);

    expect(checkPose({ image: { ...image, height }, landmarks })).toBe('no_face');
  });

  it('accepts a gap in the mesh that shows lip, as it does on full closed lips', () => {
    expect(checkPose(lowerLandmarks(INNER_LOWER_LIP, 0.06 * eyeSpan))).toBeNull();
  });

  it('refuses the same gap when it shows teeth', () => {
    const parted = lowerLandmarks(INNER_LOWER_LIP, 0.06 * eyeSpan);

    expect(checkPose(fillRegion(parted, [...INNER_UPPER_LIP, ...INNER_LOWER_LIP], [215, 205, 190]))).toBe(
      'not_neutral',
    );
  });

  it('refuses a wide open mouth without teeth', () => {
    expect(checkPose(lowerLandmarks(INNER_LOWER_LIP, 0.2 * eyeSpan))).toBe('not_neutral');
  });

  it('refuses closed eyes', () => {
    expect(checkPose(lowerLandmarks([159, 386], 0.8 * measureDistance(landmarks, 159, 145)))).toBe(
      'not_neutral',
    );
  });
});
