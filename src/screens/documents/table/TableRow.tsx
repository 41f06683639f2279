import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components';
import {makeStyles} from '../../../theme';
import {DocumentBadges} from '../list/DocumentBadges';
import {type DocumentRowProps, DocumentTouchable} from '../list/DocumentTouchable';
import type {TableColumn} from './tableColumns';
import {getCellLayout, ROW_LAYOUT} from './tableLayout';

interface TableRowProps extends DocumentRowProps {
  columns: TableColumn[];
  mailboxAddresses: Record<string, string>;
}

function TableRowView({columns, mailboxAddresses, ...rowProps}: TableRowProps): ReactElement {
  const styles = useStyles();
  const {document} = rowProps;
  return (
    <DocumentTouchable {...rowProps} style={styles.row}>
      {columns.map(column => (
        <View key={column.title} style={getCellLayout(column)}>
          {column.getText ? (
            <AppText
              variant={column.isEmphasized ? 'label' : 'bodySmall'}
              align={column.isNumeric ? 'right' : 'left'}
              isTabular={column.isNumeric}
              // An amount wraps, since a truncated one would read as a smaller number.
              numberOfLines={column.isNumeric ? undefined : 1}>
              {column.getText(document, mailboxAddresses) || '–'}
            </AppText>
          ) : (
            <DocumentBadges document={document} layout="table" />
          )}
        </View>
      ))}
    </DocumentTouchable>
  );
}

export const TableRow = memo(TableRowView);

const useStyles = makeStyles(({colors}) => ({
  row: {...ROW_LAYOUT, minHeight: 52, paddingVertical: 8, borderBottomColor: colors.border},
}));
