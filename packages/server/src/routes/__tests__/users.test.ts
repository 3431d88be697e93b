import { afterAll, describe, expect, it } from 'vitest';
import { createTestOwner } from '../../../test/factories';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);

describe('PATCH /me', () => {
  it('keeps the fields that a request omits', async () => {
    const owner = await createTestOwner(server);

    await owner.api.patch('/me').send({ weightKg: 82.5 }).expect(200);
    await owner.api
      .patch('/me')
      .send({ emailAlertsEnabled: false })
      .expect(200);

    const { body } = await owner.api.get('/me');
    expect(body).toMatchObject({ weightKg: 82.5, emailAlertsEnabled: false });
  });

  it.each([0, 301, '80'])(
    'returns 400 naming weightKg for %j',
    async weightKg => {
      const owner = await createTestOwner(server);

      const { body } = await owner.api
        .patch('/me')
        .send({ weightKg })
        .expect(400);

      expect(body.error.message).toMatch(/^weightKg: /);
    }
  );
});
