import { isMinor } from '../members/age-rules';
import type { ScanResult } from '../schemas/scan';
import type { AgeBand, ConcernType } from '../schemas/vocabulary';

const IRRITATION_CONCERNS: readonly ConcernType[] = ['redness', 'dryness'];

export type SkinCondition = Pick<ScanResult, 'skinType' | 'concerns'>;

/** Returns whether harsh actives are withheld from the member. `skin` is null before the first scan. */
export function requiresGentleCare(ageBand: AgeBand, skin: SkinCondition | null): boolean {
  if (isMinor(ageBand)) return true;
  if (skin === null) return false;
  return (
    skin.skinType === 'sensitive' ||
    skin.concerns.some(({ type, severity }) => severity === 'severe' && IRRITATION_CONCERNS.includes(type))
  );
}
