import {countLetters, getOcrConfidence} from '../text/lineQueries.ts';
import {areKeysRelated, areKeysSimilar, type Letterhead} from './letterhead.ts';
import {countDistinctiveLetters} from './multiRowNames.ts';
import {CREDIBLE_NAME_SCORE, type ScoredName} from './nameScores.ts';

const MIN_MARGIN = 1.25;
/** What the first name of a header scores above the second. */
const MAX_POSITION_MARGIN = 2;
const MIN_BRAND_OCR_CONFIDENCE = 0.85;

/** True when nothing but its position marks `name`, which a slogan or a branch could have too. */
export function isKnownByPositionOnly(name: ScoredName): boolean {
  return (
    !name.hasLegalForm &&
    !name.hasBusinessType &&
    !name.isCorroborated &&
    !name.isIntroduced &&
    !name.isRegistered &&
    name.score < 7
  );
}

export function hasUnreadLogo({lines}: Letterhead, {location, cell}: ScoredName): boolean {
  return lines
    .slice(0, location.line.index)
    .some(line =>
      line.cells.some(
        ({text, segment}) =>
          segment.confidence < 0.9 &&
          countLetters(text) >= 3 &&
          segment.height > cell.segment.height * 0.8,
      ),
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

/** True for the outlet or licensed brand that a receipt prints under the company that runs it. */
function isBranch({isAddressed}: Letterhead, other: ScoredName, best: ScoredName): boolean {
  return (
    !isAddressed &&
    best.hasLegalForm &&
    !other.hasLegalForm &&
    other.location.line.index > best.lastLineIndex
  );
}

/** True when a receipt's address starts right under `other`, and only position favours `best`. */
function isNearerToAddress(
  {isAddressed, addressIndex}: Letterhead,
  other: ScoredName,
  best: ScoredName,
): boolean {
  return (
    !isAddressed &&
    other.lastLineIndex === addressIndex - 1 &&
    best.score - other.score <= MAX_POSITION_MARGIN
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
    getOcrConfidence(brand.location) >= MIN_BRAND_OCR_CONFIDENCE &&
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

export function isNameCertain(
  letterhead: Letterhead,
  best: ScoredName,
  others: ScoredName[],
): boolean {
  const {isAddressed, hasBuyerHeading, domainNames} = letterhead;
  const rivals = others.filter(
    other =>
      !areKeysRelated(other.key, best.key) &&
      !areKeysSimilar(other.key, best.key) &&
      !other.isOperator &&
      !isTagline(other, best) &&
      !isBranch(letterhead, other, best) &&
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
    isKnownByPositionOnly(best) &&
    (hasUnreadLogo(letterhead, best) ||
      domainNames.length > 0 ||
      rivals.some(rival => rival.isIntroduced || isNearerToAddress(letterhead, rival, best)));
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
