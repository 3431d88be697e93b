import {
  AlertPrefRequestSchema,
  MarkAlertsReadRequestSchema,
  MarkAllAlertsReadRequestSchema,
  PageQuerySchema,
} from '@spokewatch/shared';
import { Router } from 'express';
import type { ServerDependencies } from '../dependencies';
import { getSession } from '../middleware/authentication';
import {
  getAlertPref,
  saveAlertPref,
  setMovedAlertSuppression,
} from '../services/alerts/alertPrefs';
import {
  getAlertPage,
  markAlertsRead,
  markAllAlertsRead,
} from '../services/alerts/inbox';
import { parseInput } from '../services/validation';

export function createAlertRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get('/alerts', async (request, response) => {
    const { userId } = getSession(response);
    const query = parseInput(PageQuerySchema, request.query);
    response.json(await getAlertPage(dependencies, userId, query));
  });

  router.post('/alerts/read', async (request, response) => {
    const { userId } = getSession(response);
    const { ids } = parseInput(MarkAlertsReadRequestSchema, request.body);
    await markAlertsRead(dependencies, userId, ids);
    response.sendStatus(204);
  });

  router.post('/alerts/read-all', async (request, response) => {
    const { userId } = getSession(response);
    const body = parseInput(MarkAllAlertsReadRequestSchema, request.body);
    await markAllAlertsRead(dependencies, userId, body.newestAlertId);
    response.sendStatus(204);
  });

  router
    .route('/bikes/:id/alert-prefs')
    .get(async (request, response) => {
      const { userId } = getSession(response);
      response.json(
        await getAlertPref(dependencies, userId, request.params.id)
      );
    })
    .put(async (request, response) => {
      const { userId } = getSession(response);
      const body = parseInput(AlertPrefRequestSchema, request.body);
      response.json(
        await saveAlertPref(dependencies, userId, request.params.id, body)
      );
    });

  router
    .route('/bikes/:id/moved-alert-suppression')
    .post(async (request, response) => {
      const { userId } = getSession(response);
      response.json(
        await setMovedAlertSuppression(
          dependencies,
          userId,
          request.params.id,
          { isSuppressed: true }
        )
      );
    })
    .delete(async (request, response) => {
      const { userId } = getSession(response);
      response.json(
        await setMovedAlertSuppression(
          dependencies,
          userId,
          request.params.id,
          { isSuppressed: false }
        )
      );
    });

  return router;
}
