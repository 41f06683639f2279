import type {ReactElement, ReactNode} from 'react';
import {useRecoveredConnectionToast} from '../screens/mailboxes/useRecoveredConnectionToast';
import {ShareConfirmSheet} from '../screens/uploads/ShareConfirmSheet';
import {WorkspaceSwitcherProvider} from '../screens/workspaces/WorkspaceSwitcherProvider';

/** Sheets and listeners that are active on every screen while an account is signed in. */
export function SignedInOverlays({children}: {children: ReactNode}): ReactElement {
  useRecoveredConnectionToast();
  return (
    <WorkspaceSwitcherProvider>
      {children}
      <ShareConfirmSheet />
    </WorkspaceSwitcherProvider>
  );
}
