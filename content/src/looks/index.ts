import type { LookTemplate } from '@tonelle/engine/schemas/look-template';
import { createLook } from './create-look';
import { CREATIVE_LOOKS } from './creative';
import { DATE_NIGHT_LOOKS } from './date-night';
import { NATURAL_LOOKS } from './natural';
import { TARGETED_LOOKS } from './targeted';

export const STARTER_LOOKS: LookTemplate[] = [
  ...NATURAL_LOOKS.map((definition) => createLook('natural', definition)),
  ...DATE_NIGHT_LOOKS.map((definition) => createLook('date_night', definition)),
  ...CREATIVE_LOOKS.map((definition) => createLook('creative', definition)),
  ...TARGETED_LOOKS,
];
