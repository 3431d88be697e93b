import * as v from 'valibot';
import { ApiError, createNotFoundError } from './errors';

const MAX_MESSAGE_LENGTH = 300;
const UuidSchema = v.pipe(v.string(), v.uuid());

/** Validates a request's body or query. Throws `invalid_input` with the name of the first invalid field. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown
): Output {
  // valibot's object schema accepts an array, and would read it as an object with no fields.
  if (Array.isArray(input)) {
    throw new ApiError(
      'invalid_input',
      'body must be a JSON object, received an array'
    );
  }
  // Express leaves `request.body` undefined when the request has none.
  const result = v.safeParse(schema, input ?? {}, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const message = `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`;
  throw new ApiError('invalid_input', message.slice(0, MAX_MESSAGE_LENGTH));
}

export function isUuid(value: string): boolean {
  return v.is(UuidSchema, value);
}

/** Ids are opaque to clients, so an `id` that is not a UUID is unknown rather than invalid. */
export function assertResourceId(resourceName: string, id: string): void {
  if (!isUuid(id)) {
    throw createNotFoundError(resourceName, id);
  }
}
