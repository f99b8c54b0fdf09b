import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { ListGroup } from '../../components/ui/list';
import { Screen } from '../../components/ui/screen';
import { SkeletonList } from '../../components/ui/skeleton';
import { useAccountStage, useSession } from '../../state/session';
import { useRefresh, useSyncOutcome } from '../../state/sync';
import { SignOutRow } from '../settings/sign-out-row';

/** Withholds `children` after sign-in until the first pull tells whether the member already has a profile. */
export function FirstSyncGuard({ children }: { children: ReactNode }): ReactNode {
  const stage = useAccountStage();
  const { isExpired } = useSession();
  return stage === 'syncing' && !isExpired ? <FirstSyncScreen /> : children;
}

function FirstSyncScreen(): ReactNode {
  const outcome = useSyncOutcome();
  const { isRefreshing, onRefresh } = useRefresh();
  const hasFailed = outcome === 'offline' || outcome === 'failed';
  return (
    <Screen>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="We can’t reach Tonelle"
          message="This phone needs a connection once to fetch your profile. After that it works offline."
          action={{ label: 'Try again', onPress: onRefresh, isLoading: isRefreshing }}
        />
      ) : (
        <SkeletonList label="Loading your profile" heights={[150, 50, 92, 220]} />
      )}
      {hasFailed && (
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      )}
    </Screen>
  );
}
