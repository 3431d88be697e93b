import { HOUR_MS } from '@spokewatch/shared';
import { describe, expect, it } from 'vitest';
import {
  blockIngest,
  waitUntilIngestIsBlocked,
} from '../../../test/databaseLocks';
import { startDatabaseProxy } from '../../../test/databaseProxy';
import {
  createDeployment,
  getTimestamp,
  sendReportTo,
} from '../../../test/deployment';
import { createTestBike } from '../../../test/factories';
import { connectPhone } from '../../../test/pushClient';
import { createTripPositions, fetchRides } from '../../../test/rideFactories';
import { enqueueJob } from '../../services/db/jobQueue';

async function startServerBehindProxy() {
  const deployment = await createDeployment();
  const proxy = await startDatabaseProxy(deployment.databaseUrl);
  const server = await deployment.startServer({ DATABASE_URL: proxy.url });
  return { deployment, proxy, server, ...(await createTestBike(server)) };
}

function createFallReport() {
  return { events: [{ type: 'fall', ts: getTimestamp() }] };
}

describe('a server process whose database connections are closed', () => {
  it('returns 503 with Retry-After to trackers, owners and health checks', async () => {
    const { proxy, server, owner, tracker } = await startServerBehindProxy();

    proxy.startOutage();

    await tracker.sendReport({}).expect(503).expect('Retry-After', '5');
    await owner.api.get('/bikes').expect(503).expect('Retry-After', '5');
    await server.api.get('/health').expect(503).expect('Retry-After', '5');
  });

  it('returns 503 for the report whose transaction is in progress', async () => {
    const { proxy, server, tracker } = await startServerBehindProxy();
    await blockIngest(server);
    const response = Promise.resolve(tracker.sendReport({}));
    await waitUntilIngestIsBlocked(server);

    proxy.startOutage();

    expect((await response).status).toBe(503);
  });

  it('stores reports and runs jobs again after the outage', async () => {
    const { proxy, owner, tracker } = await startServerBehindProxy();
    const positions = createTripPositions(getTimestamp(-HOUR_MS));
    proxy.startOutage();
    await tracker.sendReport({ positions }).expect(503);

    proxy.endOutage();
    await tracker.sendReport({ positions }).expect(200);

    await expect.poll(() => fetchRides(owner)).toHaveLength(1);
  });

  it('pushes the alert that another process raised during the outage', async () => {
    const { deployment, proxy, server, owner, tracker } =
      await startServerBehindProxy();
    const phone = await connectPhone(server.url, owner);
    proxy.startOutage();
    const otherServer = await deployment.startServer();
    await sendReportTo(otherServer, tracker, createFallReport()).expect(200);

    proxy.endOutage();

    expect((await phone.receiveAlert()).event.type).toBe('fall');
  });

  it('keeps running when a connection closes while a job is being deleted', async () => {
    const { server } = await startServerBehindProxy();
    await server.pool.query(
      `CREATE FUNCTION close_connection() RETURNS trigger LANGUAGE plpgsql AS
         'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN OLD; END';
       CREATE TRIGGER job_deleted BEFORE DELETE ON graphile_worker._private_jobs
         FOR EACH ROW EXECUTE FUNCTION close_connection()`
    );

    await enqueueJob(server.pool, 'updateRides');
    await server.serverProcess.waitForLogRecord('Background statement failed');

    await server.api.get('/health').expect(200);
  });
});

describe('a server process whose database connections stop answering', () => {
  it(
    'returns 503, then stores and pushes the resent report',
    { timeout: 120_000 },
    async () => {
      const { proxy, server, owner, tracker } = await startServerBehindProxy();
      const phone = await connectPhone(server.url, owner);
      const report = createFallReport();
      const sendReport = async () => (await tracker.sendReport(report)).status;
      const unblockIngest = await blockIngest(server);
      const firstStatus = sendReport();
      await waitUntilIngestIsBlocked(server);

      // PostgreSQL is left with an open transaction that has locked the tracker.
      proxy.stopForwarding();
      await unblockIngest();

      expect(await firstStatus).toBe(503);
      await expect.poll(sendReport, { timeout: 90_000 }).toBe(200);
      expect((await phone.receiveAlert()).event.type).toBe('fall');
    }
  );
});
