// The production entry point.

import { parseServerConfig } from './config/serverConfig';
import { runServer } from './lifecycle';
import { runCommand } from './scripts/command';
import { systemClock } from './services/clock';
import { createPool } from './services/db/pool';
import { createLogger } from './services/logger';
import { createSmtpMailer } from './services/mail/mailer';
import { createHttpPaymentGateway } from './services/payments/httpPaymentGateway';

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await runServer({
    config,
    logger,
    pool: createPool(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    paymentGateway: createHttpPaymentGateway(
      config.PAYMENT_GATEWAY_URL,
      config.PAYMENT_GATEWAY_KEY
    ),
    clock: systemClock,
  });
});
