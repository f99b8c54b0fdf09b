import { getResumeStepIndex, isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { useDownloadState } from '../../state/downloads';
import { useLessonProgress } from '../../state/learn';

/** Returns the member's progress and download state, as labels such as "2 of 6 steps done" and "Downloaded". */
export function useLessonStatus(lesson: Lesson): { statusLabels: string[]; isCompleted: boolean } {
  const { progress } = useLessonProgress(lesson.id);
  const download = useDownloadState(lesson.id, lesson.videoKey);
  const resumeStepIndex = getResumeStepIndex(lesson, progress);
  const isCompleted = isLessonCompleted(progress);

  const statusLabels: string[] = [];
  if (resumeStepIndex === 0) statusLabels.push('Started');
  else if (resumeStepIndex !== null)
    statusLabels.push(`${resumeStepIndex} of ${lesson.steps.length} steps done`);
  else if (isCompleted) statusLabels.push('Completed');
  if (download.status === 'complete') statusLabels.push('Downloaded');
  if (download.status === 'downloading')
    statusLabels.push(`Downloading ${Math.round(download.fraction * 100)}%`);
  return { statusLabels, isCompleted };
}
