import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express, {type Request, type RequestHandler, type Response} from 'express';
import {html, type Html} from '../../src/web/html.ts';

/** Runs before the peer's handler. It either answers the request or calls `next`. */
export type Fault = (request: Request, response: Response, next: () => void) => void;

export interface HttpPeer {
  url: string;
  /** `METHOD path` of every request, oldest first. */
  requestLog: string[];
  /** Applies `fault` to the next request whose log entry matches `pattern`. */
  injectFault(pattern: RegExp, fault: Fault): void;
  close(): Promise<void>;
}

/** Lets the peer handle the request, and then closes the socket instead of responding. */
export const dropResponse: Fault = (request, response, next) => {
  response.end = (): Response => {
    request.socket.destroy();
    return response;
  };
  next();
};

/** Listens on loopback. A second development server finds `preferredPort` in use. */
export async function startHttpPeer(handler: RequestHandler, preferredPort = 0): Promise<HttpPeer> {
  const requestLog: string[] = [];
  const faults: {pattern: RegExp; fault: Fault}[] = [];
  const app = express()
    .set('etag', false)
    .use((request, response, next) => {
      const entry = `${request.method} ${decodeURIComponent(request.path)}`;
      requestLog.push(entry);
      const index = faults.findIndex(({pattern}) => pattern.test(entry));
      const [match] = index < 0 ? [] : faults.splice(index, 1);
      return match ? match.fault(request, response, next) : next();
    })
    .use(handler);
  const server = app.listen(preferredPort, '127.0.0.1');
  await once(server, 'listening').catch(() => once(server.listen(0, '127.0.0.1'), 'listening'));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestLog,
    injectFault: (pattern, fault) => void faults.push({pattern, fault}),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function getOrigin(request: Request): string {
  return `http://${request.get('host')}`;
}

export function renderPeerPage(title: string, content: Html): string {
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title} (local stand-in)</title>
    <style>
      body {
        font:
          16px/1.5 system-ui,
          sans-serif;
        background: #fff;
        margin: 24px;
      }
      button {
        padding: 12px 24px;
        font: inherit;
      }
    </style>
    <h1>${title}</h1>
    ${content}`.markup;
}
