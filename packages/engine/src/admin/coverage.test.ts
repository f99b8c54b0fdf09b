import { describe, expect, it } from 'vitest';
import { computeCoverage, listCoverageGaps, type CoverageRow } from './coverage';
import {
  createDraftArchetype,
  createDraftLesson,
  createDraftLook,
  createDraftProduct,
} from './testing/content-fixtures';

const NO_CONTENT = { archetypes: [createDraftArchetype()], looks: [], lessons: [], products: [] };

function getCount(rows: CoverageRow[], rowLabel: string, cellLabel: string) {
  return rows.find((row) => row.label === rowLabel)?.cells.find((cell) => cell.label === cellLabel)?.count;
}

describe('computeCoverage', () => {
  it('counts a look only for the face shapes that it lists', () => {
    const looks = [createDraftLook({ published: true, faceShapes: ['heart'] })];

    const { faceShapes } = computeCoverage({ ...NO_CONTENT, looks });

    expect([getCount(faceShapes, 'Heart', 'Everyday'), getCount(faceShapes, 'Oval', 'Everyday')]).toEqual([
      1, 0,
    ]);
  });

  it('counts a lesson without archetypes for every archetype', () => {
    const { archetypes } = computeCoverage({
      ...NO_CONTENT,
      lessons: [createDraftLesson({ published: true })],
    });

    expect(getCount(archetypes, 'Dusk', 'Beginner')).toBe(1);
  });

  it('does not count drafts', () => {
    const { skinTypes } = computeCoverage({ ...NO_CONTENT, products: [createDraftProduct()] });

    expect(getCount(skinTypes, 'Dry', 'Cleanser')).toBe(0);
  });
});

describe('listCoverageGaps', () => {
  it('lists the undertones that have no published foundation', () => {
    const products = [
      createDraftProduct({ published: true, category: 'foundation', suitsUndertones: ['warm', 'cool'] }),
    ];

    const gaps = listCoverageGaps(computeCoverage({ ...NO_CONTENT, products }).undertones);

    const foundationGaps = gaps.filter((gap) => gap.cell.label === 'Foundation');
    expect(foundationGaps.map((gap) => gap.row.label)).toEqual(['Neutral', 'Olive']);
  });
});
