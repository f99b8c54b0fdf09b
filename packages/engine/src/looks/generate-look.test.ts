import { describe, expect, it } from 'vitest';
import { REFERENCE_FACES } from '../face-chart/reference-faces';
import type { LookStep } from '../schemas/look-template';
import { generateLook } from './generate-look';
import { createTestLook, createTestLookStep, createTestWearer } from './testing/look-fixtures';
import type { Wearer } from './wearer';

function generateSingleStep(step: Partial<LookStep>, wearer: Partial<Wearer> = {}) {
  const look = generateLook(createTestLook({ steps: [createTestLookStep(step)] }), createTestWearer(wearer));
  return { ...look, step: look.steps[0], layer: look.layers[0] };
}

describe('shades', () => {
  it('takes the darkest lip swatch for the deep role', () => {
    const { step } = generateSingleStep({ zone: 'lips', colorRole: 'deep' });

    expect(step?.shade).toEqual({ name: 'Rosewood', hex: '#7F3038', source: 'palette' });
  });

  it.each([
    ['very_fair', 'Shell'],
    ['medium', 'Clay'],
    ['very_deep', 'Rosewood'],
  ] as const)('gives %s skin the natural lip %s', (skinDepth, expectedName) => {
    const { step } = generateSingleStep(
      { colorRole: 'natural' },
      { coloring: REFERENCE_FACES[skinDepth].coloring },
    );

    expect(step?.shade.name).toBe(expectedName);
  });

  it('skips a swatch that matches the skin', () => {
    const palette = [
      { role: 'cheek', name: 'Skin', hex: '#D6A88A' },
      { role: 'cheek', name: 'Rose', hex: '#B5505F' },
    ] as const;

    expect(generateSingleStep({ zone: 'blush', colorRole: 'natural' }, { palette }).step?.shade.name).toBe(
      'Rose',
    );
  });

  it('deepens a pastel blush for very deep skin', () => {
    const { step } = generateSingleStep({ zone: 'blush' }, { coloring: REFERENCE_FACES.very_deep.coloring });

    expect(step?.shade).toMatchObject({ name: 'Petal, deepened', source: 'deepened' });
  });

  it('gives the two accent roles different swatches', () => {
    const names = (['accent', 'second_accent'] as const).map(
      (colorRole) => generateSingleStep({ zone: 'lids', colorRole }).step?.shade.name,
    );

    expect(names.sort()).toEqual(['Moss', 'Teal']);
  });

  it('uses a cheek swatch for an accent blush when every accent is green', () => {
    expect(generateSingleStep({ zone: 'blush', colorRole: 'accent' }).step?.shade.name).toBe('Petal');
  });

  it('uses a default shade when the palette is empty', () => {
    const { step } = generateSingleStep({ zone: 'lips', colorRole: 'deep' }, { palette: [] });

    expect(step?.shade).toMatchObject({ name: 'Berry', source: 'coloring' });
  });

  it.each([
    ['very_fair', 'Champagne'],
    ['tan', 'Honey gold'],
    ['very_deep', 'Copper'],
  ] as const)('gives %s skin the highlighter %s', (skinDepth, expectedName) => {
    const { step } = generateSingleStep(
      { zone: 'highlight' },
      { coloring: REFERENCE_FACES[skinDepth].coloring },
    );

    expect(step?.shade.name).toBe(expectedName);
  });
});

describe('preparation and finish', () => {
  it.each([
    ['oily', 'matte'],
    ['dry', 'dewy'],
  ] as const)('gives %s skin a %s finish', (skinType, expectedFinish) => {
    expect(generateSingleStep({ zone: 'blush' }, { skinType }).layer?.finish).toBe(expectedFinish);
  });

  it('prepares oily skin with a mattifying primer', () => {
    expect(generateSingleStep({}, { skinType: 'oily' }).preparation).toContain('mattifying primer');
  });

  it('prepares for the two most severe concerns only', () => {
    const concerns: Wearer['concerns'] = [
      { type: 'redness', severity: 'mild' },
      { type: 'shine', severity: 'moderate' },
      { type: 'breakouts', severity: 'severe' },
    ];

    expect(generateSingleStep({}, { concerns }).preparation).toMatch(
      /non-comedogenic formulas\. Blot with a tissue before you begin\.$/,
    );
  });

  it('adds a concern to the preparation', () => {
    const { preparation } = generateSingleStep({}, { concerns: [{ type: 'redness', severity: 'mild' }] });

    expect(preparation).toContain('green primer');
  });
});

describe('reasons', () => {
  it('explains blush by face shape', () => {
    expect(generateSingleStep({ zone: 'blush' }, { faceShape: 'oblong' }).step?.reason).toContain(
      'oblong face',
    );
  });

  it('explains liner by eye shape', () => {
    expect(generateSingleStep({ zone: 'liner' }, { eyeShape: 'hooded' }).step?.reason).toContain(
      'hooded eyes',
    );
  });

  it('explains a draped blush by its shade, since its placement is fixed', () => {
    expect(generateSingleStep({ zone: 'blush', technique: 'draped' }).step?.reason).toContain('your palette');
  });

  it("adds a concern's tip to the step for its zone", () => {
    const { step } = generateSingleStep(
      { zone: 'base' },
      { concerns: [{ type: 'breakouts', severity: 'mild' }] },
    );

    expect(step?.reason).toContain('Dot extra cover only on blemishes.');
  });
});
