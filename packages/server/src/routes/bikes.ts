import {
  PairBikeRequestSchema,
  RenameBikeRequestSchema,
} from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import { listPairedBikes } from '../services/bikes/bikeQueries';
import { renameBike } from '../services/bikes/bikes';
import { pairBike } from '../services/bikes/pairing';
import { unpairBike } from '../services/bikes/unpairing';
import { getLatestPosition } from '../services/tracking/latestPosition';
import { parseInput } from '../services/validation';

export function createBikeRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get('/bikes', async (_request, response) => {
    const { userId } = getSession(response);
    response.json({ items: await listPairedBikes(dependencies.pool, userId) });
  });

  router.post('/bikes/pair', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(PairBikeRequestSchema, request.body);
    response.status(201).json(await pairBike(dependencies, userId, body));
  });

  router.patch('/bikes/:id', async (request, response) => {
    const { userId } = getSession(response);
    const { nickname } = parseInput(RenameBikeRequestSchema, request.body);
    response.json(
      await renameBike(dependencies, userId, request.params.id, nickname)
    );
  });

  router.post('/bikes/:id/unpair', async (request, response) => {
    const { userId } = getSession(response);
    await unpairBike(dependencies, userId, request.params.id);
    response.sendStatus(204);
  });

  router.get('/bikes/:id/positions/latest', async (request, response) => {
    const { userId } = getSession(response);
    response.json(
      await getLatestPosition(dependencies, userId, request.params.id)
    );
  });

  return router;
}
