import {addUser} from '../../../dev/fakeServer/state';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {isTransientError} from './ApiError';
import {parseRetryAfterMs} from './convertToApiError';
import {getErrorMessage} from './getErrorMessage';

function getFailure(api, options = {}) {
  return api.request('get', '/me', options).catch(error => error);
}

afterEach(() => jest.useRealTimers());

it('fails with a retryable timeout after 15 s', async () => {
  jest.useFakeTimers();
  const {api, server} = await createTestServices();
  server.stallRequests('GET /me');

  const failure = getFailure(api);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({code: 'timeout'});
  expect(isTransientError(await failure)).toBe(true);
});

it('reports a cancellation', async () => {
  const {api, server} = await createTestServices();
  server.stallRequests('GET /me');
  const controller = new AbortController();

  const failure = getFailure(api, {signal: controller.signal});
  controller.abort();

  expect(await failure).toMatchObject({code: 'cancelled'});
});

it('tells the user how long a rate limit lasts', async () => {
  const {api, server} = await createTestServices();
  server.failRequests('GET /me', {
    status: 429,
    body: {code: 'rate_limited'},
    headers: {'retry-after': '540'},
  });

  expect(getErrorMessage(await getFailure(api))).toBe('Too many attempts. Try again in 9 minutes.');
});

it('parses Retry-After as an HTTP date', () => {
  expect(parseRetryAfterMs('Thu, 01 Jan 1970 00:01:00 GMT', 15_000)).toBe(45_000);
});

it('rejects an HTML page with status 200', async () => {
  const {api, server} = await createTestServices();
  server.failRequests('GET /me', {status: 200, body: '<html>Guest Wi-Fi</html>'});

  expect(await getFailure(api)).toMatchObject({code: 'unexpected_response'});
});

it('signs out on a 401 without problem details', async () => {
  const {api, server, session} = await createTestServices();
  server.failRequests('GET /me', {status: 401, body: '<html>Unauthorized</html>'});

  await getFailure(api);

  expect(session.getState().status).toBe('signedOut');
});

it('does not send a request that belongs to another account', async () => {
  const {api, server} = await createTestServices();

  expect(await getFailure(api, {accountKey: 'another-account'})).toMatchObject({
    code: 'signed_out',
  });
  expect(server.getRequests('GET /me')).toEqual([]);
});

it('discards a response that arrives after the account has changed', async () => {
  const {api, server, session, signIn} = await createTestServices();
  server.stallRequests('GET /me');
  const failure = getFailure(api);
  await session.signOut('expired');
  await signIn(addUser(server.state, 'member@example.com'));

  server.resumeRequests();

  expect(await failure).toMatchObject({code: 'signed_out'});
});
