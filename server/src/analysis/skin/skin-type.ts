import type { Concern, ScanAnswers } from '@tonelle/engine/schemas/scan';
import type { SkinType } from '@tonelle/engine/schemas/vocabulary';

/** In between-person standard deviations of sheen: 0 is typical skin. */
export interface Oiliness {
  tZone: number;
  cheeks: number;
}

const OILY_THRESHOLD = 0.7;
const DRY_THRESHOLD = -1;
/** One photo shows one moment under one light, so the member's answers outweigh it. */
const PHOTO_WEIGHT = 0.4;
const MAX_PHOTO_CONTRIBUTION = 0.55;

const FEEL_OILINESS: Record<ScanAnswers['feelAfterCleansing'], Oiliness> = {
  tight: { tZone: -0.5, cheeks: -1.7 },
  comfortable: { tZone: 0, cheeks: 0 },
  oily: { tZone: 0.9, cheeks: 0.6 },
};
const SHINE_OILINESS: Record<ScanAnswers['middayShine'], Oiliness> = {
  none: { tZone: -0.5, cheeks: -0.1 },
  t_zone: { tZone: 1.3, cheeks: -0.3 },
  all_over: { tZone: 1.5, cheeks: 1.5 },
};

/** Combines the sheen in the photo with the member's answers; without answers the photo decides alone. */
export function estimateOiliness(sheen: Oiliness, answers: ScanAnswers | null): Oiliness {
  if (!answers) return sheen;
  const estimateZone = (zone: keyof Oiliness): number =>
    Math.min(Math.max(PHOTO_WEIGHT * sheen[zone], -MAX_PHOTO_CONTRIBUTION), MAX_PHOTO_CONTRIBUTION) +
    FEEL_OILINESS[answers.feelAfterCleansing][zone] +
    SHINE_OILINESS[answers.middayShine][zone];
  return { tZone: estimateZone('tZone'), cheeks: estimateZone('cheeks') };
}

export function averageZones({ tZone, cheeks }: Oiliness): number {
  return (tZone + cheeks) / 2;
}

/** A photo cannot show sensitivity: redness only confirms what the member reports. */
export function classifySkinType(
  oiliness: Oiliness,
  concerns: readonly Concern[],
  answers: ScanAnswers | null,
): SkinType {
  const hasClearRedness = concerns.some(({ type, severity }) => type === 'redness' && severity !== 'mild');
  const reactions = answers?.productReactions;
  if (reactions === 'often' || (reactions === 'sometimes' && hasClearRedness)) return 'sensitive';
  if (oiliness.tZone >= OILY_THRESHOLD) return oiliness.cheeks >= OILY_THRESHOLD ? 'oily' : 'combination';
  return averageZones(oiliness) <= DRY_THRESHOLD ? 'dry' : 'normal';
}
