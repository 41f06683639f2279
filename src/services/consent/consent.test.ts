import {createHash} from 'node:crypto';
import {createConsentLink, createConsentStart} from '../../../dev/fakeServer/consentRoutes';
import {createMemoryBrowser} from '../../../dev/standIns/memoryBrowser';
import type {PlatformAdapters} from '../../platform';
import {createConsentService} from './createConsentService';

function createFixture(provider = 'google') {
  const browser = createMemoryBrowser();
  const device = {getRandomBytes: (count: number) => new Uint8Array(count).fill(251)};
  const consent = createConsentService({browser, device} as unknown as PlatformAdapters);
  const start = jest.fn(async (_codeChallenge: string) => createConsentStart(provider));
  return {browser, consent, start};
}

async function startConsent(provider?: string) {
  const {browser, consent, start} = createFixture(provider);
  const result = consent.requestConsent({title: 'Provider', start, complete: async proof => proof});
  await jest.advanceTimersByTimeAsync(0);
  return {browser, consent, start, result};
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

it('completes with the verifier whose SHA-256 hash it started with', async () => {
  const {browser, start, result} = await startConsent();

  browser.openLink(createConsentLink('code'));

  const {codeVerifier} = (await result)!;
  expect(codeVerifier).toMatch(/^[\w-]{43}$/);
  expect(start).toHaveBeenCalledWith(createHash('sha256').update(codeVerifier).digest('base64url'));
});

it.each([
  ['google', 1],
  ['apple', 0],
])('opens the system browser for %s %i times', async (provider, expectedCount) => {
  const {browser} = await startConsent(provider);

  expect(browser.systemBrowserUrls).toHaveLength(expectedCount);
});

it('ignores the link of another flow', async () => {
  const {browser, result} = await startConsent();

  browser.openLink('slipstack://consent?flowId=other&code=foreign');
  browser.openLink(createConsentLink('own'));

  expect(await result).toMatchObject({code: 'own'});
});

it('closes the page and resolves to null when the user denies consent', async () => {
  const {browser, consent, result} = await startConsent();

  browser.openLink('slipstack://consent?error=cancelled');

  expect(await result).toBeNull();
  expect(consent.getState()).toBeNull();
});

it('rejects when the provider reports an error', async () => {
  const {browser, result} = await startConsent();

  browser.openLink('slipstack://consent?error=failed');

  await expect(result).rejects.toMatchObject({code: 'consent_failed'});
});

describe('pollConsent', () => {
  it('closes the page once a poll has a result', async () => {
    const {consent, start} = createFixture('nextcloud');
    const poll = jest.fn().mockResolvedValueOnce(null).mockResolvedValue('connected');

    const result = consent.pollConsent({title: 'Provider', start, poll});
    await jest.advanceTimersByTimeAsync(4000);

    expect(await result).toBe('connected');
    expect(consent.getState()).toBeNull();
  });

  it('polls once more when the user closes the page', async () => {
    const {consent, start} = createFixture('nextcloud');
    const result = consent.pollConsent({title: 'Provider', start, poll: async () => 'connected'});
    await jest.advanceTimersByTimeAsync(0);

    consent.getState()?.cancel();

    expect(await result).toBe('connected');
  });
});
