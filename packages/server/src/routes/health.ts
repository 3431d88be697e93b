import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../services/errors';

export function createHealthRouter({ pool }: ServerDependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      throw new ApiError('service_unavailable', 'The database is unavailable', {
        cause: error,
      });
    }
    response.json({ status: 'ok' });
  });

  return router;
}
