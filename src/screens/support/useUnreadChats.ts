import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../hooks/useSession';
import {useStore} from '../../hooks/useStore';
import type {Workspace} from '../../types/api';

/** Lists the account's workspaces that have unread replies. */
export function useUnreadChats(): Array<{workspace: Workspace; unreadCount: number}> {
  const {workspaces} = useSession();
  const chats = useStore(useServices().chat.unreadChats) ?? [];
  return chats.flatMap(({workspaceId, unreadCount}) => {
    const workspace = workspaces?.find(({id}) => id === workspaceId);
    return workspace ? {workspace, unreadCount} : [];
  });
}
