const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
];

/** Connection exception, insufficient resources, shutdown, and a database that accepts no connections. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53...|57P0.|55000)$/;

/** node-postgres gives these errors no code. */
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** Returns whether `error` or one of its causes is a failure to reach PostgreSQL. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message) ||
    isConnectionError(error.cause)
  );
}
