import {getOverlap, getTermsIn} from '../text/lineQueries.ts';
import {LONG_LEGAL_FORM} from '../vocabulary/legalForms.ts';
import {areKeysRelated, getNameKey} from './letterhead.ts';
import type {NameCandidate} from './nameCandidates.ts';

/** A row this wide, in fractions of the page width, may have been wrapped. */
const MIN_WRAPPED_ROW_WIDTH = 0.68;

/** Counts the letters and digits that are not a legal form, a bracket or a word such as "Bakery". */
export function countDistinctiveLetters({value, location}: NameCandidate): number {
  const remainder = value
    .replace(LONG_LEGAL_FORM, '')
    .replace(/\(.{1,10}\)|\b(?:co|and)\b\.?/gi, '');
  return getTermsIn(location.line, location.span)
    .filter(term => term.concepts.has('businessType'))
    .reduce((count, term) => count - term.length, remainder.match(/[\p{L}\d]/gu)?.length ?? 0);
}

function isSameTypeface(first: NameCandidate, second: NameCandidate): boolean {
  const [upper, lower] = [first.cell.segment, second.cell.segment];
  const isUpperCase = ({value}: NameCandidate): boolean => value === value.toUpperCase();
  return (
    Math.abs(upper.height - lower.height) < upper.height * 0.25 &&
    isUpperCase(first) === isUpperCase(second)
  );
}

function isContinuation(first: NameCandidate, second: NameCandidate): boolean {
  const {segment} = first.cell;
  const isBelow =
    first.lastLineIndex === second.location.line.index - 1 &&
    getOverlap(segment, second.cell.segment) > 0;
  if (!isBelow || first.hasLegalForm) {
    return false;
  }
  if (
    countDistinctiveLetters(second) <= 1 ||
    /^(?:&|and |of )/i.test(second.cell.text) ||
    /(?:&|\band|\bof|^the)$/i.test(first.cell.text)
  ) {
    return true;
  }
  const wordCount = second.value.replace(LONG_LEGAL_FORM, '').trim().split(' ').length;
  const isWrapped =
    second.hasLegalForm && wordCount === 1 && segment.right - segment.left >= MIN_WRAPPED_ROW_WIDTH;
  const isStacked =
    !second.hasLegalForm &&
    /^(?:the )?\S+$/i.test(first.value) &&
    wordCount <= (second.hasBusinessType ? 2 : 1);
  return (
    first.location.line.isOcr &&
    (isWrapped || isStacked) &&
    isSameTypeface(first, second) &&
    !areKeysRelated(getNameKey(first.value), getNameKey(second.value))
  );
}

/** Joins each name that continues on the next row. A legal form on its own is dropped. */
export function joinMultiRowNames(candidates: NameCandidate[]): NameCandidate[] {
  const joined: NameCandidate[] = [];
  for (const candidate of candidates) {
    const previous = joined.at(-1);
    if (previous && isContinuation(previous, candidate)) {
      const hasAmpersand = candidate.cell.text.startsWith('&') || previous.cell.text.endsWith('&');
      joined[joined.length - 1] = {
        ...previous,
        value: [previous.value, candidate.value].join(hasAmpersand ? ' & ' : ' '),
        lastLineIndex: candidate.lastLineIndex,
        hasLegalForm: candidate.hasLegalForm,
        hasBusinessType: previous.hasBusinessType || candidate.hasBusinessType,
      };
    } else if (
      countDistinctiveLetters(candidate) > 1 ||
      (candidate.hasBusinessType && candidate.value.includes(' '))
    ) {
      joined.push(candidate);
    }
  }
  return joined;
}
