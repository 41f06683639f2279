import {Router, type RequestHandler} from 'express';
import ipaddr from 'ipaddr.js';
import type {SmtpPeer} from './smtpPeer.ts';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The browser preview runs on another port. Phones need no CORS headers. */
export function createCorsMiddleware(): RequestHandler {
  return (request, response, next) => {
    const origin = request.get('origin') ?? '';
    response.vary('Origin');
    if (!LOCAL_ORIGIN.test(origin)) {
      return next();
    }
    response.set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Methods': 'GET, HEAD, POST, PUT, PATCH, DELETE',
      'Access-Control-Allow-Headers': request.get('access-control-request-headers') ?? '',
      'Access-Control-Expose-Headers': '*',
      'Access-Control-Max-Age': '7200',
    });
    return request.method === 'OPTIONS' ? response.sendStatus(204) : next();
  };
}

/** `GET /dev/mail?to=ADDRESS` lists captured mail, newest first, for clients on this machine. */
export function createMailboxRouter(smtpPeer: SmtpPeer): RequestHandler {
  return Router().get('/dev/mail', (request, response, next) => {
    if (ipaddr.process(request.socket.remoteAddress ?? '::').range() !== 'loopback') {
      return next();
    }
    const {to} = request.query;
    const messages = smtpPeer.messages.filter(
      mail => typeof to !== 'string' || mail.to.includes(to.toLowerCase()),
    );
    response.set('Cache-Control', 'no-store').json(messages.reverse());
  });
}
