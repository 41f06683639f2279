import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {idSchema} from '../http/schemas.ts';
import {deleteAccount, listWorkspaceOutcomes, workspaceOutcomeSchema} from './deletion.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/deletion',
    operationId: 'previewAccountDeletion',
    summary: "List what deleting the account does to each of the caller's workspaces",
    response: z.object({items: z.array(workspaceOutcomeSchema)}),
    handler: async ({context, session}) => ({
      items: await listWorkspaceOutcomes(context.database, session.user),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    operationId: 'deleteAccount',
    summary: 'Delete the account and the workspaces of which it is the only member',
    body: z.object({
      deletedWorkspaceIds: z
        .array(idSchema)
        .meta({description: 'The workspaces whose deletion the user has confirmed.'}),
    }),
    handler: ({context, session, body}) =>
      deleteAccount(context, session.user, body.deletedWorkspaceIds),
  }),
];
