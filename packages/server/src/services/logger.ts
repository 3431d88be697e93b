import { type DestinationStream, type Logger, pino } from 'pino';

/** Keeps the fields of `error` that hold no request data. pg's `detail`, for one, repeats row values. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
