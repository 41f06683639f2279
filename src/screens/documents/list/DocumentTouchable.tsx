import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Icon, Touchable} from '../../../components';
import {makeStyles} from '../../../theme';
import type {ListedDocument} from '../../../types/documents';
import {describeDocument} from './documentText';

export interface RowInteraction {
  onOpen?(documentId: string): void;
  /** Starts or changes the selection. */
  onToggle?(documentId: string): void;
}

export interface DocumentRowProps extends RowInteraction {
  document: ListedDocument;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  /** True while the document is shown in the detail pane. */
  isOpen?: boolean;
}

interface DocumentTouchableProps extends DocumentRowProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const CHECKBOX_SIZE = 22;

/** A row that opens its document, or is a checkbox in selection mode. A long press selects it. */
export function DocumentTouchable({
  document,
  isChecked,
  isOpen,
  onOpen,
  onToggle,
  style,
  children,
}: DocumentTouchableProps): ReactElement {
  const styles = useStyles();
  const isSelecting = isChecked !== undefined;
  const pressDocument = isSelecting ? onToggle : onOpen;
  return (
    <Touchable
      testID="document-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={describeDocument(document)}
      aria-checked={isChecked}
      accessibilityState={{selected: isOpen}}
      feedback="highlight"
      onPress={() => pressDocument?.(document.id)}
      onLongPress={onToggle && (() => onToggle(document.id))}
      style={[style, (isSelecting ? isChecked : isOpen) && styles.highlighted]}>
      {isSelecting && (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={CHECKBOX_SIZE}
          color={isChecked ? 'primaryText' : 'textSecondary'}
        />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({highlighted: {backgroundColor: colors.primaryTint}}));
