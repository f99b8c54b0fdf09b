import { createDraftLesson, createDraftProduct } from '@tonelle/engine/admin/testing/content-fixtures';
import { describe, expect } from 'vitest';
import { it } from './testing/admin-test';

const PRODUCTS = [
  createDraftProduct({
    id: 'cream',
    name: 'Crème riche',
    brand: 'L’Été',
    category: 'moisturizer',
    suitsSkinTypes: ['dry'],
  }),
  createDraftProduct({
    id: 'tint-10',
    name: 'Tint 10',
    category: 'foundation',
    isAntiAging: false,
    published: true,
  }),
  createDraftProduct({ id: 'tint-9', name: 'Tint 9', category: 'foundation', isAntiAging: true }),
];

describe('listing content', () => {
  it.for([
    { query: 'search=LETE%20%20creme', expectedIds: ['cream'] },
    { query: 'search=tint%20creme', expectedIds: [] },
    { query: 'status=published', expectedIds: ['tint-10'] },
    { query: 'category=foundation&status=draft', expectedIds: ['tint-9'] },
    { query: 'antiAging=unanswered', expectedIds: ['cream'] },
    { query: 'skinType=oily&sort=title', expectedIds: ['tint-9', 'tint-10'] },
    { query: 'sort=title&pageSize=2&page=2', expectedIds: ['tint-10'] },
  ])('returns $expectedIds for $query', async ({ query, expectedIds }, { editor }) => {
    for (const product of PRODUCTS) await editor.saveItem('products', product);

    expect(await editor.listIds('products', query)).toEqual(expectedIds);
  });

  it('separates articles from other lessons', async ({ editor }) => {
    await editor.saveItem('lessons', createDraftLesson({ id: 'epic' }));
    await editor.saveItem('lessons', createDraftLesson({ id: 'article', kind: 'article' }));

    expect(await editor.listIds('lessons', 'lessonKind=article')).toEqual(['article']);
  });

  it('finds an item by its new name right after a save', async ({ editor }) => {
    await editor.saveItem('products', createDraftProduct());
    await editor.listIds('products');

    await editor.saveItem('products', createDraftProduct({ name: 'Foam' }), 1);

    expect(await editor.listIds('products', 'search=foam')).toEqual(['gel-cleanser']);
  });

  it('counts published items and drafts in the overview', async ({ editor }) => {
    for (const product of PRODUCTS) await editor.saveItem('products', product);

    const response = await editor.get('overview');

    expect(response.json()).toMatchObject({
      counts: [{ kind: 'products', publishedCount: 1, draftCount: 2 }],
    });
  });
});
