import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/testServer';
import { importDealers } from '../dealerImport';
import { listDealers } from '../dealerQueries';

const HEADER = 'name,city,lat,lon,opensAt,address,phone';
const ROW = 'De Spaak,Utrecht,52.09,5.12,09:00,Biltstraat 1,030-0000101';
const BRANCH_ROW = 'De Spaak,Utrecht,52.1,5.06,10:00,Brusselplein 2,';

const server = await startTestServer();
const { pool } = server;
afterAll(server.stop);
beforeEach(async () => {
  await pool.query('DELETE FROM dealers');
});

function importRows(...rows) {
  return importDealers(pool, [HEADER, ...rows].join('\n'));
}

describe('importDealers', () => {
  it('reads a file as a spreadsheet saves it', async () => {
    await importDealers(
      pool,
      'Dealers 2027;;;;\r\n;;;;\r\nNAME;City;Lat;Lon;Opens at\r\nDe Spaak;Utrecht;52,09;-5,12;09:00\r\n;;;;\r\n'
    );

    expect(await listDealers(pool)).toMatchObject([
      {
        name: 'De Spaak',
        city: 'Utrecht',
        lat: 52.09,
        lon: -5.12,
        opensAt: '09:00',
        address: null,
        phone: null,
      },
    ]);
  });

  it('changes nothing on a second import', async () => {
    await importRows(ROW, BRANCH_ROW);

    const summary = await importRows(ROW, BRANCH_ROW);

    expect(summary).toEqual({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('stores a dealer once under concurrent imports', async () => {
    await Promise.all([importRows(ROW), importRows(ROW), importRows(ROW)]);

    expect(await listDealers(pool)).toHaveLength(1);
  });

  it('stores a repeated row once', async () => {
    await importRows(ROW, ROW);

    expect(await listDealers(pool)).toHaveLength(1);
  });

  it.each([
    ['opensAt', '09:00', '08:30'],
    ['lat', 52.09, 52.095],
    ['address', 'Biltstraat 1', 'Biltstraat 1a'],
    ['name', 'De Spaak', 'DE SPAAK'],
    ['name', 'De Spaak', 'Dé Spaak'],
    ['city', 'Utrecht', 'Utrecht.'],
  ])(
    'updates the stored dealer when %s changes from %s to %s',
    async (field, oldValue, newValue) => {
      await importRows(ROW);
      const [storedDealer] = await listDealers(pool);

      await importRows(ROW.replace(String(oldValue), String(newValue)));

      expect(await listDealers(pool)).toEqual([
        { ...storedDealer, [field]: newValue },
      ]);
    }
  );

  it('adds a branch with the same name and city', async () => {
    await importRows(ROW);

    await importRows(BRANCH_ROW);

    expect(await listDealers(pool)).toMatchObject([
      { address: 'Biltstraat 1' },
      { address: 'Brusselplein 2' },
    ]);
  });

  it('matches branches without an address by their coordinates', async () => {
    const storedRow = 'De Spaak,Utrecht,52.09,5.12,09:00';
    await importRows(storedRow);

    const summary = await importRows(
      'De Spaak,Utrecht,52.1,5.06,10:00',
      storedRow
    );

    expect(summary).toEqual({
      createdCount: 1,
      updatedCount: 0,
      unchangedCount: 1,
    });
  });

  it('clears the phone when its cell is empty', async () => {
    await importRows(ROW);

    await importRows(ROW.replace('030-0000101', ''));

    expect(await listDealers(pool)).toMatchObject([{ phone: null }]);
  });

  it('keeps the phone when the file has no such column', async () => {
    await importRows(ROW);

    await importDealers(
      pool,
      'name,city,lat,lon,opensAt\nDe Spaak,Utrecht,52.09,5.12,08:30'
    );

    expect(await listDealers(pool)).toMatchObject([
      { opensAt: '08:30', phone: '030-0000101' },
    ]);
  });

  it('imports nothing when one row is invalid', async () => {
    await expect(
      importRows(ROW, 'De Bel,Zeist,north,5.24,09:00')
    ).rejects.toThrow();

    expect(await listDealers(pool)).toEqual([]);
  });

  it.each([
    ['De Bel,,52.08,5.24,09:00', 'column city: must not be empty'],
    [
      'De Bel,Zeist,52.085.300,5.24,09:00',
      'column lat: must be in decimal degrees',
    ],
    [
      'De Bel,Zeist,520853,5.24,09:00',
      'column lat: must be between -90 and 90, received 520853',
    ],
    ['De Bel,Zeist,0,0,09:00', 'column lat: lat and lon must not both be 0'],
    [
      'De Bel,Zeist,52.08,5.24,09:00,,3.13E+10',
      'column phone: must be one phone number',
    ],
    [
      ROW.replace('09:00', '10:00'),
      'column name: De Spaak has different values in row 2',
    ],
    [
      ROW.replace('52.09', '52.1'),
      'column name: De Spaak has different values in row 2',
    ],
  ])('names the row and column for %s', async (row, expectedMessage) => {
    await expect(importRows(ROW, row)).rejects.toThrow(
      `Row 3, ${expectedMessage}`
    );
  });
});
