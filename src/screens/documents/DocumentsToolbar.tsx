import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  DEFAULT_DOCUMENT_SORT,
  type DocumentCounts,
  type DocumentQuery,
  parseSort,
} from '../../../server/src/domain/documentQuery';
import {Pill} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';
import {SCREEN_MARGIN} from '../../theme';
import {ScanButton} from '../capture/ScanButton';
import {countActiveFilters} from './filters/filterState';
import {QuickFilters} from './filters/QuickFilters';
import {SORT_FIELD_LABELS, SORT_LABELS} from './filters/SortSheet';
import {SearchField} from './list/SearchField';
import {TABLE_COLUMNS} from './table/tableColumns';
import {useTableColumns} from './table/useTableColumns';

/** At the default text size, a narrower window clips the long placeholder. */
const LONG_PLACEHOLDER_MIN_WIDTH = 360;

export type DocumentsSheetName = 'filter' | 'sort' | 'columns' | 'export' | 'import';

export interface QueryProps {
  query: Required<DocumentQuery>;
  onChangeQuery(changes: DocumentQuery): void;
}

interface DocumentsToolbarProps extends QueryProps {
  counts: DocumentCounts | undefined;
  hasRows: boolean;
  isWide: boolean;
  isSelecting: boolean;
  onOpenSheet(name: DocumentsSheetName): void;
  onStartSelection(): void;
}

export function DocumentSearch({query, onChangeQuery}: QueryProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < LONG_PLACEHOLDER_MIN_WIDTH;
  return (
    <SearchField
      label="Search documents"
      placeholder={isNarrow ? undefined : 'Search vendor, number or amount'}
      value={query.q}
      onChange={q => onChangeQuery({q})}
    />
  );
}

/** The pills above the list. On a tablet, a row with the search field precedes them. */
export function DocumentsToolbar(props: DocumentsToolbarProps): ReactElement {
  const {query, onChangeQuery, counts, hasRows, isWide, isSelecting, onOpenSheet} = props;
  const {permissions} = useWorkspace();
  const [columnIds] = useTableColumns();
  const sortField = parseSort(query.sort).field;
  const isSortInHeader = isWide && columnIds.some(id => TABLE_COLUMNS[id].sortField === sortField);
  const filterCount = countActiveFilters(query.filters);
  const filterPill = (
    <Pill
      icon="tune-variant"
      label="Filter"
      accessibilityLabel={filterCount > 0 ? `Filter, ${filterCount} active` : 'Filter'}
      count={filterCount || undefined}
      isHighlighted={filterCount > 0}
      onPress={() => onOpenSheet('filter')}
    />
  );
  const exportPill = permissions.exportDocuments && !isSelecting && (
    <Pill
      icon="export-variant"
      label="Export"
      isDisabled={!hasRows}
      onPress={() => onOpenSheet('export')}
    />
  );
  return (
    <View>
      {isWide && (
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <DocumentSearch query={query} onChangeQuery={onChangeQuery} />
          </View>
          <View style={styles.actions}>
            {filterPill}
            <Pill
              icon="view-column-outline"
              label="Columns"
              onPress={() => onOpenSheet('columns')}
            />
            {exportPill}
            <ScanButton size="small" />
          </View>
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}>
        {!isWide && filterPill}
        {!isSortInHeader && (
          <Pill
            icon="swap-vertical"
            label={SORT_FIELD_LABELS[sortField]}
            accessibilityLabel={`Sort: ${SORT_LABELS[query.sort]}`}
            isHighlighted={query.sort !== DEFAULT_DOCUMENT_SORT}
            onPress={() => onOpenSheet('sort')}
          />
        )}
        <QuickFilters
          filters={query.filters}
          counts={counts}
          onChange={filters => onChangeQuery({filters})}
        />
        {!isSelecting && (
          <Pill
            icon="checkbox-multiple-marked-outline"
            label="Select"
            isDisabled={!hasRows}
            onPress={props.onStartSelection}
          />
        )}
        {!isWide && exportPill}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
  actions: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  search: {flexGrow: 1, flexBasis: 300},
  pills: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8},
});
