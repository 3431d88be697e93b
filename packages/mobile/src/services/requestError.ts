import { type ErrorCode, ErrorResponseSchema } from '@spokewatch/shared';
import { isAxiosError } from 'axios';
import * as v from 'valibot';

/** The API's codes, and those of failures with no usable response. */
export type RequestErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'invalid_response';

// axios reports a timeout with either code, depending on its adapter.
const AXIOS_TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const SERVER_FAILURE_CODES: RequestErrorCode[] = [
  'network_error',
  'timeout',
  'invalid_response',
  'internal_error',
  'service_unavailable',
];

export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Returns whether `error` means that no working server answered, as opposed to a refusal. */
export function isServerFailure(error: RequestError): boolean {
  return SERVER_FAILURE_CODES.includes(error.code);
}

export function convertToRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    return new RequestError('invalid_response', String(error));
  }
  if (!error.response) {
    const isTimeout = AXIOS_TIMEOUT_CODES.includes(error.code ?? '');
    return new RequestError(
      isTimeout ? 'timeout' : 'network_error',
      error.message
    );
  }
  const body = v.safeParse(ErrorResponseSchema, error.response.data);
  return body.success
    ? new RequestError(
        body.output.error.code as ErrorCode,
        body.output.error.message
      )
    : new RequestError('invalid_response', error.message);
}
