import type {ReactElement} from 'react';
import {AppText, Pill} from '../../../components';
import {toggleValue} from '../../documents/filters/filterState';
import {useMailboxList} from '../../mailboxes/useMailboxes';
import {useMailboxAddresses} from '../useTeam';
import {ChoicePills} from './ChoicePills';

interface MailboxChoicesProps {
  selectedIds: string[];
  onChange(mailboxIds: string[]): void;
}

export function MailboxChoices({selectedIds, onChange}: MailboxChoicesProps): ReactElement {
  const addresses = useMailboxAddresses();
  const {isPending, isLoadingError, isSuccess, refetch} = useMailboxList();
  const mailboxIds = [...new Set([...Object.keys(addresses), ...selectedIds])];
  return (
    <ChoicePills>
      {mailboxIds.map(id => (
        <Pill
          key={id}
          label={addresses[id] ?? (isSuccess ? 'Disconnected mailbox' : 'Mailbox')}
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(toggleValue(selectedIds, id))}
        />
      ))}
      {isLoadingError && <Pill label="Reload mailboxes" icon="refresh" onPress={refetch} />}
      {mailboxIds.length === 0 && !isLoadingError && (
        <AppText variant="bodySmall" color="textSecondary">
          {isPending ? 'Loading mailboxes…' : 'No mailbox yet. Connect one in Settings first.'}
        </AppText>
      )}
    </ChoicePills>
  );
}
