import { GeofenceRequestSchema } from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import {
  createGeofence,
  listGeofences,
  removeGeofence,
  replaceGeofence,
} from '../services/geofences/geofences';
import { parseInput } from '../services/validation';

export function createGeofenceRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get('/bikes/:id/geofences', async (request, response) => {
    const { userId } = getSession(response);
    response.json({
      items: await listGeofences(dependencies, userId, request.params.id),
    });
  });

  router.post('/bikes/:id/geofences', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(GeofenceRequestSchema, request.body);
    response
      .status(201)
      .json(
        await createGeofence(dependencies, userId, request.params.id, body)
      );
  });

  router.put('/geofences/:id', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(GeofenceRequestSchema, request.body);
    response.json(
      await replaceGeofence(dependencies, userId, request.params.id, body)
    );
  });

  router.delete('/geofences/:id', async (request, response) => {
    const { userId } = getSession(response);
    await removeGeofence(dependencies, userId, request.params.id);
    response.sendStatus(204);
  });

  return router;
}
