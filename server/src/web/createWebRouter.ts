import {fileURLToPath} from 'node:url';
import cookieParser from 'cookie-parser';
import express, {Router, type RequestHandler} from 'express';
import type {ServerContext} from '../context.ts';
import {createErrorHandler} from '../http/errorHandler.ts';
import {createNotFoundError} from '../http/problems.ts';
import {renderHeading} from './components.ts';
import {html} from './html.ts';
import {renderLayout} from './layout.ts';
import {getProblemText} from './problemText.ts';
import {webRoutes} from './registry.ts';

/** `assets/` is a sibling of both `src/` and `dist/`. */
function serveAssets(directoryName: string, maxAgeSeconds: number): RequestHandler {
  return express.static(fileURLToPath(new URL(`../../assets/${directoryName}`, import.meta.url)), {
    setHeaders: response => response.setHeader('Cache-Control', `public, max-age=${maxAgeSeconds}`),
  });
}

const handleWebError = createErrorHandler((response, problem) => {
  const title = problem.status === 404 ? 'Page not found' : 'That didn’t work';
  const content = html`${renderHeading(title, getProblemText(problem))}
    <a class="button tonal" href="/web/workspaces">Go to your workspaces</a>`;
  response.send(renderLayout({title, content, isNarrow: true}, null));
});

export function createWebRouter(context: ServerContext): Router {
  const router = Router();
  router.get(['/', '/web'], (_request, response) => response.redirect('/web/workspaces'));
  router.use('/web/assets/fonts', serveAssets('fonts', 30 * 24 * 60 * 60));
  router.use('/web/assets', serveAssets('web', 300));
  router.use('/web', cookieParser(), express.urlencoded());
  for (const route of webRoutes) {
    router[route.method](route.path, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }
  router.use('/web', () => {
    throw createNotFoundError();
  });
  router.use('/web', handleWebError);
  return router;
}
