import { MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import { afterAll, expect, it } from 'vitest';
import {
  createPosition,
  createTestBike,
  ORIGIN,
} from '../../../../test/factories';
import { createRecord } from '../../../../test/teltonikaFrames';
import { startTestListener } from '../../../../test/teltonikaTestListener';
import { startTestServer } from '../../../../test/testServer';

const CRASH = { triggerElementId: 247, elements: { 247: 1 } };
const TOWING = { triggerElementId: 246, elements: { 246: 1, 239: 0 } };
const MOVEMENT_START = { triggerElementId: 240, elements: { 240: 1, 239: 1 } };

const server = await startTestServer();
const { clock } = server;
const listener = await startTestListener(server);
afterAll(async () => {
  await listener.close();
  await server.stop();
});

/** Returns a record dated `offsetMs` from the current time, `northM` from ORIGIN. */
function createRecordAt(offsetMs, { northM = 0, ...overrides } = {}) {
  return createRecord(
    createPosition(clock.getTimestamp(offsetMs), { northM }),
    overrides
  );
}

async function createParkedBike() {
  const { owner, tracker } = await createTestBike(server);
  const device = await listener.connectTracker(tracker);
  await device.sendRecords([createRecordAt(-10 * MINUTE_MS)]);
  return { owner, device };
}

async function fetchAlertEvents(owner) {
  const response = await owner.api.get('/alerts').expect(200);
  return response.body.items.map(alert => alert.event);
}

it('raises one fall alert for the seven records of one crash', async () => {
  const { owner, device } = await createParkedBike();

  await device.sendRecords(
    Array.from({ length: 7 }, (_, index) => createRecordAt(index * 10, CRASH))
  );

  expect(await fetchAlertEvents(owner)).toMatchObject([
    { type: 'fall', ts: clock.getTimestamp() },
  ]);
});

it('locates a crash without a fix at the last known position', async () => {
  const { owner, device } = await createParkedBike();

  await device.sendRecords([
    createRecordAt(0, { ...CRASH, satelliteCount: 0, lat: 0, lon: 0 }),
  ]);

  expect(await fetchAlertEvents(owner)).toMatchObject([
    { type: 'fall', ...ORIGIN },
  ]);
});

it.each([
  ['towing', TOWING],
  ['the start of movement with the ignition on', MOVEMENT_START],
])(
  'raises a moved alert when a fix 60 m away follows %s',
  async (_, trigger) => {
    const { owner, device } = await createParkedBike();

    await device.sendRecords([createRecordAt(-10 * SECOND_MS, trigger)]);
    await device.sendRecords([createRecordAt(0, { northM: 60 })]);

    expect(await fetchAlertEvents(owner)).toMatchObject([{ type: 'moved' }]);
  }
);

it('raises no alert for a periodic record 60 m away', async () => {
  const { owner, device } = await createParkedBike();

  await device.sendRecords([createRecordAt(0, { northM: 60 })]);

  expect(await fetchAlertEvents(owner)).toEqual([]);
});
