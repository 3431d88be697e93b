import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { waitUntilStatementIsBlocked } from '../../../../test/databaseLocks';
import { createTestBike, ORIGIN } from '../../../../test/factories';
import { startTestServer } from '../../../../test/testServer';
import { runInTransaction } from '../../db/transaction';
import { insertPositions } from '../positionQueries';

const server = await startTestServer();
const { pool } = server;
afterAll(server.stop);

const FOREIGN_KEY_VIOLATION = '23503';
const FIX = {
  ...ORIGIN,
  timestampMs: server.clock.nowMs,
  speedKmh: 0,
  moving: false,
  batteryPct: null,
  accuracyM: null,
};

function insertFixes(database, ...bikeIds) {
  return insertPositions(
    database,
    bikeIds.map(bikeId => ({ bikeId, fixes: [FIX] }))
  );
}

function deleteBike(bike) {
  return pool.query('DELETE FROM bikes WHERE id = $1', [bike.id]);
}

async function countPositions(bike) {
  const { rowCount } = await pool.query(
    'SELECT FROM positions WHERE bike_id = $1',
    [bike.id]
  );
  return rowCount;
}

describe('the reference from positions to bikes', () => {
  it('rejects a batch in which one bike is unknown', async () => {
    const { bike } = await createTestBike(server);

    await expect(
      insertFixes(pool, bike.id, randomUUID())
    ).rejects.toMatchObject({ code: FOREIGN_KEY_VIOLATION });
  });

  it('deletes the positions of a deleted bike, and no others', async () => {
    const { bike } = await createTestBike(server);
    const { bike: otherBike } = await createTestBike(server);
    await insertFixes(pool, bike.id, otherBike.id);

    await deleteBike(bike);

    expect(await countPositions(bike)).toBe(0);
    expect(await countPositions(otherBike)).toBe(1);
  });

  it('deletes the positions that are committed during the deletion', async () => {
    const { bike } = await createTestBike(server);
    let deletion;

    await runInTransaction(pool, async client => {
      await insertFixes(client, bike.id);
      deletion = deleteBike(bike);
      await waitUntilStatementIsBlocked(server, 'DELETE FROM bikes');
    });
    await deletion;

    expect(await countPositions(bike)).toBe(0);
  });
});
