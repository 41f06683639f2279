import {normalizeLine} from '../../../domain/text.ts';
import type {TextPage, TextRow} from '../../types.ts';
import type {Language} from '../vocabulary/concepts.ts';
import {findDateTokens} from './dateTokens.ts';
import {findLabels, hasConcept} from './lineQueries.ts';
import type {Cell, Line, Term, TokenizedDocument} from './model.ts';
import {detectDecimalSeparator, findNumberTokens, repairDigits} from './numberTokens.ts';
import {findTerms} from './termMatcher.ts';

/** These limits bound the cost of every pattern and search, whatever a file contains. */
const MAX_LINE_LENGTH = 320;
const MAX_LINE_COUNT = 3000;
const MAX_CHARACTER_COUNT = 160_000;
const MAX_NUMBERS_PER_LINE = 14;
/** A shorter term counts only when its language is present: "bar" is cash in German alone. */
const UNIVERSAL_TERM_LENGTH = 6;
const MIN_LANGUAGE_SCORE = 11;
const CELL_SEPARATOR = '  ';

function createCells(row: TextRow): Cell[] {
  const cells: Cell[] = [];
  let start = 0;
  for (const segment of row.segments) {
    const text = normalizeLine(
      segment.text
        .slice(0, MAX_LINE_LENGTH * 4)
        .replace(/´/g, "'")
        .normalize('NFKC')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[\p{Cf}\p{Co}\ufffd]/gu, '')
        .replace(/[._]{4,}|(?:\. ){4,}/g, ' '),
    ).slice(0, Math.max(0, MAX_LINE_LENGTH - start));
    if (text !== '') {
      cells.push({text, segment, start, end: start + text.length});
      start += text.length + CELL_SEPARATOR.length;
    }
  }
  return cells;
}

/** Counts the rows from the start of `rows` that fit half of each limit. */
function countReadableRows(rows: {row: TextRow}[]): number {
  let characterCount = 0;
  const index = rows.findIndex(({row}, rowIndex) => {
    const length = row.segments.reduce(
      (sum, {text}) => sum + text.length + CELL_SEPARATOR.length,
      0,
    );
    characterCount += Math.min(MAX_LINE_LENGTH, length);
    return rowIndex >= MAX_LINE_COUNT / 2 || characterCount > MAX_CHARACTER_COUNT / 2;
  });
  return index < 0 ? rows.length : index;
}

function createLines(pages: TextPage[]): Line[] {
  const rows = pages.flatMap(page => page.rows.map(row => ({page, row})));
  // Fields are at the start and the end of a document.
  const headCount = countReadableRows(rows);
  rows.splice(headCount, rows.length - headCount - countReadableRows(rows.toReversed()));
  return rows
    .map(({page, row}) => ({page, row, cells: createCells(row)}))
    .filter(({cells}) => cells.length > 0)
    .map(({page, row, cells}, index) => ({
      index,
      pageNumber: page.pageNumber,
      centerY: row.centerY,
      isOcr: page.source === 'ocr',
      text: cells.map(cell => cell.text).join(CELL_SEPARATOR),
      cells,
      terms: cells.flatMap(cell => findTerms(cell, page.source === 'ocr')),
      dates: [],
      numbers: [],
      amounts: [],
    }));
}

/** Scores each language by the letters of the distinct terms that it does not share with English. */
function scoreLanguages(terms: Term[]): Map<Language, number> {
  const scores = new Map<Language, number>();
  for (const {languages, length} of new Map(terms.map(term => [term.concepts, term])).values()) {
    if (length >= 3 && (languages.size === 1 || !languages.has('en'))) {
      for (const language of languages) {
        scores.set(language, (scores.get(language) ?? 0) + (length - 1) / languages.size);
      }
    }
  }
  return scores;
}

function addDates(line: Line): string {
  let text = line.isOcr ? repairDigits(line.text) : line.text;
  line.dates = findDateTokens(text);
  for (const {start, end} of line.dates) {
    text = text.slice(0, start) + '#'.repeat(end - start) + text.slice(end);
  }
  return text.replace(/(?<![\d.,])[0-2]?\d:[0-5]\d(?::[0-5]\d)?(?![\d.,])/g, time =>
    '#'.repeat(time.length),
  );
}

/** Accepts a whole number that ends a row as money, as in yen or rupiah. */
function markWholeAmount(line: Line, usesWholeAmounts: boolean): void {
  const lastNumber = line.numbers.at(-1);
  const isTotalRow =
    hasConcept(line.terms, 'grandTotal', 'amountDue') && !hasConcept(line.terms, 'quantity');
  if (
    lastNumber &&
    (usesWholeAmounts || (isTotalRow && !line.isOcr)) &&
    !lastNumber.isPercentage &&
    lastNumber.end === line.text.length &&
    /[\p{L}):%\d]:? $/u.test(line.text.slice(0, lastNumber.start).replace(/ {2}-?$/, ' ')) &&
    /^[1-9]\d{0,5}$|^[1-9]\d{0,2}[.,]\d|^0$/.test(line.text.slice(lastNumber.start)) &&
    !hasConcept(line.terms, 'number', 'contact', 'street', 'pointOfSale', 'receipt', 'invoice')
  ) {
    lastNumber.isAmount = true;
  }
}

/** Converts rows to lines with their terms, dates and numbers. */
export function tokenizeDocument(pages: TextPage[]): TokenizedDocument {
  const lines = createLines(pages);
  const scores = scoreLanguages(lines.flatMap(line => line.terms));
  const [[language] = ['en' as const]] = [...scores].sort((left, right) => right[1] - left[1]);
  const taxLanguages = new Set(findLabels(lines, 'tax').flatMap(({span}) => [...span.languages]));
  const isPresent = (candidate: Language): boolean =>
    candidate === 'en' ||
    taxLanguages.has(candidate) ||
    candidate === language ||
    (scores.get(candidate) ?? 0) >= MIN_LANGUAGE_SCORE;
  const textsWithoutDates = lines.map(addDates);
  const decimalSeparator = detectDecimalSeparator(textsWithoutDates);
  for (const line of lines) {
    line.terms = line.terms.filter(
      term =>
        term.length >= UNIVERSAL_TERM_LENGTH ||
        term.concepts.has('tax') ||
        (term.concepts.has('vatId') && term.length > 3) ||
        term.languages.has('other') ||
        [...term.languages].some(isPresent),
    );
    line.numbers = findNumberTokens(textsWithoutDates[line.index] ?? '', decimalSeparator).slice(
      -MAX_NUMBERS_PER_LINE,
    );
    markWholeAmount(line, decimalSeparator === null);
    line.amounts = line.numbers.filter(number => number.isAmount);
  }
  return {lines, language};
}
