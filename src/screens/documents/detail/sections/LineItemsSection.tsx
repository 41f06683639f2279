import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {LineItem} from '../../../../../server/src/domain/documentFields';
import {MAX_LINE_ITEM_COUNT} from '../../../../../server/src/domain/limits';
import {sumDecimals} from '../../../../../server/src/domain/money';
import {AppText, CardGroup, ListRow, SectionHeader} from '../../../../components';
import {formatDecimal, formatMoney} from '../../../../utils/formatMoney';
import type {DocumentEditor} from '../useDocumentEditor';
import {AddRow} from './AddRow';
import {LineItemSheet} from './LineItemSheet';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

/** The lines as they were when the sheet opened, so that a remote change cannot shift `index`. */
interface EditedLine {
  lineItems: LineItem[];
  index: number;
  isVisible: boolean;
}

function describeLine({quantity, unitPrice, taxRate}: LineItem, currency: string | null): string {
  const price = `${formatDecimal(quantity)} × ${formatMoney(unitPrice, currency)}`;
  return taxRate === null ? price : `${price} · ${formatDecimal(taxRate)}% tax`;
}

export function LineItemsSection({editor}: {editor: DocumentEditor}): ReactElement {
  const {lineItems, currency, hasUnreadLineItems, permissions} = editor.preview;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [editedLine, setEditedLine] = useState<EditedLine | null>(null);
  const hiddenCount = lineItems.length - rowCount;
  const lineSum = sumDecimals(lineItems.map(lineItem => lineItem.amount));

  function openSheet(index: number): void {
    setEditedLine({lineItems, index, isVisible: true});
  }

  function closeSheet(): void {
    setEditedLine(current => current && {...current, isVisible: false});
  }

  function replaceLine({lineItems: lines, index}: EditedLine, lineItem: LineItem | null): void {
    const replacement = lineItem ? [lineItem] : [];
    editor.setValues({
      lineItems: [...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)],
    });
    setRowCount(Math.max(rowCount, index + 1));
    closeSheet();
  }

  return (
    <>
      <SectionHeader
        title="Line items"
        detail={lineItems.length > 0 ? formatMoney(lineSum, currency) : undefined}
      />
      <CardGroup>
        {lineItems.length === 0 && hasUnreadLineItems && (
          <AppText variant="bodySmall" color="textSecondary" style={styles.hint}>
            The lines couldn’t all be read, so none were kept. The totals aren’t affected.
          </AppText>
        )}
        {lineItems.slice(0, rowCount).map((lineItem, index) => (
          <ListRow
            key={index}
            title={lineItem.description || 'No description'}
            subtitle={describeLine(lineItem, currency)}
            trailing={
              <AppText weight="medium" isTabular>
                {formatMoney(lineItem.amount, currency)}
              </AppText>
            }
            onPress={permissions.canEdit ? () => openSheet(index) : undefined}
          />
        ))}
        {hiddenCount > 0 && (
          <AddRow
            title={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
            icon="chevron-down"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
        {permissions.canEdit && lineItems.length < MAX_LINE_ITEM_COUNT && (
          <AddRow title="Add a line" icon="plus" onPress={() => openSheet(lineItems.length)} />
        )}
      </CardGroup>
      {editedLine && (
        <LineItemSheet
          key={editedLine.index}
          isVisible={editedLine.isVisible}
          lineItem={editedLine.lineItems[editedLine.index]}
          currency={currency}
          onSubmit={lineItem => replaceLine(editedLine, lineItem)}
          onClose={closeSheet}
          onClosed={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({hint: {padding: 14}});
