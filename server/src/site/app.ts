import compression from 'compression';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { attachRouting } from 'express-zod-api';
import helmet from 'helmet';
import createHttpError from 'http-errors';
import type { ServicesKeeper } from '../services-keeper';
import { hashToken } from '../tokens';
import { type AppLocals, currentServices } from '../http/access';
import { readBodies } from '../http/gates';
import { keptReplies } from '../http/kept-replies';
import { type OpenApiDocument, openApiDocument } from './openapi';
import { limitNotebooks, limitReports, limitRequests, limitSignIns } from '../http/rate-limits';
import { refuse } from '../http/refusals';
import { dropSlowCallers, PATIENCE_MS } from '../http/slow-callers';
import type { PageDrawer } from '../pages/page-drawer';
import { operatorPages } from './operator-pages';
import { routing } from './routing';
import { webApp } from './web-app';

const notFound: RequestHandler = (_request, _response, next) =>
  next(createHttpError(404, 'There is nothing at this address.'));

/** Requests wait here while a restored database is loaded, except those that need no database. */
const awaitServices: RequestHandler = async (request, _response, next) => {
  if (request.path !== '/health' && request.path !== '/server') await currentServices(request);
  next();
};

// Express knows an error handler by its four parameters.
const onError: ErrorRequestHandler = (error, request, response, _next) =>
  refuse(error, request, response);

export function createApp(
  keeper: ServicesKeeper,
  operatorToken: string,
  drawer: PageDrawer,
): Express {
  const { settings } = keeper.latest;
  const app = express();
  const locals: AppLocals = { keeper, operatorTokenHash: hashToken(operatorToken) };
  Object.assign(app.locals, locals);
  app.set('trust proxy', settings.trustProxy);

  app.use(
    dropSlowCallers(PATIENCE_MS),
    helmet({
      contentSecurityPolicy: {
        // The app loads nothing from other hosts, and also runs over plain HTTP at a site.
        directives: {
          fontSrc: ["'self'", 'data:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          upgradeInsecureRequests: null,
        },
      },
      strictTransportSecurity: { includeSubDomains: false },
    }),
    compression(),
  );

  // One router, since leaving each costs a turn of the event loop, and under load turns are long.
  const api = express.Router();
  if (settings.rateLimits) limitRequests(api);
  api.use(awaitServices);
  if (settings.rateLimits) limitNotebooks(api);
  readBodies(api, routing);
  if (settings.rateLimits) {
    limitSignIns(api);
    limitReports(api);
  }
  let document: OpenApiDocument | undefined;
  api.get('/openapi.json', (_request, response) => response.json((document ??= openApiDocument())));
  api.get(['/drivers{/*rest}', '/rankings{/*rest}', '/ratings/record'], keptReplies);
  attachRouting(
    { app: api, cors: false, startupLogo: false, accessLogger: null, logger: { level: 'warn' } },
    routing,
  );
  app.use('/api', api, notFound);
  app.use('/operator', operatorPages(), notFound);
  app.use(webApp(settings.webDir, drawer), notFound, onError);
  return app;
}
