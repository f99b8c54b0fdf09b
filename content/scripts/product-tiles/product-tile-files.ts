import path from 'node:path';
import { convertHexToLab } from '@tonelle/engine/color/color';
import type { Product } from '@tonelle/engine/schemas/product';
import type { ProductCategory } from '@tonelle/engine/schemas/vocabulary';
import { computeChecksum } from '@tonelle/engine/text/checksum';
import type { Sharp } from 'sharp';
import { STARTER_PRODUCTS } from '../../src/products';
import { STARTER_MEDIA_DIRECTORY } from '../../src/starter-content';
import type { ArtFile } from '../art-file';
import { decodeHex } from '../materials/linear-color';
import { renderMaterial, type MaterialName } from '../materials/render-material';
import { renderSurface } from '../materials/render-surface';
import { createContainerSurface } from './container-surface';
import { PACKAGING_BY_PRODUCT_ID } from './packaging';
import { createWand, TOOL_SURFACE_BY_PRODUCT_ID } from './tool-surfaces';

const TILE_SIZE = { width: 240, height: 240 };
/** A shade with a higher CIELAB lightness would vanish on the ivory backdrop. */
const PALE_SHADE_LIGHTNESS = 82;
const IVORY_BACKDROP_HEX = '#F1E8DB';
const SAND_BACKDROP_HEX = '#CDB9A0';

const MATERIAL_BY_CATEGORY: Partial<Record<ProductCategory, MaterialName>> = {
  foundation: 'puddle',
  concealer: 'cream',
  blush: 'cream',
  contour: 'cream',
  lipstick: 'cream',
  highlighter: 'shimmer',
  eyeshadow: 'crushed',
  powder: 'crushed',
  eyeliner: 'pencil',
  brow: 'pencil',
  clothing_accent: 'silk',
};

/** Sheer powders have no `shadeHex`, since they are not matched by color. */
const POWDER_HEX_BY_PRODUCT_ID: Record<string, string> = {
  'translucent-powder': '#F4EADD',
  'golden-powder': '#E2BC80',
  'deep-powder': '#94603C',
};

async function renderProductTile(product: Product): Promise<Sharp> {
  // The seed derives from the id, so that adding a product does not change the other tiles.
  const seed = computeChecksum(product.id);
  const packaging = PACKAGING_BY_PRODUCT_ID[product.id];
  if (packaging) return renderSurface(await createContainerSurface(packaging, seed), TILE_SIZE);

  const toolSurface = TOOL_SURFACE_BY_PRODUCT_ID[product.id];
  if (toolSurface) return renderSurface(toolSurface, TILE_SIZE);

  const colorHex = product.shadeHex ?? POWDER_HEX_BY_PRODUCT_ID[product.id];
  if (colorHex && product.category === 'mascara')
    return renderSurface(createWand(decodeHex(colorHex)), TILE_SIZE);

  const material = product.name.includes('shimmer') ? 'shimmer' : MATERIAL_BY_CATEGORY[product.category];
  if (!colorHex || !material)
    throw new Error(`Product ${product.id} has no packaging, tool surface or shade`);
  const accentHex =
    convertHexToLab(colorHex).l > PALE_SHADE_LIGHTNESS ? SAND_BACKDROP_HEX : IVORY_BACKDROP_HEX;
  return renderMaterial({ material, colorHex, accentHex, seed }, TILE_SIZE);
}

export function listProductTiles(): ArtFile[] {
  return STARTER_PRODUCTS.flatMap((product) => {
    if (product.imageKey === null) return [];
    return {
      filePath: path.join(STARTER_MEDIA_DIRECTORY, product.imageKey),
      renderImage: () => renderProductTile(product),
    };
  });
}
