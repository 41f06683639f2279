import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, Notice} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {Destination} from '../../services/destinations/createDestinationService';
import {formatCount} from '../../utils/formatCount';
import {formatTime} from '../../utils/formatDate';
import {DESTINATION_ERROR_MESSAGES} from './destinationMessages';
import {useDestinationMutation} from './useDestinations';

function describeProblem({errorCode, retryAt, failedCount}: Destination): string {
  if (errorCode === null) {
    return `${formatCount(failedCount, 'document')} couldn’t be sent. Filter Documents by “Sync errors” to see why.`;
  }
  const isRetryScheduled = retryAt !== null && Date.parse(retryAt) > Date.now();
  const retryText = isRetryScheduled ? ` We’ll try again at about ${formatTime(retryAt)}.` : '';
  return DESTINATION_ERROR_MESSAGES[errorCode] + retryText;
}

/** Explains why documents are not arriving, and offers the action that can help. */
export function DestinationNotice({destination}: {destination: Destination}): ReactElement | null {
  const navigation = useNavigation();
  const {destinations} = useServices();
  const {manageDestinations: canManage} = useWorkspace().permissions;
  const {id: destinationId, kind, state, errorCode, failedCount} = destination;
  const retry = useDestinationMutation(() => destinations.retryDestination(destinationId));
  if (errorCode === null && failedCount === 0) {
    return null;
  }
  const needsSetup = errorCode === 'setup_required';
  const canReconnect = state === 'expired' || errorCode === 'permission_denied';
  const canRetry = state !== 'expired' && !needsSetup && errorCode !== 'rate_limited';
  const isStopped = state !== 'connected' && !needsSetup;
  const advice = !canManage && state !== 'connected' ? ' An owner or admin can fix this.' : '';

  return (
    <Notice
      tone={isStopped || errorCode === null ? 'error' : 'warning'}
      title={isStopped ? 'Documents aren’t being sent' : undefined}
      message={describeProblem(destination) + advice}>
      {canManage && (
        <>
          {needsSetup && (
            <Button
              title="Choose accounts"
              size="small"
              onPress={() => navigation.navigate('ErpnextAccounts', {destinationId})}
            />
          )}
          {canReconnect && (
            <Button
              title="Reconnect"
              size="small"
              onPress={() => navigation.navigate('DestinationForm', {kind, destinationId})}
            />
          )}
          {canRetry && (
            <Button
              title="Try again"
              size="small"
              isLoading={retry.isPending}
              onPress={() => retry.mutate()}
            />
          )}
        </>
      )}
    </Notice>
  );
}
