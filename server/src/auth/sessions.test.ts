import { describe, expect } from 'vitest';
import { sessions } from '../database/schema';
import { readError } from '../testing/api-client';
import { it } from '../testing/server-test';

describe('sessions', () => {
  it('stores only the hash of a token', async ({ server, member }) => {
    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(member.token);
  });

  it('refuses a token after sign-out', async ({ member }) => {
    await member.delete('/auth/session');

    expect(await readError(await member.get('/sync/pull'))).toBe('401 unauthorized');
  });

  it('refuses a token after the account is deleted', async ({ member }) => {
    await member.delete('/me');

    expect(await readError(await member.get('/sync/pull'))).toBe('401 account_deleted');
  });

  it('expires after 90 idle days', async ({ server, member }) => {
    server.clock.advanceTime({ days: 91 });

    expect(await readError(await member.get('/sync/pull'))).toBe('401 unauthorized');
  });

  it('lasts while it is in use', async ({ server, member }) => {
    server.clock.advanceTime({ days: 80 });
    await member.pullPage();
    server.clock.advanceTime({ days: 80 });

    expect((await member.get('/sync/pull')).status).toBe(200);
  });
});
