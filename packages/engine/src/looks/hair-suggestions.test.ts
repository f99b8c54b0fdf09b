import { describe, expect, it } from 'vitest';
import { FACE_SHAPES } from '../schemas/vocabulary';
import { suggestHairStyles } from './hair-suggestions';

describe('suggestHairStyles', () => {
  it('leads with a style that the archetype also lists', () => {
    expect(suggestHairStyles('oval', ['pixie'])[0]?.styleId).toBe('pixie');
  });

  it("omits an archetype's style that does not suit the face shape", () => {
    const styleIds = suggestHairStyles('round', ['full-fringe']).map(({ styleId }) => styleId);

    expect(styleIds).not.toContain('full-fringe');
  });

  it.each(FACE_SHAPES)('offers a style for curly or coily hair for the %s shape', (faceShape) => {
    const styleIds = suggestHairStyles(faceShape, []).map(({ styleId }) => styleId);

    expect(styleIds).toContainEqual(expect.stringMatching(/curls|afro|braids/));
  });
});
