import {MAX_BATCH_SHOT_COUNT, MAX_PAGE_COUNT} from '../../../server/src/domain/limits';
import type {PhotoWarning} from '../../services/scanner/detection/photoQuality';
import {getRejectionReason} from '../../services/uploads/FileRejectedError';
import {formatCount} from '../../utils/formatCount';
import {describeRejection} from '../uploads/uploadMessages';

export const LIMIT_MESSAGES = {
  multipage: `A document can have up to ${MAX_PAGE_COUNT} pages. Tap Done to save this one.`,
  batch: `A batch can have up to ${MAX_BATCH_SHOT_COUNT} receipts. Tap Done, then start another.`,
};

export const SHUTTER_FAILURE_MESSAGE = 'The camera didn’t take the photo. Please try again.';

const WARNING_TEXTS: Record<PhotoWarning, {adjective: string; message: string}> = {
  dark: {
    adjective: 'too dark',
    message: 'It may be hard to read. Turn on the torch and retake it.',
  },
  blurred: {adjective: 'blurred', message: 'It may be hard to read. Hold still and retake it.'},
};

/** `subject` names the shot, as in "Page 2". */
export function describeWarning(
  subject: string,
  warning: PhotoWarning,
): {title: string; message: string} {
  const {adjective, message} = WARNING_TEXTS[warning];
  return {title: `${subject} looks ${adjective}`, message};
}

export function describeSaveFailure(error: unknown): string {
  return getRejectionReason(error) === 'unreadable'
    ? 'That couldn’t be saved. Please try again.'
    : describeRejection(error);
}

export function describeQueuedScans(documentCount: number, isOnline: boolean): string {
  const scans = formatCount(documentCount, 'scan');
  return isOnline
    ? `${scans} added to Uploads`
    : `${scans} saved. Sending when you’re back online.`;
}
