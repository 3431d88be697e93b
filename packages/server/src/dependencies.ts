import type pg from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from './config/serverConfig';
import type { Clock } from './services/clock';
import type { Mailer } from './services/mail/mailer';
import type { PaymentGateway } from './services/payments/paymentGateway';

/** Everything that an entry point injects into the server. */
export interface ServerDependencies {
  config: ServerConfig;
  pool: pg.Pool;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  clock: Clock;
  logger: Logger;
}
