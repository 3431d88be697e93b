import { normalizePairingCode } from '@spokewatch/shared';
import { hashSecret } from '../security/secrets';

/** A tracker code is enough to claim an unpaired bike, so it is stored like any other secret. */
export function hashTrackerCode(trackerCode: string): string {
  return hashSecret(normalizePairingCode(trackerCode));
}
