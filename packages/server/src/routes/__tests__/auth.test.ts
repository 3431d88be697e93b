import { DAY_MS, MINUTE_MS } from '@spokewatch/shared';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/databaseSearch';
import {
  countResponses,
  createTestOwner,
  generateEmail,
  sendConcurrently,
} from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => server.smtpServer.setAvailable(true));

function requestCode(email) {
  return server.api.post('/auth/request-code').send({ email });
}

function verifyCode(email, code, deviceId = 'phone') {
  return server.api.post('/auth/verify').send({ email, code, deviceId });
}

async function receiveCode(email = generateEmail()) {
  await requestCode(email).expect(204);
  const [code] = /\d{8}/.exec(
    server.smtpServer.listMessages(email).at(-1).subject
  );
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  return { email, code, wrongCode };
}

async function signIn(email, deviceId) {
  const { code } = await receiveCode(email);
  const { body } = await verifyCode(email, code, deviceId).expect(200);
  return server.createApiClient(body.token);
}

describe('POST /auth/request-code', () => {
  it('emails an 8-digit code in the subject', async () => {
    const email = generateEmail();

    await requestCode(email).expect(204);

    expect(server.smtpServer.listMessages(email)).toMatchObject([
      { subject: expect.stringMatching(/^\d{8} /) },
    ]);
  });

  it.each([
    'owner',
    'a@spokewatch.test, b@spokewatch.test',
    'a@spokewatch.test\r\nBcc: b@spokewatch.test',
    7,
  ])('returns 400 naming email for %j', async email => {
    const { body } = await requestCode(email).expect(400);

    expect(body.error).toEqual({
      code: 'invalid_input',
      message: expect.stringMatching(/^email: /),
    });
  });

  it('returns 429 with Retry-After for the sixth code of one email', async () => {
    const email = generateEmail();
    await sendConcurrently(5, () => requestCode(email).expect(204));

    const response = await requestCode(email).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
  });

  it('returns 429 for the 101st code of one IP address', async () => {
    const responses = await sendConcurrently(101, () =>
      requestCode(generateEmail()).set('X-Forwarded-For', '127.0.0.9')
    );

    expect(countResponses(responses, 429)).toBe(1);
  });

  it('returns 503 while the mail server is unavailable', async () => {
    server.smtpServer.setAvailable(false);

    const { body } = await requestCode(generateEmail()).expect(503);

    expect(body.error.code).toBe('mail_unavailable');
  });

  it('does not count undelivered codes toward the limit', async () => {
    const email = generateEmail();
    server.smtpServer.setAvailable(false);
    await sendConcurrently(5, () => requestCode(email).expect(503));
    server.smtpServer.setAvailable(true);

    await requestCode(email).expect(204);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with the default weight', async () => {
    const { email, code } = await receiveCode();

    const { body } = await verifyCode(email, code).expect(200);

    expect(body.user).toMatchObject({
      email,
      weightKg: 75,
      emailAlertsEnabled: true,
    });
  });

  it('matches the email in any letter case and with stray spaces', async () => {
    const owner = await createTestOwner(server);
    const { code } = await receiveCode(owner.email);

    const { body } = await verifyCode(
      ` ${owner.email.toUpperCase()} `,
      code
    ).expect(200);

    expect(body.user.id).toBe(owner.id);
  });

  it('returns 400 for a wrong code', async () => {
    const { email, wrongCode } = await receiveCode();

    const { body } = await verifyCode(email, wrongCode).expect(400);

    expect(body.error.code).toBe('invalid_passcode');
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const { email, code } = await receiveCode();

    const responses = await sendConcurrently(4, () => verifyCode(email, code));

    expect(countResponses(responses, 200)).toBe(1);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts, returns %i for the right code',
    async (attemptCount, expectedStatus) => {
      const { email, code, wrongCode } = await receiveCode();
      await sendConcurrently(attemptCount, () => verifyCode(email, wrongCode));

      await verifyCode(email, code).expect(expectedStatus);
    }
  );

  it('rejects a code after 10 minutes', async () => {
    const { email, code } = await receiveCode();
    server.clock.advanceTime(10 * MINUTE_MS);

    await verifyCode(email, code).expect(400);
  });
});

describe('sessions', () => {
  it('returns 401 without a token', async () => {
    await server.api.get('/me').expect(401);
  });

  it('keeps a session when another device signs in', async () => {
    const email = generateEmail();
    const phoneApi = await signIn(email, 'phone');

    await signIn(email, 'tablet');

    await phoneApi.get('/me').expect(200);
  });

  it('replaces the session of a device that signs in again', async () => {
    const email = generateEmail();
    const firstApi = await signIn(email, 'phone');

    await signIn(email, 'phone');

    await firstApi.get('/me').expect(401);
  });

  it('expires a session after 90 days without use', async () => {
    const owner = await createTestOwner(server);
    server.clock.advanceTime(90 * DAY_MS);

    await owner.api.get('/me').expect(401);
  });

  it('extends a session on use', async () => {
    const owner = await createTestOwner(server);
    server.clock.advanceTime(89 * DAY_MS);
    await owner.api.get('/me');
    server.clock.advanceTime(89 * DAY_MS);

    await owner.api.get('/me').expect(200);
  });

  it('ends the session at sign-out', async () => {
    const owner = await createTestOwner(server);

    await owner.api.post('/auth/sign-out').expect(204);

    await owner.api.get('/me').expect(401);
  });

  it.each([
    [false, 200],
    [true, 401],
  ])(
    'after sign-out with allDevices %s, returns %i to another device',
    async (allDevices, expectedStatus) => {
      const phone = await createTestOwner(server);
      const tablet = await createTestOwner(server, phone.email);

      await phone.api.post('/auth/sign-out').send({ allDevices });

      await tablet.api.get('/me').expect(expectedStatus);
    }
  );
});

describe('secrets', () => {
  it('does not store a passcode in plain text', async () => {
    const { code } = await receiveCode();

    expect(await findTablesContaining(server.pool, code)).toEqual([]);
  });

  it('does not store a session token in plain text', async () => {
    const { token } = await createTestOwner(server);

    expect(await findTablesContaining(server.pool, token)).toEqual([]);
  });

  it('logs a request without its session token', async () => {
    const owner = await createTestOwner(server);

    await owner.api.get('/bikes');

    await expect.poll(() => server.logLines.join()).toContain('GET /bikes');
    expect(server.logLines.join()).not.toContain(owner.token);
  });
});
