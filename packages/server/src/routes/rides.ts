import { RideListQuerySchema } from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import { deleteRide } from '../services/rides/rideDeletion';
import { getRide, listRides } from '../services/rides/rides';
import { parseInput } from '../services/validation';

export function createRideRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get('/rides', async (request, response) => {
    const { userId } = getSession(response);
    const query = parseInput(RideListQuerySchema, request.query);
    response.json(await listRides(dependencies.pool, userId, query));
  });

  router.get('/rides/:id', async (request, response) => {
    const { userId } = getSession(response);
    response.json(await getRide(dependencies.pool, userId, request.params.id));
  });

  router.delete('/rides/:id', async (request, response) => {
    const { userId } = getSession(response);
    await deleteRide(dependencies, userId, request.params.id);
    response.sendStatus(204);
  });

  return router;
}
