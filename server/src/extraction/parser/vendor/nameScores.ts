import {getVendorKey} from '../../../domain/text.ts';
import {getPartyBlock, isPartyHeading} from '../fields/buyerBlocks.ts';
import {sumWeights} from '../text/candidates.ts';
import {
  findLabels,
  findStackedCell,
  getOcrConfidence,
  getOverlap,
  getSpanText,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {Line, TextLocation} from '../text/model.ts';
import {hasPlaceName, isAddress, isContact} from './addresses.ts';
import {areKeysRelated, getNameKey, type Letterhead} from './letterhead.ts';
import type {NameCandidate} from './nameCandidates.ts';

export interface ScoredName extends NameCandidate {
  key: string;
  score: number;
  /** True when the name is printed twice or matches a web address. */
  isCorroborated: boolean;
  matchesDomain: boolean;
  /** True when more than its position shows that the name is the seller's, not the buyer's. */
  isSeller: boolean;
}

/** What the first name of a header scores when an address follows it. */
export const CREDIBLE_NAME_SCORE = 4;
const RANK_SCORES = [3, 1.25, 0.5];
const MAX_BLOCK_LINE_COUNT = 8;
const UNLABELLED_BUYER_PENALTY = 4;
const CLEAR_OCR_CONFIDENCE = 0.9;

/** True when an address, phone or registration number follows within three rows of the column. */
function isAboveAddress(lines: Line[], {lastLineIndex, cell}: NameCandidate): boolean {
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
function hasSellerDetails({lines, endIndex}: Letterhead, {location, cell}: NameCandidate): boolean {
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

/** Scores how much text without a legal form reads like something other than a name. */
function scoreWording(candidate: NameCandidate, isFirst: boolean, isBelowAddress: boolean): number {
  const {value, cell, location} = candidate;
  const terms = getTermsIn(location.line, location.span);
  return sumWeights([
    [candidate.hasBusinessType, 1],
    [isBelowAddress, -2],
    [!isFirst && (hasConcept(terms, 'street') || hasPlaceName(location)), -1.5],
    [/ \p{Ll}.*[.!]$/u.test(cell.text), -1.5],
    [value.split(' ').length > 5, -1],
    [/^\p{Ll}/u.test(value), -1],
    [getNameKey(value).length < 4, -0.75],
  ]);
}

function scoreName(
  letterhead: Letterhead,
  candidate: NameCandidate,
  rank: number,
  isUnderSellerHeading: boolean,
): ScoredName {
  const {lines, lineKeys, domainNames, medianHeight} = letterhead;
  const {location, cell, hasLegalForm, isSenderLine, isIntroduced} = candidate;
  const {line} = location;
  const key = getNameKey(getVendorKey(candidate.value) ?? '');
  const isInHeader = line.index < letterhead.endIndex;
  const matchesDomain = domainNames.some(domain => areKeysRelated(domain.key, key));
  const isRepeated =
    key.length >= 4 &&
    lineKeys.some(
      (other, index) =>
        (index < line.index || index > candidate.lastLineIndex) && other.includes(key),
    );
  const above = findStackedCell(lines, location, -1);
  const hasDetails = hasSellerDetails(letterhead, candidate);
  const isLarge = isInHeader && cell.segment.height > medianHeight * 1.3;
  const score = sumWeights([
    [isInHeader, RANK_SCORES[rank] ?? 0],
    [line.index === 0, 0.25],
    [isUnderSellerHeading, 7],
    [isSenderLine, 3],
    [isIntroduced, isInHeader ? 2 : 3],
    [hasLegalForm, isInHeader ? 3.5 : 2],
    [!hasLegalForm, scoreWording(candidate, rank === 0, above !== null && isAddress(above))],
    [isAboveAddress(lines, candidate), 1.5],
    [isLarge, cell.segment.height > medianHeight * 1.9 ? 1.5 : 0.75],
    [matchesDomain, 2.5],
    [isRepeated, 1],
    [!isInHeader && hasDetails && letterhead.isAddressed, 2],
    [line.cells.length > 2 && !hasLegalForm && !isSenderLine && !isLarge, -1.5],
    [hasConcept(line.terms, 'bank') && /bank|kasse|banque|banc[ao]/i.test(candidate.value), -4],
    [/powered by|formerly|previously/i.test(line.text + (above?.span.text ?? '')), -3],
    [getOcrConfidence(location) < CLEAR_OCR_CONFIDENCE, -1],
  ]);
  const isSeller =
    isUnderSellerHeading || isSenderLine || isIntroduced || matchesDomain || isLarge || hasDetails;
  return {
    ...candidate,
    key,
    score,
    isSeller,
    matchesDomain,
    isCorroborated: matchesDomain || isRepeated,
  };
}

/** False for what OCR makes of a logo or a stain, which takes no rank from the real name. */
function isWellFormed({value, location}: NameCandidate): boolean {
  return getOcrConfidence(location) >= CLEAR_OCR_CONFIDENCE || /^\p{Lu}.{5}/u.test(value);
}

function findNamesUnderSellerHeadings(lines: Line[], candidates: NameCandidate[]): NameCandidate[] {
  const isInvoice = lines.some(line => hasConcept(line.terms, 'invoice'));
  return findLabels(lines, 'seller')
    .filter(isPartyHeading)
    .slice(0, 3)
    .flatMap(heading => {
      const cells = getPartyBlock(lines, heading).map(({span}) => span);
      const names = candidates.filter(({cell}) => cells.includes(cell)).slice(0, 2);
      // On a ticket, "From" names a place.
      const isAmbiguousHeading = heading.span.length <= 4 && !isInvoice;
      return names.find(name => name.hasLegalForm) ?? names.slice(0, isAmbiguousHeading ? 0 : 1);
    });
}

/** An invoice's address block often has no heading. It is the buyer's if another is the seller's. */
function isUnlabelledBuyer(
  {isAddressed}: Letterhead,
  name: ScoredName,
  sellers: ScoredName[],
): boolean {
  return (
    !name.isSeller &&
    !sellers.some(seller => areKeysRelated(seller.key, name.key)) &&
    sellers.some(seller => isAddressed || seller.lastLineIndex < name.location.line.index - 2)
  );
}

/** Scores `candidates`, which are in reading order, as the seller's name. */
export function scoreNames(letterhead: Letterhead, candidates: NameCandidate[]): ScoredName[] {
  const headedNames = findNamesUnderSellerHeadings(letterhead.lines, candidates);
  const names = candidates
    .map((candidate, index) => {
      const rank = candidates.slice(0, index).filter(isWellFormed).length;
      return scoreName(letterhead, candidate, rank, headedNames.includes(candidate));
    })
    .filter(
      name =>
        name.location.line.index < letterhead.endIndex || name.hasLegalForm || name.score >= 2.5,
    );
  const sellers = names.filter(
    name => name.isSeller && (name.hasLegalForm || name.score >= CREDIBLE_NAME_SCORE),
  );
  return names.map(name => ({
    ...name,
    score:
      name.score - (isUnlabelledBuyer(letterhead, name, sellers) ? UNLABELLED_BUYER_PENALTY : 0),
  }));
}
