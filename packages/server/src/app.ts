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
import { createAuthRouter } from './routes/auth';
import { createBikeRouter } from './routes/bikes';
import { createHealthRouter } from './routes/health';
import { createTrackerReportRouter } from './routes/trackerReports';
import { createUserRouter } from './routes/users';
import type { ReportIngestor } from './services/tracking/reportIngestor';

const MAX_BODY_SIZE = '100kb';
const OWNER_PATH_PREFIXES = ['/auth/sign-out', '/me', '/bikes'];

export function createExpressApp(
  dependencies: ServerDependencies,
  ingestor: ReportIngestor
): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.disable('x-powered-by');
  app.disable('etag');

  // Mounted first: reports are most of the traffic, and need neither browser headers nor an access log.
  app.use(createTrackerReportRouter(ingestor));

  app.use(createAccessLog(logger), helmet(), disableCaching);
  app.use(OWNER_PATH_PREFIXES, requireSession(dependencies));
  app.use(parseJsonBody(MAX_BODY_SIZE));

  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createUserRouter(dependencies));
  app.use(createBikeRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
