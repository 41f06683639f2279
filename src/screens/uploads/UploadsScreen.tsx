import {FlashList} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  OfflineBanner,
  SectionHeader,
  SkeletonList,
  TabHeader,
} from '../../components';
import {ListCell} from '../../components/ListCell';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../hooks/useSession';
import {useStore} from '../../hooks/useStore';
import type {UploadItem} from '../../services/uploads/uploadItem';
import {CONTENT_COLUMN, makeStyles, SCREEN_MARGIN} from '../../theme';
import {ImportSheet} from './ImportSheet';
import {UploadItemSheets} from './UploadItemSheets';
import {UploadRow} from './UploadRow';
import {buildListEntries, type UploadListEntry} from './uploadSections';
import {type ItemSheetName, useUploadActions} from './useUploadActions';

/** Rows move between sections, so the list must not scroll to keep them in view. */
const FIXED_SCROLL_POSITION = {disabled: true};

function EmptyUploads({onImport}: {onImport?(): void}): ReactElement {
  const {uploadQueue} = useServices();
  const {isPending, error, refetch} = useQuery({
    queryKey: ['uploadQueueLoad'],
    queryFn: () => uploadQueue.loadItems().then(() => true),
    networkMode: 'always',
  });
  if (isPending) {
    return <SkeletonList />;
  }
  if (error) {
    return <ErrorState title="Couldn’t open your uploads" error={error} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon="cloud-check-outline"
      title="Nothing waiting to send"
      message="Scans and imports show up here. If you’re offline, they stay safe on this phone and send by themselves later.">
      {onImport && (
        <Button title="Import files" icon="tray-arrow-down" variant="tinted" onPress={onImport} />
      )}
    </EmptyState>
  );
}

export function UploadsScreen(): ReactElement {
  const styles = useStyles();
  const {uploadQueue} = useServices();
  const {workspaces, activeWorkspaceId} = useSession();
  const items = useStore(uploadQueue);
  const entries = useMemo(() => buildListEntries(items), [items]);
  const [isImportVisible, setIsImportVisible] = useState(false);
  const [sheet, setSheet] = useState<{name: ItemSheetName | null; item: UploadItem} | null>(null);
  const actions = useUploadActions(useCallback((name, item) => setSheet({name, item}), []));

  function renderEntry({item: entry}: {item: UploadListEntry}): ReactElement {
    if (entry.type === 'header') {
      return (
        <View style={styles.column}>
          <SectionHeader title={entry.title} detail={entry.detail} />
        </View>
      );
    }
    const {item, isFirst, isLast} = entry;
    const otherWorkspace = workspaces?.find(
      ({id}) => id === item.workspaceId && id !== activeWorkspaceId,
    );
    return (
      <View style={styles.column}>
        <UploadRow
          item={item}
          isFirst={isFirst}
          isLast={isLast}
          actions={actions}
          workspaceName={otherWorkspace?.name}
        />
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <TabHeader
        title="Uploads"
        actions={
          items.some(item => item.state === 'done') && (
            <Button
              title="Clear finished"
              variant="text"
              size="small"
              onPress={actions.clearFinishedItems}
            />
          )
        }
      />
      <OfflineBanner />
      {entries.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.column, styles.emptyContent]}>
          <EmptyUploads onImport={activeWorkspaceId ? () => setIsImportVisible(true) : undefined} />
        </ScrollView>
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={entry => entry.key}
          getItemType={entry => entry.type}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          contentContainerStyle={styles.listContent}
        />
      )}
      <ImportSheet isVisible={isImportVisible} onClose={() => setIsImportVisible(false)} />
      {sheet && (
        <UploadItemSheets
          item={uploadQueue.getItem(sheet.item.localId) ?? sheet.item}
          sheetName={sheet.name}
          actions={actions}
          onClose={() => setSheet({...sheet, name: null})}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN},
  emptyContent: {flexGrow: 1, paddingVertical: SCREEN_MARGIN},
  listContent: {paddingBottom: SCREEN_MARGIN},
}));
