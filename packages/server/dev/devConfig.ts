import {
  parseServerConfig,
  type ServerConfig,
} from '../src/config/serverConfig';
import { getDatabaseUrl } from './localPostgres';

export const DEV_DATABASE_NAME = 'spokewatch_dev';

const API_PORT = Number(process.env.PORT || 3000);
export const DEV_API_URL = `http://127.0.0.1:${API_PORT}`;
/** The stand-ins for outside services listen beside the API. */
export const FAKE_SERVICES_PORT = API_PORT + 1;

/** Every setting has a development value, which the environment can override. */
export function createDevConfig(): ServerConfig {
  const publicBaseUrl =
    process.env.PUBLIC_BASE_URL || `http://localhost:${API_PORT}`;
  const fakeServicesUrl = `http://${new URL(publicBaseUrl).hostname}:${FAKE_SERVICES_PORT}`;
  return parseServerConfig({
    PUBLIC_BASE_URL: publicBaseUrl,
    TRUST_PROXY_HOPS: '0',
    LOG_LEVEL: 'warn',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'hello@spokewatch.test',
    PARTNER_API_KEY: 'dev-partner-key-0123456789abcdef',
    PAYMENT_GATEWAY_URL: fakeServicesUrl,
    PAYMENT_GATEWAY_KEY: 'unused',
    MAP_TILE_URL: `${fakeServicesUrl}/tiles/{z}/{x}/{y}.svg`,
    MAP_TILE_ATTRIBUTION: 'Development grid',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(DEV_DATABASE_NAME),
  });
}
