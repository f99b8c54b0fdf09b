import { describe, expect, it } from 'vitest';
import { createDraftArchetype } from '../admin/testing/content-fixtures';
import { convertLchToHex } from '../color/color';
import { createCatalogProduct } from '../routine/testing/routine-fixtures';
import type { ProductPick } from '../schemas/picks';
import type { Product } from '../schemas/product';
import type { Undertone } from '../schemas/vocabulary';
import { computePicks } from './compute-picks';
import { listProductShades } from './shades';

const ARCHETYPE = createDraftArchetype({
  palette: [
    { name: 'Nude', hex: '#C9917E', role: 'lip' },
    { name: 'Clay', hex: '#B9705F', role: 'lip' },
    { name: 'Brick', hex: '#AE5446', role: 'lip' },
    { name: 'Rosewood', hex: '#7E4039', role: 'lip' },
  ],
});

function createFoundation(
  id: string,
  lightness: number,
  suitsUndertones: Undertone[] = ['warm'],
  chroma = 25,
) {
  const shadeHex = convertLchToHex({ l: lightness, c: chroma, h: 62 });
  return createCatalogProduct({ id, category: 'foundation', shadeHex, suitsUndertones });
}

function createLipstick(id: string, shadeHex: string, suitsUndertones: Undertone[] = []) {
  return createCatalogProduct({ id, category: 'lipstick', shadeHex, suitsUndertones });
}

function computeWarmPicks(products: Product[], skinLightness = 60) {
  return computePicks(listProductShades(products), ARCHETYPE, { undertone: 'warm', skinLightness });
}

function listIds(picks: ProductPick[]) {
  return picks.map((pick) => pick.product.id);
}

describe('foundation picks', () => {
  it('are the three shades nearest in lightness', () => {
    const products = [52, 56, 61, 66, 69].map((lightness) => createFoundation(`l${lightness}`, lightness));

    expect(listIds(computeWarmPicks(products).foundation)).toEqual(['l61', 'l56', 'l66']);
  });

  it('do not penalize a saturated swatch', () => {
    const products = [
      createFoundation('muted', 63, ['warm'], 20),
      createFoundation('saturated', 60, ['warm'], 42),
    ];

    expect(listIds(computeWarmPicks(products).foundation)).toEqual(['saturated', 'muted']);
  });

  it('exclude a shade for another undertone', () => {
    expect(computeWarmPicks([createFoundation('cool', 60, ['cool'])]).foundation).toEqual([]);
  });

  it('exclude a shade of a clearly different depth', () => {
    expect(computeWarmPicks([createFoundation('fair', 75)]).foundation).toEqual([]);
  });

  it('rank a shade labeled with the undertone above an unlabeled one of similar depth', () => {
    const products = [createFoundation('unlabeled', 60, []), createFoundation('labeled', 62)];

    expect(listIds(computeWarmPicks(products).foundation)).toEqual(['labeled', 'unlabeled']);
  });

  it.each([
    [61, 'Matches the depth of your skin, and suits your warm undertone.'],
    [66, 'A little lighter than your skin, and suits your warm undertone.'],
    [54, 'A little deeper than your skin, and suits your warm undertone.'],
  ])('explain a shade of lightness %d on skin of lightness 60', (lightness, expectedReason) => {
    expect(computeWarmPicks([createFoundation('shade', lightness)]).foundation[0]?.reason).toBe(
      expectedReason,
    );
  });
});

describe('palette picks', () => {
  const paletteLipsticks = ARCHETYPE.palette.map(({ name, hex }) => createLipstick(name.toLowerCase(), hex));

  it.each([
    [88, ['nude', 'clay', 'brick']],
    [25, ['rosewood', 'brick', 'clay']],
  ])('follow the depth of skin with lightness %d', (skinLightness, expectedIds) => {
    expect(listIds(computeWarmPicks(paletteLipsticks, skinLightness).lipstick)).toEqual(expectedIds);
  });

  it('exclude an exact shade for another undertone', () => {
    const products = [
      createLipstick('cool', '#B9705F', ['cool']),
      createLipstick('warm', '#C07458', ['warm']),
    ];

    expect(listIds(computeWarmPicks(products).lipstick)).toEqual(['warm']);
  });

  it('exclude a color that is far from every swatch', () => {
    expect(computeWarmPicks([createLipstick('violet', '#7A2CD0')]).lipstick).toEqual([]);
  });

  it('list a product once when it is nearest to several swatches', () => {
    expect(listIds(computeWarmPicks([createLipstick('only', '#B46253')]).lipstick)).toEqual(['only']);
  });

  it.each([
    ['#B9705F', 'An everyday depth for your skin.'],
    ['#C07458', 'An everyday depth for your skin. Close to Clay in your palette.'],
  ])('explain how %s relates to the palette', (shadeHex, expectedReason) => {
    expect(computeWarmPicks([createLipstick('shade', shadeHex)], 66).lipstick[0]?.reason).toBe(
      expectedReason,
    );
  });
});
