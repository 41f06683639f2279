import {z} from 'zod';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createStore, type Store} from '../../utils/createStore';
import {logError, runDetached} from '../../utils/logError';
import type {CoreServices} from '../createCoreServices';
import {createPreference, type Preference} from '../preferences/createPreference';
import {
  getNotificationId,
  type NotificationTarget,
  notificationTargetSchema,
} from './notificationTarget';
import type {NotificationText} from './notificationText';

/** The screens that display a notification's news themselves. */
const SUPPRESSING_SCREENS: Record<NotificationTarget['kind'], string[]> = {
  results: ['Uploads', 'Capture'],
  failures: ['Uploads'],
  reply: ['Support'],
};

export interface NotificationCenter {
  isEnabled: Preference<boolean>;
  /** The name of the focused route. Null while the app is not in the foreground. */
  visibleScreen: Store<string | null>;
  /** A tap that the user interface has not handled yet. */
  pendingTap: Store<NotificationTarget | null>;
  /** Shows the system prompt, unless notifications are off or the user has answered it before. */
  requestPermissionOnce(): Promise<void>;
  /** Runs `operation` after the earlier ones, with the displayed notifications. Never rejects. */
  runOperation(
    operation: (displayedTargets: NotificationTarget[]) => Promise<unknown>,
  ): Promise<void>;
  /** Call it inside `runOperation`. Skips what the user must not see or already sees. */
  showNotification(target: NotificationTarget, text: NotificationText): Promise<void>;
  cancelNotifications(isCancelled: (target: NotificationTarget) => boolean): Promise<void>;
}

/** Applies the rules that all notifications share: setting, permission, account and workspace. */
export function createNotificationCenter({platform, session}: CoreServices): NotificationCenter {
  const {notifications} = platform;
  const runSerially = createSerialQueue();
  const visibleScreen = createStore<string | null>(null);
  const pendingTap = createStore<NotificationTarget | null>(null);
  const isEnabled = createPreference(platform.keyValueStorage, {
    name: 'notifications',
    schema: z.boolean(),
    defaultValue: true,
  });

  /** True as well while the session or its workspaces are still unknown. */
  function isAccessible({accountKey, workspaceId}: NotificationTarget): boolean {
    const {status, account, workspaces} = session.getState();
    const isMember = workspaces?.some(({id}) => id === workspaceId) ?? true;
    return (
      status === 'restoring' || status === 'locked' || (account?.key === accountKey && isMember)
    );
  }

  function isOnScreen({kind, workspaceId}: NotificationTarget): boolean {
    // Uploads lists every workspace, and Support only the active one.
    const isCovered = kind !== 'reply' || workspaceId === session.getState().activeWorkspaceId;
    return isCovered && SUPPRESSING_SCREENS[kind].includes(visibleScreen.getState() ?? '');
  }

  function isPermitted(target: NotificationTarget): boolean {
    return isEnabled.getState() && isAccessible(target) && !isOnScreen(target);
  }

  const runOperation: NotificationCenter['runOperation'] = operation =>
    runSerially(async () => {
      const displayed = await notifications.getDisplayedNotifications();
      await operation(
        displayed.flatMap(({data}) => notificationTargetSchema.safeParse(data).data ?? []),
      );
    }).catch(error => logError('Updating notifications', error));

  const cancelNotifications: NotificationCenter['cancelNotifications'] = isCancelled =>
    runOperation(targets =>
      notifications.cancelNotifications(targets.filter(isCancelled).map(getNotificationId)),
    );

  function applyRules(): void {
    const tap = pendingTap.getState();
    if (tap && !isAccessible(tap)) {
      pendingTap.setState(null);
    }
    runDetached(
      'Cancelling notifications',
      cancelNotifications(target => !isPermitted(target)),
    );
  }

  [session, isEnabled, visibleScreen].forEach(source => source.subscribe(applyRules));
  notifications.subscribeToTaps(data => {
    const target = notificationTargetSchema.safeParse(data).data;
    pendingTap.setState(target && isAccessible(target) ? target : null);
  });

  return {
    isEnabled,
    visibleScreen,
    pendingTap,
    runOperation,
    cancelNotifications,

    async requestPermissionOnce() {
      if (isEnabled.getState() && (await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
      }
    },

    async showNotification(target, {title, body}) {
      if ((await notifications.getPermission()) !== 'granted' || !isPermitted(target)) {
        return;
      }
      const workspaces = session.getState().workspaces ?? [];
      const workspace = workspaces.find(({id}) => id === target.workspaceId);
      await notifications.showNotification({
        id: getNotificationId(target),
        channel: target.kind === 'reply' ? 'support' : 'uploads',
        title: workspace && workspaces.length > 1 ? `${title} · ${workspace.name}` : title,
        body,
        data: target,
      });
    },
  };
}
