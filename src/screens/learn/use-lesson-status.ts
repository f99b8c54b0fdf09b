import { getResumeStepIndex, isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { useDownloadState } from '../../state/downloads';
import { useLessonProgress } from '../../state/learn';

export function formatLessonDuration({ kind, durationMin }: Lesson): string {
  return kind === 'article' ? `${durationMin} min read` : `${durationMin} min`;
}

/** Returns a card's status line, such as "10 min · 2 of 6 steps done · Downloaded". */
export function useLessonStatus(lesson: Lesson): { statusText: string; isCompleted: boolean } {
  const { progress } = useLessonProgress(lesson.id);
  const download = useDownloadState(lesson.id, lesson.videoKey);
  const resumeStepIndex = getResumeStepIndex(lesson, progress);
  const isCompleted = isLessonCompleted(progress);

  const parts = [formatLessonDuration(lesson)];
  if (resumeStepIndex === 0) parts.push('Started');
  else if (resumeStepIndex !== null) parts.push(`${resumeStepIndex} of ${lesson.steps.length} steps done`);
  else if (isCompleted) parts.push('Completed');
  if (download.status === 'complete') parts.push('Downloaded');
  if (download.status === 'downloading') parts.push(`Downloading ${Math.round(download.fraction * 100)}%`);
  return { statusText: parts.join(' · '), isCompleted };
}
