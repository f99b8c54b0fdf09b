import { createReading } from '@tonelle/engine/uv/testing/readings';
import { createJsonResponse } from '../../../../dev/memory/memory-api';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../../testing/test-device';

/** Returns a phone in Munich with location granted, whose API reports `current` on 2027-06-11 in UTC. */
export function createUvDevice(current = 7.2, options?: TestDeviceOptions): TestDevice {
  const device = createTestDevice(options);
  device.adapters.location.permission.status = 'granted';
  device.api.setHandler('GET /uv', () => createJsonResponse(createReading({ current })));
  return device;
}

export function listUvQueries({ api }: TestDevice): string[] {
  return api.requests.filter(({ route }) => route === 'GET /uv').map(({ query }) => query.toString());
}
