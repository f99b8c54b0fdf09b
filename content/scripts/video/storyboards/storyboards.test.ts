import { expect, it } from 'vitest';
import { STARTER_LESSONS } from '../../../src/lessons';
import { createStoryboard } from './create-storyboard';

it.each(STARTER_LESSONS.filter((lesson) => lesson.kind !== 'article'))(
  'the storyboard of $id has one shot per step, in step order',
  ({ id, steps }) => {
    expect(Object.keys(createStoryboard(id).shots)).toEqual(steps.map((step) => step.title));
  },
);
