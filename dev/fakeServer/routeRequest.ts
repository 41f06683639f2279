import type {ServerEvent} from '../../src/services/events/createEventsClient';
import type {User, Workspace} from '../../src/types/api';
import {FakeProblem} from './defineRoute';
import {routes} from './registry';
import type {FakeState} from './state';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export function findUser(state: FakeState, authorizationHeader = ''): User | undefined {
  const userId = state.userIdsByToken.get(authorizationHeader.replace('Bearer ', ''));
  return state.users.find(({id}) => id === userId);
}

export function createProblemResponse({status, code, extensions}: FakeProblem): FakeResponse {
  return {status, body: {type: 'about:blank', title: code, status, code, ...extensions}};
}

function matchPath(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && {...match.groups};
}

export async function routeRequest(
  state: FakeState,
  request: FakeRequest,
  publishEvent: (event: ServerEvent) => void,
): Promise<FakeResponse> {
  function requireUser(): User {
    const user = findUser(state, request.headers.authorization);
    if (!user) {
      throw new FakeProblem('unauthenticated');
    }
    return user;
  }

  function requireWorkspace(workspaceId: string): Workspace {
    const {id} = requireUser();
    const membership = state.memberships.find(
      ({userId, workspace}) => userId === id && workspace.id === workspaceId,
    );
    if (!membership || membership.isRevoked) {
      throw new FakeProblem(membership ? 'membership_revoked' : 'not_found', {workspaceId});
    }
    return membership.workspace;
  }

  try {
    for (const route of routes) {
      const path = route.method === request.method && matchPath(route.pathTemplate, request.path);
      if (path) {
        const body = await route.handleRequest({
          ...request,
          path,
          state,
          requireUser,
          requireWorkspace,
          publishEvent,
        });
        return {status: body === undefined ? 204 : 200, body};
      }
    }
    throw new FakeProblem('not_found');
  } catch (error) {
    if (error instanceof FakeProblem) {
      return createProblemResponse(error);
    }
    throw error;
  }
}
