import type { Unsubscribe } from '../platform/adapters';

export function unsubscribeOnAbort(signal: AbortSignal, subscriptions: readonly Unsubscribe[]): void {
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
}
