import type { CheckGeometry } from '@tonelle/engine/schemas/skin-check';
import { alignPhoto } from './photo-alignment';

const FRAME = { width: 300, height: 400 };

function createGeometry(...eyeCenters: CheckGeometry['eyeCenters']): CheckGeometry {
  const regions = { forehead: [], cheeks: [], nose: [], underEyes: [] };
  return { photoSize: { width: 800, height: 1000 }, eyeCenters, regions };
}

describe('alignPhoto', () => {
  it('scales and moves an off-center face onto the eye position', () => {
    expect(alignPhoto(createGeometry([201, 400], [399, 400]), FRAME).bounds).toEqual({
      left: 0,
      top: -40,
      width: 400,
      height: 500,
    });
  });

  it('rotates against the tilt of the eyes', () => {
    expect(alignPhoto(createGeometry([300, 400], [500, 600]), FRAME).rotationRadians).toBeCloseTo(
      -Math.PI / 4,
    );
  });

  it('keeps the eyes in position when it rotates the photo about its center', () => {
    expect(alignPhoto(createGeometry([400, 201], [400, 399]), FRAME).bounds).toMatchObject({
      left: expect.closeTo(50),
      top: expect.closeTo(-90),
    });
  });
});
