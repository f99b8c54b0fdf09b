import { afterEach, expect, it, vi } from 'vitest';
import { createLogger } from './logger';
import { handleUnhandledRejection } from './unhandled-rejection';

const logger = createLogger('silent');

function spyOnExit() {
  return vi.spyOn(process, 'exit').mockImplementation(vi.fn<typeof process.exit>());
}

afterEach(() => {
  vi.restoreAllMocks();
});

it('keeps the process running after a lost database connection', () => {
  const exitSpy = spyOnExit();

  handleUnhandledRejection(logger, new Error('Connection terminated unexpectedly'));

  expect(exitSpy).not.toHaveBeenCalled();
});

it('exits with code 1 on any other rejection', () => {
  const exitSpy = spyOnExit();

  handleUnhandledRejection(logger, new TypeError('records is not iterable'));

  expect(exitSpy).toHaveBeenCalledWith(1);
});
