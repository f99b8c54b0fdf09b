import { matchesAudience } from '../members/audience';
import type { LookTemplate } from '../schemas/look-template';
import type { ScanResult } from '../schemas/scan';
import { LOOK_CATEGORIES } from '../schemas/vocabulary';

type LookAudience = Pick<ScanResult, 'archetypeId' | 'faceShape'>;

function isLookMatch(
  { archetypeIds, faceShapes }: LookTemplate,
  { archetypeId, faceShape }: LookAudience,
): boolean {
  return matchesAudience(archetypeIds, archetypeId) && matchesAudience(faceShapes, faceShape);
}

function isTargeted({ archetypeIds, faceShapes }: LookTemplate): boolean {
  return archetypeIds.length > 0 || faceShapes.length > 0;
}

/** Returns the published looks that match, interleaved by category, with targeted looks first in each. */
export function listMatchingLooks(
  templates: readonly LookTemplate[],
  audience: LookAudience,
): LookTemplate[] {
  const matches = templates.filter((template) => template.published && isLookMatch(template, audience));
  const rankedMatches = [
    ...matches.filter(isTargeted),
    ...matches.filter((template) => !isTargeted(template)),
  ];
  const groups = LOOK_CATEGORIES.map((category) =>
    rankedMatches.filter((template) => template.category === category),
  );
  const roundCount = Math.max(...groups.map((group) => group.length));
  return Array.from({ length: roundCount }).flatMap((_, index) =>
    groups.flatMap((group) => group[index] ?? []),
  );
}
