import { createPicksDevice } from '../../testing/picks-device';
import { startTestMember } from '../../testing/test-device';
import type { PicksCache } from './picks-cache';

const SOFT_AUTUMN_PATH = '/picks?archetypeId=soft-autumn&undertone=warm&skinLightness=60';
const WARM_AUTUMN_PATH = '/picks?archetypeId=warm-autumn&undertone=warm&skinLightness=60';

async function startWithPicks() {
  const device = createPicksDevice();
  const { member } = await startTestMember(device);
  await member.picks.selectRequest(SOFT_AUTUMN_PATH);
  return { api: device.api, member };
}

function listLipstickIds(cache: PicksCache) {
  return cache.cached.get()?.picks.lipstick.map((pick) => pick.product.id);
}

describe('PicksCache', () => {
  it('sends no request when another screen selects the same one', async () => {
    const { api, member } = await startWithPicks();
    api.requests.length = 0;

    await member.picks.selectRequest(SOFT_AUTUMN_PATH);

    expect(api.requests.map((request) => request.route)).not.toContain('GET /picks');
  });

  it('keeps the cached picks when a download fails', async () => {
    const { api, member } = await startWithPicks();
    api.isOffline = true;

    await member.picks.selectRequest(WARM_AUTUMN_PATH);

    expect(listLipstickIds(member.picks)).toContain('lipstick-clay-rose');
  });

  it('repeats a failed download after the next sync, although the content is unchanged', async () => {
    const { api, member } = await startWithPicks();
    api.setHandler('GET /content', () => new Response(null, { status: 304 }));
    api.isOffline = true;
    await member.picks.selectRequest(WARM_AUTUMN_PATH);
    api.isOffline = false;

    await member.sync.run();
    await jest.advanceTimersByTimeAsync(100);

    expect(listLipstickIds(member.picks)).toContain('lipstick-cinnamon');
  });

  it('downloads the picks again when the content changes', async () => {
    const { api, member } = await startWithPicks();
    api.content = { ...api.content, products: [] };

    await member.content.refresh();
    await jest.advanceTimersByTimeAsync(100);

    expect(listLipstickIds(member.picks)).toEqual([]);
  });
});
