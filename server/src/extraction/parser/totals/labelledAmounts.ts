import {
  countLetters,
  findStackedCell,
  getSpanText,
  getTermCoverage,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {Line, NumberToken, Span, TextLocation} from '../text/model.ts';
import {CURRENCY_MARK_PATTERN} from '../vocabulary/currencies.ts';
import {getAmountRoles, type AmountRole} from './amountRoles.ts';
import {MAX_RATE, parseRate, type Rate} from './cents.ts';

export interface LabelledAmount extends TextLocation {
  span: NumberToken;
  /** Without sign. */
  cents: bigint;
  roles: AmountRole[];
  label: string;
  /** 0 to 1. Low when the label has other words too, as in "Total Care shampoo". */
  labelQuality: number;
  rate: Rate | null;
}

type Label = Pick<LabelledAmount, 'roles' | 'label' | 'labelQuality'>;

const CURRENCY_MARKS = new RegExp(CURRENCY_MARK_PATTERN, 'g');
const NO_LABEL: Label = {roles: [], label: '', labelQuality: 0};
const MAX_LABEL_CELL_GAP = 0.07;
const DETACHED_LABEL_QUALITY = 0.75;
const SUGGESTION_LINE_COUNT = 6;

export function hasRole(amount: LabelledAmount, ...roles: AmountRole[]): boolean {
  return roles.some(role => amount.roles.includes(role));
}

function countWordLetters(text: string): number {
  return countLetters(text.replace(CURRENCY_MARKS, ''));
}

function readLabel(line: Line, span: Span, cents: bigint): Label {
  const terms = getTermsIn(line, span);
  const label = getSpanText({line, span}).replace(CURRENCY_MARKS, '');
  const coveredCount = terms.reduce((sum, term) => sum + term.length, 0);
  const coverage = coveredCount / Math.max(1, countLetters(label));
  // "Occupancy tax" is a tax, whatever its first word.
  const isNamedTax = /^(?:[\p{L}.]+ ){1,2}tax\W*$/iu.test(label.replace(/[\d.%@()]+/g, '').trim());
  return {
    roles: getAmountRoles(terms, cents),
    label: label.replace(/^[\s:*.-]+|[\s:*=.(-]+$/g, '').replace(/ {2,}/g, ' '),
    labelQuality: isNamedTax ? 1 : Math.min(1, coverage + 0.25),
  };
}

/** Reads the nearest cell in `range` that has a meaning, with a label cell close to its left. */
function readRowLabel(line: Line, range: Span, cents: bigint): Label {
  const cells = line.cells.filter(cell => cell.end > range.start && cell.start < range.end);
  const clipSpan = (first: Span, last: Span): Span => ({
    start: Math.max(first.start, range.start),
    end: Math.min(last.end, range.end),
  });
  const cell = cells.findLast(
    other => readLabel(line, clipSpan(other, other), cents).roles.length > 0,
  );
  if (!cell) {
    return readLabel(line, range, cents);
  }
  const [previous, next] = [-1, 1].map(offset => cells[cells.indexOf(cell) + offset]);
  const isLabelCell = (span: Span): boolean =>
    !/\d/.test(getSpanText({line, span})) &&
    getTermCoverage({line, span}, getTermsIn(line, span)) > 0.8;
  const first =
    previous &&
    cell.segment.left - previous.segment.right < MAX_LABEL_CELL_GAP &&
    isLabelCell(previous)
      ? previous
      : cell;
  const last =
    next && next.segment.left - cell.segment.right < MAX_LABEL_CELL_GAP && isLabelCell(next)
      ? next
      : cell;
  return readLabel(line, clipSpan(first, last), cents);
}

/** Reads the label of an amount without words beside it: a column heading, or the row above. */
function readDetachedLabel(lines: Line[], line: Line, amount: NumberToken): Label {
  const previousLine = lines[line.index - 1];
  const above = findStackedCell(lines, {line, span: amount}, -1);
  const isItemHeading = (heading: Line): boolean =>
    hasConcept(heading.terms, 'description', 'quantity') || heading.amounts.length > 0;
  let label = NO_LABEL;
  if (above && !isItemHeading(above.line)) {
    label = readLabel(above.line, above.span, amount.cents);
  }
  if (
    label.roles.length === 0 &&
    previousLine &&
    !isItemHeading(previousLine) &&
    line.amounts.length === 1
  ) {
    label = readRowLabel(previousLine, {start: 0, end: previousLine.text.length}, amount.cents);
  }
  return label.labelQuality < 0.7 ? NO_LABEL : {...label, labelQuality: DETACHED_LABEL_QUALITY};
}

function findLabel(lines: Line[], line: Line, index: number, amount: NumberToken): Label | null {
  const range = {start: line.amounts[index - 1]?.end ?? 0, end: amount.start};
  const rowLabel = readRowLabel(line, range, amount.cents);
  const hasWordsBefore = countWordLetters(getSpanText({line, span: range})) > 1;
  if (rowLabel.roles.length > 0 || (hasWordsBefore && line.cells.length < 3)) {
    return rowLabel;
  }
  const cell = line.cells.find(other => other.end > amount.start);
  const isAloneInCell = countWordLetters(cell?.text ?? '') === 0;
  if (hasWordsBefore) {
    // A boxed total beside another column's text.
    const above =
      isAloneInCell && line.amounts.length === 1
        ? readDetachedLabel(lines, line, amount)
        : NO_LABEL;
    return above.roles.includes('amountDue') || above.roles.includes('grandTotal')
      ? above
      : rowLabel;
  }
  if (index > 0 && countWordLetters(line.text.slice(0, amount.start)) > 1) {
    return null;
  }
  const trailingSpan = {start: amount.end, end: line.amounts[index + 1]?.start ?? line.text.length};
  const trailingLabel = readLabel(line, trailingSpan, amount.cents);
  return trailingLabel.roles.length > 0 && line.amounts.length === 1
    ? trailingLabel
    : readDetachedLabel(lines, line, amount);
}

/** Of the amounts that share one label, keeps the roles on the one that the label means. */
function narrowSharedLabel(group: LabelledAmount[]): void {
  const [first] = group;
  if (!first || new Set(group.map(amount => amount.cents)).size < 2) {
    return;
  }
  const largest = group.reduce((left, right) => (right.cents > left.cents ? right : left));
  const isRate = (amount: LabelledAmount): boolean =>
    amount === first &&
    amount.cents % 50n === 0n &&
    parseRate(amount.span) <= MAX_RATE &&
    group.length > 2;
  const smallest = group
    .filter(amount => !isRate(amount))
    .reduce((left, right) => (right.cents < left.cents ? right : left));
  const isTaxRow = first.roles[0] === 'tax';
  const isSumRow = hasRole(first, 'total', 'grandTotal', 'subtotal', 'amount', 'net');
  const labelledAmount = isTaxRow ? smallest : isSumRow ? largest : group.at(-1);
  for (const amount of group) {
    amount.roles = amount === labelledAmount ? amount.roles : [];
    amount.labelQuality *= isSumRow ? 0.6 : 1;
  }
}

function getPercentages(line: Line | undefined): bigint[] {
  return line?.numbers.filter(number => number.isPercentage).map(parseRate) ?? [];
}

/** True for a row of a tip guide, such as "18%  Tip 3.60  Total 23.60". */
function isTipSuggestion(lines: Line[], line: Line): boolean {
  const isTipRow = (other: Line | undefined): boolean =>
    getPercentages(other).some(rate => rate >= 10_000n && rate <= 30_000n) &&
    !hasConcept(other?.terms ?? [], 'tax', 'discount', 'surcharge');
  const linesAbove = lines.slice(Math.max(0, line.index - SUGGESTION_LINE_COUNT), line.index + 1);
  const hasHeading = linesAbove.some(other => hasConcept(other.terms, 'suggestion'));
  const hasSibling = [lines[line.index - 1], lines[line.index + 1]].some(
    other => isTipRow(other) && getPercentages(other)[0] !== getPercentages(line)[0],
  );
  const mentionsTip = linesAbove.some(other => hasConcept(other.terms, 'tip'));
  return isTipRow(line) && (hasHeading || (hasSibling && mentionsTip));
}

function labelLineAmounts(lines: Line[], line: Line): LabelledAmount[] {
  const groups: LabelledAmount[][] = [];
  const isSuggestion = isTipSuggestion(lines, line);
  line.amounts.forEach((span, index) => {
    const ownLabel: Label | null = isSuggestion
      ? {...NO_LABEL, roles: ['ignored']}
      : findLabel(lines, line, index, span);
    const {roles, label, labelQuality} = ownLabel ?? groups.at(-1)?.[0] ?? NO_LABEL;
    const percentage =
      line.numbers.findLast(number => number.isPercentage && number.start < span.start) ??
      line.numbers.find(number => number.isPercentage);
    const rate = percentage && parseRate(percentage) <= MAX_RATE ? parseRate(percentage) : null;
    if (ownLabel) {
      groups.push([]);
    }
    groups.at(-1)?.push({line, span, cents: span.cents, roles, label, labelQuality, rate});
  });
  groups.forEach(narrowSharedLabel);
  return groups.flat();
}

/** Lists every amount of the document in reading order, with what its label says about it. */
export function findLabelledAmounts(lines: Line[]): LabelledAmount[] {
  return lines.flatMap(line => (line.amounts.length > 0 ? labelLineAmounts(lines, line) : []));
}
