import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  Button,
  CardGroup,
  ConfirmSheet,
  EmptyState,
  ListRow,
  Notice,
  SwitchRow,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {RootScreenProps} from '../../navigation/types';
import type {Destination} from '../../services/destinations/createDestinationService';
import type {Schemas} from '../../types/api';
import {formatDateTime} from '../../utils/formatDate';
import {DESTINATION_KINDS} from './destinationKinds';
import {DestinationNotice} from './DestinationNotice';
import {DestinationQueryScreen} from './DestinationQueryScreen';
import {DestinationRow} from './DestinationRow';
import {useDestinationMutation} from './useDestinations';

interface SectionProps {
  destination: Destination;
}

function SendingSettings({destination}: SectionProps): ReactElement {
  const {destinations} = useServices();
  const {mutate, variables, isPending} = useDestinationMutation(
    (patch: Schemas['DestinationPatch']) => destinations.updateDestination(destination.id, patch),
  );
  const {isDefault, autoSend} = {...destination, ...(isPending && variables)};
  return (
    <CardGroup>
      <SwitchRow
        icon="star-outline"
        title="Default destination"
        subtitle="Offered first when you send"
        value={isDefault}
        onValueChange={value => mutate({isDefault: value})}
      />
      <SwitchRow
        icon="send-clock-outline"
        title="Send automatically"
        subtitle="From now on, as soon as a document is ready. Possible duplicates and changed bank details wait for you."
        value={autoSend}
        onValueChange={value => mutate({autoSend: value})}
      />
    </CardGroup>
  );
}

function DisconnectSection({destination}: SectionProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const {destinations} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const {name} = DESTINATION_KINDS[destination.kind];
  const disconnection = useDestinationMutation(async () => {
    await destinations.disconnectDestination(destination.id).finally(() => setIsConfirming(false));
    showToast(`${name} is disconnected.`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return (
    <>
      <CardGroup>
        <ListRow
          icon="link-off"
          title="Disconnect"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </CardGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Disconnect this destination?"
        message={`We’ll stop sending to ${destination.host} and delete any sign-in details. What has already been sent stays there.`}
        confirmLabel="Disconnect"
        isDestructive
        isLoading={disconnection.isPending}
        onConfirm={() => disconnection.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function DestinationContent({destination}: SectionProps): ReactElement {
  const navigation = useNavigation();
  const {manageDestinations: canManage} = useWorkspace().permissions;
  const {
    id: destinationId,
    kind,
    accounts,
    lastSentAt,
    sentCount,
    pendingCount,
    failedCount,
  } = destination;
  const waitingCount = pendingCount + failedCount;
  return (
    <>
      <DestinationNotice destination={destination} />
      <CardGroup>
        <DestinationRow destination={destination} />
        <ListRow
          icon="file-document-check-outline"
          title="Sent"
          subtitle={lastSentAt ? `Latest: ${formatDateTime(lastSentAt)}` : undefined}
          value={sentCount.toLocaleString()}
        />
        {waitingCount > 0 && (
          <ListRow
            icon="clock-outline"
            title="Not sent yet"
            value={waitingCount.toLocaleString()}
          />
        )}
        {accounts && (
          <ListRow
            icon="book-open-variant"
            title="Accounts"
            subtitle={`${accounts.expenseAccount}\n${accounts.taxAccount}`}
            onPress={
              canManage ? () => navigation.navigate('ErpnextAccounts', {destinationId}) : undefined
            }
          />
        )}
      </CardGroup>
      {canManage && <SendingSettings destination={destination} />}
      <Notice
        tone="neutral"
        icon="information-outline"
        message={DESTINATION_KINDS[kind].explanation}
      />
      {canManage && <DisconnectSection destination={destination} />}
    </>
  );
}

export function DestinationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DestinationDetail'>): ReactElement {
  return (
    <DestinationQueryScreen>
      {({items}) => {
        const destination = items.find(({id}) => id === route.params.destinationId);
        return destination ? (
          <DestinationContent destination={destination} />
        ) : (
          <EmptyState
            icon="link-off"
            title="Disconnected"
            message="Documents are no longer sent to this destination.">
            <Button title="Go back" variant="tinted" onPress={navigation.goBack} />
          </EmptyState>
        );
      }}
    </DestinationQueryScreen>
  );
}
