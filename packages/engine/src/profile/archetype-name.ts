import type { Archetype } from '../schemas/archetype';
import { SEASONAL_ARCHETYPE_IDS } from '../schemas/vocabulary';

/** A scan result keeps a readable name while its archetype is unpublished or not yet downloaded. */
export function getArchetypeName(
  archetypes: readonly Pick<Archetype, 'id' | 'name'>[],
  archetypeId: string,
): string {
  const archetype = archetypes.find(({ id }) => id === archetypeId);
  if (archetype) return archetype.name;
  if (!SEASONAL_ARCHETYPE_IDS.some((id) => id === archetypeId)) return 'Custom';
  return archetypeId.replace('-', ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
