import {createEventSource} from './eventSource';

/** Drives the real react-native-sse library. */
class FakeXmlHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  static instances = [];

  responseText = '';
  open = jest.fn();
  send = jest.fn();
  abort = jest.fn();
  setRequestHeader = jest.fn();

  constructor() {
    FakeXmlHttpRequest.instances.push(this);
  }

  respond(status, readyState, text = '') {
    Object.assign(this, {status, readyState, responseText: this.responseText + text});
    this.onreadystatechange();
  }
}

async function openConnection() {
  const handlers = {onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn()};
  const closeConnection = createEventSource().openConnection({
    url: 'https://books.test/events',
    headers: {},
    ...handlers,
  });
  await jest.advanceTimersByTimeAsync(1);
  return {...handlers, closeConnection, request: FakeXmlHttpRequest.instances[0]};
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeXmlHttpRequest.instances = [];
  global.XMLHttpRequest = FakeXmlHttpRequest;
});

afterEach(() => jest.useRealTimers());

it('delivers the data of a message', async () => {
  const {request, onMessage} = await openConnection();

  request.respond(200, FakeXmlHttpRequest.LOADING, ': heartbeat\n\ndata: {"type":"a"}\n\n');

  expect(onMessage.mock.calls).toEqual([['{"type":"a"}']]);
});

it('reports a 401 once and does not reconnect', async () => {
  const {request, onClose} = await openConnection();

  request.respond(401, FakeXmlHttpRequest.DONE);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onClose.mock.calls).toEqual([[401]]);
  expect(FakeXmlHttpRequest.instances).toHaveLength(1);
});

it('reports the regular end of the stream', async () => {
  const {request, onClose} = await openConnection();

  request.respond(200, FakeXmlHttpRequest.DONE, ': heartbeat\n\n');
  await jest.advanceTimersByTimeAsync(2);
  FakeXmlHttpRequest.instances[1].respond(200, FakeXmlHttpRequest.LOADING);

  expect(onClose.mock.calls).toEqual([[null]]);
});

it('ends a connection after five minutes', async () => {
  const {request, onClose} = await openConnection();

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(onClose.mock.calls).toEqual([[null]]);
  expect(request.abort).toHaveBeenCalled();
});

it('does not report a close that the caller requested', async () => {
  const {closeConnection, onClose} = await openConnection();

  closeConnection();
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(onClose).not.toHaveBeenCalled();
});
