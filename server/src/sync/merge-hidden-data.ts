import { profileSchema, type Profile } from '@tonelle/engine/schemas/profile';
import { traitOverridesSchema, type Concern, type TraitOverrides } from '@tonelle/engine/schemas/scan';
import type { StoredVersion } from './member-records';

function mergeHiddenGoal(pushed: Profile, stored: Profile): Profile {
  const isDropped = stored.goals.includes('fine_lines') && !pushed.goals.includes('fine_lines');
  return isDropped ? { ...pushed, goals: [...new Set(pushed.goals), 'fine_lines'] } : pushed;
}

function mergeHiddenConcern(pushed: TraitOverrides, stored: TraitOverrides): TraitOverrides {
  if (pushed.concerns === undefined || pushed.concerns.scanId !== stored.concerns?.scanId) return pushed;
  const hiddenItems = stored.concerns.items.filter((concern) => concern.type === 'fine_lines');
  const itemsByType = new Map<string, Concern>(
    [...pushed.concerns.items, ...hiddenItems].map((concern) => [concern.type, concern]),
  );
  return { ...pushed, concerns: { ...pushed.concerns, items: [...itemsByType.values()] } };
}

/** Adds to `pushed` what the age filter removed from `stored` before a minor's device edited it. */
export function mergeHiddenData(pushed: StoredVersion, stored: StoredVersion | undefined): StoredVersion {
  if (stored === undefined) return pushed;
  if (pushed.collection === 'profile') {
    const data = mergeHiddenGoal(profileSchema.parse(pushed.data), profileSchema.parse(stored.data));
    return { ...pushed, data };
  }
  if (pushed.collection === 'traitOverrides') {
    const data = mergeHiddenConcern(
      traitOverridesSchema.parse(pushed.data),
      traitOverridesSchema.parse(stored.data),
    );
    return { ...pushed, data };
  }
  return pushed;
}
