import {useQuery} from '@tanstack/react-query';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SwitchRow} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useStore} from '../../hooks/useStore';
import {runDetached} from '../../utils/logError';

/** The switch is on only when the setting is on and the system permits notifications. */
export function NotificationsRow(): ReactElement {
  const {notificationCenter, platform} = useServices();
  const isEnabled = useStore(notificationCenter.isEnabled);
  const isFocused = useIsFocused();
  // Becoming enabled refetches, which covers a return from the system settings.
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => platform.notifications.getPermission(),
    enabled: useIsAppActive() && isFocused,
  });

  async function setEnabled(value: boolean): Promise<void> {
    await notificationCenter.isEnabled.setValue(value);
    if (value && permission === 'denied') {
      await platform.notifications.openSystemSettings();
    }
    await notificationCenter.requestPermissionOnce();
    await refetch();
  }

  return (
    <SwitchRow
      icon="bell-outline"
      title="Notifications"
      subtitle={
        permission === 'denied'
          ? 'Blocked in your device’s settings'
          : 'Upload results and support replies'
      }
      value={isEnabled && permission === 'granted'}
      onValueChange={value => runDetached('Changing the notification setting', setEnabled(value))}
    />
  );
}
