import { matchesAudience } from '../members/audience';
import type { Archetype } from '../schemas/archetype';
import type { PickCategory, Picks, PicksQuery, ProductPick } from '../schemas/picks';
import { pickFoundations } from './foundation-picks';
import { pickPaletteShades, type PaletteCategory } from './palette-picks';
import type { ProductShade } from './shades';

export function computePicks(
  shades: readonly ProductShade[],
  archetype: Archetype,
  skin: Omit<PicksQuery, 'archetypeId'>,
): Picks {
  const listSuitableShades = (category: PickCategory): ProductShade[] =>
    shades.filter(
      ({ product }) =>
        product.category === category && matchesAudience(product.suitsUndertones, skin.undertone),
    );
  const pickFromPalette = (category: PaletteCategory): ProductPick[] =>
    pickPaletteShades(category, listSuitableShades(category), archetype, skin.skinLightness);

  return {
    foundation: pickFoundations(listSuitableShades('foundation'), skin),
    lipstick: pickFromPalette('lipstick'),
    blush: pickFromPalette('blush'),
    eyeshadow: pickFromPalette('eyeshadow'),
    clothing_accent: pickFromPalette('clothing_accent'),
  };
}
