import type { RoutineStep } from '@tonelle/engine/schemas/routine';

export const TEST_STEP_ID = '00000000-0000-4000-8000-0000000000a1';

export const TEST_STEP: RoutineStep = {
  period: 'AM',
  title: 'Cleanse',
  category: 'cleanser',
  reason: '',
  product: null,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startedOn: '2020-01-01',
  active: true,
};

export const TEST_ANTI_AGING_STEP: RoutineStep = {
  ...TEST_STEP,
  title: 'Treat',
  product: { productId: null, name: 'Retinol serum', linkUrl: null, isAntiAging: true },
};
