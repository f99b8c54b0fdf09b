import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnalysisPortrait } from '../../components/analysis-portrait';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { navigateBack } from '../../components/ui/navigate-back';
import { Screen } from '../../components/ui/screen';
import { Emphasis, Text } from '../../components/ui/text';
import { useAnnouncement } from '../../components/ui/use-announcement';
import { SPACE } from '../../constants/tokens';
import { useCaptureUri } from '../../state/captures';
import { MAX_PENDING_CHECK_COUNT, useCheckQueue, useIsSendingChecks } from '../../state/check-queue';
import { useSession } from '../../state/session';
import { useSyncOutcome } from '../../state/sync';
import { SIGN_IN_ACTION } from '../shared/sign-in-action';

function WaitingView({ title, message }: { title: string; message: string }): ReactNode {
  const queue = useCheckQueue();
  const isSending = useIsSendingChecks();
  const { isExpired } = useSession();
  const retryAction = { label: 'Retry', isLoading: isSending, onPress: () => void queue.flush() };
  return (
    <Screen header={<NavigationHeader title="Skin check" leading="close" />}>
      <EmptyState
        icon="cloud-offline-outline"
        title={title}
        message={message}
        action={{ label: 'Done', onPress: navigateBack }}
        secondaryAction={isExpired ? SIGN_IN_ACTION : retryAction}
      />
    </Screen>
  );
}

export function FullQueueView(): ReactNode {
  return (
    <WaitingView
      title={`${MAX_PENDING_CHECK_COUNT} checks are waiting`}
      message="That’s as many as this phone keeps. Go online to have them scored, then take today’s."
    />
  );
}

/** Shows progress while a check is being scored, and says that it is saved when it cannot be sent. */
export function PendingCheckView({ checkId }: { checkId: string }): ReactNode {
  const uri = useCaptureUri(parseDatedId(checkId).uuid);
  const isSending = useIsSendingChecks();
  const isOffline = useSyncOutcome() === 'offline';
  const { isExpired } = useSession();
  const isWaiting = !isSending || isOffline;
  useAnnouncement(isWaiting ? 'Saved for later' : 'Reading your skin');

  if (isWaiting) {
    return (
      <WaitingView
        title="Saved for later"
        message={
          isExpired
            ? 'You’ve been signed out. Your photo keeps today’s date, and is scored once you sign in again.'
            : 'We can’t reach Tonelle right now. Your photo keeps today’s date, and is scored as soon as we can.'
        }
      />
    );
  }
  return (
    <Screen header={<NavigationHeader leading="close" />} contentStyle={styles.progress}>
      <AnalysisPortrait uri={uri} fraction={0} />
      <View>
        <Text role="heading" variant="title" align="center">
          Reading <Emphasis>your</Emphasis> skin
        </Text>
        <Text color="secondaryText" align="center">
          This usually takes a few seconds.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { justifyContent: 'center', gap: SPACE.xxl } });
