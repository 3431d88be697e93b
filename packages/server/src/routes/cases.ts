import {
  BikeFilterQuerySchema,
  CreateCaseRequestSchema,
  UpdateCaseRequestSchema,
} from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import {
  getOwnerCase,
  listCases,
  submitCase,
  updateCaseDetails,
  withdrawCase,
} from '../services/cases/ownerCases';
import { parseInput } from '../services/validation';

export function createCaseRouter(dependencies: ServerDependencies): Router {
  const { pool } = dependencies;
  const router = Router();

  router.post('/cases', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(CreateCaseRequestSchema, request.body);
    const { bikeCase, isCreated } = await submitCase(
      dependencies,
      userId,
      body
    );
    response.status(isCreated ? 201 : 200).json(bikeCase);
  });

  router.get('/cases', async (request, response) => {
    const { userId } = getSession(response);
    const { bikeId } = parseInput(BikeFilterQuerySchema, request.query);
    response.json({ items: await listCases(pool, userId, bikeId) });
  });

  router.get('/cases/:id', async (request, response) => {
    const { userId } = getSession(response);
    response.json(await getOwnerCase(pool, userId, request.params.id));
  });

  router.patch('/cases/:id', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(UpdateCaseRequestSchema, request.body);
    response.json(
      await updateCaseDetails(dependencies, userId, request.params.id, body)
    );
  });

  router.post('/cases/:id/withdraw', async (request, response) => {
    const { userId } = getSession(response);
    response.json(await withdrawCase(dependencies, userId, request.params.id));
  });

  return router;
}
