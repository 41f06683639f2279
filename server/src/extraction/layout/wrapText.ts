import {MAX_LINE_DESCRIPTION_LENGTH} from '../../domain/limits.ts';
import {measureText, type TextStyle} from './pageLayout.ts';

/** No line holds more characters, which bounds the cost of measuring. */
const MAX_LINE_LENGTH = 160;

/** Returns the length of the first line: up to a space, or inside a word that is too long. */
function findLineLength(text: string, style: TextStyle, maxWidth: number): number {
  let length = Math.min(text.length, MAX_LINE_LENGTH);
  for (;;) {
    const width = measureText(text.slice(0, length), style);
    if (width <= maxWidth || length === 1) {
      break;
    }
    length = Math.max(1, Math.min(length - 1, Math.floor((length * maxWidth) / width)));
  }
  const spaceIndex = text.lastIndexOf(' ', length);
  return length < text.length && spaceIndex > 0 ? spaceIndex : length;
}

/** Breaks `text` into lines no wider than `maxWidth`. Very long text ends with an ellipsis. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  const printableText = text.replace(/\p{Cc}/gu, ' ').trim();
  let remainder =
    printableText.length > MAX_LINE_DESCRIPTION_LENGTH
      ? `${printableText.slice(0, MAX_LINE_DESCRIPTION_LENGTH)}…`
      : printableText;
  while (remainder !== '') {
    const length = findLineLength(remainder, style, maxWidth);
    lines.push(remainder.slice(0, length));
    remainder = remainder.slice(length).trimStart();
  }
  return lines;
}
