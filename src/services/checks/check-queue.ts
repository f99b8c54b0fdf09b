import type { MemberCore } from '../member-core';

export interface CheckQueue {
  core: MemberCore;
}

export function loadCheckQueue(core: MemberCore): Promise<CheckQueue> {
  return Promise.resolve({ core });
}
