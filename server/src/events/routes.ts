import type {Response} from 'express';
import {authenticateRequest, type Session} from '../auth/sessions.ts';
import type {NotificationListener} from '../db/notifications.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {ProblemError} from '../http/problems.ts';
import type {ServerEvent} from './schemas.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
/** A client that stops reading is disconnected. It resynchronises when it reconnects. */
const MAX_BUFFERED_BYTE_COUNT = 256 * 1024;

function openEventStream(
  listener: NotificationListener,
  session: Session,
  response: Response,
): void {
  function writeEvent(event: ServerEvent): void {
    response.write(`data: ${JSON.stringify(event)}\n\n`);
    if (response.writableLength > MAX_BUFFERED_BYTE_COUNT) {
      response.destroy();
    }
  }

  function closeStream(): void {
    clearInterval(heartbeatTimer);
    unsubscribe();
    response.end();
  }

  const heartbeatTimer = setInterval(() => writeEvent({type: 'heartbeat'}), HEARTBEAT_INTERVAL_MS);
  const unsubscribe = listener.subscribe({
    onNotification(notification) {
      if (notification.kind === 'event' && notification.userIds.includes(session.user.id)) {
        writeEvent(notification.event);
      } else if (
        notification.kind === 'sessions_revoked' &&
        notification.userId === session.user.id &&
        (notification.sessionId ?? session.id) === session.id
      ) {
        closeStream();
      }
    },
    // Ending the stream makes the client reconnect and fetch whatever it missed.
    onDisconnect: closeStream,
  });
  response.on('close', closeStream);
  response.set({'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no'});
  writeEvent({type: 'connected'});
}

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'streamEvents',
    summary:
      'Stream a ServerEvent for each change that the caller may see, in all their workspaces',
    responseContentTypes: ['text/event-stream'],
    async handler({context, session, request, response}) {
      if (!context.notificationListener.isConnected()) {
        throw new ProblemError('service_unavailable', 'The event listener is reconnecting.', {
          retryAfterSeconds: 2,
        });
      }
      if (request.method === 'HEAD' || request.socket.destroyed) {
        response.end();
        return;
      }
      openEventStream(context.notificationListener, session, response);
      // Detects a sign-out between the first authentication and the subscription.
      await authenticateRequest(context.database, request);
    },
  }),
];
