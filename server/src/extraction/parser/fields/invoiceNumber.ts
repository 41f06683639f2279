import {createReading, getValues, rankCandidates, type Candidate} from '../text/candidates.ts';
import {
  countLetters,
  findLabels,
  findValueLocations,
  getCellAt,
  getOcrConfidence,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {FieldReading, Line, Term} from '../text/model.ts';
import {readIdentifier} from './identifiers.ts';

const BARE_LABEL_LINE_COUNT = 12;
const MIN_OCR_CONFIDENCE = 0.85;
/** A till's order or check number of fewer characters repeats daily and identifies nothing. */
const MIN_SECONDARY_LENGTH = 4;

function getTypeScore(term: Term, isCreditNote: boolean): number {
  if (term.concepts.has('creditNote')) {
    return isCreditNote ? 7 : 0;
  }
  if (term.concepts.has('invoice')) {
    return 5;
  }
  return term.concepts.has('receipt') ? 3.5 : 1.5;
}

function findCandidates(lines: Line[], line: Line, term: Term, isCreditNote: boolean): Candidate[] {
  const cell = getCellAt(line, term.start) ?? term;
  const cellTerms = getTermsIn(line, cell);
  const [previous, next] = [-1, 1].map(offset => cellTerms[cellTerms.indexOf(term) + offset]);
  const isAdjacent = (left?: Term, right?: Term): boolean =>
    !!left && !!right && countLetters(line.text.slice(left.end, right.start)) <= 3;
  const hasMarkerAfter = isAdjacent(term, next) && next?.concepts.has('number');
  const hasMarkerBefore = isAdjacent(previous, term) && previous?.concepts.has('number');
  const labelEnd = hasMarkerAfter && next ? next.end : term.end;
  const isQualified =
    (isAdjacent(previous, term) &&
      hasConcept(previous ? [previous] : [], 'related', 'customer', 'bank')) ||
    (isAdjacent(term, next) &&
      hasConcept(next ? [next] : [], 'related', 'date', 'total', 'amount'));
  if (isQualified) {
    return [];
  }
  const hasMarker =
    hasMarkerAfter ||
    hasMarkerBefore ||
    /^[ .]{0,2}(?:[#:]|n[°.])/i.test(line.text.slice(term.end));
  const isInSentence = countLetters(line.text.slice(cell.start, term.start)) > 14;
  const baseScore =
    getTypeScore(term, isCreditNote) + (hasMarker ? 1.5 : 0) - (isInSentence ? 2 : 0);
  return findValueLocations(lines, {line, span: {start: term.start, end: labelEnd}}).flatMap(
    location => {
      const identifier = readIdentifier(location);
      if (!identifier) {
        return [];
      }
      const isInCell = location.line === line && location.span.start < cell.end;
      const isBelow = location.line !== line;
      const isWholeCell = location.span.end - identifier.location.span.end <= 1;
      const isTooShort = identifier.value.length < MIN_SECONDARY_LENGTH;
      const isLabelAlone = countLetters(line.text.slice(labelEnd, cell.end)) <= 2;
      if (
        (!isInCell && !isLabelAlone) ||
        (!isWholeCell && !isInCell && (isBelow || !hasMarker)) ||
        (isTooShort && (!hasMarker || baseScore < 5))
      ) {
        return [];
      }
      const score =
        baseScore - (isBelow ? 0.75 : 0) - (isTooShort ? 1 : 0) - (line.pageNumber > 1 ? 0.5 : 0);
      return [{...identifier, score}];
    },
  );
}

/** Under the title "Invoice", the number's label can be "No." alone. */
function findBareNumbers(lines: Line[]): Candidate[] {
  const [title] = findLabels(lines, 'invoice', 'creditNote');
  const nearLines = title
    ? lines.slice(title.line.index, title.line.index + BARE_LABEL_LINE_COUNT)
    : [];
  return nearLines.flatMap(line =>
    line.cells.flatMap(cell => {
      const [term] = getTermsIn(line, cell);
      const isMarker =
        term?.start === cell.start &&
        term.concepts.has('number') &&
        /^[.°]? ?(?::|$)/.test(cell.text.slice(term.end - cell.start));
      const labelEnd = isMarker ? term.end : cell.start + 1;
      if (!isMarker && !/^# ?\S+$/.test(cell.text)) {
        return [];
      }
      const identifiers = findValueLocations(lines, {
        line,
        span: {start: cell.start, end: labelEnd},
      }).flatMap(location => readIdentifier(location) ?? []);
      const isItemHeading = hasConcept(line.terms, 'description', 'quantity', 'pointOfSale');
      return isItemHeading ? [] : identifiers.map(identifier => ({...identifier, score: 3.25}));
    }),
  );
}

export function readInvoiceNumber(lines: Line[], isCreditNote: boolean): FieldReading | null {
  const labelled = findLabels(lines, 'invoice', 'receipt', 'creditNote', 'order').flatMap(
    ({line, span}) => findCandidates(lines, line, span, isCreditNote),
  );
  const ranked = rankCandidates([...labelled, ...findBareNumbers(lines)]).filter(
    ({score}) => score >= 2,
  );
  const [best] = ranked;
  if (!best) {
    return null;
  }

  // A misread number would hide a duplicate, and is optional.
  if (getOcrConfidence(best.location) < MIN_OCR_CONFIDENCE) {
    return null;
  }
  return createReading(best, best.score >= 5 ? 0.93 : 0.83, getValues(ranked));
}
