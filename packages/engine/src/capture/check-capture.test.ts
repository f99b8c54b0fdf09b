import { describe, expect, it } from 'vitest';
import type { Rgb } from '../color/color';
import type { CaptureKind } from '../schemas/vocabulary';
import { checkCapture } from './check-capture';
import type { ModelRunner } from './model-runner';
import type { RgbaImage } from './rgba-image';
import { createFakeDetector, createImage } from './testing/fixtures';

const SKIN: Rgb = [190, 150, 125];
const PAPER: Rgb = [235, 235, 235];
/** The frame is 96 px wide in the detector's input. */
const FACE = { anchorIndex: 272, size: 48 };
const ONE_FACE = createFakeDetector([FACE]);
const NO_FACE = createFakeDetector([]);

function createFrame(getColor: (column: number, row: number) => Rgb): RgbaImage {
  return createImage(360, 480, getColor);
}

/** Returns a frame of `color` with fine checks, which is sharp and nowhere even. */
function createSharpFrame([red, green, blue]: Rgb): RgbaImage {
  return createFrame((column, row) => {
    const gain = (Math.floor(column / 9) + Math.floor(row / 13)) % 2 === 0 ? 1 : 0.78;
    return [red * gain, green * gain, blue * gain];
  });
}

function createSmoothFrame(): RgbaImage {
  return createFrame((column) => [100 + column / 3, 60 + column / 3, 35 + column / 3]);
}

async function getErrorCode(kind: CaptureKind, image: RgbaImage, runner: ModelRunner | null) {
  return (await checkCapture(kind, image, runner)).errorCode;
}

describe('a face capture', () => {
  it.each(['face_shape', 'skin', 'daily_check'] as const)(
    'passes as %s with one large, sharp face',
    async (kind) => {
      expect(await getErrorCode(kind, createSharpFrame(SKIN), ONE_FACE)).toBeNull();
    },
  );

  it.each([
    [39, 'low_light'],
    [41, 'no_face'],
    [219, 'no_face'],
    [221, 'overexposed'],
  ])('reports a faceless frame of brightness %i as %s', async (level, expected) => {
    expect(
      await getErrorCode(
        'face_shape',
        createFrame(() => [level, level, level]),
        NO_FACE,
      ),
    ).toBe(expected);
  });

  it('passes with very deep skin in a frame that is bright enough', async () => {
    const frame = createSharpFrame([50, 32, 24]);
    frame.data.fill(200, 0, frame.data.length / 4);

    expect(await getErrorCode('face_shape', frame, ONE_FACE)).toBeNull();
  });

  it('refuses a photo without color', async () => {
    expect(await getErrorCode('face_shape', createSharpFrame([150, 150, 150]), ONE_FACE)).toBe(
      'grayscale_image',
    );
  });

  it('refuses a second face of similar size', async () => {
    const detector = createFakeDetector([FACE, { anchorIndex: 72, size: 32 }]);

    expect(await getErrorCode('face_shape', createSharpFrame(SKIN), detector)).toBe('multiple_faces');
  });

  it('ignores a distant face behind the member', async () => {
    const detector = createFakeDetector([FACE, { anchorIndex: 72, size: 20 }]);

    expect(await getErrorCode('face_shape', createSharpFrame(SKIN), detector)).toBeNull();
  });

  it.each([
    [34, 'face_too_small'],
    [36, null],
  ])('gives a face of %i percent of the width the code %s', async (percent, expected) => {
    const detector = createFakeDetector([{ ...FACE, size: 0.96 * percent }]);

    expect(await getErrorCode('face_shape', createSharpFrame(SKIN), detector)).toBe(expected);
  });

  it('refuses a face without fine detail', async () => {
    expect(await getErrorCode('face_shape', createSmoothFrame(), ONE_FACE)).toBe('blurred');
  });
});

describe('a face capture without a detector', () => {
  it('passes when it is lit and sharp', async () => {
    expect(await getErrorCode('face_shape', createSharpFrame(SKIN), null)).toBeNull();
  });

  it('is still checked for light', async () => {
    expect(await getErrorCode('face_shape', createSharpFrame([30, 25, 20]), null)).toBe('low_light');
  });

  it('is still checked for blur', async () => {
    expect(await getErrorCode('face_shape', createSmoothFrame(), null)).toBe('blurred');
  });
});

describe('a white-balance capture', () => {
  it('passes with paper alone, brighter than a face capture may be', async () => {
    expect(
      await getErrorCode(
        'white_balance',
        createFrame(() => PAPER),
        NO_FACE,
      ),
    ).toBeNull();
  });

  it('passes with paper below a face', async () => {
    const frame = createFrame((_, row) => (row > 380 ? PAPER : [70, 60, 60]));

    expect(await getErrorCode('white_balance', frame, ONE_FACE)).toBeNull();
  });

  it('refuses clipped paper rather than read the wall', async () => {
    const frame = createFrame((_, row) => (row > 380 ? [255, 255, 255] : [130, 130, 130]));

    expect(await getErrorCode('white_balance', frame, ONE_FACE)).toBe('overexposed');
  });

  it('refuses a frame without an even patch', async () => {
    expect(await getErrorCode('white_balance', createSharpFrame(PAPER), NO_FACE)).toBe('no_face');
  });

  it('does not take a pale face for paper', async () => {
    const frame = createFrame((column, row) =>
      Math.abs(column - 195) < 90 && Math.abs(row - 255) < 90 ? [235, 210, 195] : [60, 60, 60],
    );

    expect(await getErrorCode('white_balance', frame, ONE_FACE)).toBe('low_light');
  });
});

describe('a close-up', () => {
  it.each<[CaptureKind, Rgb]>([
    ['cheek', [232, 200, 190]],
    ['jaw', SKIN],
    ['wrist', [70, 45, 34]],
  ])('passes as %s with skin of color %j, without a face or fine detail', async (kind, color) => {
    expect(
      await getErrorCode(
        kind,
        createFrame(() => color),
        NO_FACE,
      ),
    ).toBeNull();
  });

  it('refuses a frame whose skin is outside the guide area', async () => {
    const frame = createFrame((column) => (column < 120 ? SKIN : [90, 120, 170]));

    expect(await getErrorCode('wrist', frame, NO_FACE)).toBe('no_face');
  });

  it('refuses a dark frame', async () => {
    expect(
      await getErrorCode(
        'cheek',
        createFrame(() => [40, 28, 22]),
        NO_FACE,
      ),
    ).toBe('low_light');
  });
});
