import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ROLE_LABELS} from '../../../server/src/domain/roleLabels';
import {CardGroup, ListRow, SectionHeader} from '../../components';
import {useOptionalWorkspace} from '../../context/WorkspaceContext';
import {LeaveWorkspaceRow} from '../team/LeaveWorkspaceRow';
import {useInvitationSummary} from '../workspaces/useInvitationSummary';
import {useWorkspaceSwitcher} from '../workspaces/WorkspaceSwitcherProvider';

export function WorkspaceSection(): ReactElement | null {
  const workspace = useOptionalWorkspace();
  const navigation = useNavigation();
  const openSwitcher = useWorkspaceSwitcher();
  const invitationSummary = useInvitationSummary();
  if (!workspace) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Workspace" />
      <CardGroup>
        <ListRow
          icon="briefcase-outline"
          title={workspace.name}
          subtitle={invitationSummary}
          subtitleColor="primaryText"
          onPress={openSwitcher}
        />
        <ListRow
          icon="shield-account-outline"
          title="Your access"
          value={ROLE_LABELS[workspace.role]}
          onPress={() => navigation.navigate('OwnAccess')}
        />
        {workspace.permissions.manageTeam && (
          <ListRow
            icon="account-multiple-outline"
            title="Team"
            onPress={() => navigation.navigate('Team')}
          />
        )}
        {workspace.permissions.manageMailboxes && (
          <ListRow
            icon="email-outline"
            title="Mailboxes"
            onPress={() => navigation.navigate('Mailboxes')}
          />
        )}
        {workspace.permissions.viewDestinations && (
          <ListRow
            icon="send-outline"
            title="Destinations"
            onPress={() => navigation.navigate('Destinations')}
          />
        )}
        <LeaveWorkspaceRow key={workspace.id} />
      </CardGroup>
    </>
  );
}
