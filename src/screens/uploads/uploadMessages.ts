import {MAX_FILE_SIZE_MB, MAX_PAGE_COUNT} from '../../../server/src/domain/limits';
import {getRejectionReason, type RejectionReason} from '../../services/uploads/FileRejectedError';
import type {UploadErrorCode, UploadItem} from '../../services/uploads/uploadItem';
import {formatCount} from '../../utils/formatCount';
import {formatDate, formatTime, getToday, toDateString} from '../../utils/formatDate';
import {formatMoney} from '../../utils/formatMoney';

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  too_large: `Too large. Files can be up to ${MAX_FILE_SIZE_MB} MB.`,
  unsupported_type: 'Unsupported file. Use a PDF, JPEG, PNG, HEIC or XML e-invoice.',
  empty: 'This file is empty.',
  unreadable: 'This file couldn’t be read. Please try again.',
  too_many_pages: `Too many pages. A document can have up to ${MAX_PAGE_COUNT}.`,
  storage_full: 'This device is out of storage. Free up some space and try again.',
};

const FILE_IS_SAFE = 'Your file is safe on this phone.';

const FAILURE_MESSAGES: Record<UploadErrorCode, string> = {
  connection_lost: `The connection dropped. ${FILE_IS_SAFE}`,
  timeout: `The server didn’t answer. ${FILE_IS_SAFE}`,
  server_error: `The server had a problem. ${FILE_IS_SAFE}`,
  server_busy: `The server is busy. ${FILE_IS_SAFE}`,
  unexpected_response: `The network blocked this upload. If you’re on public Wi-Fi, sign in to it. ${FILE_IS_SAFE}`,
  file_unreadable: 'The file couldn’t be read from this phone’s storage.',
  too_large: `This is larger than the server accepts. ${FILE_IS_SAFE}`,
  unsupported_type: REJECTION_MESSAGES.unsupported_type,
  too_many_pages: `This has more pages than the server accepts. ${FILE_IS_SAFE}`,
  rejected: `The server refused this file as damaged or incomplete. ${FILE_IS_SAFE}`,
  forbidden: `Your role doesn’t allow adding this to its workspace. ${FILE_IS_SAFE}`,
  workspace_removed: `You’re no longer in the workspace this was for. ${FILE_IS_SAFE}`,
  file_missing: 'The file is no longer on this phone. Please scan or import it again.',
};

/** Returns text for users for any failure of `enqueueDocument` or `replacePages`. */
export function describeRejection(error: unknown): string {
  return REJECTION_MESSAGES[getRejectionReason(error)];
}

export function describeFailure({lastError}: UploadItem): string {
  return FAILURE_MESSAGES[lastError ?? 'server_error'];
}

export function getItemTitle({result, source, pages, createdAtMs}: UploadItem): string {
  if (result?.vendorName) {
    return result.vendorName;
  }
  if (source !== 'camera' && pages[0]) {
    return pages[0].name;
  }
  const date = toDateString(createdAtMs);
  return `Scan, ${date === getToday() ? '' : `${formatDate(date, 'short')}, `}${formatTime(createdAtMs)}`;
}

/** Only the server counts the pages of a PDF, so its type stands in until the result arrives. */
export function describeContent({result, pages}: UploadItem): string {
  const mimeType = pages[0]?.mimeType ?? '';
  if (mimeType.endsWith('xml')) {
    return 'E-invoice';
  }
  if (result?.pageCount) {
    return formatCount(result.pageCount, 'page');
  }
  return mimeType.endsWith('pdf') ? 'PDF' : formatCount(pages.length, 'page');
}

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

interface ItemConditions {
  isOnline: boolean;
  remainingSeconds: number;
}

function describeProgress(
  item: UploadItem,
  {isOnline, remainingSeconds}: ItemConditions,
): string | null {
  switch (item.state) {
    case 'queued':
      if (!isOnline) {
        return 'Sends when online';
      }
      return remainingSeconds > 0 ? `Trying again in ${formatCountdown(remainingSeconds)}` : null;
    case 'uploading':
      return 'Uploading';
    case 'processing':
      return 'Sent';
    default:
      return item.result?.grossTotal
        ? formatMoney(item.result.grossTotal, item.result.currency)
        : null;
  }
}

export function getItemSubtitle(item: UploadItem, conditions: ItemConditions): string {
  return [describeContent(item), describeProgress(item, conditions)].filter(Boolean).join(' · ');
}

export function describeQueuedFiles(fileCount: number): string {
  return `${formatCount(fileCount, 'file')} added to Uploads`;
}
