import type {ChatMessage} from '../api/chatApi';

type Numbered = Pick<ChatMessage, 'sequenceNumber'>;

/** Returns the union of both lists, newest first. */
export function mergeMessages<Message extends Numbered>(
  current: Message[],
  incoming: Message[],
): Message[] {
  const byNumber = new Map(
    [...current, ...incoming].map(message => [message.sequenceNumber, message]),
  );
  return [...byNumber.values()].sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

/** Drops the messages behind the first gap, so that paging from the oldest one fetches the gap. */
export function dropAfterGap<Message extends Numbered>(messages: Message[]): Message[] {
  const newestNumber = messages[0]?.sequenceNumber ?? 0;
  return messages.filter((message, index) => message.sequenceNumber === newestNumber - index);
}
