import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import type {ServerContext} from '../context.ts';
import {serializeError, type Logger} from '../logger.ts';
import {createWebRouter} from '../web/createWebRouter.ts';
import {handleApiError} from './errorHandler.ts';
import {createNotFoundError} from './problems.ts';
import {routes} from './registry.ts';

/** Logs neither headers nor query strings, which carry tokens, OAuth codes and search terms. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    autoLogging: {ignore: request => request.url === '/health'},
    serializers: {
      req: (request: express.Request) => ({
        id: request.id,
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response: express.Response) => ({statusCode: response.statusCode}),
      err: serializeError,
    },
  });
}

function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        fontSrc: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'"],
        styleSrc: ["'self'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && {includeSubDomains: false},
  });
}

export function createApp(context: ServerContext, middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), ...middleware);
  app.use(createSecurityHeaders(context.config.publicUrl), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }
  app.use(createWebRouter(context));
  app.use(() => {
    throw createNotFoundError();
  });
  app.use(handleApiError);
  return app;
}
