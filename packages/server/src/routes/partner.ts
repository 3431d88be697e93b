import {
  PageQuerySchema,
  PartnerCaseListQuerySchema,
  PartnerCaseUpdateRequestSchema,
} from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { requirePartnerKey } from '../middleware/partnerAuthentication';
import {
  getPartnerCase,
  listCasePositions,
  listPartnerCases,
  updateCaseStatus,
} from '../services/cases/partnerCases';
import { parseInput } from '../services/validation';

export function createPartnerRouter(dependencies: ServerDependencies): Router {
  const { config, pool } = dependencies;
  const router = Router();
  router.use('/partner', requirePartnerKey(config.PARTNER_API_KEY));

  router.get('/partner/cases', async (request, response) => {
    const query = parseInput(PartnerCaseListQuerySchema, request.query);
    response.json(await listPartnerCases(pool, query));
  });

  router.get('/partner/cases/:id', async (request, response) => {
    response.json(await getPartnerCase(pool, request.params.id));
  });

  router.patch('/partner/cases/:id', async (request, response) => {
    const body = parseInput(PartnerCaseUpdateRequestSchema, request.body);
    response.json(
      await updateCaseStatus(dependencies, request.params.id, body)
    );
  });

  router.get('/partner/cases/:id/positions', async (request, response) => {
    const query = parseInput(PageQuerySchema, request.query);
    response.json(await listCasePositions(pool, request.params.id, query));
  });

  return router;
}
