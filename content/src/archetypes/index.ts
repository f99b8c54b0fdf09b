import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { AUTUMN_ARCHETYPES } from './autumn';
import { SPRING_ARCHETYPES } from './spring';
import { SUMMER_ARCHETYPES } from './summer';
import { WINTER_ARCHETYPES } from './winter';

export const STARTER_ARCHETYPES: Archetype[] = [
  ...SPRING_ARCHETYPES,
  ...SUMMER_ARCHETYPES,
  ...AUTUMN_ARCHETYPES,
  ...WINTER_ARCHETYPES,
];
