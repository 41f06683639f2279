import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useRef} from 'react';
import {ActivityIndicator} from 'react-native';
import type {DocumentQuery} from '../../../../server/src/domain/documentQuery';
import {AppText, BottomSheet, CardGroup, type IconName, ListRow, Notice} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useStore} from '../../../hooks/useStore';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import type {OutgoingFile} from '../../../platform/ShareSheet';
import {
  type ExportFormat,
  type ExportSelection,
  getExportUrlPath,
} from '../../../services/api/documentsApi';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import {useColors} from '../../../theme';
import type {ListedDocument} from '../../../types/documents';
import {formatCount} from '../../../utils/formatCount';
import {getToday} from '../../../utils/formatDate';

interface FormatOption {
  format: ExportFormat;
  title: string;
  subtitle: string;
  icon: IconName;
  mimeType: string;
}

const FORMAT_OPTIONS: FormatOption[] = [
  {
    format: 'xlsx',
    title: 'Excel workbook',
    subtitle: 'One row per document, ready to add up',
    icon: 'file-table-outline',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  {
    format: 'csv',
    title: 'CSV file',
    subtitle: 'For importing into accounting software',
    icon: 'file-delimited-outline',
    mimeType: 'text/csv',
  },
  {
    format: 'zip',
    title: 'ZIP of the originals',
    subtitle: 'Every scan and file, named by date and vendor',
    icon: 'folder-zip-outline',
    mimeType: 'application/zip',
  },
];

interface ExportSheetProps {
  isVisible: boolean;
  query: DocumentQuery;
  /** Undefined exports every result of `query`. */
  selection?: ExportSelection;
  /** The exported documents that the device has loaded. */
  documents: ListedDocument[];
  /** Undefined while it is unknown. */
  documentCount: number | undefined;
  onClose(): void;
}

export function ExportSheet({
  isVisible,
  query,
  selection,
  documents,
  documentCount,
  onClose,
}: ExportSheetProps): ReactElement {
  const colors = useColors();
  const {documentCache, platform} = useServices();
  const showToast = useToast();
  const workspace = useWorkspace();
  const cache = useWorkspaceCache();
  const isOnline = useIsOnline();
  const hasPendingEdits = useStore(documentCache.pendingChanges).size > 0;
  const hasNonInvoices =
    isVisible && documents.some(({status}) => status === 'duplicate' || status === 'not_invoice');
  const exportedFileRef = useRef<OutgoingFile | null>(null);
  const download = useMutation({
    async mutationFn({format, mimeType}: FormatOption): Promise<OutgoingFile> {
      const urlPath = getExportUrlPath(workspace.id, format, query, selection);
      const uri = await cache.downloadExport(urlPath, `documents.${format}`);
      return {uri, mimeType, name: `${workspace.name} ${getToday()}.${format}`};
    },
  });

  function closeSheet(): void {
    // Detaches a download in progress, so that it does not open the share sheet later.
    download.reset();
    onClose();
  }

  function exportDocuments(option: FormatOption): void {
    download.mutate(option, {
      onSuccess(file) {
        exportedFileRef.current = file;
        closeSheet();
      },
    });
  }

  function shareExportedFile(): void {
    const file = exportedFileRef.current;
    exportedFileRef.current = null;
    if (file) {
      platform.shareSheet
        .shareFiles([file])
        .catch(() => showToast('Couldn’t share the export. Please try again.', {tone: 'error'}));
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Export ${documentCount === undefined ? 'documents' : formatCount(documentCount, 'document')}`}
      onClose={closeSheet}
      onClosed={shareExportedFile}>
      {!selection && (
        <AppText color="textSecondary">
          Everything in the list is included. Use Filter to export one period.
        </AppText>
      )}
      {hasNonInvoices && (
        <Notice
          tone="warning"
          message="This includes duplicates or documents that aren’t invoices. Filter by status to leave them out."
        />
      )}
      <CardGroup isOutlined>
        {FORMAT_OPTIONS.map(option => (
          <ListRow
            key={option.format}
            icon={option.icon}
            title={option.title}
            subtitle={option.subtitle}
            isDisabled={!isOnline || download.isPending}
            trailing={
              download.isPending && download.variables === option ? (
                <ActivityIndicator
                  accessible
                  accessibilityLabel="Preparing the export"
                  color={colors.primaryText}
                />
              ) : undefined
            }
            onPress={() => exportDocuments(option)}
          />
        ))}
      </CardGroup>
      {!isOnline && <Notice icon="cloud-off-outline" message="Export is available when online." />}
      {isOnline && hasPendingEdits && (
        <Notice
          tone="warning"
          message="Changes that are still waiting to send won’t be included."
        />
      )}
      {download.error && <Notice tone="error" message={getErrorMessage(download.error)} />}
    </BottomSheet>
  );
}
