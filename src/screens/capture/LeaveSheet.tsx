import {type ReactElement, useRef} from 'react';
import {AppText, BottomSheet, Button} from '../../components';
import {formatCount} from '../../utils/formatCount';

interface LeaveSheetProps {
  isVisible: boolean;
  pageCount: number;
  onClose(): void;
  onKeep(): void;
  onDiscard(): void;
}

/** Asks what to do with an unfinished scan. The choice runs once the sheet is gone. */
export function LeaveSheet({
  isVisible,
  pageCount,
  onClose,
  onKeep,
  onDiscard,
}: LeaveSheetProps): ReactElement {
  const choiceRef = useRef<(() => void) | null>(null);

  function chooseAction(action: (() => void) | null): void {
    choiceRef.current = action;
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Leave this scan?"
      onClose={() => chooseAction(null)}
      onClosed={() => choiceRef.current?.()}
      footer={
        <>
          <Button title="Keep for later" onPress={() => chooseAction(onKeep)} />
          <Button
            title="Discard scan"
            variant="dangerTinted"
            onPress={() => chooseAction(onDiscard)}
          />
          <Button title="Cancel" variant="outline" onPress={() => chooseAction(null)} />
        </>
      }>
      <AppText color="textSecondary">
        {formatCount(pageCount, 'page hasn’t', 'pages haven’t')} been sent yet. Keep the scan to
        finish it the next time you tap Scan.
      </AppText>
    </BottomSheet>
  );
}
