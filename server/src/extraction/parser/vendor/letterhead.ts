import {distance} from 'fastest-levenshtein';
import {splitWords} from '../../../domain/text.ts';
import type {BuyerCells} from '../fields/buyerBlocks.ts';
import {hasConcept} from '../text/lineQueries.ts';
import type {Line, TextLocation} from '../text/model.ts';
import {isAddress} from './addresses.ts';

export interface DomainName {
  name: string;
  key: string;
  location: TextLocation;
}

/** What the whole document says about where the seller's name can be. */
export interface Letterhead {
  lines: Line[];
  /** Lines before this index form the header. */
  endIndex: number;
  /** The index of the header's first address row, or -1. */
  addressIndex: number;
  medianHeight: number;
  /** Each line's name key. Empty for a line with an amount or a web address. */
  lineKeys: string[];
  domainNames: DomainName[];
  /** True for a full-page invoice, which names its buyer too. */
  isAddressed: boolean;
  hasBuyerHeading: boolean;
}

const MAX_HEADER_LINE_COUNT = 22;
/** In fractions of the page width. The glyphs of a till receipt are larger. */
const MAX_FULL_PAGE_GLYPH_HEIGHT = 0.029;
const MAX_DOMAIN_COUNT = 12;
const SHARED_PREFIX_LENGTH = 6;
const LETTERS_PER_MISREADING = 3.5;
const MIN_SIMILAR_KEY_LENGTH = 5;
const DOMAIN_NAME =
  /(?:@|www\. ?|\/\/)(?:[a-z\d-]{1,30}\.)?([a-z\d-]{3,40}) ?\.(?!uk|au|my|nz|sg)[a-z]{2}|(?<![\w.@-])([a-z\d-]{4,40})\.(?:com|de|fr|nl|es|it|co)\b/gi;
/** Mail providers and social networks say nothing about the seller. */
const SHARED_DOMAINS =
  /^(?:gmail|yahoo|hotmail|outlook|icloud|gmx|facebook|instagram|twitter|com|www)$/;

/** Returns the letters and digits of `text`, with those that OCR confuses merged. */
export function getNameKey(text: string): string {
  return splitWords(text).join('').replace(/[1l]/g, 'i').replace(/0/g, 'o').replace(/[.,]/g, '');
}

export function areKeysRelated(left: string, right: string): boolean {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  return (
    shorter.length >= 3 &&
    (longer.includes(shorter) || longer.startsWith(shorter.slice(0, SHARED_PREFIX_LENGTH)))
  );
}

/** True when the start of the longer key is the shorter one with a misread letter or two. */
export function areKeysSimilar(left: string, right: string): boolean {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  const maxDistance = Math.floor(shorter.length / LETTERS_PER_MISREADING);
  return (
    shorter.length >= MIN_SIMILAR_KEY_LENGTH &&
    shorter[0] === longer[0] &&
    [0, 1].some(
      extraLength =>
        distance(shorter, longer.slice(0, shorter.length + extraLength)) <= maxDistance,
    )
  );
}

function findDomainNames(lines: Line[], buyerCells: BuyerCells): DomainName[] {
  return lines
    .flatMap(line => line.cells.map(span => ({line, span})))
    .filter(({span}) => !buyerCells.has(span))
    .flatMap(location =>
      [...location.span.text.matchAll(DOMAIN_NAME)].map(match => {
        const name = (match[1] ?? match[2] ?? '').toLowerCase();
        return {name, key: getNameKey(name), location};
      }),
    )
    .filter(({name}) => !SHARED_DOMAINS.test(name))
    .slice(0, MAX_DOMAIN_COUNT);
}

function isBodyLine(line: Line): boolean {
  const isItem = line.amounts.length > 0 && line.isOcr && line.cells.length > 1;
  const isTableHeading =
    hasConcept(line.terms, 'description') &&
    hasConcept(line.terms, 'quantity', 'amount', 'unitPrice');
  return line.index > 2 && (isItem || isTableHeading);
}

export function readLetterhead(lines: Line[], buyerCells: BuyerCells): Letterhead {
  const heights = lines
    .flatMap(line => line.cells.map(cell => cell.segment.height))
    .sort((left, right) => left - right);
  const medianHeight = heights[Math.floor(heights.length / 2)] ?? 0;
  // A receipt photographed from afar has small glyphs too, but its text is a narrow strip.
  const segments = lines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .flatMap(line => line.cells.map(cell => cell.segment));
  const textWidth =
    Math.max(0, ...segments.map(({right}) => right)) -
    Math.min(1, ...segments.map(({left}) => left));
  const endIndex = Math.min(lines.find(isBodyLine)?.index ?? Infinity, MAX_HEADER_LINE_COUNT);
  return {
    lines,
    endIndex,
    addressIndex: lines
      .slice(0, endIndex)
      .findIndex(
        line =>
          line.cells.length === 1 &&
          line.dates.length === 0 &&
          line.cells.some(span => !buyerCells.has(span) && isAddress({line, span})),
      ),
    medianHeight,
    lineKeys: lines.map(line =>
      /@|www\.|https?:/i.test(line.text) || line.amounts.length > 0 ? '' : getNameKey(line.text),
    ),
    domainNames: findDomainNames(lines, buyerCells),
    isAddressed:
      medianHeight < MAX_FULL_PAGE_GLYPH_HEIGHT * Math.min(1, textWidth / 0.8) &&
      lines.some(line => hasConcept(line.terms, 'invoice', 'creditNote', 'invoiceDate')),
    hasBuyerHeading: buyerCells.size > 0,
  };
}
