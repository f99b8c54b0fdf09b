import { secondsInMinute } from 'date-fns/constants';
import type { Lesson } from '../schemas/lesson';

const READING_WORDS_PER_MINUTE = 180;

/** Returns the minutes that the steps take to read or do, or 0 while a timed step has no duration. */
export function estimateDurationMin({ kind, steps }: Pick<Lesson, 'kind' | 'steps'>): number {
  if (kind === 'article') {
    const wordCount = steps.flatMap(({ text }) => text.match(/\S+/g) ?? []).length;
    return Math.ceil(wordCount / READING_WORDS_PER_MINUTE);
  }
  const durations = steps.flatMap(({ durationSeconds }) => durationSeconds ?? []);
  if (durations.length < steps.length) return 0;
  return Math.max(1, Math.round(durations.reduce((sum, seconds) => sum + seconds, 0) / secondsInMinute));
}
