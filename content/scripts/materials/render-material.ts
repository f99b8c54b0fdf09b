import type { ImageSize } from '@tonelle/engine/schemas/primitives';
import type { Sharp } from 'sharp';
import { decodeHex } from './linear-color';
import { renderSurface } from './render-surface';
import { createFrond, createPetals } from './surfaces/botanicals';
import { createCreamSwatch, createPencilStrokes, createPuddle, createSwirl } from './surfaces/creams';
import { createKnit, createLinen, createPleats, createSilk, createVelvet } from './surfaces/fabrics';
import { createDrops, createFoam, createGel, createWater } from './surfaces/liquids';
import { createAgate, createGoldLeaf, createMarble, createPearls, createSequins } from './surfaces/minerals';
import {
  createCrushedPowder,
  createPowderPan,
  createPressedPowder,
  createShimmerPan,
} from './surfaces/powders';

const DEFAULT_ACCENT_HEX = '#F3EBDF';

const SURFACE_FACTORIES = {
  silk: createSilk,
  velvet: createVelvet,
  linen: createLinen,
  knit: createKnit,
  pleats: createPleats,
  cream: createCreamSwatch,
  swirl: createSwirl,
  puddle: createPuddle,
  pencil: createPencilStrokes,
  powder: createPressedPowder,
  crushed: createCrushedPowder,
  pan: createPowderPan,
  shimmer: createShimmerPan,
  drops: createDrops,
  gel: createGel,
  foam: createFoam,
  water: createWater,
  marble: createMarble,
  agate: createAgate,
  goldLeaf: createGoldLeaf,
  pearls: createPearls,
  sequins: createSequins,
  petals: createPetals,
  frond: createFrond,
};

export type MaterialName = keyof typeof SURFACE_FACTORIES;

export interface MaterialSpec {
  material: MaterialName;
  colorHex: string;
  /** The backdrop, or the second color of a material that fills the image. Defaults to ivory. */
  accentHex?: string;
  /** An integer that selects one variation. The same spec and size always give the same pixels. */
  seed: number;
}

export function renderMaterial(spec: MaterialSpec, size: ImageSize): Sharp {
  const { material, colorHex, accentHex = DEFAULT_ACCENT_HEX, seed } = spec;
  const surface = SURFACE_FACTORIES[material]({
    color: decodeHex(colorHex),
    accent: decodeHex(accentHex),
    seed,
  });
  return renderSurface(surface, size);
}
