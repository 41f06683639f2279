import {lookup} from 'node:dns/promises';
import {isIP} from 'node:net';
import ipaddr from 'ipaddr.js';

const IPV6_GLOBAL_UNICAST = ipaddr.parseCIDR('2000::/3');

export class OutboundError extends Error {
  override name = 'OutboundError';

  constructor(
    readonly code: 'address_not_allowed' | 'host_not_found' | 'tls_required',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Resolves a host name to its IP addresses. */
export type HostResolver = (host: string) => Promise<string[]>;

export interface AddressGuardOptions {
  /** Host names or IP addresses that may be private and may be reached without TLS. */
  allowedHosts: readonly string[];
  resolveHost?: HostResolver;
}

/** Keeps connections to addresses that users supply away from the operator's own network. */
export interface AddressGuard {
  isAllowedHost(host: string): boolean;
  /**
   * Returns the IP address to connect to, or throws `OutboundError`. Connect to the result and not
   * to `host`, because a second DNS lookup can give another answer.
   */
  resolveAddress(host: string): Promise<string>;
}

function normalizeHost(host: string): string {
  return host.toLowerCase().replace(/^\[|\]$|\.$/g, '');
}

function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  return (
    parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(IPV6_GLOBAL_UNICAST))
  );
}

async function resolveWithSystem(host: string): Promise<string[]> {
  const records = await lookup(host, {all: true});
  return records.map(record => record.address);
}

export function createAddressGuard(options: AddressGuardOptions): AddressGuard {
  const allowedHosts = new Set(options.allowedHosts.map(normalizeHost));
  const resolveHost = options.resolveHost ?? resolveWithSystem;

  function isAllowedHost(host: string): boolean {
    return allowedHosts.has(normalizeHost(host));
  }

  async function resolveAddress(host: string): Promise<string> {
    const name = normalizeHost(host);
    const addresses = isIP(name) ? [name] : await resolveHost(name).catch(() => []);
    // Many servers have no IPv6 route, so an IPv4 address is the safer choice.
    const address = addresses.find(candidate => isIP(candidate) === 4) ?? addresses[0];
    if (address === undefined) {
      throw new OutboundError('host_not_found', `Host ${name} did not resolve`);
    }
    if (!isAllowedHost(name) && !addresses.every(isPublicAddress)) {
      throw new OutboundError(
        'address_not_allowed',
        `Host ${name} has a non-public address and is not in OUTBOUND_ALLOWED_HOSTS`,
      );
    }
    return address;
  }

  return {isAllowedHost, resolveAddress};
}
