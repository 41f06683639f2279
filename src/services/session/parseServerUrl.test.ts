import fc from 'fast-check';
import {parseServerUrl} from './parseServerUrl';

it.each([
  ['books.example.com', 'https://books.example.com'],
  [' HTTPS://Books.Example.com:443/ ', 'https://books.example.com'],
  ['example.com:8443/slipstack/', 'https://example.com:8443/slipstack'],
  ['localhost:4000', 'http://localhost:4000'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
])('normalises %j', (input, serverUrl) => {
  expect(parseServerUrl(input)).toEqual({serverUrl});
});

it.each([
  '',
  'two words',
  'ftp://example.com',
  'user@example.com',
  'example.com:70000',
  'a..b',
  'example.com?x=1',
])('rejects %j as malformed', input => {
  expect(parseServerUrl(input)).toEqual({error: 'malformed'});
});

it.each(['http://books.example.com', 'http://10.0.0.1.example.com'])(
  'rejects plain HTTP to the public host in %j',
  input => {
    expect(parseServerUrl(input)).toEqual({error: 'insecure'});
  },
);

it('leaves a normalised address unchanged', () => {
  const property = fc.property(fc.webUrl({validSchemes: ['https']}), input => {
    const result = parseServerUrl(input);
    fc.pre('serverUrl' in result);
    expect(parseServerUrl(result.serverUrl)).toEqual(result);
  });
  fc.assert(property, {seed: 1});
});
