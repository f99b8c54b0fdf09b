import type { PathStage } from '@tonelle/engine/learn/path';
import { isLessonCompleted } from '@tonelle/engine/learn/progress';
import type { RankedLesson } from '@tonelle/engine/learn/ranking';
import type { LessonKind } from '@tonelle/engine/schemas/vocabulary';
import type { Library } from '../../state/learn';

export type LibraryRow = { key: string } & (
  | { type: 'lesson' | 'featured'; rankedLesson: RankedLesson }
  | { type: 'heading'; title: string }
  | { type: 'stage'; stage: PathStage }
  | { type: 'path_complete' }
  | { type: 'start_scan' }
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

function createSection(title: string, rows: LibraryRow[]): LibraryRow[] {
  return rows.length === 0 ? [] : [{ type: 'heading', key: title, title }, ...rows];
}

function createSuggestionRows(library: Library, kinds: LessonKind[], excludedId?: string): LibraryRow[] {
  const suggestions = kinds.flatMap((kind) => findSuggestion(library, kind, excludedId) ?? []);
  return createLessonRows(suggestions, 'suggestion');
}

/** Returns the rows of "For you": the lesson to take now, one suggestion of each kind, and the whole path. */
export function createPathRows(library: Library): LibraryRow[] {
  const { path, rankedLessons, resumableLesson } = library;
  if (path === null) {
    const suggestionRows = createSuggestionRows(library, ['massage', 'article']);
    return [{ type: 'start_scan', key: 'start-scan' }, ...createSection('No scan needed', suggestionRows)];
  }

  const featured =
    rankedLessons.find(({ lesson }) => lesson.id === resumableLesson?.lesson.id) ?? path.nextLesson;
  const suggestionRows = createSuggestionRows(library, ['epic', 'massage', 'article'], featured?.lesson.id);
  const stageRows = path.stages.flatMap((stage): LibraryRow[] => [
    { type: 'stage', key: stage.level, stage },
    ...createLessonRows(stage.lessons),
  ]);
  const sections = [
    ...createSection('Matched to you', suggestionRows),
    ...createSection('Your path', stageRows),
  ];
  if (featured !== null) return [{ type: 'featured', key: 'featured', rankedLesson: featured }, ...sections];
  return stageRows.length === 0 ? sections : [{ type: 'path_complete', key: 'path-complete' }, ...sections];
}
