import type { ScanCaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { ScanDraft } from '../../state/scan';

export type ScanStep = ScanCaptureKind | 'color_guide' | 'skin_questions' | 'review';

export const SCAN_STAGES: readonly { name: string; steps: readonly ScanStep[] }[] = [
  { name: 'Shape', steps: ['face_shape'] },
  { name: 'Color', steps: ['color_guide', 'white_balance', 'cheek', 'jaw', 'wrist'] },
  { name: 'Skin', steps: ['skin_questions', 'skin'] },
];

function isStepComplete(step: ScanStep, { captures, answers }: ScanDraft): boolean {
  switch (step) {
    case 'color_guide':
      return answers.hair !== undefined;
    case 'skin_questions':
      return Boolean(answers.feelAfterCleansing && answers.middayShine && answers.productReactions);
    case 'review':
      return false;
    default:
      return captures[step] !== undefined;
  }
}

/** Returns the first step that still needs a photo or an answer, or `review` when there is none. */
export function findNextStep(draft: ScanDraft): ScanStep {
  return SCAN_STAGES.flatMap((stage) => stage.steps).find((step) => !isStepComplete(step, draft)) ?? 'review';
}
