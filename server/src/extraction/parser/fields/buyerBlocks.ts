import {
  countLetters,
  findLabels,
  findStackedCell,
  getCellAt,
  getCellTerms,
  getSpanText,
  getTermCoverage,
  getTermsIn,
  hasConcept,
  type CellLocation,
} from '../text/lineQueries.ts';
import type {Cell, Line, Term} from '../text/model.ts';

export type BuyerCells = ReadonlySet<Cell>;

const MAX_BLOCK_LINE_COUNT = 7;
const MAX_HEADING_COUNT = 40;
const REMITTANCE_LINE_DISTANCE = 4;
/** A gap this many times the block's line pitch ends the block. */
const BLOCK_END_GAP_RATIO = 1.7;

/** True when `term` opens its cell as a heading, not as a word of a name or sentence. */
export function isPartyHeading({line, span: term}: {line: Line; span: Term}): boolean {
  const cell = getCellAt(line, term.start);
  if (!cell || countLetters(line.text.slice(cell.start, term.start)) > 0) {
    return false;
  }
  const terms = getTermsIn(line, cell);
  const isWholeCell = getTermCoverage({line, span: cell}, terms) > 0.9 && !/\d/.test(cell.text);
  return (
    !hasConcept(terms, 'number', 'boilerplate', 'vatId', 'pointOfSale', 'surcharge', 'contact') &&
    line.amounts.length === 0 &&
    !line.dates.some(date => date.start > term.start && date.start < cell.end + 3) &&
    (isWholeCell || /^\.? ?:/.test(line.text.slice(term.end)))
  );
}

function isBlockEnd(location: CellLocation): boolean {
  const terms = getCellTerms(location);
  return (
    hasConcept(terms, 'description', 'quantity', 'invoiceDate', 'dueDate', 'invoice', 'total') ||
    terms.some(
      span => hasConcept([span], 'seller', 'buyer') && isPartyHeading({line: location.line, span}),
    )
  );
}

/** Lists the cells of the address block that starts at `heading`, including the heading. */
export function getPartyBlock(lines: Line[], heading: {line: Line; span: Term}): CellLocation[] {
  const {line} = heading;
  const headingCell = getCellAt(line, heading.span.start);
  if (!headingCell) {
    return [];
  }
  let current: CellLocation = {line, span: headingCell};
  const block = [current];
  const nextCell = line.cells[line.cells.indexOf(headingCell) + 1];
  const isBareHeading = getTermCoverage(current, getCellTerms(current)) > 0.9;
  if (nextCell && isBareHeading && !isBlockEnd({line, span: nextCell})) {
    const cellBelow = findStackedCell(lines, current, 1);
    const isBeside = nextCell.segment.left - headingCell.segment.right < 0.15;
    if (isBeside && (!cellBelow || cellBelow.span.text.endsWith(':'))) {
      current = {line, span: nextCell};
      block.push(current);
    }
  }
  let linePitch = Infinity;
  for (let lineCount = 0; lineCount < MAX_BLOCK_LINE_COUNT; lineCount++) {
    const below = findStackedCell(lines, current, 1);
    const gap = below ? below.line.centerY - current.line.centerY : 0;
    if (!below || isBlockEnd(below) || gap > linePitch * BLOCK_END_GAP_RATIO) {
      break;
    }
    linePitch = lineCount > 0 ? gap : Infinity;
    block.push(below);
    const valueCell = below.line.cells[below.line.cells.indexOf(below.span) + 1];
    if (valueCell && (below.span.text.endsWith(':') || valueCell.text.startsWith(':'))) {
      block.push({line: below.line, span: valueCell});
    }
    current = below;
  }
  return block;
}

/** True when `term` opens its cell and a name follows: "Bill to Example Ltd". */
function isBeforeName({line, span: term}: {line: Line; span: Term}): boolean {
  return (
    getCellAt(line, term.start)?.start === term.start &&
    line.amounts.length === 0 &&
    (term.concepts.has('attention') || /^[.:]? \p{Lu}/u.test(line.text.slice(term.end)))
  );
}

/** True for the "To:" of a remittance slip, which addresses the seller. */
function isPayeeHeading(lines: Line[], {line, span}: {line: Line; span: Term}): boolean {
  const linesAbove = lines.slice(Math.max(0, line.index - REMITTANCE_LINE_DISTANCE), line.index);
  return span.length <= 3 && findLabels(linesAbove, 'remittance').length > 0;
}

/** Finds the cells under headings such as "Bill to", which describe the buyer. */
export function findBuyerCells(lines: Line[]): BuyerCells {
  const headings = findLabels(lines, 'buyer', 'customer').filter(
    label =>
      (isPartyHeading(label) ||
        (label.span.concepts.has('buyer') &&
          (label.span.length >= 4 || getSpanText(label).includes('/')) &&
          isBeforeName(label))) &&
      !isPayeeHeading(lines, label),
  );
  const attentionLabels = findLabels(lines, 'attention').filter(isBeforeName);
  // The company's name stands above the person that the letter is addressed to.
  const companies = attentionLabels.flatMap(label => {
    const above = findStackedCell(lines, label, -1);
    return above && above.line.index > 0 && !/\d/.test(above.span.text) ? [above] : [];
  });
  const blocks = [...headings, ...attentionLabels]
    .slice(0, MAX_HEADING_COUNT)
    .flatMap(heading => getPartyBlock(lines, heading));
  return new Set([...companies, ...blocks].map(location => location.span));
}
