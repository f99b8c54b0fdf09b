import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { Screen } from '../../components/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        art="color"
        title="This page isn’t here"
        message="The link may be old, or it may be mistyped."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
