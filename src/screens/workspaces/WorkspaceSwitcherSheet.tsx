import type {ReactElement} from 'react';
import {ROLE_LABELS} from '../../../server/src/domain/roleLabels';
import {Avatar, BottomSheet, Button, CardGroup, RadioRow} from '../../components';
import {useSession} from '../../hooks/useSession';
import {InvitationList} from './InvitationList';
import {NoWorkspaceState} from './NoWorkspaceState';
import {useCreateWorkspaceLink} from './useCreateWorkspaceLink';

interface WorkspaceSwitcherSheetProps {
  isVisible: boolean;
  onSelect(workspaceId: string): void;
  /** Called when an accepted invitation has made its workspace the active one. */
  onJoined(): void;
  onClose(): void;
}

export function WorkspaceSwitcherSheet({
  isVisible,
  onSelect,
  onJoined,
  onClose,
}: WorkspaceSwitcherSheetProps): ReactElement {
  const {workspaces, activeWorkspaceId} = useSession();
  const openCreationPage = useCreateWorkspaceLink();
  return (
    <BottomSheet isVisible={isVisible} title="Workspaces" onClose={onClose}>
      <InvitationList onAccepted={onJoined} />
      {workspaces?.length ? (
        <>
          <CardGroup isOutlined>
            {workspaces.map(({id, name, role}) => (
              <RadioRow
                key={id}
                title={name}
                subtitle={ROLE_LABELS[role]}
                leading={<Avatar name={name} isFilled={id === activeWorkspaceId} />}
                isSelected={id === activeWorkspaceId}
                onPress={() => onSelect(id)}
              />
            ))}
          </CardGroup>
          <Button
            title="Create a workspace on the web"
            icon="open-in-new"
            variant="text"
            size="small"
            onPress={openCreationPage}
          />
        </>
      ) : (
        <NoWorkspaceState />
      )}
    </BottomSheet>
  );
}
