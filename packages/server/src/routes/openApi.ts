import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { createOpenApiDocument } from '../services/openapi/openApiDocument';

export function createOpenApiRouter({ config }: ServerDependencies): Router {
  const router = Router();
  const document = createOpenApiDocument(config.PUBLIC_BASE_URL);

  router.get('/openapi.json', (_request, response) => {
    response.json(document);
  });

  return router;
}
