import type { LearningPath, PathStage } from '@tonelle/engine/learn/path';
import { isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { RankedLesson } from '@tonelle/engine/learn/ranking';
import type { LessonKind } from '@tonelle/engine/schemas/vocabulary';
import type { Library } from '../../state/learn';

const MATCHED_KINDS: LessonKind[] = ['epic', 'massage', 'article'];

export type LibraryRow = { key: string } & (
  | { type: 'lesson' | 'featured'; rankedLesson: RankedLesson }
  | { type: 'heading'; title: string }
  | { type: 'stage'; stage: PathStage }
  | { type: 'path_complete' }
);

export function createLessonRows(rankedLessons: readonly RankedLesson[], keyPrefix = 'lesson'): LibraryRow[] {
  return rankedLessons.map((rankedLesson) => ({
    type: 'lesson',
    key: `${keyPrefix}/${rankedLesson.lesson.id}`,
    rankedLesson,
  }));
}

/** Returns the best incomplete match of `kind`, leaving out lessons written for other skin types. */
export function findSuggestion(
  library: Library,
  kind: LessonKind,
  excludedId?: string,
): RankedLesson | undefined {
  return library.rankedLessons.find(
    ({ lesson, listedSkinType }) =>
      lesson.kind === kind &&
      lesson.id !== excludedId &&
      (lesson.skinTypes.length === 0 || listedSkinType !== null) &&
      !isLessonCompleted(library.progressIndex.get(lesson.id)),
  );
}

/** Returns the rows of "For you": the lesson to take now, one suggestion of each kind, and the whole path. */
export function createPathRows(library: Library, path: LearningPath): LibraryRow[] {
  const featured =
    library.rankedLessons.find(({ lesson }) => lesson.id === library.resumableLessonId) ?? path.nextLesson;
  const suggestions = MATCHED_KINDS.flatMap(
    (kind) => findSuggestion(library, kind, featured?.lesson.id) ?? [],
  );
  const hasStages = path.stages.length > 0;

  const rows: LibraryRow[] = [];
  if (featured !== null) rows.push({ type: 'featured', key: 'featured', rankedLesson: featured });
  else if (hasStages) rows.push({ type: 'path_complete', key: 'path-complete' });
  if (suggestions.length > 0) {
    rows.push(
      { type: 'heading', key: 'suggestions', title: 'Matched to you' },
      ...createLessonRows(suggestions, 'suggestion'),
    );
  }
  if (hasStages) rows.push({ type: 'heading', key: 'path', title: 'Your path' });
  return rows.concat(
    path.stages.flatMap((stage) => [
      { type: 'stage', key: stage.level, stage },
      ...createLessonRows(stage.lessons),
    ]),
  );
}
