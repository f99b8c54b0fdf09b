import { describe, expect, it } from 'vitest';
import type { LookTemplate } from '../schemas/look-template';
import { listMatchingLooks } from './match-looks';
import { createTestLook } from './testing/look-fixtures';

function listMatchingIds(...looks: Partial<LookTemplate>[]): string[] {
  return listMatchingLooks(looks.map(createTestLook), { archetypeId: 'soft-autumn', faceShape: 'oval' }).map(
    ({ id }) => id,
  );
}

describe('listMatchingLooks', () => {
  it.each<[string, Partial<LookTemplate>]>([
    ['empty lists', { archetypeIds: [], faceShapes: [] }],
    ['the archetype and the face shape', { archetypeIds: ['soft-autumn'], faceShapes: ['oval', 'round'] }],
  ])('includes a look with %s', (_, look) => {
    expect(listMatchingIds(look)).toEqual(['test-look']);
  });

  it.each<[string, Partial<LookTemplate>]>([
    ['for another archetype', { archetypeIds: ['deep-winter'], faceShapes: ['oval'] }],
    ['for another face shape', { archetypeIds: ['soft-autumn'], faceShapes: ['round'] }],
    ['that is unpublished', { published: false }],
  ])('excludes a look %s', (_, look) => {
    expect(listMatchingIds(look)).toEqual([]);
  });

  it('puts a targeted look before a general one', () => {
    expect(listMatchingIds({ id: 'general' }, { id: 'targeted', faceShapes: ['oval'] })).toEqual([
      'targeted',
      'general',
    ]);
  });

  it('alternates between categories', () => {
    const ids = listMatchingIds(
      { id: 'natural-1' },
      { id: 'natural-2' },
      { id: 'creative-1', category: 'creative' },
    );

    expect(ids).toEqual(['natural-1', 'creative-1', 'natural-2']);
  });
});
