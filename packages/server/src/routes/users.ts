import { UpdateUserRequestSchema } from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import { deleteAccount } from '../services/users/accountDeletion';
import { getUser, updateUser } from '../services/users/userQueries';
import { parseInput } from '../services/validation';

export function createUserRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get('/me', async (_request, response) => {
    const { userId } = getSession(response);
    response.json(await getUser(dependencies.pool, userId));
  });

  router.patch('/me', async (request, response) => {
    const { userId } = getSession(response);
    const changes = parseInput(UpdateUserRequestSchema, request.body);
    response.json(await updateUser(dependencies.pool, userId, changes));
  });

  router.delete('/me', async (_request, response) => {
    const { userId } = getSession(response);
    await deleteAccount(dependencies, userId);
    response.sendStatus(204);
  });

  return router;
}
