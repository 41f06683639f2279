import type {Concept} from '../vocabulary/concepts.ts';
import type {Cell, Line, Span, Term, TextLocation} from './model.ts';

export interface CellLocation {
  line: Line;
  span: Cell;
}

export interface Extent {
  left: number;
  right: number;
}

/** Rows of other columns can lie between a label and the value under it. */
const MAX_STACKED_LINE_DISTANCE = 3;
const MAX_STACKED_GAP_IN_GLYPH_HEIGHTS = 3.2;

export function hasConcept(terms: readonly Term[], ...concepts: Concept[]): boolean {
  return terms.some(term => concepts.some(concept => term.concepts.has(concept)));
}

export function getTermsIn(line: Line, {start, end}: Span): Term[] {
  return line.terms.filter(term => term.start >= start && term.start < end);
}

export function getSpanText({line, span}: TextLocation): string {
  return line.text.slice(span.start, span.end);
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Returns the share of the letters in `span` that belong to `terms`. */
export function getTermCoverage(location: TextLocation, terms: readonly Term[]): number {
  const coveredCount = terms.reduce((sum, term) => sum + term.length, 0);
  return Math.min(1, coveredCount / Math.max(1, countLetters(getSpanText(location))));
}

export function getCellAt(line: Line, offset: number): Cell | undefined {
  return line.cells.find(cell => offset < cell.end);
}

export function getOcrConfidence({line, span}: TextLocation): number {
  return getCellAt(line, span.start)?.segment.confidence ?? 1;
}

/** Estimates the horizontal extent of a span from its character offsets. */
export function getExtent({line, span}: TextLocation): Extent {
  const cell = getCellAt(line, span.start);
  if (!cell) {
    return {left: 0, right: 1};
  }
  const {left, right} = cell.segment;
  const characterWidth = (right - left) / cell.text.length;
  return {
    left: left + Math.max(0, span.start - cell.start) * characterWidth,
    right: left + (Math.min(span.end, cell.end) - cell.start) * characterWidth,
  };
}

export function getOverlap(first: Extent, second: Extent): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Finds the cell directly above (`direction` -1) or below (1) a span. */
export function findStackedCell(
  lines: Line[],
  location: TextLocation,
  direction: -1 | 1,
): CellLocation | null {
  const extent = getExtent(location);
  const glyphHeight = getCellAt(location.line, location.span.start)?.segment.height ?? 0;
  for (let distance = 1; distance <= MAX_STACKED_LINE_DISTANCE; distance++) {
    const line = lines[location.line.index + direction * distance];
    if (line?.pageNumber !== location.line.pageNumber) {
      return null;
    }
    const [cell] = line.cells
      .filter(({segment}) => getOverlap(extent, segment) > 0)
      .sort((left, right) => getOverlap(extent, right.segment) - getOverlap(extent, left.segment));
    if (cell) {
      const gap = Math.abs(line.centerY - location.line.centerY);
      const maxGap = Math.max(glyphHeight, cell.segment.height) * MAX_STACKED_GAP_IN_GLYPH_HEIGHTS;
      return gap <= maxGap ? {line, span: cell} : null;
    }
  }
  return null;
}

/** Lists where a label's value can be: after it in its cell, in the next cell, or under it. */
export function findValueLocations(lines: Line[], label: TextLocation): TextLocation[] {
  const {line, span} = label;
  const cell = getCellAt(line, span.end - 1);
  if (!cell) {
    return [];
  }
  const rest = {line, span: {start: span.end, end: cell.end}};
  const nextCell = line.cells.find(
    other => other.start > cell.start && /[\p{L}\d]/u.test(other.text),
  );
  const cellBelow = findStackedCell(lines, {line, span: cell}, 1);
  const hasValueInCell = /\d/.test(getSpanText(rest));
  return [
    ...(/[\p{L}\d]/u.test(getSpanText(rest)) ? [rest] : []),
    ...(nextCell && !hasValueInCell ? [{line, span: nextCell}] : []),
    ...(cellBelow && !hasValueInCell ? [cellBelow] : []),
  ];
}

/** Lists the terms that have one of `concepts`, in reading order. */
export function findLabels(lines: Line[], ...concepts: Concept[]): {line: Line; span: Term}[] {
  return lines.flatMap(line =>
    line.terms.filter(term => hasConcept([term], ...concepts)).map(span => ({line, span})),
  );
}

/** Returns the terms of the cell that contains `location`. */
export function getCellTerms({line, span}: TextLocation): Term[] {
  return getTermsIn(line, getCellAt(line, span.start) ?? span);
}
