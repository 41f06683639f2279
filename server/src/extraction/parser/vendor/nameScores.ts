import {getVendorKey} from '../../../domain/text.ts';
import {getPartyBlock, isPartyHeading} from '../fields/buyerBlocks.ts';
import {sumWeights} from '../text/candidates.ts';
import {
  findLabels,
  findStackedCell,
  getOcrConfidence,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {Cell, Line} from '../text/model.ts';
import {countSentenceWords} from '../vocabulary/sentenceWords.ts';
import {hasPlaceName, isAddress} from './addresses.ts';
import {areKeysRelated, getNameKey, type Letterhead} from './letterhead.ts';
import type {NameCandidate} from './nameCandidates.ts';
import {
  hasRegistrationNumber,
  hasSellerDetails,
  isAboveAddress,
  isDirectlyAboveStreet,
  isTownOfAddress,
} from './nameContext.ts';

export interface ScoredName extends NameCandidate {
  key: string;
  score: number;
  /** True when the name is printed twice or matches a web address. */
  isCorroborated: boolean;
  matchesDomain: boolean;
  isRegistered: boolean;
  /** True when more than its position shows that the name is the seller's, not the buyer's. */
  isSeller: boolean;
}

/** What the first name of a header scores when an address follows it. */
export const CREDIBLE_NAME_SCORE = 4;
const RANK_SCORES = [3, 1.25, 0.5];
const UNLABELLED_BUYER_PENALTY = 4;
const SIGNATURE_LINE_COUNT = 5;
const MAX_ADDRESS_DISTANCE = 6;
const OPERATOR_PENALTY = 3.5;
const CLEAR_OCR_CONFIDENCE = 0.9;

/** Scores how much text without a legal form reads like something other than a name. */
function scoreWording(candidate: NameCandidate, isFirst: boolean, isBelowAddress: boolean): number {
  const {value, cell, location} = candidate;
  const terms = getTermsIn(location.line, location.span);
  return sumWeights([
    [candidate.hasBusinessType || /\p{L}'s\b/iu.test(value), 1],
    [countSentenceWords(value) > 0 && !candidate.hasBusinessType, -1.5],
    [isBelowAddress, -2],
    [!isFirst && (hasConcept(terms, 'street') || hasPlaceName(location)), -1.5],
    [!candidate.isIntroduced && / \p{Ll}.*[.!]$/u.test(cell.text), -1.5],
    [value.split(' ').length > 5, -1],
    [/^\p{Ll}/u.test(value), -1],
    [getNameKey(value).length < 4, -0.75],
  ]);
}

function isLargeType({segment}: Cell, medianHeight: number): boolean {
  return segment.height > medianHeight * 1.3;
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
  const isTown =
    !hasLegalForm &&
    !candidate.hasBusinessType &&
    !matchesDomain &&
    key.length >= 4 &&
    isTownOfAddress(letterhead, candidate, key);
  const isRepeated =
    !isTown &&
    key.length >= 4 &&
    lineKeys.some(
      (other, index) =>
        (index < line.index || index > candidate.lastLineIndex) && other.includes(key),
    );
  const above = findStackedCell(lines, location, -1);
  const hasDetails = hasSellerDetails(letterhead, candidate);
  const isRegistered = hasRegistrationNumber(lines, candidate);
  const isAboveStreet = isDirectlyAboveStreet(lines, candidate);
  const isLarge = isInHeader && isLargeType(cell, medianHeight);
  const score = sumWeights([
    [isInHeader, RANK_SCORES[rank] ?? 0],
    [line.index === 0, 0.25],
    [isUnderSellerHeading, 7],
    [isSenderLine, 3],
    [isIntroduced, isInHeader ? 2 : 3.5],
    [hasLegalForm, isInHeader ? 3.5 : 2],
    [!hasLegalForm, scoreWording(candidate, rank === 0, above !== null && isAddress(above))],
    [isAboveAddress(lines, candidate), 1.5],
    [
      isAboveStreet &&
        !hasLegalForm &&
        !letterhead.isAddressed &&
        (candidate.hasBusinessType || isLarge),
      0.75,
    ],
    [isRegistered && !hasLegalForm, 1.5],
    [candidate.isOperator && rank > 0, -OPERATOR_PENALTY],
    [isLarge, cell.segment.height > medianHeight * 1.9 ? 1.5 : 0.75],
    [matchesDomain, 2.5],
    [isRepeated, 1],
    [isTown, -2],
    [!isInHeader && hasDetails && letterhead.isAddressed, 2],
    [
      line.cells.length > 2 &&
        !hasLegalForm &&
        !isSenderLine &&
        !isLarge &&
        !(hasDetails && letterhead.isAddressed),
      -1.5,
    ],
    [hasConcept(line.terms, 'bank') && /bank|kasse|banque|banc[ao]/i.test(candidate.value), -4],
    [/powered by|formerly|previously/i.test(line.text + (above?.span.text ?? '')), -3],
    [getOcrConfidence(location) < CLEAR_OCR_CONFIDENCE, -1],
  ]);
  const isSigned =
    line.index === 0 &&
    key.length >= 4 &&
    lineKeys.slice(1).slice(-SIGNATURE_LINE_COUNT).includes(key);
  const isSeller =
    isUnderSellerHeading ||
    isSigned ||
    isSenderLine ||
    isIntroduced ||
    matchesDomain ||
    isLarge ||
    hasDetails;
  return {
    ...candidate,
    key,
    score,
    isSeller,
    matchesDomain,
    isRegistered,
    isCorroborated: matchesDomain || isRepeated,
  };
}

/** False for a slogan or what OCR makes of a logo, which take no rank from the real name. */
function isWellFormed({value, location}: NameCandidate): boolean {
  const isLegible =
    getOcrConfidence(location) >= CLEAR_OCR_CONFIDENCE || /^\p{Lu}.{5}/u.test(value);
  return isLegible && countSentenceWords(value) === 0;
}

/** True for the offers and survey invitations that tills print far above the name and address. */
function isPreamble(
  {addressIndex, isAddressed, medianHeight}: Letterhead,
  {location, cell, hasLegalForm}: NameCandidate,
): boolean {
  return (
    !isAddressed &&
    !hasLegalForm &&
    location.line.cells.length === 1 &&
    addressIndex - location.line.index > MAX_ADDRESS_DISTANCE &&
    !isLargeType(cell, medianHeight)
  );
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
  const isAnyAboveAddress = candidates.some(
    name => !isPreamble(letterhead, name) && name.lastLineIndex < letterhead.addressIndex,
  );
  const rankedNames = candidates.filter(
    name => !isAnyAboveAddress || !isPreamble(letterhead, name),
  );
  const names = candidates
    .map(candidate => {
      const index = rankedNames.indexOf(candidate);
      const rank = index < 0 ? Infinity : rankedNames.slice(0, index).filter(isWellFormed).length;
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
