import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
} from '../../src/platform/Notifications';

export interface MemoryNotifications extends Notifications {
  displayedNotifications: Map<string, LocalNotification>;
  setPermission(permission: NotificationPermission): void;
  tapNotification(id: string): void;
}

export function createMemoryNotifications(): MemoryNotifications {
  const displayedNotifications = new Map<string, LocalNotification>();
  const listeners = new Set<(data: NotificationData) => void>();
  let currentPermission: NotificationPermission = 'undetermined';

  return {
    displayedNotifications,
    setPermission(permission) {
      currentPermission = permission;
    },
    tapNotification(id) {
      const notification = displayedNotifications.get(id);
      if (!notification) {
        throw new Error(`No displayed notification has id ${id}`);
      }
      displayedNotifications.delete(id);
      listeners.forEach(listener => listener(notification.data));
    },
    getPermission: async () => currentPermission,
    async requestPermission() {
      currentPermission = currentPermission === 'denied' ? 'denied' : 'granted';
      return currentPermission;
    },
    openSystemSettings: async () => {},
    async showNotification(notification) {
      displayedNotifications.set(notification.id, notification);
    },
    getDisplayedNotifications: async () => [...displayedNotifications.values()],
    async cancelNotifications(ids) {
      ids.forEach(id => displayedNotifications.delete(id));
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
