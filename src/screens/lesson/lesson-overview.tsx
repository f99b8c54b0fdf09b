import { isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { NavigationHeader, SectionTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { DownloadButton } from '../downloads/download-button';
import {
  CautionNotice,
  LessonIntroduction,
  LinkedProducts,
  ResultCard,
  type LessonPageProps,
} from './lesson-sections';
import { StepList } from './step-list';

export function LessonOverview({
  rankedLesson,
  library,
  onStart,
}: LessonPageProps & { onStart: () => void }): ReactNode {
  const { lesson } = rankedLesson;
  const firstStartLabel = lesson.kind === 'massage' ? 'Start massage' : 'Start lesson';
  const startLabel = isLessonCompleted(library.progressIndex.get(lesson.id))
    ? 'Start again'
    : firstStartLabel;
  return (
    <Screen
      header={<NavigationHeader action={<DownloadButton lesson={lesson} />} />}
      footer={<Button label={startLabel} icon="play" onPress={onStart} />}
    >
      <LessonIntroduction rankedLesson={rankedLesson} library={library} />
      <CautionNotice lesson={lesson} />
      <ResultCard lesson={lesson} />
      <SectionTitle title="Step by step" />
      <StepList steps={lesson.steps} />
      <LinkedProducts lesson={lesson} />
    </Screen>
  );
}
