import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ArtSet } from '../../components/ui/art-fan';
import { EmptyState } from '../../components/ui/empty-state';
import { useHasUnfinishedScan } from '../../state/scan';

/** What a personalized screen shows until the member has a finished scan. */
export function StartScanState(props: { art: ArtSet; title: string; message: string }): ReactNode {
  const label = useHasUnfinishedScan() ? 'Finish your scan' : 'Start your scan';
  return (
    <EmptyState {...props} action={{ label, icon: 'scan-outline', onPress: () => router.push('/scan') }} />
  );
}
