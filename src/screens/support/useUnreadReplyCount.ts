import {useServices} from '../../context/ServicesContext';
import {useOptionalWorkspace} from '../../context/WorkspaceContext';
import {useStore} from '../../hooks/useStore';

/** Counts the unread replies in the active workspace. */
export function useUnreadReplyCount(): number {
  const workspace = useOptionalWorkspace();
  const chats = useStore(useServices().chat.unreadChats);
  return chats?.find(chat => chat.workspaceId === workspace?.id)?.unreadCount ?? 0;
}
