import { createTestLesson } from '@tonelle/engine/learn/testing/lesson-fixtures';
import { describe, expect } from 'vitest';
import type { DemoMemberOptions } from '../../../dev/demo/demo-member';
import { contentItems } from '../database/schema';
import { AGING_DATA, AGING_PATTERN } from '../testing/aging-data';
import { it } from '../testing/server-test';
import { createTestMember } from '../testing/test-members';
import { createMutation, createProfileMutation } from '../testing/test-mutations';

const SCAN_ID = '2025-01-01_11111111-1111-4111-8111-111111111111';
const TEENAGER: DemoMemberOptions = { ...AGING_DATA, ageBand: '13-17' };
const COLLECTIONS = ['profile', 'traitOverrides', 'routineSteps', 'productSwitches', 'scans', 'skinChecks'];

describe('a member aged 13-17', () => {
  it('pulls no aging data', async ({ server }) => {
    const teenager = await createTestMember(server, TEENAGER);

    const { records } = await teenager.pullPage();

    expect(records.map((record) => record.collection)).toEqual(expect.arrayContaining(COLLECTIONS));
    expect(JSON.stringify(records)).not.toMatch(AGING_PATTERN);
  });

  it('gets no aging score for a new check', async ({ server }) => {
    const teenager = await createTestMember(server, { ageBand: '13-17' });

    const { check } = await teenager.takeCheck();

    expect(check).not.toHaveProperty('aging');
  });

  it('gets no fine lines concern for a new scan', async ({ server }) => {
    const teenager = await createTestMember(server, { ageBand: '13-17' });

    const scan = await teenager.analyzeScan(SCAN_ID, await teenager.prepareScan());

    expect(scan).toMatchObject({ concerns: [{ type: 'dryness' }, { type: 'visible_pores' }] });
  });

  it('gets no hidden goal in the reply to a push', async ({ server }) => {
    const teenager = await createTestMember(server, TEENAGER);

    const { records } = await teenager.pushMutations(
      createProfileMutation({ ageBand: '13-17', goals: ['hydration'] }),
    );

    expect(records).toMatchObject([{ data: { goals: ['hydration'] } }]);
  });
});

describe('a change of age band', () => {
  it('re-sends every record with aging data to a new adult', async ({ server }) => {
    const member = await createTestMember(server, TEENAGER);
    const { cursor } = await member.pullPage();

    await member.pushMutations(createProfileMutation({ ageBand: '18-29' }));

    const { records } = await member.pullPage(cursor);
    const agingRecords = records.filter((record) => AGING_PATTERN.test(JSON.stringify(record)));
    expect(new Set(agingRecords.map((record) => record.collection))).toEqual(new Set(COLLECTIONS));
  });

  it('re-sends an anti-aging step as removed to a new minor', async ({ server }) => {
    const member = await createTestMember(server, AGING_DATA);
    const { cursor } = await member.pullPage();

    await member.pushMutations(createProfileMutation({ ageBand: '13-17' }));

    expect(await member.pullData('routineSteps', cursor)).toEqual([null]);
  });

  it('withholds progress in an anti-aging lesson until the member is an adult', async ({ server }) => {
    const lesson = createTestLesson({ isAntiAging: true });
    await server.database.insert(contentItems).values({ kind: 'lessons', id: lesson.id, data: lesson });
    const data = { stepIndex: 1, updatedAt: '2025-03-01T08:00:00Z', completedAt: null };
    const member = await createTestMember(server, {
      ageBand: '13-17',
      records: [{ collection: 'lessonProgress', id: lesson.id, data }],
    });
    const minorPage = await member.pullPage();

    await member.pushMutations(createProfileMutation({ ageBand: '18-29' }));

    expect(minorPage.records).toMatchObject([{ collection: 'profile' }]);
    expect(await member.pullData('lessonProgress', minorPage.cursor)).toEqual([data]);
  });

  it('re-sends only the profile between adult bands', async ({ server }) => {
    const member = await createTestMember(server, AGING_DATA);
    const { cursor } = await member.pullPage();

    await member.pushMutations(createProfileMutation({ ageBand: '60+' }));

    expect((await member.pullPage(cursor)).records).toMatchObject([{ collection: 'profile' }]);
  });

  it('reveals a goal that a minor pushed back without', async ({ server }) => {
    const member = await createTestMember(server, TEENAGER);
    await member.pushMutations(createProfileMutation({ ageBand: '13-17', goals: ['hydration'] }, 1000));

    await member.pushMutations(createProfileMutation({ ageBand: '18-29', goals: ['hydration'] }, 2000));

    expect(await member.pullData('profile')).toMatchObject([{ goals: ['hydration', 'fine_lines'] }]);
  });

  it('reveals a concern that a minor pushed back without', async ({ server }) => {
    const member = await createTestMember(server, TEENAGER);
    const [overrides] = await member.pullData('traitOverrides');
    await member.pushMutations(
      createMutation('traitOverrides', 'singleton', { ...overrides, skinType: 'dry' }),
    );

    await member.pushMutations(createProfileMutation({ ageBand: '18-29' }));

    expect(await member.pullData('traitOverrides')).toMatchObject([
      { skinType: 'dry', concerns: { items: [{ type: 'fine_lines' }] } },
    ]);
  });
});

it('lets an adult remove the fine lines goal', async ({ server }) => {
  const adult = await createTestMember(server, { goals: ['fine_lines'] });

  await adult.pushMutations(createProfileMutation({ goals: [] }));

  expect(await adult.pullData('profile')).toMatchObject([{ goals: [] }]);
});
