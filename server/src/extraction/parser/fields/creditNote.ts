import {countLetters, findLabels, getCellAt, hasConcept} from '../text/lineQueries.ts';
import type {Line} from '../text/model.ts';

const MAX_TITLE_LINE_INDEX = 30;

/** True when the first page is titled as a credit note. A mention in a sentence or item is not. */
export function hasCreditNoteTitle(lines: Line[]): boolean {
  const firstAmountIndex = lines.findIndex(
    line => line.amounts.length > 0 && hasConcept(line.terms, 'total', 'subtotal', 'net'),
  );
  const titleLines = lines.slice(
    0,
    firstAmountIndex < 0 ? MAX_TITLE_LINE_INDEX : Math.min(firstAmountIndex, MAX_TITLE_LINE_INDEX),
  );
  return findLabels(titleLines, 'creditNote').some(({line, span}) => {
    const cell = getCellAt(line, span.start) ?? span;
    return (
      line.amounts.length === 0 &&
      countLetters(line.text.slice(cell.start, span.start)) <= 4 &&
      countLetters(line.text.slice(span.end, cell.end)) <= 16
    );
  });
}
