import { describe, expect, it } from 'vitest';
import {
  blockIngest,
  waitUntilIngestIsBlocked,
} from '../../../test/databaseLocks';
import {
  createDeployment,
  extendQueryTimeouts,
  getTimestamp,
  TELTONIKA_SETTINGS,
} from '../../../test/deployment';
import { createPosition, createTestBike } from '../../../test/factories';
import { FakeTeltonikaTracker } from '../../../test/FakeTeltonikaTracker';
import { connectPhone } from '../../../test/pushClient';
import { createRecord } from '../../../test/teltonikaFrames';

async function startServerWithBike() {
  const deployment = await createDeployment();
  const server = await deployment.startServer({
    ...TELTONIKA_SETTINGS,
    DATABASE_URL: extendQueryTimeouts(deployment.databaseUrl),
  });
  return { server, ...(await createTestBike(server)) };
}

/** Returns the result of `sendReport`, whose transaction is in progress when the server receives SIGTERM. */
async function terminateDuringReport(server, sendReport) {
  const unblockIngest = await blockIngest(server);
  const result = Promise.resolve(sendReport());
  await waitUntilIngestIsBlocked(server);
  server.serverProcess.sendSignal('SIGTERM');
  await server.serverProcess.waitForLogRecord('Server is shutting down');
  await unblockIngest();
  return result;
}

describe('a server process that receives SIGTERM', () => {
  it('answers the HTTP report in progress before it exits', async () => {
    const { server, tracker } = await startServerWithBike();

    const response = await terminateDuringReport(server, () =>
      tracker.sendPositions(createPosition(getTimestamp()))
    );

    expect(response.body.acceptedCount).toBe(1);
    expect(await server.serverProcess.exitCode).toBe(0);
  });

  it('acknowledges the Teltonika frame in progress before it exits', async () => {
    const { server, tracker } = await startServerWithBike();
    const device = new FakeTeltonikaTracker(
      await server.serverProcess.waitForTeltonikaPort()
    );
    await device.sendImei(tracker.imei);

    const acknowledgedCount = await terminateDuringReport(server, () =>
      device.sendRecords([createRecord(createPosition(getTimestamp()))])
    );

    expect(acknowledgedCount).toBe(1);
    expect(await server.serverProcess.exitCode).toBe(0);
  });

  it('closes push sockets with code 1001', async () => {
    const { server, owner } = await startServerWithBike();
    const phone = await connectPhone(server.url, owner);

    await server.serverProcess.sendSignal('SIGTERM');

    expect(await phone.closeCode).toBe(1001);
  });
});
