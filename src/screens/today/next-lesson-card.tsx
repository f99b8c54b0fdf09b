import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MediaCard } from '../../components/ui/media-card';
import { useLibrary } from '../../state/learn';
import { MediaImage } from '../shared/media-image';

/** The lesson in progress or, without one, the next one of the learning path. */
export function NextLessonCard(): ReactNode {
  const { path, resumableLesson: resumable } = useLibrary();
  const lesson = (resumable ?? path?.nextLesson)?.lesson;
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
