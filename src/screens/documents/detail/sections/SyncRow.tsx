import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, ConfirmSheet, Icon} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import {useWorkspace} from '../../../../context/WorkspaceContext';
import {useWorkspaceCache} from '../../../../hooks/useWorkspaceCache';
import type {SendTarget} from '../../../../services/destinations/createDestinationService';
import type {DocumentDetail} from '../../../../types/documents';
import {logError} from '../../../../utils/logError';
import {DESTINATION_KINDS} from '../../../destinations/destinationKinds';
import {useDestinationMutation} from '../../../destinations/useDestinations';
import {describeSyncRecord} from './syncStatusText';

const ACTION_TITLES = {
  send: 'Send',
  retry: 'Try again',
  update: 'Send changes',
  send_copy: 'Send again',
  reconnect: 'Reconnect',
};

interface SyncRowProps {
  document: DocumentDetail;
  target: SendTarget;
  canSend: boolean;
}

export function SyncRow({document, target, canSend}: SyncRowProps): ReactElement {
  const navigation = useNavigation();
  const {destinations} = useServices();
  const cache = useWorkspaceCache();
  const {manageDestinations: canManage} = useWorkspace().permissions;
  const [isConfirming, setIsConfirming] = useState(false);
  const {id: destinationId, kind, host, isDefault} = target;
  const {name, icon} = DESTINATION_KINDS[kind];
  const record = document.syncRecords.find(candidate => candidate.destinationId === destinationId);
  const {label, color, explanation} = record
    ? describeSyncRecord(record, document.status === 'ready')
    : {};
  const action = record ? record.nextAction : 'send';
  const needsAdmin = action === 'reconnect' && !canManage;
  const sending = useDestinationMutation(async (allowDuplicate: boolean) => {
    setIsConfirming(false);
    const detail = await destinations.sendDocument(document.id, {destinationId, allowDuplicate});
    await cache.storeDetail(detail).catch(error => logError('Caching a sent document', error));
  });

  function runAction(): void {
    if (action === 'reconnect') {
      navigation.navigate('DestinationForm', {kind, destinationId});
    } else if (action === 'send_copy') {
      setIsConfirming(true);
    } else {
      sending.mutate(false);
    }
  }

  const button = action && !needsAdmin && (
    <Button
      title={ACTION_TITLES[action]}
      accessibilityLabel={`${ACTION_TITLES[action]}: ${name}`}
      size="small"
      variant={action === 'reconnect' || (action === 'send' && isDefault) ? 'primary' : 'tinted'}
      isDisabled={!canSend && action !== 'reconnect'}
      isLoading={sending.isPending}
      onPress={runAction}
      style={record && styles.followUp}
    />
  );

  return (
    <View style={[styles.row, !record && styles.centredRow]}>
      <Icon name={icon} size={22} color="primaryText" />
      <View style={styles.texts}>
        <AppText weight="medium">{name}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {host}
        </AppText>
        {record && (
          <AppText variant="bodySmall" weight="semiBold" color={color} aria-live="polite">
            {label}
          </AppText>
        )}
        {explanation ? (
          <AppText variant="caption" color="textSecondary">
            {needsAdmin ? `${explanation} Ask an owner or admin to reconnect it.` : explanation}
          </AppText>
        ) : null}
        {record && button}
      </View>
      {!record && button}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Send it again?"
        message={
          kind === 'erpnext'
            ? 'We’ll create a new draft only if the earlier invoice has been cancelled or deleted in ERPNext.'
            : `${name} may then have this document twice. Remove the earlier copy there if it’s still there.`
        }
        confirmLabel="Send again"
        onConfirm={() => sending.mutate(true)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  centredRow: {alignItems: 'center'},
  texts: {flex: 1, gap: 2},
  followUp: {alignSelf: 'flex-start', marginTop: 6},
});
