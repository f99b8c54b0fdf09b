import { countCalendarDays, type LocalDate } from '../dates/local-date';
import type { Product } from '../schemas/product';
import type { ProductReference, ProductSwitch } from '../schemas/routine';
import type { ConcernType, Metric } from '../schemas/vocabulary';
import { getVerdictRange } from '../tracker/verdict';
import { isSameProduct } from './product-reference';
import type { StepRecord } from './schedule';
import { omitChoiceText } from './step-text';

export const DEFAULT_TARGET_METRIC: Metric = 'hydration';

const CONCERN_METRICS: Partial<Record<ConcernType, Metric>> = {
  dryness: 'hydration',
  breakouts: 'texture',
  uneven_texture: 'texture',
  shine: 'pores',
  visible_pores: 'pores',
  fine_lines: 'aging',
};

/** Returns the metric of the first concern that `product` targets and the tracker measures. */
export function suggestTargetMetric(product: Product | undefined): Metric {
  return (
    product?.targetConcerns.flatMap((concern) => CONCERN_METRICS[concern] ?? [])[0] ?? DEFAULT_TARGET_METRIC
  );
}

export function replaceProduct(
  step: StepRecord,
  product: ProductReference,
  startedOn: LocalDate,
): StepRecord {
  const reason = isSameProduct(step.product, product) ? step.reason : omitChoiceText(step.reason);
  return { ...step, product, reason, startedOn };
}

/** Returns the switch to `step`'s product on its `startedOn`. A step without a product is named by its title. */
export function createProductSwitch(
  step: StepRecord,
  oldProduct: ProductReference | null,
  targetMetric: Metric,
): ProductSwitch {
  const newProduct = step.product ?? { productId: null, name: step.title, linkUrl: null, isAntiAging: false };
  return { stepId: step.id, oldProduct, newProduct, startedOn: step.startedOn, targetMetric };
}

/** Returns the days since the switch to `step`'s product while its verdict is running, and otherwise null. */
export function getTrialDay(
  step: StepRecord,
  switches: readonly ProductSwitch[],
  date: LocalDate,
): number | null {
  const runningSwitch = switches.find(
    ({ stepId, newProduct, startedOn }) =>
      stepId === step.id &&
      isSameProduct(newProduct, step.product) &&
      date <= getVerdictRange(startedOn).endDate,
  );
  return runningSwitch ? Math.max(0, countCalendarDays(runningSwitch.startedOn, date)) : null;
}
