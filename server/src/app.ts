import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { disableCaching } from './middleware/caching';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { createRoutes } from './routes';
import { mountRoute } from './routes/route';
import { createViewerRouter } from './routes/viewer';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY_HOPS);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching);
  for (const route of createRoutes(dependencies)) mountRoute(app, route, dependencies);
  app.use(createViewerRouter(dependencies.viewerDirectory));
  app.use(rejectUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
