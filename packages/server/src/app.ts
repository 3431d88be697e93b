import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerDependencies } from './dependencies';
import { createAccessLog } from './middleware/accessLog';
import { requireSession } from './middleware/authentication';
import { disableCaching } from './middleware/cacheControl';
import {
  createErrorHandler,
  rejectUnknownRoute,
} from './middleware/errorHandler';
import { parseJsonBody } from './middleware/jsonBody';
import { createAlertRouter } from './routes/alerts';
import { createAuthRouter } from './routes/auth';
import { createBikeRouter } from './routes/bikes';
import { createCaseRouter } from './routes/cases';
import { createDealerRouter } from './routes/dealers';
import { createGeofenceRouter } from './routes/geofences';
import { createHealthRouter } from './routes/health';
import { createOpenApiRouter } from './routes/openApi';
import { createPartnerRouter } from './routes/partner';
import { createPaymentReturnRouter } from './routes/paymentReturn';
import { createPolicyRouter } from './routes/policies';
import { createRideRouter } from './routes/rides';
import { createSharedViewRouter } from './routes/sharedView';
import { createShareRouter } from './routes/shares';
import { createStatisticsRouter } from './routes/statistics';
import { createUserRouter } from './routes/users';

const MAX_BODY_SIZE = '100kb';
const OWNER_PATH_PREFIXES = [
  '/auth/sign-out',
  '/me',
  '/bikes',
  '/geofences',
  '/alerts',
  '/rides',
  '/stats',
  '/shares',
  '/plans',
  '/policies',
  '/cases',
  '/dealers',
];

export function createExpressApp(dependencies: ServerDependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createAccessLog(logger), helmet(), disableCaching);
  app.use(OWNER_PATH_PREFIXES, requireSession(dependencies));
  app.use(parseJsonBody(MAX_BODY_SIZE));

  app.use(createHealthRouter(dependencies));
  app.use(createOpenApiRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createUserRouter(dependencies));
  app.use(createBikeRouter(dependencies));
  app.use(createGeofenceRouter(dependencies));
  app.use(createAlertRouter(dependencies));
  app.use(createRideRouter(dependencies));
  app.use(createStatisticsRouter(dependencies));
  app.use(createShareRouter(dependencies));
  app.use(createSharedViewRouter(dependencies));
  app.use(createPolicyRouter(dependencies));
  app.use(createPaymentReturnRouter());
  app.use(createCaseRouter(dependencies));
  app.use(createPartnerRouter(dependencies));
  app.use(createDealerRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
