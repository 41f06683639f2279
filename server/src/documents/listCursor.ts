import {sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {isDateString} from '../domain/calendarDate.ts';
import {
  getSortDate,
  MISSING_VENDOR_SORT_KEY,
  parseSort,
  type DocumentSort,
  type QueryableDocument,
} from '../domain/documentQuery.ts';
import {isDecimalString} from '../domain/money.ts';
import {createValidationError} from '../http/problems.ts';
import {idSchema, timestampSchema} from '../http/schemas.ts';
import {getSortKeys} from './queryConditions.ts';

const KEY_VALUE_SCHEMAS = {
  date: z.tuple([z.string().refine(isDateString), timestampSchema, idSchema]),
  total: z.tuple([z.string().refine(isDecimalString), timestampSchema, idSchema]),
  vendor: z.tuple([z.string(), timestampSchema, idSchema]),
  created: z.tuple([timestampSchema, idSchema]),
};

/** Encodes the sort keys of the last document of a page. */
export function encodeListCursor(
  sort: DocumentSort,
  document: Pick<
    QueryableDocument,
    'id' | 'createdAt' | 'invoiceDate' | 'grossTotal' | 'vendorKey'
  >,
): string {
  const leadingValues = {
    date: [getSortDate(document)],
    total: [document.grossTotal ?? '0'],
    vendor: [document.vendorKey ?? MISSING_VENDOR_SORT_KEY],
    created: [],
  }[parseSort(sort).field];
  const cursor = {sort, values: [...leadingValues, document.createdAt, document.id]};
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeKeyValues(sort: DocumentSort, cursor: string): string[] {
  const schema = z.object({
    sort: z.literal(sort),
    values: KEY_VALUE_SCHEMAS[parseSort(sort).field],
  });
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())).values;
  } catch {
    const message = `Must be the nextCursor of a page with sort ${sort}`;
    throw createValidationError([{field: 'cursor', code: 'invalid_cursor', message}]);
  }
}

/** Selects the rows after `cursor` with one row comparison, which seeks in the sort's index. */
export function buildCursorCondition(sort: DocumentSort, cursor: string): SQL {
  const operator = sql.raw(parseSort(sort).isDescending ? '<' : '>');
  return sql`(${sql.join(getSortKeys(sort), sql`, `)}) ${operator} ${decodeKeyValues(sort, cursor)}`;
}
