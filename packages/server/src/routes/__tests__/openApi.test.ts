import { afterAll, describe, expect, it } from 'vitest';
import { listExpressRoutes } from '../../../test/expressRoutes';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { body: document } = await server.api.get('/openapi.json');
const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    method,
    path: path.replace(/{(\w+)}/g, ':$1'),
    ...operation,
  }))
);

describe('GET /openapi.json', () => {
  it('describes exactly the routes of the Express app', () => {
    const describedRoutes = operations.map(
      ({ method, path }) => `${method.toUpperCase()} ${path}`
    );

    expect(describedRoutes.sort()).toEqual(listExpressRoutes(server));
  });

  it.each([
    ['radiusM', { type: 'integer', minimum: 50, maximum: 5000 }],
    ['name', { type: 'string', minLength: 1, maxLength: 40 }],
  ])("carries the limits of a geofence's %s", (fieldName, expectedSchema) => {
    const { schema } =
      document.paths['/geofences/{id}'].put.requestBody.content[
        'application/json'
      ];

    expect(schema.properties[fieldName]).toMatchObject(expectedSchema);
  });

  it.each(operations)(
    'declares a bearer token for $method $path exactly if the route requires one',
    async ({ method, path, security }) => {
      const response = await server.api[method](path);

      expect(response.status === 401).toBe(security.length > 0);
    }
  );
});
