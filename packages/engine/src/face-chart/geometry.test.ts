import { describe, expect, it } from 'vitest';
import type { Point } from '../schemas/primitives';
import { createChartGeometry, createPhotoGeometry, getAnchorPoint } from './geometry';
import { createTestPhotoFace } from './testing/photo-face';

function moveNoseTip(landmarks: Point[], deltaX: number): Point[] {
  return landmarks.map(([x, y], index) => [index === 4 ? x + deltaX : x, y]);
}

describe('createChartGeometry', () => {
  it('scales the face to 180 units wide', () => {
    const geometry = createChartGeometry(createTestPhotoFace({ scale: 3 }).landmarks);

    expect(getAnchorPoint(geometry, 'earFront', 'left')[0]).toBeCloseTo(-90, 0);
    expect(getAnchorPoint(geometry, 'earFront', 'right')[0]).toBeCloseTo(90, 0);
  });

  it('gives the same points for a moved, scaled and rolled photo', () => {
    const [x, y] = getAnchorPoint(createChartGeometry(createTestPhotoFace().landmarks), 'mouthCorner');

    const { landmarks } = createTestPhotoFace({ origin: [90, 40], rollRadians: 0.4, scale: 0.7 });

    expect(getAnchorPoint(createChartGeometry(landmarks), 'mouthCorner')).toEqual([
      expect.closeTo(x),
      expect.closeTo(y),
    ]);
  });

  it('centers the nose of a turned head', () => {
    const landmarks = moveNoseTip(createTestPhotoFace().landmarks, 15);

    expect(getAnchorPoint(createChartGeometry(landmarks), 'noseTip')[0]).toBeCloseTo(0);
  });

  it('rejects a mesh of the wrong size', () => {
    expect(() => createChartGeometry([[0, 0]])).toThrow('landmarks must have 468 points, received 1');
  });
});

describe('createPhotoGeometry', () => {
  it('keeps the nose of a turned head off center', () => {
    const landmarks = moveNoseTip(createTestPhotoFace().landmarks, 15);

    expect(getAnchorPoint(createPhotoGeometry(landmarks), 'noseTip')[0]).toBeGreaterThan(8);
  });
});
