import { fileURLToPath } from 'node:url';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { STARTER_ARCHETYPES } from './archetypes';
import { STARTER_LESSONS } from './lessons';
import { STARTER_LOOKS } from './looks';
import { STARTER_PRODUCTS } from './products';
import { STARTER_TIPS } from './tips';

/** A starter media key is the file's path relative to this directory. */
export const STARTER_MEDIA_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));

export const STARTER_CONTENT: ContentBundle = {
  archetypes: STARTER_ARCHETYPES,
  products: STARTER_PRODUCTS,
  looks: STARTER_LOOKS,
  lessons: STARTER_LESSONS,
  tips: STARTER_TIPS,
};
