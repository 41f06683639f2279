import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar, CardGroup, ListRow, type ListRowProps, SectionHeader} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {WorkspaceOutcome} from '../../services/account/createAccountService';
import {runDetached} from '../../utils/logError';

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
    subtitle: 'You leave. Its documents stay.',
  },
};

export function WorkspaceOutcomeList({outcomes}: {outcomes: WorkspaceOutcome[]}): ReactElement {
  const {session} = useServices();
  const navigation = useNavigation();

  async function openTeam(workspaceId: string): Promise<void> {
    await session.setActiveWorkspace(workspaceId);
    navigation.navigate('Team');
  }

  return (
    <View>
      <SectionHeader title="Your workspaces" />
      <CardGroup>
        {outcomes.map(({workspaceId, name, outcome}) => (
          <ListRow
            key={workspaceId}
            leading={<Avatar name={name} />}
            title={name}
            onPress={
              outcome === 'blocked'
                ? () => runDetached('Opening Team', openTeam(workspaceId))
                : undefined
            }
            {...OUTCOME_ROWS[outcome]}
          />
        ))}
      </CardGroup>
    </View>
  );
}
