import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { navigateBack } from '../../components/ui/navigate-back';
import { Screen } from '../../components/ui/screen';
import { useScanActions, useScanDraft } from '../../state/scan';
import { useSession } from '../../state/session';
import { getErrorGuidance } from '../capture/capture-text';
import { SIGN_IN_ACTION } from '../shared/sign-in-action';

/** The upload or the analysis request did not get through; the photos are kept. */
export function ScanInterrupted(): ReactNode {
  const actions = useScanActions();
  const { isExpired } = useSession();
  return (
    <Screen header={<NavigationHeader title="Scan paused" leading="close" />}>
      <EmptyState
        icon="cloud-offline-outline"
        title="We couldn’t send your scan"
        message={
          isExpired
            ? 'You’ve been signed out. Your photos are safe on this phone, and we’ll finish once you sign in again.'
            : 'Your photos are safe on this phone. We’ll finish as soon as we can reach Tonelle, or you can retry now.'
        }
        action={
          isExpired
            ? SIGN_IN_ACTION
            : { label: 'Retry', icon: 'refresh', onPress: () => void actions.submit() }
        }
        secondaryAction={{ label: 'Finish later', onPress: navigateBack }}
      />
    </Screen>
  );
}

export function ScanFailed(): ReactNode {
  const actions = useScanActions();
  const errorCode = useScanDraft().errorCode ?? 'analysis_error';
  const retake = { label: 'Retake', onPress: () => void actions.discardPhotos() };
  const isServerFault = errorCode === 'analysis_error';
  return (
    <Screen header={<NavigationHeader title="Scan failed" leading="close" />}>
      <EmptyState
        icon={isServerFault ? 'alert-circle-outline' : 'partly-sunny-outline'}
        {...getErrorGuidance('face_shape', errorCode)}
        action={isServerFault ? { label: 'Try again', onPress: () => void actions.submit() } : retake}
        secondaryAction={
          isServerFault ? retake : { label: 'Review my photos', onPress: () => void actions.reopen() }
        }
      />
    </Screen>
  );
}
