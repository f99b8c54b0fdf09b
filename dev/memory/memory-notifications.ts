import type { PlannedReminder } from '@tonelle/engine/reminders/plan-reminders';
import type { Notifications } from '../../src/platform/notifications';
import { MemoryPermission } from './memory-permission';

export class MemoryNotifications implements Notifications {
  readonly permission = new MemoryPermission();
  scheduled: readonly PlannedReminder[] = [];
  private readonly tapListeners = new Set<(path: string) => void>();

  replaceScheduled(reminders: readonly PlannedReminder[]): Promise<void> {
    this.scheduled = reminders;
    return Promise.resolve();
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  emitTap(path: string): void {
    for (const listener of this.tapListeners) listener(path);
  }
}
