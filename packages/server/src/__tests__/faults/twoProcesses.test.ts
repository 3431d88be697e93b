import { HOUR_MS } from '@spokewatch/shared';
import { describe, expect, it } from 'vitest';
import { fetchAlertTypes } from '../../../test/alertFactories';
import {
  createDeployment,
  getTimestamp,
  sendReportTo,
} from '../../../test/deployment';
import {
  createPosition,
  createTestBike,
  sendConcurrently,
} from '../../../test/factories';
import {
  makeAlertEmailsDue,
  waitUntilTableIsEmpty,
} from '../../../test/jobQueue';
import { connectPhone } from '../../../test/pushClient';
import { createTripPositions, fetchRides } from '../../../test/rideFactories';
import { enqueueJob } from '../../services/db/jobQueue';

const BIKE_COUNT = 20;

async function startTwoServers() {
  const deployment = await createDeployment();
  const servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  return {
    ...deployment,
    servers,
    createFleet: () =>
      sendConcurrently(BIKE_COUNT, () => createTestBike(servers[0])),
    sendToBoth: (tracker, report) =>
      Promise.all(
        servers.map(server => sendReportTo(server, tracker, report).expect(200))
      ),
  };
}

function createSpeedingReport() {
  return { positions: [createPosition(getTimestamp(), { speedKmh: 55 })] };
}

describe('two server processes that receive the same reports', () => {
  it('store each alert once', async () => {
    const { createFleet, sendToBoth } = await startTwoServers();
    const fleet = await createFleet();

    await Promise.all(
      fleet.map(({ tracker }) => sendToBoth(tracker, createSpeedingReport()))
    );

    for (const { owner } of fleet) {
      expect(await fetchAlertTypes(owner)).toEqual(['speed']);
    }
  });

  it('push each alert once to a phone on either process', async () => {
    const { servers, sendToBoth } = await startTwoServers();
    const { owner, tracker } = await createTestBike(servers[0]);
    const phones = await Promise.all(
      servers.map(server => connectPhone(server.url, owner))
    );

    await sendToBoth(tracker, createSpeedingReport());
    await sendToBoth(tracker, {
      events: [{ type: 'fall', ts: getTimestamp() }],
    });

    for (const phone of phones) {
      expect((await phone.receiveAlert()).event.type).toBe('speed');
      expect((await phone.receiveAlert()).event.type).toBe('fall');
      expect(await phone.receiveQueuedAlerts()).toEqual([]);
    }
  });

  it('record each ride once', async () => {
    const deployment = await startTwoServers();
    const fleet = await deployment.createFleet();
    const positions = createTripPositions(getTimestamp(-HOUR_MS));

    await Promise.all(
      fleet.map(({ tracker }) => deployment.sendToBoth(tracker, { positions }))
    );
    await waitUntilTableIsEmpty(deployment, 'pending_ride_updates');

    for (const { owner } of fleet) {
      expect(await fetchRides(owner)).toMatchObject([
        { distanceKm: expect.closeTo(3) },
      ]);
    }
  });

  it('send each alert email once', async () => {
    const deployment = await startTwoServers();
    const { pool, servers, smtpServer } = deployment;
    const fleet = await deployment.createFleet();
    await Promise.all(
      fleet.map(({ tracker }) =>
        deployment.sendToBoth(tracker, createSpeedingReport())
      )
    );

    await makeAlertEmailsDue(deployment);
    await sendConcurrently(20, () => enqueueJob(pool, 'sendAlertEmails'));
    await waitUntilTableIsEmpty(deployment, 'pending_alert_emails');
    // A graceful shutdown finishes any email that is still being sent.
    await Promise.all(
      servers.map(server => server.serverProcess.sendSignal('SIGTERM'))
    );

    for (const { owner } of fleet) {
      expect(smtpServer.listMessages(owner.email)).toHaveLength(1);
    }
  });
});
