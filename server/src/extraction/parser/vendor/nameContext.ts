// Evidence for a name from the rows around it.
import {
  findStackedCell,
  getOverlap,
  getSpanText,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {Line, TextLocation} from '../text/model.ts';
import {hasPlaceName, isAddress, isContact} from './addresses.ts';
import type {Letterhead} from './letterhead.ts';
import type {NameCandidate} from './nameCandidates.ts';

const MAX_BLOCK_LINE_COUNT = 8;
/** A company number in brackets, or on a row of its own with a check letter. */
const REGISTRATION_NUMBER = /\((?:[\p{L}.: ]{0,16})\d{5,12} ?-? ?[A-Z]?\)|^\d{5,12}-[A-Z]$/u;

/** True when a company number follows the name, on its row or the next. */
export function hasRegistrationNumber(
  lines: Line[],
  {location, lastLineIndex}: NameCandidate,
): boolean {
  const nextLine = lines[lastLineIndex + 1];
  return (
    REGISTRATION_NUMBER.test(location.line.text.slice(location.span.end).trim()) ||
    (nextLine !== undefined && REGISTRATION_NUMBER.exec(nextLine.text)?.index === 0)
  );
}

/** True when an address row of the header starts with the name, which is then the branch's town. */
export function isTownOfAddress(
  {lines, lineKeys, endIndex}: Letterhead,
  {lastLineIndex}: NameCandidate,
  key: string,
): boolean {
  return lines
    .slice(lastLineIndex + 1, endIndex)
    .some(
      line =>
        lineKeys[line.index]?.replace(/^\d+/, '').startsWith(key) &&
        line.cells.some(span => isAddress({line, span})),
    );
}

/** True when the next row is a street, with no other name between. */
export function isDirectlyAboveStreet(
  lines: Line[],
  {lastLineIndex, cell}: NameCandidate,
): boolean {
  const line = lines[lastLineIndex + 1];
  return (
    line?.amounts.length === 0 &&
    line.cells.some(span => getOverlap(span.segment, cell.segment) > 0 && isAddress({line, span}))
  );
}

/** True when an address, phone or registration number follows within three rows of the column. */
export function isAboveAddress(lines: Line[], {lastLineIndex, cell}: NameCandidate): boolean {
  const isAddressPart = (location: TextLocation): boolean =>
    isAddress(location) ||
    /^\d{1,4}[a-z]? \p{L}{3}/iu.test(getSpanText(location)) ||
    isContact(location) ||
    hasPlaceName(location) ||
    hasConcept(getTermsIn(location.line, location.span), 'street');
  return lines
    .slice(lastLineIndex + 1, lastLineIndex + 4)
    .filter(line => line.dates.length === 0 && line.amounts.length === 0)
    .some(line =>
      line.cells.some(
        span =>
          (getOverlap(span.segment, cell.segment) > 0 || line.cells.length === 1) &&
          isAddressPart({line, span}),
      ),
    );
}

function isSellerDetail(location: TextLocation): boolean {
  const {line, span} = location;
  return (
    hasConcept(getTermsIn(line, span), 'contact', 'vatId', 'taxNumber', 'bank') ||
    (isContact(location) &&
      !hasConcept(line.terms, 'invoice', 'receipt', 'customer', 'order') &&
      line.dates.length === 0)
  );
}

/** True when the name's block has what only a seller prints: a phone, tax or bank number. */
export function hasSellerDetails(
  {lines, endIndex}: Letterhead,
  {location, cell}: NameCandidate,
): boolean {
  const {line, span} = location;
  if (line.index >= endIndex) {
    return lines
      .slice(Math.max(0, line.index - 1), line.index + 4)
      .some(other => other.cells.some(otherCell => isSellerDetail({line: other, span: otherCell})));
  }
  const block: TextLocation[] = [{line, span: {start: span.end, end: cell.end}}];
  let below = findStackedCell(lines, {line, span: cell}, 1);
  while (below && block.length < MAX_BLOCK_LINE_COUNT) {
    block.push(below);
    below = findStackedCell(lines, below, 1);
  }
  return block.some(isSellerDetail);
}
