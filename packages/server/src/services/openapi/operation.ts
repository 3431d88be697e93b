import type * as v from 'valibot';

export type SecuritySchemeName =
  'sessionToken' | 'trackerSecret' | 'partnerKey';

/** A JSON schema, the media type of another kind of body, or null for no body. */
export type ResponseBody = v.GenericSchema | string | null;

/** One route, as the OpenAPI document describes it. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express's syntax, such as `/bikes/:id`. */
  path: string;
  summary: string;
  query?: v.ObjectSchema<v.ObjectEntries, undefined>;
  body?: v.GenericSchema;
  /** By status. Every operation can also return the error response. */
  responses: Record<number, ResponseBody>;
}

export interface OperationGroup {
  tag: string;
  securityScheme: SecuritySchemeName | null;
  operations: Operation[];
}
