import type { StepRecord } from '@tonelle/engine/routine/schedule';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useStep } from '../../state/routine';

/** Renders the step that the route's `id` names, or says that it no longer exists. */
export function StepRoute({ renderStep }: { renderStep: (step: StepRecord) => ReactNode }): ReactNode {
  const parameters = useLocalSearchParams();
  const step = useStep(String(parameters.id));
  if (step) return renderStep(step);
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon="leaf-outline"
        title="This step is gone"
        message="It’s no longer part of your routine."
        action={{ label: 'Open your routine', onPress: () => router.dismissTo('/routine') }}
      />
    </Screen>
  );
}
