import { strFromU8, unzipSync } from 'fflate';
import { expect, vi } from 'vitest';
import { createDemoHistory } from '../../../dev/demo/demo-history';
import { readPhotoBytes } from '../media/photos';
import { AGING_DATA, AGING_PATTERN } from '../testing/aging-data';
import type { ApiClient } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createTestMember } from '../testing/test-members';

async function downloadExport(member: ApiClient) {
  const response = await member.get('/me/export');
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

async function readExportText(member: ApiClient, namePattern: RegExp) {
  const files = Object.entries(await downloadExport(member));
  return files.flatMap(([name, bytes]) => (namePattern.test(name) ? strFromU8(bytes) : [])).join('');
}

it('holds the records as JSON', async ({ server }) => {
  const member = await createTestMember(server, { firstName: '=Zoë "Z"' });

  expect(JSON.parse(await readExportText(member, /^records\/profile\.json$/))).toMatchObject([
    { firstName: '=Zoë "Z"' },
  ]);
});

it('holds every record of a history that spans several pages', async ({ server }) => {
  const member = await createTestMember(server, createDemoHistory(450));

  expect(JSON.parse(await readExportText(member, /skinChecks/))).toHaveLength(400);
});

it('holds the checks as CSV, without replaced ones', async ({ member }) => {
  await member.takeCheck('2025-03-01T08:00:00Z');
  await member.takeCheck('2025-03-01T09:00:00Z');

  const lines = (await readExportText(member, /^skin-checks\.csv$/)).trim().split('\n');

  expect(lines).toEqual([
    'date,capturedAt,hydration,texture,pores,aging,quality,analyzerVersion,baselineId,photoKey',
    expect.stringContaining('2025-03-01,2025-03-01T09:00:00Z,72,68,61,84,ok,1,'),
  ]);
});

it("holds the member's photos and nobody else's", async ({ server, member }) => {
  await (await createTestMember(server)).takeCheck();
  const { photoKey } = await member.takeCheck();

  const files = await downloadExport(member);

  expect(Object.keys(files).filter((name) => name.startsWith('photos/'))).toEqual([photoKey]);
  expect(
    Buffer.from(files[photoKey] ?? []).equals(await readPhotoBytes(server, member.userId, photoKey)),
  ).toBe(true);
});

it.for([
  { ageBand: '13-17', hasAgingData: false },
  { ageBand: '18-29', hasAgingData: true },
] as const)(
  'holds aging data at age $ageBand: $hasAgingData',
  async ({ ageBand, hasAgingData }, { server }) => {
    const member = await createTestMember(server, { ...AGING_DATA, ageBand });

    expect(AGING_PATTERN.test(await readExportText(member, /\.(json|csv)$/))).toBe(hasAgingData);
  },
);

it('aborts the download when a photo cannot be read', async ({ server, member }) => {
  await member.takeCheck();
  vi.spyOn(server.mediaStore, 'findFile').mockRejectedValue(new Error('EIO'));

  const response = await member.get('/me/export');

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});
