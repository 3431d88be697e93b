import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns the SHA-256 of `secret` in hex, the only form in which a secret is stored. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
