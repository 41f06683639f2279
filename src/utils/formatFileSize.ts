import {formatDecimal} from './formatMoney';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "84 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${formatDecimal((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
