import {addDays, resolveDate, type DateContext} from '../locale/dateOrder.ts';
import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {findLabels, findValueLocations, getSpanText, hasConcept} from '../text/lineQueries.ts';
import type {FieldReading, Line, TextLocation} from '../text/model.ts';
import type {LabelledDate} from './dateLabels.ts';

interface PaymentTerm {
  dayCount: number;
  isEndOfMonth: boolean;
  location: TextLocation;
}

const MAX_TERM_DAYS = 366;
const NET_DAYS = /\bnet(?:to)? ?-? ?(\d{1,3})(?![\d%]|[.,]\d)/i;
const END_OF_MONTH =
  /\bEOM\b|end of (?:the )?month|fin de mois|fine mese|\bF\.?M\b|fin de mes|Monatsende/i;

function scoreLabel({label, line, span}: LabelledDate): number {
  if (
    hasConcept(label, 'earlyPaymentDiscount', 'invoiceDate') ||
    (span.hasTime && !hasConcept(line.terms, 'dueDate'))
  ) {
    return 0;
  }
  if (hasConcept(label, 'dueDate')) {
    return hasConcept(label, 'unrelatedDate') ? 1 : 3;
  }
  if (hasConcept(label, 'paymentTerms', 'amountDue')) {
    return 2;
  }
  return hasConcept(line.terms, 'directDebit') ? 1 : 0;
}

/** Finds "30 days" after a payment label, and "net 30". */
function findPaymentTerms(lines: Line[]): PaymentTerm[] {
  const labelledValues = findLabels(lines, 'paymentTerms', 'dueDate').flatMap(label =>
    findValueLocations(lines, label),
  );
  return lines.flatMap(line => {
    const isEndOfMonth = END_OF_MONTH.test(line.text);
    const isLabelled = labelledValues.some(value => value.line === line);
    const netMatch = line.amounts.length === 0 || isLabelled ? NET_DAYS.exec(line.text) : null;
    if (netMatch) {
      const span = {start: netMatch.index, end: netMatch.index + netMatch[0].length};
      return [{dayCount: Number(netMatch[1]), isEndOfMonth, location: {line, span}}];
    }
    // "Returns within 30 days" has the same form, so the row must speak of payment too.
    const concernsPayment =
      /pay|due|term|zahl|überw|uberw|netto|r[eè]gle|paie|pag|betal|voldo|over te|bonific|venc|scad|ch[eé]ance/i;
    const isAboutPayment = [line, lines[line.index - 1]].some(other =>
      concernsPayment.test(other?.text ?? ''),
    );
    if (!isLabelled || !isAboutPayment || /return|refund|exchange|umtausch/i.test(line.text)) {
      return [];
    }
    const counts = findLabels([line], 'days').flatMap(({span}) =>
      line.numbers.filter(
        number => span.start >= number.end && span.start - number.end <= 1 && !number.isAmount,
      ),
    );
    // With a discount period and a net period on one row, the longer is the net period.
    const isDiscountOnly =
      counts.length === 1 &&
      hasConcept(line.terms, 'earlyPaymentDiscount') &&
      !/netto|ohne/i.test(line.text);
    return (isDiscountOnly ? [] : counts).map(span => ({
      dayCount: Number(getSpanText({line, span})),
      isEndOfMonth,
      location: {line, span},
    }));
  });
}

function getTermDate(invoiceDate: string, {dayCount, isEndOfMonth}: PaymentTerm): string {
  const date = addDays(invoiceDate, dayCount);
  const nextMonth = addDays(`${date.slice(0, 8)}01`, 31);
  return isEndOfMonth ? addDays(`${nextMonth.slice(0, 8)}01`, -1) : date;
}

/** Reads a printed due date, or else computes it from the payment terms. */
export function readDueDate(
  lines: Line[],
  dates: LabelledDate[],
  context: DateContext,
  invoiceDate: FieldReading | null,
): FieldReading | null {
  const issued = invoiceDate?.value;
  const isPlausible = (date: string): boolean =>
    issued === undefined || (date >= issued && date <= addDays(issued, MAX_TERM_DAYS));
  const printed = rankCandidates(
    dates
      .filter(location => scoreLabel(location) > 0 && !location.isInRange)
      .map(location => {
        const resolved = resolveDate(location.span, context, isPlausible);
        return {...resolved, value: resolved.date, score: scoreLabel(location), location};
      })
      .filter(({value, score}) => isPlausible(value) || score >= 3),
  );
  const [best] = printed;
  if (best) {
    const confidence = best.isAmbiguous || !isPlausible(best.value) ? 0.6 : 0.9;
    return createReading(best, confidence, [...best.otherDates, ...getValues(printed)]);
  }
  if (!invoiceDate) {
    return null;
  }
  const [term] = findPaymentTerms(lines)
    .filter(({dayCount}) => Number.isInteger(dayCount) && dayCount <= MAX_TERM_DAYS)
    .sort((left, right) => right.dayCount - left.dayCount);
  const location = term?.location ?? findLabels(lines, 'immediate')[0];
  if (!location) {
    return null;
  }
  const value = term ? getTermDate(invoiceDate.value, term) : invoiceDate.value;
  return createReading({value, location}, Math.min(0.88, invoiceDate.confidence));
}
