import {
  createDraftArchetype,
  createDraftLesson,
  createDraftLook,
  createDraftProduct,
  createDraftTip,
} from '@tonelle/engine/admin/testing/content-fixtures';
import { describe, expect } from 'vitest';
import { it } from './testing/admin-test';

describe('saving an item', () => {
  it.for([
    { kind: 'archetypes', item: createDraftArchetype() },
    { kind: 'products', item: createDraftProduct() },
    { kind: 'looks', item: createDraftLook() },
    { kind: 'lessons', item: createDraftLesson() },
    { kind: 'tips', item: createDraftTip({ text: "<b>Pat</b> '); drop table users; --" }) },
  ] as const)('stores a new item of kind $kind as it was sent', async ({ kind, item }, { editor }) => {
    await editor.saveItem(kind, item);

    expect(await editor.readRecord(kind, item.id)).toMatchObject({
      item,
      version: 1,
      updatedBy: editor.user.email,
    });
  });

  it('refuses a save over a newer version', async ({ editor }) => {
    await editor.saveItem('tips', createDraftTip());
    await editor.saveItem('tips', createDraftTip({ title: 'Newer' }), 1);

    const response = await editor.saveItem('tips', createDraftTip({ title: 'Stale' }), 1);

    expect(response.json()).toMatchObject({ error: { code: 'version_conflict' } });
    expect((await editor.readRecord('tips', 'pat-dry')).item).toMatchObject({ title: 'Newer' });
  });

  it('accepts one of two simultaneous saves', async ({ editor }) => {
    await editor.saveItem('tips', createDraftTip());

    const responses = await Promise.all(
      ['A', 'B'].map((title) => editor.saveItem('tips', createDraftTip({ title }), 1)),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('accepts a repeated save without a new version', async ({ editor }) => {
    await editor.saveItem('tips', createDraftTip());

    const response = await editor.saveItem('tips', createDraftTip());

    expect(response.json()).toMatchObject({ version: 1 });
  });

  it('refuses a save of a deleted item', async ({ editor }) => {
    const response = await editor.saveItem('tips', createDraftTip(), 1);

    expect(response.json()).toMatchObject({ error: { code: 'content_deleted' } });
  });

  it('refuses a link that is not http or https', async ({ editor }) => {
    const response = await editor.saveItem(
      'products',
      createDraftProduct({ linkUrl: 'javascript:alert(1)' }),
    );

    expect(response.json()).toMatchObject({
      error: { message: expect.stringContaining('Enter a web address') },
    });
  });

  it.for(['photos/member.jpg', 'uploads/absent.webp'])(
    'refuses the image key %s',
    async (imageKey, { server, editor }) => {
      await server.mediaStore.writeFile('photos/member.jpg', Buffer.from('photo'));

      const response = await editor.saveItem('products', createDraftProduct({ imageKey }));

      expect(response.json()).toMatchObject({ error: { code: 'media_missing' } });
    },
  );
});

describe('updating many items', () => {
  it('publishes the valid products and reports the others', async ({ editor }) => {
    await editor.saveItem('products', createDraftProduct({ id: 'answered', isAntiAging: false }));
    await editor.saveItem('products', createDraftProduct({ id: 'unanswered' }));

    const response = await editor.post('products/update', {
      ids: ['answered', 'unanswered'],
      changes: { published: true },
    });

    expect(response.json()).toEqual({
      changedCount: 1,
      refusals: [{ reason: 'Say whether it’s anti-aging before publishing', count: 1 }],
    });
  });

  it('sets isAntiAging on the selected products only', async ({ editor }) => {
    await editor.saveItem('products', createDraftProduct({ id: 'selected' }));
    await editor.saveItem('products', createDraftProduct({ id: 'other' }));

    await editor.post('products/update', { ids: ['selected'], changes: { isAntiAging: true } });

    expect(await editor.listIds('products', 'antiAging=yes')).toEqual(['selected']);
  });

  it('changes nothing for an empty selection', async ({ editor }) => {
    await editor.saveItem('tips', createDraftTip());

    const response = await editor.post('tips/update', { ids: [], changes: { published: true } });

    expect(response.json()).toMatchObject({ changedCount: 0 });
  });

  it('does not publish an archetype with fewer than five swatches', async ({ editor }) => {
    await editor.saveItem('archetypes', createDraftArchetype());

    const response = await editor.post('archetypes/update', { ids: ['dusk'], changes: { published: true } });

    expect(response.json()).toMatchObject({
      refusals: [{ reason: 'Add at least 5 swatches before publishing' }],
    });
  });
});
