import { REFERENCE_FACES } from '../../face-chart/reference-faces';
import type { Swatch } from '../../schemas/archetype';
import type { LookStep, LookTemplate } from '../../schemas/look-template';
import type { Wearer } from '../wearer';

const TEST_PALETTE: Swatch[] = [
  { role: 'lip', name: 'Shell', hex: '#D9A09A' },
  { role: 'lip', name: 'Clay', hex: '#B5705F' },
  { role: 'lip', name: 'Rosewood', hex: '#7F3038' },
  { role: 'cheek', name: 'Petal', hex: '#F2B8C0' },
  { role: 'eye', name: 'Taupe', hex: '#93725A' },
  { role: 'accent', name: 'Teal', hex: '#2F7C7E' },
  { role: 'accent', name: 'Moss', hex: '#6B7530' },
  { role: 'metal', name: 'Gold', hex: '#C4A468' },
];

export function createTestWearer(overrides: Partial<Wearer> = {}): Wearer {
  return {
    coloring: REFERENCE_FACES.medium.coloring,
    faceShape: 'oval',
    eyeShape: 'almond',
    skinType: 'normal',
    concerns: [],
    palette: TEST_PALETTE,
    ...overrides,
  };
}

export function createTestLookStep(overrides: Partial<LookStep> = {}): LookStep {
  return {
    title: 'Paint the lips',
    text: 'Fill in both lips.',
    zone: 'lips',
    technique: 'classic',
    colorRole: 'rich',
    intensity: 'medium',
    imageKey: null,
    ...overrides,
  };
}

export function createTestLook(overrides: Partial<LookTemplate> = {}): LookTemplate {
  return {
    id: 'test-look',
    title: 'Test look',
    summary: '',
    category: 'natural',
    durationMin: 10,
    archetypeIds: [],
    faceShapes: [],
    steps: [createTestLookStep()],
    published: true,
    ...overrides,
  };
}
