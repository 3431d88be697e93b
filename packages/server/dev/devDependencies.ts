import type { ServerDependencies } from '../src/dependencies';
import { systemClock } from '../src/services/clock';
import { createPool } from '../src/services/db/pool';
import { createLogger } from '../src/services/logger';
import type { Mailer } from '../src/services/mail/mailer';
import { FakePaymentGateway } from '../test/FakePaymentGateway';
import { createDevConfig } from './devConfig';

interface DevDependencies extends ServerDependencies {
  paymentGateway: FakePaymentGateway;
}

const consoleMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`Email to ${to}: ${subject}`);
  },
};

export function createDevDependencies(): DevDependencies {
  const config = createDevConfig();
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    pool: createPool(config.DATABASE_URL, logger),
    mailer: consoleMailer,
    paymentGateway: new FakePaymentGateway(config.PAYMENT_GATEWAY_URL),
    clock: systemClock,
  };
}
