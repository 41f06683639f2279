import {getVendorKey, splitWords} from '../../../domain/text.ts';
import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {
  countLetters,
  findLabels,
  findStackedCell,
  getOcrConfidence,
  getOverlap,
  getTermsIn,
  hasConcept,
} from '../text/lineQueries.ts';
import type {FieldReading, Line, TextLocation} from '../text/model.ts';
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
  /** True for a full-page invoice, which names its buyer too. */
  isAddressed: boolean;
  hasBuyerHeading: boolean;
}

interface ScoredName extends NameCandidate {
  key: string;
  score: number;
  isCorroborated: boolean;
  /** True when more than its position shows that the name is the seller's, not the buyer's. */
  isSeller: boolean;
}

const MAX_HEADER_LINE_COUNT = 22;
const MAX_LETTERHEAD_LINE_COUNT = 8;
const UNLABELLED_BUYER_PENALTY = 4;
/** In fractions of the page width. The glyphs of a till receipt are larger. */
const MAX_FULL_PAGE_GLYPH_HEIGHT = 0.029;
const FOOTER_LINE_COUNT = 40;
const RANK_SCORES = [3, 1.25, 0.5];
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const MIN_CERTAIN_CONFIDENCE = 0.92;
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

function createContext(lines: Line[], buyerCells: BuyerCells): VendorContext {
  const heights = lines
    .flatMap(line => line.cells.map(cell => cell.segment.height))
    .sort((left, right) => left - right);
  const medianHeight = heights[Math.floor(heights.length / 2)] ?? 0;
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
    medianHeight,
    hasBuyerHeading: buyerCells.size > 0,
    isAddressed:
      medianHeight < MAX_FULL_PAGE_GLYPH_HEIGHT &&
      lines.some(line => hasConcept(line.terms, 'invoice', 'creditNote', 'invoiceDate')),
    lineKeys: lines.map(line =>
      /@|www\.|https?:/i.test(line.text) || line.amounts.length > 0 ? '' : getKey(line.text),
    ),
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

/** True for the first row of a name set in two rows of the same type: "The" or one word. */
function isContinuedBy(first: NameCandidate, second: NameCandidate): boolean {
  const [upper, lower] = [first.cell.segment, second.cell.segment];
  const isSameType =
    Math.abs(upper.height - lower.height) < upper.height * 0.25 &&
    isUpperCase(first.value) === isUpperCase(second.value);
  const isShort =
    /^(?:the )?\S+$/i.test(first.value) &&
    second.value.split(' ').length <= (second.hasBusinessType ? 2 : 1);
  return (
    /(?:&|\band|\bof|^the)$/i.test(first.cell.text) ||
    (first.location.line.isOcr &&
      isSameType &&
      isShort &&
      !second.hasLegalForm &&
      !areRelated(getKey(first.value), getKey(second.value)))
  );
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}

/** Joins a name that continues on the next row. */
function joinNameEndings(candidates: NameCandidate[]): NameCandidate[] {
  const joined: NameCandidate[] = [];
  for (const candidate of candidates) {
    const previous = joined.at(-1);
    const isBelow =
      previous?.lastLineIndex === candidate.location.line.index - 1 &&
      getOverlap(previous.cell.segment, candidate.cell.segment) > 0;
    const isContinued = previous !== undefined && isContinuedBy(previous, candidate);
    if (previous && isBelow && !previous.hasLegalForm && (isNameEnding(candidate) || isContinued)) {
      joined[joined.length - 1] = {
        ...previous,
        lastLineIndex: candidate.location.line.index,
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
function isAboveAddress(lines: Line[], {lastLineIndex, cell}: NameCandidate): boolean {
  return lines
    .slice(lastLineIndex + 1, lastLineIndex + 4)
    .some(
      line =>
        line.dates.length === 0 &&
        line.cells.some(
          span =>
            (getOverlap(span.segment, cell.segment) > 0 || line.cells.length === 1) &&
            (isAddress({line, span}) ||
              isContact({line, span}) ||
              hasConcept(getTermsIn(line, span), 'street')),
        ),
    );
}

/** True when the name's block has what only a seller prints: a phone, tax or bank number. */
function hasSellerDetails(
  {lines, headerEnd}: VendorContext,
  {location, cell}: NameCandidate,
): boolean {
  const isDetail = (other: TextLocation): boolean =>
    hasConcept(getTermsIn(other.line, other.span), 'contact', 'vatId', 'taxNumber', 'bank') ||
    (isContact(other) &&
      !hasConcept(other.line.terms, 'invoice', 'customer', 'order') &&
      other.line.dates.length === 0);
  const {line, span} = location;
  if (line.index >= headerEnd) {
    const nearLines = lines.slice(Math.max(0, line.index - 1), line.index + 4);
    return nearLines.some(other =>
      other.cells.some(otherCell => isDetail({line: other, span: otherCell})),
    );
  }
  let current: TextLocation | null = {line, span: cell};
  for (let lineCount = 0; current && lineCount < MAX_LETTERHEAD_LINE_COUNT; lineCount++) {
    if (isDetail(lineCount === 0 ? {line, span: {start: span.end, end: cell.end}} : current)) {
      return true;
    }
    current = findStackedCell(lines, current, 1);
  }
  return false;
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
    key.length >= 4 &&
    lineKeys.some(
      (other, index) =>
        (index < line.index || index > candidate.lastLineIndex) && other.includes(key),
    );
  const above = findStackedCell(lines, candidate.location, -1);
  const isBelowAddress = above !== null && isAddress(above) && !candidate.hasLegalForm;
  const hasDetails = hasSellerDetails(context, candidate);
  const isLarge = isInHeader && candidate.cell.segment.height > medianHeight * 1.3;
  const features: [boolean, number][] = [
    [isUnderSellerHeading, 7],
    [candidate.isSenderLine, 3],
    [candidate.isIntroduced, isInHeader ? 2 : 3],
    [candidate.hasLegalForm, isInHeader ? 3.5 : 2],
    [candidate.hasBusinessType && !candidate.hasLegalForm, 1],
    [isAboveAddress(lines, candidate), 1.5],
    [isLarge, candidate.cell.segment.height > medianHeight * 1.9 ? 1.5 : 0.75],
    [line.index === 0, 0.25],
    [line.cells.length > 2 && !candidate.hasLegalForm && !candidate.isSenderLine && !isLarge, -1.5],
    [/ \p{Ll}.*[.!]$/u.test(candidate.cell.text) && !candidate.hasLegalForm, -1.5],
    [matchesDomain, 2.5],
    [isRepeated, 1],
    [!isInHeader && hasDetails && context.isAddressed, 2],
    [isBelowAddress, -2],
    [
      hasConcept(getTermsIn(line, candidate.location.span), 'street') &&
        rank > 0 &&
        !candidate.hasLegalForm,
      -1.5,
    ],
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
  const isSeller =
    isUnderSellerHeading ||
    candidate.isSenderLine ||
    candidate.isIntroduced ||
    matchesDomain ||
    isLarge ||
    hasDetails;
  return {...candidate, key, score, isSeller, isCorroborated: matchesDomain || isRepeated};
}

/** False for what OCR makes of a logo or a stain. */
function isWellFormed({value, location}: NameCandidate): boolean {
  return getOcrConfidence(location) >= 0.9 || /^\p{Lu}.{5}/u.test(value);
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
        const inBlock = candidates.filter(({cell}) => cells.includes(cell));
        return (
          inBlock.slice(0, 2).find(({hasLegalForm}) => hasLegalForm) ??
          (isAmbiguousHeading ? undefined : inBlock[0])
        );
      }),
  );
}

/** An invoice's address block often has no heading. It is the buyer's if another is the seller's. */
function isUnlabelledBuyer(
  {isAddressed}: VendorContext,
  name: ScoredName,
  names: ScoredName[],
): boolean {
  const sellers = names.filter(
    other => other.isSeller && (other.hasLegalForm || other.score >= MIN_SCORE),
  );
  return (
    sellers.length > 0 &&
    !name.isSeller &&
    !sellers.some(seller => areRelated(seller.key, name.key)) &&
    (isAddressed || sellers.some(seller => seller.lastLineIndex < name.location.line.index - 2))
  );
}

/** True when the document suggests that the business goes by another name than `best`. */
function hasOtherName(
  {lines, headerEnd, domainNames, isAddressed, hasBuyerHeading}: VendorContext,
  best: ScoredName,
  ranked: ScoredName[],
): boolean {
  const {line} = best.location;
  const isBrandBesideCompany =
    line.isOcr &&
    !isAddressed &&
    ranked.some(
      other =>
        other.hasLegalForm !== best.hasLegalForm &&
        other.score >= MIN_SCORE &&
        other.location.line.index < headerEnd &&
        Math.abs(other.location.line.index - line.index) <= 3 &&
        !areRelated(other.key, best.key),
    );
  const hasUnreadLogo = lines
    .slice(0, line.index)
    .some(above =>
      above.cells.some(({text, segment}) => segment.confidence < 0.9 && countLetters(text) >= 3),
    );
  const isOnlyFirst =
    !best.hasLegalForm &&
    !best.hasBusinessType &&
    !best.isCorroborated &&
    !best.isIntroduced &&
    best.score < 7;
  const isPossibleBuyer =
    isAddressed &&
    !best.isSeller &&
    (domainNames.length > 0 || (line.index > 1 && !hasBuyerHeading));
  return (
    isBrandBesideCompany ||
    isPossibleBuyer ||
    (isOnlyFirst && (hasUnreadLogo || domainNames.length > 0))
  );
}

/** Reads the seller's name from the letterhead, a "From" block or the footer. */
export function readVendorName(lines: Line[], buyerCells: BuyerCells): FieldReading | null {
  const context = createContext(lines, buyerCells);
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
  const scored = candidates
    .map((candidate, index) =>
      scoreCandidate(
        context,
        candidate,
        candidates.slice(0, index).filter(isWellFormed).length,
        sellerCandidates.has(candidate),
      ),
    )
    .filter(
      ({location, hasLegalForm, isIntroduced, score}) =>
        location.line.index < context.headerEnd || hasLegalForm || isIntroduced || score >= 2.5,
    );
  const ranked = rankCandidates(
    scored.map(name => ({
      ...name,
      score: name.score - (isUnlabelledBuyer(context, name, scored) ? UNLABELLED_BUYER_PENALTY : 0),
    })),
  );
  const [best] = ranked;
  if (!best) {
    return null;
  }
  const rival = ranked.find(({key}) => !areRelated(key, best.key));
  const isLegible =
    (best.isCorroborated && !/^\p{Ll}/u.test(best.value)) ||
    getOcrConfidence(best.location) >= MIN_CERTAIN_CONFIDENCE;
  const isClear =
    best.score >= MIN_SCORE &&
    best.score - (rival?.score ?? 0) >= MIN_MARGIN &&
    !hasOtherName(context, best, ranked);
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
