import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_ATTACHMENT_COUNT} from '../../../../../server/src/domain/limits';
import {
  ActionSheet,
  CardGroup,
  ConfirmSheet,
  IconButton,
  ListRow,
  Notice,
  SectionHeader,
} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import {useStore} from '../../../../hooks/useStore';
import type {ExternalFile} from '../../../../platform/types';
import type {DocumentDetail} from '../../../../types/documents';
import {formatFileSize} from '../../../../utils/formatFileSize';
import {describeRejection} from '../../../uploads/uploadMessages';
import {ATTACHMENT_LIMIT_MESSAGE, describeOutboxRejection} from '../documentText';
import type {OpenableFile} from '../useFileOpener';
import {useRunAction} from '../useRunAction';
import {AddRow} from './AddRow';
import {type AttachmentRow, listAttachmentRows} from './attachmentRows';

const PICKER_FAILURE = 'Couldn’t open your files. Please try again.';
const CAMERA_FAILURE = 'Couldn’t open the camera. Check that Slipstack may use it in Settings.';

function describeRow({sizeBytes, isUnsent, rejection}: AttachmentRow): string {
  if (rejection) {
    return `Not added. ${describeOutboxRejection(rejection)}`;
  }
  return formatFileSize(sizeBytes) + (isUnsent ? ' · Waiting to send' : '');
}

interface AttachmentsSectionProps {
  document: DocumentDetail;
  onOpen(file: OpenableFile): void;
}

export function AttachmentsSection({document, onOpen}: AttachmentsSectionProps): ReactElement {
  const {edits, platform} = useServices();
  const runAction = useRunAction();
  const rows = listAttachmentRows(document, useStore(edits.attachmentOutbox));
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | null>(null);
  const [removedRow, setRemovedRow] = useState<AttachmentRow | null>(null);
  const [problems, setProblems] = useState<string[]>([]);
  const {canEdit} = document.permissions;
  const freeCount = MAX_ATTACHMENT_COUNT - rows.length;

  async function addFiles(files: ExternalFile[]): Promise<void> {
    const newProblems = files.length > freeCount ? [ATTACHMENT_LIMIT_MESSAGE] : [];
    for (const file of files.slice(0, freeCount)) {
      await edits
        .addAttachment(document, file)
        .catch(error => newProblems.push(`${file.name}: ${describeRejection(error)}`));
    }
    setProblems(newProblems);
  }

  function pickFiles(selection: Promise<ExternalFile[]>, failureMessage: string): void {
    selection.then(addFiles, () => setProblems([failureMessage]));
  }

  function removeRow({id, isUnsent}: AttachmentRow): void {
    setOpenSheet(null);
    runAction(
      isUnsent ? edits.attachmentOutbox.removeEntry(id) : edits.removeAttachment(document, id),
    );
  }

  return (
    <>
      <SectionHeader title="Attachments" />
      <CardGroup>
        {rows.map(row => (
          <View key={row.id} style={styles.row}>
            <View style={styles.file}>
              <ListRow
                icon={row.mimeType.startsWith('image/') ? 'image-outline' : 'file-outline'}
                title={row.name}
                subtitle={describeRow(row)}
                subtitleColor={row.rejection ? 'errorText' : undefined}
                hasChevron={false}
                onPress={() => onOpen(row)}
              />
            </View>
            {canEdit && (
              <IconButton
                icon="trash-can-outline"
                size={20}
                color="textSecondary"
                label={`Remove ${row.name}`}
                onPress={() => {
                  setRemovedRow(row);
                  setOpenSheet('remove');
                }}
              />
            )}
          </View>
        ))}
        {canEdit && freeCount > 0 && (
          <AddRow title="Add an attachment" icon="paperclip" onPress={() => setOpenSheet('add')} />
        )}
      </CardGroup>
      {problems.length > 0 && (
        <Notice tone="error" message={problems.join('\n')} style={styles.problems} />
      )}
      <ActionSheet
        isVisible={openSheet === 'add'}
        title="Add an attachment"
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            title: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => pickFiles(platform.filePicker.takePhoto(), CAMERA_FAILURE),
          },
          {
            title: 'Photo library',
            icon: 'image-multiple-outline',
            onPress: () => pickFiles(platform.filePicker.pickPhotos(freeCount), PICKER_FAILURE),
          },
          {
            title: 'Files',
            icon: 'folder-outline',
            onPress: () => pickFiles(platform.filePicker.pickFiles(), PICKER_FAILURE),
          },
        ]}
      />
      {removedRow && (
        <ConfirmSheet
          isVisible={openSheet === 'remove'}
          title="Remove this attachment?"
          message={`${removedRow.name} will be deleted. This can’t be undone.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeRow(removedRow)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  file: {flex: 1},
  problems: {marginTop: 8},
});
