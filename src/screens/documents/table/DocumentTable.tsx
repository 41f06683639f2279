import {type ReactElement, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {DocumentQuery, DocumentSort} from '../../../../server/src/domain/documentQuery';
import {useStore} from '../../../hooks/useStore';
import {useWorkspaceCache} from '../../../hooks/useWorkspaceCache';
import type {DocumentCardListProps} from '../list/DocumentCardList';
import {ListPlaceholder, PagedList} from '../list/PagedList';
import {TABLE_COLUMNS} from './tableColumns';
import {TableHeader} from './TableHeader';
import {getMinTableWidth} from './tableLayout';
import {TableRow} from './TableRow';
import {useTableColumns} from './useTableColumns';

interface DocumentTableProps extends DocumentCardListProps {
  query: Required<DocumentQuery>;
  openDocumentId: string | null;
  onSort(sort: DocumentSort): void;
}

export function DocumentTable({
  list,
  query,
  emptyState,
  selectedIds,
  openDocumentId,
  onSort,
  onOpen,
  onToggle,
}: DocumentTableProps): ReactElement {
  const {mailboxAddresses} = useStore(useWorkspaceCache());
  const {fontScale} = useWindowDimensions();
  const [columnIds] = useTableColumns();
  const [viewportWidth, setViewportWidth] = useState(0);
  const columns = useMemo(() => columnIds.map(id => TABLE_COLUMNS[id]), [columnIds]);
  const isSelecting = Boolean(selectedIds);
  if (list.documents.length === 0) {
    return <ListPlaceholder list={list} emptyState={emptyState} />;
  }
  const width = Math.max(viewportWidth, getMinTableWidth(columns, fontScale, isSelecting));
  return (
    <ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}>
      <View style={{width}}>
        <TableHeader
          columns={columns}
          isSelecting={isSelecting}
          sort={query.sort}
          onSort={onSort}
        />
        <PagedList
          list={list}
          data={list.documents}
          keyExtractor={document => document.id}
          scrollKey={JSON.stringify(query)}
          bottomInset={0}
          renderItem={({item: document}) => (
            <TableRow
              document={document}
              columns={columns}
              mailboxAddresses={mailboxAddresses}
              isChecked={selectedIds?.has(document.id)}
              isOpen={document.id === openDocumentId}
              onOpen={onOpen}
              onToggle={onToggle}
            />
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1}});
