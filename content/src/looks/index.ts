import type { LookTemplate } from '@tonelle/engine/schemas/look-template';

export const STARTER_LOOKS: LookTemplate[] = [];
