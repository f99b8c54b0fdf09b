import { describe, expect, it } from 'vitest';
import type { MeasuredColoring } from '../color/coloring';
import type { Proportions } from '../landmarks/proportions';
import { classifyArchetype } from './color-labels';
import { computeColorFeatures } from './features';
import { assignLabels } from './labels';

const AVERAGE_PROPORTIONS: Proportions = {
  length: 1.224,
  forehead: 0.875,
  jaw: 0.793,
  eyeAspectRatio: 0.34,
  eyeTilt: 0.034,
  lidHeight: 0.15,
};
const AVERAGE_COLORING: MeasuredColoring = {
  skin: { l: 64, a: 12, b: 13 },
  hair: { l: 28, a: 4, b: 5 },
  brow: { l: 30, a: 5, b: 6 },
  iris: { l: 24, a: 3, b: 4 },
  lip: { l: 50, a: 22, b: 9 },
};

function getLabels(
  proportions: Partial<Proportions>,
  coloring: Partial<MeasuredColoring> = {},
  isHairNatural = true,
) {
  const colorFeatures = computeColorFeatures({ ...AVERAGE_COLORING, ...coloring }, isHairNatural);
  return assignLabels({ ...AVERAGE_PROPORTIONS, ...proportions, ...colorFeatures });
}

describe('face shape', () => {
  it.each([
    ['oval', {}],
    ['oblong', { length: 1.32 }],
    ['round', { length: 1.16 }],
    ['square', { length: 1.2, forehead: 0.86, jaw: 0.81 }],
    ['heart', { forehead: 0.9, jaw: 0.77 }],
    ['diamond', { forehead: 0.86, jaw: 0.78 }],
    ['triangle', { forehead: 0.84, jaw: 0.825 }],
  ])('is %s for %j', (faceShape, proportions) => {
    expect(getLabels(proportions).faceShape).toBe(faceShape);
  });

  it('names the runner-up of a face between two shapes', () => {
    expect(getLabels({ length: 1.25 })).toMatchObject({ faceShape: 'oval', secondaryFaceShape: 'oblong' });
  });
});

describe('eye shape', () => {
  it.each([
    ['almond', {}],
    ['round', { eyeAspectRatio: 0.41 }],
    ['upturned', { eyeTilt: 0.08 }],
    ['downturned', { eyeTilt: -0.01 }],
    ['hooded', { lidHeight: 0.1 }],
  ])('is %s for %j', (eyeShape, proportions) => {
    expect(getLabels(proportions).eyeShape).toBe(eyeShape);
  });
});

describe('undertone', () => {
  it.each([
    ['cool', { l: 72, a: 12, b: 8 }],
    ['neutral', { l: 72, a: 11, b: 11 }],
    ['warm', { l: 72, a: 12, b: 18 }],
    ['olive', { l: 72, a: 7, b: 13 }],
    ['cool', { l: 33, a: 10, b: 9 }],
    ['neutral', { l: 33, a: 9, b: 12.5 }],
    ['warm', { l: 33, a: 10, b: 19 }],
    ['olive', { l: 33, a: 5, b: 13 }],
  ])('is %s for skin of %j', (undertone, skin) => {
    expect(getLabels({}, { skin }).undertone).toBe(undertone);
  });
});

describe('skin depth', () => {
  it.each([
    [78, 'very_fair'],
    [69, 'fair'],
    [63, 'light'],
    [56, 'medium'],
    [48, 'tan'],
    [38, 'deep'],
    [27, 'very_deep'],
  ])('of lightness %i is %s', (l, skinDepth) => {
    expect(getLabels({}, { skin: { l, a: 11, b: 14 } }).skinDepth).toBe(skinDepth);
  });
});

describe('contrast', () => {
  const BLOND = { l: 62, a: 4, b: 16 };

  it('is high for black hair on fair skin', () => {
    expect(getLabels({}, { skin: { l: 72, a: 11, b: 11 }, hair: { l: 12, a: 1, b: 0 } }).contrast).toBe(
      'high',
    );
  });

  it('is low for natural blond hair', () => {
    expect(getLabels({}, { hair: BLOND }).contrast).toBe('low');
  });

  it('is low for gray hair', () => {
    expect(getLabels({}, { hair: { l: 68, a: 0, b: -1 } }).contrast).toBe('low');
  });

  it('follows the brows when the hair is dyed', () => {
    expect(getLabels({}, { hair: BLOND }, false).contrast).toBe('medium');
  });

  it('follows the brows when the hair has no natural color', () => {
    expect(getLabels({}, { hair: { l: 62, a: 30, b: -30 } }).contrast).toBe('medium');
  });
});

describe('archetype', () => {
  it.each([
    ['bright-spring', 0.4, 0, 2],
    ['warm-spring', 2, 0.5, 0.5],
    ['light-spring', 0.4, 2, 0],
    ['light-summer', -0.4, 2, 0],
    ['cool-summer', -2, 0.5, -0.5],
    ['soft-summer', -0.4, 0, -2],
    ['soft-autumn', 0.4, 0, -2],
    ['warm-autumn', 2, -0.5, -0.5],
    ['deep-autumn', 0.4, -2, 0],
    ['deep-winter', -0.4, -2, 0],
    ['cool-winter', -2, -0.5, 0.5],
    ['bright-winter', -0.4, 0, 2],
  ])('is %s for warmth %d, lightness %d and clarity %d', (archetypeId, warmth, lightness, clarity) => {
    expect(classifyArchetype([warmth, lightness, clarity])[0]).toBe(archetypeId);
  });

  it('names the neighbor with the same dominant quality as runner-up', () => {
    expect(classifyArchetype([0.1, -2, 0])).toEqual(['deep-autumn', 'deep-winter']);
  });
});
