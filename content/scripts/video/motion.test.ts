import { describe, expect, it } from 'vitest';
import { listToolPoses } from './motion';
import type { Shot } from './storyboard';
import { createPresses } from './strokes';

const SHOT: Shot = { tool: 'fingers', strokes: createPresses([[50, 40]]) };

describe('listToolPoses', () => {
  it.each([0, 1])('hides the tool at progress %d, so that the chapter loops without a cut', (progress) => {
    expect(listToolPoses(SHOT, progress)[0]?.opacity).toBeCloseTo(0);
  });

  it('raises the tool between two strokes', () => {
    const shot = {
      ...SHOT,
      strokes: createPresses([
        [50, 40],
        [50, 80],
      ]),
    };

    expect(listToolPoses(shot, 0.5)[0]?.lift).toBeCloseTo(1);
  });

  it('places a tool on both halves for a simultaneous mirror', () => {
    const poses = listToolPoses({ ...SHOT, mirror: 'simultaneous' }, 0.5);

    expect(poses.map((pose) => pose.point[0])).toEqual([-50, 50]);
  });

  it('visits one half after the other for a sequential mirror', () => {
    const poses = [0.25, 0.75].flatMap((progress) =>
      listToolPoses({ ...SHOT, mirror: 'sequential' }, progress),
    );

    expect(poses.map((pose) => pose.point[0])).toEqual([50, -50]);
  });
});
