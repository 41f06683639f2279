import type {DecimalString, ExtractedFields, LineItem} from '../../domain/documentFields.ts';
import {
  compareDecimals,
  divideDecimals,
  isNegativeDecimal,
  negateDecimal,
  normalizeDecimal,
} from '../../domain/money.ts';

/** A document-level allowance or charge, or a payment that reduces the amount due. */
export interface LabelledAmount {
  label: string;
  amount: DecimalString;
}

/** The content of an e-invoice in any syntax. */
export interface EInvoice {
  isCreditNote: boolean;
  fields: ExtractedFields;
  lineItems: LineItem[];
  adjustments: LabelledAmount[];
  amountDue: DecimalString | null;
  sellerAddressLines: string[];
  /** The buyer's name, then the address. */
  buyerLines: string[];
  notes: string[];
}

/** The UNTDID 1001 document type codes of credit notes. */
export const CREDIT_NOTE_TYPE_CODES = [
  '81',
  '83',
  '261',
  '262',
  '296',
  '308',
  '381',
  '396',
  '420',
  '458',
  '502',
  '503',
  '532',
];

const UNIT_PRICE_FRACTION_DIGITS = 6;

type LineValues = {[Key in keyof LineItem]: LineItem[Key] | null} & {
  /** The number of units to which `unitPrice` applies. */
  baseQuantity: DecimalString | null;
};

function getUnitPrice(price: DecimalString, unitCount: DecimalString | null): DecimalString {
  const isPerUnit =
    unitCount === null || ['0', '1'].some(value => compareDecimals(unitCount, value) === 0);
  return isPerUnit
    ? price
    : normalizeDecimal(divideDecimals(price, unitCount, UNIT_PRICE_FRACTION_DIGITS));
}

export function createLineItem(values: LineValues): LineItem {
  const amount = values.amount ?? '0.00';
  return {
    description: values.description ?? '',
    quantity: normalizeDecimal(values.quantity ?? '1', 0),
    unitPrice:
      values.unitPrice === null
        ? getUnitPrice(amount, values.quantity)
        : getUnitPrice(values.unitPrice, values.baseQuantity),
    taxRate: values.taxRate === null ? null : normalizeDecimal(values.taxRate, 0),
    amount,
  };
}

export function createAdjustment(
  isCharge: boolean,
  reason: string | null,
  amount: DecimalString | null,
): LabelledAmount {
  return {
    label: reason ?? (isCharge ? 'Charge' : 'Discount'),
    amount: isCharge ? (amount ?? '0.00') : negateDecimal(amount ?? '0'),
  };
}

export function isXmlTrue(text: string | null): boolean {
  return text === 'true' || text === '1';
}

export function removeEmptyLines(lines: (string | null)[]): string[] {
  return lines.filter(line => line !== null);
}

/** Returns the invoice with the negative amounts that a credit note is stored with. */
export function applyCreditSign(invoice: EInvoice): EInvoice {
  const {fields} = invoice;
  if (isNegativeDecimal(fields.grossTotal ?? '0')) {
    return {...invoice, isCreditNote: true};
  }
  if (!invoice.isCreditNote) {
    return invoice;
  }
  const negateAmount = (amount: DecimalString | null): DecimalString | null =>
    amount && negateDecimal(amount);
  return {
    ...invoice,
    fields: {
      ...fields,
      netTotal: negateAmount(fields.netTotal),
      taxTotal: negateAmount(fields.taxTotal),
      grossTotal: negateAmount(fields.grossTotal),
    },
    lineItems: invoice.lineItems.map(item => ({
      ...item,
      unitPrice: negateDecimal(item.unitPrice),
      amount: negateDecimal(item.amount),
    })),
    adjustments: invoice.adjustments.map(({label, amount}) => ({
      label,
      amount: negateDecimal(amount),
    })),
    amountDue: negateAmount(invoice.amountDue),
  };
}
