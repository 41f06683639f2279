import {splitWords} from '../../../domain/text.ts';
import {
  countLetters,
  getSpanText,
  getTermCoverage,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {Cell, Line, Span, TextLocation} from '../text/model.ts';
import {LONG_LEGAL_FORM, MISREAD_SDN_BHD, SHORT_LEGAL_FORM} from '../vocabulary/legalForms.ts';
import {CURRENCY_MARKS} from '../vocabulary/currencies.ts';
import {countSentenceWords} from '../vocabulary/sentenceWords.ts';
import {isAddress, isPlaceName} from './addresses.ts';

/** A piece of text that could be a business name. */
export interface NameCandidate {
  value: string;
  location: TextLocation;
  cell: Cell;
  /** Differs from the index of `location` when the name has several rows. */
  lastLineIndex: number;
  hasLegalForm: boolean;
  hasBusinessType: boolean;
  /** True for "Name • Street • City" on one row, as above a window envelope's address. */
  isSenderLine: boolean;
  /** True after "Welcome to", "Sold by" and the like. */
  isIntroduced: boolean;
  /** True after "Operated by" and the like, which name the owner of the business. */
  isOperator: boolean;
}

const MAX_NAME_WORD_COUNT = 8;
const MAX_WORD_GAP_IN_GLYPH_HEIGHTS = 1.3;
const PART_SEPARATOR = / [-•●·|∙▪] | ?[•●·|] ?|, (?=\d)|, (?=\D{3,30}\d)/;

/** Brackets, labels, web addresses and opening hours. */
const NON_NAME_TEXT =
  /^\(|[:=]|@\S|www\.| \S+\.com\b|^(?:mo|mon|lun|ma)\W{1,3}(?:fr|sa|so|su|ve|di|za|vr|do)/i;
const WEEKDAY = /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tue|wed|thu|fri|sat|sun)$/i;
const STATE_AND_POSTAL_CODE = /^(?:,? ?[A-Z]{2}[.,]? ?\d{4,5}\b|, ?[A-Z]{2}\.?$)/;

function findLegalForm(text: string): RegExpExecArray | null {
  return LONG_LEGAL_FORM.exec(text) ?? SHORT_LEGAL_FORM.exec(text);
}

/** Replaces digits that OCR reads inside words: "A1di", "Sc0op". */
function repairLetters(name: string): string {
  return name
    .replace(
      /(?<=\p{L})[01](?=\p{L})|(?<![\p{L}\d])[01](?=\p{L}{3})|(?<=\p{L}{3})0(?![\p{L}\d])|(?<=\p{Ll}{3})1(?![\p{L}\d])/gu,
      (digit, offset: number) => {
        const isLowerCase = /\p{Ll}/u.test(name.charAt(offset + 1) + name.charAt(offset - 1));
        const letters = digit === '0' ? 'Oo' : 'Il';
        return letters.charAt(Number(isLowerCase));
      },
    )
    .replace(MISREAD_SDN_BHD, form => (form === form.toUpperCase() ? 'SDN BHD' : 'Sdn Bhd'))
    .replace(/ ?' ?s\b/gi, suffix => suffix.replace(/ /g, ''));
}

/** Joins the cells of a row that OCR split at a space between words. */
function groupCells(line: Line): {cell: Cell; span: Span}[] {
  const groups: {cell: Cell; span: Span}[] = [];
  line.cells.forEach((cell, index) => {
    const previous = line.cells[index - 1]?.segment;
    const group = groups.at(-1);
    const isSameSize =
      previous && Math.abs(previous.height - cell.segment.height) < previous.height * 0.4;
    if (
      group &&
      previous &&
      line.isOcr &&
      isSameSize &&
      cell.segment.left - previous.right < previous.height * MAX_WORD_GAP_IN_GLYPH_HEIGHTS
    ) {
      group.span.end = cell.end;
    } else {
      groups.push({cell, span: {start: cell.start, end: cell.end}});
    }
  });
  return groups;
}

/** Narrows `span` to the name in it: without a label before it, or an address or number after it. */
function trimToName(line: Line, span: Span): Span {
  const terms = getTermsIn(line, span);
  const introduction = terms.findLast(term => term.concepts.has('vendorIntroduction'));
  let start = introduction?.end ?? span.start;
  const legalForm = findLegalForm(line.text.slice(start, span.end));
  if (legalForm && countLetters(line.text.slice(start, start + legalForm.index)) >= 2) {
    const legalFormEnd = start + legalForm.index + legalForm[0].length;
    const isFollowedByPlace = /^ \p{Lu}\p{Ll}+$/u.test(line.text.slice(legalFormEnd, span.end));
    const end = isFollowedByPlace ? span.end : legalFormEnd;
    const prefix = /^.*(?::|©(?: ?\d{4}(?:-\d{4})?,?)?|\b(?:by|von|par|door) |[•●·|]| - )/i.exec(
      line.text.slice(start, start + legalForm.index),
    );
    return {start: start + (prefix?.[0].length ?? 0), end};
  }
  const [label] = terms;
  if (
    label?.start === span.start &&
    hasConcept([label], 'seller', 'name') &&
    /^ ?:/.test(line.text.slice(label.end))
  ) {
    start = label.end + 1;
  }
  const text = line.text.slice(start, span.end);
  const trailingLabel = terms.find(
    term =>
      term.start > start &&
      (hasConcept([term], 'contact', 'vatId')
        ? /\d{3}/.test(line.text.slice(term.end, span.end))
        : term.end === span.end && term.length >= 7 && hasConcept([term], 'invoice', 'receipt')),
  );
  const ends = [PART_SEPARATOR, /(?:\bStore ?|\bNo\.? ?)?# ?\d| \(?[A-Z]{0,3}\d{4,}|!/i].map(
    pattern => pattern.exec(text)?.index ?? text.length,
  );
  return {start, end: Math.min(start + Math.min(...ends), trailingLabel?.start ?? span.end)};
}

/** True for a heading, greeting or field label. "Bill's Diner" only has such a word in it. */
function isLabel(location: TextLocation): boolean {
  const terms = getTermsIn(location.line, location.span);
  const labelTerms = terms.filter(term => !hasConcept([term], 'businessType'));
  const coverage = getTermCoverage(
    location,
    labelTerms.filter(term => term.length > 2 || terms.length === 1),
  );
  if (labelTerms.length < terms.length || /'s\b/i.test(getSpanText(location))) {
    return coverage >= 0.55 && labelTerms.some(term => term.length > 4);
  }
  const isFieldLabel = hasConcept(
    terms,
    'receipt',
    'pointOfSale',
    'order',
    'boilerplate',
    'number',
    'contact',
    'date',
  );
  // A name that opens the document may be an ordinary word.
  const maxCoverage = location.line.index === 0 && labelTerms.length === 1 ? 0.8 : 0.6;
  const lastTerm = terms.at(-1);
  const isTitle =
    lastTerm?.end === location.span.end && lastTerm.length > 5 && lastTerm.concepts.has('receipt');
  return (
    isTitle ||
    coverage >= maxCoverage ||
    (hasConcept(terms, 'greeting', 'invoice', 'creditNote', 'vatId') &&
      (coverage > 0.25 || terms.length > 1)) ||
    (isFieldLabel &&
      (/\d/.test(getSpanText(location)) || (coverage > 0.4 && location.line.index > 0)))
  );
}

function isName(location: TextLocation, value: string, hasLegalForm: boolean): boolean {
  const {line, span} = location;
  const terms = getTermsIn(line, span);
  const words = splitWords(value);
  const letterCount = countLetters(value);
  if (letterCount < 2 || words.length > MAX_NAME_WORD_COUNT + Number(hasLegalForm) * 2) {
    return false;
  }
  if (hasLegalForm) {
    return (
      !hasConcept(terms, 'unrelatedAmount') &&
      (!/^\p{Ll}+ \p{Ll}+ \p{Ll}/u.test(value) || line.isOcr)
    );
  }
  const lastTerm = terms.at(-1);
  const endsInBusinessType = lastTerm?.end === span.end && lastTerm.concepts.has('businessType');
  return (
    letterCount >= value.replace(/[\s&.'-]/g, '').length * 0.55 &&
    (value.match(/ \p{Ll}{2,}/gu)?.length ?? 0) < 4 &&
    !NON_NAME_TEXT.test(getSpanText(location).trim()) &&
    !STATE_AND_POSTAL_CODE.test(line.text.slice(span.end)) &&
    !CURRENCY_MARKS.has(value) &&
    !WEEKDAY.test(value) &&
    (countSentenceWords(value) < 2 || endsInBusinessType) &&
    !isPlaceName(value) &&
    !isLabel(location) &&
    ![...line.dates, ...line.amounts].some(
      token => token.start < span.end && token.end > span.start,
    ) &&
    (!isAddress(location) || (endsInBusinessType && /^\d+(?:st|nd|rd|th) \D+$/i.test(value)))
  );
}

function isOperator(line: Line, cellSpan: Span, nameSpan: Span): boolean {
  const [firstTerm] = getTermsIn(line, cellSpan);
  return (
    line.index > 0 &&
    ((firstTerm?.concepts.has('operator') === true && firstTerm.start <= nameSpan.start + 1) ||
      /^di \p{Lu}/u.test(getSpanText({line, span: cellSpan})))
  );
}

export function findNameCandidates(line: Line): NameCandidate[] {
  return groupCells(line).flatMap(({cell, span: cellSpan}) => {
    const span = trimToName(line, cellSpan);
    const location = {line, span};
    const text = getSpanText(location)
      .replace(/^[^\p{L}\d]+/u, '')
      .replace(/[^\p{L}\d).+]+$/u, '')
      .replace(/(?<=\p{L}{5}|'s)\.$/u, '')
      .replace(/ {2,}/g, ' ');
    const legalForm = findLegalForm(text);
    const hasLegalForm = legalForm !== null;
    const value = line.isOcr ? repairLetters(text) : text;
    const terms = getTermsIn(line, cellSpan);
    const rest = {line, span: {start: span.end, end: line.text.length}};
    return isName(location, value, hasLegalForm)
      ? [
          {
            value,
            location,
            cell,
            lastLineIndex: line.index,
            hasLegalForm,
            hasBusinessType: hasConcept(getTermsIn(line, span), 'businessType'),
            isSenderLine:
              /^ {0,2}[-•●·|∙▪,] .*[-•●·|∙▪,] .*\d{4}|^ {0,2}[-•●·|∙▪,] .*\d{4}.*[-•●·|∙▪,] /.test(
                getSpanText(rest),
              ),
            isOperator: isOperator(line, cellSpan, span),
            isIntroduced: terms.some(
              term => term.end <= span.start && hasConcept([term], 'vendorIntroduction', 'seller'),
            ),
          },
        ]
      : [];
  });
}
