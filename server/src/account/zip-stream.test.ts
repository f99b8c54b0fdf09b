import { once } from 'node:events';
import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { createZipStream } from './zip-stream';

it('stops opening entries when the stream is destroyed', async () => {
  function* iterateInfiniteEntries() {
    for (let index = 0; ; index += 1) {
      yield { name: `${index}.jpg`, source: Readable.from(Buffer.alloc(100_000)), isPrecompressed: true };
    }
  }
  const entries = Readable.from(iterateInfiniteEntries());
  const zipStream = createZipStream(entries);
  await once(zipStream, 'readable');

  zipStream.destroy();

  await expect.poll(() => entries.destroyed).toBe(true);
});
