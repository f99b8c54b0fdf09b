import type { RankedLesson } from '@tonelle/engine/learn/ranking';
import { convertUnitsInText } from '@tonelle/engine/members/units';
import type { Preferences } from '@tonelle/engine/schemas/profile';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useContentStatus } from '../../state/content';
import { useLibrary } from '../../state/learn';
import { usePreferences } from '../../state/member';
import { ContentFallback } from '../shared/content-fallback';
import { ArticlePage } from './article-page';
import { GuidedLesson } from './guided-lesson';

function convertLessonUnits({ lesson, ...match }: RankedLesson, units: Preferences['units']): RankedLesson {
  const convertText = (text: string): string => convertUnitsInText(text, units);
  return {
    ...match,
    lesson: {
      ...lesson,
      summary: convertText(lesson.summary),
      result: convertText(lesson.result),
      caution: convertText(lesson.caution),
      steps: lesson.steps.map((step) => ({
        ...step,
        title: convertText(step.title),
        text: convertText(step.text),
      })),
    },
  };
}

export function LessonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const library = useLibrary();
  const isContentReady = useContentStatus() === 'ready';
  const { units } = usePreferences();
  const match = library.rankedLessons.find(({ lesson }) => lesson.id === id);
  const rankedLesson = useMemo(() => match && convertLessonUnits(match, units), [match, units]);

  if (rankedLesson !== undefined) {
    const Page = rankedLesson.lesson.kind === 'article' ? ArticlePage : GuidedLesson;
    return <Page key={id} rankedLesson={rankedLesson} library={library} />;
  }
  return (
    <Screen header={<NavigationHeader />}>
      {isContentReady ? (
        <EmptyState
          icon="book-outline"
          title="This lesson isn’t available"
          message="It may have been taken out of the library. There is plenty more to explore."
          action={{ label: 'Browse lessons', onPress: () => router.dismissTo('/learn') }}
        />
      ) : (
        <ContentFallback subject="this lesson" skeletonHeights={[220, 64, 120, 180]} />
      )}
    </Screen>
  );
}
