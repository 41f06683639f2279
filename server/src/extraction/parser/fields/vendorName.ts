import {getVendorKey, splitWords} from '../../../domain/text.ts';
import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {
  findLabels,
  findStackedCell,
  getOcrConfidence,
  getOverlap,
  hasConcept,
} from '../text/lineQueries.ts';
import type {FieldReading, Line} from '../text/model.ts';
import {getPartyBlock, isPartyHeading, type BuyerCells} from './buyerBlocks.ts';
import {
  findNameCandidates,
  isAddress,
  isContact,
  isNameEnding,
  type NameCandidate,
} from './vendorCandidates.ts';

interface VendorContext {
  lines: Line[];
  /** Lines before this index form the letterhead. */
  headerEnd: number;
  medianHeight: number;
  /** Each line's letters and digits. */
  lineKeys: string[];
  domainNames: string[];
}

interface ScoredName extends NameCandidate {
  key: string;
  score: number;
  isCorroborated: boolean;
}

const MAX_HEADER_LINE_COUNT = 22;
const FOOTER_LINE_COUNT = 40;
const RANK_SCORES = [3, 1.25, 0.5];
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const MIN_CERTAIN_CONFIDENCE = 0.93;
const MIN_SCORE = 4;
const MIN_MARGIN = 1.25;
const DOMAIN_NAME =
  /(?:@|www\. ?|\/\/)(?:[a-z\d-]{1,30}\.)?([a-z\d-]{3,40}) ?\.(?!uk|au|my|nz|sg)[a-z]{2}|(?<![\w.@-])([a-z\d-]{4,40})\.(?:com|de|fr|nl|es|it|co)\b/gi;
const GENERIC_DOMAINS = /^(?:gmail|yahoo|hotmail|outlook|facebook|instagram|twitter|com|www)$/;

function getKey(text: string): string {
  return splitWords(text).join('').replace(/[1l]/g, 'i').replace(/0/g, 'o');
}

function areRelated(left: string, right: string): boolean {
  return (
    Math.min(left.length, right.length) >= 3 &&
    (left.includes(right) ||
      right.includes(left) ||
      (left.length >= 6 && left.slice(0, 6) === right.slice(0, 6)))
  );
}

function createContext(lines: Line[]): VendorContext {
  const heights = lines
    .flatMap(line => line.cells.map(cell => cell.segment.height))
    .sort((left, right) => left - right);
  const firstBodyLine = lines.find(
    line =>
      line.index > 2 &&
      ((line.amounts.length > 0 && line.isOcr && line.cells.length > 1) ||
        (hasConcept(line.terms, 'description') &&
          hasConcept(line.terms, 'quantity', 'amount', 'unitPrice'))),
  );
  return {
    lines,
    headerEnd: Math.min(firstBodyLine?.index ?? Infinity, MAX_HEADER_LINE_COUNT),
    medianHeight: heights[Math.floor(heights.length / 2)] ?? 0,
    lineKeys: lines.map(line => (/@|www\.|https?:/i.test(line.text) ? '' : getKey(line.text))),
    domainNames: lines
      .flatMap(line =>
        [...line.text.matchAll(DOMAIN_NAME)].map(match =>
          (match[1] ?? match[2] ?? '').toLowerCase(),
        ),
      )
      .filter(name => !GENERIC_DOMAINS.test(name))
      .map(getKey),
  };
}

/** Joins a name that continues on the next row. */
function joinNameEndings(candidates: NameCandidate[]): NameCandidate[] {
  const joined: NameCandidate[] = [];
  for (const candidate of candidates) {
    const previous = joined.at(-1);
    const isBelow =
      previous?.location.line.index === candidate.location.line.index - 1 &&
      getOverlap(previous.cell.segment, candidate.cell.segment) > 0;
    const isContinued = /(?:&|\band|\bof|^the)$/i.test(previous?.cell.text ?? '');
    if (previous && isBelow && !previous.hasLegalForm && (isNameEnding(candidate) || isContinued)) {
      joined[joined.length - 1] = {
        ...previous,
        value: `${previous.value}${/^&/.test(candidate.cell.text) || /&$/.test(previous.cell.text) ? ' & ' : ' '}${candidate.value}`,
        hasLegalForm: candidate.hasLegalForm,
        hasBusinessType: previous.hasBusinessType || candidate.hasBusinessType,
      };
    } else if (!isNameEnding(candidate)) {
      joined.push(candidate);
    }
  }
  return joined;
}

/** True when an address, phone or registration number follows within three rows of the column. */
function isAboveAddress(lines: Line[], {location, cell}: NameCandidate): boolean {
  return lines
    .slice(location.line.index + 1, location.line.index + 4)
    .some(
      line =>
        line.dates.length === 0 &&
        line.cells.some(
          span =>
            (getOverlap(span.segment, cell.segment) > 0 || line.cells.length === 1) &&
            (isAddress({line, span}) || isContact({line, span})),
        ),
    );
}

function scoreCandidate(
  context: VendorContext,
  candidate: NameCandidate,
  rank: number,
  isUnderSellerHeading: boolean,
): ScoredName {
  const {lines, lineKeys, domainNames, medianHeight, headerEnd} = context;
  const {line} = candidate.location;
  const key = getKey(getVendorKey(candidate.value) ?? '');
  const isInHeader = line.index < headerEnd;
  const matchesDomain = domainNames.some(name => areRelated(name, key));
  const isRepeated =
    key.length >= 4 && lineKeys.some((other, index) => index !== line.index && other.includes(key));
  const above = findStackedCell(lines, candidate.location, -1);
  const isBelowAddress = above !== null && isAddress(above) && !candidate.hasLegalForm;
  const features: [boolean, number][] = [
    [isUnderSellerHeading, 7],
    [candidate.isSenderLine, 3],
    [candidate.isIntroduced, isInHeader ? 2 : 3],
    [candidate.hasLegalForm, isInHeader ? 3.5 : 2],
    [candidate.hasBusinessType && !candidate.hasLegalForm, 1],
    [isAboveAddress(lines, candidate), 1.5],
    [isInHeader && candidate.cell.segment.height > medianHeight * 1.3, 0.75],
    [matchesDomain, 2.5],
    [isRepeated, 1],
    [isBelowAddress, -1],
    [key.length < 4 && !candidate.hasLegalForm, -1],
    [/^\p{Ll}/u.test(candidate.value) && !matchesDomain && !candidate.hasLegalForm, -1],
    [candidate.value.split(' ').length > 5 && !candidate.hasLegalForm, -1],
    [hasConcept(line.terms, 'bank') && /bank|kasse|banque|banc[ao]/i.test(candidate.value), -4],
    [/powered by|formerly|previously/i.test(line.text + (above?.span.text ?? '')), -3],
    [getOcrConfidence(candidate.location) < 0.9, -1],
  ];
  const score = features.reduce(
    (sum, [isPresent, weight]) => sum + (isPresent ? weight : 0),
    isInHeader ? (RANK_SCORES[rank] ?? 0) : 0,
  );
  return {...candidate, key, score, isCorroborated: matchesDomain || isRepeated};
}

function findSellerCandidates(
  lines: Line[],
  candidates: NameCandidate[],
): Set<NameCandidate | undefined> {
  return new Set(
    findLabels(lines, 'seller')
      .filter(isPartyHeading)
      .slice(0, 3)
      .map(heading => {
        const cells = getPartyBlock(lines, heading).map(({span}) => span);
        // On a ticket, "From" names a place.
        const isAmbiguousHeading =
          heading.span.length <= 4 && !lines.some(line => hasConcept(line.terms, 'invoice'));
        return candidates.find(
          ({cell, hasLegalForm}) => cells.includes(cell) && (hasLegalForm || !isAmbiguousHeading),
        );
      }),
  );
}

/** Reads the seller's name from the letterhead, a "From" block or the footer. */
export function readVendorName(lines: Line[], buyerCells: BuyerCells): FieldReading | null {
  const context = createContext(lines);
  const firstPageEnd = lines.findLastIndex(line => line.pageNumber === lines[0]?.pageNumber);
  const searchedLines = lines.filter(
    ({index}) =>
      index < FOOTER_LINE_COUNT * 2 ||
      (index <= firstPageEnd && index > firstPageEnd - FOOTER_LINE_COUNT) ||
      index >= lines.length - FOOTER_LINE_COUNT,
  );
  const allCandidates = joinNameEndings(
    searchedLines
      .flatMap(findNameCandidates)
      .filter(({location}) => getOcrConfidence(location) >= MIN_LEGIBLE_CONFIDENCE),
  );
  const buyerNames = getValues(
    allCandidates.filter(({cell, hasLegalForm}) => hasLegalForm && buyerCells.has(cell)),
  );
  const candidates = allCandidates.filter(
    ({cell, value}) => !buyerCells.has(cell) && !buyerNames.includes(value),
  );
  const sellerCandidates = findSellerCandidates(lines, candidates);
  const ranked = rankCandidates(
    candidates
      .map((candidate, rank) =>
        scoreCandidate(context, candidate, rank, sellerCandidates.has(candidate)),
      )
      .filter(
        ({location, hasLegalForm, isIntroduced, score}) =>
          location.line.index < context.headerEnd || hasLegalForm || isIntroduced || score >= 2.5,
      ),
  );
  const [best] = ranked;
  if (!best) {
    return null;
  }
  const rival = ranked.find(({key}) => !areRelated(key, best.key));
  const isLegible =
    best.isCorroborated || getOcrConfidence(best.location) >= MIN_CERTAIN_CONFIDENCE;
  const isClear = best.score >= MIN_SCORE && best.score - (rival?.score ?? 0) >= MIN_MARGIN;
  const confidence =
    isClear && isLegible
      ? Math.min(0.97, 0.74 + best.score * 0.025)
      : Math.min(0.75, 0.35 + best.score * 0.06);
  return createReading(
    best,
    Math.round(Math.max(0.1, confidence) * 100) / 100,
    getValues(ranked.filter(({score}) => score >= 1)),
  );
}
