import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTestLesson } from '@tonelle/engine/learn/testing/lesson-fixtures';
import { describe, expect } from 'vitest';
import { contentItems } from '../database/schema';
import { it } from '../testing/server-test';
import type { TestServer } from '../testing/test-server';
import { deleteAbandonedUploads } from './abandoned-uploads';
import { storeEditorUpload } from './editor-uploads';
import { purgeDeletedMedia } from './media-deletions';

async function existsAfterCleanup(server: TestServer, key: string, elapsedHours: number) {
  server.clock.advanceTime({ hours: elapsedHours });
  await deleteAbandonedUploads(server);
  await purgeDeletedMedia(server);
  return (await server.mediaStore.findFile(key)) !== null;
}

describe('abandoned uploads', () => {
  it.for([
    { hours: 22, isKept: true },
    { hours: 26, isKept: false },
  ])('keeps an unused photo after $hours hours: $isKept', async ({ hours, isKept }, { server, member }) => {
    expect(await existsAfterCleanup(server, await member.uploadPhoto(), hours)).toBe(isKept);
  });

  it('keeps the photo of a check', async ({ server, member }) => {
    const { photoKey } = await member.takeCheck();

    expect(await existsAfterCleanup(server, photoKey, 1000)).toBe(true);
  });

  it.for([
    { confidence: 0.9, isKept: true },
    { confidence: 0.4, isKept: false },
  ])(
    'keeps the photos of a scan of confidence $confidence: $isKept',
    async ({ confidence, isKept }, { server, member }) => {
      server.analyzer.confidence = confidence;
      const scan = await member.analyzeScan(`2025-03-01_${randomUUID()}`, await member.prepareScan());

      expect(await existsAfterCleanup(server, scan.photoKeys.face_shape, 1000)).toBe(isKept);
    },
  );

  it.for([
    { hours: 160, isKept: true },
    { hours: 170, isKept: false },
  ])("keeps an editor's unused upload after $hours hours: $isKept", async ({ hours, isKept }, { server }) => {
    const key = await storeEditorUpload(server, 'mp4', Buffer.from('video'));

    expect(await existsAfterCleanup(server, key, hours)).toBe(isKept);
  });

  it("keeps an editor's upload that a draft names", async ({ server }) => {
    const videoKey = await storeEditorUpload(server, 'mp4', Buffer.from('video'));
    const data = createTestLesson({ videoKey, published: false });
    await server.database.insert(contentItems).values({ kind: 'lessons', id: data.id, data });

    expect(await existsAfterCleanup(server, videoKey, 1000)).toBe(true);
  });

  it('removes the partial file of a killed process', async ({ server }) => {
    const partialDirectory = path.join(server.mediaDirectory, '.partial');
    await mkdir(partialDirectory, { recursive: true });
    await writeFile(path.join(partialDirectory, randomUUID()), 'half a photo');
    server.clock.advanceTime({ days: 2 });

    await deleteAbandonedUploads(server);

    expect(await readdir(partialDirectory)).toEqual([]);
  });
});
