import { createErrorResponse } from '../../../dev/memory/memory-api';
import { createPicksDevice, servePicks } from '../../testing/picks-device';
import { startTestMember } from '../../testing/test-device';
import type { MemberServices } from '../member-services';

async function synchronizeMember(member: MemberServices): Promise<void> {
  await member.sync.run();
  await jest.advanceTimersByTimeAsync(100);
}

async function startWithPicks(device = createPicksDevice()) {
  const { member } = await startTestMember(device);
  await jest.advanceTimersByTimeAsync(100);
  return { api: device.api, member };
}

function listLipstickIds(member: MemberServices) {
  return member.picks.get()?.picks.lipstick.map((pick) => pick.product.id);
}

describe('loadPicksCache', () => {
  it('downloads the picks before any screen shows them', async () => {
    const { member } = await startWithPicks();

    expect(listLipstickIds(member)).toContain('lipstick-clay-rose');
  });

  it('downloads the picks of a corrected archetype', async () => {
    const { member } = await startWithPicks();

    await member.records.save('traitOverrides', 'singleton', { archetypeId: 'warm-autumn' });
    await synchronizeMember(member);

    expect(listLipstickIds(member)).toContain('lipstick-cinnamon');
  });

  it('downloads the picks again when the content changes', async () => {
    const { api, member } = await startWithPicks();
    api.content = { ...api.content, products: [] };

    await synchronizeMember(member);

    expect(listLipstickIds(member)).toEqual([]);
  });

  it('sends no request while the traits and the content are unchanged', async () => {
    const { api, member } = await startWithPicks();
    api.setHandler('GET /content', () => new Response(null, { status: 304 }));
    api.requests.length = 0;

    await synchronizeMember(member);

    expect(api.requests.map((request) => request.route)).not.toContain('GET /picks');
  });

  it('downloads the picks again on return to the foreground, although the content is unchanged', async () => {
    const device = createPicksDevice();
    const { api, member } = await startWithPicks(device);
    api.setHandler('GET /content', () => new Response(null, { status: 304 }));
    api.content = { ...api.content, products: [] };

    device.adapters.foregroundEntries.emit();
    await jest.advanceTimersByTimeAsync(100);

    expect(listLipstickIds(member)).toEqual([]);
  });

  it('repeats a failed download after the next sync, although the content is unchanged', async () => {
    const device = createPicksDevice();
    device.api.setHandler('GET /picks', () => createErrorResponse(503, 'database_unavailable'));
    const { api, member } = await startWithPicks(device);
    api.setHandler('GET /content', () => new Response(null, { status: 304 }));
    servePicks(api);

    await synchronizeMember(member);

    expect(listLipstickIds(member)).toContain('lipstick-clay-rose');
  });
});
