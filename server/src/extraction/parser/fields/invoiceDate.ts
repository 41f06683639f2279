import {isPlausibleIssueDate, resolveDate, type DateContext} from '../locale/dateOrder.ts';
import {createReading, getValues, rankCandidates} from '../text/candidates.ts';
import {getOcrConfidence, hasConcept} from '../text/lineQueries.ts';
import type {FieldReading} from '../text/model.ts';
import type {LabelledDate} from './dateLabels.ts';

const MIN_OCR_CONFIDENCE = 0.88;
const MIN_MARGIN = 1;

function scoreLabel({label, isInRange, line, span}: LabelledDate): number {
  if (hasConcept(label, 'dueDate', 'paymentTerms', 'earlyPaymentDiscount', 'related')) {
    return hasConcept(label, 'invoiceDate') ? 1 : -3;
  }
  if (hasConcept(label, 'invoiceDate')) {
    return 6;
  }
  if (isInRange || hasConcept(label, 'unrelatedDate')) {
    return -2;
  }
  if (hasConcept(label, 'serviceDate', 'order')) {
    return 2.5;
  }
  if (hasConcept(label, 'invoice', 'creditNote', 'receipt')) {
    return hasConcept(label, 'number') ? 5.5 : 4.25;
  }
  // A date beside an amount belongs to an item or a payment, unless its row labels it.
  if (
    line.amounts.length > 0 &&
    !hasConcept(
      label.filter(term => line.terms.includes(term)),
      'date',
    )
  ) {
    return 0;
  }
  const isInSentence = /^\W{1,3}\p{Ll}+ \p{Ll}+ \p{L}/u.test(line.text.slice(span.end));
  return hasConcept(label, 'date') && !isInSentence ? 3.5 : 1.5;
}

export function readInvoiceDate(
  dates: LabelledDate[],
  context: DateContext,
  invoiceNumber: FieldReading | null,
): FieldReading | null {
  const isPlausible = (date: string): boolean => isPlausibleIssueDate(date, context.today);
  const occurrences = dates.map(location => {
    const resolved = resolveDate(location.span, context, isPlausible);
    const score =
      scoreLabel(location) +
      (location.line === invoiceNumber?.location?.line ? 1 : 0) +
      (location.span.hasTime ? 1 : 0) +
      (location.span.hasFullYear ? 0.25 : 0) -
      (location.line.pageNumber > 1 ? 1 : 0) -
      (isPlausible(resolved.date) ? 0 : 5);
    return {...resolved, value: resolved.date, score, location};
  });
  const getRepeats = (value: string): typeof occurrences =>
    occurrences.filter(other => other.value === value && other.score > 0);
  const ranked = rankCandidates(
    rankCandidates(occurrences).map(candidate => ({
      ...candidate,
      score:
        candidate.score +
        (new Set(getRepeats(candidate.value).map(({location}) => location.line)).size > 1
          ? 0.75
          : 0),
    })),
  );
  const [best, runnerUp] = ranked;
  if (!best) {
    return null;
  }
  const repeats = getRepeats(best.value);
  const isDoubtful =
    !isPlausible(best.value) ||
    best.score < 0 ||
    (best.isAmbiguous && repeats.every(repeat => repeat.isAmbiguous)) ||
    (runnerUp !== undefined && best.score - runnerUp.score < MIN_MARGIN) ||
    (repeats.length < 2 && getOcrConfidence(best.location) < MIN_OCR_CONFIDENCE);
  const confidence = best.score >= 3 ? 0.95 : 0.88;
  return createReading(best, isDoubtful ? 0.6 : confidence, [
    ...(best.isAmbiguous ? best.otherDates : []),
    ...getValues(ranked),
    ...best.otherDates,
  ]);
}
