import { isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { NavigationHeader, SectionTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { DownloadButton } from '../downloads/download-button';
import {
  CautionNotice,
  LessonIntroduction,
  LinkedProducts,
  ResultCard,
  type LessonPageProps,
} from './lesson-sections';
import { StepList } from './step-list';

/** The start button is always visible, while the full caution can be below the fold. */
function getCautionReminder({ kind, caution }: Lesson): string | null {
  if (kind === 'massage') return 'Not for broken or inflamed skin, or after recent injections.';
  return caution === '' ? null : 'Read “Take care” before you start.';
}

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
  const cautionReminder = getCautionReminder(lesson);
  return (
    <Screen
      header={<NavigationHeader action={<DownloadButton lesson={lesson} />} />}
      footer={
        <>
          {cautionReminder !== null && (
            <Text variant="caption" color="secondaryText" align="center">
              {cautionReminder}
            </Text>
          )}
          <Button label={startLabel} icon="play" onPress={onStart} />
        </>
      }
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
