import { DealerQuerySchema } from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { listDealers } from '../services/dealers/dealerQueries';
import { parseInput } from '../services/validation';

export function createDealerRouter({ pool }: ServerDependencies): Router {
  const router = Router();

  router.get('/dealers', async (request, response) => {
    const { town } = parseInput(DealerQuerySchema, request.query);
    response.json({ items: await listDealers(pool, town) });
  });

  return router;
}
