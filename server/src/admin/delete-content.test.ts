import {
  createDraftArchetype,
  createDraftLesson,
  createDraftLook,
  createDraftProduct,
} from '@tonelle/engine/admin/testing/content-fixtures';
import { expect } from 'vitest';
import { it } from './testing/admin-test';
import type { EditorClient } from './testing/editor-client';

const ids = ['gel-cleanser'];

async function saveProductInUse(editor: EditorClient) {
  await editor.saveItem('products', createDraftProduct());
  await editor.saveItem('lessons', createDraftLesson({ productIds: ids }));
}

it('deletes an unused item', async ({ editor }) => {
  await editor.saveItem('products', createDraftProduct());

  await editor.post('products/delete', { ids });

  expect((await editor.get('products/items/gel-cleanser')).statusCode).toBe(404);
});

it('refuses to delete an item in use and names what uses it', async ({ editor }) => {
  await saveProductInUse(editor);

  const response = await editor.post('products/delete', { ids });

  expect(response.json()).toEqual({
    error: { code: 'content_in_use', message: 'The selection is referenced by "Soft blush"' },
  });
});

it('removes the references when asked to', async ({ editor }) => {
  await saveProductInUse(editor);

  await editor.post('products/delete', { ids, shouldRemoveReferences: true });

  expect((await editor.readRecord('lessons', 'soft-blush')).item).toMatchObject({ productIds: [] });
});

it('warns that a look will be unpublished with its last archetype', async ({ editor }) => {
  await editor.saveItem('looks', createDraftLook({ archetypeIds: ['dusk'], published: true }));

  const response = await editor.post('archetypes/usages', { ids: ['dusk'] });

  expect(response.json()).toMatchObject({ usages: [{ title: 'Bare glow', willBeUnpublished: true }] });
});

it('refuses to delete an archetype that the scan assigns', async ({ editor }) => {
  await editor.saveItem('archetypes', createDraftArchetype({ id: 'soft-autumn' }));

  const response = await editor.post('archetypes/delete', {
    ids: ['soft-autumn'],
    shouldRemoveReferences: true,
  });

  expect(response.json()).toMatchObject({ error: { code: 'scan_archetype' } });
});
