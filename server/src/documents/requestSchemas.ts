import {z} from 'zod';
import {isDateString, MAX_UTC_OFFSET_MINUTES} from '../domain/calendarDate.ts';
import {DOCUMENT_SORTS, PAYMENT_STATUSES} from '../domain/documentQuery.ts';
import {DOCUMENT_OVERRIDES} from '../domain/documentState.ts';
import {
  MAX_BULK_DOCUMENT_COUNT,
  MAX_SEARCH_QUERY_LENGTH,
  MAX_TAG_COUNT,
  MAX_TEXT_FIELD_LENGTH,
} from '../domain/limits.ts';
import {VISIBILITIES} from '../domain/policy.ts';
import {idSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {
  documentStatusSchema,
  editableFieldsShape,
  fieldNameSchema,
  lineItemShape,
  noticeKindSchema,
} from './schemas.ts';

const MAX_FILTER_VALUE_COUNT = 100;

const dateSchema = z.string().refine(isDateString, 'Must be a date in the format YYYY-MM-DD');
const namesSchema = z.array(z.string().max(MAX_TEXT_FIELD_LENGTH)).max(MAX_FILTER_VALUE_COUNT);
const idsSchema = z.array(idSchema).max(MAX_FILTER_VALUE_COUNT);

/** A query parameter whose value is JSON. */
function createJsonParameter<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({code: 'custom', message: 'Must be JSON'});
        return z.NEVER;
      }
    })
    .pipe(schema as z.ZodType<z.output<Schema>>);
}

const filtersSchema = z
  .strictObject({
    ids: idsSchema,
    vendors: namesSchema,
    mailboxIds: idsSchema,
    dateFrom: dateSchema,
    dateTo: dateSchema,
    paymentStatus: z.enum(PAYMENT_STATUSES),
    tags: namesSchema,
    hasSyncError: z.boolean(),
    statuses: z.array(documentStatusSchema).max(MAX_FILTER_VALUE_COUNT),
  })
  .partial();

const previewScopeSchema = z.object({
  userId: idSchema.nullable().default(null),
  visibility: z.enum(VISIBILITIES),
  visibleMailboxIds: idsSchema.default([]),
  visibleTags: namesSchema.default([]),
});

export const searchQuerySchema = workspaceQuerySchema.extend({
  q: z.string().max(MAX_SEARCH_QUERY_LENGTH).optional(),
  filters: createJsonParameter(filtersSchema)
    .optional()
    .meta({
      description:
        'A JSON object with any of `ids`, `vendors`, `mailboxIds`, `tags` and `statuses` (lists), ' +
        '`dateFrom`, `dateTo`, `paymentStatus` (`paid` or `unpaid`) and `hasSyncError`.',
    }),
});

export const sortSchema = z.enum(DOCUMENT_SORTS).meta({id: 'DocumentSort'});

export const countQuerySchema = searchQuerySchema.extend({
  previewScope: createJsonParameter(previewScopeSchema)
    .optional()
    .meta({
      description:
        'For owners and admins: a JSON object with `visibility`, `visibleMailboxIds`, ' +
        '`visibleTags` and `userId`. Limits the result to what that person would see.',
    }),
});

export const listQuerySchema = countQuerySchema.extend({
  sort: sortSchema.optional(),
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(200).optional(),
});

export const syncQuerySchema = workspaceQuerySchema.extend({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(1000).optional(),
  maxCount: z.coerce
    .number()
    .int()
    .min(1)
    .optional()
    .meta({description: 'A reset delivers only this many documents: the most recently changed.'}),
});

const utcOffsetSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES)
  .optional()
  .meta({description: "Minutes east of UTC, to judge `paidAt` by the user's calendar date."});

const clientTimeSchema = z.iso.datetime({offset: true}).optional();

const lineItemInputSchema = z.object({
  ...lineItemShape,
  taxRate: lineItemShape.taxRate.default(null),
});

export const documentPatchSchema = z
  .object({
    changes: z
      .strictObject({...editableFieldsShape, lineItems: z.array(lineItemInputSchema)})
      .partial(),
    confirmedFields: z.array(fieldNameSchema).optional(),
    overrides: z.array(z.enum(DOCUMENT_OVERRIDES)).optional(),
    dismissedNotices: z.array(noticeKindSchema).optional(),
    editedAt: clientTimeSchema.meta({description: "The client's clock at the edit."}),
    sentAt: clientTimeSchema.meta({description: "The client's clock at this request."}),
    utcOffsetMinutes: utcOffsetSchema,
  })
  .meta({id: 'DocumentPatch'});

export const documentIdsSchema = z.array(idSchema).min(1).max(MAX_BULK_DOCUMENT_COUNT);

const tagListSchema = z.array(z.string()).max(MAX_TAG_COUNT).optional();

export const bulkRequestSchema = z
  .object({
    workspaceId: idSchema,
    documentIds: documentIdsSchema,
    action: z.discriminatedUnion('type', [
      z.object({type: z.literal('tag'), addedTags: tagListSchema, removedTags: tagListSchema}),
      z.object({
        type: z.literal('mark_paid'),
        paidAt: z.string().meta({format: 'date'}),
        utcOffsetMinutes: utcOffsetSchema,
      }),
      z.object({type: z.literal('delete')}),
    ]),
  })
  .meta({id: 'BulkDocumentRequest'});

export const bulkResultSchema = z
  .object({
    succeededIds: z.array(idSchema),
    failures: z.array(
      z.object({
        documentId: idSchema,
        code: z.string().meta({description: '`not_found`, `forbidden` or a validation code.'}),
      }),
    ),
  })
  .meta({id: 'BulkDocumentResult'});

export type CountQuery = z.infer<typeof countQuerySchema>;
export type ListQuery = z.infer<typeof listQuerySchema>;
export type SyncQuery = z.infer<typeof syncQuerySchema>;
export type DocumentPatch = z.infer<typeof documentPatchSchema>;
export type BulkRequest = z.infer<typeof bulkRequestSchema>;
export type BulkResult = z.infer<typeof bulkResultSchema>;
