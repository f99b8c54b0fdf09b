import type { Concern } from '../schemas/scan';
import { CONCERN_TYPES, SEVERITIES, type ConcernType, type Severity } from '../schemas/vocabulary';

/** Returns 0 for an absent concern, and 1 to 3 from mild to severe. */
export function getSeverityLevel(severity: Severity | null): number {
  return severity === null ? 0 : SEVERITIES.indexOf(severity) + 1;
}

export function findSeverity(concerns: readonly Concern[], type: ConcernType): Severity | null {
  return concerns.find((concern) => concern.type === type)?.severity ?? null;
}

/** Returns the most severe concern first. */
export function sortConcerns(concerns: readonly Concern[]): Concern[] {
  return [...concerns].sort(
    (first, second) =>
      getSeverityLevel(second.severity) - getSeverityLevel(first.severity) ||
      CONCERN_TYPES.indexOf(first.type) - CONCERN_TYPES.indexOf(second.type),
  );
}
