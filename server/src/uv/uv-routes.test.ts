import type { ErrorResponse } from '@tonelle/engine/schemas/api';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createTestServer, type TestServer } from '../testing/test-server';
import { createTestUser, type TestUser } from '../testing/test-users';
import { ClearSkyUvSource } from './clear-sky-uv-source';

let server: TestServer;
let member: TestUser;

beforeAll(async () => {
  server = await createTestServer({ uvSource: new ClearSkyUvSource() });
  vi.spyOn(server.clock, 'now').mockReturnValue(new Date('2027-06-11T10:00:00Z'));
  member = await createTestUser(server);
});
afterAll(() => server.stop());

function requestUv(query: string) {
  return server.app.inject({ url: `/uv?${query}`, headers: member.headers });
}

it('returns the current index and the hourly curve of the location', async () => {
  const response = await requestUv('lat=48.1&lon=11.6');

  expect(response.json()).toEqual({
    current: 6.6,
    hourly: expect.arrayContaining([{ time: '2027-06-11T12:00:00+02:00', uv: 6.6 }]),
    timeZone: 'Europe/Berlin',
  });
});

it.each(['lat=90&lon=180', 'lat=-90&lon=-180', 'lat=0&lon=0', 'lat=0&lon=-180'])(
  'accepts %s',
  async (query) => {
    expect((await requestUv(query)).statusCode).toBe(200);
  },
);

it.each([
  ['lon=11.6', 'lat'],
  ['lat=&lon=11.6', 'lat'],
  ['lat=90.1&lon=11.6', 'lat'],
  ['lat=48,1&lon=11.6', 'lat'],
  ['lat=48.1&lon=-181', 'lon'],
  ['lat=48.1&lon=NaN', 'lon'],
  ['lat=48.1&lon=1&lon=2', 'lon'],
])('answers %s with a 400 that names %s', async (query, parameterName) => {
  const response = await requestUv(query);

  expect(response.statusCode).toBe(400);
  expect(response.json<ErrorResponse>().error.message).toContain(`${parameterName} must be a decimal number`);
});
