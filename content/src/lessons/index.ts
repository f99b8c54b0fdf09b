import type { Lesson } from '@tonelle/engine/schemas/lesson';

export const STARTER_LESSONS: Lesson[] = [];
