import type { Traits } from '@tonelle/engine/members/traits';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useContent, useContentStatus } from '../../state/content';
import { ContentFallback } from '../shared/content-fallback';
import { LookWalkthrough } from './look-walkthrough';
import { PersonalizedScreen } from './personalized-screen';

const SKELETON_HEIGHTS = [340, 96, 84];

function RequestedLook({ traits }: { traits: Traits }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = useContent().looks.find((look) => look.id === id);
  const contentStatus = useContentStatus();
  if (template) return <LookWalkthrough key={id} template={template} traits={traits} />;
  return (
    <Screen header={<NavigationHeader />}>
      {contentStatus === 'ready' ? (
        <EmptyState
          icon="brush-outline"
          title="This look isn’t available"
          message="It may have been retired. There are more to try in your colors."
          action={{ label: 'See your looks', onPress: () => router.dismissTo('/looks') }}
        />
      ) : (
        <ContentFallback subject="this look" skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}

export function LookScreen(): ReactNode {
  return (
    <PersonalizedScreen
      title="Looks"
      invitation={{
        title: 'See this look on you',
        message: 'Your scan chooses its shades and shows where each one goes.',
      }}
      component={RequestedLook}
    />
  );
}
