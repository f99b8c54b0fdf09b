import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { MAX_PHOTO_BYTES } from '@tonelle/engine/schemas/api';
import { expect, vi } from 'vitest';
import { AnalyzerBusyError } from '../analysis/analyzer';
import { readError } from '../testing/api-client';
import { it } from '../testing/server-test';
import { countMediaFiles } from '../testing/media-files';
import { readPhotoBytes } from './photos';

const PART_HEADER = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';

it('stores the prepared photo and not the uploaded bytes', async ({ server, member }) => {
  vi.spyOn(server.analyzer, 'prepareCapture').mockResolvedValue({
    errorCode: null,
    jpeg: Buffer.from('prepared'),
  });

  const key = await member.uploadPhoto({ bytes: Buffer.from('original') });

  expect(await readPhotoBytes(server, member.userId, key)).toEqual(Buffer.from('prepared'));
});

it('gives concurrent and repeated uploads of one id the same key', async ({ member }) => {
  const id = randomUUID();

  const concurrentKeys = await Promise.all([member.uploadPhoto({ id }), member.uploadPhoto({ id })]);
  const repeatedKey = await member.uploadPhoto({ id });

  expect(concurrentKeys).toEqual([repeatedKey, repeatedKey]);
});

it('stores a repeated upload again if its file was lost', async ({ server, member }) => {
  const id = randomUUID();
  await server.mediaStore.removeFile(await member.uploadPhoto({ id }));

  const key = await member.uploadPhoto({ id });

  expect(await server.mediaStore.findFile(key)).not.toBeNull();
});

it.for([
  ['no_face', '422 no_face'],
  ['image_too_large', '413 image_too_large'],
] as const)(
  'answers a photo refused with %s as %s',
  async ([errorCode, expectedError], { server, member }) => {
    server.analyzer.captureErrorCode = errorCode;

    expect(await readError(await member.postPhoto())).toBe(expectedError);
  },
);

it('keeps no file of a refused photo', async ({ server, member }) => {
  const fileCount = await countMediaFiles(server);
  server.analyzer.captureErrorCode = 'multiple_faces';

  await member.postPhoto();

  expect(await countMediaFiles(server)).toBe(fileCount);
});

it.for([
  { byteCount: MAX_PHOTO_BYTES, expectedStatus: 201 },
  { byteCount: MAX_PHOTO_BYTES + 1, expectedStatus: 413 },
  { byteCount: MAX_PHOTO_BYTES + 100_000, expectedStatus: 413 },
])(
  'answers $expectedStatus to a photo of $byteCount bytes',
  async ({ byteCount, expectedStatus }, { member }) => {
    const response = await member.postPhoto({ bytes: new Uint8Array(byteCount) });

    expect(response.status).toBe(expectedStatus);
  },
);

it('refuses an oversized chunked body before it ends', async ({ server, member }) => {
  const request = createRequest(`${server.url}/media?id=${randomUUID()}&kind=skin`, {
    method: 'POST',
    headers: { ...member.headers, 'content-type': 'multipart/form-data; boundary=x' },
  });

  request.write(PART_HEADER);
  request.write(Buffer.alloc(MAX_PHOTO_BYTES + 1000));

  expect(await once(request, 'response')).toMatchObject([{ statusCode: 413 }]);
  request.destroy();
});

it.for([
  ['JSON', 'application/json', '{}'],
  ['a form without boundary', 'multipart/form-data', 'bytes'],
  ['an empty form', 'multipart/form-data; boundary=x', ''],
  ['a truncated form', 'multipart/form-data; boundary=x', `${PART_HEADER}bytes`],
  [
    'another field name',
    'multipart/form-data; boundary=x',
    `${PART_HEADER.replace('photo', 'file')}bytes\r\n--x--`,
  ],
] as const)('answers 400 to %s', async ([, contentType, body], { server, member }) => {
  const response = await fetch(`${server.url}/media?id=${randomUUID()}&kind=skin`, {
    method: 'POST',
    headers: { ...member.headers, 'content-type': contentType },
    body,
  });

  expect(await readError(response)).toBe('400 invalid_request');
});

it('answers 429 with Retry-After while the analyzer is busy', async ({ server, member }) => {
  vi.spyOn(server.analyzer, 'prepareCapture').mockRejectedValue(new AnalyzerBusyError());

  const response = await member.postPhoto();

  expect(await readError(response)).toBe('429 analyzer_busy');
  expect(response.headers.get('retry-after')).toBe('2');
});

it('answers 503 when the worker crashes', async ({ server, member }) => {
  vi.spyOn(server.analyzer, 'prepareCapture').mockRejectedValue(new Error('worker exited with code: 1'));

  expect(await readError(await member.postPhoto())).toBe('503 analysis_error');
});
