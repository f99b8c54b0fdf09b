import { setImmediate } from 'node:timers/promises';

/** The operations that must end before the database pool and the analyzer close. */
export class PendingWork {
  private readonly operations = new Set<Promise<unknown>>();

  /** Returns `operation`, whose rejection the caller still handles. */
  trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    const removeOperation = (): boolean => this.operations.delete(operation);
    this.operations.add(operation);
    operation.then(removeOperation, removeOperation);
    return operation;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.operations.size > 0) {
      await Promise.allSettled(this.operations);
      // One operation can start the next, as authentication starts the route's handler.
      await setImmediate();
    }
  }
}
