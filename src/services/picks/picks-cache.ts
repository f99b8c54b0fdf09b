import type { MemberCore } from '../member-core';

export interface PicksCache {
  core: MemberCore;
}

export function loadPicksCache(core: MemberCore): Promise<PicksCache> {
  return Promise.resolve({ core });
}
