import type {ChatMessage} from '../../services/api/chatApi';
import type {UnsentMessage} from '../../services/chat/createChat';
import {toDateString} from '../../utils/formatDate';

/** Messages of one side that follow each other within this time share one timestamp. */
const GROUP_INTERVAL_MS = 5 * 60_000;

export interface MessageRow {
  /** The idempotency key, so that a row keeps its identity when its message is delivered. */
  key: string;
  text: string;
  fromSupport: boolean;
  timeMs: number;
  /** Exactly one of `message` and `entry` is set. */
  message?: ChatMessage;
  entry?: UnsentMessage;
  isFirstOfDay: boolean;
  isLastOfGroup: boolean;
}

type RowContent = Omit<MessageRow, 'isFirstOfDay' | 'isLastOfGroup'>;

function isSameDay(first: RowContent, second?: RowContent): boolean {
  return second !== undefined && toDateString(first.timeMs) === toDateString(second.timeMs);
}

function isContinuedBy(row: RowContent, newerRow?: RowContent): boolean {
  return (
    newerRow?.message !== undefined &&
    newerRow.fromSupport === row.fromSupport &&
    newerRow.timeMs - row.timeMs < GROUP_INTERVAL_MS &&
    isSameDay(row, newerRow)
  );
}

/** Returns the rows newest first, as `messages` is. `entries` is oldest first. */
export function createChatRows(messages: ChatMessage[], entries: UnsentMessage[]): MessageRow[] {
  const deliveredKeys = new Set(messages.map(message => message.idempotencyKey));
  const deliveredRows = messages.map(message => {
    const {idempotencyKey: key, text, fromSupport, sentAt} = message;
    return {key, text, fromSupport, timeMs: Date.parse(sentAt), message};
  });
  const unsentRows = entries
    .filter(entry => !deliveredKeys.has(entry.id))
    .map(entry => {
      const timeMs = Math.max(entry.createdAtMs, deliveredRows[0]?.timeMs ?? 0);
      return {key: entry.id, text: entry.payload.text, fromSupport: false, timeMs, entry};
    });
  const rows: RowContent[] = [...unsentRows.reverse(), ...deliveredRows];
  return rows.map((row, index) => ({
    ...row,
    isFirstOfDay: !isSameDay(row, rows[index + 1]),
    isLastOfGroup: !isContinuedBy(row, rows[index - 1]),
  }));
}
