import { randomUUID } from 'node:crypto';
import type { RecordVersion } from '@tonelle/engine/schemas/sync';
import { createTestMember } from '../../testing/test-members';
import { createMutation } from '../../testing/test-mutations';
import type { TestServer } from '../../testing/test-server';

/** Returns a scan and a check of 2025-03-01T08:00Z, of which the database holds no record and no photo. */
export async function createLostRecords(
  server: TestServer,
): Promise<Record<'scans' | 'skinChecks', RecordVersion>> {
  const member = await createTestMember(server);
  const scanId = `2025-03-01_${randomUUID()}`;
  const scan = await member.analyzeScan(scanId, await member.prepareScan());
  const { id: checkId, check } = await member.takeCheck('2025-03-01T08:00:00Z');
  await member.delete('/me');
  return {
    scans: createMutation('scans', scanId, scan),
    skinChecks: createMutation('skinChecks', checkId, check),
  };
}
