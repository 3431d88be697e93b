// The child process that the phone app's tests talk to: the real server with
// its job runner, and a control API with which those tests arrange data.

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { createCheckoutRouter } from '../dev/fakeServices/checkout';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../dev/localPostgres';
import { parseServerConfig } from '../src/config/serverConfig';
import { startJobRunner } from '../src/jobs/jobRunner';
import { startListeners } from '../src/listeners';
import { runCommand } from '../src/scripts/command';
import { systemClock } from '../src/services/clock';
import { migrateDatabase } from '../src/services/db/migrations';
import { createPool } from '../src/services/db/pool';
import { createLogger } from '../src/services/logger';
import { createSmtpMailer } from '../src/services/mail/mailer';
import { listenOnPort } from '../src/services/network';
import { importTestTracker, insertTestSession } from './factories';
import { FakePaymentGateway } from './FakePaymentGateway';
import { startSmtpServer } from './smtpServer';
import { TEST_SETTINGS } from './testSettings';

function createControlRouter(dependencies, smtpServer) {
  const commands = {
    createSession: ({ email }) => insertTestSession(dependencies, email),
    createTracker: () => importTestTracker(dependencies),
    listMessages: ({ recipient }) => smtpServer.listMessages(recipient),
    runQuery: async ({ text, values }) =>
      (await dependencies.pool.query(text, values)).rows,
  };
  return express
    .Router()
    .post('/commands/:name', express.json(), async (request, response) => {
      response.json(await commands[request.params.name](request.body));
    });
}

await runCommand(async () => {
  const parentDisconnected = once(process, 'disconnect');
  const databaseName = `spokewatch_test_app_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(getDatabaseUrl(databaseName));

  const controlApp = express();
  const controlUrl = `http://127.0.0.1:${await listenOnPort(createServer(controlApp), 0, '127.0.0.1')}`;
  const smtpServer = await startSmtpServer();
  const config = parseServerConfig({
    ...TEST_SETTINGS,
    DATABASE_URL: getDatabaseUrl(databaseName),
  });
  const logger = createLogger('error');
  const dependencies = {
    config,
    logger,
    pool: createPool(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(smtpServer.url, config.MAIL_FROM),
    paymentGateway: new FakePaymentGateway(controlUrl),
    clock: systemClock,
  };
  controlApp.use(createControlRouter(dependencies, smtpServer));
  controlApp.use(createCheckoutRouter(dependencies.paymentGateway));

  const jobRunner = await startJobRunner(dependencies);
  const listeners = await startListeners(dependencies);
  process.send({
    apiPort: listeners.httpPort,
    controlUrl,
    partnerApiKey: config.PARTNER_API_KEY,
  });

  await parentDisconnected;
  await Promise.all([listeners.close(), jobRunner.stop()]);
  await dependencies.pool.end();
  await dropDatabase(databaseName);
  process.exit(0);
});
