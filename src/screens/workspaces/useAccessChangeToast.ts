import {useEffect, useRef} from 'react';
import {useToast} from '../../context/ToastContext';
import {useOptionalWorkspace} from '../../context/WorkspaceContext';
import {navigationRef} from '../../navigation/navigationRef';

/** Announces a change of the caller's role or scope, which can add or remove documents and controls. */
export function useAccessChangeToast(): void {
  const workspace = useOptionalWorkspace();
  const showToast = useToast();
  const previousWorkspaceRef = useRef(workspace);

  useEffect(() => {
    const previousWorkspace = previousWorkspaceRef.current;
    previousWorkspaceRef.current = workspace;
    if (
      workspace &&
      workspace.id === previousWorkspace?.id &&
      workspace.accessVersion !== previousWorkspace.accessVersion
    ) {
      showToast(`Your access to ${workspace.name} has changed.`, {
        action: {label: 'View', onPress: () => navigationRef.navigate('OwnAccess')},
      });
    }
  }, [workspace, showToast]);
}
