import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { users } from '../database/schema';
import { readError } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createTestMember } from '../testing/test-members';
import { createMutation, createProfileMutation, createStepMutation } from '../testing/test-mutations';

const STEP_ID = '11111111-1111-4111-8111-111111111111';
const HOUR_MS = 3_600_000;

describe('last write wins', () => {
  it('keeps the later edit when it arrives first', async ({ member }) => {
    await member.pushMutations(createStepMutation(STEP_ID, { title: 'Later' }, 2000));

    const { records } = await member.pushMutations(createStepMutation(STEP_ID, { title: 'Earlier' }, 1000));

    expect(records).toMatchObject([{ editedAt: 2000, data: { title: 'Later' } }]);
  });

  it.for(['ab', 'ba'])('breaks a tie by mutation id in arrival order %s', async (order, { member }) => {
    for (const title of order) {
      await member.pushMutations({
        ...createStepMutation(STEP_ID, { title }),
        mutationId: title + STEP_ID.slice(1),
      });
    }

    expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'b' }]);
  });

  it('deletes a record that has a later edit', async ({ member }) => {
    await member.pushMutations(createStepMutation(STEP_ID, {}, 2000));

    await member.pushMutations(createMutation('routineSteps', STEP_ID, null, 1000));

    expect(await member.pullData('routineSteps')).toEqual([null]);
  });

  it('keeps a record deleted after a later edit', async ({ member }) => {
    await member.pushMutations(createMutation('routineSteps', STEP_ID, null, 1000));

    await member.pushMutations(createStepMutation(STEP_ID, {}, 2000));

    expect(await member.pullData('routineSteps')).toEqual([null]);
  });

  it('assigns no revision to a repeated mutation', async ({ member }) => {
    const mutation = createStepMutation(STEP_ID);
    await member.pushMutations(mutation);
    const { cursor } = await member.pullPage();

    await member.pushMutations(mutation);

    expect(await member.pullPage(cursor)).toMatchObject({ records: [], cursor });
  });
});

describe('concurrent pushes', () => {
  it('assign one revision to a mutation that arrives twice', async ({ member }) => {
    const { cursor: firstCursor } = await member.pullPage();
    const mutations = Array.from({ length: 20 }, () =>
      createStepMutation(randomUUID(), {}, Number.MAX_SAFE_INTEGER),
    );

    await Promise.all(
      mutations.flatMap((mutation) => [member.pushMutations(mutation), member.pushMutations(mutation)]),
    );

    const { records, cursor } = await member.pullPage(firstCursor);
    expect([records.length, cursor - firstCursor]).toEqual([20, 20]);
  });

  it('keep the latest edit', async ({ member }) => {
    await Promise.all(
      [3, 8, 1, 6, 5, 2].map((editedAt) =>
        member.pushMutations(createStepMutation(STEP_ID, { title: `Edit ${editedAt}` }, editedAt)),
      ),
    );

    expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'Edit 8' }]);
  });

  it('keep a deletion over a later edit', async ({ member }) => {
    await Promise.all([
      member.pushMutations(createMutation('routineSteps', STEP_ID, null, 1)),
      member.pushMutations(createStepMutation(STEP_ID, {}, 2)),
    ]);

    expect(await member.pullData('routineSteps')).toEqual([null]);
  });
});

describe('future edit times', () => {
  it('clamps one to the server time', async ({ member }) => {
    const { records, serverTime } = await member.pushMutations(
      createStepMutation(STEP_ID, {}, Date.now() + HOUR_MS),
    );

    expect(records).toMatchObject([{ editedAt: serverTime }]);
  });

  it('keeps the order of edits that are clamped in one millisecond', async ({ server, member }) => {
    vi.spyOn(server.clock, 'now').mockReturnValue(new Date());
    const titles = ['1', '2', '3', '4', '5', '6'];

    await member.pushMutations(
      ...titles.map((title, index) => createStepMutation(STEP_ID, { title }, Date.now() + HOUR_MS + index)),
    );

    expect(await member.pullData('routineSteps')).toMatchObject([{ title: '6' }]);
  });

  it.for([10, 120])(
    'ignores a clamped mutation repeated %i minutes after a newer edit',
    async (minutes, { server, member }) => {
      const clampedMutation = createStepMutation(STEP_ID, { title: 'Clamped' }, Date.now() + HOUR_MS);
      const { serverTime } = await member.pushMutations(clampedMutation);
      await member.pushMutations(createStepMutation(STEP_ID, { title: 'Newer' }, serverTime + 1));
      server.clock.advanceTime({ minutes });

      await member.pushMutations(clampedMutation);

      expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'Newer' }]);
    },
  );
});

describe('refusals', () => {
  it.for([
    { mutation: createMutation('constructor', 'a', {}), message: 'Unknown collection "constructor"' },
    {
      mutation: createMutation('scans', `2025-01-01_${STEP_ID}`, {}),
      message: 'scans does not accept the put operation',
    },
    {
      mutation: createMutation('profile', 'singleton', null),
      message: 'profile does not accept the delete operation',
    },
    { mutation: createStepMutation('step-1'), message: 'id: Invalid UUID' },
    {
      mutation: createProfileMutation({ firstName: 'A\0' }),
      message: 'data.firstName: Remove the unsupported characters',
    },
  ])('refuses one item with: $message', async ({ mutation, message }, { member }) => {
    const { refusals } = await member.pushMutations(mutation);

    expect(refusals).toEqual([{ mutationId: mutation.mutationId, message }]);
  });

  it('applies the valid items around a refused one', async ({ member }) => {
    await member.pushMutations(
      ...['First', '', 'Third'].map((title) => createStepMutation(randomUUID(), { title })),
    );

    expect(await member.pullData('routineSteps')).toMatchObject([{ title: 'First' }, { title: 'Third' }]);
  });

  it('refuses new records past the limit but accepts edits', async ({ server, member }) => {
    await server.database
      .update(users)
      .set({ recordCounts: { routineSteps: 4999 } })
      .where(eq(users.id, member.userId));
    await member.pushMutations(createStepMutation(STEP_ID));

    const response = await member.pushMutations(
      createStepMutation(randomUUID()),
      createStepMutation(STEP_ID, { title: 'Edited' }, 2000),
    );

    expect(response).toMatchObject({
      refusals: [{ message: 'routineSteps is limited to 5000 records per member' }],
      records: [{ data: { title: 'Edited' } }],
    });
  });

  it('refuses a batch of more than 200 items', async ({ member }) => {
    const mutations = Array.from({ length: 201 }, () => createStepMutation(STEP_ID));

    expect(await readError(await member.post('/sync/push', { mutations }))).toBe('400 invalid_request');
  });
});

describe('pull', () => {
  it('pages through every record once', async ({ server }) => {
    const records = Array.from({ length: 1200 }, (_, index) => ({
      collection: 'favoriteLooks' as const,
      id: `look-${index}`,
      data: { isFavorite: true },
    }));
    const member = await createTestMember(server, { records });

    const firstPage = await member.pullPage();
    const secondPage = await member.pullPage(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...secondPage.records].map((record) => record.id)).toEqual([
      'singleton',
      ...records.map((record) => record.id),
    ]);
  });

  it('skips no record that concurrent pushes write', async ({ member }) => {
    const pushes = Array.from({ length: 30 }, () => member.pushMutations(createStepMutation(randomUUID())));
    const pulledIds = new Set<string>();
    let cursor = 1;

    for (const push of pushes) {
      await push;
      const page = await member.pullPage(cursor);
      for (const record of page.records) pulledIds.add(record.id);
      cursor = page.cursor;
    }

    expect(pulledIds.size).toBe(30);
  });

  it('returns text exactly as it was pushed', async ({ member }) => {
    const title = `<b>'); drop table users; -- =1+1 \\ 顔 🙂`;

    await member.pushMutations(createStepMutation(STEP_ID, { title }));

    expect(await member.pullData('routineSteps')).toMatchObject([{ title }]);
  });
});
