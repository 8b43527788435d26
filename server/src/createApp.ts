import express, { type Express } from 'express';
import { apiRoutes } from './apiRoutes';
import type { Dependencies } from './dependencies';
import { ApiError } from './http/ApiError';
import { createErrorHandler } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createWebhookEndpoint } from './http/webhook';
import { createPageRouter } from './pageRoutes';
import { createAssetRouter, setSecurityHeaders } from './web/assets';
import { webhookHandlers } from './webhookHandlers';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  app.use(setSecurityHeaders);
  app.use('/assets', createAssetRouter());
  app.use((_request, response, next) => {
    // Keeps balances and personal data out of the phone's and any proxy's HTTP cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  // A signature covers the raw body, so this endpoint precedes the JSON parser.
  app.post('/webhooks/processor', createWebhookEndpoint(dependencies, webhookHandlers));

  app.use(express.json({ limit: '16kb' }));
  for (const route of apiRoutes) {
    app[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), (request, response) =>
      route.serveRequest(dependencies, request, response),
    );
  }

  app.use(createPageRouter(dependencies));

  app.use(request => {
    throw new ApiError('not_found', `no route matches this ${request.method} request`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
