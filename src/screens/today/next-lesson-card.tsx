import { buildLearningPath } from '@tonelle/engine/learn/path';
import { findLessonToContinue, indexProgress } from '@tonelle/engine/learn/progress';
import { rankLessons } from '@tonelle/engine/learn/ranking';
import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MediaCard } from '../../components/ui/media-card';
import { useContent } from '../../state/content';
import { useProfile } from '../../state/member';
import { useRecords } from '../../state/records';
import { MediaImage } from '../shared/media-image';

/** The lesson in progress or, without one, the next one of the learning path. */
export function NextLessonCard({ traits }: { traits: Traits }): ReactNode {
  const { lessons } = useContent();
  const progress = useRecords('lessonProgress');
  const profile = useProfile();

  const resumable = findLessonToContinue(lessons, progress);
  const rankedLessons = rankLessons(lessons, { ...traits, ...profile });
  const { nextLesson } = buildLearningPath(rankedLessons, indexProgress(progress), profile.skillLevel);
  const lesson = (resumable ?? nextLesson)?.lesson;
  if (!lesson) return null;

  return (
    <MediaCard
      thumbnail={<MediaImage mediaKey={lesson.coverKey} fallbackIcon="play-outline" />}
      overline={
        resumable
          ? `Continue · Step ${resumable.stepIndex + 1} of ${lesson.steps.length}`
          : `Up next · ${lesson.durationMin} min`
      }
      title={lesson.title}
      onPress={() => router.push(`/lesson/${lesson.id}`)}
    />
  );
}
