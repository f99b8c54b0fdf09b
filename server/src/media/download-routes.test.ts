import { createTestLesson } from '@tonelle/engine/learn/testing/lesson-fixtures';
import { describe, expect } from 'vitest';
import { loadStarterContent } from '../content/load-starter-content';
import { ApiClient, readError } from '../testing/api-client';
import { it } from '../testing/server-test';
import { EMPTY_CONTENT, type TestServer } from '../testing/test-server';
import { createTestUser } from '../testing/test-users';
import { createSignedUrl } from './signed-urls';

async function storeVideo({ mediaStore, secret, clock }: TestServer) {
  await mediaStore.writeFile('videos/digits.mp4', Buffer.from('0123456789'));
  return createSignedUrl(secret, 'videos/digits.mp4', clock.now());
}

describe('reading', () => {
  it.for([
    ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=-2', 206, 'bytes 8-9/10', '89'],
    ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
    ['bytes=0-1,5-6', 200, null, '0123456789'],
    ['malformed', 200, null, '0123456789'],
  ] as const)('answers Range: %s with %i', async ([range, ...expected], { server, guest }) => {
    const response = await guest.get(await storeVideo(server), { range });

    expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual(expected);
  });

  it('answers 416 to a range past the end', async ({ server, guest }) => {
    const response = await guest.get(await storeVideo(server), { range: 'bytes=10-' });

    expect(await readError(response)).toBe('416 range_not_satisfiable');
  });

  it.for(['GET', 'HEAD'])('gives the length and type in reply to %s', async (method, { server }) => {
    const response = await fetch(server.url + (await storeVideo(server)), { method });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'content-length': '10',
      'content-type': 'video/mp4',
    });
  });
});

describe('signatures', () => {
  it.for([
    ['key', 'digits', 'other'],
    ['expiry', 'expires=', 'expires=9'],
    ['signature', 'signature=', 'signature=A'],
  ] as const)('refuses a URL with a changed %s', async ([, original, replacement], { server, guest }) => {
    const url = (await storeVideo(server)).replace(original, replacement);

    expect(await readError(await guest.get(url))).toBe('403 invalid_signature');
  });

  it.for([
    { minutes: 58, expectedStatus: 200 },
    { minutes: 61, expectedStatus: 403 },
  ])(
    'answers $expectedStatus to a photo URL after $minutes minutes',
    async ({ minutes, expectedStatus }, { server, member, guest }) => {
      const url = await member.signUrl(await member.uploadPhoto());
      server.clock.advanceTime({ minutes });

      expect((await guest.get(url ?? '')).status).toBe(expectedStatus);
    },
  );

  it.for([
    { videoName: 'published', user: { ageBand: '13-17' }, isSigned: true },
    { videoName: 'anti-aging', user: { ageBand: '18-29' }, isSigned: true },
    { videoName: 'anti-aging', user: { ageBand: '13-17' }, isSigned: false },
    { videoName: 'draft', user: { isEditor: false }, isSigned: false },
    { videoName: 'draft', user: { isEditor: true }, isSigned: true },
  ] as const)(
    'signs the $videoName video for $user: $isSigned',
    async ({ videoName, user, isSigned }, { server }) => {
      const lessons = ['published', 'anti-aging', 'draft'].map((id) =>
        createTestLesson({
          id,
          videoKey: `videos/${id}.mp4`,
          isAntiAging: id === 'anti-aging',
          published: id !== 'draft',
        }),
      );
      await loadStarterContent(server.database, { ...EMPTY_CONTENT, lessons });
      const { token } = await createTestUser(server, user);

      const url = await new ApiClient(server.url, token).signUrl(`videos/${videoName}.mp4`);

      expect(url !== undefined).toBe(isSigned);
    },
  );
});
