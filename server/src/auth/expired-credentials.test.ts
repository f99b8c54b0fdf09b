import { describe, expect } from 'vitest';
import { rateLimitCounters, sessions, signInCodes, usedIdentityTokens } from '../database/schema';
import { it } from '../testing/server-test';
import { createSocialRequest } from '../testing/sign-in-requests';
import { deleteExpiredCredentials } from './expired-credentials';

describe('expired credentials', () => {
  it('deletes expired codes, identity tokens, sessions and counters', async ({ server, member }) => {
    await member.post('/auth/code', { email: member.email });
    await member.post('/auth/social', await createSocialRequest(server, 'google'));
    server.clock.advanceTime({ days: 91 });

    await deleteExpiredCredentials(server);

    const rowCounts = await Promise.all(
      [signInCodes, usedIdentityTokens, sessions, rateLimitCounters].map((table) =>
        server.database.$count(table),
      ),
    );
    expect(rowCounts).toEqual([0, 0, 0, 0]);
  });

  it('keeps a valid session', async ({ server, member }) => {
    await deleteExpiredCredentials(server);

    expect((await member.get('/sync/pull')).status).toBe(200);
  });
});
