import {z} from 'zod';
import {documentIdsSchema, searchQuerySchema, sortSchema} from '../documents/requestSchemas.ts';
import {getCalendarDate} from '../domain/calendarDate.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {writeCsv} from './csvExport.ts';
import {listExportedIds, readDocumentBatches} from './exportedDocuments.ts';
import {writeOriginalsArchive} from './originalsExport.ts';
import {writeXlsx} from './xlsxExport.ts';

const idListSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(documentIdsSchema);

const exportQuerySchema = searchQuerySchema.extend({
  format: z.enum(['csv', 'xlsx', 'zip']).meta({id: 'ExportFormat'}),
  sort: sortSchema.optional(),
  ids: idListSchema
    .optional()
    .meta({description: 'Comma-separated identifiers that limit the export to a selection.'}),
  excludedIds: idListSchema
    .optional()
    .meta({description: 'Comma-separated identifiers that the export leaves out.'}),
});

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents/export',
    operationId: 'exportDocuments',
    summary: 'Download the matching documents as CSV, XLSX or a ZIP archive of their originals',
    query: exportQuerySchema,
    responseContentTypes: [
      'text/csv',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'application/zip',
    ],
    async handler({context: {database, mediaStorage}, session: {user}, query, response}) {
      const {workspaceId, format} = query;
      const access = await requireWorkspaceAccess(
        database,
        user.id,
        workspaceId,
        'exportDocuments',
      );
      const documentIds = await listExportedIds(database, access, query);
      const batches = readDocumentBatches(database, access, documentIds);
      response.attachment(`slipstack-${getCalendarDate(new Date(), 0)}.${format}`);
      switch (format) {
        case 'csv':
          return writeCsv(batches, response);
        case 'xlsx':
          return writeXlsx(batches, response);
        case 'zip':
          return writeOriginalsArchive(mediaStorage, batches, response);
      }
    },
  }),
];
