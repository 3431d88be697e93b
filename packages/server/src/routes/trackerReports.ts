import { promisify } from 'node:util';
import type { TrackerReportResponse } from '@spokewatch/shared';
import type { Request, RequestHandler, Response } from 'express';
import { getBearerToken } from '../middleware/authentication';
import { parseBufferedJsonBody, parseJsonBody } from '../middleware/jsonBody';
import type { ReportIngestor } from '../services/tracking/reportIngestor';

const MAX_REPORT_BYTE_COUNT = 1024 * 1024;

const parseBodyStream = promisify(parseJsonBody(MAX_REPORT_BYTE_COUNT));

async function readJsonBody(
  request: Request,
  response: Response
): Promise<unknown> {
  const bufferedBody = parseBufferedJsonBody(request);
  if (bufferedBody !== null) {
    return bufferedBody;
  }
  await parseBodyStream(request, response);
  return request.body;
}

/** Returns the most that the body parser will buffer. */
function getMaxBodyByteCount(request: Request): number {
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

/** Omits the charset and cache handling of `response.json`, which is a measurable part of a report's cost. */
function sendJson(response: Response, body: TrackerReportResponse): void {
  const text = JSON.stringify(body);
  response.writeHead(200, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(text),
  });
  response.end(text);
}

/** Reads the body last, so that a refused report is never buffered. */
export function createTrackerReportHandler(
  ingestor: ReportIngestor
): RequestHandler {
  const { capacity } = ingestor;
  return (request, response) =>
    capacity.reserveReport(async () => {
      const secret = getBearerToken(request);
      const trackerId = await ingestor.authenticateTracker(secret);
      const byteCount = getMaxBodyByteCount(request);
      await capacity.reserveBytes(trackerId, byteCount, async () => {
        const body = await readJsonBody(request, response);
        sendJson(response, await ingestor.submitReport(trackerId, body));
      });
    });
}
