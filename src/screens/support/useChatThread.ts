import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useSession} from '../../hooks/useSession';
import {useStore} from '../../hooks/useStore';
import type {ChatThread, ChatThreadState} from '../../services/chat/createChatThread';
import {createChatRows, type MessageRow} from './chatRows';

/** Loads the active workspace's thread, and marks it as read while the user can see it. */
export function useChatThread(): ChatThreadState & {thread: ChatThread; rows: MessageRow[]} {
  const {chat} = useServices();
  const {key: accountKey} = useAccount();
  const {id: workspaceId} = useWorkspace();
  const {workspaces} = useSession();
  const thread = useMemo(
    () => chat.getThread({accountKey, workspaceId}),
    [accountKey, chat, workspaceId],
  );
  const state = useStore(thread);
  const entries = useStore(chat.outbox);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const latestReplyNumber = state.messages?.find(message => message.fromSupport)?.sequenceNumber;

  useEffect(() => {
    if (isVisible) {
      thread.refreshMessages();
    }
  }, [isVisible, thread]);

  useEffect(() => {
    if (isVisible && latestReplyNumber) {
      chat.unreadChats.markRead(workspaceId, latestReplyNumber);
    }
  }, [chat, isVisible, latestReplyNumber, workspaceId]);

  const rows = useMemo(() => {
    // The unsent messages of a workspace that the user has left would be unreachable otherwise.
    const otherIds = (workspaces ?? []).map(({id}) => id).filter(id => id !== workspaceId);
    const threadEntries = entries.filter(({payload}) => !otherIds.includes(payload.workspaceId));
    return createChatRows(state.messages ?? [], threadEntries);
  }, [entries, state.messages, workspaceId, workspaces]);

  return {...state, thread, rows};
}
