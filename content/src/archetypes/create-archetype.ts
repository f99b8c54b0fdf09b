import {
  SWATCH_ROLES,
  type Archetype,
  type HairStyleId,
  type SwatchRole,
} from '@tonelle/engine/schemas/archetype';
import type { SeasonalArchetypeId } from '@tonelle/engine/schemas/vocabulary';
import { listNamedColors, type HexByName } from '../named-colors';

const MOODBOARD_TILE_COUNT = 7;

interface ArchetypeDefinition {
  id: SeasonalArchetypeId;
  name: string;
  tagline: string;
  description: string;
  /** Lip, cheek and eye shades run from light to deep, so that each role has one for every skin depth. */
  palette: Record<SwatchRole, HexByName>;
  celebrityMatches: string[];
  hairStyleIds: HairStyleId[];
  hairColors: HexByName;
}

export function createArchetype(definition: ArchetypeDefinition): Archetype {
  return {
    ...definition,
    palette: SWATCH_ROLES.flatMap((role) =>
      listNamedColors(definition.palette[role]).map((color) => ({ ...color, role })),
    ),
    moodboardKeys: Array.from(
      { length: MOODBOARD_TILE_COUNT },
      (_, index) => `moodboards/${definition.id}-${index + 1}.webp`,
    ),
    hairColors: listNamedColors(definition.hairColors),
    published: true,
  };
}
