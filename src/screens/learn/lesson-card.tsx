import { listMatchReasons, type RankedLesson } from '@tonelle/engine/learn/ranking';
import type { ReactNode } from 'react';
import { MediaCard } from '../../components/ui/media-card';
import { MediaImage } from '../shared/media-image';
import { formatLessonDuration, formatLessonKind } from './lesson-text';
import { useLessonStatus } from './use-lesson-status';

export interface LessonCardProps {
  rankedLesson: RankedLesson;
  archetypeName: string | null;
  onPress: () => void;
}

export function LessonCard({ rankedLesson, archetypeName, onPress }: LessonCardProps): ReactNode {
  const { lesson } = rankedLesson;
  const { statusLabels, isCompleted } = useLessonStatus(lesson);
  const labels =
    statusLabels.length > 0 ? statusLabels : listMatchReasons(rankedLesson, archetypeName).slice(0, 1);
  return (
    <MediaCard
      thumbnail={<MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" />}
      overline={formatLessonKind(lesson)}
      title={lesson.title}
      detail={[formatLessonDuration(lesson), ...labels].join(' · ')}
      trailingIcon={isCompleted ? 'checkmark-circle' : undefined}
      trailingColor={isCompleted ? 'success' : undefined}
      onPress={onPress}
    />
  );
}
