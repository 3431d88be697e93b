import { afterAll, describe, expect, it } from 'vitest';
import {
  ALL_ALERTS_ENABLED,
  HOME_GEOFENCE,
} from '../../../test/alertFactories';
import { listExpressRoutes } from '../../../test/expressRoutes';
import { createTestOwner, ORIGIN } from '../../../test/factories';
import { createOwnerWithAllRecords } from '../../../test/ownerFixture';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);

// `:id` stands for the id of `record`, in the path, the query or the body.
const ROUTES = [
  ['PATCH /bikes/:id', 'bike', { nickname: 'Red bike' }],
  ['POST /bikes/:id/unpair', 'bike'],
  ['GET /bikes/:id/positions/latest', 'bike'],
  ['GET /bikes/:id/geofences', 'bike'],
  ['POST /bikes/:id/geofences', 'bike', HOME_GEOFENCE],
  ['PUT /geofences/:id', 'geofence', HOME_GEOFENCE],
  ['DELETE /geofences/:id', 'geofence'],
  ['GET /bikes/:id/alert-prefs', 'bike'],
  ['PUT /bikes/:id/alert-prefs', 'bike', ALL_ALERTS_ENABLED],
  ['POST /bikes/:id/moved-alert-suppression', 'bike'],
  ['DELETE /bikes/:id/moved-alert-suppression', 'bike'],
  ['GET /rides?bikeId=:id', 'bike'],
  ['GET /rides/:id', 'ride'],
  ['DELETE /rides/:id', 'ride'],
  ['GET /stats?period=week&bikeId=:id', 'bike'],
  ['POST /shares', 'bike', { bikeId: ':id', durationHours: 1 }],
  ['GET /shares?bikeId=:id', 'bike'],
  ['DELETE /shares/:id', 'share'],
  ['POST /policies/quote', 'bike', { bikeId: ':id', level: 'theft' }],
  ['POST /policies/:id/pay', 'policy'],
  ['GET /policies/:id', 'policy'],
  ['POST /cases', 'bike', { bikeId: ':id', kind: 'stolen', ...ORIGIN }],
  ['GET /cases?bikeId=:id', 'bike'],
  ['GET /cases/:id', 'bikeCase'],
  ['PATCH /cases/:id', 'bikeCase', { notes: 'Flat tyre' }],
  ['POST /cases/:id/withdraw', 'bikeCase'],
].map(([route, record, body]) => ({ route, record, body }));

function sendRequest(owner, { route, body }, id) {
  const [method, path] = route.replace(':id', id).split(' ');
  return owner.api[method.toLowerCase()](path).send(
    body?.bikeId ? { ...body, bikeId: id } : body
  );
}

describe('the table of routes', () => {
  it('has every owner route with an id in its path', () => {
    const expectedRoutes = listExpressRoutes(server).filter(
      route => route.includes('/:id') && !route.includes('/partner/')
    );

    expect(ROUTES.map(({ route }) => route)).toEqual(
      expect.arrayContaining(expectedRoutes)
    );
  });
});

describe.each(ROUTES)('$route', row => {
  it('returns 404 to another owner, and not to its own', async () => {
    const records = await createOwnerWithAllRecords(server);
    const { id } = records[row.record];

    const otherOwnerResponse = await sendRequest(
      await createTestOwner(server),
      row,
      id
    );
    const ownerResponse = await sendRequest(records.owner, row, id);

    expect(otherOwnerResponse.status).toBe(404);
    expect(ownerResponse.status).not.toBe(404);
  });

  it('returns 404 for an id that is not a UUID', async () => {
    await sendRequest(await createTestOwner(server), row, 'unknown').expect(
      404
    );
  });
});
