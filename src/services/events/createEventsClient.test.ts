import {createMemoryNetwork} from '../../../dev/standIns/memoryNetwork';
import {createStore} from '../../utils/createStore';
import {createEventsClient} from './createEventsClient';

function startClient() {
  const connections = [];
  const network = createMemoryNetwork();
  const credentialStore = createStore({accountKey: 'a', serverUrl: 'https://a.test', token: 't'});
  const onUnauthorized = jest.fn();
  const eventSource = {
    openConnection(request) {
      const connection = {...request, close: jest.fn()};
      connections.push(connection);
      return connection.close;
    },
  };
  const client = createEventsClient({
    platform: {eventSource, network},
    credentialStore,
    onUnauthorized,
  });
  client.startListening();
  return {client, connections, network, credentialStore, onUnauthorized};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('delivers events and skips heartbeats and malformed data', () => {
  const {client, connections} = startClient();
  const listener = jest.fn();
  client.subscribe(listener);

  ['{"type":"heartbeat"}', '<html>', '{"type":"access.changed"}'].forEach(connections[0].onMessage);

  expect(listener.mock.calls).toEqual([[{type: 'access.changed'}]]);
});

it('doubles the delay after each failure, up to a minute', () => {
  const {connections} = startClient();

  const delaysSeconds = Array.from({length: 8}, () => {
    const failedAtMs = Date.now();
    connections.at(-1).onClose(null);
    jest.advanceTimersToNextTimer();
    return (Date.now() - failedAtMs) / 1000;
  });

  expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it('signals every successful connection', () => {
  const {client, connections, network} = startClient();
  const listener = jest.fn();
  client.subscribeToReconnect(listener);
  connections[0].onOpen();

  network.setOnline(false);
  network.setOnline(true);
  connections[1].onOpen();

  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not connect while offline', () => {
  const {connections, network} = startClient();

  network.setOnline(false);
  jest.advanceTimersByTime(600_000);

  expect(connections).toHaveLength(1);
});

it('replaces a connection that has stopped sending heartbeats', () => {
  const {connections} = startClient();
  connections[0].onOpen();

  jest.advanceTimersByTime(61_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('replaces a healthy connection after ten minutes', () => {
  const {connections} = startClient();
  connections[0].onOpen();

  for (let heartbeatIndex = 0; heartbeatIndex < 24; heartbeatIndex++) {
    expect(connections).toHaveLength(1);
    jest.advanceTimersByTime(25_000);
    connections[0].onMessage('{"type":"heartbeat"}');
  }

  expect(connections).toHaveLength(2);
});

it('closes the connection on sign-out', () => {
  const {connections, credentialStore} = startClient();

  credentialStore.setState(null);

  expect(connections[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('reports a 401', () => {
  const {connections, onUnauthorized} = startClient();

  connections[0].onClose(401);

  expect(onUnauthorized).toHaveBeenCalled();
});
