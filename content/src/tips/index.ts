import type { Tip } from '@tonelle/engine/schemas/lesson';

export const STARTER_TIPS: Tip[] = [];
