import type {Request, Response} from 'express';
import {z} from 'zod';
import type {Session} from '../auth/sessions.ts';
import type {ServerContext} from '../context.ts';
import {createNotFoundError} from '../http/problems.ts';
import {idSchema} from '../http/schemas.ts';
import {parseInput} from '../http/validation.ts';
import {renderLayout, type Page} from './layout.ts';
import {CSRF_FIELD_NAME, findWebSession, issueCsrfToken, requireCsrfToken} from './webSession.ts';

const fieldsSchema = z.record(z.string(), z.string());

export interface WebRequest<Caller = Session> {
  context: ServerContext;
  session: Caller;
  /** The submitted form of a POST, or the query string of a GET. */
  fields: Partial<Record<string, string>>;
  /** For `renderForm`. */
  csrfToken: string;
  request: Request;
  response: Response;
}

/** Null when the handler has written the response itself. */
export type WebResult = Page | {redirectTo: string} | null;

interface WebRouteDefinition<Caller> {
  /** A POST must carry the CSRF token. */
  method: 'get' | 'post';
  /** Starts with `/web/`. */
  path: string;
  handler(webRequest: WebRequest<Caller>): Promise<WebResult>;
}

export interface WebRoute extends Pick<WebRouteDefinition<never>, 'method' | 'path'> {
  handleRequest(context: ServerContext, request: Request, response: Response): Promise<void>;
}

/** Returns a path parameter, or throws `not_found` when it is not a UUID. */
export function getIdParameter(request: Request, name = 'id'): string {
  const {data: id} = idSchema.safeParse(request.params[name]);
  if (id === undefined) {
    throw createNotFoundError();
  }
  return id;
}

export function definePublicWebRoute({
  method,
  path,
  handler,
}: WebRouteDefinition<Session | null>): WebRoute {
  return {
    method,
    path,
    async handleRequest(context, request, response) {
      const input: unknown = method === 'post' ? request.body : request.query;
      const fields = parseInput(fieldsSchema, {...Object(input)});
      const csrfToken = issueCsrfToken(context.config, request, response);
      if (method === 'post') {
        requireCsrfToken(csrfToken, fields[CSRF_FIELD_NAME]);
      }
      const session = await findWebSession(context, request);
      const result = await handler({context, session, fields, csrfToken, request, response});
      if (result && 'redirectTo' in result) {
        response.redirect(303, result.redirectTo);
      } else if (result) {
        const account = session && {user: session.user, csrfToken};
        response.status(result.status ?? 200).send(renderLayout(result, account));
      }
    },
  };
}

/** Sends a signed-out visitor to the sign-in page, which returns them to a GET route afterwards. */
export function defineWebRoute(definition: WebRouteDefinition<Session>): WebRoute {
  return definePublicWebRoute({
    ...definition,
    async handler({session, ...webRequest}) {
      if (session) {
        return definition.handler({...webRequest, session});
      }
      const query = new URLSearchParams({next: webRequest.request.path});
      return {redirectTo: definition.method === 'get' ? `/web/sign-in?${query}` : '/web/sign-in'};
    },
  });
}
