import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, Notice} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';

export function NoDestinationNotice({onLeave}: {onLeave?(): void}): ReactElement {
  const navigation = useNavigation();
  const {manageDestinations: canManage} = useWorkspace().permissions;

  function openDestinations(): void {
    onLeave?.();
    navigation.navigate('Destinations');
  }

  return (
    <Notice
      tone="neutral"
      icon="send-outline"
      message={`To send documents, ${canManage ? '' : 'ask an owner or admin to '}connect accounting software, a drive or a spreadsheet.`}>
      {canManage && <Button title="Add a destination" size="small" onPress={openDestinations} />}
    </Notice>
  );
}
