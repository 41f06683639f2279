import type {ViewStyle} from 'react-native';
import {SCREEN_MARGIN} from '../../../theme';
import {CHECKBOX_SIZE} from '../list/DocumentTouchable';
import type {TableColumn} from './tableColumns';

const COLUMN_GAP = 20;

export const ROW_LAYOUT: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: COLUMN_GAP,
  paddingHorizontal: SCREEN_MARGIN,
  borderBottomWidth: 1,
};

export function getCellLayout({minWidth}: TableColumn): ViewStyle {
  return {flexGrow: minWidth, flexShrink: 1, flexBasis: 0, minWidth: 0};
}

/** Returns the width below which the table scrolls sideways. */
export function getMinTableWidth(
  columns: TableColumn[],
  fontScale: number,
  isSelecting: boolean,
): number {
  const widths = columns.map(({minWidth}) => minWidth * fontScale);
  return [...widths, ...(isSelecting ? [CHECKBOX_SIZE] : [])].reduce(
    (sum, width) => sum + width + COLUMN_GAP,
    2 * SCREEN_MARGIN - COLUMN_GAP,
  );
}
