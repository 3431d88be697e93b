import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../services/logger';

/** Uses the route's pattern, because the URL can contain a share token. */
function formatRoute(request: Request): string {
  return `${request.method} ${request.route?.path ?? '(no route)'}`;
}

/** Logs each response's route, status and duration, and no header, URL or body. */
export function createAccessLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
    customSuccessMessage: formatRoute,
    customErrorMessage: formatRoute,
  });
}
