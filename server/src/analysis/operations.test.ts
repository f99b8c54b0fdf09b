import { computeHexDeltaE, type Rgb } from '@tonelle/engine/color/color';
import { SKIN_DEPTHS } from '@tonelle/engine/schemas/vocabulary';
import sharp from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import { renderPortrait } from '../../../dev/portraits/render-portrait';
import type { ScanInput } from './analyzer';
import { getPolygon } from './landmarks/landmark';
import { loadModels } from './models/models';
import { analyzeScan, prepareCapture, scoreCheck } from './operations';
import { paintMarks } from './skin/testing/paint-marks';
import { readPortraitFace } from './skin/testing/portrait-face';
import { addDistantFace, mapPixels, tintPhoto } from './testing/edit-photo';
import { encodeJpeg } from './testing/encode-jpeg';
import { createScanInput } from './testing/scan-input';

const WARM_BULB: Rgb = [1.05, 0.94, 0.76];

const models = await loadModels();
const { jpeg: photo, coloring } = await renderPortrait();
const { jpeg: paperUnderChin } = await renderPortrait({ kind: 'white_balance' });
const paperAlone = await mapPixels(photo, () => [218, 218, 218]);
const backlitPhoto = await mapPixels(photo, ([red, green, blue], x) =>
  Math.abs(x - 0.5) > 0.38 ? [255, 255, 255] : [red * 0.3, green * 0.3, blue * 0.3],
);

async function analyzeAccepted(input: ScanInput) {
  const analysis = await analyzeScan(models, input);
  assert(analysis.errorCode === null, `The scan was refused with ${String(analysis.errorCode)}`);
  return { confidence: analysis.confidence, ...analysis.result };
}

const original = await analyzeAccepted(createScanInput(photo));

describe('prepareCapture', () => {
  const rotatePhoto = () =>
    sharp(photo)
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg({ quality: 95 })
      .toBuffer();

  async function readStoredMetadata(bytes: Uint8Array) {
    const capture = await prepareCapture(models, 'face_shape', bytes);
    assert(capture.errorCode === null);
    return sharp(capture.jpeg).metadata();
  }

  it('stores a rotated photo upright', async () => {
    expect(await readStoredMetadata(await rotatePhoto())).toMatchObject({
      format: 'jpeg',
      width: 720,
      height: 960,
    });
  });

  it('stores no metadata', async () => {
    const { exif, icc } = await readStoredMetadata(await rotatePhoto());

    expect([exif, icc]).toEqual([undefined, undefined]);
  });

  it.each([
    ['low_light', 'a dark room', () => tintPhoto(photo, [0.15, 0.15, 0.15])],
    ['low_light', 'a backlit face in a bright frame', () => Promise.resolve(backlitPhoto)],
    [
      'overexposed',
      'a clipped face on a dark background',
      () =>
        mapPixels(photo, ([red, green, blue], x) =>
          Math.abs(x - 0.5) > 0.33 ? [0, 0, 0] : [red * 1.6, green * 1.6, blue * 1.6],
        ),
    ],
    ['blurred', 'a blurred face', () => sharp(photo).blur(5).toBuffer()],
    ['grayscale_image', 'a gray photo', () => sharp(photo).grayscale().toBuffer()],
    ['no_face', 'an empty wall', () => Promise.resolve(paperAlone)],
    [
      'face_too_small',
      'a distant face',
      () => sharp(photo).extend({ left: 350, right: 350, background: '#AAA' }).toBuffer(),
    ],
    [
      'multiple_faces',
      'two people',
      () => sharp(photo).extend({ right: 720, extendWith: 'repeat' }).toBuffer(),
    ],
  ])('returns %s for %s', async (errorCode, _, createPhoto) => {
    expect((await prepareCapture(models, 'face_shape', await createPhoto())).errorCode).toBe(errorCode);
  });

  it('accepts a photo with a face in the distance', async () => {
    expect((await prepareCapture(models, 'face_shape', await addDistantFace(photo))).errorCode).toBeNull();
  });
});

describe('analyzeScan', () => {
  it.each(SKIN_DEPTHS)('recovers the color of %s skin within 5 delta E', async (skinDepth) => {
    const portrait = await renderPortrait({ skinDepth });

    const scan = await analyzeAccepted(createScanInput(portrait.jpeg));

    expect(computeHexDeltaE(scan.coloring.skinHex, portrait.coloring.skinHex)).toBeLessThan(5);
  });

  it('recovers the hair color within 5 delta E', () => {
    expect(computeHexDeltaE(original.coloring.hairHex ?? '', coloring.hairHex ?? '')).toBeLessThan(5);
  });

  it('gives the same photos the same result', async () => {
    expect(await analyzeAccepted(createScanInput(photo))).toEqual(original);
  });

  it.each([
    ['cool', '#B98F85'],
    ['warm', '#BC8C66'],
    ['olive', '#A8907A'],
  ])('finds a %s undertone in skin of color %s', async (undertone, skinHex) => {
    const { jpeg } = await renderPortrait({ coloring: { ...coloring, skinHex } });

    expect((await analyzeAccepted(createScanInput(jpeg))).undertone).toBe(undertone);
  });

  it('classifies a vertically stretched face as oblong', async () => {
    const stretched = await sharp(photo).resize(720, 1130, { fit: 'fill' }).toBuffer();

    expect((await analyzeAccepted(createScanInput(stretched))).faceShape).toBe('oblong');
  });

  it('removes the cast of a warm bulb', async () => {
    const input = createScanInput(await tintPhoto(photo, WARM_BULB), {
      white_balance: await tintPhoto(paperAlone, WARM_BULB),
    });

    const scan = await analyzeAccepted(input);

    expect(computeHexDeltaE(scan.coloring.skinHex, original.coloring.skinHex)).toBeLessThan(2);
  });

  it('reads colors beside the paper, whatever the balance of the other shots', async () => {
    const reference = await analyzeAccepted(createScanInput(photo, { white_balance: paperUnderChin }));
    const rebalancedPhoto = await tintPhoto(photo, [0.95, 1, 1.05]);

    const rebalanced = await analyzeAccepted(
      createScanInput(rebalancedPhoto, { white_balance: paperUnderChin }),
    );

    expect(computeHexDeltaE(rebalanced.coloring.skinHex, reference.coloring.skinHex)).toBeLessThan(1);
  });

  it('reports no shine for a face whose eyes are shaded', async () => {
    const face = await readPortraitFace(models);
    const eyeCenters = getPolygon(face.landmarks, [33, 159, 133, 362, 386, 263]);
    const { image } = paintMarks(face, eyeCenters, {
      radiusMm: 10,
      featherMm: 1,
      absorption: [0.55, 0.55, 0.55],
    });

    const scan = await analyzeAccepted(
      createScanInput(photo, { skin: await encodeJpeg(image) }, { middayShine: 't_zone' }),
    );

    expect(scan.concerns.map(({ type }) => type)).not.toContain('shine');
  });

  it('leaves a covered forehead out of the skin color', async () => {
    const covered = await mapPixels(photo, (color, x, y) =>
      y < 0.35 && Math.abs(x - 0.5) < 0.33 ? [60, 110, 200] : color,
    );

    const scan = await analyzeAccepted(createScanInput(covered));

    expect(computeHexDeltaE(scan.coloring.skinHex, original.coloring.skinHex)).toBeLessThan(2);
  });

  it('finds no hair on a bald head', async () => {
    const { jpeg } = await renderPortrait({ hairStyle: 'none' });

    expect((await analyzeAccepted(createScanInput(jpeg))).coloring.hairHex).toBeNull();
  });

  it('reports no hair color when the member says that it is covered', async () => {
    expect(
      (await analyzeAccepted(createScanInput(photo, {}, { hair: 'covered' }))).coloring.hairHex,
    ).toBeNull();
  });

  it('reports the code of a refused capture', async () => {
    const input = createScanInput(photo, { wrist: await tintPhoto(photo, [0.1, 0.1, 0.1]) });

    expect(await analyzeScan(models, input)).toEqual({ errorCode: 'low_light' });
  });
});

describe('scan confidence', () => {
  it('is high in even white light', () => {
    expect(original.confidence).toBeGreaterThan(0.9);
  });

  it('is high under a warm bulb', async () => {
    const { confidence } = await analyzeAccepted(createScanInput(await tintPhoto(photo, WARM_BULB)));

    expect(confidence).toBeGreaterThan(0.9);
  });

  it.each([
    [
      'mixed light',
      async () =>
        createScanInput(
          await mapPixels(photo, ([red, green, blue], x) => [
            red * (0.8 + 0.3 * x),
            green * 0.95,
            blue * (1.1 - 0.3 * x),
          ]),
        ),
    ],
    [
      'paper in other light than the face',
      async () => createScanInput(photo, { white_balance: await tintPhoto(paperAlone, WARM_BULB) }),
    ],
    [
      'a skin capture in other light',
      async () => createScanInput(photo, { skin: await tintPhoto(photo, WARM_BULB) }),
    ],
    [
      'a skin capture of another person',
      async () => createScanInput(photo, { skin: (await renderPortrait({ skinDepth: 'very_deep' })).jpeg }),
    ],
    [
      'close-ups of another color than the face',
      async () => {
        const pink = await mapPixels(photo, () => [200, 130, 145]);
        return createScanInput(photo, { cheek: pink, jaw: pink });
      },
    ],
  ])('is below 0.6 with %s', async (_, createInput) => {
    expect((await analyzeAccepted(await createInput())).confidence).toBeLessThan(0.6);
  });
});

describe('scoreCheck', () => {
  it.each([
    ['low_light', () => Promise.resolve(backlitPhoto)],
    ['blurred', () => sharp(photo).blur(5).toBuffer()],
  ])('scores a poor photo with quality %s', async (quality, createPhoto) => {
    expect(await scoreCheck(models, { photo: await createPhoto(), baseline: null })).toMatchObject({
      errorCode: null,
      quality,
    });
  });

  it('refuses a photo without a face', async () => {
    expect(await scoreCheck(models, { photo: paperAlone, baseline: null })).toEqual({ errorCode: 'no_face' });
  });
});
