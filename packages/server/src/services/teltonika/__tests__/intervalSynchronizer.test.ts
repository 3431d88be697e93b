import { afterAll, describe, expect, it } from 'vitest';
import { createPosition, createTestBike } from '../../../../test/factories';
import {
  createInsuredBike,
  requestCase,
} from '../../../../test/insuranceFactories';
import {
  createRecord,
  encodeRecordFrame,
  encodeResponseFrame,
  KEEP_ALIVE,
} from '../../../../test/teltonikaFrames';
import {
  replaceImei,
  startTestListener,
} from '../../../../test/teltonikaTestListener';
import { startTestServer } from '../../../../test/testServer';

const STOLEN_COMMAND =
  'setparam 10000:60;10005:60;10100:60;10105:60;10200:60;10205:60;' +
  '10050:5;10055:5;10150:5;10155:5;10250:5;10255:5';
const NORMAL_COMMAND =
  'setparam 10000:600;10005:600;10100:600;10105:600;10200:600;10205:600;' +
  '10050:10;10055:10;10150:10;10155:10;10250:10;10255:10';

const server = await startTestServer();
const listener = await startTestListener(server);
const otherListener = await startTestListener(server);
afterAll(async () => {
  await Promise.all([listener.close(), otherListener.close()]);
  await server.stop();
});

const RECORDS = [createRecord(createPosition(server.clock.getTimestamp()))];

async function setBikeState(bike, state) {
  await server.pool.query('UPDATE bikes SET state = $2 WHERE id = $1', [
    bike.id,
    state,
  ]);
}

/** Sends a frame and returns the command that follows its acknowledgement. */
async function triggerCommand(device) {
  await device.sendRecords(RECORDS);
  return device.readCommand();
}

async function expectNoCommandAfterFrame(device) {
  expect(await device.sendRecords(RECORDS)).toBe(1);
  expect(await device.endConnection()).toHaveLength(0);
}

/** Returns a stolen bike whose `device` has received STOLEN_COMMAND and has not responded. */
async function createBikeWithPendingCommand() {
  const { tracker, bike } = await createTestBike(server);
  await setBikeState(bike, 'stolen');
  const device = await listener.connectTracker(tracker);
  await triggerCommand(device);
  return { tracker, bike, device };
}

describe('before any command', () => {
  it('sends none while the bike has the normal intervals', async () => {
    const { tracker } = await createTestBike(server);

    await expectNoCommandAfterFrame(await listener.connectTracker(tracker));
  });

  it('sends setparam at the first frame after a theft report', async () => {
    const { owner, tracker, bike } = await createInsuredBike(server);
    const device = await listener.connectTracker(tracker);
    await device.sendRecords(RECORDS);

    await requestCase(owner, bike, { kind: 'stolen' }).expect(201);

    expect(await triggerCommand(device)).toBe(STOLEN_COMMAND);
  });

  it('sends none before a frame has been acknowledged', async () => {
    const { tracker, bike } = await createTestBike(server);
    await setBikeState(bike, 'stolen');

    const device = await listener.connectTracker(tracker);

    expect(await device.endConnection()).toHaveLength(0);
  });

  it('ignores a confirmation', async () => {
    const { tracker, bike } = await createTestBike(server);
    await setBikeState(bike, 'stolen');
    const device = await listener.connectTracker(tracker);

    device.confirmCommand(STOLEN_COMMAND);

    expect(await triggerCommand(device)).toBe(STOLEN_COMMAND);
  });
});

describe('an unconfirmed command', () => {
  it('is repeated at the next frame', async () => {
    const { device } = await createBikeWithPendingCommand();

    expect(await triggerCommand(device)).toBe(STOLEN_COMMAND);
  });

  it('is repeated after a response that is not a confirmation', async () => {
    const { device } = await createBikeWithPendingCommand();

    device.sendBytes(encodeResponseFrame('Unknown command'));

    expect(await triggerCommand(device)).toBe(STOLEN_COMMAND);
  });

  it('is repeated by the listener that has the next connection', async () => {
    const { tracker } = await createBikeWithPendingCommand();

    const nextDevice = await otherListener.connectTracker(tracker);

    expect(await triggerCommand(nextDevice)).toBe(STOLEN_COMMAND);
  });

  it('is repeated once for frames that arrive together', async () => {
    const { device } = await createBikeWithPendingCommand();

    device.sendBytes(encodeRecordFrame(RECORDS), encodeRecordFrame(RECORDS));

    expect(await device.readAcknowledgement()).toBe(1);
    expect(await device.readAcknowledgement()).toBe(1);
    expect(await device.readCommand()).toBe(STOLEN_COMMAND);
    expect(await device.endConnection()).toHaveLength(0);
  });

  it('is not repeated at a keep-alive', async () => {
    const { device } = await createBikeWithPendingCommand();

    device.sendBytes(KEEP_ALIVE);

    expect(await device.endConnection()).toHaveLength(0);
  });

  it('is reverted after recovery, because the tracker may have applied it', async () => {
    const { tracker, bike } = await createBikeWithPendingCommand();

    await setBikeState(bike, 'active');
    const nextDevice = await otherListener.connectTracker(tracker);

    expect(await triggerCommand(nextDevice)).toBe(NORMAL_COMMAND);
  });

  it('is not confirmed by the response to an earlier command', async () => {
    const { bike, device } = await createBikeWithPendingCommand();
    await setBikeState(bike, 'active');
    await triggerCommand(device);

    device.confirmCommand(STOLEN_COMMAND);

    expect(await triggerCommand(device)).toBe(NORMAL_COMMAND);
  });
});

describe('a confirmed command', () => {
  it('is not repeated on the same connection', async () => {
    const { device } = await createBikeWithPendingCommand();

    device.confirmCommand(STOLEN_COMMAND);

    await expectNoCommandAfterFrame(device);
  });

  it('is not repeated by another listener', async () => {
    const { tracker, device } = await createBikeWithPendingCommand();

    device.confirmCommand(STOLEN_COMMAND);
    await device.endConnection();

    await expectNoCommandAfterFrame(
      await otherListener.connectTracker(tracker)
    );
  });

  it('is reverted after recovery', async () => {
    const { bike, device } = await createBikeWithPendingCommand();
    device.confirmCommand(STOLEN_COMMAND);

    await setBikeState(bike, 'active');

    expect(await triggerCommand(device)).toBe(NORMAL_COMMAND);
  });

  it('is sent again to a replacement device with another IMEI', async () => {
    const { tracker, device } = await createBikeWithPendingCommand();
    device.confirmCommand(STOLEN_COMMAND);
    await device.endConnection();

    const nextDevice = await listener.connectTracker(
      await replaceImei(server, tracker)
    );

    expect(await triggerCommand(nextDevice)).toBe(STOLEN_COMMAND);
  });
});
