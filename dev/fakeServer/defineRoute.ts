import {PROBLEM_STATUSES, type ProblemCode} from '../../server/src/domain/problems';
import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from '../../src/services/api/operationTypes';
import type {ServerEvent} from '../../src/services/events/createEventsClient';
import type {User, Workspace} from '../../src/types/api';
import type {FakeState} from './state';

export class FakeProblem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(`Problem ${code}`);
    this.status = PROBLEM_STATUSES[code];
  }
}

export interface RouteContext {
  state: FakeState;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** Throws `unauthenticated` without a valid token. */
  requireUser(): User;
  /** Throws `not_found` for a non-member and `membership_revoked` for a removed member. */
  requireWorkspace(workspaceId: string): Workspace;
  publishEvent(event: ServerEvent): void;
}

export interface FakeRoute {
  method: HttpMethod;
  pathTemplate: string;
  handleRequest(request: RouteContext & {path: unknown; query: unknown; body: unknown}): unknown;
}

/** Declares a route whose parameters and result are checked against the OpenAPI file. */
export function defineRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  handleRequest: (
    request: RouteContext &
      Required<RequestParameters<Method, Path>> & {body: RequestBody<Method, Path>},
  ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
): FakeRoute {
  return {method, pathTemplate, handleRequest} as unknown as FakeRoute;
}
