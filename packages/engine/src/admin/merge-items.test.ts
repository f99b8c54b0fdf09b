import { describe, expect, it } from 'vitest';
import { listChangedProperties, mergeItems } from './merge-items';
import { createDraftProduct, createDraftTip } from './testing/content-fixtures';

const base = createDraftTip();

describe('mergeItems', () => {
  it('keeps the changes of both sides to different properties', () => {
    expect(mergeItems(base, { ...base, title: 'Local' }, { ...base, text: 'Remote' })).toEqual({
      item: { ...base, title: 'Local', text: 'Remote' },
      conflictingProperties: [],
    });
  });

  it('keeps the local value of a property that both changed, and reports it', () => {
    expect(mergeItems(base, { ...base, title: 'Local' }, { ...base, title: 'Remote' })).toMatchObject({
      item: { title: 'Local' },
      conflictingProperties: ['title'],
    });
  });

  it('reports no conflict for the same change on both sides', () => {
    const changed = createDraftTip({ goals: ['hydration'] });

    expect(mergeItems(base, changed, structuredClone(changed)).conflictingProperties).toEqual([]);
  });
});

describe('listChangedProperties', () => {
  it('tells an unreadable number from an empty one', () => {
    const product = createDraftProduct({ price: null });

    expect(listChangedProperties(product, { ...product, price: NaN })).toEqual(['price']);
  });
});
