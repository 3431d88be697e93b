import { QuoteRequestSchema } from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import {
  getRefreshedPolicy,
  payPolicy,
  quotePolicy,
} from '../services/policies/checkout';
import { getPlansByLevel } from '../services/policies/plans';
import { listPolicies } from '../services/policies/policies';
import { parseInput } from '../services/validation';

export function createPolicyRouter(dependencies: ServerDependencies): Router {
  const { config, pool, clock } = dependencies;
  const router = Router();

  router.get('/plans', (_request, response) => {
    response.json({ items: Object.values(getPlansByLevel(config)) });
  });

  router.get('/policies', async (_request, response) => {
    const { userId } = getSession(response);
    response.json({
      items: await listPolicies(pool, userId, clock.getCurrentTime()),
    });
  });

  router.post('/policies/quote', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(QuoteRequestSchema, request.body);
    response.status(201).json(await quotePolicy(dependencies, userId, body));
  });

  router.post('/policies/:id/pay', async (request, response) => {
    const { userId } = getSession(response);
    response.json(await payPolicy(dependencies, userId, request.params.id));
  });

  router.get('/policies/:id', async (request, response) => {
    const { userId } = getSession(response);
    response.json(
      await getRefreshedPolicy(dependencies, userId, request.params.id)
    );
  });

  return router;
}
