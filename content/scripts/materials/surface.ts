import type { LinearRgb } from './linear-color';

/** How a surface responds to light. Every field is in 0..1. */
export interface Finish {
  /** The strength of the sharp, white reflection of the light source. */
  gloss: number;
  /** The strength of a broad highlight in the surface's own color, as on satin. */
  luster: number;
  /** The brightening of slopes that face away from the camera, as on velvet. */
  sheen: number;
  /** How much the surface mirrors its surroundings instead of scattering light. */
  metalness: number;
  /** How much light passes through and leaves on the far side, as in a drop of water. */
  translucency: number;
}

const MATTE: Finish = { gloss: 0, luster: 0, sheen: 0, metalness: 0, translucency: 0 };

export const FINISHES = {
  matte: MATTE,
  powder: { ...MATTE, luster: 0.16 },
  shimmer: { ...MATTE, gloss: 0.2, luster: 0.9, metalness: 0.35 },
  satin: { ...MATTE, luster: 1 },
  velvet: { ...MATTE, sheen: 1, luster: 0.1 },
  cream: { ...MATTE, gloss: 0.26, luster: 0.14 },
  lacquer: { ...MATTE, gloss: 0.55, luster: 0.1 },
  pearl: { ...MATTE, gloss: 0.7, luster: 0.35, metalness: 0.08, translucency: 0.3 },
  metal: { ...MATTE, gloss: 0.3, luster: 0.6, metalness: 1 },
  frosted: { ...MATTE, gloss: 0.4, translucency: 0.45 },
  gel: { ...MATTE, gloss: 0.3, luster: 0.55, translucency: 0.85 },
  liquid: { ...MATTE, gloss: 1, translucency: 1 },
} satisfies Record<string, Finish>;

export interface SurfacePoint {
  height: number;
  color: LinearRgb;
  finish: Finish;
}

/**
 * A height field seen from above. The origin is the image's center, y points down, and the image's shorter
 * side has length 1.
 */
export type Surface = (x: number, y: number) => SurfacePoint;

export interface SurfaceOptions {
  color: LinearRgb;
  /** The backdrop, or the second color of a material that fills the image. */
  accent: LinearRgb;
  /** An integer that selects one variation. */
  seed: number;
}

export function createBackdropPoint(color: LinearRgb): SurfacePoint {
  return { height: 0, color, finish: FINISHES.matte };
}
