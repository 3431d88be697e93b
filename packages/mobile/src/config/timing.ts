import { SECOND_MS } from '@spokewatch/shared';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
export const POLL_INTERVAL_MS = 15 * SECOND_MS;
export const HEALTH_CHECK_INTERVAL_MS = 3 * SECOND_MS;
