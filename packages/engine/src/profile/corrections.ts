import type { Traits } from '../members/traits';
import { traitOverridesSchema, type TraitOverrides } from '../schemas/scan';
import type { ConcernType, Severity } from '../schemas/vocabulary';

/** The single-valued traits that a member can correct. */
export const TRAIT_NAMES = [
  'archetypeId',
  'undertone',
  'contrast',
  'faceShape',
  'eyeShape',
  'skinType',
] as const;
export type TraitName = (typeof TRAIT_NAMES)[number];

/** A null `value` makes the trait follow the latest scan again. Throws when `value` is not one of the trait's. */
export function setTraitOverride(
  overrides: TraitOverrides,
  name: TraitName,
  value: string | null,
): TraitOverrides {
  const { [name]: previousValue, ...otherOverrides } = overrides;
  return traitOverridesSchema.parse(value === null ? otherOverrides : { ...otherOverrides, [name]: value });
}

/** Corrects one concern of the latest scan. A null `severity` removes the concern. */
export function setConcernOverride(
  overrides: TraitOverrides,
  traits: Pick<Traits, 'concerns'> & { scan: { id: string } },
  type: ConcernType,
  severity: Severity | null,
): TraitOverrides {
  const otherConcerns = traits.concerns.filter((concern) => concern.type !== type);
  const items = severity === null ? otherConcerns : [...otherConcerns, { type, severity }];
  return { ...overrides, concerns: { scanId: traits.scan.id, items } };
}
