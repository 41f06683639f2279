const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const PRIVATE_IPV4_PATTERN = /^(?:(?:10|127)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const MAX_ADDRESS_LENGTH = 120;
const MAX_PORT = 65_535;
const DEFAULT_PORTS: Record<string, number> = {http: 80, https: 443};

export type ServerUrlResult = {serverUrl: string} | {error: 'malformed' | 'insecure'};

function isLocalHost(host: string): boolean {
  return (
    host === 'localhost' ||
    host === '[::1]' ||
    host.endsWith('.local') ||
    PRIVATE_IPV4_PATTERN.test(host)
  );
}

/**
 * Normalises a typed address, so that one server always yields one account key. Plain HTTP is
 * accepted only on the local network, where it is also the default scheme.
 */
export function parseServerUrl(input: string): ServerUrlResult {
  const address = input.trim();
  const match = address.length <= MAX_ADDRESS_LENGTH ? ADDRESS_PATTERN.exec(address) : null;
  if (!match) {
    return {error: 'malformed'};
  }
  const [, typedScheme, typedHost = '', typedPort, path = ''] = match;
  const host = typedHost.toLowerCase();
  const scheme = typedScheme?.toLowerCase() ?? (isLocalHost(host) ? 'http' : 'https');
  const port = typedPort ? Number(typedPort) : DEFAULT_PORTS[scheme];
  if (!port || port > MAX_PORT || host.includes('..')) {
    return {error: 'malformed'};
  }
  if (scheme === 'http' && !isLocalHost(host)) {
    return {error: 'insecure'};
  }
  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  return {serverUrl: `${scheme}://${host}${portSuffix}${path}`};
}

/** Returns `serverUrl` without its scheme, for display. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}
