import {attachmentRoutes} from '../attachments/routes.ts';
import {exportRoutes} from '../exports/routes.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {reprocessDocument} from '../processing/processingJob.ts';
import {runBulkAction} from './bulkActions.ts';
import {deleteDocument} from './deletion.ts';
import {getDocumentDetail} from './detail.ts';
import {requireDocumentAccess} from './documentAccess.ts';
import {cleanUpMedia} from './documentMedia.ts';
import {editDocument, runDocumentEdit} from './edits.ts';
import {documentFileRoutes} from './fileRoutes.ts';
import {getDocumentCounts, listDocuments} from './list.ts';
import {
  bulkRequestSchema,
  bulkResultSchema,
  countQuerySchema,
  documentPatchSchema,
  listQuerySchema,
  syncQuerySchema,
} from './requestSchemas.ts';
import {
  documentCountsSchema,
  documentPageSchema,
  documentSchema,
  documentSyncSchema,
  documentValuesSchema,
} from './schemas.ts';
import {syncDocuments} from './sync.ts';
import {listDocumentValues} from './valueLists.ts';

const collectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents',
    operationId: 'listDocuments',
    summary: 'Search, filter and sort the visible documents',
    query: listQuerySchema,
    response: documentPageSchema,
    async handler({context: {database}, session, query}) {
      const access = await requireWorkspaceAccess(database, session.user.id, query.workspaceId);
      return listDocuments(database, access, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents/counts',
    operationId: 'getDocumentCounts',
    summary: 'Count the visible documents for the quick filters',
    query: countQuerySchema,
    response: documentCountsSchema,
    async handler({context: {database}, session, query}) {
      const access = await requireWorkspaceAccess(database, session.user.id, query.workspaceId);
      return getDocumentCounts(database, access, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents/values',
    operationId: 'listDocumentValues',
    summary: 'List the vendors, tags and mailboxes of the visible documents',
    query: workspaceQuerySchema,
    response: documentValuesSchema,
    async handler({context: {database}, session, query}) {
      const access = await requireWorkspaceAccess(database, session.user.id, query.workspaceId);
      return listDocumentValues(database, access);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/documents/sync',
    operationId: 'syncDocuments',
    summary: "Get the changes since a cursor, for a device's cache",
    query: syncQuerySchema,
    response: documentSyncSchema,
    async handler({context, session, query}) {
      const {database} = context;
      const access = await requireWorkspaceAccess(database, session.user.id, query.workspaceId);
      return syncDocuments(context, access, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/documents/bulk',
    operationId: 'runBulkDocumentAction',
    summary: 'Tag, mark paid or delete several documents',
    body: bulkRequestSchema,
    response: bulkResultSchema,
    handler: ({context, session, body}) => runBulkAction(context, session.user.id, body),
  }),
];

const itemRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/:id',
    operationId: 'getDocument',
    summary: 'Get a document',
    params: idParamsSchema,
    response: documentSchema,
    handler: async ({context: {database}, session, params}) =>
      getDocumentDetail(
        database,
        await requireDocumentAccess(database, session.user.id, params.id),
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/documents/:id',
    operationId: 'updateDocument',
    summary: 'Merge an edit. The latest edit wins per field',
    params: idParamsSchema,
    body: documentPatchSchema,
    response: documentSchema,
    handler({context, session, params, body}) {
      const receivedAt = new Date();
      return runDocumentEdit(context, session.user.id, params.id, async (write, target) => {
        const document = await editDocument(write, target, body, receivedAt);
        return getDocumentDetail(write.transaction, {...target, document});
      });
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/documents/:id',
    operationId: 'deleteDocument',
    summary: 'Delete a document with its pages and attachments',
    params: idParamsSchema,
    async handler({context, session, params}) {
      const {document} = await runDocumentEdit(
        context,
        session.user.id,
        params.id,
        async (write, target) => {
          await deleteDocument(write, target);
          return target;
        },
      );
      await cleanUpMedia(context, {document});
    },
  }),
  defineRoute({
    method: 'post',
    path: '/documents/:id/reprocess',
    operationId: 'reprocessDocument',
    summary: 'Run extraction again. Edited and confirmed fields are kept',
    params: idParamsSchema,
    response: documentSchema,
    handler: ({context, session, params}) =>
      runDocumentEdit(context, session.user.id, params.id, async (write, target) => {
        const document = await reprocessDocument(write, target.document);
        return getDocumentDetail(write.transaction, {...target, document});
      }),
  }),
];

export const documentRoutes = [
  ...collectionRoutes,
  ...exportRoutes,
  ...itemRoutes,
  ...documentFileRoutes,
  ...attachmentRoutes,
];
