import {isIP} from 'node:net';
import {Agent, buildConnector, fetch, type RequestInit, type Response} from 'undici';
import {OutboundError, type AddressGuard} from './addressGuard.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 50 * 1024 * 1024;

/** undici's `fetch`. A multipart body must be an instance of undici's `FormData`. */
export type GuardedFetch = (url: string | URL, init?: RequestInit) => Promise<Response>;

/**
 * Returns a `fetch` that checks every connection, and therefore every redirect, with `guard`. It
 * rejects with `OutboundError` for a refused address and for `http:` to a host that is not listed.
 */
export function createGuardedFetch(guard: AddressGuard): GuardedFetch {
  const connectSocket = buildConnector({timeout: CONNECT_TIMEOUT_MS});

  async function checkTarget(target: buildConnector.Options): Promise<buildConnector.Options> {
    const {hostname, protocol} = target;
    const address = await guard.resolveAddress(hostname);
    if (protocol !== 'https:' && !guard.isAllowedHost(hostname)) {
      throw new OutboundError('tls_required', `Host ${hostname} must be reached over https`);
    }
    return {...target, hostname: address, servername: isIP(hostname) ? undefined : hostname};
  }

  const dispatcher = new Agent({
    headersTimeout: RESPONSE_TIMEOUT_MS,
    bodyTimeout: RESPONSE_TIMEOUT_MS,
    maxResponseSize: MAX_RESPONSE_BYTES,
    connect(target, callback): void {
      checkTarget(target)
        .then(checkedTarget => connectSocket(checkedTarget, callback))
        .catch((error: Error) => callback(error, null));
    },
  });

  return async (url, init) => {
    try {
      return await fetch(url, {...init, dispatcher});
    } catch (error) {
      throw error instanceof Error && error.cause instanceof OutboundError ? error.cause : error;
    }
  };
}
