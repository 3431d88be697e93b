import supertest from 'supertest';
import { parseServerConfig } from '../src/config/serverConfig';
import { startListeners } from '../src/listeners';
import { createPool } from '../src/services/db/pool';
import { createLogger } from '../src/services/logger';
import { createSmtpMailer } from '../src/services/mail/mailer';
import { FakeClock } from './FakeClock';
import { FakePaymentGateway } from './FakePaymentGateway';
import { startSmtpServer } from './smtpServer';
import { createTestDatabase } from './testDatabase';
import { TEST_SETTINGS } from './testSettings';

/**
 * Starts the server with a FakeClock, a local SMTP server and, unless
 * `settings` has a DATABASE_URL, a new database. No job runner is started: a
 * test calls the task that it needs with the returned object as dependencies.
 */
export async function startTestServer(settings = {}, dependencyOverrides = {}) {
  const smtpServer = await startSmtpServer();
  const config = parseServerConfig({
    ...TEST_SETTINGS,
    SMTP_URL: smtpServer.url,
    DATABASE_URL: settings.DATABASE_URL ?? (await createTestDatabase()),
    ...settings,
  });
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const dependencies = {
    config,
    logger,
    pool: createPool(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    paymentGateway: new FakePaymentGateway(config.PAYMENT_GATEWAY_URL),
    clock: new FakeClock(),
    ...dependencyOverrides,
  };
  const listeners = await startListeners(dependencies);
  const url = `http://127.0.0.1:${listeners.httpPort}`;

  return {
    ...dependencies,
    listeners,
    url,
    smtpServer,
    logLines,
    /** A client without a bearer token. */
    api: supertest(url),
    createApiClient: token =>
      supertest.agent(url).auth(token, { type: 'bearer' }),
    async stop() {
      await listeners.close();
      await dependencies.pool.end();
      await smtpServer.stop();
    },
  };
}
