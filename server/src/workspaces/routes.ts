import {defineRoute} from '../http/defineRoute.ts';
import {newWorkspaceSchema, workspaceListSchema, workspaceSchema} from './schemas.ts';
import {createWorkspace, listWorkspaces} from './service.ts';

export const workspaceRoutes = [
  defineRoute({
    method: 'get',
    path: '/workspaces',
    operationId: 'listWorkspaces',
    summary: "List the caller's workspaces and pending invitations",
    response: workspaceListSchema,
    handler: ({context, session}) => listWorkspaces(context.database, session.user),
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces',
    operationId: 'createWorkspace',
    summary: 'Create a workspace that the caller owns',
    body: newWorkspaceSchema,
    response: workspaceSchema,
    status: 201,
    handler: ({context, session, body}) => createWorkspace(context.database, session.user, body),
  }),
];
