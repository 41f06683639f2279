import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {KeyValueStorage} from '../KeyValueStorage';
import type {NotificationData, NotificationPermission, Notifications} from '../Notifications';

const CHANNEL_NAMES = {uploads: 'Uploads', support: 'Support replies'};

/** Android reports "denied" before the first request too, so the request is recorded. */
const PERMISSION_REQUESTED_KEY = 'device/notificationPermissionRequested';

function getData(notification: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(notification.data ?? {}).map(([key, value]) => [key, String(value)]),
  );
}

/** Must be called at start-up: notifee accepts its background handler only then. */
export function createNotifications(storage: KeyValueStorage): Notifications {
  const tapListeners = new Set<(data: NotificationData) => void>();
  let undeliveredTap: NotificationData | null = null;

  function reportTap(notification: Notification): void {
    const data = getData(notification);
    undeliveredTap = tapListeners.size === 0 ? data : null;
    tapListeners.forEach(listener => listener(data));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    const wasRequested =
      Platform.OS === 'ios'
        ? authorizationStatus === AuthorizationStatus.DENIED
        : (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the launching tap as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(tap => tap && reportTap(tap.notification));
  }

  return {
    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async showNotification({id, channel, title, body, data}) {
      await notifee.createChannel({id: channel, name: CHANNEL_NAMES[channel]});
      await notifee.displayNotification({
        id,
        title: escapeAndroidText(title),
        body: escapeAndroidText(body),
        data,
        android: {
          channelId: channel,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
          onlyAlertOnce: channel === 'uploads',
        },
      });
    },

    async getDisplayedNotifications() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({notification}) =>
        notification.id ? [{id: notification.id, data: getData(notification)}] : [],
      );
    },

    async cancelNotifications(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const tap = undeliveredTap;
      undeliveredTap = null;
      if (tap) {
        listener(tap);
      }
      return () => tapListeners.delete(listener);
    },
  };
}

/** notifee renders Android titles and bodies as HTML. */
function escapeAndroidText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
