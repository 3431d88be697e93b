import {
  BikeFilterQuerySchema,
  CreateShareRequestSchema,
} from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import {
  createShare,
  listShares,
  revokeShare,
} from '../services/shares/shares';
import { parseInput } from '../services/validation';

export function createShareRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post('/shares', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(CreateShareRequestSchema, request.body);
    response.status(201).json(await createShare(dependencies, userId, body));
  });

  router.get('/shares', async (request, response) => {
    const { userId } = getSession(response);
    const { bikeId } = parseInput(BikeFilterQuerySchema, request.query);
    response.json({ items: await listShares(dependencies, userId, bikeId) });
  });

  router.delete('/shares/:id', async (request, response) => {
    const { userId } = getSession(response);
    await revokeShare(dependencies, userId, request.params.id);
    response.sendStatus(204);
  });

  return router;
}
