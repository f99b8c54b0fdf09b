import { CAPTURE_KINDS, SKIN_DEPTHS } from '@tonelle/engine/schemas/vocabulary';
import { readPhoto } from '@tonelle/server/analysis/face-photo';
import { loadModels } from '@tonelle/server/analysis/models/models';
import { mean } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { renderPortrait } from './render-portrait';

const models = await loadModels();

describe('renderPortrait', () => {
  it.each(SKIN_DEPTHS)('passes the face checks with %s skin', async (skinDepth) => {
    const { jpeg } = await renderPortrait({ skinDepth });

    expect((await readPhoto(models, 'face_shape', jpeg)).errorCode).toBeNull();
  });

  it.each(CAPTURE_KINDS)('passes the %s checks when framed for them', async (kind) => {
    const { jpeg } = await renderPortrait({ kind });

    expect((await readPhoto(models, kind, jpeg)).errorCode).toBeNull();
  });

  it.each(['white_balance', 'cheek'] as const)(
    'passes the %s checks in the default framing',
    async (kind) => {
      const { jpeg } = await renderPortrait();

      expect((await readPhoto(models, kind, jpeg)).errorCode).toBeNull();
    },
  );

  it('is refused as low_light at brightness 0.15', async () => {
    const { jpeg } = await renderPortrait({ brightness: 0.15 });

    expect((await readPhoto(models, 'face_shape', jpeg)).errorCode).toBe('low_light');
  });

  it('returns landmarks within 6 px of the detected ones on average', async () => {
    const { jpeg, landmarks } = await renderPortrait();

    const { face } = await readPhoto(models, 'face_shape', jpeg);

    const distances = landmarks.map(([x, y], index) => {
      const detected = face?.landmarks[index];
      return detected ? Math.hypot(detected.x - x, detected.y - y) : Infinity;
    });
    expect(mean(distances)).toBeLessThan(6);
  });
});
