import {StorageFullError} from '../../platform/FileStorage';
import {ApiError} from './ApiError';

/** Text for users, by error code. */
export type ErrorMessages = Partial<Record<string, string>>;

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const COMMON_MESSAGES: ErrorMessages = {
  network_error: 'Can’t reach the server. Check your connection and try again.',
  timeout: 'The server didn’t answer in time. Please try again.',
  unexpected_response:
    'The server gave an unexpected answer. If you’re on public Wi-Fi, sign in to it and try again.',
  signed_out: 'You’re signed out. Sign in and try again.',
  forbidden: 'Your role in this workspace doesn’t allow this.',
  membership_revoked: 'You no longer have access to this workspace.',
  not_found: 'This is no longer available.',
  validation_failed: 'Some details aren’t valid. Check them and try again.',
};

function describeRetryDelay(retryAfterMs: number | null): string {
  const minuteCount = Math.ceil((retryAfterMs ?? 0) / 60_000);
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}

/** Returns text for users. `messages` adds or overrides the codes of one feature. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (error instanceof StorageFullError) {
    return 'This device is out of storage. Free up some space and try again.';
  }
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  const featureMessage = messages[error.code];
  if (featureMessage) {
    return featureMessage;
  }
  if (error.status === 429) {
    return `Too many attempts. Try again in ${describeRetryDelay(error.retryAfterMs)}.`;
  }
  if (error.status !== null && error.status >= 500) {
    return 'The server has a problem right now. Please try again shortly.';
  }
  return COMMON_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
}
