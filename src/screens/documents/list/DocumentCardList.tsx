import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  DEFAULT_DOCUMENT_SORT,
  type DocumentQuery,
  parseSort,
} from '../../../../server/src/domain/documentQuery';
import {SectionHeader} from '../../../components';
import type {DocumentListResult} from '../../../hooks/useServerDocuments';
import {CONTENT_COLUMN, SCREEN_MARGIN} from '../../../theme';
import {formatMonth} from '../../../utils/formatDate';
import {DocumentCard} from './DocumentCard';
import type {RowInteraction} from './DocumentTouchable';
import {buildListEntries, type DocumentListEntry} from './listEntries';
import {ListPlaceholder, PagedList} from './PagedList';

export interface DocumentCardListProps extends RowInteraction {
  list: DocumentListResult;
  /** The query that `list` answers. Its sort decides the headings. */
  query?: DocumentQuery;
  emptyState: ReactNode;
  /** Null or undefined outside selection mode. */
  selectedIds?: ReadonlySet<string> | null;
  /** The space below the last row. */
  bottomInset?: number;
}

/** The documents as cards, grouped by month, with the loading, error and empty states. */
export function DocumentCardList({
  list,
  query,
  emptyState,
  selectedIds,
  bottomInset = SCREEN_MARGIN,
  onOpen,
  onToggle,
}: DocumentCardListProps): ReactElement {
  const sort = query?.sort ?? DEFAULT_DOCUMENT_SORT;
  const {field} = parseSort(sort);
  const entries = useMemo(() => buildListEntries(list.documents, sort), [list.documents, sort]);

  function renderEntry({
    item: entry,
    index,
  }: {
    item: DocumentListEntry;
    index: number;
  }): ReactElement {
    return (
      <View style={[styles.column, index === 0 && entry.type === 'document' && styles.firstCard]}>
        {entry.type === 'header' ? (
          <SectionHeader
            title={`${field === 'created' ? 'Added in ' : ''}${formatMonth(`${entry.month}-01`)}`}
            style={index === 0 && styles.firstHeader}
          />
        ) : (
          <DocumentCard
            document={entry.document}
            isFirst={entry.isFirst}
            isLast={entry.isLast}
            hasYear={field !== 'date'}
            isChecked={selectedIds?.has(entry.key)}
            onOpen={onOpen}
            onToggle={onToggle}
          />
        )}
      </View>
    );
  }

  return entries.length === 0 ? (
    <ListPlaceholder list={list} emptyState={emptyState} bottomInset={bottomInset} />
  ) : (
    <PagedList
      list={list}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      scrollKey={JSON.stringify(query)}
      bottomInset={bottomInset}
    />
  );
}

const styles = StyleSheet.create({
  column: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN},
  firstHeader: {paddingTop: 8},
  firstCard: {paddingTop: 4},
});
