import type { RoutineReview } from '../schemas/routine';
import { AGE_BANDS, CONCERN_TYPES, GOALS, SKILL_LEVELS, SKIN_TYPES } from '../schemas/vocabulary';
import type { RoutineMember } from './skin-needs';

/** The fingerprint holds only digits, so that it never names a concern or goal that is hidden from a minor. */
export function createReview(scanId: string, member: RoutineMember): RoutineReview {
  const fingerprint = [
    SKIN_TYPES.indexOf(member.skinType),
    AGE_BANDS.indexOf(member.ageBand),
    SKILL_LEVELS.indexOf(member.skillLevel),
    CONCERN_TYPES.map((type) => Number(member.concerns.some((concern) => concern.type === type))).join(''),
    GOALS.map((goal) => Number(member.goals.includes(goal))).join(''),
  ].join('.');
  return { scanId, fingerprint };
}

/** Returns whether a rescan, a corrected trait or a changed profile answer followed `savedReview`. */
export function isReviewOutdated(savedReview: RoutineReview, currentReview: RoutineReview): boolean {
  const { scanId, fingerprint = currentReview.fingerprint } = savedReview;
  return scanId !== currentReview.scanId || fingerprint !== currentReview.fingerprint;
}
