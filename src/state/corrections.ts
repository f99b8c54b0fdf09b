import type { Traits } from '@tonelle/engine/members/traits';
import { setConcernOverride, setTraitOverride, type TraitName } from '@tonelle/engine/profile/corrections';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { TraitOverrides } from '@tonelle/engine/schemas/scan';
import type { ConcernType, Severity } from '@tonelle/engine/schemas/vocabulary';
import { selectRecord } from '../services/sync/record-selectors';
import { useMemberServices } from './contexts';
import { useRecord } from './records';

interface Corrections {
  overrides: TraitOverrides;
  /** A null `value` returns to the scan's result. */
  setTrait: (name: TraitName, value: string | null) => void;
  setConcern: (traits: Traits, type: ConcernType, severity: Severity | null) => void;
  /** Replaces all corrected concerns; undefined returns to the scan's. */
  replaceConcerns: (concerns: TraitOverrides['concerns']) => void;
}

export function useCorrections(): Corrections {
  const { records } = useMemberServices();
  const overrides = useRecord('traitOverrides', SINGLETON_ID) ?? {};

  /** Reads the record at call time, because a toast's Undo can run after further edits. */
  function updateOverrides(update: (current: TraitOverrides) => TraitOverrides): void {
    const current = selectRecord(records.store.getState(), 'traitOverrides', SINGLETON_ID) ?? {};
    void records.save('traitOverrides', SINGLETON_ID, update(current));
  }

  return {
    overrides,
    setTrait: (name, value) => updateOverrides((current) => setTraitOverride(current, name, value)),
    setConcern: (traits, type, severity) =>
      updateOverrides((current) => setConcernOverride(current, traits, type, severity)),
    replaceConcerns: (concerns) => updateOverrides((current) => ({ ...current, concerns })),
  };
}
