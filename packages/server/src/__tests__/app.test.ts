import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);

describe('the Express app', () => {
  it('returns 200 from /health while the database answers', async () => {
    await server.api.get('/health').expect(200, { status: 'ok' });
  });

  it('forbids caching of responses', async () => {
    await server.api.get('/health').expect('Cache-Control', 'no-store');
  });

  it('returns not_found for an unknown route', async () => {
    const { body } = await server.api.get('/unknown').expect(404);

    expect(body.error.code).toBe('not_found');
  });

  it('returns invalid_input for malformed JSON', async () => {
    const { body } = await server.api
      .post('/auth/verify')
      .type('json')
      .send('{"email":')
      .expect(400);

    expect(body.error.code).toBe('invalid_input');
  });

  it('names the first missing field of a request with no body', async () => {
    const { body } = await server.api.post('/auth/verify').expect(400);

    expect(body.error.message).toMatch(/^email: /);
  });

  it('returns payload_too_large for a body over 100 kB', async () => {
    const { body } = await server.api
      .post('/auth/verify')
      .send({ email: 'x'.repeat(110_000) })
      .expect(413);

    expect(body.error.code).toBe('payload_too_large');
  });
});
