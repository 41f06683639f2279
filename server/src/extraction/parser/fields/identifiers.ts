import {getSpanText} from '../text/lineQueries.ts';
import type {TextLocation} from '../text/model.ts';

export interface Identifier {
  value: string;
  location: TextLocation;
}

/** Punctuation and number markers between a label and its value. */
const LEADING_MARKERS =
  /^(?:[\s:.#°=()-]|(?:n[or]?|num(?:ber|mer|ero)?)(?![a-z\d]|-\d)|no(?=\d))*/i;
/** A short upper-case prefix, then a word that contains a digit. */
const IDENTIFIER = /^(?:[A-Z]{1,4} )?[A-Za-z\d](?:[\w/.-]| ?\/ ?(?=\d)){0,39}/;

/** Reads the identifier at the start of `location`. Dates and amounts are not identifiers. */
export function readIdentifier(location: TextLocation): Identifier | null {
  const {line, span} = location;
  const text = getSpanText(location);
  const markerLength = LEADING_MARKERS.exec(text)?.[0].length ?? 0;
  const start = span.start + markerLength;
  const followingDate = line.dates.find(
    date => date.start > start && /\s/.test(line.text.charAt(date.start - 1)),
  );
  const candidateText = line.text.slice(
    start,
    Math.min(span.end, followingDate?.start ?? span.end),
  );
  const value = IDENTIFIER.exec(candidateText)?.[0].replace(/[./_-]+$/, '') ?? '';
  const end = start + value.length;
  const isOtherToken = [...line.dates, ...line.amounts].some(
    token =>
      token.start <= start + 1 && token.end >= end - 1 && token.start < end && token.end > start,
  );
  const isTaxId = line.terms.some(term => term.start === start && term.concepts.has('vatId'));
  if (
    !/\d/.test(value) ||
    isOtherToken ||
    isTaxId ||
    /^(?:[:,]\d| ?%)/.test(line.text.slice(end))
  ) {
    return null;
  }
  return {value, location: {line, span: {start, end}}};
}
