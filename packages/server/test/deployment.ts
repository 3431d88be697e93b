// Runs the production entry point in child processes. Everything started here stops when the test finishes.

import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { systemClock } from '../src/services/clock';
import { createPool, NO_QUERY_TIMEOUTS } from '../src/services/db/pool';
import { createLogger } from '../src/services/logger';
import { startRecordingServer } from './recordingServer';
import { ServerProcess } from './ServerProcess';
import { startSmtpServer } from './smtpServer';
import { createTestDatabase } from './testDatabase';
import { TEST_SETTINGS } from './testSettings';

export const TELTONIKA_SETTINGS = {
  TELTONIKA_PORT: '0',
  TELTONIKA_ALLOWED_CIDRS: '127.0.0.1/32',
};

/** Returns the system time plus `offsetMs` as an ISO 8601 string. */
export function getTimestamp(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** For a test that blocks a statement, so that its result does not depend on the machine's speed. */
export function extendQueryTimeouts(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set('lock_timeout', '60000');
  url.searchParams.set('query_timeout', '60000');
  return url.href;
}

/** Creates a database and local outside services, which any number of server processes can share. */
export async function createDeployment() {
  const databaseUrl = await createTestDatabase();
  const pool = createPool(databaseUrl, createLogger('silent'), {
    ...NO_QUERY_TIMEOUTS,
    max: 3,
  });
  const smtpServer = await startSmtpServer();
  const paymentServer = await startRecordingServer();
  onTestFinished(async () => {
    paymentServer.stop();
    await smtpServer.stop();
    await pool.end();
  });

  function spawnServer(settings = {}) {
    const serverProcess = new ServerProcess(
      ['--import', 'tsx', 'src/server.ts'],
      {
        ...TEST_SETTINGS,
        DATABASE_URL: databaseUrl,
        SMTP_URL: smtpServer.url,
        PAYMENT_GATEWAY_URL: paymentServer.url,
        ...settings,
      }
    );
    onTestFinished(() => serverProcess.sendSignal('SIGKILL'));
    return serverProcess;
  }

  /** The result works with the factories, like that of startTestServer. */
  async function startServer(settings = {}) {
    const serverProcess = spawnServer(settings);
    const url = `http://127.0.0.1:${await serverProcess.waitForHttpPort()}`;
    return {
      serverProcess,
      url,
      pool,
      clock: systemClock,
      api: supertest(url),
      createApiClient: token =>
        supertest.agent(url).auth(token, { type: 'bearer' }),
    };
  }

  return { databaseUrl, pool, smtpServer, spawnServer, startServer };
}

/** Sends to `server`, which need not be the one that created `tracker`. */
export function sendReportTo(server, tracker, report) {
  return server
    .createApiClient(tracker.secret)
    .post('/tracker/reports')
    .send(report);
}
