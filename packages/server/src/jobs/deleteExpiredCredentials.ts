import type { ServerDependencies } from '../dependencies';
import { deleteExpiredPasscodes } from '../services/auth/passcodeQueries';
import { deleteExpiredSessions } from '../services/auth/sessionQueries';
import { deleteExpiredRateLimits } from '../services/security/rateLimiters';

export async function deleteExpiredCredentials({
  pool,
  clock,
}: ServerDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await deleteExpiredPasscodes(pool, now);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredRateLimits(pool);
}
