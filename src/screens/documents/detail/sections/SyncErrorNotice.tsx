import type {ReactElement} from 'react';
import {Button, Notice} from '../../../../components';
import type {DocumentDetail} from '../../../../types/documents';
import {DESTINATION_KINDS} from '../../../destinations/destinationKinds';

interface SyncErrorNoticeProps {
  document: DocumentDetail;
  onShowDetails(): void;
}

/** Points from the top of the form to the failed rows of `SyncSection`. */
export function SyncErrorNotice({
  document,
  onShowDetails,
}: SyncErrorNoticeProps): ReactElement | null {
  const names = document.syncRecords
    .filter(({state}) => state === 'error')
    .map(({destination}) => DESTINATION_KINDS[destination.kind].name);
  return names.length === 0 ? null : (
    <Notice
      tone="error"
      icon="sync-alert"
      message={`This couldn’t be sent to ${names.join(' or ')}.`}>
      <Button title="See why" size="small" onPress={onShowDetails} />
    </Notice>
  );
}
