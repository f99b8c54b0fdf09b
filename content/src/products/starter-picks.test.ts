import { computePicks } from '@tonelle/engine/picks/compute-picks';
import { listProductShades } from '@tonelle/engine/picks/shades';
import { PICK_CATEGORIES } from '@tonelle/engine/schemas/picks';
import { UNDERTONES } from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import { STARTER_PRODUCTS } from '.';
import { STARTER_ARCHETYPES } from '../archetypes';

/** CIELAB lightness from very deep to very fair skin. */
const SKIN_LIGHTNESSES = [20, 24, 30, 37, 45, 52, 60, 67, 75, 82, 90];
const SHADES = listProductShades(STARTER_PRODUCTS);

describe.each(UNDERTONES)('starter picks for the %s undertone', (undertone) => {
  const cases = STARTER_ARCHETYPES.flatMap((archetype) =>
    SKIN_LIGHTNESSES.map((skinLightness) => ({
      label: `${archetype.id} at lightness ${skinLightness}`,
      picks: computePicks(SHADES, archetype, { undertone, skinLightness }),
    })),
  );

  it('lead with a foundation of the same depth and undertone, from very fair to very deep', () => {
    const reasons = new Set(cases.map(({ picks }) => picks.foundation[0]?.reason));

    expect([...reasons]).toEqual([`Matches the depth of your skin, and suits your ${undertone} undertone.`]);
  });

  it.each(PICK_CATEGORIES)('include %s picks for every archetype and depth', (category) => {
    const emptyCases = cases.filter(({ picks }) => picks[category].length === 0);

    expect(emptyCases.map(({ label }) => label)).toEqual([]);
  });
});
