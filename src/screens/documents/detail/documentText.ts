import type {FailureCause} from '../../../../server/src/domain/documentFields';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_SIZE_MB,
  MAX_PAGE_COUNT,
} from '../../../../server/src/domain/limits';
import type {EditContent} from '../../../services/edits/editPayload';
import type {OutboxRejection} from '../../../services/outbox/outboxEntry';

import {
  describeValue,
  FIELD_LABELS,
  listChangedFields,
  VALIDATION_MESSAGES,
} from './fields/fieldText';

export const FAILURE_MESSAGES: Record<FailureCause, string> = {
  password_protected:
    'This PDF is protected by a password. Import a copy without one, or fill in the details below.',
  damaged: 'The file is damaged. Import it again, or fill in the details below.',
  too_many_pages: `It has more than ${MAX_PAGE_COUNT} pages. Split it, or fill in the details below.`,
  too_large: 'Its pages are too large to read. You can fill in the details below.',
  timeout: 'Reading it took too long. Try again, or fill in the details below.',
  internal_error: 'Something went wrong on our side. Try again, or fill in the details below.',
};

export const ATTACHMENT_LIMIT_MESSAGE = `A document can have up to ${MAX_ATTACHMENT_COUNT} attachments.`;

const REJECTION_MESSAGES: Partial<Record<string, string>> = {
  ...VALIDATION_MESSAGES,
  not_found: 'The document was deleted, or you no longer have access to it.',
  membership_revoked: 'You’re no longer in its workspace.',
  forbidden: 'Your role in the workspace doesn’t allow this.',
  too_many_attachments: ATTACHMENT_LIMIT_MESSAGE,
  file_too_large: `Files can be up to ${MAX_FILE_SIZE_MB} MB.`,
  file_missing: 'The file is no longer on this device.',
};

export function describeOutboxRejection({code, errors}: OutboxRejection): string {
  const reasons = [...errors, {code}].flatMap(error => REJECTION_MESSAGES[error.code] ?? []);
  return [...new Set(reasons)].join(' ') || 'The server didn’t accept it.';
}

/** Lists an edit's values, one field per line. */
export function describeEdit({changes}: EditContent, currency: string | null): string {
  const lines = listChangedFields(changes).map(
    fieldName => `${FIELD_LABELS[fieldName]}: ${describeValue(fieldName, changes, currency)}`,
  );
  return lines.join('\n') || 'You marked it as checked.';
}
