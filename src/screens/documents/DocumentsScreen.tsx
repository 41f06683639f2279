import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DEFAULT_DOCUMENT_SORT, type DocumentQuery} from '../../../server/src/domain/documentQuery';
import {IconButton, OfflineBanner, TabHeader} from '../../components';
import {useDocumentList} from '../../hooks/useDocumentList';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {makeStyles} from '../../theme';
import {ScanButton} from '../capture/ScanButton';
import {ImportSheet} from '../uploads/ImportSheet';
import {UploadsBadgeButton} from '../uploads/UploadsBadgeButton';
import {WorkspaceSelector} from '../workspaces/WorkspaceSelector';
import {DocumentDetailPane} from './detail/DocumentDetailPane';
import {DocumentSearch, type DocumentsSheetName, DocumentsToolbar} from './DocumentsToolbar';
import {ExportSheet} from './export/ExportSheet';
import {FilterSheet} from './filters/FilterSheet';
import {countActiveFilters} from './filters/filterState';
import {SortSheet} from './filters/SortSheet';
import {DocumentCardList} from './list/DocumentCardList';
import {NoDocumentsState, NoResultsState} from './list/DocumentsEmptyState';
import {ListNotices} from './list/ListNotices';
import {SelectionActions} from './selection/SelectionActions';
import {SelectionHeader} from './selection/SelectionHeader';
import {useSelection} from './selection/useSelection';
import {ColumnSheet} from './table/ColumnSheet';
import {DocumentTable} from './table/DocumentTable';
import {useOpenDocument} from './useOpenDocument';

const INITIAL_QUERY: Required<DocumentQuery> = {q: '', filters: {}, sort: DEFAULT_DOCUMENT_SORT};
/** Lets the last row scroll clear of the Scan button. */
const SCAN_BUTTON_INSET = 88;

export function DocumentsScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState(INITIAL_QUERY);
  const [sheetName, setSheetName] = useState<DocumentsSheetName | null>(null);
  const list = useDocumentList(query);
  const selection = useSelection(list.documents);
  const {paneDocumentId, openDocument} = useOpenDocument(isWide);

  const changeQuery = (changes: DocumentQuery): void => setQuery({...query, ...changes});
  const openImport = (): void => setSheetName('import');
  const closeSheet = (): void => setSheetName(null);
  const hasSearch = query.q.trim() !== '';
  const hasFilters = countActiveFilters(query.filters) > 0;
  const hasRows = list.documents.length > 0;
  const hasCriteria = hasSearch || hasFilters;
  const isSettled = !list.isLoading && !list.isOutdated && !list.error;
  const isEmpty = isSettled && !hasRows && !hasCriteria;
  const isSelecting = selection.selectedIds !== null;
  const search = !isWide && !isEmpty && (
    <DocumentSearch query={query} onChangeQuery={changeQuery} />
  );
  const listProps = {
    list,
    query,
    selectedIds: selection.selectedIds,
    onOpen: openDocument,
    onToggle: selection.toggleDocument,
    emptyState: isEmpty ? (
      <NoDocumentsState onImport={openImport} />
    ) : (
      hasCriteria && (
        <NoResultsState
          hasSearch={hasSearch}
          hasFilters={hasFilters}
          onClear={() => changeQuery({q: '', filters: {}})}
        />
      )
    ),
  };

  return (
    <View style={styles.screen}>
      {isSelecting ? (
        <SelectionHeader selection={selection} list={list}>
          {search}
        </SelectionHeader>
      ) : (
        <TabHeader
          title={<WorkspaceSelector />}
          actions={
            <>
              <IconButton icon="tray-arrow-down" label="Import files" onPress={openImport} />
              <UploadsBadgeButton />
            </>
          }>
          {search}
        </TabHeader>
      )}
      <OfflineBanner />
      <View style={[styles.body, {paddingLeft: insets.left, paddingRight: insets.right}]}>
        <View style={[styles.listArea, isWide && styles.tableArea]}>
          <ListNotices list={list} onOpenDocument={openDocument} />
          {!isEmpty && (
            <DocumentsToolbar
              query={query}
              counts={list.counts}
              hasRows={hasRows}
              isWide={isWide}
              isSelecting={isSelecting}
              onChangeQuery={changeQuery}
              onOpenSheet={setSheetName}
              onStartSelection={() => selection.selectDocuments([])}
            />
          )}
          {isWide ? (
            <DocumentTable
              {...listProps}
              openDocumentId={paneDocumentId}
              onSort={sort => changeQuery({sort})}
            />
          ) : (
            <DocumentCardList {...listProps} bottomInset={SCAN_BUTTON_INSET} />
          )}
          {!isWide && !isEmpty && !isSelecting && <ScanButton isFloating />}
          <SelectionActions selection={selection} list={list} query={query} />
        </View>
        {paneDocumentId && (
          <View style={styles.pane}>
            <DocumentDetailPane documentId={paneDocumentId} onSelectDocument={openDocument} />
          </View>
        )}
      </View>
      <FilterSheet
        isVisible={sheetName === 'filter'}
        filters={query.filters}
        resultCount={list.counts?.all}
        onChange={filters => changeQuery({filters})}
        onClose={closeSheet}
      />
      <SortSheet
        isVisible={sheetName === 'sort'}
        sort={query.sort}
        onChange={sort => changeQuery({sort})}
        onClose={closeSheet}
      />
      <ColumnSheet isVisible={sheetName === 'columns'} onClose={closeSheet} />
      <ExportSheet
        isVisible={sheetName === 'export'}
        query={query}
        documents={list.documents}
        documentCount={list.counts?.all}
        onClose={closeSheet}
      />
      <ImportSheet isVisible={sheetName === 'import'} onClose={closeSheet} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1, flexDirection: 'row'},
  listArea: {flex: 1},
  tableArea: {backgroundColor: colors.card},
  pane: {
    width: '36%',
    minWidth: 328,
    maxWidth: 520,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
