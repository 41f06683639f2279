import {type ReactElement, useState} from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  OfflineBanner,
  ScrollScreen,
  TabHeader,
} from '../../components';
import {ScanButton} from '../capture/ScanButton';
import {UnfinishedScanNotice} from '../capture/UnfinishedScanNotice';
import {ImportSheet} from '../uploads/ImportSheet';
import {UploadsBadgeButton} from '../uploads/UploadsBadgeButton';
import {WorkspaceSelector} from '../workspaces/WorkspaceSelector';

export function DocumentsScreen(): ReactElement {
  const [isImportVisible, setIsImportVisible] = useState(false);
  const openImport = (): void => setIsImportVisible(true);
  return (
    <>
      <TabHeader
        title={<WorkspaceSelector />}
        actions={
          <>
            <IconButton icon="tray-arrow-down" label="Import files" onPress={openImport} />
            <UploadsBadgeButton />
          </>
        }
      />
      <OfflineBanner />
      <ScrollScreen>
        <UnfinishedScanNotice />
        <EmptyState
          title="No documents yet"
          message="Scan a paper receipt, or import a PDF, photo or e-invoice.">
          <ScanButton />
          <Button title="Import" icon="tray-arrow-down" variant="tinted" onPress={openImport} />
        </EmptyState>
      </ScrollScreen>
      <ImportSheet isVisible={isImportVisible} onClose={() => setIsImportVisible(false)} />
    </>
  );
}
