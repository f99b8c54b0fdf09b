import { BLANK_ITEMS } from '../../admin/blank-items';
import type { Product } from '../../schemas/product';
import type { ProductReference } from '../../schemas/routine';
import { ALL_WEEKDAYS, type StepRecord } from '../schedule';
import type { RoutineMember } from '../skin-needs';

export function createRoutineMember(overrides: Partial<RoutineMember> = {}): RoutineMember {
  return {
    skinType: 'normal',
    concerns: [],
    ageBand: '30-44',
    skillLevel: 'beginner',
    goals: [],
    ...overrides,
  };
}

export function createRoutineStep(overrides: Partial<StepRecord> = {}): StepRecord {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    period: 'PM',
    title: 'Step',
    category: null,
    reason: '',
    product: null,
    weekdays: [...ALL_WEEKDAYS],
    startedOn: '2027-01-01',
    active: true,
    ...overrides,
  };
}

export function createOwnProduct(name: string): ProductReference {
  return { productId: null, name, linkUrl: null, isAntiAging: false };
}

export function createCatalogProduct(fields: Pick<Product, 'id' | 'category'> & Partial<Product>): Product {
  return {
    ...BLANK_ITEMS.products,
    name: fields.id,
    linkUrl: `https://example.com/${fields.id}`,
    isAntiAging: false,
    published: true,
    ...fields,
  };
}
