import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { APPLICATION_ARTICLES } from './application-articles';
import { COMPLEXION_EPICS } from './complexion-epics';
import { DAILY_CARE_EPICS } from './daily-care-epics';
import { EYE_EPICS } from './eye-epics';
import { LIFE_STAGE_ARTICLES } from './life-stage-articles';
import { MASSAGES } from './massages';
import { SKIN_TYPE_ARTICLES } from './skin-type-articles';
import { SUN_CARE_ARTICLES } from './sun-care-articles';
import { TREATMENT_EPICS } from './treatment-epics';

export const STARTER_LESSONS: Lesson[] = [
  ...DAILY_CARE_EPICS,
  ...TREATMENT_EPICS,
  ...COMPLEXION_EPICS,
  ...EYE_EPICS,
  ...MASSAGES,
  ...SKIN_TYPE_ARTICLES,
  ...APPLICATION_ARTICLES,
  ...SUN_CARE_ARTICLES,
  ...LIFE_STAGE_ARTICLES,
];
