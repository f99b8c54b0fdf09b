import { formatCount } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/icon';
import { Notice } from '../../components/ui/notice';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useSession } from '../../state/session';
import { useSyncOutcome, useUnsentCount } from '../../state/sync';
import { SIGN_IN_ACTION } from './sign-in-action';

/** One quiet line while changes cannot reach the server, and nothing otherwise. */
export function SyncStatus(): ReactNode {
  const { isExpired } = useSession();
  const outcome = useSyncOutcome();
  const unsentCount = useUnsentCount();

  if (isExpired) {
    return (
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        title="You’ve been signed out"
        message="Your changes are safe on this phone, and will sync when you sign in again."
        action={SIGN_IN_ACTION}
      />
    );
  }
  if (outcome !== 'offline' && outcome !== 'failed') return null;

  const unsentText =
    unsentCount === 0 ? 'everything is saved' : `${formatCount(unsentCount, 'change')} waiting to sync`;
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name="cloud-offline-outline" size={15} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {outcome === 'offline' ? 'Offline' : 'Sync paused'} · {unsentText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
});
