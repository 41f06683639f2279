import type {ReactElement, ReactNode} from 'react';
import {PermissionGate} from '../components';
import type {Workspace} from '../types/api';

/** Returns a screen `layout` that shows the screen only while the caller has `permission`. */
export function createPermissionLayout(
  permission: keyof Workspace['permissions'],
  subject: string,
): (props: {children: ReactNode}) => ReactElement {
  return ({children}) => (
    <PermissionGate permission={permission} subject={subject}>
      {children}
    </PermissionGate>
  );
}
