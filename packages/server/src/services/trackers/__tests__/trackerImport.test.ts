import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../../test/databaseSearch';
import { startTestServer } from '../../../../test/testServer';
import { importTrackers } from '../trackerImport';

const FIRST_SECRET = 'first-secret-0123456789abcdef0123';
const SECOND_SECRET = 'second-secret-0123456789abcdef012';
const IMEI = '356307042441013';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(async () => {
  await server.pool.query('DELETE FROM trackers');
});

function importRows(...rows) {
  return importTrackers(
    server.pool,
    ['frameNumber,trackerCode,secret,imei', ...rows].join('\n')
  );
}

function sendEmptyReport(secret) {
  return server.createApiClient(secret).post('/tracker/reports').send({});
}

describe('importTrackers', () => {
  it('accepts a secret or an imei', async () => {
    const summary = await importRows(
      `F1,C1,${FIRST_SECRET},`,
      `F2,C2,,${IMEI}`
    );

    expect(summary).toEqual({
      createdCount: 2,
      updatedCount: 0,
      unchangedCount: 0,
    });
  });

  it('changes nothing on a second import', async () => {
    await importRows(`F1,C1,${FIRST_SECRET},${IMEI}`);

    const summary = await importRows(`F1,C1,${FIRST_SECRET},${IMEI}`);

    expect(summary).toEqual({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
    });
  });

  it('replaces the secret of a known frame number', async () => {
    await importRows(`F-1,C1,${FIRST_SECRET},`);

    await importRows(`f1,C1,${SECOND_SECRET},`);

    await sendEmptyReport(FIRST_SECRET).expect(401);
    await sendEmptyReport(SECOND_SECRET).expect(200);
  });

  it('keeps the stored secret when the cell is empty', async () => {
    await importRows(`F1,C1,${FIRST_SECRET},`);

    await importRows(`F1,C1,,${IMEI}`);

    await sendEmptyReport(FIRST_SECRET).expect(200);
  });

  it('imports nothing when one row is invalid', async () => {
    await expect(
      importRows(`F1,C1,${FIRST_SECRET},`, 'F2,C2,short,')
    ).rejects.toThrow();

    await sendEmptyReport(FIRST_SECRET).expect(401);
  });

  it.each([
    [
      'F2,C2,short,',
      'Row 3, column secret: must have at least 32 characters, received 5',
    ],
    [`#REF!,C2,,${IMEI}`, 'Row 3, column frameNumber: must contain only'],
    [`"F2\nspare",C2,,${IMEI}`, 'Row 3, column frameNumber: must contain only'],
    [`F2,4.8E+11,,${IMEI}`, 'Row 3, column trackerCode: must contain only'],
    ['F2,C2,,', 'Row 3, column secret: secret or imei must be set'],
    ['F2,C2,,3.56307E+14', 'Row 3, column imei: must have 15 digits'],
    [`F2,,,${IMEI}`, 'Row 3, column trackerCode: must not be empty'],
    [
      `F2,C2,${FIRST_SECRET},`,
      'Row 3, column secret: already belongs to frameNumber F1',
    ],
    [
      `F1,C2,${SECOND_SECRET},`,
      'Row 3, column frameNumber: F1 has different values in row 2',
    ],
  ])('names the row and column for %s', async (row, expectedMessage) => {
    await expect(importRows(`F1,C1,${FIRST_SECRET},`, row)).rejects.toThrow(
      expectedMessage
    );
  });

  it('rejects an imei that a stored tracker has', async () => {
    await importRows(`F1,C1,,${IMEI}`);

    await expect(importRows(`F2,C2,,${IMEI}`)).rejects.toThrow(
      'Row 2, column imei: already belongs to frameNumber F1'
    );
  });

  it('does not store the secret in plain text', async () => {
    await importRows(`F1,C1,${FIRST_SECRET},`);

    expect(await findTablesContaining(server.pool, FIRST_SECRET)).toEqual([]);
  });
});
