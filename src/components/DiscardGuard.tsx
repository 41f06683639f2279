import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ConfirmSheet} from './ConfirmSheet';

/** Asks for confirmation before the screen closes while `hasChanges` is true. */
export function DiscardGuard({
  hasChanges,
  message,
}: {
  hasChanges: boolean;
  message: string;
}): ReactElement {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setLeaveAction(data.action));
  return (
    <ConfirmSheet
      isVisible={leaveAction !== null}
      title="Discard these details?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onClose={() => setLeaveAction(null)}
      onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
    />
  );
}
