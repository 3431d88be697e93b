import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@spokewatch/shared';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** The same error serves an unknown `id` and another owner's. */
export function createNotFoundError(
  resourceName: string,
  id: string
): ApiError {
  return new ApiError(
    'not_found',
    `${resourceName} with id ${id} was not found`
  );
}

export function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join(', ');
  }
  return error instanceof Error ? error.message : String(error);
}
