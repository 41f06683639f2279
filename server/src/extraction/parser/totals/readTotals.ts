import type {ItemRow} from '../lineItems/itemRows.ts';
import {createReading} from '../text/candidates.ts';
import type {FieldReading, Line, TextLocation} from '../text/model.ts';
import type {AmountRole} from './amountRoles.ts';
import {formatCents} from './cents.ts';
import {findDerivations} from './derivations.ts';
import {getGrossConfidence} from './grossConfidence.ts';
import type {GrossStructure} from './grossStructure.ts';
import {rankGrossCandidates, type Check} from './grossTotal.ts';
import {hasRole, type LabelledAmount} from './labelledAmounts.ts';
import type {NetAndTax} from './netAndTax.ts';
import {readPrintedNetAndTax} from './printedNetAndTax.ts';
import {findTaxBreakdowns} from './taxBreakdown.ts';

export interface Totals {
  structure: GrossStructure;
  netAndTax: NetAndTax;
  /** -1 for a credit note or refund. */
  sign: bigint;
  /** What confirms the gross total. */
  checks: Check[];
  grossTotal: FieldReading;
  netTotal: FieldReading | null;
  taxTotal: FieldReading | null;
}

const STATUS_CONFIDENCES = {verified: 0.95, printed: 0.82, conflict: 0.82};

/** A payment is often printed negative, so only the totals tell the document's sign. */
function isTotalNegative(amounts: LabelledAmount[], gross: bigint): boolean {
  const totals = amounts.filter(
    amount =>
      amount.cents === gross &&
      hasRole(amount, 'grandTotal', 'total', 'amountDue') &&
      !hasRole(amount, 'paid', 'card'),
  );
  return totals.length > 0 && totals.every(amount => amount.span.isNegative);
}

function readZeroTotal(amounts: LabelledAmount[]): Totals | null {
  const anchor = amounts.find(
    amount => amount.cents === 0n && hasRole(amount, 'total', 'grandTotal', 'amountDue'),
  );
  if (!anchor) {
    return null;
  }
  return {
    structure: {gross: 0n, anchor, chain: [], adjustments: []},
    netAndTax: {
      net: null,
      tax: null,
      status: 'printed',
      taxLocation: null,
      rate: null,
      breakdownRows: [],
    },
    sign: 1n,
    checks: [],
    grossTotal: createReading({value: '0.00', location: anchor}, anchor.line.isOcr ? 0.6 : 0.85),
    netTotal: null,
    taxTotal: null,
  };
}

/** Chooses the gross total, and the net and tax that belong to it. */
export function readTotals(
  lines: Line[],
  amounts: LabelledAmount[],
  itemRows: ItemRow[],
  hasCreditNoteTitle: boolean,
): Totals | null {
  const index = {
    amounts,
    itemRows,
    derivations: findDerivations(amounts),
    breakdowns: findTaxBreakdowns(lines),
  };
  const [best, ...others] = rankGrossCandidates(index);
  if (!best) {
    return readZeroTotal(amounts);
  }
  const {structure} = best;
  const netAndTax = best.verifiedNetAndTax ?? readPrintedNetAndTax(index, structure);
  const sign = hasCreditNoteTitle || isTotalNegative(amounts, structure.gross) ? -1n : 1n;
  const formatSigned = (cents: bigint): string => formatCents(sign * cents);

  function readPart(
    cents: bigint | null,
    roles: AmountRole[],
    fallback: TextLocation | null,
  ): FieldReading | null {
    if (cents === null) {
      return null;
    }
    const labelled = amounts.filter(
      amount => hasRole(amount, ...roles) && amount.cents !== structure.gross,
    );
    const location =
      labelled.find(amount => amount.cents === cents) ??
      amounts.findLast(amount => amount.cents === cents) ??
      fallback;
    return createReading(
      {value: formatSigned(cents), location},
      STATUS_CONFIDENCES[netAndTax.status],
      labelled.filter(amount => amount.cents > 0n).map(amount => formatSigned(amount.cents)),
    );
  }

  // A dash that OCR reads before the only total must not turn a purchase into a refund.
  const isSignDoubtful =
    sign < 0n && !hasCreditNoteTitle && amounts.filter(amount => amount.span.isNegative).length < 2;
  const confidence = getGrossConfidence(lines, index, best, others);
  const computedGross =
    netAndTax.status === 'conflict' ? [(netAndTax.net ?? 0n) + (netAndTax.tax ?? 0n)] : [];
  const plausibleOthers = others.filter(
    other => other.labelScore > 0 || other.checks.length > 0 || best.labelScore === 0,
  );
  return {
    structure,
    netAndTax,
    sign,
    checks: best.checks,
    grossTotal: createReading(
      {value: formatSigned(structure.gross), location: structure.anchor},
      isSignDoubtful ? Math.min(0.6, confidence) : confidence,
      [
        ...(isSignDoubtful ? [-structure.gross] : []),
        ...computedGross,
        ...plausibleOthers.map(other => other.structure.gross),
      ].map(formatSigned),
    ),
    netTotal: readPart(netAndTax.net, ['net', 'subtotal'], null),
    taxTotal: readPart(netAndTax.tax, ['tax'], netAndTax.taxLocation),
  };
}
