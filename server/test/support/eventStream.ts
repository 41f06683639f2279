import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {createInterface} from 'node:readline';
import {onTestFinished, vi} from 'vitest';
import {publishEvent} from '../../src/events/publishEvent.ts';
import type {ServerEvent} from '../../src/events/schemas.ts';
import type {TestUser} from './factories.ts';
import type {TestServer} from './testServer.ts';

/** Opens `GET /events` for `user` until the current test ends. */
export async function openEventStream(
  server: Pick<TestServer, 'url' | 'database'>,
  user: TestUser,
) {
  const request = get(`${server.url}/events`, {headers: {Authorization: `Bearer ${user.token}`}});
  const close = () => void request.destroy();
  onTestFinished(close);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const closed = new Promise(resolve => response.once('close', resolve));
  const events: ServerEvent[] = [];
  createInterface(response)
    .on('error', () => {})
    .on('line', line => line.startsWith('data: ') && events.push(JSON.parse(line.slice(6))));

  return {
    status: response.statusCode,
    closed,
    close,
    /** Returns the events committed since the previous call, using a marker event instead of a delay. */
    async readEvents() {
      const messageId = crypto.randomUUID();
      await publishEvent(server.database, [user.id], {type: 'heartbeat', messageId});
      await vi.waitUntil(() => events.some(event => event.messageId === messageId), {
        timeout: 10_000,
        interval: 2,
      });
      return events.splice(0).filter(({type}) => type !== 'connected' && type !== 'heartbeat');
    },
  };
}
