import {expect, it} from 'vitest';
import {getNextcloudAddress} from '../../src/destinations/adapters/nextcloudLogin.ts';
import {normalizeDirectory, normalizeServerUrl} from '../../src/domain/destinationAddress.ts';

it.each([
  [' Cloud.Example.com ', 'https://cloud.example.com'],
  ['example.com:8443/dav/My files/?a=1#b', 'https://example.com:8443/dav/My%20files'],
  ['https://user:secret@example.com', null],
  ['ftp://example.com', null],
  ['', null],
])('normalizes the server address %j to %j', (text, expected) => {
  expect(normalizeServerUrl(text)).toBe(expected);
});

it.each([
  ['/Books / Receipts/', 'Books/Receipts'],
  ['Books\\2024', 'Books/2024'],
  ['Books/ .. /Other', null],
])('normalizes the directory %j to %j', (text, expected) => {
  expect(normalizeDirectory(text)).toBe(expected);
});

it.each([
  ['https://example.com/cloud/index.php/apps/files', 'https://example.com/cloud'],
  ['https://login.example.com/login', 'https://login.example.com'],
  ['https://apps', 'https://apps'],
])('finds the Nextcloud root of %s', (url, expected) => {
  expect(getNextcloudAddress(url)).toBe(expected);
});
