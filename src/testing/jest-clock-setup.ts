import { setTimeZone } from './time-zone';

/** A Friday at noon. */
const DEFAULT_TIME = new Date('2027-06-11T12:00:00Z');

function resetClock(): void {
  setTimeZone('UTC');
  jest.setSystemTime(DEFAULT_TIME);
}

// The first call covers values that a test file computes at import.
resetClock();
beforeEach(resetClock);
