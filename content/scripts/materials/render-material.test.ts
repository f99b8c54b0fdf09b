import { computeHexDeltaE, convertRgbToHex } from '@tonelle/engine/color/color';
import { expect, it } from 'vitest';
import { renderMaterial, type MaterialSpec } from './render-material';

const SIZE = { width: 48, height: 64 };
const SILK: MaterialSpec = { material: 'silk', colorHex: '#C47C68', seed: 3 };

function renderPixels(spec: MaterialSpec) {
  return renderMaterial(spec, SIZE).raw().toBuffer();
}

it('renders the requested size', async () => {
  const { info } = await renderMaterial(SILK, SIZE).raw().toBuffer({ resolveWithObject: true });

  expect(info).toMatchObject({ width: 48, height: 64 });
});

it('renders identical pixels for the same spec', async () => {
  expect((await renderPixels(SILK)).equals(await renderPixels(SILK))).toBe(true);
});

it('renders another variation for another seed', async () => {
  expect((await renderPixels(SILK)).equals(await renderPixels({ ...SILK, seed: 4 }))).toBe(false);
});

it.each(['#E8C4A8', '#A8744E', '#4A2E22'])('shows a flat pool of %s in its true color', async (colorHex) => {
  const pixels = await renderPixels({ material: 'puddle', colorHex, seed: 1 });

  const centerOffset = (32 * SIZE.width + 24) * 3;
  const [red = 0, green = 0, blue = 0] = pixels.subarray(centerOffset);
  expect(computeHexDeltaE(convertRgbToHex([red, green, blue]), colorHex)).toBeLessThan(1);
});
