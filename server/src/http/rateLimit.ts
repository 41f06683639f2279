import {createHash} from 'node:crypto';
import {getTableName} from 'drizzle-orm';
import type {Request} from 'express';
import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../db/database.ts';
import {ProblemError} from './problems.ts';
import {rateLimits} from './tables.ts';

export interface RateLimit {
  name: string;
  requestCount: number;
  windowSeconds: number;
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });
}

function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counts one request for `key`, across all processes. Throws `rate_limited` over the limit. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashKey(key));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ProblemError(
        'rate_limited',
        `More than ${limit.requestCount} requests in ${limit.windowSeconds} s.`,
        {retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000))},
      );
    }
    throw error;
  }
}

/** Reverts one `consumeRateLimit` call, for a request that failed through no fault of the caller. */
export async function refundRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, limit).reward(hashKey(key));
}

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, since one host controls a whole /64. */
export function getClientNetwork(request: Request): string {
  if (request.ip === undefined || !ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  return address.toByteArray().slice(0, 8).join('.');
}
