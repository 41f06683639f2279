import {type ReactElement, useRef, useState} from 'react';
import {ConfirmSheet} from '../../../../components';
import {NoticeButton} from './NoticeButton';

/** Discards a rejected change after a confirmation. */
export function DiscardButton({onDiscard}: {onDiscard(): void}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmedRef = useRef(false);

  function closeSheet(isConfirmed: boolean): void {
    isConfirmedRef.current = isConfirmed;
    setIsConfirming(false);
  }

  return (
    <>
      <NoticeButton title="Discard" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this change?"
        message="It’s only on this device, so it will be gone for good."
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => closeSheet(true)}
        onClose={() => closeSheet(false)}
        // Discarding unmounts this sheet, so it waits until the sheet has closed.
        onClosed={() => isConfirmedRef.current && onDiscard()}
      />
    </>
  );
}
