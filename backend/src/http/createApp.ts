import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Dependencies } from '../context.js';
import { ApiError } from '../errors/apiError.js';
import { toApiError } from '../errors/toApiError.js';
import type { Route } from './route.js';

const MAX_JSON_KILOBYTES = 256;

export function createApp(dependencies: Dependencies, routes: Route[]): Express {
  const app = express();
  // Responses are personal and never cached, so hashing them for an ETag would be wasted work.
  app.set('etag', false);
  app.use(helmet(), createRequestLogger(dependencies.logger));
  app.use(express.json({ limit: `${MAX_JSON_KILOBYTES}kb` }));

  app.use(createDispatcher(dependencies, routes));
  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1];
}

/** Express tests a router's routes one by one, so each first path segment has its own router. */
function createDispatcher(dependencies: Dependencies, routes: Route[]): RequestHandler {
  const routerBySegment = new Map(
    routes.map(({ path }) => [getFirstSegment(path), express.Router()]),
  );
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    routerBySegment
      .get(getFirstSegment(route.path))
      ?.[route.method](expressPath, (request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        return route.serve(dependencies, request, response);
      });
  }
  return (request, response, next) => {
    const router = routerBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}

/** Logs no header, query or body: they hold tokens, PINs and users' text. */
function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}

function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = convertExpressError(error) ?? toApiError(error, logger);
    // A failed download has already set the file's headers.
    response.removeHeader('Content-Disposition');
    response.status(apiError.status).type('json').json(apiError.toResponse());
  };
}

/** Express's body parser, router and file sender report client errors with a 4xx `status`. */
function convertExpressError(error: unknown): ApiError | null {
  if (error instanceof ApiError || !(error instanceof Error) || !('status' in error)) return null;
  if (error.status === 404) return new ApiError('notFound');
  if (error.status === 413) {
    return new ApiError('bodyTooLarge', { maxKilobytes: MAX_JSON_KILOBYTES });
  }
  if (Number(error.status) < 500) return new ApiError('invalidRequest', { reason: error.message });
  return null;
}
