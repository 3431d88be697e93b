import { timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { ApiError } from '../services/errors';
import { hashSecret } from '../services/security/secrets';
import { getBearerToken } from './authentication';

/** Compares hashes in constant time, so that the response time reveals neither the key's content nor its length. */
export function requirePartnerKey(partnerApiKey: string): RequestHandler {
  const expectedHash = Buffer.from(hashSecret(partnerApiKey));
  return (request, _response, next) => {
    const receivedHash = Buffer.from(hashSecret(getBearerToken(request)));
    if (!timingSafeEqual(receivedHash, expectedHash)) {
      throw new ApiError(
        'unauthorized',
        'The bearer token is not the partner API key'
      );
    }
    next();
  };
}
