import { type RequestHandler, Router } from 'express';
import { getBearerToken } from '../middleware/authentication';
import { parseJsonBody } from '../middleware/jsonBody';
import type { ReportIngestor } from '../services/tracking/reportIngestor';

const MAX_REPORT_SIZE = '1mb';

export function createTrackerReportRouter(ingestor: ReportIngestor): Router {
  const router = Router();

  const requireTracker: RequestHandler = async (request, response, next) => {
    response.locals.trackerId = await ingestor.authenticateTracker(
      getBearerToken(request)
    );
    next();
  };

  router.post(
    '/tracker/reports',
    requireTracker,
    parseJsonBody(MAX_REPORT_SIZE),
    async (request, response) => {
      response.json(
        await ingestor.submitReport(response.locals.trackerId, request.body)
      );
    }
  );

  return router;
}
