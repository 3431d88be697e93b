// This router runs ahead of the Express app, so `request` and `response` have only Node's methods.

import type { IncomingMessage } from 'node:http';
import { promisify } from 'node:util';
import { Router } from 'express';
import type { Logger } from 'pino';
import { getBearerToken } from '../middleware/authentication';
import { createErrorHandler } from '../middleware/errorHandler';
import { parseJsonBody } from '../middleware/jsonBody';
import { sendJson } from '../middleware/jsonResponse';
import type { ReportIngestor } from '../services/tracking/reportIngestor';

const MAX_REPORT_BYTE_COUNT = 1024 * 1024;

const readJsonBody = promisify(parseJsonBody(MAX_REPORT_BYTE_COUNT));

/** Returns the most that the body parser will buffer. */
function getMaxBodyByteCount(request: IncomingMessage): number {
  const { headers } = request;
  if (headers['content-encoding']) {
    return MAX_REPORT_BYTE_COUNT;
  }
  if (headers['transfer-encoding']) {
    return request.complete ? request.readableLength : MAX_REPORT_BYTE_COUNT;
  }
  return Math.min(
    Number(headers['content-length'] ?? 0),
    MAX_REPORT_BYTE_COUNT
  );
}

export function createTrackerReportRouter(
  ingestor: ReportIngestor,
  logger: Logger
): Router {
  const { capacity } = ingestor;
  const router = Router();

  // Reads the body last, so that a refused report is never buffered.
  router.post('/tracker/reports', (request, response) =>
    capacity.reserveReport(async () => {
      const secret = getBearerToken(request);
      const trackerId = await ingestor.authenticateTracker(secret);
      const byteCount = getMaxBodyByteCount(request);
      await capacity.reserveBytes(trackerId, byteCount, async () => {
        await readJsonBody(request, response);
        const result = await ingestor.submitReport(trackerId, request.body);
        sendJson(response, 200, result);
      });
    })
  );
  router.use(createErrorHandler(logger));

  return router;
}
