import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';
import {useOptionalWorkspace} from '../context/WorkspaceContext';
import {useIsAppActive} from '../hooks/useIsAppActive';
import {useSession} from '../hooks/useSession';
import {useStore} from '../hooks/useStore';
import {runDetached} from '../utils/logError';

function useVisibleScreen(): string | null {
  const routeName = useNavigationState(({routes, index}) => {
    const route = routes[index];
    return route?.state?.routes[route.state.index ?? 0]?.name ?? route?.name;
  });
  return useIsAppActive() ? (routeName ?? null) : null;
}

/** Asks once something can be announced, but not over the camera. */
function usePermissionPrompt(visibleScreen: string | null): void {
  const {chat, notificationCenter, uploadQueue} = useServices();
  const hasUploads = useSyncExternalStore(
    uploadQueue.subscribe,
    () => uploadQueue.getState().length > 0,
  );
  const hasMessages = useSyncExternalStore(
    chat.outbox.subscribe,
    () => chat.outbox.getState().length > 0,
  );
  const isDue =
    (hasUploads || hasMessages) && visibleScreen !== null && visibleScreen !== 'Capture';

  useEffect(() => {
    if (isDue) {
      runDetached(
        'Requesting the notification permission',
        notificationCenter.requestPermissionOnce(),
      );
    }
  }, [isDue, notificationCenter]);
}

/** Switches to the tapped notification's workspace and, once that has rendered, opens its screen. */
function useTapNavigation(): void {
  const {notificationCenter, session} = useServices();
  const navigation = useNavigation();
  const {workspaces} = useSession();
  const workspaceId = useOptionalWorkspace()?.id;
  const tap = useStore(notificationCenter.pendingTap);

  useEffect(() => {
    if (!tap || !workspaces) {
      return;
    }
    if (tap.workspaceId !== workspaceId) {
      runDetached('Switching workspace', session.setActiveWorkspace(tap.workspaceId));
      return;
    }
    notificationCenter.pendingTap.setState(null);
    if (tap.documentId) {
      navigation.navigate('DocumentDetail', {documentId: tap.documentId});
    } else {
      navigation.navigate(
        'Tabs',
        {screen: tap.kind === 'reply' ? 'Support' : 'Uploads'},
        {pop: true},
      );
    }
  }, [navigation, notificationCenter, session, tap, workspaceId, workspaces]);
}

/** Connects notifications to navigation. Call it once, from a screen of the root stack. */
export function useNotificationRouting(): void {
  const {visibleScreen: visibleScreenStore} = useServices().notificationCenter;
  const visibleScreen = useVisibleScreen();

  useEffect(() => {
    visibleScreenStore.setState(visibleScreen);
    return () => visibleScreenStore.setState(null);
  }, [visibleScreen, visibleScreenStore]);
  usePermissionPrompt(visibleScreen);
  useTapNavigation();
}
