import {isAxiosError, isCancel} from 'axios';
import {z} from 'zod';
import {ApiError} from './ApiError';

const problemSchema = z.looseObject({code: z.string()});

/** Parses a `Retry-After` value, which is a number of seconds or an HTTP date. */
export function parseRetryAfterMs(headerValue: unknown, nowMs: number): number | null {
  if (typeof headerValue !== 'string') {
    return null;
  }
  if (/^\d+$/.test(headerValue)) {
    return Number(headerValue) * 1000;
  }
  const retryAtMs = Date.parse(headerValue);
  return Number.isNaN(retryAtMs) ? null : Math.max(0, retryAtMs - nowMs);
}

/** Converts an axios failure. Any other `error` is returned unchanged. */
export function convertToApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response?.status) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error');
  }
  const {status, headers, data} = error.response;
  const problem = problemSchema.safeParse(data).data;
  return new ApiError(problem?.code ?? 'unexpected_response', {
    status,
    problem,
    retryAfterMs: parseRetryAfterMs(headers['retry-after'], Date.now()),
  });
}
