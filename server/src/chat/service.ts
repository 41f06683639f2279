import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {runInTransaction, type Database} from '../db/database.ts';
import {createValidationError} from '../http/problems.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {getImageKey, type EncodedImage} from './images.ts';
import {chatThreads, type ChatImage, type ChatMessageRow} from './tables.ts';
import {
  appendMessage,
  findMessageByKey,
  findThread,
  lockThread,
  publishThreadChange,
  type ThreadOwner,
} from './threads.ts';

const MESSAGE_RATE_LIMIT = {name: 'chat-message', requestCount: 100, windowSeconds: 600};

export interface UserMessage extends ThreadOwner {
  idempotencyKey: string;
  /** Not called for a replay. */
  receiveContent(): Promise<{text: string; image?: EncodedImage}>;
}

export async function sendUserMessage(
  {database, mediaStorage}: ServerContext,
  {idempotencyKey, receiveContent, ...owner}: UserMessage,
): Promise<ChatMessageRow> {
  await requireWorkspaceAccess(database, owner.userId, owner.workspaceId);
  const existingThread = await findThread(database, owner);
  const replayedMessage =
    existingThread && (await findMessageByKey(database, existingThread.id, idempotencyKey));
  if (replayedMessage) {
    return replayedMessage;
  }
  await consumeRateLimit(database, MESSAGE_RATE_LIMIT, owner.userId);

  const {text, image: encodedImage} = await receiveContent();
  if (text === '' && !encodedImage) {
    const message = 'Must not be empty when there is no image';
    throw createValidationError([{field: 'text', code: 'too_small', message}]);
  }
  let image: ChatImage | null = null;
  if (encodedImage) {
    const {content, width, height} = encodedImage;
    image = {key: getImageKey(owner, idempotencyKey), width, height};
    await mediaStorage.writeFile(image.key, content);
  }
  return runInTransaction(database, async transaction => {
    const thread = await lockThread(transaction, owner);
    const values = {idempotencyKey, fromSupport: false, authorId: owner.userId, text, image};
    return appendMessage(transaction, thread, values, thread.waitingSince ?? new Date());
  });
}

/** The read position never moves backwards or past the last message. */
export function markThreadRead(
  database: Database,
  owner: ThreadOwner,
  sequenceNumber: number,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await requireWorkspaceAccess(transaction, owner.userId, owner.workspaceId);
    const thread = await lockThread(transaction, owner);
    const readSequenceNumber = Math.min(sequenceNumber, thread.lastSequenceNumber);
    if (readSequenceNumber > thread.readSequenceNumber) {
      await transaction
        .update(chatThreads)
        .set({readSequenceNumber})
        .where(eq(chatThreads.id, thread.id));
      await publishThreadChange(transaction, thread);
    }
  });
}
