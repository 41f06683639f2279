import type {ServerContext} from '../context.ts';
import {getCalendarDate, MAX_UTC_OFFSET_MINUTES} from '../domain/calendarDate.ts';
import {applyDocumentEdit, getServerEditTime, selectLatestChanges} from '../domain/documentEdit.ts';
import {getDuplicateKey} from '../domain/duplicateKey.ts';
import * as limits from '../domain/limits.ts';
import {validateChanges, type ValidationErrorCode} from '../domain/validation.ts';
import {createValidationError} from '../http/problems.ts';
import {learnCorrections} from './corrections.ts';
import {requireDocumentAccess, type DocumentAccess} from './documentAccess.ts';
import {runDocumentWrite, saveDocument, type DocumentWrite} from './documentWriter.ts';
import {listVisibleNotices} from './notices.ts';
import type {DocumentPatch} from './requestSchemas.ts';
import type {DocumentRow} from './tables.ts';

const VALIDATION_MESSAGES: Record<ValidationErrorCode, string> = {
  invalid_amount: 'Must be a decimal number with at most 15 integer digits',
  invalid_date: 'Must be a date in the format YYYY-MM-DD',
  invalid_currency: 'Must be a three-letter currency code',
  too_long:
    `Exceeds the length limit (fields ${limits.MAX_TEXT_FIELD_LENGTH}, ` +
    `notes ${limits.MAX_NOTES_LENGTH}, tags ${limits.MAX_TAG_LENGTH}, ` +
    `line descriptions ${limits.MAX_LINE_DESCRIPTION_LENGTH})`,
  too_many: `Exceeds ${limits.MAX_TAG_COUNT} tags or ${limits.MAX_LINE_ITEM_COUNT} line items`,
  negative_gross_requires_credit_tag: 'A negative grossTotal requires the tag "credit"',
  due_date_before_invoice_date: 'dueDate must not precede invoiceDate',
  paid_date_required: 'Paid date required when isPaid is true',
  paid_date_in_future: 'paidAt must not be in the future',
};

/** Authorizes a change to one document, then runs `callback` on its current row under the lock. */
export async function runDocumentEdit<Result>(
  context: ServerContext,
  userId: string,
  documentId: string,
  callback: (write: DocumentWrite, target: DocumentAccess) => Promise<Result>,
): Promise<Result> {
  const {access} = await requireDocumentAccess(context.database, userId, documentId);
  return runDocumentWrite(context, access.workspaceId, async write =>
    callback(
      write,
      await requireDocumentAccess(write.transaction, userId, documentId, 'editDocuments'),
    ),
  );
}

/** Validates and merges `patch`. `receivedAt` is the server's time when the request arrived. */
export async function editDocument(
  write: DocumentWrite,
  {access, document}: DocumentAccess,
  patch: DocumentPatch,
  receivedAt: Date,
): Promise<DocumentRow> {
  const {overrides = [], utcOffsetMinutes = MAX_UTC_OFFSET_MINUTES} = patch;
  const edit = {...patch, editedAt: getServerEditTime(receivedAt, patch)};
  const today = getCalendarDate(receivedAt, utcOffsetMinutes);
  const errors = validateChanges(document, selectLatestChanges(document, edit), today);
  if (errors.length > 0) {
    throw createValidationError(
      errors.map(error => ({...error, message: VALIDATION_MESSAGES[error.code]})),
    );
  }

  const edited = applyDocumentEdit(document, edit);
  edited.isMarkedInvoice ||= overrides.includes('is_invoice');
  if (overrides.includes('not_duplicate')) {
    edited.dismissedDuplicateKey = getDuplicateKey(edited) ?? '';
  }
  // A dismissal covers the IBAN that the person saw, and only a notice that they may see.
  const keptDismissals = document.dismissedNotices.filter(
    kind => kind !== 'bank_details_changed' || edited.paymentIban === document.paymentIban,
  );
  const newDismissals = (await listVisibleNotices(write.transaction, access, document))
    .map(notice => notice.kind)
    .filter(kind => patch.dismissedNotices?.includes(kind));
  edited.dismissedNotices = [...keptDismissals, ...newDismissals];

  await learnCorrections(write.transaction, document, edited);
  return saveDocument(write, document, edited);
}
