import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {BottomSheet, Button, Notice} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useStore} from '../../../hooks/useStore';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import type {DocumentReference} from '../../../services/edits/editPayload';
import type {Outbox} from '../../../services/outbox/createOutbox';
import type {OutboxEntry, OutboxFile} from '../../../services/outbox/outboxEntry';
import {SCREEN_MARGIN} from '../../../theme';
import {formatCount} from '../../../utils/formatCount';
import {formatDateTime} from '../../../utils/formatDate';
import {getDocumentTitle} from '../list/documentText';
import {describeEdit, describeOutboxRejection} from './documentText';
import {DiscardButton} from './sections/DiscardButton';
import {NoticeButton} from './sections/NoticeButton';
import {useRunAction} from './useRunAction';

interface RejectedChange {
  entry: OutboxEntry<DocumentReference>;
  outbox: Pick<Outbox<unknown>, 'retryEntry' | 'removeEntry'>;
  message: string;
}

function useRejectedChanges<Payload extends DocumentReference>(
  outbox: Outbox<Payload>,
  describeEntry: (entry: OutboxEntry<Payload>) => string,
): RejectedChange[] {
  return useStore(outbox).flatMap(entry =>
    entry.rejection
      ? {
          entry,
          outbox,
          message: `${describeOutboxRejection(entry.rejection)}\n${describeEntry(entry)}`,
        }
      : [],
  );
}

/** Lists the changes that the server refused, also those whose document can no longer be opened. */
export function RejectedChangesNotice({
  onOpenDocument,
}: {
  onOpenDocument(documentId: string): void;
}): ReactElement {
  const {edits, platform} = useServices();
  const cache = useWorkspaceCache();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const changes = [
    ...useRejectedChanges(edits.editOutbox, ({payload}) => describeEdit(payload, null)),
    ...useRejectedChanges(edits.attachmentOutbox, ({file}) =>
      file ? `Attachment: ${file.name}` : 'You removed an attachment.',
    ),
  ];

  function getTitle({payload, createdAtMs}: RejectedChange['entry']): string {
    const document = cache.getListEntry(payload.documentId);
    const time = formatDateTime(createdAtMs);
    return document ? `${getDocumentTitle(document)} · ${time}` : time;
  }

  async function shareFile({path, name, mimeType}: OutboxFile): Promise<void> {
    const uri = await platform.fileStorage.getUri(path);
    await platform.shareSheet.shareFiles([{uri, name, mimeType}]);
  }

  function resolveChange(action: Promise<void>): void {
    setIsOpen(changes.length > 1);
    runAction(action);
  }

  /** Sending an invalid value again cannot succeed, so the detail offers to correct it. */
  function renderRemedy(
    {id, payload, rejection}: RejectedChange['entry'],
    outbox: RejectedChange['outbox'],
  ): ReactElement {
    return rejection?.errors.length && cache.getListEntry(payload.documentId) ? (
      <NoticeButton
        title="Open the document"
        onPress={() => {
          setIsOpen(false);
          onOpenDocument(payload.documentId);
        }}
      />
    ) : (
      <NoticeButton title="Try again" onPress={() => resolveChange(outbox.retryEntry(id))} />
    );
  }

  return (
    <>
      {changes.length > 0 && (
        <Button
          title={`${formatCount(changes.length, 'change wasn’t', 'changes weren’t')} saved`}
          icon="alert-circle-outline"
          variant="dangerTinted"
          size="small"
          onPress={() => setIsOpen(true)}
          style={styles.button}
        />
      )}
      <BottomSheet isVisible={isOpen} title="Not saved" onClose={() => setIsOpen(false)}>
        {changes.map(({entry, entry: {id, file}, outbox, message}) => (
          <Notice key={id} tone="error" title={getTitle(entry)} message={message}>
            {renderRemedy(entry, outbox)}
            {file && (
              <NoticeButton title="Save a copy" onPress={() => runAction(shareFile(file))} />
            )}
            <DiscardButton onDiscard={() => resolveChange(outbox.removeEntry(id))} />
          </Notice>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({button: {marginHorizontal: SCREEN_MARGIN, marginTop: 8}});
