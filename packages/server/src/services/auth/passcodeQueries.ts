import type pg from 'pg';
import type { Queryable } from '../db/pool';

interface PasscodeAttempt {
  codeHash: string;
  attemptCount: number;
}

export async function replacePasscode(
  database: Queryable,
  email: string,
  codeHash: string,
  expiresAt: Date
): Promise<void> {
  await database.query(
    `INSERT INTO passcodes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt]
  );
}

/** Counts an attempt on the unexpired passcode of `email`, and locks its row until the transaction ends. */
export async function recordPasscodeAttempt(
  client: pg.PoolClient,
  email: string,
  now: Date
): Promise<PasscodeAttempt | undefined> {
  const { rows } = await client.query<PasscodeAttempt>(
    `UPDATE passcodes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [email, now]
  );
  return rows[0];
}

export async function deletePasscode(
  database: Queryable,
  email: string
): Promise<void> {
  await database.query('DELETE FROM passcodes WHERE email = $1', [email]);
}

export async function deleteExpiredPasscodes(
  database: Queryable,
  now: Date
): Promise<void> {
  await database.query('DELETE FROM passcodes WHERE expires_at <= $1', [now]);
}
