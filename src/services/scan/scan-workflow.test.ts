import { SCAN_CAPTURE_KINDS, type ScanCaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { createErrorResponse, createJsonResponse } from '../../../dev/memory/memory-api';
import { createTestDevice, startTestMember, TEST_SCAN, type TestDevice } from '../../testing/test-device';
import type { MemberServices } from '../member-services';
import { selectLatestScan } from '../sync/record-selectors';

const ALL_RETRIES_MS = 8000;

function acceptScans({ api }: TestDevice) {
  api.setHandler('POST /media', ({ query }) =>
    createJsonResponse({ key: `photos/${query.get('id') ?? ''}.jpg` }, 201),
  );
  api.setHandler('POST /scans/', ({ route }) => {
    api.putRecord('scans', route.split('/')[2] ?? '', TEST_SCAN);
    return createJsonResponse(TEST_SCAN);
  });
}

/** Answers the next analysis request with `response`, and accepts the ones after it. */
function failAnalysisOnce(device: TestDevice, response: Response | Promise<Response>) {
  device.api.setHandler('POST /scans/', () => {
    acceptScans(device);
    return response;
  });
}

async function addCapture({ adapters, storage, scan }: MemberServices, kind: ScanCaptureKind) {
  const captureId = adapters.createUuid();
  await storage.documents.writeText(`captures/${captureId}.jpg`, 'jpeg');
  void scan.setCapture(kind, captureId);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
  return captureId;
}

async function startScan(capturedKinds: readonly ScanCaptureKind[] = SCAN_CAPTURE_KINDS) {
  const device = createTestDevice();
  acceptScans(device);
  const started = await startTestMember(device);
  await started.member.scan.setAnswers(TEST_SCAN.answers);
  for (const kind of capturedKinds) await addCapture(started.member, kind);
  return { ...device, ...started };
}

async function submitScan({ scan }: MemberServices) {
  void scan.submit();
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
}

function findLatestScan({ records }: MemberServices) {
  return selectLatestScan(records.store.getState());
}

afterEach(() => {
  jest.clearAllTimers();
});

describe('uploading a capture', () => {
  it('makes one attempt and three retries with the same id', async () => {
    const { api, member } = await startScan([]);
    api.setHandler('POST /media', () => createErrorResponse(503, 'storage_unavailable'));

    const captureId = await addCapture(member, 'face_shape');

    const uploads = api.requests.filter(({ route }) => route === 'POST /media');
    expect(uploads.map(({ query }) => query.get('id'))).toEqual([captureId, captureId, captureId, captureId]);
  });

  it('keeps the photo on the phone after the last retry', async () => {
    const { api, member } = await startScan([]);
    api.isOffline = true;

    const captureId = await addCapture(member, 'face_shape');

    expect(await member.captures.getUri(captureId)).not.toBeNull();
  });

  it('reports a smile as soon as the first photo is up', async () => {
    const { api, member } = await startScan([]);
    api.setHandler('POST /media', () => createErrorResponse(422, 'not_neutral'));

    await addCapture(member, 'face_shape');

    expect(member.scan.draft.get().refusals).toEqual({ face_shape: 'not_neutral' });
  });
});

describe('submitting a scan', () => {
  it('removes the pending photos once the scan is done', async () => {
    const { adapters, member } = await startScan();

    await submitScan(member);

    expect([...adapters.documents.files.keys()].filter((path) => path.includes('captures/'))).toEqual([]);
  });

  it('retries when the analyzer is busy', async () => {
    const device = await startScan();
    failAnalysisOnce(device, createErrorResponse(429, 'analyzer_busy'));

    await submitScan(device.member);

    expect(findLatestScan(device.member)?.status).toBe('done');
  });

  it('uploads again when the server has removed the photos', async () => {
    const device = await startScan();
    failAnalysisOnce(device, createErrorResponse(404, 'media_not_found'));

    await submitScan(device.member);

    expect(device.api.requests.filter(({ route }) => route === 'POST /media')).toHaveLength(12);
  });

  it('finishes on reconnect after it was interrupted', async () => {
    const { api, adapters, member } = await startScan();
    api.isOffline = true;
    await submitScan(member);

    api.isOffline = false;
    adapters.connectivityChanges.emit();
    await jest.advanceTimersByTimeAsync(0);

    expect(findLatestScan(member)?.status).toBe('done');
  });

  it('finishes after a restart during analysis', async () => {
    const device = await startScan();
    failAnalysisOnce(device, new Promise(() => undefined));
    await submitScan(device.member);
    device.session.stop();

    const { member } = await startTestMember(device);
    await jest.advanceTimersByTimeAsync(0);

    expect(findLatestScan(member)?.status).toBe('done');
  });

  it('uses a new scan id after a photo is retaken', async () => {
    const { member } = await startScan();
    const firstId = member.scan.draft.get().id;

    await addCapture(member, 'wrist');

    expect(member.scan.draft.get().id).not.toBe(firstId);
  });
});
