import { computeHexDeltaE, convertHexToLch } from '@tonelle/engine/color/color';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import { stylizeColoring } from '@tonelle/engine/face-chart/tones';
import { generateLook } from '@tonelle/engine/looks/generate-look';
import { listMatchingLooks } from '@tonelle/engine/looks/match-looks';
import { createTestWearer } from '@tonelle/engine/looks/testing/look-fixtures';
import { lookTemplateSchema, type LookTemplate, type LookZone } from '@tonelle/engine/schemas/look-template';
import {
  FACE_SHAPES,
  LOOK_CATEGORIES,
  SEASONAL_ARCHETYPE_IDS,
  SKIN_DEPTHS,
  type SkinDepth,
} from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import { STARTER_ARCHETYPES } from '../archetypes';
import { STARTER_LOOKS } from '.';

const COLOR_ZONES: LookZone[] = ['lips', 'blush', 'lids'];

function listColorSteps(template: LookTemplate, archetypeId: string, skinDepth: SkinDepth) {
  const palette = STARTER_ARCHETYPES.filter(({ id }) => id === archetypeId).flatMap(
    (archetype) => archetype.palette,
  );
  const { steps } = generateLook(
    template,
    createTestWearer({ palette, coloring: REFERENCE_FACES[skinDepth].coloring }),
  );
  return steps.filter(({ zone }) => COLOR_ZONES.includes(zone));
}

/** Returns each non-metallic lip, cheek and lid shade that any look gives this skin in any archetype. */
function listAllShades(skinDepth: SkinDepth) {
  const shades = SEASONAL_ARCHETYPE_IDS.flatMap((archetypeId) =>
    STARTER_LOOKS.flatMap((look) => listColorSteps(look, archetypeId, skinDepth)),
  )
    .filter(({ colorRole }) => colorRole !== 'metallic')
    .map(({ shade }) => shade);
  return [...new Map(shades.map((shade) => [shade.hex, shade])).values()];
}

describe('starter looks', () => {
  it.each(STARTER_LOOKS)('$id satisfies the template schema', (look) => {
    expect(lookTemplateSchema.parse(look)).toEqual(look);
  });

  it('has unique ids', () => {
    expect(new Set(STARTER_LOOKS.map(({ id }) => id)).size).toBe(STARTER_LOOKS.length);
  });

  it('has 5 to 8 steps in every look', () => {
    expect(STARTER_LOOKS.filter(({ steps }) => steps.length < 5 || steps.length > 8)).toEqual([]);
  });

  it('paints a different set of layers in every look', () => {
    const signatures = STARTER_LOOKS.map(({ steps }) =>
      steps
        .map(({ zone, technique, colorRole }) => `${zone} ${technique} ${colorRole}`)
        .sort()
        .join(),
    );

    expect(new Set(signatures).size).toBe(30);
  });

  it('repeats no step text', () => {
    const texts = STARTER_LOOKS.flatMap(({ steps }) => steps.map(({ text }) => text));

    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });

  it('gives each of the 84 archetype and face shape pairs at least two looks in every category', () => {
    const pairs = SEASONAL_ARCHETYPE_IDS.flatMap((archetypeId) =>
      FACE_SHAPES.map((faceShape) => ({ archetypeId, faceShape })),
    );

    const coveredPairs = pairs.filter((pair) => {
      const looks = listMatchingLooks(STARTER_LOOKS, pair);
      return LOOK_CATEGORIES.every(
        (category) => looks.filter((look) => look.category === category).length >= 2,
      );
    });

    expect(coveredPairs).toHaveLength(84);
  });

  it('differs between two members by a CIEDE2000 of over 15 in at least one shade of every look', () => {
    const similarLooks = STARTER_LOOKS.filter((look) => {
      const secondSteps = listColorSteps(look, 'deep-autumn', 'deep');
      return listColorSteps(look, 'light-summer', 'fair').every(
        ({ shade }, index) => computeHexDeltaE(shade.hex, secondSteps[index]?.shade.hex ?? shade.hex) <= 15,
      );
    });

    expect(similarLooks).toEqual([]);
  });

  it.each(SKIN_DEPTHS)('uses only shades that show on %s skin', (skinDepth) => {
    const { skinHex } = stylizeColoring(REFERENCE_FACES[skinDepth].coloring);

    expect(listAllShades(skinDepth).filter(({ hex }) => computeHexDeltaE(hex, skinHex) < 9)).toEqual([]);
  });

  it.each(['deep', 'very_deep'] as const)(
    'uses no shade that is both lighter than %s skin and gray',
    (skinDepth) => {
      const skin = convertHexToLch(stylizeColoring(REFERENCE_FACES[skinDepth].coloring).skinHex);

      const ashyShades = listAllShades(skinDepth).filter(({ hex }) => {
        const { l, c } = convertHexToLch(hex);
        return l > skin.l && c < 25;
      });

      expect(ashyShades).toEqual([]);
    },
  );
});
