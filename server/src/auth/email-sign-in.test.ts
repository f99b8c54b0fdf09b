import { sessionSchema } from '@tonelle/engine/schemas/api';
import { describe, expect } from 'vitest';
import { signInCodes } from '../database/schema';
import { ApiClient, readBody, readError } from '../testing/api-client';
import { it } from '../testing/server-test';
import { requestCode } from '../testing/sign-in-requests';
import { createTestEmail } from '../testing/test-members';

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('email codes', () => {
  it('opens a session with the emailed code', async ({ server, guest }) => {
    const session = await readBody(
      await guest.post('/auth/verify', await requestCode(server)),
      sessionSchema,
    );

    const response = await new ApiClient(server.url, session.token).get('/sync/pull');

    expect(response.status).toBe(200);
  });

  it('ignores the case of an address and the spaces around it', async ({ server, guest, member }) => {
    const credentials = await requestCode(server, `  ${member.email.toUpperCase()} `);

    const response = await guest.post('/auth/verify', credentials);

    expect(await response.json()).toMatchObject({ userId: member.userId });
  });

  it('accepts a code pasted with a space', async ({ server, guest }) => {
    const { email, code } = await requestCode(server);

    const response = await guest.post('/auth/verify', {
      email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.status).toBe(200);
  });

  it('refuses a wrong code', async ({ server, guest }) => {
    const { email, code } = await requestCode(server);

    const response = await guest.post('/auth/verify', { email, code: getWrongCode(code) });

    expect(await readError(response)).toBe('401 invalid_code');
  });

  it('refuses a code after ten minutes', async ({ server, guest }) => {
    const credentials = await requestCode(server);
    server.clock.advanceTime({ minutes: 10 });

    expect(await readError(await guest.post('/auth/verify', credentials))).toBe('401 expired_code');
  });

  it('accepts a code once among concurrent requests', async ({ server, guest }) => {
    const credentials = await requestCode(server);

    const responses = await Promise.all([1, 2, 3].map(() => guest.post('/auth/verify', credentials)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  it.for([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 401 },
  ])(
    'answers $expectedStatus to the right code after $wrongAttemptCount wrong ones',
    async ({ wrongAttemptCount, expectedStatus }, { server, guest }) => {
      const { email, code } = await requestCode(server);
      await Promise.all(
        Array.from({ length: wrongAttemptCount }, () =>
          guest.post('/auth/verify', { email, code: getWrongCode(code) }),
        ),
      );

      const response = await guest.post('/auth/verify', { email, code });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('answers a known and an unknown address alike', async ({ guest, member }) => {
    const emails = [member.email, createTestEmail()];

    const responses = await Promise.all(emails.map((email) => guest.post('/auth/code', { email })));

    expect(responses.map((response) => response.status)).toEqual([204, 204]);
  });

  it('stores neither the code nor the address', async ({ server }) => {
    const { email, code } = await requestCode(server);

    const storedText = JSON.stringify(await server.database.select().from(signInCodes));

    expect(storedText).not.toMatch(new RegExp(`${code}|${email}`));
  });
});
