import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  type DocumentSort,
  parseSort,
  type SortField,
} from '../../../../server/src/domain/documentQuery';
import {AppText, Icon, Touchable} from '../../../components';
import {makeStyles, MIN_TOUCH_SIZE} from '../../../theme';
import {SORT_LABELS} from '../filters/SortSheet';
import {CHECKBOX_SIZE} from '../list/DocumentTouchable';
import type {TableColumn} from './tableColumns';
import {getCellLayout, ROW_LAYOUT} from './tableLayout';

interface SortProps {
  sort: DocumentSort;
  onSort(sort: DocumentSort): void;
}

interface TableHeaderProps extends SortProps {
  columns: TableColumn[];
  isSelecting: boolean;
}

/** Reverses the active sort. Another field starts in its usual direction. */
function getNextSort(sort: DocumentSort, field: SortField): DocumentSort {
  const current = parseSort(sort);
  const isDescending = current.field === field ? !current.isDescending : field !== 'vendor';
  return `${field}:${isDescending ? 'desc' : 'asc'}`;
}

function HeaderCell({column, sort, onSort}: SortProps & {column: TableColumn}): ReactElement {
  const styles = useStyles();
  const {title, sortField, isNumeric} = column;
  const {field, isDescending} = parseSort(sort);
  const isSorted = sortField === field;
  const contentStyle = [styles.content, isNumeric && styles.numeric];
  const label = (
    <AppText
      variant="caption"
      weight="semiBold"
      color={isSorted ? 'primaryText' : 'textSecondary'}
      numberOfLines={1}>
      {title}
    </AppText>
  );
  return (
    <View testID="column-header" style={getCellLayout(column)}>
      {sortField ? (
        <Touchable
          aria-label={isSorted ? `${title}, sorted: ${SORT_LABELS[sort]}` : `Sort by ${title}`}
          onPress={() => onSort(getNextSort(sort, sortField))}
          style={contentStyle}>
          {label}
          {isSorted && (
            <Icon name={isDescending ? 'arrow-down' : 'arrow-up'} size={14} color="primaryText" />
          )}
        </Touchable>
      ) : (
        <View style={contentStyle}>{label}</View>
      )}
    </View>
  );
}

export function TableHeader({columns, isSelecting, ...sortProps}: TableHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {isSelecting && <View style={styles.checkboxSpace} />}
      {columns.map(column => (
        <HeaderCell key={column.title} column={column} {...sortProps} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {...ROW_LAYOUT, borderBottomColor: colors.border},
  checkboxSpace: {width: CHECKBOX_SIZE},
  content: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2},
  numeric: {justifyContent: 'flex-end'},
}));
