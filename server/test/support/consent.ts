import {afterAll, beforeAll} from 'vitest';
import {startWebmailPeers, type WebmailPeers} from '../../dev/webmailPeers.ts';
import {generateToken, hashToken} from '../../src/auth/tokens.ts';
import type {TestServer} from './testServer.ts';

export const PUBLIC_URL = 'http://slipstack.test';

/** Call before `useTestServer`, and pass it `configOverrides`. */
export function useWebmailPeers() {
  const peers = {} as WebmailPeers;
  beforeAll(async () => {
    Object.assign(peers, await startWebmailPeers(PUBLIC_URL));
  });
  afterAll(() => peers.close());
  return peers;
}

export function createPkcePair() {
  const codeVerifier = generateToken();
  return {codeVerifier, codeChallenge: hashToken(codeVerifier)};
}

function decodeAttribute(value: string) {
  return value.replaceAll('&quot;', '"').replaceAll('&amp;', '&');
}

/** Returns the parameters of the return page's `slipstack://` link. */
export function readAppLink(page: string) {
  const link = decodeAttribute(/href="(slipstack:[^"]+)"/.exec(page)![1]);
  return Object.fromEntries(new URL(link).searchParams);
}

/** Acts as the user's browser: submits `answer` on the consent page and follows it to the app link. */
export async function answerConsentPage(
  server: Pick<TestServer, 'url'>,
  url: string,
  answer: Record<string, string>,
) {
  const cookies = new Map<string, string>();
  let body: URLSearchParams | undefined;
  for (;;) {
    const response = await fetch(url.replace(PUBLIC_URL, server.url), {
      method: body ? 'POST' : 'GET',
      body,
      headers: {cookie: [...cookies.values()].join('; ')},
      redirect: 'manual',
    });
    for (const [cookie] of response.headers.getSetCookie().map(header => header.split(';'))) {
      cookies.set(cookie.split('=')[0], cookie);
    }
    const page = await response.text();
    const location = response.headers.get('location');
    if (location) {
      [url, body] = [new URL(location, url).href, undefined];
    } else if (page.includes('slipstack://')) {
      return readAppLink(page);
    } else if (page.includes('<form')) {
      const hiddenFields = [...page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
      url = /action="([^"]+)"/.exec(page)?.[1] ?? url;
      body = new URLSearchParams(
        hiddenFields.length > 0
          ? hiddenFields.map(([, name, value]) => [name, decodeAttribute(value)])
          : answer,
      );
    } else {
      throw new Error(`${url} answered ${response.status}: ${page}`);
    }
  }
}
