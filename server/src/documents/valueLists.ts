import {and, count, desc, eq, isNotNull, sql} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {mailboxes} from '../mailboxes/tables.ts';
import type {DocumentValues} from './schemas.ts';
import {documents} from './tables.ts';
import {buildVisibilityCondition, type Viewer} from './visibility.ts';

const MAX_VALUE_COUNT = 2000;

/** Lists the vendors, tags and mailboxes that occur in the documents that `viewer` may see. */
export async function listDocumentValues(
  queryable: Queryable,
  viewer: Viewer,
): Promise<DocumentValues> {
  const isVisible = buildVisibilityCondition(viewer);
  const commonVendorName = sql<string>`mode() within group (order by ${documents.vendorName} collate "C")`;
  const tag = sql<string>`unnest(${documents.tags})`;
  const [vendors, tags, mailboxValues] = await Promise.all([
    queryable
      .select({name: commonVendorName, documentCount: count()})
      .from(documents)
      .where(and(isVisible, isNotNull(documents.vendorKey)))
      .groupBy(documents.vendorKey)
      .orderBy(desc(count()), documents.vendorKey)
      .limit(MAX_VALUE_COUNT),
    queryable
      .select({name: tag, documentCount: count()})
      .from(documents)
      .where(isVisible)
      .groupBy(tag)
      .orderBy(desc(count()), tag)
      .limit(MAX_VALUE_COUNT),
    queryable
      .select({id: mailboxes.id, address: mailboxes.address, documentCount: count()})
      .from(documents)
      .innerJoin(mailboxes, eq(mailboxes.id, documents.mailboxId))
      .where(isVisible)
      .groupBy(mailboxes.id)
      .orderBy(desc(count()), mailboxes.address),
  ]);
  return {vendors, tags, mailboxes: mailboxValues};
}
