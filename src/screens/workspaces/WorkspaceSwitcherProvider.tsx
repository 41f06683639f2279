import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../hooks/useSession';
import {runDetached} from '../../utils/logError';
import {RemovalNoticeSheet} from './RemovalNoticeSheet';
import {useAccessChangeToast} from './useAccessChangeToast';
import {WorkspaceSwitcherSheet} from './WorkspaceSwitcherSheet';

const WorkspaceSwitcherContext = createContext<(() => void) | null>(null);

export function WorkspaceSwitcherProvider({children}: {children: ReactNode}): ReactElement {
  const {session} = useServices();
  const {activeWorkspaceId, needsWorkspaceChoice} = useSession();
  const [isRequested, setIsRequested] = useState(false);
  const openSwitcher = useCallback(() => setIsRequested(true), []);
  const isVisible = isRequested || needsWorkspaceChoice;
  useAccessChangeToast();

  function selectWorkspace(workspaceId: string | null): void {
    setIsRequested(false);
    if (workspaceId) {
      runDetached('Storing the active workspace', session.setActiveWorkspace(workspaceId));
    }
  }

  return (
    <WorkspaceSwitcherContext value={openSwitcher}>
      {children}
      <WorkspaceSwitcherSheet
        isVisible={isVisible}
        onSelect={selectWorkspace}
        onJoined={() => setIsRequested(false)}
        onClose={() => selectWorkspace(activeWorkspaceId)}
      />
      <RemovalNoticeSheet />
    </WorkspaceSwitcherContext>
  );
}

/** Returns a function that opens the workspace switcher. */
export function useWorkspaceSwitcher(): () => void {
  const openSwitcher = useContext(WorkspaceSwitcherContext);
  if (!openSwitcher) {
    throw new Error('useWorkspaceSwitcher requires a WorkspaceSwitcherProvider ancestor');
  }
  return openSwitcher;
}
