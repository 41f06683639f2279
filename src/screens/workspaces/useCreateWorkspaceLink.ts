import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';

/** Returns a function that opens the server's web page for creating a workspace. */
export function useCreateWorkspaceLink(): () => void {
  const {browser} = useServices().platform;
  const {serverUrl} = useAccount();
  const showToast = useToast();
  return () => {
    browser
      .openSystemBrowser(`${serverUrl}/web/workspaces`)
      .catch(() => showToast(`Open ${serverUrl} in your browser.`, {tone: 'error'}));
  };
}
