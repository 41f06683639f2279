import {once} from 'node:events';
import {createServer} from 'node:http';
import {createServer as createSecureServer} from 'node:https';
import type {AddressInfo} from 'node:net';
import {afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {createAddressGuard} from '../../src/outbound/addressGuard.ts';
import {createGuardedFetch} from '../../src/outbound/guardedFetch.ts';
import {createSelfSignedPem, trustCertificate} from '../support/tls.ts';

let requestedHosts: string[];
let port: number;

// Every name resolves to this test's own server.
const server = createServer((request, response) => {
  requestedHosts.push(request.headers.host!);
  if (request.url === '/redirect') {
    response.writeHead(302, {location: `http://unlisted.test:${port}/`});
  }
  response.end('ok');
});
const guard = createAddressGuard({
  allowedHosts: ['listed.test'],
  resolveHost: async () => ['127.0.0.1'],
});
const guardedFetch = createGuardedFetch(guard);
const publicHostGuard = {isAllowedHost: () => false, resolveAddress: async () => '127.0.0.1'};

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = (server.address() as AddressInfo).port;
});
beforeEach(() => {
  requestedHosts = [];
});
afterAll(() => void server.close());

it('reaches a listed host without TLS', async () => {
  const response = await guardedFetch(`http://listed.test:${port}/`);

  expect(await response.text()).toBe('ok');
});

it.each(['unlisted.test', '127.0.0.1', '2130706433'])('sends nothing to %s', async host => {
  await expect(guardedFetch(`http://${host}:${port}/`)).rejects.toMatchObject({
    code: 'address_not_allowed',
  });
  expect(requestedHosts).toEqual([]);
});

it('does not follow a redirect to an unlisted private host', async () => {
  await expect(guardedFetch(`http://listed.test:${port}/redirect`)).rejects.toMatchObject({
    code: 'address_not_allowed',
  });
  expect(requestedHosts).toEqual([`listed.test:${port}`]);
});

it('requires TLS for a host that is not listed', async () => {
  await expect(
    createGuardedFetch(publicHostGuard)(`http://public.test:${port}/`),
  ).rejects.toMatchObject({code: 'tls_required'});
  expect(requestedHosts).toEqual([]);
});

describe('over TLS', async () => {
  const pem = await createSelfSignedPem('public.test');

  async function fetchSecurely(host: string) {
    const secureServer = createSecureServer({key: pem, cert: pem}, (_, response) =>
      response.end('ok'),
    );
    await once(secureServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void secureServer.close());
    trustCertificate(pem);
    const securePort = (secureServer.address() as AddressInfo).port;
    return createGuardedFetch(publicHostGuard)(`https://${host}:${securePort}/`);
  }

  it('checks the certificate against the name, not the resolved address', async () => {
    expect(await (await fetchSecurely('public.test')).text()).toBe('ok');
  });

  it('refuses a trusted certificate for another name', async () => {
    await expect(fetchSecurely('other.test')).rejects.toMatchObject({
      cause: {code: 'ERR_TLS_CERT_ALTNAME_INVALID'},
    });
  });
});
