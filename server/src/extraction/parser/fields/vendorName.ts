import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {countLetters, getOcrConfidence} from '../text/lineQueries.ts';
import type {FieldReading, Line} from '../text/model.ts';
import {
  areKeysRelated,
  readLetterhead,
  type DomainName,
  type Letterhead,
} from '../vendor/letterhead.ts';
import {countDistinctiveLetters, joinMultiRowNames} from '../vendor/multiRowNames.ts';
import {findNameCandidates, type NameCandidate} from '../vendor/nameCandidates.ts';
import {CREDIBLE_NAME_SCORE, scoreNames, type ScoredName} from '../vendor/nameScores.ts';
import type {BuyerCells} from './buyerBlocks.ts';
import {isStreetAbovePostalCode} from '../vendor/addresses.ts';

const HEAD_LINE_COUNT = 80;
const FOOTER_LINE_COUNT = 40;
const MAX_CANDIDATE_COUNT = 200;
const MIN_LEGIBLE_OCR_CONFIDENCE = 0.8;
const MIN_MARGIN = 1.25;

function findCandidates(lines: Line[], buyerCells: BuyerCells): NameCandidate[] {
  const firstPageEnd = lines.findLastIndex(line => line.pageNumber === lines[0]?.pageNumber);
  const isInFooter = (index: number, endIndex: number): boolean =>
    index <= endIndex && index > endIndex - FOOTER_LINE_COUNT;
  const candidates = joinMultiRowNames(
    lines
      .filter(
        ({index}) =>
          index < HEAD_LINE_COUNT ||
          isInFooter(index, firstPageEnd) ||
          isInFooter(index, lines.length),
      )
      .flatMap(findNameCandidates)
      .filter(
        ({value, lastLineIndex, hasLegalForm}) =>
          hasLegalForm || !isStreetAbovePostalCode(value, lines[lastLineIndex + 1]),
      )
      .filter(({location}) => getOcrConfidence(location) >= MIN_LEGIBLE_OCR_CONFIDENCE),
  );
  const buyerNames = getValues(
    candidates.filter(({cell, hasLegalForm}) => hasLegalForm && buyerCells.has(cell)),
  );
  return candidates
    .filter(({cell, value}) => !buyerCells.has(cell) && !buyerNames.includes(value))
    .filter(({hasLegalForm}, index) => hasLegalForm || index < MAX_CANDIDATE_COUNT / 2)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** True when nothing but its position marks `name`, which a slogan or a branch could have too. */
function isKnownByPositionOnly(name: ScoredName): boolean {
  return (
    !name.hasLegalForm &&
    !name.hasBusinessType &&
    !name.isCorroborated &&
    !name.isIntroduced &&
    name.score < 7
  );
}

function hasUnreadLogo({lines}: Letterhead, {location}: ScoredName): boolean {
  return lines
    .slice(0, location.line.index)
    .some(line =>
      line.cells.some(({text, segment}) => segment.confidence < 0.9 && countLetters(text) >= 3),
    );
}

/** True for the row under a name that describes the business: "Japanese Restaurant". */
function isTagline(other: ScoredName, best: ScoredName): boolean {
  return (
    other.location.line.index === best.lastLineIndex + 1 &&
    !other.hasLegalForm &&
    !other.isCorroborated &&
    other.cell.segment.height <= best.cell.segment.height * 1.1
  );
}

/** A franchise prints its brand and its operator. Either can be the name that the user expects. */
function isBrandAndCompany(
  {endIndex, isAddressed}: Letterhead,
  best: ScoredName,
  other: ScoredName,
): boolean {
  const [brand, company] = best.hasLegalForm ? [other, best] : [best, other];
  const companyIndex = company.location.line.index;
  // An invoice names its company in the footer too, while a receipt's footer may name anyone.
  const isSellersCompany = isAddressed
    ? company.isSeller
    : companyIndex < endIndex && brand.location.line.index < companyIndex;
  return (
    isSellersCompany &&
    !(isAddressed && company === best) &&
    company.hasLegalForm &&
    !brand.hasLegalForm &&
    !brand.isSenderLine &&
    brand.score >= CREDIBLE_NAME_SCORE - 0.75 &&
    company.score >= CREDIBLE_NAME_SCORE - 0.5
  );
}

/** One wrong letter changes a short name more than a long one. */
function getMinOcrConfidence({value}: ScoredName): number {
  const letterCount = countLetters(value);
  if (letterCount <= 8) {
    return 0.95;
  }
  return letterCount <= 14 ? 0.92 : 0.91;
}

function isCertain(letterhead: Letterhead, best: ScoredName, others: ScoredName[]): boolean {
  const {isAddressed, hasBuyerHeading, domainNames} = letterhead;
  const rivals = others.filter(
    other =>
      !areKeysRelated(other.key, best.key) &&
      !isTagline(other, best) &&
      !(best.matchesDomain && isKnownByPositionOnly(other)),
  );
  const isLegible =
    (best.isCorroborated && !/^\p{Ll}/u.test(best.value)) ||
    getOcrConfidence(best.location) >= getMinOcrConfidence(best);
  const mayBeBuyer =
    isAddressed &&
    !best.isSeller &&
    (domainNames.length > 0 || (best.location.line.index > 1 && !hasBuyerHeading));
  const mayBeSlogan =
    isKnownByPositionOnly(best) && (hasUnreadLogo(letterhead, best) || domainNames.length > 0);
  const isDistinctive =
    countDistinctiveLetters(best) > 3 ||
    best.hasLegalForm ||
    best.isCorroborated ||
    (best.score >= CREDIBLE_NAME_SCORE + 0.5 && countDistinctiveLetters(best) > 1);
  return (
    isLegible &&
    isDistinctive &&
    !mayBeBuyer &&
    !mayBeSlogan &&
    best.score >= CREDIBLE_NAME_SCORE &&
    rivals.every(
      rival =>
        best.score - rival.score >= MIN_MARGIN && !isBrandAndCompany(letterhead, best, rival),
    )
  );
}

function formatDomainName({name}: DomainName): string {
  return name.replace(/-/g, ' ').replace(/\b\w/g, letter => letter.toUpperCase());
}

/** Reads the seller's name from the letterhead, a "From" block, the footer or a web address. */
export function readVendorName(lines: Line[], buyerCells: BuyerCells): FieldReading | null {
  const letterhead = readLetterhead(lines, buyerCells);
  const [best, ...others] = rankCandidates(
    scoreNames(letterhead, findCandidates(lines, buyerCells)),
  );
  const [domain] = letterhead.domainNames;
  const otherValues = getValues(others.filter(({score}) => score >= 1));
  const isLogoOnly =
    !best || (isKnownByPositionOnly(best) && (best.score < 3 || hasUnreadLogo(letterhead, best)));
  if (domain && isLogoOnly) {
    const reading = {value: formatDomainName(domain), location: domain.location};
    return createReading(reading, 0.45, [...(best ? [best.value] : []), ...otherValues]);
  }
  if (!best) {
    return null;
  }
  const confidence = isCertain(letterhead, best, others)
    ? Math.min(0.97, 0.74 + best.score * 0.025)
    : Math.min(0.75, Math.max(0.1, 0.35 + best.score * 0.06));
  const domainValues = domain && !best.isCorroborated ? [formatDomainName(domain)] : [];
  return createReading(best, Math.round(confidence * 100) / 100, [
    ...otherValues.slice(0, 2),
    ...domainValues,
  ]);
}
