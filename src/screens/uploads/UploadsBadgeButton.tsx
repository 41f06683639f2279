import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from '../../components';
import {useUploadsBadge} from './useUploadsBadge';

export function UploadsBadgeButton(): ReactElement {
  const navigation = useNavigation();
  const {pendingCount, failedCount} = useUploadsBadge();
  const waitingCount = pendingCount - failedCount;
  const labelParts = [
    'Open uploads',
    waitingCount > 0 && `${waitingCount} waiting`,
    failedCount > 0 && `${failedCount} failed`,
  ];
  return (
    <IconButton
      icon={failedCount > 0 ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      label={labelParts.filter(Boolean).join(', ')}
      badgeCount={pendingCount}
      badgeColor={failedCount > 0 ? 'danger' : 'primary'}
      onPress={() => navigation.navigate('Tabs', {screen: 'Uploads'})}
    />
  );
}
