import type { MemberCore } from '../member-core';

export interface UvService {
  core: MemberCore;
}

export function loadUvService(core: MemberCore): Promise<UvService> {
  return Promise.resolve({ core });
}
