interface VmModule {
  runInThisContext: (code: 'process') => { env: { TZ?: string } };
}

const SYSTEM_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the time zone of `Date`. Jest gives each test file a copy of `process.env`, and Node watches only its own. */
export function setTimeZone(timeZone: string): void {
  jest.requireActual<VmModule>('node:vm').runInThisContext('process').env.TZ = timeZone;
}

/** Call it after the tests of a file that uses `setTimeZone`, since later files share the process. */
export function restoreTimeZone(): void {
  setTimeZone(SYSTEM_TIME_ZONE);
}
