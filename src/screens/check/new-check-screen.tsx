import { listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/chip';
import { navigateBack } from '../../components/ui/navigate-back';
import { Tag } from '../../components/ui/tag';
import { AlwaysDark } from '../../components/ui/theme';
import {
  MAX_PENDING_CHECK_COUNT,
  useCheckQueue,
  useIsNewBaselineRequested,
  usePendingChecks,
} from '../../state/check-queue';
import { useLatestChecks } from '../../state/tracker';
import { CaptureView } from '../capture/capture-view';
import { MediaImage } from '../shared/media-image';
import { CheckResult } from './check-result';
import { FullQueueView, PendingCheckView } from './pending-check-view';

/** The daily check: the camera, then the wait for scores, then the result. */
export function NewCheckScreen(): ReactNode {
  const queue = useCheckQueue();
  const pendingChecks = usePendingChecks();
  const { checks, isLoading } = useLatestChecks();
  const isNewBaseline = useIsNewBaselineRequested();
  const [checkId, setCheckId] = useState<string | null>(null);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);

  const pendingCheck = pendingChecks.find(({ id }) => id === checkId);
  const refusedCheck = pendingCheck?.errorCode ? pendingCheck : undefined;
  const overlayCheck = isNewBaseline ? undefined : listCountedChecks(checks).at(-1);

  async function submitCapture(captureId: string): Promise<void> {
    setCheckId(await queue.add(captureId));
    if (refusedCheck) await queue.remove(refusedCheck.id);
  }

  function closeCamera(): void {
    setCheckId(null);
    if (refusedCheck) void queue.remove(refusedCheck.id);
    navigateBack();
  }

  if (checkId !== null && !pendingCheck)
    return <CheckResult checkId={checkId} onRetake={() => setCheckId(null)} />;

  const banner = overlayCheck ? (
    <Chip
      role="checkbox"
      label="Line up with last photo"
      isSelected={isOverlayVisible}
      onPress={() => setIsOverlayVisible(!isOverlayVisible)}
    />
  ) : (
    !isLoading && <Tag icon="flag-outline" label="This photo sets your baseline" />
  );

  function renderStep(): ReactNode {
    if (pendingCheck && !refusedCheck) return <PendingCheckView checkId={pendingCheck.id} />;
    if (!refusedCheck && pendingChecks.length >= MAX_PENDING_CHECK_COUNT) return <FullQueueView />;
    return (
      <CaptureView
        kind="daily_check"
        banner={<View style={styles.banner}>{banner}</View>}
        overlay={
          overlayCheck &&
          isOverlayVisible && <MediaImage mediaKey={overlayCheck.photoKey} style={styles.overlay} />
        }
        serverErrorCode={refusedCheck?.errorCode}
        onCaptured={submitCapture}
        onClose={closeCamera}
      />
    );
  }

  return <AlwaysDark>{renderStep()}</AlwaysDark>;
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'center', maxWidth: '100%' },
  overlay: { flex: 1, opacity: 0.3 },
});
