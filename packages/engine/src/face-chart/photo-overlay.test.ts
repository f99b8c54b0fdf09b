import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { LOOK_ZONES, ZONE_TECHNIQUES } from '../schemas/look-template';
import type { Point } from '../schemas/primitives';
import { getPoint, interpolatePoint } from './curves';
import type { MakeupLayer } from './makeup/layer';
import { createPhotoOverlay, getPhotoCrop, type PhotoFace } from './photo-overlay';
import { renderSceneToSvg } from './svg-string';
import { createTestPhotoFace } from './testing/photo-face';

const ROLLED_FACE = createTestPhotoFace({ rollRadians: 0.25, scale: 2 });
const ALL_LAYERS = LOOK_ZONES.flatMap((zone) =>
  ZONE_TECHNIQUES[zone].map((technique): MakeupLayer => ({
    zone,
    technique,
    hex: '#AA3355',
    intensity: 'bold',
  })),
);

async function measureAlpha(
  face: PhotoFace,
  layers: MakeupLayer[],
  [x, y]: Point,
): Promise<number | undefined> {
  const svg = renderSceneToSvg(createPhotoOverlay(face, { layers, viewBox: { x, y, width: 1, height: 1 } }), {
    width: 1,
    height: 1,
  });
  const [alpha] = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return alpha;
}

function getMidpoint(firstIndex: number, secondIndex: number): Point {
  return interpolatePoint(
    getPoint(ROLLED_FACE.landmarks, firstIndex),
    getPoint(ROLLED_FACE.landmarks, secondIndex),
    0.5,
  );
}

describe('createPhotoOverlay', () => {
  it.each([
    ['left iris', 159, 145],
    ['left sclera', 161, 163],
    ['right iris', 386, 374],
    ['right sclera', 384, 381],
  ])('leaves the %s unpainted under every layer', async (_, upperIndex, lowerIndex) => {
    expect(await measureAlpha(ROLLED_FACE, ALL_LAYERS, getMidpoint(upperIndex, lowerIndex))).toBe(0);
  });

  it('paints nothing beside the face', async () => {
    const besideCheek = interpolatePoint(getMidpoint(4, 4), getMidpoint(454, 454), 1.06);

    expect(await measureAlpha(ROLLED_FACE, ALL_LAYERS, besideCheek)).toBe(0);
  });

  it.each([
    ['lips', 14, 17],
    ['lids', 159, 27],
    ['lids', 386, 257],
  ] as const)(
    'paints %s between landmarks %i and %i of a rolled face',
    async (zone, firstIndex, secondIndex) => {
      const layer: MakeupLayer = { zone, hex: '#AA3355', intensity: 'bold' };

      expect(await measureAlpha(ROLLED_FACE, [layer], getMidpoint(firstIndex, secondIndex))).toBeGreaterThan(
        100,
      );
    },
  );
});

describe('getPhotoCrop', () => {
  const chartViewBox = { x: -100, y: -100, width: 200, height: 250 };

  it('frames the face as the chart does', () => {
    const crop = getPhotoCrop(createTestPhotoFace({ scale: 2 }), chartViewBox);

    expect(crop).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(150),
      width: expect.closeTo(400),
      height: expect.closeTo(500),
    });
  });

  it('exceeds the photo evenly when fitting it would pass maxZoom', () => {
    const crop = getPhotoCrop(createTestPhotoFace({ scale: 3.2 }), chartViewBox, 1);

    expect(crop).toMatchObject({ x: expect.closeTo(-20), width: expect.closeTo(640) });
  });

  it('stays inside the photo when the face nearly fills it', () => {
    const crop = getPhotoCrop(createTestPhotoFace({ origin: [250, 200], scale: 3.2 }), chartViewBox);

    expect(crop).toEqual({ x: 0, y: 0, width: 600, height: 750 });
  });
});
