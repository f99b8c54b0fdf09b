import type { Concern, ScanAnswers } from '@tonelle/engine/schemas/scan';
import { describe, expect, it } from 'vitest';
import type { FacePhoto } from '../face-photo';
import { loadModels } from '../models/models';
import { assessSkin } from './assess-skin';
import {
  NON_SKIN_PAINTERS,
  paintBlotches,
  paintBreakouts,
  paintDarkCircles,
  paintFreckles,
  paintLines,
  paintPores,
  paintRedness,
  paintRoughness,
} from './testing/paint-skin';
import { readPortraitFace } from './testing/portrait-face';
import { estimateTone } from './tone';

const ANSWERS: ScanAnswers = {
  hair: 'natural',
  feelAfterCleansing: 'comfortable',
  middayShine: 't_zone',
  productReactions: 'rarely',
};

const models = await loadModels();
const face = await readPortraitFace(models);

function listConcerns(photo: FacePhoto, answers: Partial<ScanAnswers> = {}): Concern[] {
  return assessSkin(photo, estimateTone(photo, 1), { ...ANSWERS, ...answers }).concerns;
}

describe('assessSkin', () => {
  it('finds no concern on clear skin', () => {
    expect(listConcerns(face)).toEqual([]);
  });

  it.each([
    { type: 'visible_pores', paintedFace: paintPores(face, 2) },
    { type: 'uneven_texture', paintedFace: paintRoughness(face, 2) },
    { type: 'fine_lines', paintedFace: paintLines(face, 2) },
    { type: 'dark_circles', paintedFace: paintDarkCircles(face) },
  ])('grades strongly painted $type as moderate, not severe', ({ type, paintedFace }) => {
    expect(listConcerns(paintedFace)).toContainEqual({ type, severity: 'moderate' });
  });

  describe.each(['very_fair', 'very_deep'] as const)('on %s skin', (skinDepth) => {
    it.each([
      { type: 'breakouts', paintFace: paintBreakouts },
      { type: 'redness', paintFace: paintRedness },
    ])('grades widespread $type as severe', async ({ type, paintFace }) => {
      const paintedFace = paintFace(await readPortraitFace(models, { skinDepth }));

      expect(listConcerns(paintedFace)).toContainEqual({ type, severity: 'severe' });
    });

    it('adds no concern for freckles', async () => {
      const clearFace = await readPortraitFace(models, { skinDepth });

      expect(listConcerns(clearFace)).toEqual(expect.arrayContaining(listConcerns(paintFreckles(clearFace))));
    });
  });

  it('reports painted blotches as uneven tone', () => {
    expect(listConcerns(paintBlotches(face), { middayShine: 'none' })).toMatchObject([
      { type: 'uneven_tone' },
    ]);
  });

  it('grades a few spots as mild breakouts', () => {
    expect(listConcerns(paintBreakouts(face, 0.1))).toEqual([{ type: 'breakouts', severity: 'mild' }]);
  });

  it.each(Object.entries(NON_SKIN_PAINTERS))('raises no concern for painted %s', (_, paintFace) => {
    expect(listConcerns(paintFace(face))).toEqual([]);
  });

  it('reports dryness for skin that feels tight and never shines', () => {
    const concerns = listConcerns(face, { feelAfterCleansing: 'tight', middayShine: 'none' });

    expect(concerns).toMatchObject([{ type: 'dryness' }]);
  });

  it('reports shine for skin that feels oily and shines all over', () => {
    const concerns = listConcerns(face, { feelAfterCleansing: 'oily', middayShine: 'all_over' });

    expect(concerns).toMatchObject([{ type: 'shine' }]);
  });
});
