import {hasErrorCode} from '../../services/api/ApiError';
import {type ErrorMessages, getErrorMessage} from '../../services/api/getErrorMessage';
import {formatCount} from '../../utils/formatCount';

const SIGN_IN_MESSAGES: ErrorMessages = {
  code_incorrect: 'That code isn’t right.',
  code_expired: 'That code has expired. Send a new one.',
  code_attempts_exceeded: 'Too many wrong codes. Send a new one.',
  consent_expired: 'This sign-in has expired. Go back and start again.',
  email_rejected: 'We can’t deliver email to that address. Check it and try again.',
  mail_unavailable: 'We couldn’t send the email just now. Please try again shortly.',
};

export function getSignInErrorMessage(error: unknown): string {
  const message = getErrorMessage(error, SIGN_IN_MESSAGES);
  const remainingCount =
    hasErrorCode(error, 'code_incorrect') && error.problem.remainingAttemptCount;
  return typeof remainingCount === 'number'
    ? `${message} ${formatCount(remainingCount, 'try', 'tries')} left.`
    : message;
}
