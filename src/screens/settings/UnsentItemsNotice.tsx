import {type ReactElement, useSyncExternalStore} from 'react';
import {Notice} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useOutboxEntryCount} from '../../hooks/useOutboxEntryCount';
import {formatCount} from '../../utils/formatCount';

/** Counts what only this device holds. Renders nothing when everything has been sent. */
export function UnsentItemsNotice({title}: {title?: string}): ReactElement | null {
  const {scanner, uploadQueue} = useServices();
  const draftCount = scanner.getDraftCount(useAccount().key);
  const uploadCount = useSyncExternalStore(uploadQueue.subscribe, uploadQueue.getUnsentCount);
  const changeCount = useOutboxEntryCount();
  const lines = [
    uploadCount > 0 &&
      `${formatCount(uploadCount, 'upload is', 'uploads are')} waiting to be sent.`,
    changeCount > 0 &&
      `${formatCount(changeCount, 'edit or message is', 'edits or messages are')} waiting to be sent.`,
    draftCount > 0 && `${formatCount(draftCount, 'scan is', 'scans are')} unfinished.`,
  ].filter(Boolean);
  return lines.length > 0 ? (
    <Notice tone="warning" title={title} message={lines.join('\n')} />
  ) : null;
}
