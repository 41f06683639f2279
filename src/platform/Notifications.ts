import type {Unsubscribe} from './types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing a notification with the same `id` replaces it. */
  id: string;
  channel: 'uploads' | 'support';
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  getDisplayedNotifications(): Promise<Array<{id: string; data: NotificationData}>>;
  cancelNotifications(ids: string[]): Promise<void>;
  /** Reports taps, including a tap that launched the app before the subscription. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}
