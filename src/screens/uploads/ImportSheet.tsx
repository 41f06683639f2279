import {type ReactElement, useState} from 'react';
import {MAX_BATCH_SHOT_COUNT, MAX_FILE_SIZE_MB} from '../../../server/src/domain/limits';
import {ActionSheet, AppText, BottomSheet, Button} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useOptionalWorkspace} from '../../context/WorkspaceContext';
import type {ExternalFile} from '../../platform/types';
import {importFiles, type ImportReport} from '../../services/uploads/importFiles';
import {formatCount} from '../../utils/formatCount';
import {logError} from '../../utils/logError';
import {FileList} from './FileList';
import {describeQueuedFiles} from './uploadMessages';

interface ImportSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** Called when at least one file was queued, after the user has seen any rejections. */
  onQueued?(): void;
}

/** Imports files or photos into the active workspace. Keep it mounted after `onClose`. */
export function ImportSheet({isVisible, onClose, onQueued}: ImportSheetProps): ReactElement | null {
  const {uploadQueue, platform} = useServices();
  const {filePicker, fileStorage} = platform;
  const account = useAccount();
  const workspace = useOptionalWorkspace();
  const showToast = useToast();
  const [report, setReport] = useState<ImportReport>({queuedCount: 0, rejectedFiles: []});
  const [isReportVisible, setIsReportVisible] = useState(false);
  if (!workspace) {
    return null;
  }
  const destination = {accountKey: account.key, workspaceId: workspace.id};

  async function importSelection(selection: Promise<ExternalFile[]>): Promise<void> {
    try {
      const nextReport = await importFiles(
        {uploadQueue, fileStorage},
        await selection,
        destination,
      );
      if (nextReport.rejectedFiles.length > 0) {
        setReport(nextReport);
        setIsReportVisible(true);
      } else if (nextReport.queuedCount > 0) {
        showToast(describeQueuedFiles(nextReport.queuedCount));
        onQueued?.();
      }
    } catch (error) {
      logError('Picking files', error);
      showToast('Those files couldn’t be opened. Please try again.', {tone: 'error'});
    }
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title="Import"
        onClose={onClose}
        actions={[
          {
            title: 'Files',
            subtitle: `PDF, photo or e-invoice, up to ${MAX_FILE_SIZE_MB} MB`,
            icon: 'folder-outline',
            onPress: () => importSelection(filePicker.pickFiles()),
          },
          {
            title: 'Photo library',
            subtitle: 'Each photo becomes its own document',
            icon: 'image-multiple-outline',
            onPress: () => importSelection(filePicker.pickPhotos(MAX_BATCH_SHOT_COUNT)),
          },
        ]}
      />
      <BottomSheet
        isVisible={isReportVisible}
        title={`${formatCount(report.rejectedFiles.length, 'file')} not imported`}
        onClose={() => setIsReportVisible(false)}
        onClosed={report.queuedCount > 0 ? onQueued : undefined}
        footer={<Button title="OK" onPress={() => setIsReportVisible(false)} />}>
        <FileList files={report.rejectedFiles} />
        {report.queuedCount > 0 && (
          <AppText color="textSecondary">
            {formatCount(report.queuedCount, 'other file was', 'other files were')} added to
            Uploads.
          </AppText>
        )}
      </BottomSheet>
    </>
  );
}
