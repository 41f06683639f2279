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
  // Counting each spelling first avoids sorting all of a vendor's rows.
  const spellings = queryable
    .select({key: documents.vendorKey, name: documents.vendorName, count: count().as('count')})
    .from(documents)
    .where(and(isVisible, isNotNull(documents.vendorKey)))
    .groupBy(documents.vendorKey, documents.vendorName)
    .as('spellings');
  const commonVendorName = sql<string>`(array_agg(${spellings.name} order by ${spellings.count} desc, ${spellings.name} collate "C"))[1]`;
  const vendorDocumentCount = sql`sum(${spellings.count})`.mapWith(Number);
  const tag = sql<string>`unnest(${documents.tags})`;
  const [vendors, tags, mailboxValues] = await Promise.all([
    queryable
      .select({name: commonVendorName, documentCount: vendorDocumentCount})
      .from(spellings)
      .groupBy(spellings.key)
      .orderBy(desc(vendorDocumentCount), spellings.key)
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
