import type {ReactElement} from 'react';
import {CardGroup, RadioRow} from '../../components';
import type {Workspace} from '../../types/api';

interface WorkspaceChoicesProps {
  workspaces: Workspace[];
  selectedId: string | undefined;
  onSelect(workspaceId: string): void;
}

export function WorkspaceChoices({
  workspaces,
  selectedId,
  onSelect,
}: WorkspaceChoicesProps): ReactElement {
  return (
    <CardGroup isOutlined>
      {workspaces.map(({id, name}) => (
        <RadioRow
          key={id}
          title={name}
          icon="briefcase-outline"
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </CardGroup>
  );
}

/** Returns the chosen workspace while the account is still in it, or else the active one. */
export function getSelectedWorkspace(
  {
    workspaces,
    activeWorkspaceId,
  }: {workspaces: Workspace[] | null; activeWorkspaceId: string | null},
  chosenId: string | null,
): Workspace | undefined {
  return (
    workspaces?.find(({id}) => id === chosenId) ??
    workspaces?.find(({id}) => id === activeWorkspaceId)
  );
}
