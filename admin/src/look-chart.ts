import { REFERENCE_ARCHETYPE_IDS } from '@tonelle/engine/face-chart/reference-archetypes';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import { generateLook, type GeneratedLook } from '@tonelle/engine/looks/generate-look';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { LookTemplate } from '@tonelle/engine/schemas/look-template';
import { SKIN_DEPTHS, type SkinDepth } from '@tonelle/engine/schemas/vocabulary';
import { computeChecksum } from '@tonelle/engine/text/checksum';

/** Spreads items over the reference faces; an item always gets the same one. */
export function getSampleSkinDepth(itemId: string): SkinDepth {
  return SKIN_DEPTHS[computeChecksum(itemId) % SKIN_DEPTHS.length] ?? 'medium';
}

/** Returns the reference face's own archetype if the look is shown to it, otherwise the look's first. */
export function getSampleArchetypeId({ archetypeIds }: LookTemplate, skinDepth: SkinDepth): string {
  const ownId = REFERENCE_ARCHETYPE_IDS[skinDepth];
  return archetypeIds.includes(ownId) ? ownId : (archetypeIds[0] ?? ownId);
}

export function generateSampleLook(
  look: LookTemplate,
  skinDepth: SkinDepth,
  archetype?: Archetype,
): GeneratedLook {
  const face = REFERENCE_FACES[skinDepth];
  return generateLook(look, { ...face, skinType: 'normal', concerns: [], palette: archetype?.palette ?? [] });
}
