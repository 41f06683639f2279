import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useDocumentValues} from '../../hooks/useDocumentValues';
import {useStore} from '../../hooks/useStore';
import {TEAM_QUERY_KEY} from '../../services/team/createTeamService';
import {isUnsent} from '../../services/uploads/uploadItem';
import type {Schemas} from '../../types/api';
import {useMailboxList} from '../mailboxes/useMailboxes';

export function useMemberships(isEnabled = true): UseQueryResult<Schemas['MembershipList']> {
  const {team} = useServices();
  const {id: workspaceId} = useWorkspace();
  return useQuery({
    queryKey: [...TEAM_QUERY_KEY, workspaceId, 'memberships'],
    queryFn: () => team.listMemberships(workspaceId),
    enabled: isEnabled,
  });
}

/** Returns addresses by mailbox id, of unarchived mailboxes and of those that have documents. */
export function useMailboxAddresses(): Record<string, string> {
  const listedMailboxes = (useMailboxList().data?.items ?? []).filter(
    mailbox => !mailbox.isArchived,
  );
  const mailboxes = [...listedMailboxes, ...useDocumentValues().mailboxes];
  return Object.fromEntries(mailboxes.map(({id, address}) => [id, address]));
}

export function useUnsentUploadCount(workspaceId: string | undefined): number {
  const items = useStore(useServices().uploadQueue);
  return items.filter(item => item.workspaceId === workspaceId && isUnsent(item)).length;
}
