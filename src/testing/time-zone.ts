interface VmModule {
  runInThisContext: (code: 'process') => { env: { TZ?: string } };
}

/** Sets the time zone of `Date`. Jest gives each test file a copy of `process.env`, and Node watches only its own. */
export function setTimeZone(timeZone: string): void {
  jest.requireActual<VmModule>('node:vm').runInThisContext('process').env.TZ = timeZone;
}
