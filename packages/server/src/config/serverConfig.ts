// Reads and validates the server's settings.

import * as v from 'valibot';
import {
  BaseUrlSchema,
  CidrListSchema,
  createIntegerSchema,
  createUrlSchema,
  DecimalSchema,
  EndpointUrlSchema,
  KeySchema,
  PortSchema,
  TileUrlSchema,
} from './settingSchemas';

type Environment = Record<string, string | undefined>;

const PriceCentsSchema = createIntegerSchema(1, 100_000_000);

const ServerConfigSchema = v.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(PortSchema, '3000'),
  PUBLIC_BASE_URL: BaseUrlSchema,
  TRUST_PROXY_HOPS: createIntegerSchema(0, 10),
  LOG_LEVEL: v.optional(
    v.picklist(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent'
    ),
    'info'
  ),
  SMTP_URL: createUrlSchema('smtps', 'smtp'),
  MAIL_FROM: v.pipe(
    v.string(),
    v.includes('@', 'must contain an email address')
  ),
  PARTNER_API_KEY: KeySchema,
  PARTNER_WEBHOOK_URL: v.optional(EndpointUrlSchema),
  PARTNER_WEBHOOK_SECRET: v.optional(v.string()),
  PAYMENT_GATEWAY_URL: BaseUrlSchema,
  PAYMENT_GATEWAY_KEY: v.string(),
  PLAN_THEFT_PRICE_CENTS: v.optional(PriceCentsSchema, '7900'),
  PLAN_COMPREHENSIVE_PRICE_CENTS: v.optional(PriceCentsSchema, '12900'),
  PLAN_CURRENCY: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as EUR')
    ),
    'EUR'
  ),
  MAP_TILE_URL: TileUrlSchema,
  MAP_TILE_ATTRIBUTION: v.string(),
  CO2_KG_PER_KM: v.optional(DecimalSchema, '0.12'),
  TELTONIKA_PORT: v.optional(PortSchema),
  TELTONIKA_ALLOWED_CIDRS: v.optional(CidrListSchema),
});
export type ServerConfig = v.InferOutput<typeof ServerConfigSchema>;

const PAIRED_SETTINGS = [
  ['PARTNER_WEBHOOK_URL', 'PARTNER_WEBHOOK_SECRET'],
  ['TELTONIKA_PORT', 'TELTONIKA_ALLOWED_CIDRS'],
] as const;

/** Throws an error with one line for each missing or invalid setting. An empty variable counts as unset. */
function parseSettings<Settings>(
  schema: v.GenericSchema<unknown, Settings>,
  environment: Environment
): Settings {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value)
  );
  const result = v.safeParse(schema, nonEmptyVariables, {
    abortPipeEarly: true,
  });
  if (result.success) {
    return result.output;
  }
  const messages = result.issues.map(
    issue =>
      `${v.getDotPath(issue)} ${issue.input === undefined ? 'must be set' : issue.message}`
  );
  throw new Error(messages.join('\n'));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const config = parseSettings(ServerConfigSchema, environment);
  for (const [firstName, secondName] of PAIRED_SETTINGS) {
    if (
      (config[firstName] === undefined) !==
      (config[secondName] === undefined)
    ) {
      throw new Error(
        `${firstName} and ${secondName} must both be set, or neither`
      );
    }
  }
  return config;
}

/** For operator commands, which need no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(
    v.pick(ServerConfigSchema, ['DATABASE_URL']),
    environment
  ).DATABASE_URL;
}
