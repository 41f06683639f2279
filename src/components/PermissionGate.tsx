import type {ReactNode} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';
import type {Workspace} from '../types/api';
import {EmptyState} from './EmptyState';
import {ScrollScreen} from './ScrollScreen';

interface PermissionGateProps {
  permission: keyof Workspace['permissions'];
  /** Completes "Your role in this workspace doesn’t include …". */
  subject: string;
  title?: string;
  children: ReactNode;
}

/** Unmounts `children`, and any sheet among them, while the caller lacks `permission`. */
export function PermissionGate({
  permission,
  subject,
  title = 'For owners and admins',
  children,
}: PermissionGateProps): ReactNode {
  return useWorkspace().permissions[permission] ? (
    children
  ) : (
    <ScrollScreen>
      <EmptyState
        icon="lock-outline"
        title={title}
        message={`Your role in this workspace doesn’t include ${subject}.`}
      />
    </ScrollScreen>
  );
}
