import { filterConcernsForAge } from '../members/age-rules';
import type { ScanResult } from '../schemas/scan';
import { CONCERN_TYPES, type AgeBand, type ConcernType, type Severity } from '../schemas/vocabulary';
import { findSeverity, getSeverityLevel } from './concerns';
import { TRAIT_NAMES, type TraitName } from './corrections';

type ComparedResult = Pick<ScanResult, TraitName | 'concerns'>;

export interface ConcernChange {
  type: ConcernType;
  /** Null when that scan did not find the concern. */
  previous: Severity | null;
  current: Severity | null;
  isImprovement: boolean;
}

interface ScanChanges {
  traitNames: TraitName[];
  concerns: ConcernChange[];
}

export function compareScans(
  previousScan: ComparedResult,
  currentScan: ComparedResult,
  ageBand: AgeBand,
): ScanChanges {
  const previousConcerns = filterConcernsForAge(previousScan.concerns, ageBand);
  const currentConcerns = filterConcernsForAge(currentScan.concerns, ageBand);
  return {
    traitNames: TRAIT_NAMES.filter((name) => previousScan[name] !== currentScan[name]),
    concerns: CONCERN_TYPES.flatMap((type) => {
      const previous = findSeverity(previousConcerns, type);
      const current = findSeverity(currentConcerns, type);
      if (previous === current) return [];
      return {
        type,
        previous,
        current,
        isImprovement: getSeverityLevel(current) < getSeverityLevel(previous),
      };
    }),
  };
}
