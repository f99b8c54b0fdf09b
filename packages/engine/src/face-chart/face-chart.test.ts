import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HAIR_STYLE_IDS } from '../schemas/archetype';
import { LOOK_ZONES, ZONE_TECHNIQUES } from '../schemas/look-template';
import type { Point } from '../schemas/primitives';
import { EYE_SHAPES, FACE_SHAPES } from '../schemas/vocabulary';
import { getNoise } from './curves';
import { createBareChart, createFaceChart, type ChartFace, type FaceChartOptions } from './face-chart';
import { getZoneStrokes } from './guides';
import type { MakeupLayer, ZoneTarget } from './makeup/layer';
import { parsePoints } from './point-list';
import { REFERENCE_FACES } from './reference-faces';
import { renderSceneToSvg } from './svg-string';

const BALD_FACE: ChartFace = { ...REFERENCE_FACES.medium, hairStyle: 'none' };
const ALL_TARGETS = LOOK_ZONES.flatMap((zone) =>
  ZONE_TECHNIQUES[zone].map((technique) => ({ zone, technique })),
);

function createLayer(target: ZoneTarget): MakeupLayer {
  return { ...target, hex: '#AA3355', intensity: 'medium' };
}

function renderChart(face: Partial<ChartFace>, options?: FaceChartOptions): string {
  return renderSceneToSvg(createFaceChart({ ...BALD_FACE, ...face }, options));
}

describe('createFaceChart', () => {
  it('draws 12 different hairstyles', () => {
    const drawings = HAIR_STYLE_IDS.map((hairStyle) => renderChart({ hairStyle }));

    expect(new Set(drawings).size).toBe(12);
  });

  it('draws every technique of every zone differently', () => {
    const drawings = ALL_TARGETS.map((target) => renderChart({}, { layers: [createLayer(target)] }));

    expect(new Set(drawings).size).toBe(28);
  });

  it.each(['blush', 'contour', 'highlight', 'brows'] as const)(
    'places %s differently on each face shape',
    (zone) => {
      const drawings = FACE_SHAPES.map((faceShape) =>
        renderChart({ faceShape }, { layers: [createLayer({ zone })] }),
      );

      expect(new Set(drawings).size).toBe(7);
    },
  );

  it.each([
    ['very_fair', '#6B4A3A'],
    ['deep', '#FFFFFF'],
  ] as const)('draws an arrow on %s skin in %s', (skinDepth, expectedHex) => {
    const svg = renderChart(
      { coloring: REFERENCE_FACES[skinDepth].coloring },
      { arrows: [parsePoints('10,60 70,40')] },
    );

    expect(svg).toContain(`stroke="${expectedHex}"`);
  });

  it('draws nothing for a layer at progress 0', () => {
    const layers = [{ ...createLayer({ zone: 'lips' }), progress: 0 }];

    expect(renderChart({}, { layers })).toBe(renderChart({}));
  });

  it('gives finite coordinates for any coloring and noisy landmarks', () => {
    const hex = fc
      .integer({ min: 0, max: 0xffffff })
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);
    const face = fc.record({
      coloring: fc.record({ skinHex: hex, hairHex: fc.option(hex), eyeHex: hex, lipHex: hex }),
      hairStyle: fc.constantFrom(...HAIR_STYLE_IDS, 'headscarf'),
      landmarks: fc
        .nat(1000)
        .map((seed) =>
          BALD_FACE.landmarks.map(([x, y], index): Point => [
            x + 40 * getNoise(index, seed),
            y + 40 * getNoise(seed, index),
          ]),
        ),
    });

    fc.assert(
      fc.property(
        face,
        fc.constantFrom('open', 'closed'),
        fc.constantFrom(...ALL_TARGETS),
        (noisyFace, eyes, markedZone) => {
          const svg = renderChart(noisyFace, { eyes, markedZone, layers: ALL_TARGETS.map(createLayer) });
          expect(svg).not.toMatch(/NaN|Infinity|undefined/);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('getZoneStrokes', () => {
  it('ends a winged liner at a different point for each eye shape', () => {
    const tips = EYE_SHAPES.map((eyeShape) => {
      const [stroke] = getZoneStrokes(
        createBareChart({ ...BALD_FACE, eyeShape }),
        { zone: 'liner', technique: 'winged' },
        'right',
      );
      return String(stroke?.at(-1));
    });

    expect(new Set(tips).size).toBe(6);
  });

  it.each(LOOK_ZONES)('keeps the %s strokes on the face', (zone) => {
    const points = getZoneStrokes(createBareChart(BALD_FACE), { zone }, 'left').flat();

    expect(points.length).toBeGreaterThan(1);
    expect(points.filter(([x, y]) => x < -90 || x > 1 || y < -105 || y > 147)).toEqual([]);
  });
});
