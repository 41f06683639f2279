import {splitWords} from '../../../domain/text.ts';
import {getSpanText} from '../text/lineQueries.ts';
import type {Line, TokenizedDocument} from '../text/model.ts';
import {COUNTRIES, type Country} from '../vocabulary/countries.ts';
import {splitList} from '../vocabulary/vocabularies.ts';
import type {BuyerCells} from '../fields/buyerBlocks.ts';

export interface CountryScore {
  country: Country;
  score: number;
}

/** The score at which evidence for a country outweighs the workspace's currency. */
export const DECISIVE_COUNTRY_SCORE = 2;
const STRONG_SIGNAL = 3;
const PLACE_SIGNAL = 2;
const WEAK_SIGNAL = 1;
/** The buyer is usually in the seller's country, but not always. */
const BUYER_WEIGHT = 0.3;
/** Addresses and registrations are in the header and the footer. */
const EDGE_LINE_COUNT = 80;

const PROFILES = COUNTRIES.map(country => {
  const domain = country.code === 'GB' ? 'uk' : country.code.toLowerCase();
  return {
    country,
    places: splitList(country.places).map(name => ` ${splitWords(name).join(' ')} `),
    strongPatterns: [
      ...(country.patterns ?? []),
      new RegExp(`(?<![A-Za-z\\d])${country.code} ?\\d(?: ?\\d){7}`),
      ...(country.callingCode === '1'
        ? []
        : [new RegExp(`(?<![\\d+])\\+ ?\\(?${country.callingCode}[-. ()]{0,3}\\d[-. ()\\d]{6}`)]),
    ],
    domainPattern: new RegExp(`(?:www\\.|@|//)[\\w.-]{2,60}\\.${domain}(?![\\w.-])`, 'i'),
  };
});

function scoreSignals(profile: (typeof PROFILES)[number], texts: string[], words: string): number {
  const countMatches = (patterns: RegExp[] = []): number =>
    patterns.filter(pattern => texts.some(text => pattern.test(text))).length;
  const placeCount = profile.places.filter(name => words.includes(name)).length;
  return (
    STRONG_SIGNAL * countMatches(profile.strongPatterns) +
    PLACE_SIGNAL * (Math.min(2, placeCount) + countMatches([profile.domainPattern])) +
    WEAK_SIGNAL * countMatches(profile.country.weakPatterns)
  );
}

/** Rows with amounts are left out: "New York strip" names no place of business. */
function getPlaceWords(texts: string[]): string {
  const addressTexts = texts.filter(text => !/\d[.,]\d\d(?![\d.])/.test(text));
  return ` ${addressTexts.flatMap(splitWords).join(' ')} `;
}

function getPartyText(line: Line, isIncluded: (cell: Line['cells'][number]) => boolean): string {
  return line.cells
    .filter(isIncluded)
    .map(span => getSpanText({line, span}))
    .join('  ');
}

/** Scores the seller's possible countries, highest first. Countries without evidence are omitted. */
export function scoreCountries(
  {lines, language}: TokenizedDocument,
  buyerCells: BuyerCells,
): CountryScore[] {
  const edgeLines = lines.filter(
    ({index}) => index < EDGE_LINE_COUNT || index >= lines.length - EDGE_LINE_COUNT,
  );
  const sellerTexts = edgeLines.map(line => getPartyText(line, cell => !buyerCells.has(cell)));
  const buyerTexts = edgeLines
    .map(line => getPartyText(line, cell => buyerCells.has(cell)))
    .filter(text => text !== '');
  const sellerWords = getPlaceWords(sellerTexts);
  const buyerWords = getPlaceWords(buyerTexts);
  return PROFILES.map(profile => {
    const {country} = profile;
    const signalScore =
      scoreSignals(profile, sellerTexts, sellerWords) +
      BUYER_WEIGHT * scoreSignals(profile, buyerTexts, buyerWords);
    // Without another signal, each of these languages points to the euro area.
    const isLanguageEvidence =
      country.languages?.includes(language) && (country.currency === 'EUR' || signalScore > 0);
    return {country, score: signalScore + (isLanguageEvidence ? DECISIVE_COUNTRY_SCORE : 0)};
  })
    .filter(({score}) => score > 0)
    .sort((left, right) => right.score - left.score);
}
