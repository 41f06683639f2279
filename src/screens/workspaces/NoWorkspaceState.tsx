import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Button, EmptyState, Notice} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {useCreateWorkspaceLink} from './useCreateWorkspaceLink';

export function NoWorkspaceState(): ReactElement {
  const {session} = useServices();
  const {user} = useAccount();
  const openCreationPage = useCreateWorkspaceLink();
  const refresh = useMutation({mutationFn: session.refreshWorkspaces});
  if (useSession().invitations.length > 0) {
    return (
      <Button
        title="Or create a workspace on the web"
        icon="open-in-new"
        variant="text"
        size="small"
        onPress={openCreationPage}
      />
    );
  }
  return (
    <EmptyState
      icon="briefcase-plus-outline"
      title="No workspace — create one on the web"
      message={`Or ask a colleague to invite ${user.email} to theirs.`}>
      <Button title="Create a workspace" icon="open-in-new" onPress={openCreationPage} />
      <Button
        title="Refresh"
        icon="refresh"
        variant="tinted"
        isLoading={refresh.isPending}
        onPress={() => refresh.mutate()}
      />
      {refresh.isError && <Notice tone="error" message={getErrorMessage(refresh.error)} />}
      {refresh.isSuccess && (
        <Notice tone="neutral" message="Still no workspace for this address." />
      )}
    </EmptyState>
  );
}
