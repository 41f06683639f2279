import type {DateString} from '../../../domain/documentFields.ts';
import {CONFIDENCE_THRESHOLD} from '../../../domain/flags.ts';
import type {DateOrder, DateToken, FieldReading, TokenizedDocument} from '../text/model.ts';
import {DECISIVE_COUNTRY_SCORE, type CountryScore} from './country.ts';

export interface DateContext {
  /** Evidence for each order. */
  orderScores: Record<DateOrder, number>;
  today: DateString;
}

export interface ResolvedDate {
  date: DateString;
  isAmbiguous: boolean;
  otherDates: DateString[];
}

const MONTH_FIRST_REGIONS = ['US', 'USD', 'PH', 'PHP'];
const YEAR_FIRST_REGIONS = [
  'JP',
  'JPY',
  'CN',
  'CNY',
  'KR',
  'KRW',
  'TW',
  'TWD',
  'SE',
  'SEK',
  'HU',
  'HUF',
];
/** Canadian documents use all three orders. */
const MIXED_ORDER_REGIONS = ['CA', 'CAD'];
const DECISIVE_MARGIN = 1;
const MAX_AGE_YEARS = 25;

export function addDays(date: DateString, dayCount: number): DateString {
  const instant = new Date(`${date}T00:00:00Z`);
  instant.setUTCDate(instant.getUTCDate() + dayCount);
  return instant.toISOString().slice(0, 10);
}

/** True for a date of issue. One day of tolerance covers time zones. */
export function isPlausibleIssueDate(date: DateString, today: DateString): boolean {
  return date <= addDays(today, 1) && date >= addDays(today, -365 * MAX_AGE_YEARS);
}

/** `region` is a country or currency code. */
function getRegionOrder(region: string | null | undefined): DateOrder | null {
  if (!region || MIXED_ORDER_REGIONS.includes(region)) {
    return null;
  }
  if (YEAR_FIRST_REGIONS.includes(region)) {
    return 'ymd';
  }
  return MONTH_FIRST_REGIONS.includes(region) ? 'mdy' : 'dmy';
}

/** Weighs the document's other dates, its country, its language and its currency, in that order. */
export function createDateContext(
  {lines, language}: TokenizedDocument,
  countries: CountryScore[],
  currencyReading: FieldReading | null,
  today: DateString,
): DateContext {
  const isCurrencyKnown = (currencyReading?.confidence ?? 0) >= CONFIDENCE_THRESHOLD;
  const currency = isCurrencyKnown ? currencyReading?.value : null;
  const orderScores = {dmy: 0, mdy: 0, ymd: -DECISIVE_MARGIN};
  function addEvidence(order: DateOrder | null | undefined, weight: number): void {
    if (order) {
      orderScores[order] += weight;
    }
  }
  const tokens = lines.flatMap(line => line.dates);
  const fixedDates = new Set(
    tokens.flatMap(({readings}) => readings.filter(({order}) => !order).map(({date}) => date)),
  );
  const provenOrders = tokens.flatMap(({readings}) => {
    const plausible = readings.filter(({order}) => order === 'dmy' || order === 'mdy');
    const matching =
      plausible.length > 1 ? plausible.filter(({date}) => fixedDates.has(date)) : plausible;
    return matching.length === 1 ? matching.map(({order}) => order) : [];
  });
  new Set(provenOrders).forEach(order => addEvidence(order, 6));

  const [leader] = countries;
  const leaderOrder = getRegionOrder(leader?.country.code);
  const rival = countries.find(({country}) => getRegionOrder(country.code) !== leaderOrder);
  if (leader && leader.score >= DECISIVE_COUNTRY_SCORE && leader.score - (rival?.score ?? 0) >= 1) {
    // A seller that bills in a currency with another convention may follow either.
    addEvidence(leaderOrder, getRegionOrder(currency) === leaderOrder ? 3 : 1.5);
  }
  addEvidence(language === 'en' || language === 'other' ? null : 'dmy', 2);
  addEvidence(getRegionOrder(currency), 1);
  return {orderScores, today};
}

/** Chooses one reading of `token`. Readings that fail `isPlausible` lose to those that pass. */
export function resolveDate(
  token: DateToken,
  {orderScores}: DateContext,
  isPlausible: (date: DateString) => boolean,
): ResolvedDate {
  const plausibleReadings = token.readings.filter(({date}) => isPlausible(date));
  const scored = (plausibleReadings.length > 0 ? plausibleReadings : token.readings)
    .map(({date, order}) => ({
      date,
      score:
        (order ? orderScores[order] : 0) + (order === 'dmy' && token.separator === '.' ? 1.5 : 0),
    }))
    .sort((left, right) => right.score - left.score);
  const [{date, score} = {date: '', score: 0}] = scored;
  const others = scored.filter(reading => reading.date !== date);
  return {
    date,
    isAmbiguous: others.some(reading => score - reading.score < DECISIVE_MARGIN),
    otherDates: others.map(reading => reading.date),
  };
}
