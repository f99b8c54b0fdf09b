import type { MemberCore } from '../member-core';

export interface DownloadManager {
  core: MemberCore;
}

export function loadDownloadManager(core: MemberCore): Promise<DownloadManager> {
  return Promise.resolve({ core });
}
