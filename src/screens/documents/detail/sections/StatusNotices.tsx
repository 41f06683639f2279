import type {ReactElement} from 'react';
import {isPendingStatus} from '../../../../../server/src/domain/documentState';
import {Notice} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import {type EditContent, EMPTY_EDIT} from '../../../../services/edits/editPayload';
import type {Schemas} from '../../../../types/api';
import type {DocumentDetail} from '../../../../types/documents';
import {FAILURE_MESSAGES} from '../documentText';
import {formatInputValue} from '../fields/fieldText';
import {useRunAction} from '../useRunAction';
import {NoticeButton} from './NoticeButton';

interface StatusNoticesProps {
  document: DocumentDetail;
  onOpenDocument(documentId: string): void;
}

function describeNotice({kind, previousIban}: Schemas['DocumentNotice']): {
  title: string;
  message: string;
  dismissLabel: string;
} {
  return kind === 'possible_duplicate'
    ? {
        title: 'Possible duplicate',
        message: 'Another document has the same vendor, date and total.',
        dismissLabel: 'Keep both',
      }
    : {
        title: 'Bank details changed',
        message: `Earlier invoices from this vendor used ${formatInputValue('paymentIban', previousIban)}. Check with them before you pay.`,
        dismissLabel: 'I’ve checked',
      };
}

/** Explains a status other than ready or needs review, and shows the open notices. */
export function StatusNotices({document, onOpenDocument}: StatusNoticesProps): ReactElement {
  const {edits} = useServices();
  const runAction = useRunAction();
  const {status, failureCause, duplicateOfId, permissions} = document;

  function renderEditButton(title: string, edit: Partial<EditContent>): ReactElement | null {
    const saveEdit = (): void => runAction(edits.saveEdit(document, {...EMPTY_EDIT, ...edit}));
    return permissions.canEdit ? <NoticeButton title={title} onPress={saveEdit} /> : null;
  }

  return (
    <>
      {isPendingStatus(status) && (
        <Notice
          icon="text-recognition"
          title="Reading this document"
          message="The details will appear in a moment. Anything you type now is kept."
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          title="Couldn’t read this document"
          message={FAILURE_MESSAGES[failureCause ?? 'internal_error']}>
          {permissions.canReprocess && (
            <NoticeButton
              title="Read again"
              onPress={() => runAction(edits.reprocessDocument(document))}
            />
          )}
        </Notice>
      )}
      {status === 'not_invoice' && (
        <Notice
          tone="neutral"
          icon="file-cancel-outline"
          title="Not an invoice"
          message="This doesn’t look like a receipt or an invoice, so it won’t go to your books.">
          {renderEditButton('This is an invoice', {overrides: ['is_invoice']})}
        </Notice>
      )}
      {status === 'duplicate' && (
        <Notice
          tone="neutral"
          icon="content-copy"
          title="Duplicate"
          message={
            duplicateOfId ? 'This is a copy of an earlier document.' : 'Already in this workspace'
          }>
          {duplicateOfId && (
            <NoticeButton title="View the original" onPress={() => onOpenDocument(duplicateOfId)} />
          )}
          {renderEditButton('Not a duplicate', {overrides: ['not_duplicate']})}
        </Notice>
      )}
      {document.notices.map(notice => {
        const {dismissLabel, ...text} = describeNotice(notice);
        return (
          <Notice key={notice.kind} tone="warning" {...text}>
            <NoticeButton
              title="View the other"
              onPress={() => onOpenDocument(notice.relatedDocumentId)}
            />
            {renderEditButton(dismissLabel, {dismissedNotices: [notice.kind]})}
          </Notice>
        );
      })}
    </>
  );
}
