import { describe, expect, it } from 'vitest';
import { loadModels } from '../models/models';
import { assessSkin } from './assess-skin';
import {
  NON_SKIN_PAINTERS,
  paintBlotches,
  paintBreakouts,
  paintDarkCircles,
  paintLines,
  paintPores,
  paintRedness,
  paintRoughness,
} from './testing/paint-skin';
import { readPortraitFace } from './testing/portrait-face';

const ANSWERS = {
  hair: 'natural',
  feelAfterCleansing: 'comfortable',
  middayShine: 't_zone',
  productReactions: 'rarely',
} as const;

const models = await loadModels();
const face = await readPortraitFace(models);

describe('assessSkin', () => {
  it('finds no concern on clear skin', () => {
    expect(assessSkin(face, ANSWERS).concerns).toEqual([]);
  });

  it.each([
    { type: 'visible_pores', paintedFace: paintPores(face, 2) },
    { type: 'uneven_texture', paintedFace: paintRoughness(face, 2) },
    { type: 'fine_lines', paintedFace: paintLines(face, 2) },
    { type: 'dark_circles', paintedFace: paintDarkCircles(face) },
  ])('grades strongly painted $type as moderate, not severe', ({ type, paintedFace }) => {
    expect(assessSkin(paintedFace, ANSWERS).concerns).toContainEqual({ type, severity: 'moderate' });
  });

  describe.each(['very_fair', 'very_deep'] as const)('on %s skin', (skinDepth) => {
    it.each([
      { type: 'breakouts', paintFace: paintBreakouts },
      { type: 'redness', paintFace: paintRedness },
    ])('grades widespread $type as severe', async ({ type, paintFace }) => {
      const paintedFace = paintFace(await readPortraitFace(models, { skinDepth }));

      expect(assessSkin(paintedFace, ANSWERS).concerns).toContainEqual({ type, severity: 'severe' });
    });
  });

  it('reports painted blotches as uneven tone', () => {
    expect(assessSkin(paintBlotches(face), ANSWERS).concerns).toMatchObject([{ type: 'uneven_tone' }]);
  });

  it('grades a few spots as mild breakouts', () => {
    expect(assessSkin(paintBreakouts(face, 0.1), ANSWERS).concerns).toEqual([
      { type: 'breakouts', severity: 'mild' },
    ]);
  });

  it.each(Object.entries(NON_SKIN_PAINTERS))('raises no concern for painted %s', (_, paintFace) => {
    expect(assessSkin(paintFace(face), ANSWERS).concerns).toEqual([]);
  });

  it('reports dryness for skin that feels tight and never shines', () => {
    const { concerns } = assessSkin(face, { ...ANSWERS, feelAfterCleansing: 'tight', middayShine: 'none' });

    expect(concerns).toMatchObject([{ type: 'dryness' }]);
  });

  it('reports shine for skin that feels oily and shines all over', () => {
    const { concerns } = assessSkin(face, {
      ...ANSWERS,
      feelAfterCleansing: 'oily',
      middayShine: 'all_over',
    });

    expect(concerns).toMatchObject([{ type: 'shine' }]);
  });
});
