import {
  and,
  arrayOverlaps,
  asc,
  desc,
  eq,
  gte,
  inArray,
  like,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  parseSort,
  PAYABLE_STATUSES,
  type DocumentFilters,
  type DocumentQuery,
  type DocumentSort,
} from '../domain/documentQuery.ts';
import {getSearchPatterns} from '../domain/searchText.ts';
import {getVendorKey, normalizeTags} from '../domain/text.ts';
import {documents, SORT_EXPRESSIONS} from './tables.ts';
import {buildVisibilityCondition, type Viewer} from './visibility.ts';

export const IS_UNPAID = and(not(documents.isPaid), inArray(documents.status, PAYABLE_STATUSES));

function buildFilterConditions(filters: DocumentFilters): (SQL | undefined)[] {
  const {dateFrom, dateTo, paymentStatus, hasSyncError, mailboxIds = [], statuses = []} = filters;
  const vendorKeys = (filters.vendors ?? []).map(name => getVendorKey(name) ?? '');
  const tags = normalizeTags(filters.tags ?? []);
  return [
    filters.ids?.length ? inArray(documents.id, filters.ids) : undefined,
    statuses.length > 0 ? inArray(documents.status, statuses) : undefined,
    hasSyncError === undefined ? undefined : eq(documents.hasSyncError, hasSyncError),
    paymentStatus === 'paid' ? eq(documents.isPaid, true) : undefined,
    paymentStatus === 'unpaid' ? IS_UNPAID : undefined,
    // The second bound of each pair is redundant, but lets the date sort seek in its index.
    dateFrom && and(gte(documents.invoiceDate, dateFrom), gte(SORT_EXPRESSIONS.date, dateFrom)),
    dateTo && and(lte(documents.invoiceDate, dateTo), lte(SORT_EXPRESSIONS.date, dateTo)),
    vendorKeys.length > 0 ? inArray(documents.vendorKey, vendorKeys) : undefined,
    mailboxIds.length > 0 ? inArray(documents.mailboxId, mailboxIds) : undefined,
    tags.length > 0 ? arrayOverlaps(documents.tags, tags) : undefined,
  ].map(condition => condition || undefined);
}

/** The SQL form of `createDocumentMatcher`, limited to what `viewer` may see. */
export function buildQueryCondition(
  viewer: Viewer,
  {q = '', filters = {}}: DocumentQuery,
): SQL | undefined {
  return and(
    buildVisibilityCondition(viewer),
    ...buildFilterConditions(filters),
    // A pattern has no punctuation except periods, so it cannot contain a LIKE wildcard.
    ...getSearchPatterns(q).map(pattern => like(documents.searchText, `%${pattern}%`)),
  );
}

/** Returns the expressions that order the rows uniquely, as the sort's index has them. */
export function getSortKeys(sort: DocumentSort): SQL[] {
  const {field} = parseSort(sort);
  const tieKeys = [sql`${documents.createdAt}`, sql`${documents.id}`];
  return field === 'created' ? tieKeys : [SORT_EXPRESSIONS[field], ...tieKeys];
}

export function buildOrder(sort: DocumentSort): SQL[] {
  return getSortKeys(sort).map(key => (parseSort(sort).isDescending ? desc(key) : asc(key)));
}
