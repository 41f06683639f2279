import {DECISIVE_COUNTRY_SCORE, type CountryScore} from '../locale/country.ts';
import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {findLabels, findValueLocations, getSpanText, hasConcept} from '../text/lineQueries.ts';
import type {FieldReading, Line, TextLocation} from '../text/model.ts';
import {CURRENCY_MARK_PATTERN, CURRENCY_MARKS} from '../vocabulary/currencies.ts';

interface MarkUsage {
  currencies: string[];
  weight: number;
  location: TextLocation;
}

export interface CurrencyContext {
  lines: Line[];
  countries: CountryScore[];
  baseCurrency: string | null;
  grossLocation: TextLocation | null;
}

const MARK_PATTERN = new RegExp(CURRENCY_MARK_PATTERN, 'g');
/** Marks that are words or abbreviations too, and count only beside a decimal amount. */
const WORD_LIKE_MARKS = /^(?:Fr|Kr|Rs|Rp|TRY|PEN|MAD|RON|COP|PHP|Php|SAR|ARS|CAD|Euros?|EUROS?)$/;
const MAX_DECLARATION_COUNT = 10;
const DECLARED_WEIGHT = 12;
const GROSS_ROW_WEIGHT = 6;
const MAX_REPEAT_WEIGHT = 5;
/** This many local symbols outweigh a foreign one that OCR read once beside the total. */
const MIN_CORRECTING_WEIGHT = 2;

function getMarkWeight({line, span}: TextLocation, grossLine: Line | undefined): number {
  const mark = getSpanText({line, span});
  const isBesideAmount = line.amounts.some(amount => amount.currencyMark === mark);
  if (line === grossLine) {
    return GROSS_ROW_WEIGHT;
  }
  if (WORD_LIKE_MARKS.test(mark)) {
    const isMoneyRow = line.amounts.some(amount => amount.fractionDigitCount === 2);
    return isBesideAmount && (isMoneyRow || hasConcept(line.terms, 'total')) ? 1 : 0;
  }
  return isBesideAmount || mark.length > 1 ? 1 : 0.25;
}

/** Sums the evidence for each set of currencies that a printed mark can denote. */
function findMarkUsages({lines, grossLocation}: CurrencyContext): MarkUsage[] {
  const declarations = findLabels(lines, 'currency')
    .filter(({line}) => !hasConcept(line.terms, 'tax'))
    .slice(0, MAX_DECLARATION_COUNT)
    .flatMap(label => findValueLocations(lines, label));
  const usages = new Map<string, MarkUsage & {repeatWeight: number; peakWeight: number}>();
  for (const line of lines) {
    for (const {0: mark, index: start} of line.text.matchAll(MARK_PATTERN)) {
      const currencies = CURRENCY_MARKS.get(mark) ?? [];
      const location = {line, span: {start, end: start + mark.length}};
      const isDeclared = declarations.some(
        ({line: other, span}) => other === line && start >= span.start && start < span.start + 5,
      );
      const weight = isDeclared ? DECLARED_WEIGHT : getMarkWeight(location, grossLocation?.line);
      const key = currencies.join();
      const usage = usages.get(key) ?? {
        currencies,
        location,
        weight,
        repeatWeight: 0,
        peakWeight: 0,
      };
      if (weight > usage.peakWeight) {
        usage.location = location;
        usage.peakWeight = weight;
      } else {
        usage.repeatWeight = Math.min(MAX_REPEAT_WEIGHT, usage.repeatWeight + weight);
      }
      usage.weight = usage.peakWeight + usage.repeatWeight;
      usages.set(key, usage);
    }
  }
  return [...usages.values()]
    .filter(usage => usage.weight >= 1)
    .sort((left, right) => right.weight - left.weight);
}

/** True for a receipt that adds an unnamed "Tax", which only United States receipts do as a rule. */
function hasUnnamedSalesTax(lines: Line[]): boolean {
  const taxNames = findLabels(lines, 'tax').map(getSpanText);
  return taxNames.length > 0 && taxNames.every(name => /tax|tx/i.test(name));
}

/** Chooses among `allowed` (any currency when null) by the seller's country, then the workspace. */
function inferCurrency(
  {lines, countries, baseCurrency}: CurrencyContext,
  allowed: string[] | null,
  location: TextLocation | null,
): FieldReading | null {
  const ranked = rankCandidates(
    countries.map(({country, score}) => ({value: country.currency, score})),
  ).filter(({value}) => allowed?.includes(value) ?? true);
  const [best, runnerUp] = ranked;
  const otherValues = [...getValues(ranked), ...(allowed ?? [])];
  const margin = (best?.score ?? 0) - (runnerUp?.score ?? 0);
  if (best && best.score >= DECISIVE_COUNTRY_SCORE && margin >= 1) {
    return createReading({value: best.value, location}, margin >= 2 ? 0.92 : 0.84, otherValues);
  }
  const leaders = getValues(ranked.filter(({score}) => score > (best?.score ?? 0) - 1));
  if (baseCurrency !== null && (allowed?.includes(baseCurrency) ?? true)) {
    const isContradicted = leaders.length > 0 && !leaders.includes(baseCurrency);
    return createReading(
      {value: baseCurrency, location},
      isContradicted ? 0.65 : 0.82,
      otherValues,
    );
  }
  const isTaxUnnamed = hasUnnamedSalesTax(lines);
  const value = best?.value ?? allowed?.[0] ?? (isTaxUnnamed ? 'USD' : undefined);
  if (value === undefined) {
    return null;
  }
  const isLikelyUs = value === 'USD' && isTaxUnnamed && (best !== undefined || allowed !== null);
  return createReading({value, location}, isLikelyUs ? 0.82 : 0.6, otherValues);
}

export function readCurrency(context: CurrencyContext): FieldReading | null {
  const [best, ...others] = findMarkUsages(context);
  if (!best) {
    return inferCurrency(context, null, null);
  }
  const [leader] = context.countries;
  // A misread symbol, or the total converted for tourists.
  const isStrayMark =
    best.weight <= 2 &&
    leader !== undefined &&
    leader.score > DECISIVE_COUNTRY_SCORE &&
    !best.currencies.includes(leader.country.currency);
  if (isStrayMark) {
    const inferred = inferCurrency(context, null, null);
    return inferred && createReading(inferred, 0.7, best.currencies);
  }
  // "$" with "USD" elsewhere on the page.
  const specific = [best, ...others].find(
    ({currencies}) => currencies.length === 1 && best.currencies.includes(currencies[0] ?? ''),
  );
  const value = specific?.currencies[0];
  if (!specific || value === undefined) {
    return inferCurrency(context, best.currencies, best.location);
  }
  const rivals = others.filter(({currencies}) => !currencies.includes(value));
  const isContested = rivals.some(rival => rival.weight > best.weight - 2);
  const isLocal = leader?.country.currency === value;
  // OCR confuses single symbols such as € and £.
  const isSuspectSymbol =
    specific.location.line.isOcr &&
    getSpanText(specific.location).length === 1 &&
    (leader?.score ?? 0) > DECISIVE_COUNTRY_SCORE &&
    specific.weight <= GROSS_ROW_WEIGHT;
  const localMark = rivals.find(({currencies}) => currencies.join() === leader?.country.currency);
  if (leader && localMark && isSuspectSymbol && localMark.weight >= MIN_CORRECTING_WEIGHT) {
    return createReading({value: leader.country.currency, location: localMark.location}, 0.85, [
      value,
    ]);
  }
  const isDoubtful = !isLocal && (isContested || isSuspectSymbol);
  return createReading({value, location: specific.location}, isDoubtful ? 0.65 : 0.96, [
    ...rivals.flatMap(({currencies}) => currencies.slice(0, 1)),
    ...(leader ? [leader.country.currency] : []),
  ]);
}
