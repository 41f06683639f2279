import {type ReactElement, useState} from 'react';
import {ActionSheet, Button, CardGroup, EmptyState, Notice} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {RootScreenProps} from '../../navigation/types';
import {DESTINATION_KINDS} from './destinationKinds';
import {DestinationQueryScreen} from './DestinationQueryScreen';
import {DestinationRow} from './DestinationRow';

const OFFERED_KINDS = [
  'erpnext',
  'bills_inbox',
  'nextcloud',
  'webdav',
  'nextcloud_ledger',
] as const;
const READ_ONLY_MESSAGE = 'Only owners and admins can add or change destinations.';

export function DestinationsScreen({navigation}: RootScreenProps<'Destinations'>): ReactElement {
  const {manageDestinations: canManage} = useWorkspace().permissions;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = OFFERED_KINDS.map(kind => ({
    title: DESTINATION_KINDS[kind].name,
    subtitle: DESTINATION_KINDS[kind].summary,
    icon: DESTINATION_KINDS[kind].icon,
    onPress: () => navigation.navigate('DestinationForm', {kind}),
  }));
  const addButton = canManage && (
    <Button title="Add a destination" icon="plus" onPress={() => setIsSheetVisible(true)} />
  );

  return (
    <>
      <DestinationQueryScreen>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon="send-outline"
              title={canManage ? 'Send documents to your books' : 'No destinations yet'}
              message={
                canManage
                  ? 'Connect your accounting software, a drive or a spreadsheet. Ready documents go there with one tap, or by themselves.'
                  : READ_ONLY_MESSAGE
              }>
              {addButton}
            </EmptyState>
          ) : (
            <>
              <CardGroup>
                {items.map(destination => (
                  <DestinationRow
                    key={destination.id}
                    destination={destination}
                    onPress={() =>
                      navigation.navigate('DestinationDetail', {destinationId: destination.id})
                    }
                  />
                ))}
              </CardGroup>
              {addButton || (
                <Notice tone="neutral" icon="lock-outline" message={READ_ONLY_MESSAGE} />
              )}
            </>
          )
        }
      </DestinationQueryScreen>
      <ActionSheet
        isVisible={isSheetVisible && canManage}
        title="Add a destination"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
