import { buildLearningPath, type LearningPath } from '@tonelle/engine/learn/path';
import {
  createCompletedProgress,
  createStepProgress,
  findLessonToContinue,
  indexProgress,
  type ProgressIndex,
} from '@tonelle/engine/learn/progress';
import { rankLessons, type RankedLesson } from '@tonelle/engine/learn/ranking';
import { listHarshLessonIds } from '@tonelle/engine/learn/suggestions';
import type { LessonProgress } from '@tonelle/engine/schemas/lesson';
import { useMemo } from 'react';
import { useContent } from './content';
import { useAdapters } from './contexts';
import { useProfile, useTraits } from './member';
import { useRecord, useRecords, useRecordWriter } from './records';

export interface Library {
  /** Every lesson that the member may see, best match first. */
  rankedLessons: RankedLesson[];
  progressIndex: ProgressIndex;
  /** Null until the member has a scan. */
  path: LearningPath | null;
  resumableLesson: ReturnType<typeof findLessonToContinue>;
  archetypeName: string | null;
}

export function useLibrary(): Library {
  const { lessons, products, archetypes } = useContent();
  const { ageBand, skillLevel, goals } = useProfile();
  const records = useRecords('lessonProgress');
  const traits = useTraits();
  const archetypeId = traits?.archetypeId ?? null;
  const skinType = traits?.skinType ?? null;

  const rankedLessons = useMemo(
    () => rankLessons(lessons, { archetypeId, skinType, skillLevel, goals }),
    [lessons, archetypeId, skinType, skillLevel, goals],
  );
  const harshLessonIds = useMemo(
    () => listHarshLessonIds({ lessons, products }, ageBand, traits),
    [lessons, products, ageBand, traits],
  );
  return useMemo(() => {
    const progressIndex = indexProgress(records);
    return {
      rankedLessons,
      progressIndex,
      path:
        archetypeId === null
          ? null
          : buildLearningPath(rankedLessons, progressIndex, skillLevel, harshLessonIds),
      resumableLesson: findLessonToContinue(lessons, records),
      archetypeName: archetypes.find((archetype) => archetype.id === archetypeId)?.name ?? null,
    };
  }, [rankedLessons, lessons, records, archetypes, archetypeId, skillLevel, harshLessonIds]);
}

interface LessonProgressControls {
  progress: LessonProgress | undefined;
  saveStep: (stepIndex: number) => void;
  saveCompletion: () => void;
}

export function useLessonProgress(lessonId: string): LessonProgressControls {
  const progress = useRecord('lessonProgress', lessonId) ?? undefined;
  const { saveRecord } = useRecordWriter();
  const { getTime } = useAdapters();
  return {
    progress,
    saveStep: (stepIndex) =>
      void saveRecord(
        'lessonProgress',
        lessonId,
        createStepProgress(progress, stepIndex, new Date(getTime())),
      ),
    saveCompletion: () =>
      void saveRecord('lessonProgress', lessonId, createCompletedProgress(new Date(getTime()))),
  };
}
