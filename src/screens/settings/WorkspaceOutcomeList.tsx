import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar, CardGroup, ListRow, type ListRowProps, SectionHeader} from '../../components';
import type {WorkspaceOutcome} from '../../services/account/createAccountService';

const OUTCOME_ROWS: Record<
  WorkspaceOutcome['outcome'],
  Pick<ListRowProps, 'subtitle' | 'subtitleColor'>
> = {
  blocked: {
    subtitle: 'You’re its last owner',
    subtitleColor: 'warningText',
  },
  deleted: {
    subtitle: 'Will be deleted with all its documents',
    subtitleColor: 'errorText',
  },
  left: {
    subtitle: 'You leave. Documents and mailboxes stay.',
  },
};

export function WorkspaceOutcomeList({outcomes}: {outcomes: WorkspaceOutcome[]}): ReactElement {
  return (
    <View>
      <SectionHeader title="Your workspaces" />
      <CardGroup>
        {outcomes.map(({workspaceId, name, outcome}) => (
          <ListRow
            key={workspaceId}
            leading={<Avatar name={name} />}
            title={name}
            {...OUTCOME_ROWS[outcome]}
          />
        ))}
      </CardGroup>
    </View>
  );
}
