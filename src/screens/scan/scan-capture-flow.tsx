import type { ScanCaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { useState, type ReactNode } from 'react';
import { navigateBack } from '../../components/ui/navigate-back';
import { useScanActions, useScanDraft } from '../../state/scan';
import { useSyncOutcome } from '../../state/sync';
import { CaptureView } from '../capture/capture-view';
import { ColorGuideStep, SkinQuestionsStep } from './question-steps';
import { ScanReview } from './scan-review';
import { findNextStep, type ScanStep } from './scan-steps';
import { StageProgress } from './stage-progress';

/** The server judges pose and expression of these, so the member waits for its answer while still in position. */
const SERVER_CHECKED_KINDS: readonly ScanCaptureKind[] = ['face_shape', 'skin'];
/** On a slow connection the scan moves on; a later refusal brings its step back. */
const SERVER_CHECK_TIMEOUT_MS = 6000;

/** The steps of a scan whose status is `capturing`. */
export function ScanCaptureFlow(): ReactNode {
  const draft = useScanDraft();
  const actions = useScanActions();
  const isOffline = useSyncOutcome() === 'offline';
  const nextStep = findNextStep(draft);
  // A step stays on screen until it ends, even when the draft changes meanwhile; null asks for the next one.
  const [shownStep, setShownStep] = useState<ScanStep | null>(null);
  if (shownStep === null || (shownStep === 'review' && nextStep !== 'review')) setShownStep(nextStep);
  const step = shownStep ?? nextStep;

  const endStep = (): void => setShownStep(null);
  const closeStep = nextStep === 'review' ? endStep : navigateBack;

  async function handleCaptured(kind: ScanCaptureKind, captureId: string): Promise<void> {
    const upload = actions.setCapture(kind, captureId);
    if (SERVER_CHECKED_KINDS.includes(kind) && !isOffline) {
      await Promise.race([upload, new Promise((resolve) => setTimeout(resolve, SERVER_CHECK_TIMEOUT_MS))]);
    }
    endStep();
  }

  switch (step) {
    case 'review':
      return <ScanReview onEditStep={setShownStep} />;
    case 'color_guide':
      return <ColorGuideStep onContinue={endStep} onClose={closeStep} />;
    case 'skin_questions':
      return <SkinQuestionsStep onContinue={endStep} onClose={closeStep} />;
    default:
      return (
        <CaptureView
          kind={step}
          banner={<StageProgress step={step} />}
          serverErrorCode={draft.refusals[step]}
          onCaptured={(captureId) => handleCaptured(step, captureId)}
          onClose={closeStep}
        />
      );
  }
}
