import { CHANNEL_COUNT } from '@tonelle/engine/capture/rgba-image';
import { checkGeometrySchema, scoresSchema } from '@tonelle/engine/schemas/skin-check';
import { METRICS, SKIN_DEPTHS } from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import type { ScoredCheck } from '../analyzer';
import type { FacePhoto } from '../face-photo';
import { convertToGrayscale } from '../image/grayscale';
import { encodeSrgb, SRGB_TO_LINEAR } from '../image/srgb';
import { loadModels } from '../models/models';
import { scoreFace } from './score-face';
import {
  paintBreakouts,
  paintFaceCovering,
  paintFreckles,
  paintFringe,
  paintGlasses,
  paintLines,
  paintMoles,
  paintPores,
  paintRoughness,
  paintShine,
} from './testing/paint-skin';
import { readPortraitFace } from './testing/portrait-face';

const models = await loadModels();
const face = await readPortraitFace(models);
const baseline = scoreFace(face, null);
const distantFace = await readPortraitFace(models, {}, (photo) =>
  photo.extend({ top: 240, bottom: 240, left: 180, right: 180, background: '#DEDEDE' }),
);
const blurredFace = await readPortraitFace(models, {}, (photo) => photo.blur(1.5));

/** `getGain` receives the channel index and the horizontal position, 0-1. */
function relightFace(getGain: (channel: number, position: number) => number): FacePhoto {
  const { width, data } = face.image;
  const rowGains = Float32Array.from({ length: width * CHANNEL_COUNT }, (_, offset) =>
    getGain(offset % CHANNEL_COUNT, offset / CHANNEL_COUNT / width),
  );
  const relit = data.map((level, offset) =>
    Math.round(encodeSrgb((SRGB_TO_LINEAR[level] ?? 0) * (rowGains[offset % rowGains.length] ?? 1))),
  );
  return { ...face, image: { ...face.image, data: relit } };
}

function getLargestShift({ scores }: ScoredCheck): number {
  return Math.max(...METRICS.map((metric) => Math.abs(scores[metric] - baseline.scores[metric])));
}

describe('scores', () => {
  it('are the same for a photo against its own measurements', () => {
    expect(scoreFace(face, baseline.measurements)).toEqual(baseline);
  });

  it.each([
    { metric: 'aging', paintDefect: paintLines },
    { metric: 'pores', paintDefect: paintPores },
    { metric: 'texture', paintDefect: paintRoughness },
  ] as const)('fall for $metric as its painted defect grows', ({ metric, paintDefect }) => {
    const faintScore = scoreFace(paintDefect(face, 0.6), baseline.measurements).scores[metric];
    const strongScore = scoreFace(paintDefect(face, 1.2), baseline.measurements).scores[metric];

    expect(faintScore).toBeLessThan(baseline.scores[metric]);
    expect(strongScore).toBeLessThan(faintScore - 10);
  });

  it.each([
    { name: 'freckles', paintFace: paintFreckles },
    { name: 'moles', paintFace: paintMoles },
  ])('move by at most 5 points when $name appear after the baseline', ({ paintFace }) => {
    expect(getLargestShift(scoreFace(paintFace(face), baseline.measurements))).toBeLessThanOrEqual(5);
  });

  it('move by at most 5 points when the baseline has freckles', () => {
    expect(getLargestShift(scoreFace(paintFreckles(face), null))).toBeLessThanOrEqual(5);
  });

  it('hold for texture when compression removes the color of freckles', () => {
    const freckledFace = paintFreckles(face);
    const { scores, measurements } = scoreFace(freckledFace, null);

    const check = scoreFace({ ...face, image: convertToGrayscale(freckledFace.image) }, measurements);

    expect(Math.abs(check.scores.texture - scores.texture)).toBeLessThanOrEqual(2);
  });

  it('fall for texture with breakouts, which are not pigment', () => {
    const { scores } = scoreFace(paintBreakouts(face), baseline.measurements);

    expect(scores.texture).toBeLessThan(baseline.scores.texture - 10);
  });

  it('rise for hydration with more sheen', () => {
    const { scores } = scoreFace(paintShine(face), baseline.measurements);

    expect(scores.hydration).toBeGreaterThan(baseline.scores.hydration + 10);
  });

  it.each([
    { name: 'half a stop less light', getGain: () => 0.7 },
    { name: 'a warm cast', getGain: (channel: number) => 1.12 - 0.12 * channel },
  ])('move by at most 3 points under $name', ({ getGain }) => {
    expect(getLargestShift(scoreFace(relightFace(getGain), baseline.measurements))).toBeLessThanOrEqual(3);
  });

  it.each([0.8, 0.2])('do not move under a fringe of darkness %f', (darkness) => {
    expect(getLargestShift(scoreFace(paintFringe(face, darkness), baseline.measurements))).toBe(0);
  });

  it.each([0, 1e6])('stay valid for a flat image at a gain of %i', (gain) => {
    const { scores, measurements } = scoreFace(
      relightFace(() => gain),
      null,
    );

    expect(scoresSchema.safeParse(scores).success).toBe(true);
    expect(Object.values(measurements).every(Number.isFinite)).toBe(true);
  });
});

describe('quality', () => {
  it.each(SKIN_DEPTHS)('is ok for a first photo of %s skin', async (skinDepth) => {
    expect(scoreFace(await readPortraitFace(models, { skinDepth }), null).quality).toBe('ok');
  });

  it('is low_light for a dim first photo', () => {
    expect(
      scoreFace(
        relightFace(() => 0.07),
        null,
      ).quality,
    ).toBe('low_light');
  });

  it.each([
    { mismatch: 'darker', getGain: () => 0.35 },
    { mismatch: 'brighter', getGain: () => 2.4 },
    { mismatch: 'light_color', getGain: (channel: number) => 1.35 - 0.35 * channel },
    { mismatch: 'light_direction', getGain: (_: number, position: number) => 12 ** (position - 0.5) },
  ])('is not_comparable with the mismatch $mismatch', ({ mismatch, getGain }) => {
    expect(scoreFace(relightFace(getGain), baseline.measurements)).toMatchObject({
      quality: 'not_comparable',
      mismatch,
    });
  });

  it.each([
    { mismatch: 'farther', checkFace: distantFace, baselineFace: face },
    { mismatch: 'closer', checkFace: face, baselineFace: distantFace },
    { mismatch: 'sharper', checkFace: face, baselineFace: blurredFace },
    { mismatch: 'covered', checkFace: paintGlasses(face), baselineFace: face },
    { mismatch: 'uncovered', checkFace: face, baselineFace: paintGlasses(face) },
  ])('has the mismatch $mismatch against a different baseline', ({ mismatch, checkFace, baselineFace }) => {
    expect(scoreFace(checkFace, scoreFace(baselineFace, null).measurements).mismatch).toBe(mismatch);
  });

  it('is blurred for a photo that is less sharp than the baseline', () => {
    expect(scoreFace(blurredFace, baseline.measurements).quality).toBe('blurred');
  });

  it('is not ok for a first photo with the nose and cheeks covered', () => {
    expect(scoreFace(paintFaceCovering(face), null)).toMatchObject({
      quality: 'not_comparable',
      mismatch: 'covered',
    });
  });
});

describe('geometry', () => {
  it('has one polygon for each visible patch', () => {
    const { forehead, cheeks, nose, underEyes } = checkGeometrySchema.parse(baseline.geometry).regions;

    expect([forehead, cheeks, nose, underEyes].map((polygons) => polygons.length)).toEqual([1, 2, 1, 2]);
  });

  it('has no forehead under a fringe', () => {
    expect(scoreFace(paintFringe(face), null).geometry.regions.forehead).toEqual([]);
  });

  it('lists the image-left eye first', () => {
    const [[leftX], [rightX]] = baseline.geometry.eyeCenters;

    expect(leftX).toBeLessThan(rightX);
  });
});
