import type { Archetype } from '../../schemas/archetype';
import type { Lesson, Tip } from '../../schemas/lesson';
import type { LookTemplate } from '../../schemas/look-template';
import type { Product } from '../../schemas/product';
import { BLANK_ITEMS, BLANK_LESSON_STEP, BLANK_LOOK_STEP } from '../blank-items';

export function createDraftProduct(overrides: Partial<Product> = {}): Product {
  const required = { id: 'gel-cleanser', name: 'Gel cleanser', linkUrl: 'https://shop.example/gel' };
  return { ...BLANK_ITEMS.products, ...required, ...overrides };
}

export function createDraftLesson(overrides: Partial<Lesson> = {}): Lesson {
  const steps = [{ ...BLANK_LESSON_STEP, title: 'Blend', text: 'Blend outward.' }];
  return {
    ...BLANK_ITEMS.lessons,
    id: 'soft-blush',
    title: 'Soft blush',
    authorRole: 'Artist',
    steps,
    isAntiAging: false,
    ...overrides,
  };
}

export function createDraftLook(overrides: Partial<LookTemplate> = {}): LookTemplate {
  const steps = [{ ...BLANK_LOOK_STEP, title: 'Base', text: 'Even out the skin.' }];
  return { ...BLANK_ITEMS.looks, id: 'bare-glow', title: 'Bare glow', steps, ...overrides };
}

export function createDraftArchetype(overrides: Partial<Archetype> = {}): Archetype {
  return { ...BLANK_ITEMS.archetypes, id: 'dusk', name: 'Dusk', ...overrides };
}

export function createDraftTip(overrides: Partial<Tip> = {}): Tip {
  return {
    ...BLANK_ITEMS.tips,
    id: 'pat-dry',
    title: 'Pat dry',
    text: 'Pat, never rub.',
    isAntiAging: false,
    ...overrides,
  };
}
