import type {ReactElement, ReactNode} from 'react';
import {AppText} from './AppText';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {Button} from './Button';
import {Notice} from './Notice';

interface ConfirmSheetProps extends Pick<
  BottomSheetProps,
  'isVisible' | 'title' | 'onClose' | 'onClosed'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so that it can stay open to show `error`. */
  onConfirm(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            title={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button title={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
        </>
      }>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
    </BottomSheet>
  );
}
