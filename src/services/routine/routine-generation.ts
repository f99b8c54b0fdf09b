import type { MemberCore } from '../member-core';

export function startRoutineGeneration(core: MemberCore): void {
  void core;
}
