import { selectTip } from '@tonelle/engine/learn/tips';
import { tipSchema } from '@tonelle/engine/schemas/lesson';
import { PERIODS } from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import { STARTER_CONTENT } from '../starter-content';

const { tips, lessons } = STARTER_CONTENT;

describe('starter tips', () => {
  it.each(tips)('$id satisfies the tip schema', (tip) => {
    expect(tipSchema.parse(tip)).toEqual(tip);
  });

  it('have unique ids', () => {
    expect(new Set(tips.map((tip) => tip.id)).size).toBe(tips.length);
  });

  it('each link to a starter lesson', () => {
    expect(tips.filter((tip) => !lessons.some((lesson) => lesson.id === tip.lessonId))).toEqual([]);
  });

  it.each(PERIODS)('give a member without a scan or goals six different %s tips in a row', (period) => {
    const dates = [1, 2, 3, 4, 5, 6].map((day) => `2027-03-0${day}`);

    const selectedTips = dates.map((date) => selectTip(tips, { goals: [], traits: null }, date, period));

    expect(new Set(selectedTips).size).toBe(6);
  });
});
