import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ArtSet } from '../../components/ui/art-fan';
import { EmptyState } from '../../components/ui/empty-state';

/** What a personalized screen shows until the member has a finished scan. */
export function StartScanState(props: { art: ArtSet; title: string; message: string }): ReactNode {
  return (
    <EmptyState
      {...props}
      action={{ label: 'Start your scan', icon: 'scan-outline', onPress: () => router.push('/scan') }}
    />
  );
}
