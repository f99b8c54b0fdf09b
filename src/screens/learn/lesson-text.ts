import { LESSON_KIND_LABELS, SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import type { Lesson } from '@tonelle/engine/schemas/lesson';

export function formatLessonKind({ kind, level }: Lesson): string {
  return kind === 'epic'
    ? `${LESSON_KIND_LABELS[kind]} · ${SKILL_LEVEL_LABELS[level]}`
    : LESSON_KIND_LABELS[kind];
}

export function formatLessonDuration({ kind, durationMin }: Lesson): string {
  return kind === 'article' ? `${durationMin} min read` : `${durationMin} min`;
}
