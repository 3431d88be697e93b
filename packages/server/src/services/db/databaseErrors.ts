import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention. 55P03 is a lock timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|55P03)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg and pg-pool throw these errors without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect|^Query read timeout/;

/** Returns whether `error` means that the database is unreachable or busy, so that a retry can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' ||
      UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')
    );
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const isSocketError =
    'code' in error && SOCKET_ERROR_CODES.includes(String(error.code));
  return isSocketError || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
