import { StatisticsQuerySchema } from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import { getStatistics } from '../services/rides/statistics';
import { parseInput } from '../services/validation';

export function createStatisticsRouter(
  dependencies: ServerDependencies
): Router {
  const router = Router();

  router.get('/stats', async (request, response) => {
    const { userId } = getSession(response);
    const query = parseInput(StatisticsQuerySchema, request.query);
    response.json(await getStatistics(dependencies, userId, query));
  });

  return router;
}
