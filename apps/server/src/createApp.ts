import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { sql } from 'kysely';
import { createAccountRouter } from './account/createAccountRouter';
import type { AppContext } from './appContext';
import { createAuthRouter } from './auth/createAuthRouter';
import { createEntitlementRouter } from './entitlements/createEntitlementRouter';
import { createScanAuthorizer } from './entitlements/createScanAuthorizer';
import { handleError } from './handleError';
import { HttpError } from './httpError';
import { createRequestLogger } from './logging';
import { createPageRouter } from './pages/createPageRouter';
import { createRateLimiter } from './requestLimits';
import { createScanRouter } from './scan/createScanRouter';
import { createSyncRouter } from './sync/createSyncRouter';
import { MINUTE_MS } from './time';

/** `middleware` runs before every route. */
export function createApp(context: AppContext, middleware: RequestHandler[] = []): Express {
  const { settings, database, logger, recognizer } = context;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(logger), ...middleware);
  // TLS terminates at the proxy, and the pages have only relative URLs.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  // A mobile carrier puts many users behind one IP address.
  app.use(createRateLimiter({ limit: 12_000, windowMs: MINUTE_MS }));

  app.get('/health', async (_request, response) => {
    await sql`select 1`.execute(database).catch((cause: unknown) => {
      throw new HttpError('serverBusy', 'The database is unreachable', { cause });
    });
    response.json({ status: 'ok' });
  });
  app.use(createAuthRouter(context));
  app.use(createEntitlementRouter(context));
  app.use(createSyncRouter(context));
  app.use(createAccountRouter(context));
  app.use(createPageRouter(context));
  app.use(createScanRouter({ recognizer, authorizeScan: createScanAuthorizer(context), logger }));

  app.use(() => {
    throw new HttpError('notFound', 'No route matches the method and path');
  });
  app.use(handleError);
  return app;
}
