import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {getOcrConfidence} from '../text/lineQueries.ts';
import type {FieldReading, Line} from '../text/model.ts';
import {isStreetAbovePostalCode} from '../vendor/addresses.ts';
import {areKeysSimilar, readLetterhead, type DomainName} from '../vendor/letterhead.ts';
import {joinMultiRowNames} from '../vendor/multiRowNames.ts';
import {findNameCandidates, type NameCandidate} from '../vendor/nameCandidates.ts';
import {hasUnreadLogo, isKnownByPositionOnly, isNameCertain} from '../vendor/nameCertainty.ts';
import {scoreNames, type ScoredName} from '../vendor/nameScores.ts';
import type {BuyerCells} from './buyerBlocks.ts';

const HEAD_LINE_COUNT = 80;
const FOOTER_LINE_COUNT = 40;
const MAX_CANDIDATE_COUNT = 200;
const MIN_LEGIBLE_OCR_CONFIDENCE = 0.8;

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

/** A logo is often misread. Prefers the same name in plain type, or as a web address spells it. */
function chooseSpelling(best: ScoredName, others: ScoredName[]): ScoredName {
  const isClearer = (other: ScoredName): boolean =>
    other.matchesDomain || getOcrConfidence(other.location) > getOcrConfidence(best.location);
  const repeat = others.find(
    other =>
      areKeysSimilar(other.key, best.key) &&
      other.key.length >= best.key.length - 1 &&
      isClearer(other),
  );
  return repeat && best.location.line.isOcr && !best.isCorroborated && !best.hasLegalForm
    ? {...repeat, score: best.score, isCorroborated: true}
    : best;
}

function formatDomainName({name}: DomainName): string {
  return name.replace(/-/g, ' ').replace(/\b\w/g, letter => letter.toUpperCase());
}

/** Reads the seller's name from the letterhead, a "From" block, the footer or a web address. */
export function readVendorName(lines: Line[], buyerCells: BuyerCells): FieldReading | null {
  const letterhead = readLetterhead(lines, buyerCells);
  const [leader, ...others] = rankCandidates(
    scoreNames(letterhead, findCandidates(lines, buyerCells)),
  );
  const best = leader && chooseSpelling(leader, others);
  const [domain] = letterhead.domainNames;
  const otherValues = getValues(others.filter(({score}) => score >= 1));
  const isLogoOnly =
    !best || (isKnownByPositionOnly(best) && (best.score < 3.5 || hasUnreadLogo(letterhead, best)));
  if (domain && isLogoOnly) {
    const reading = {value: formatDomainName(domain), location: domain.location};
    return createReading(reading, 0.45, [...(best ? [best.value] : []), ...otherValues]);
  }
  if (!best) {
    return null;
  }
  const confidence = isNameCertain(letterhead, best, others)
    ? Math.min(0.97, 0.74 + best.score * 0.025)
    : Math.min(0.75, Math.max(0.1, 0.35 + best.score * 0.06));
  const domainValues = domain && !best.isCorroborated ? [formatDomainName(domain)] : [];
  return createReading(best, Math.round(confidence * 100) / 100, [
    ...otherValues.slice(0, 2),
    ...domainValues,
  ]);
}
