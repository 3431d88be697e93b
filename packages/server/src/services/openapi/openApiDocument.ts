// Generates the OpenAPI document from the schemas that validate requests and responses.

import { STATUS_CODES } from 'node:http';
import { ErrorResponseSchema } from '@spokewatch/shared';
import {
  type JsonSchema,
  type OverrideActionContext,
  toJsonSchema,
} from '@valibot/to-json-schema';
import * as v from 'valibot';
import { EXTERNAL_OPERATION_GROUPS } from './externalOperations';
import type {
  Operation,
  OperationGroup,
  ResponseBody,
  SecuritySchemeName,
} from './operation';
import { OWNER_OPERATION_GROUPS } from './ownerOperations';

const API_VERSION = '1.0.0';
const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const SECURITY_SCHEMES: Record<SecuritySchemeName, object> = {
  sessionToken: {
    type: 'http',
    scheme: 'bearer',
    description: 'The token from POST /auth/verify',
  },
  trackerSecret: {
    type: 'http',
    scheme: 'bearer',
    description: 'The secret of an imported tracker',
  },
  partnerKey: {
    type: 'http',
    scheme: 'bearer',
    description: 'PARTNER_API_KEY',
  },
};

/** The converter does not know this action. JSON Schema's maxLength counts code points too. */
function convertMaxCodePoints({
  valibotAction,
  jsonSchema,
}: OverrideActionContext): JsonSchema | undefined {
  return valibotAction.type === 'max_code_points' &&
    'requirement' in valibotAction
    ? { ...jsonSchema, maxLength: Number(valibotAction.requirement) }
    : undefined;
}

function convertSchema(schema: v.GenericSchema): JsonSchema {
  // JSON Schema cannot express transforms and custom checks, so these are left out.
  const { $schema, ...jsonSchema } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    errorMode: 'ignore',
    overrideAction: convertMaxCodePoints,
  });
  return jsonSchema;
}

function describeContent(body: v.GenericSchema | string): object {
  return typeof body === 'string'
    ? { [body]: {} }
    : { 'application/json': { schema: convertSchema(body) } };
}

function describeParameters({ path, query }: Operation): object[] {
  const pathParameters = [...path.matchAll(PATH_PARAMETER_PATTERN)].map(
    ([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })
  );
  const queryParameters = Object.entries(query?.entries ?? {}).map(
    ([name, schema]) => ({
      name,
      in: 'query',
      required: !v.is(schema, undefined),
      schema: convertSchema(schema),
    })
  );
  return [...pathParameters, ...queryParameters];
}

function describeResponse(status: string, body: ResponseBody): object {
  return {
    description: STATUS_CODES[status],
    content: body === null ? undefined : describeContent(body),
  };
}

function describeOperation(
  operation: Operation,
  { tag, securityScheme }: OperationGroup
): object {
  const { summary, body, responses } = operation;
  return {
    summary,
    tags: [tag],
    security: securityScheme ? [{ [securityScheme]: [] }] : [],
    parameters: describeParameters(operation),
    requestBody: body && {
      required: !v.is(body, {}),
      content: describeContent(body),
    },
    responses: {
      ...Object.fromEntries(
        Object.entries(responses).map(([status, responseBody]) => [
          status,
          describeResponse(status, responseBody),
        ])
      ),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument(baseUrl: string): object {
  const paths: Record<string, object> = {};
  for (const group of [
    ...OWNER_OPERATION_GROUPS,
    ...EXTERNAL_OPERATION_GROUPS,
  ]) {
    for (const operation of group.operations) {
      const path = operation.path.replace(PATH_PARAMETER_PATTERN, '{$1}');
      paths[path] = {
        ...paths[path],
        [operation.method]: describeOperation(operation, group),
      };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Spokewatch API', version: API_VERSION },
    servers: [{ url: baseUrl }],
    paths,
    components: {
      securitySchemes: SECURITY_SCHEMES,
      responses: {
        Error: {
          description: 'An error. 429 and 503 include Retry-After',
          content: describeContent(ErrorResponseSchema),
        },
      },
    },
  };
}
