import {formatCount} from '../../utils/formatCount';
import {formatMoney} from '../../utils/formatMoney';
import type {UnreadChat} from '../api/chatApi';
import type {UploadResult} from '../uploads/uploadItem';

const MAX_BODY_LENGTH = 300;

export interface NotificationText {
  title: string;
  body: string;
}

const RESULT_TEXTS: Record<
  UploadResult['status'],
  {title: string; singular: string; plural: string}
> = {
  ready: {title: 'Your document is ready', singular: 'ready', plural: 'ready'},
  needs_review: {
    title: 'Your document needs review',
    singular: 'needs review',
    plural: 'need review',
  },
  duplicate: {title: 'That was a duplicate', singular: 'duplicate', plural: 'duplicates'},
  not_invoice: {
    title: 'That doesn’t look like an invoice',
    singular: 'not an invoice',
    plural: 'not invoices',
  },
  failed: {
    title: 'Your document couldn’t be read',
    singular: 'couldn’t be read',
    plural: 'couldn’t be read',
  },
};

export function describeResults(results: UploadResult[]): NotificationText {
  const [result] = results;
  if (result && results.length === 1) {
    const total = result.grossTotal && formatMoney(result.grossTotal, result.currency);
    return {
      title: RESULT_TEXTS[result.status].title,
      body: [result.vendorName, total].filter(Boolean).join(' · ') || 'Tap to take a look',
    };
  }
  const counts = Object.entries(RESULT_TEXTS).flatMap(([status, {singular, plural}]) => {
    const resultCount = results.filter(candidate => candidate.status === status).length;
    return resultCount > 0 ? formatCount(resultCount, singular, plural) : [];
  });
  return {title: `${results.length} documents processed`, body: counts.join(', ')};
}

export function describeFailures(itemCount: number): NotificationText {
  return {
    title: `${formatCount(itemCount, 'upload')} couldn’t be sent`,
    body: 'Tap to see why and try again',
  };
}

export function describeReplies({unreadCount, latestReply}: UnreadChat): NotificationText {
  return {
    title: unreadCount > 1 ? `${unreadCount} replies from Support` : 'Support replied',
    body: [...latestReply.text].slice(0, MAX_BODY_LENGTH).join(''),
  };
}
