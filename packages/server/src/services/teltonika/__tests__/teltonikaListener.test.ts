import { MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import {
  createPosition,
  createTestBike,
  createTestTracker,
  fetchLatestPosition,
} from '../../../../test/factories';
import {
  createRecord,
  encodeFrameHeader,
  encodeImei,
  encodeRecordFrame,
  encodeResponseFrame,
  KEEP_ALIVE,
} from '../../../../test/teltonikaFrames';
import {
  replaceImei,
  startTestListener,
} from '../../../../test/teltonikaTestListener';
import { startTestServer } from '../../../../test/testServer';
import { ApiError } from '../../errors';
import { MAX_TRACKER_BYTE_COUNT } from '../../tracking/ingestCapacity';
import { createReportIngestor } from '../../tracking/reportIngestor';
import { startTeltonikaListener } from '../teltonikaListener';
import {
  CLOSE_TIMEOUT_MS,
  IDLE_TIMEOUT_MS,
  IMEI_TIMEOUT_MS,
} from '../trackerConnection';

const server = await startTestServer();
const { clock } = server;
const ingestor = createReportIngestor(server);
const UNKNOWN_IMEI = '990000000004321';

let listener;
beforeEach(async () => {
  listener = await startTestListener(server, { ingestor });
});
afterEach(async () => {
  await listener.close();
  vi.useRealTimers();
  vi.restoreAllMocks();
});
afterAll(server.stop);

function createRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) =>
    createRecord(createPosition(clock.getTimestamp(-index * SECOND_MS)))
  );
}

function createFrame(recordCount) {
  return encodeRecordFrame(createRecords(recordCount));
}

async function connectNewTracker() {
  return listener.connectTracker(await createTestTracker(server));
}

async function countStoredPositions(bike) {
  const { rowCount } = await server.pool.query(
    'SELECT FROM positions WHERE bike_id = $1',
    [bike.id]
  );
  return rowCount;
}

/** Sends `frames`, and resolves when the first has reached the ingestor. Its commit waits for the returned function. */
function sendWithBlockedCommit(device, ...frames) {
  return new Promise(resolve => {
    vi.spyOn(ingestor, 'submitReport').mockImplementationOnce(
      async (trackerId, body) => {
        await new Promise(unblockCommit => resolve(unblockCommit));
        return ingestor.submitReport(trackerId, body);
      }
    );
    device.sendBytes(...frames);
  });
}

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
}

describe('startTeltonikaListener', () => {
  it('returns null when TELTONIKA_PORT is unset', async () => {
    expect(await startTeltonikaListener(server, ingestor)).toBeNull();
  });
});

describe('authentication', () => {
  it('answers 01 to an imported IMEI', async () => {
    const { imei } = await createTestTracker(server);
    const device = listener.openConnection();

    device.sendBytes(encodeImei(imei));

    expect(await device.endConnection()).toEqual(Buffer.of(1));
  });

  it.each([UNKNOWN_IMEI, '12345', '\0'.repeat(15)])(
    'answers 00 to the IMEI %j and closes the connection',
    async imei => {
      const device = listener.openConnection();

      device.sendBytes(encodeImei(imei), createFrame(1));

      expect(await device.waitForClose()).toEqual(Buffer.of(0));
    }
  );

  it('logs only the last digits of an unknown IMEI', async () => {
    const device = listener.openConnection();

    await device.sendImei(UNKNOWN_IMEI);
    await device.waitForClose();

    expect(server.logLines.at(-1)).toContain('ends in 4321');
    expect(server.logLines.at(-1)).not.toContain(UNKNOWN_IMEI);
  });

  it('closes the connection without an answer when the IMEI query fails', async () => {
    const { imei } = await createTestTracker(server);
    vi.spyOn(server.pool, 'query').mockRejectedValue(
      new Error('Connection terminated')
    );
    const device = listener.openConnection();

    device.sendBytes(encodeImei(imei));

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('closes a connection from outside TELTONIKA_ALLOWED_CIDRS without an answer', async () => {
    const { imei } = await createTestTracker(server);
    const restrictedListener = await startTestListener(server, {
      allowedCidrs: ['127.0.0.2/32'],
    });
    onTestFinished(restrictedListener.close);
    const device = restrictedListener.openConnection();

    device.sendBytes(encodeImei(imei));

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('stops accepting frames 15 minutes after an import has replaced the IMEI', async () => {
    const tracker = await createTestTracker(server);
    const device = await listener.connectTracker(tracker);

    await replaceImei(server, tracker);
    clock.advanceTime(15 * MINUTE_MS);
    device.sendBytes(createFrame(1));

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('still accepts frames after 15 minutes if the IMEI is unchanged', async () => {
    const device = await connectNewTracker();

    clock.advanceTime(15 * MINUTE_MS);

    expect(await device.sendRecords(createRecords(1))).toBe(1);
  });

  it("keeps only a tracker's newest connection", async () => {
    const tracker = await createTestTracker(server);
    const firstDevice = await listener.connectTracker(tracker);

    const secondDevice = await listener.connectTracker(tracker);
    await firstDevice.waitForClose();
    const thirdDevice = await listener.connectTracker(tracker);
    await secondDevice.waitForClose();

    expect(await thirdDevice.sendRecords(createRecords(1))).toBe(1);
  });
});

describe('frames', () => {
  it.each(['8', '8E'])(
    'makes a Codec %s record the latest position',
    async codecName => {
      const { owner, tracker, bike } = await createTestBike(server);
      const device = await listener.connectTracker(tracker);
      const position = {
        ts: clock.getTimestamp(-123),
        lat: -33.4512345,
        lon: -70.6654321,
        speedKmh: 21,
        moving: true,
      };

      await device.sendRecords([createRecord(position)], codecName);

      expect((await fetchLatestPosition(owner, bike)).position).toMatchObject(
        position
      );
    }
  );

  it('has committed every record when it acknowledges them', async () => {
    const { tracker, bike } = await createTestBike(server);
    const device = await listener.connectTracker(tracker);

    expect(await device.sendRecords(createRecords(255))).toBe(255);
    expect(await countStoredPositions(bike)).toBe(255);
  });

  it('includes skipped records in the acknowledged count', async () => {
    const device = await connectNewTracker();
    const [record] = createRecords(1);

    const recordCount = await device.sendRecords([
      record,
      { ...record, satelliteCount: 0 },
      { ...record, timestampMs: 0 },
      { ...record, timestampMs: 2 ** 63 },
    ]);

    expect(recordCount).toBe(4);
  });

  it('counts a record without a fix as a report', async () => {
    const { owner, tracker, bike } = await createTestBike(server);
    const device = await listener.connectTracker(tracker);
    const [record] = createRecords(1);

    await device.sendRecords([{ ...record, satelliteCount: 0 }]);

    expect(await fetchLatestPosition(owner, bike)).toEqual({
      position: null,
      lastReportAt: clock.getTimestamp(),
      trackerOnline: true,
    });
  });

  it('stores a resent frame once', async () => {
    const { tracker, bike } = await createTestBike(server);
    const device = await listener.connectTracker(tracker);

    await device.sendRecords(createRecords(3));
    await device.sendRecords(createRecords(3));

    expect(await countStoredPositions(bike)).toBe(3);
  });

  it('answers joined messages in order', async () => {
    const { imei } = await createTestTracker(server);
    const device = listener.openConnection();

    device.sendBytes(encodeImei(imei), createFrame(200), createFrame(1));

    expect(await device.endConnection()).toEqual(
      Buffer.of(1, 0, 0, 0, 200, 0, 0, 0, 1)
    );
  });

  it('acknowledges a frame that is split across two reads', async () => {
    const device = await connectNewTracker();
    const frame = createFrame(2);
    device.sendBytes(createFrame(1), frame.subarray(0, 20));
    await device.readAcknowledgement();

    device.sendBytes(frame.subarray(20));

    expect(await device.readAcknowledgement()).toBe(2);
  });

  it.each([
    ['a keep-alive', KEEP_ALIVE],
    ['a Codec 12 frame', encodeResponseFrame('\x01\x03\xff')],
  ])('sends no answer to %s', async (_, bytes) => {
    const device = await connectNewTracker();

    device.sendBytes(bytes, createFrame(1));

    expect(await device.endConnection()).toEqual(Buffer.of(0, 0, 0, 1));
  });
});

describe.each([
  [
    'a bad CRC',
    Buffer.concat([createFrame(1).subarray(0, -4), Buffer.alloc(4)]),
  ],
  ['an oversized frame', encodeFrameHeader(0xffff_ffff)],
])('%s', (_, invalidBytes) => {
  it('closes the connection after the preceding frame is acknowledged', async () => {
    const device = await connectNewTracker();

    device.sendBytes(createFrame(2), invalidBytes, createFrame(3));

    expect(await device.waitForClose()).toEqual(Buffer.of(0, 0, 0, 2));
  });

  it('leaves other connections open', async () => {
    const device = await connectNewTracker();
    const otherDevice = await connectNewTracker();

    device.sendBytes(invalidBytes);
    await device.waitForClose();

    expect(await otherDevice.sendRecords(createRecords(1))).toBe(1);
  });
});

describe('failures', () => {
  it.each([
    new Error('Connection terminated'),
    new ApiError('rate_limited', 'Rate limit was exceeded'),
  ])(
    'acknowledges neither a frame rejected with "%s" nor the next one',
    async error => {
      const device = await connectNewTracker();
      vi.spyOn(ingestor, 'submitReport').mockRejectedValueOnce(error);

      device.sendBytes(createFrame(1), createFrame(1));

      expect(await device.waitForClose()).toHaveLength(0);
    }
  );

  it('does not acknowledge a frame that exceeds the ingest capacity', async () => {
    const { tracker, bike } = await createTestBike(server);
    const device = await listener.connectTracker(tracker);
    ingestor.capacity.reserveBytes(
      bike.trackerId,
      MAX_TRACKER_BYTE_COUNT,
      () => new Promise(() => {})
    );

    device.sendBytes(createFrame(1));

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('accepts a resend from a tracker that reset its connection during a commit', async () => {
    const tracker = await createTestTracker(server);
    const device = await listener.connectTracker(tracker);
    const unblockCommit = await sendWithBlockedCommit(device, createFrame(1));

    device.socket.resetAndDestroy();
    const nextDevice = await listener.connectTracker(tracker);
    unblockCommit();

    expect(await nextDevice.sendRecords(createRecords(1))).toBe(1);
  });
});

describe('timeouts', () => {
  beforeEach(useFakeTimeouts);

  /** Makes a round trip on a new connection, by the end of which the listener has read all earlier input. */
  async function waitForListener() {
    await listener.openConnection().sendImei(UNKNOWN_IMEI);
  }

  it('closes a connection that sends only keep-alives after IMEI_TIMEOUT_MS', async () => {
    const device = listener.openConnection();
    await waitForListener();
    vi.advanceTimersByTime(IMEI_TIMEOUT_MS - 1);
    device.sendBytes(KEEP_ALIVE);
    await waitForListener();

    vi.advanceTimersByTime(1);

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('closes a connection that is idle for IDLE_TIMEOUT_MS', async () => {
    const device = await connectNewTracker();

    vi.advanceTimersByTime(IDLE_TIMEOUT_MS);

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('restarts the idle timeout at a keep-alive', async () => {
    const device = await connectNewTracker();
    vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    device.sendBytes(KEEP_ALIVE);
    await waitForListener();

    vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

    expect(await device.sendRecords(createRecords(1))).toBe(1);
  });
});

describe('close', () => {
  it('closes an idle connection', async () => {
    const device = await connectNewTracker();

    await listener.close();

    expect(await device.waitForClose()).toHaveLength(0);
  });

  it('acknowledges the frame in progress and no later one', async () => {
    const device = await connectNewTracker();
    const unblockCommit = await sendWithBlockedCommit(
      device,
      createFrame(2),
      createFrame(3)
    );

    const listenerClosed = listener.close();
    unblockCommit();
    await listenerClosed;

    expect(await device.waitForClose()).toEqual(Buffer.of(0, 0, 0, 2));
  });

  it('closes a connection whose frame is not committed within CLOSE_TIMEOUT_MS', async () => {
    useFakeTimeouts();
    const device = await connectNewTracker();
    const unblockCommit = await sendWithBlockedCommit(device, createFrame(1));

    const listenerClosed = listener.close();
    vi.advanceTimersByTime(CLOSE_TIMEOUT_MS);
    unblockCommit();
    await listenerClosed;

    expect(await device.waitForClose()).toHaveLength(0);
  });
});
