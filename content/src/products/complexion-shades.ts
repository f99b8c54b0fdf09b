import { UNDERTONE_LABELS } from '@tonelle/engine/schemas/labels';
import type { Product } from '@tonelle/engine/schemas/product';
import { UNDERTONES, type Undertone } from '@tonelle/engine/schemas/vocabulary';
import { createShadeProduct, type ShadeRange } from './create-product';

/** CIELAB lightness falls from 88 to 22 in equal steps; the undertones of a row differ in hue and chroma. */
const HEX_BY_DEPTH_NAME: Record<string, Record<Undertone, string>> = {
  Porcelain: { warm: '#EFD9C5', cool: '#F1D8CD', neutral: '#EFD9CA', olive: '#EADBC9' },
  Ivory: { warm: '#E6C9AF', cool: '#E8C8BA', neutral: '#E6C9B5', olive: '#DFCCB4' },
  Shell: { warm: '#DDBA9A', cool: '#DFB8A7', neutral: '#DDBAA1', olive: '#D4BDA0' },
  Bisque: { warm: '#D2AB87', cool: '#D4A996', neutral: '#D2AB8F', olive: '#C8AF8E' },
  Beige: { warm: '#C69D74', cool: '#CA9A85', neutral: '#C79C7E', olive: '#BCA07C' },
  Sand: { warm: '#BB8E64', cool: '#BE8C76', neutral: '#BB8E6E', olive: '#B0926C' },
  Honey: { warm: '#B08054', cool: '#B37D68', neutral: '#B07F60', olive: '#A5845D' },
  Caramel: { warm: '#A47247', cool: '#A6705B', neutral: '#A47253', olive: '#99774F' },
  Amber: { warm: '#96653C', cool: '#996250', neutral: '#966447', olive: '#8C6944' },
  Chestnut: { warm: '#875934', cool: '#895747', neutral: '#87583F', olive: '#7E5D3B' },
  Walnut: { warm: '#794D2D', cool: '#7A4B3E', neutral: '#784D37', olive: '#705133' },
  Cocoa: { warm: '#684229', cool: '#694137', neutral: '#674231', olive: '#60462D' },
  Espresso: { warm: '#583825', cool: '#583730', neutral: '#57382B', olive: '#513B28' },
  Ebony: { warm: '#462F21', cool: '#462E29', neutral: '#452F26', olive: '#423124' },
};

const FOUNDATION: ShadeRange = {
  category: 'foundation',
  productType: 'foundation',
  description: 'Buildable coverage with a skin-like finish. Test it along your jaw in daylight.',
};

const CONCEALER: ShadeRange = {
  category: 'concealer',
  productType: 'concealer',
  description: 'Dot it only where you want it, and tap the edges away.',
};

export const COMPLEXION_SHADES: Product[] = Object.entries(HEX_BY_DEPTH_NAME).flatMap(
  ([depthName, hexByUndertone]) => [
    ...UNDERTONES.map((undertone) => {
      const name = `${UNDERTONE_LABELS[undertone]} ${depthName.toLowerCase()}`;
      return createShadeProduct(FOUNDATION, { name, hex: hexByUndertone[undertone] }, [undertone]);
    }),
    createShadeProduct(CONCEALER, { name: depthName, hex: hexByUndertone.neutral }),
  ],
);
