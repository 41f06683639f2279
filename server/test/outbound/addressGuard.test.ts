import {expect, it} from 'vitest';
import {createAddressGuard} from '../../src/outbound/addressGuard.ts';

// resolveAddress only classifies the resolver's answers. These tests open no connection.
function createGuard(addresses: string[], allowedHosts: string[] = []) {
  return createAddressGuard({allowedHosts, resolveHost: async () => addresses});
}

it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.9',
  '192.168.1.9',
  '169.254.10.20',
  '100.64.0.9',
  '::1',
  '::',
  'fe80::9',
  'fd12::9',
  '::ffff:10.1.2.3',
  '::a01:203',
  '64:ff9b::a01:203',
  '2002:a01:203::',
])('refuses a host that resolves to %s', async address => {
  await expect(createGuard([address]).resolveAddress('mail.test')).rejects.toMatchObject({
    code: 'address_not_allowed',
  });
});

it.each(['127.0.0.1', '[::1]'])('refuses the literal %s', async host => {
  await expect(createGuard([]).resolveAddress(host)).rejects.toMatchObject({
    code: 'address_not_allowed',
  });
});

it('refuses a host with both a public and a private address', async () => {
  await expect(
    createGuard(['11.22.33.44', '10.1.2.3']).resolveAddress('mail.test'),
  ).rejects.toMatchObject({
    code: 'address_not_allowed',
  });
});

it('returns the IPv4 address of a public host', async () => {
  expect(await createGuard(['2a00:1::9', '11.22.33.44']).resolveAddress('mail.test')).toBe(
    '11.22.33.44',
  );
});

it('accepts a private host that the operator lists, in any case', async () => {
  expect(await createGuard(['10.1.2.3'], ['Mail.Test']).resolveAddress('mail.test.')).toBe(
    '10.1.2.3',
  );
});

it('names a host that does not resolve', async () => {
  await expect(createGuard([]).resolveAddress('mail.test')).rejects.toMatchObject({
    code: 'host_not_found',
  });
});
