import {eq} from 'drizzle-orm';
import {attachments, serializeAttachment} from '../attachments/tables.ts';
import {users} from '../auth/tables.ts';
import {getOnlyRow, type Queryable} from '../db/database.ts';
import {listSyncRecords} from '../destinations/sending/syncStatus.ts';
import {mailboxes} from '../mailboxes/tables.ts';
import type {DocumentAccess} from './documentAccess.ts';
import {listVisibleNotices} from './notices.ts';
import type {DocumentDetail} from './schemas.ts';
import {serializeSummaries} from './summaries.ts';
import {documentExtractions, documents} from './tables.ts';

export async function getDocumentDetail(
  queryable: Queryable,
  {access, document}: DocumentAccess,
): Promise<DocumentDetail> {
  const summary = getOnlyRow(await serializeSummaries(queryable, access, [document]));
  const [related] = await queryable
    .select({
      evidence: documentExtractions.evidence,
      hasUnreadLineItems: documentExtractions.hasUnreadLineItems,
      uploaderName: users.displayName,
      mailboxAddress: mailboxes.address,
    })
    .from(documents)
    .leftJoin(documentExtractions, eq(documentExtractions.documentId, documents.id))
    .leftJoin(users, eq(users.id, documents.uploaderId))
    .leftJoin(mailboxes, eq(mailboxes.id, documents.mailboxId))
    .where(eq(documents.id, document.id));
  const attachmentRows = await queryable
    .select()
    .from(attachments)
    .where(eq(attachments.documentId, document.id))
    .orderBy(attachments.createdAt);
  return {
    ...summary,
    evidence: related?.evidence ?? {},
    hasUnreadLineItems: related?.hasUnreadLineItems === true && document.lineItems.length === 0,
    uploaderName: related?.uploaderName ?? null,
    mailboxAddress: related?.mailboxAddress ?? null,
    notices: await listVisibleNotices(queryable, access, document),
    attachments: attachmentRows.map(serializeAttachment),
    syncRecords: await listSyncRecords(queryable, document),
  };
}
