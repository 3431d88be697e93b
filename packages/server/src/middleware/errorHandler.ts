// Converts every error to the API's error response.

import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailableError } from '../services/db/databaseErrors';
import { ApiError } from '../services/errors';
import { sendJson } from './jsonResponse';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** Express and its body parser mark the errors that a client caused with a 4xx `status`. */
function isClientError(
  error: unknown
): error is Error & { status: number; limit?: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) >= 400 &&
    Number(error.status) < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isClientError(error)) {
    return error.status === 413
      ? new ApiError(
          'payload_too_large',
          `body must be at most ${error.limit} bytes`
        )
      : new ApiError(
          'invalid_input',
          `The request URL or body is malformed: ${error.message}`
        );
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable', {
      cause: error,
    });
  }
  return new ApiError('internal_error', 'An unexpected error occurred', {
    cause: error,
  });
}

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError(
    'not_found',
    `No route matches ${request.method} ${request.path}`
  );
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const { status, code, message, cause, retryAfterSeconds } =
      convertToApiError(error);
    if (cause !== undefined) {
      logger.error({ err: cause }, message);
    }
    if (response.headersSent) {
      next(error);
      return;
    }
    if (status === 429 || status === 503) {
      response.setHeader(
        'Retry-After',
        String(retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS)
      );
    }
    if (status === 401) {
      response.setHeader('WWW-Authenticate', 'Bearer');
    }
    sendJson(response, status, { error: { code, message } });
  };
}
