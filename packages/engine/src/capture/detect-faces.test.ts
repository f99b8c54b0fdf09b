import { describe, expect, it } from 'vitest';
import { detectFaces } from './detect-faces';
import { createFakeDetector, createImage } from './testing/fixtures';

/** Letterboxed into the 128 px input at half size, with 16 px of padding on each side. */
const IMAGE = createImage(192, 256, () => [255, 255, 255]);
/** The first anchor of the stride 8 cell that is centered on (68, 68). */
const CENTER_ANCHOR = 272;

describe('detectFaces', () => {
  it('maps the box and the eyes back to image pixels', async () => {
    const faces = await detectFaces(IMAGE, createFakeDetector([{ anchorIndex: CENTER_ANCHOR, size: 40 }]));

    expect(faces).toMatchObject([
      {
        box: { x: 64, y: 96, width: 80, height: 80 },
        eyes: [
          [84, 136],
          [124, 136],
        ],
      },
    ]);
  });

  it('places the anchors from index 512 on the stride 16 grid', async () => {
    const [face] = await detectFaces(
      IMAGE,
      createFakeDetector([{ anchorIndex: 512 + 6 * 19, size: 16, logit: 0 }]),
    );

    expect(face?.box).toEqual({ x: 64, y: 64, width: 32, height: 32 });
  });

  it('merges overlapping candidates into their mean', async () => {
    const detector = createFakeDetector([
      { anchorIndex: CENTER_ANCHOR, size: 40, logit: 0 },
      { anchorIndex: CENTER_ANCHOR + 1, size: 40, offsetX: 4, logit: 0 },
    ]);

    expect(await detectFaces(IMAGE, detector)).toMatchObject([{ box: { x: 68 } }]);
  });

  it('lists the widest face first, whatever the scores', async () => {
    const detector = createFakeDetector([
      { anchorIndex: 40, size: 10, logit: 9 },
      { anchorIndex: CENTER_ANCHOR, size: 40, logit: 0 },
    ]);

    const faces = await detectFaces(IMAGE, detector);

    expect(faces.map(({ box }) => Math.round(box.width))).toEqual([80, 20]);
  });

  it('ignores a candidate that scores below one half', async () => {
    const detector = createFakeDetector([{ anchorIndex: CENTER_ANCHOR, size: 40, logit: -0.1 }]);

    expect(await detectFaces(IMAGE, detector)).toEqual([]);
  });

  it('names the output lengths when given another model', async () => {
    const runner = { run: () => Promise.resolve([new Float32Array(3)]) };

    await expect(detectFaces(IMAGE, runner)).rejects.toThrow('length 14336, received lengths [3]');
  });
});
