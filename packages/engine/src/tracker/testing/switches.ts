import type { LocalDate } from '../../dates/local-date';
import type { ProductSwitch } from '../../schemas/routine';

/** Returns a switch to the member's own product that targets hydration. */
export function createSwitch(startedOn: LocalDate, productName = 'Hydrating serum'): ProductSwitch {
  return {
    stepId: '00000000-0000-4000-8000-0000000000c1',
    oldProduct: null,
    newProduct: { productId: null, name: productName, linkUrl: null, isAntiAging: false },
    startedOn,
    targetMetric: 'hydration',
  };
}
