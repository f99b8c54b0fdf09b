import type { Archetype } from '@tonelle/engine/schemas/archetype';

export const STARTER_ARCHETYPES: Archetype[] = [];
