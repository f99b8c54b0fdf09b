import type { DownloadOptions } from '../../platform/storage';
import { enableMediaSigning } from '../../testing/media-signing';
import { createTestDevice, startTestMember, type TestDevice } from '../../testing/test-device';

const LESSON_ID = 'blush';
const VIDEO_KEY = 'videos/blush.mp4';
const TRANSFER_MS = 1000;

/** Starts a member whose downloads report half their bytes at once, and finish late even when aborted. */
async function startMember() {
  const device = createTestDevice();
  const { documents } = device.adapters;
  enableMediaSigning(device.api);
  const download = jest.fn(async (url: string, path: string, options?: DownloadOptions) => {
    options?.onProgress?.({ bytesWritten: 20, totalBytes: 40 });
    await new Promise((resolve) => setTimeout(resolve, TRANSFER_MS));
    await documents.writeText(path, url);
  });
  documents.download = download;
  const { member, session, problems } = await startTestMember(device);
  const { downloads } = member;

  async function runDownload(durationMs: number, videoKey = VIDEO_KEY) {
    void downloads.startDownload(LESSON_ID, videoKey);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  return { device, download, downloads, session, problems, runDownload };
}

function listVideoFiles({ adapters }: TestDevice) {
  return [...adapters.documents.files.keys()].flatMap((path) => /\w+\.mp4$/.exec(path)?.[0] ?? []);
}

describe('DownloadManager', () => {
  it('reports the progress of a running download', async () => {
    const { downloads, runDownload } = await startMember();

    await runDownload(500);

    expect(downloads.transfers.getState().get(LESSON_ID)).toEqual({ bytesWritten: 20, totalBytes: 40 });
  });

  it('finds a completed download after an offline restart', async () => {
    const { device, session, runDownload } = await startMember();
    await runDownload(2000);
    session.stop();
    device.api.isOffline = true;

    const { member } = await startTestMember(device);

    expect(await member.downloads.findVideoUri(LESSON_ID, VIDEO_KEY)).toMatch(/^file:.*blush\.mp4$/);
  });

  it('restores a download that a restart interrupted as incomplete', async () => {
    const { device, runDownload } = await startMember();
    await runDownload(500);

    const { member } = await startTestMember(device);

    expect(member.downloads.entries.get()).toEqual([
      { lessonId: LESSON_ID, videoKey: VIDEO_KEY, sizeBytes: null },
    ]);
  });

  it('leaves a failed download incomplete', async () => {
    const { download, downloads, runDownload } = await startMember();
    download.mockRejectedValueOnce(new Error('No space left on device'));

    await runDownload(2000);

    expect(downloads.entries.get()).toMatchObject([{ sizeBytes: null }]);
  });

  it('reports a failed download', async () => {
    const { download, problems, runDownload } = await startMember();
    download.mockRejectedValueOnce(new Error('No space left on device'));

    await runDownload(2000);

    expect(problems).toEqual([expect.stringContaining('didn’t finish')]);
  });

  it('completes the retry of a download that failed offline', async () => {
    const { device, downloads, runDownload } = await startMember();
    device.api.isOffline = true;
    await runDownload(100);
    device.api.isOffline = false;

    await runDownload(2000);

    expect(downloads.entries.get()).toMatchObject([{ sizeBytes: 39 }]);
  });

  it('ignores a second start while the first is running', async () => {
    const { download, runDownload } = await startMember();
    await runDownload(500);

    await runDownload(3000);

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('keeps no entry, file or error from a canceled download', async () => {
    const { device, downloads, problems, runDownload } = await startMember();
    await runDownload(500);

    void downloads.removeDownload(LESSON_ID);
    await jest.advanceTimersByTimeAsync(2000);

    expect([downloads.entries.get(), listVideoFiles(device), problems]).toEqual([[], [], []]);
  });

  it('completes a download that starts right after a cancellation', async () => {
    const { downloads, runDownload } = await startMember();
    await runDownload(500);
    void downloads.removeDownload(LESSON_ID);

    await runDownload(3000);

    expect(await downloads.findVideoUri(LESSON_ID, VIDEO_KEY)).toMatch(/blush\.mp4$/);
  });

  it('aborts the transfer when the session stops', async () => {
    const { download, session, runDownload } = await startMember();
    await runDownload(500);

    session.stop();

    expect(download.mock.calls[0]?.[2]?.signal?.aborted).toBe(true);
  });

  it('returns no URI once an editor has replaced the video', async () => {
    const { downloads, runDownload } = await startMember();
    await runDownload(2000);

    expect(await downloads.findVideoUri(LESSON_ID, 'uploads/replacement.mp4')).toBeNull();
  });

  it('deletes the earlier video when it downloads a replacement', async () => {
    const { device, runDownload } = await startMember();
    await runDownload(2000);

    await runDownload(2000, 'uploads/replacement.mp4');

    expect(listVideoFiles(device)).toEqual(['replacement.mp4']);
  });

  it('marks a download incomplete when its file is missing', async () => {
    const { device, downloads, runDownload } = await startMember();
    await runDownload(2000);
    device.adapters.documents.files.clear();

    await downloads.findVideoUri(LESSON_ID, VIDEO_KEY);

    expect(downloads.entries.get()).toMatchObject([{ sizeBytes: null }]);
  });
});
