import type {ProblemCode} from '../domain/problems.ts';
import type {Problem} from '../http/problems.ts';

const PROBLEM_TEXTS: Partial<Record<ProblemCode, string>> = {
  code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  email_rejected: 'We can’t send mail to that address. Check it for typos.',
  forbidden: 'You don’t have permission to open this page.',
  form_expired: 'This page was open for too long. Go back, reload it and try again.',
  invitation_expired: 'This invitation has expired. Ask for a new one.',
  mail_unavailable: 'We can’t send email right now. Try again in a minute.',
  membership_revoked: 'You’re no longer a member of this workspace.',
  not_found: 'The link may be mistyped or out of date.',
  service_unavailable: 'Slipstack is unavailable right now. Try again in a minute.',
  validation_failed: 'Some of what you entered isn’t valid. Go back and check it.',
};

function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns what a web page tells its user about `problem`. */
export function getProblemText(problem: Problem): string {
  const {code, remainingAttemptCount = 0, retryAfterSeconds = 60} = problem;
  if (code === 'code_incorrect') {
    return `That code isn’t right. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  }
  if (code === 'rate_limited') {
    const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute', 'minutes');
    return `Too many tries. Try again in ${delay}.`;
  }
  return PROBLEM_TEXTS[code] ?? 'Something went wrong. Try again in a moment.';
}
