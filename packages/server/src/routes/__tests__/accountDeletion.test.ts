import { afterAll, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/databaseSearch';
import {
  createTestBike,
  createTestOwner,
  requestPairing,
} from '../../../test/factories';
import { createTestCase } from '../../../test/insuranceFactories';
import { createOwnerWithAllRecords } from '../../../test/ownerFixture';
import { fetchRides } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);

describe('DELETE /me', () => {
  it.each([
    ['email', ({ owner }) => owner.email],
    ['user id', ({ owner }) => owner.id],
    ['bike id', ({ bike }) => bike.id],
  ])('leaves the %s in no table', async (_name, selectValue) => {
    const records = await createOwnerWithAllRecords(server, 'stolen');
    await server.api
      .post('/auth/request-code')
      .send({ email: records.owner.email });
    expect(
      await findTablesContaining(server.pool, selectValue(records))
    ).not.toEqual([]);

    await records.owner.api.delete('/me').expect(204);

    expect(
      await findTablesContaining(server.pool, selectValue(records))
    ).toEqual([]);
  });

  it("keeps another owner's data", async () => {
    const { owner, ride } = await createOwnerWithAllRecords(server);
    const { owner: deletedOwner } = await createOwnerWithAllRecords(server);

    await deletedOwner.api.delete('/me');

    expect(await fetchRides(owner)).toEqual([ride]);
  });

  it('lets the tracker be paired again', async () => {
    const { owner, tracker } = await createTestBike(server);

    await owner.api.delete('/me');

    await requestPairing(await createTestOwner(server), tracker).expect(201);
  });

  it('locks the tracker of a stolen bike', async () => {
    const { owner, tracker } = await createTestCase(server, 'stolen');

    await owner.api.delete('/me');

    const { body } = await requestPairing(
      await createTestOwner(server),
      tracker
    );
    expect(body.error.code).toBe('tracker_locked');
  });

  it('enqueues a case.deleted webhook', async () => {
    const { owner, bikeCase } = await createTestCase(server, 'stolen');

    await owner.api.delete('/me');

    const { rows } = await server.pool.query(
      'SELECT payload FROM case_webhooks WHERE case_id = $1',
      [bikeCase.id]
    );
    expect(rows).toContainEqual({ payload: { type: 'case.deleted' } });
  });
});
