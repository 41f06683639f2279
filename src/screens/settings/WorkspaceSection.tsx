import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {CardGroup, ListRow, SectionHeader} from '../../components';
import {useOptionalWorkspace} from '../../context/WorkspaceContext';
import {ROLE_LABELS} from '../../utils/roleLabels';
import {useWorkspaceSwitcher} from '../workspaces/WorkspaceSwitcherProvider';

export function WorkspaceSection(): ReactElement | null {
  const workspace = useOptionalWorkspace();
  const navigation = useNavigation();
  const openSwitcher = useWorkspaceSwitcher();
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
          value={ROLE_LABELS[workspace.role]}
          onPress={openSwitcher}
        />
        {workspace.permissions.manageMailboxes && (
          <ListRow
            icon="email-outline"
            title="Mailboxes"
            onPress={() => navigation.navigate('Mailboxes')}
          />
        )}
      </CardGroup>
    </>
  );
}
