// Sign-in with a passcode sent by email. The first sign-in creates the account.

import { randomInt } from 'node:crypto';
import {
  PASSCODE_LENGTH,
  PASSCODE_LIFETIME_MINUTES,
  type SignInRequest,
  type SignInResponse,
} from '@spokewatch/shared';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerDependencies } from '../../dependencies';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import type { MailMessage } from '../mail/mailer';
import { createHourlyLimiter } from '../security/rateLimiters';
import { hashSecret } from '../security/secrets';
import { upsertUser } from '../users/userQueries';
import {
  deletePasscode,
  recordPasscodeAttempt,
  replacePasscode,
} from './passcodeQueries';
import { createSession } from './sessions';

const MAX_ATTEMPT_COUNT = 5;
const MAX_HOURLY_PASSCODES_PER_EMAIL = 5;
const MAX_HOURLY_PASSCODES_PER_IP_ADDRESS = 100;

function generatePasscode(): string {
  return String(randomInt(10 ** PASSCODE_LENGTH)).padStart(
    PASSCODE_LENGTH,
    '0'
  );
}

function hashPasscode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

function createPasscodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Spokewatch code`,
    text: [
      `Your Spokewatch sign-in code is ${code}`,
      `It works once, for the next ${PASSCODE_LIFETIME_MINUTES} minutes. Never share it: anyone who has it can see where your bike is.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function sendPasscode(
  { pool, mailer, clock }: ServerDependencies,
  email: string,
  ipAddress: string
): Promise<void> {
  const ipAddressLimiter = createHourlyLimiter(
    pool,
    'passcodes_per_ip_address',
    MAX_HOURLY_PASSCODES_PER_IP_ADDRESS
  );
  const emailLimiter = createHourlyLimiter(
    pool,
    'passcodes_per_email',
    MAX_HOURLY_PASSCODES_PER_EMAIL
  );
  await ipAddressLimiter.consumePoint(ipAddress);
  await emailLimiter.consumePoint(email);

  const code = generatePasscode();
  const expiresAt = addMinutes(
    clock.getCurrentTime(),
    PASSCODE_LIFETIME_MINUTES
  );
  try {
    await mailer.sendMail(createPasscodeMessage(email, code));
  } catch (error) {
    await emailLimiter.refundPoint(email);
    throw new ApiError(
      'mail_unavailable',
      'The mail server did not accept the passcode email',
      { cause: error }
    );
  }
  // Stored only after delivery. A refunded request must not reset attempt_count.
  await replacePasscode(pool, email, hashPasscode(email, code), expiresAt);
}

export async function signInWithPasscode(
  { pool, clock }: ServerDependencies,
  { email, code, deviceId }: SignInRequest
): Promise<SignInResponse> {
  const now = clock.getCurrentTime();
  // A wrong code returns instead of throwing, so that its attempt is committed.
  const signInResponse = await runInTransaction(pool, async client => {
    const attempt = await recordPasscodeAttempt(client, email, now);
    if (
      !attempt ||
      attempt.attemptCount > MAX_ATTEMPT_COUNT ||
      attempt.codeHash !== hashPasscode(email, code)
    ) {
      return null;
    }
    await deletePasscode(client, email);
    const user = await upsertUser(client, email, now);
    return { token: await createSession(client, user.id, deviceId, now), user };
  });
  if (!signInResponse) {
    throw new ApiError(
      'invalid_passcode',
      `code is incorrect, expired, already used or past its ${MAX_ATTEMPT_COUNT} attempts`
    );
  }
  return signInResponse;
}
