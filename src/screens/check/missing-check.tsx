import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { SkeletonList } from '../../components/ui/skeleton';

export function MissingCheck({ isLoading }: { isLoading: boolean }): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Skin check" />}>
      {isLoading ? (
        <SkeletonList label="Loading your check" heights={[380, 88]} />
      ) : (
        <EmptyState
          icon="images-outline"
          title="This check is gone"
          message="It was deleted, or replaced by a later check of the same day."
          action={{ label: 'Open the tracker', onPress: () => router.dismissTo('/tracker') }}
        />
      )}
    </Screen>
  );
}
