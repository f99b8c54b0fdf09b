import { archetypeSchema, SWATCH_ROLES } from '@tonelle/engine/schemas/archetype';
import { SEASONAL_ARCHETYPE_IDS } from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import { STARTER_ARCHETYPES } from '.';

it('has a starter archetype for every id that the analyzer assigns', () => {
  expect(STARTER_ARCHETYPES.map((archetype) => archetype.id)).toEqual(SEASONAL_ARCHETYPE_IDS);
});

describe.each(STARTER_ARCHETYPES)('$name', (archetype) => {
  it('satisfies the archetype schema', () => {
    expect(archetypeSchema.safeParse(archetype).error).toBeUndefined();
  });

  it('has at least 16 distinctly named swatches', () => {
    expect(new Set(archetype.palette.map((swatch) => swatch.name)).size).toBeGreaterThanOrEqual(16);
  });

  it('has a swatch for every role', () => {
    expect(new Set(archetype.palette.map((swatch) => swatch.role))).toEqual(new Set(SWATCH_ROLES));
  });
});
