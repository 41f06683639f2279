import SseConnection from 'react-native-sse';
import type {EventSource} from '../EventSource';

/** The library buffers the whole response and cannot detect a silent connection loss. */
const MAX_CONNECTION_AGE_MS = 5 * 60_000;

export function createEventSource(): EventSource {
  return {
    openConnection({url, headers, onOpen, onMessage, onClose}) {
      // The library reports no regular end of the stream. With `pollingInterval` it reconnects
      // instead, so a second `open` event, or the error of that attempt, marks the end.
      const connection = new SseConnection(url, {
        headers,
        pollingInterval: 1,
        timeoutBeforeConnection: 0,
        lineEndingCharacter: '\n',
      });
      const ageTimer = setTimeout(() => reportEnd(null), MAX_CONNECTION_AGE_MS);
      let hasOpened = false;

      function closeConnection(): void {
        clearTimeout(ageTimer);
        connection.removeAllEventListeners();
        // Deferred: after dispatching an event, the library schedules a reconnection that only a
        // later `close` cancels.
        void Promise.resolve().then(() => connection.close());
      }

      function reportEnd(status: number | null): void {
        closeConnection();
        onClose(status);
      }

      connection.addEventListener('open', () => {
        if (hasOpened) {
          reportEnd(null);
        } else {
          hasOpened = true;
          onOpen();
        }
      });
      connection.addEventListener('message', ({data}) => data !== null && onMessage(data));
      connection.addEventListener('error', event =>
        reportEnd(event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : null),
      );
      return closeConnection;
    },
  };
}
