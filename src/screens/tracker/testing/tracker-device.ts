import type { LocalDate } from '@tonelle/engine/dates/local-date';
import type { Profile } from '@tonelle/engine/schemas/profile';
import type { CheckRecord } from '../../../state/tracker';
import { createTestDevice, type TestDevice } from '../../../testing/test-device';

export function setToday(date: LocalDate): void {
  jest.setSystemTime(new Date(`${date}T12:00:00`));
}

/** Returns the device of a scanned member who has `checks`. */
export function createTrackerDevice(
  checks: readonly CheckRecord[],
  profile: Partial<Profile> = {},
): TestDevice {
  const device = createTestDevice({ profile, scan: {} });
  for (const check of checks) device.api.putRecord('skinChecks', check.id, check);
  return device;
}
