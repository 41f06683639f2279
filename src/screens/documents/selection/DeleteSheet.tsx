import type {ReactElement} from 'react';
import {ConfirmSheet, Notice} from '../../../components';
import {formatCount} from '../../../utils/formatCount';
import {type BulkSheetProps, useBulkAction} from './useBulkAction';

export function DeleteSheet(props: BulkSheetProps): ReactElement {
  const {applyAction, isPending, errorMessage, closeSheet} = useBulkAction(props);
  const deletableDocuments = props.documents.filter(({permissions}) => permissions.canDelete);
  const keptCount = props.documents.length - deletableDocuments.length;
  return (
    <ConfirmSheet
      isVisible={props.isVisible}
      title={`Delete ${formatCount(deletableDocuments.length, 'document')}?`}
      message="The pages and attachments are deleted too, for everyone in this workspace. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
      isLoading={isPending}
      error={errorMessage}
      onConfirm={() => applyAction(deletableDocuments, {type: 'delete'})}
      onClose={closeSheet}>
      {keptCount > 0 && (
        <Notice
          message={`${formatCount(keptCount, 'document stays', 'documents stay')}. You can only delete what you added yourself.`}
        />
      )}
    </ConfirmSheet>
  );
}
