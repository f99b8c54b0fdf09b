import { expect, it } from 'vitest';
import type { Concern, ScanResult } from '../schemas/scan';
import type { Severity } from '../schemas/vocabulary';
import { compareScans } from './scan-changes';

function createResult(concerns: Concern[] = [], overrides: Partial<ScanResult> = {}) {
  const traits = {
    archetypeId: 'soft-autumn',
    undertone: 'warm',
    contrast: 'low',
    faceShape: 'oval',
    eyeShape: 'almond',
    skinType: 'dry',
  } as const;
  return { ...traits, concerns, ...overrides };
}

function createRednessResult(severity: Severity | null) {
  return createResult(severity === null ? [] : [{ type: 'redness', severity }]);
}

it('finds no change between equal results', () => {
  const changes = compareScans(createRednessResult('mild'), createRednessResult('mild'), '30-44');

  expect(changes).toEqual({ traitNames: [], concerns: [] });
});

it('lists the traits that differ', () => {
  const changes = compareScans(
    createResult(),
    createResult([], { skinType: 'normal', contrast: 'high' }),
    '30-44',
  );

  expect(changes.traitNames).toEqual(['contrast', 'skinType']);
});

it.each([
  ['severe', 'mild', true],
  ['mild', null, true],
  ['mild', 'moderate', false],
  [null, 'mild', false],
] as const)('reports a concern that went from %s to %s', (previous, current, isImprovement) => {
  const changes = compareScans(createRednessResult(previous), createRednessResult(current), '30-44');

  expect(changes.concerns).toEqual([{ type: 'redness', previous, current, isImprovement }]);
});

it('omits fine lines for a member aged 13-17', () => {
  const changes = compareScans(
    createResult([{ type: 'fine_lines', severity: 'mild' }]),
    createResult(),
    '13-17',
  );

  expect(changes.concerns).toEqual([]);
});
