import type {ReactElement} from 'react';
import {ConnectionRow, type StatusChipProps} from '../../components';
import type {Destination} from '../../services/destinations/createDestinationService';
import {formatCount} from '../../utils/formatCount';
import {DESTINATION_KINDS} from './destinationKinds';

function getStateChip({state, errorCode, failedCount}: Destination): StatusChipProps {
  if (errorCode === 'setup_required') {
    return {label: 'Finish set-up', tone: 'warning', icon: 'tune'};
  }
  if (state === 'connected' && failedCount === 0) {
    return {label: 'Connected', tone: 'success', icon: 'check'};
  }
  const labels = {
    connected: formatCount(failedCount, 'sync error'),
    expired: 'Expired',
    error: 'Needs attention',
  };
  return {label: labels[state], tone: 'error', icon: 'alert-circle-outline'};
}

export function DestinationRow({
  destination,
  onPress,
}: {
  destination: Destination;
  onPress?(): void;
}): ReactElement {
  const {kind, host, address, directory, accounts, isDefault, autoSend} = destination;
  const chips = [getStateChip(destination)];
  if (isDefault) {
    chips.push({label: 'Default', tone: 'primary'});
  }
  if (autoSend) {
    chips.push({label: 'Auto-send', tone: 'neutral'});
  }
  return (
    <ConnectionRow
      icon={DESTINATION_KINDS[kind].icon}
      title={DESTINATION_KINDS[kind].name}
      subtitle={[kind === 'bills_inbox' ? address : host, directory, accounts?.company]
        .filter(Boolean)
        .join(' · ')}
      chips={chips}
      onPress={onPress}
    />
  );
}
