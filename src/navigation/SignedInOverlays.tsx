import type {ReactElement, ReactNode} from 'react';
import {ShareConfirmSheet} from '../screens/uploads/ShareConfirmSheet';
import {WorkspaceSwitcherProvider} from '../screens/workspaces/WorkspaceSwitcherProvider';

/** Sheets and listeners that are active on every screen while an account is signed in. */
export function SignedInOverlays({children}: {children: ReactNode}): ReactElement {
  return (
    <WorkspaceSwitcherProvider>
      {children}
      <ShareConfirmSheet />
    </WorkspaceSwitcherProvider>
  );
}
