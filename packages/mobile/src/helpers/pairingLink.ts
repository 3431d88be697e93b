import { PairBikeRequestSchema } from '@spokewatch/shared';
import * as v from 'valibot';
import { APP_URL_PREFIX, PAIRING_PATH } from '../config/links';

const PAIRING_LINK_PREFIX = `${APP_URL_PREFIX}${PAIRING_PATH}?`;
const PairingCodesSchema = v.pick(PairBikeRequestSchema, [
  'frameNumber',
  'trackerCode',
]);

export type PairingCodes = v.InferOutput<typeof PairingCodesSchema>;

/** Returns the codes in a bike's QR code, or null if `text` is anything else. */
export function parsePairingLink(text: string): PairingCodes | null {
  if (!text.startsWith(PAIRING_LINK_PREFIX)) {
    return null;
  }
  try {
    // React Native's URLSearchParams throws on a malformed percent escape.
    const parameters = new URLSearchParams(
      text.slice(PAIRING_LINK_PREFIX.length)
    );
    return v.parse(PairingCodesSchema, Object.fromEntries(parameters));
  } catch {
    return null;
  }
}
