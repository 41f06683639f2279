import {promisify} from 'node:util';
import express, {type Request, type Response} from 'express';
import type {z} from 'zod';
import {authenticateRequest, type Session} from '../auth/sessions.ts';
import type {ServerContext} from '../context.ts';
import {createNotFoundError, ProblemError} from './problems.ts';
import {parseInput} from './validation.ts';

const parseJsonBody = promisify(express.json({limit: '1mb'}));

type ObjectSchema = z.ZodObject | undefined;
type AnySchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** The part of a route that appears in the OpenAPI document. */
export interface RouteContract<
  Params = ObjectSchema,
  Query = ObjectSchema,
  Headers = ObjectSchema,
  Body = AnySchema,
  Result = AnySchema,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/documents/:id`. */
  path: string;
  operationId: string;
  summary: string;
  /** A path that does not match gives 404. */
  params?: Params;
  query?: Query;
  /** Keys are lower-case header names. */
  headers?: Headers;
  /** A JSON body. */
  body?: Body;
  /** Documents a multipart or form body. The handler reads it from `request`. */
  multipartBody?: z.ZodType;
  formBody?: z.ZodType;
  /** A JSON response. The handler's result is parsed with it, which drops undeclared properties. */
  response?: Result;
  /** Media types of a binary or streamed response. The handler writes it to `response`. */
  responseContentTypes?: string[];
  /** The default is 200, or 204 without a response body. For a 3xx the handler redirects. */
  status?: number;
  /** Names the credential of a public route whose handler authenticates the caller itself. */
  securityScheme?: 'sessionToken' | 'intakeToken';
}

export interface Route extends RouteContract {
  handleRequest(context: ServerContext, request: Request, response: Response): Promise<void>;
}

interface RouteDefinition<Caller, Params, Query, Headers, Body, Result> extends RouteContract<
  Params,
  Query,
  Headers,
  Body,
  Result
> {
  handler(input: {
    context: ServerContext;
    session: Caller;
    params: Parsed<Params>;
    query: Parsed<Query>;
    headers: Parsed<Headers>;
    body: Parsed<Body>;
    request: Request;
    response: Response;
  }): Promise<Result extends z.ZodType ? z.input<Result> : void>;
}

type RouteFactory<Caller> = <
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Headers extends ObjectSchema = undefined,
  Body extends AnySchema = undefined,
  Result extends AnySchema = undefined,
>(
  definition: RouteDefinition<Caller, Params, Query, Headers, Body, Result>,
) => Route;

export function getSuccessStatus(route: RouteContract): number {
  return route.status ?? (route.response || route.responseContentTypes ? 200 : 204);
}

function parseParams(schema: z.ZodObject, request: Request): unknown {
  try {
    return parseInput(schema, request.params);
  } catch {
    throw createNotFoundError();
  }
}

/** An empty parameter, as in `?sort=&cursor=`, counts as absent. */
function parseQuery(schema: z.ZodObject, request: Request): unknown {
  const entries = Object.entries(request.query).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(entries));
}

async function parseBody(
  schema: z.ZodType,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (request.get('content-type') && request.is('application/json') === false) {
    throw new ProblemError('unsupported_media_type', 'Content-Type must be application/json.');
  }
  await parseJsonBody(request, response);
  return parseInput(schema, request.body ?? {});
}

function createRouteFactory<Caller>(
  securityScheme: RouteContract['securityScheme'],
  authenticateCaller: (context: ServerContext, request: Request) => Promise<Caller>,
): RouteFactory<Caller> {
  return ({handler, ...contract}) => ({
    securityScheme,
    ...contract,
    async handleRequest(context, request, response) {
      const session = await authenticateCaller(context, request);
      const input = {
        context,
        session,
        params: contract.params && parseParams(contract.params, request),
        query: contract.query && parseQuery(contract.query, request),
        headers: contract.headers && parseInput(contract.headers, request.headers),
        body: contract.body && (await parseBody(contract.body, request, response)),
        request,
        response,
      };
      response.status(getSuccessStatus(contract));
      const result = await handler(input as Parameters<typeof handler>[0]);
      if (contract.response) {
        response.json(contract.response.parse(result));
      } else if (!contract.responseContentTypes && !response.headersSent) {
        response.end();
      }
    },
  });
}

/** Declares, types and validates a route that requires a session token. */
export const defineRoute: RouteFactory<Session> = createRouteFactory(
  'sessionToken',
  (context, request) => authenticateRequest(context.database, request),
);

/** Declares, types and validates a route that requires no session. */
export const definePublicRoute: RouteFactory<null> = createRouteFactory(
  undefined,
  async () => null,
);
