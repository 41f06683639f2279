import {z} from 'zod';
import {parseJson} from '../../utils/parseJson';
import type {UnreadChats} from '../chat/createUnreadChats';
import type {CoreServices} from '../createCoreServices';
import type {NotificationCenter} from './createNotificationCenter';
import {describeReplies} from './notificationText';

const ANNOUNCED_REPLIES_KEY = 'notifications/announcedReplies';

const recordSchema = z.object({formatVersion: z.literal(1), messageIds: z.array(z.string())});

/** Announces each reply once, also across restarts, and cancels it once it is read on any device. */
export function notifyReplies(
  {platform: {keyValueStorage}, session}: CoreServices,
  unreadChats: UnreadChats,
  center: NotificationCenter,
): void {
  async function announceReplies(): Promise<void> {
    const record = parseJson(await keyValueStorage.getItem(ANNOUNCED_REPLIES_KEY), recordSchema);
    const accountKey = session.getState().account?.key;
    const chats = unreadChats.getState() ?? [];
    const newChats = chats.filter(chat => !record?.messageIds.includes(chat.latestReply.id));
    if (!accountKey || newChats.length === 0) {
      return;
    }
    for (const chat of newChats) {
      const {workspaceId} = chat;
      await center.showNotification(
        {kind: 'reply', accountKey, workspaceId, localIds: ''},
        describeReplies(chat),
      );
    }
    const messageIds = chats.map(chat => chat.latestReply.id);
    await keyValueStorage.setItem(
      ANNOUNCED_REPLIES_KEY,
      JSON.stringify({formatVersion: 1, messageIds}),
    );
  }

  unreadChats.subscribe(() => {
    center.cancelNotifications(
      ({kind, workspaceId}) =>
        kind === 'reply' && !unreadChats.getState()?.some(chat => chat.workspaceId === workspaceId),
    );
    center.runOperation(announceReplies);
  });
}
