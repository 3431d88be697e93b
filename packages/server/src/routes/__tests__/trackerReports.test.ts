import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@spokewatch/shared';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createPosition,
  createTestBike,
  fetchLatestPosition,
  sendConcurrently,
} from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { clock } = server;
afterAll(server.stop);

async function listStoredPositions(bike) {
  const { rows } = await server.pool.query(
    'SELECT ts, lat FROM positions WHERE bike_id = $1 ORDER BY ts',
    [bike.id]
  );
  return rows;
}

function createBacklog(positionCount) {
  return Array.from({ length: positionCount }, (_, index) =>
    createPosition(clock.getTimestamp(-index * SECOND_MS))
  );
}

/** Sends the headers and `body` in one write, and returns the status. */
async function sendRawReport(tracker, body, headers = {}) {
  const request = createRequest(`${server.url}/tracker/reports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${tracker.secret}`, ...headers },
  });
  const [response] = await once(request.end(body), 'response');
  return response.resume().statusCode;
}

describe('POST /tracker/reports', () => {
  it('makes the position the latest one', async () => {
    const { owner, tracker, bike } = await createTestBike(server);
    const position = createPosition(clock.getTimestamp(-123), {
      speedKmh: 21.5,
      batteryPct: 80,
      accuracyM: 8,
    });

    await tracker.sendPositions(position);

    expect((await fetchLatestPosition(owner, bike)).position).toEqual({
      ...position,
      bikeId: bike.id,
    });
  });

  it('responds with the counts and the reporting intervals', async () => {
    const { tracker } = await createTestBike(server);

    const { body } = await tracker.sendReport({
      positions: createBacklog(2),
      events: [{ ts: clock.getTimestamp(), type: 'fall' }],
    });

    expect(body).toEqual({
      acceptedCount: 3,
      skippedCount: 0,
      movingIntervalSeconds: 10,
      parkedIntervalSeconds: 600,
    });
  });

  it('returns 401 for an unknown secret', async () => {
    await server
      .createApiClient('unknown')
      .post('/tracker/reports')
      .send({})
      .expect(401);
  });

  it.each([
    ['at 0,0', { lat: 0, lon: 0 }],
    ['with lat out of range', { lat: 91 }],
    ['with a negative speedKmh', { speedKmh: -1 }],
    ['with batteryPct out of range', { batteryPct: 101 }],
    ['with a string for lon', { lon: '5.12' }],
    ['with a malformed ts', { ts: 'yesterday' }],
    ['dated 30 February', { ts: '2026-02-30T12:00:00Z' }],
    ['over 5 minutes ahead', { ts: clock.getTimestamp(5 * MINUTE_MS + 1) }],
    ['over 400 days old', { ts: clock.getTimestamp(-400 * DAY_MS - 1) }],
  ])(
    'skips a position %s and accepts the rest',
    async (_description, fields) => {
      const { tracker } = await createTestBike(server);
      const [firstPosition, secondPosition] = createBacklog(2);

      const { body } = await tracker.sendPositions(
        { ...firstPosition, ...fields },
        secondPosition
      );

      expect(body).toMatchObject({ acceptedCount: 1, skippedCount: 1 });
    }
  );

  it('skips an event dated 30 February', async () => {
    const { tracker } = await createTestBike(server);

    const { body } = await tracker.sendReport({
      events: [{ ts: '2026-02-30T12:00:00Z', type: 'fall' }],
    });

    expect(body).toMatchObject({ acceptedCount: 0, skippedCount: 1 });
  });

  it.each([
    '2027-01-08T12:30:01.005+01:00',
    '2027-01-08T12:30:01.005+0100',
    '2027-01-08T12:30:01.005+01',
    '2027-01-08T11:30:01.005000Z',
  ])('reads the ts %s', async ts => {
    const { owner, tracker, bike } = await createTestBike(server);

    await tracker.sendPositions(createPosition(ts));

    expect((await fetchLatestPosition(owner, bike)).position?.ts).toBe(
      '2027-01-08T11:30:01.005Z'
    );
  });

  it('skips items that are not objects', async () => {
    const { tracker } = await createTestBike(server);

    const { body } = await tracker.sendReport({
      positions: [null, 7],
      events: ['fall'],
    });

    expect(body).toMatchObject({ acceptedCount: 0, skippedCount: 3 });
  });

  it('keeps the first position stored for a timestamp', async () => {
    const { tracker, bike } = await createTestBike(server);
    const position = createPosition(clock.getTimestamp(-1));

    await tracker.sendPositions(position, { ...position, lat: 10 });
    await tracker.sendPositions({ ...position, lat: 20 });

    expect(await listStoredPositions(bike)).toEqual([
      { ts: position.ts, lat: position.lat },
    ]);
  });

  it('stores a late position without moving the marker', async () => {
    const { owner, tracker, bike } = await createTestBike(server);
    const [newerPosition, olderPosition] = createBacklog(2);
    await tracker.sendPositions(newerPosition);

    await tracker.sendPositions(olderPosition);

    expect(await listStoredPositions(bike)).toHaveLength(2);
    expect((await fetchLatestPosition(owner, bike)).position.ts).toBe(
      newerPosition.ts
    );
  });

  it('updates lastReportAt for a report with no items', async () => {
    const { owner, tracker, bike } = await createTestBike(server);

    await tracker.sendReport({}).expect(200);

    expect((await fetchLatestPosition(owner, bike)).lastReportAt).toBe(
      clock.getTimestamp()
    );
  });

  it('stores a report that has no JSON Content-Type', async () => {
    const { tracker, bike } = await createTestBike(server);

    await tracker
      .sendReport(JSON.stringify({ positions: createBacklog(1) }))
      .type('text');

    expect(await listStoredPositions(bike)).toHaveLength(1);
  });

  it('stores a report that offers an upgrade to h2c', async () => {
    const { tracker, bike } = await createTestBike(server);

    await tracker
      .sendReport({ positions: createBacklog(1) })
      .set({ Connection: 'Upgrade', Upgrade: 'h2c' })
      .expect(200);

    expect(await listStoredPositions(bike)).toHaveLength(1);
  });

  it('returns 400 for a body that is an array', async () => {
    const { tracker } = await createTestBike(server);

    await tracker.sendReport(createBacklog(1)).expect(400);
  });

  it.each([
    [1000, 200],
    [1001, 413],
  ])('for %i items, returns %i', async (positionCount, expectedStatus) => {
    const { tracker } = await createTestBike(server);

    await tracker
      .sendReport({ positions: createBacklog(positionCount) })
      .expect(expectedStatus);
  });

  it('does not count small chunked reports as 1 MB each', async () => {
    const { tracker } = await createTestBike(server);

    const statuses = await sendConcurrently(20, () =>
      sendRawReport(tracker, '{}', { 'Transfer-Encoding': 'chunked' })
    );

    expect(statuses).toEqual(Array(20).fill(200));
  });

  it.each(['{"positions": [', 'null', '7'])(
    'returns 400 for the body %s',
    async body => {
      const { tracker } = await createTestBike(server);

      expect(await sendRawReport(tracker, body)).toBe(400);
    }
  );

  it('returns 413 for a body over 1 MB', async () => {
    const { tracker } = await createTestBike(server);

    expect(await sendRawReport(tracker, '{}'.padEnd(1024 * 1024 + 1))).toBe(
      413
    );
  });

  it.each([
    ['gzip', gzipSync, { 'Content-Encoding': 'gzip' }],
    ['a byte order mark', text => `\uFEFF${text}`, {}],
  ])('stores a report with %s', async (_name, encodeBody, headers) => {
    const { tracker, bike } = await createTestBike(server);
    const text = JSON.stringify({ positions: createBacklog(1) });

    await sendRawReport(tracker, encodeBody(text), headers);

    expect(await listStoredPositions(bike)).toHaveLength(1);
  });

  it('stores concurrent reports under their own bikes', async () => {
    const fleet = await sendConcurrently(5, () => createTestBike(server));

    await Promise.all(
      fleet.flatMap(({ tracker }, index) =>
        createBacklog(index + 1).map(position =>
          tracker.sendPositions(position)
        )
      )
    );

    const storedPositions = await Promise.all(
      fleet.map(({ bike }) => listStoredPositions(bike))
    );
    expect(storedPositions.map(positions => positions.length)).toEqual([
      1, 2, 3, 4, 5,
    ]);
  });
});
