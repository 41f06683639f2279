import type {DocumentRow} from '../../../documents/tables.ts';
import type {DecimalString, LineItem} from '../../../domain/documentFields.ts';
import {getSortDate} from '../../../domain/documentQuery.ts';
import {
  compareDecimals,
  isNegativeDecimal,
  multiplyDecimals,
  negateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../../domain/money.ts';
import {normalizeLine} from '../../../domain/text.ts';
import {html} from '../../../web/html.ts';
import type {ErpnextAccounts} from '../../tables.ts';

const MAX_DATA_FIELD_LENGTH = 140;

export const DOCUMENT_MARKER_PREFIX = 'Slipstack document ';

type InvoiceLine = Omit<LineItem, 'taxRate'>;

/** Frappe refuses angle brackets in names and more than 140 characters in a Data field. */
export function formatDataField(text: string): string {
  return normalizeLine(text.replace(/[<>]/g, ' ').slice(0, MAX_DATA_FIELD_LENGTH));
}

/** The text in `remarks` by which an invoice is found again. */
export function getDocumentMarker(documentId: string): string {
  return DOCUMENT_MARKER_PREFIX + documentId;
}

function createSingleLine(description: string, amount: DecimalString): InvoiceLine {
  return {description, quantity: '1', unitPrice: amount, amount};
}

/** The unit `Nos` takes whole quantities, and ERPNext rounds the rate before it multiplies. */
function normalizeQuantity(line: InvoiceLine): InvoiceLine {
  const quantity = line.quantity.replace(/^-|\.0+$/g, '');
  const unitPrice = multiplyDecimals(line.unitPrice.replace('-', ''), '1');
  const isExact =
    /^[1-9]\d*$/.test(quantity) &&
    compareDecimals(multiplyDecimals(quantity, unitPrice), line.amount) === 0;
  return isExact ? {...line, quantity, unitPrice} : createSingleLine(line.description, line.amount);
}

/** ERPNext refuses negative rates by default, so deductions become one discount on the net total. */
function buildLines(
  lineItems: InvoiceLine[],
  netTotal: DecimalString,
): {lines: InvoiceLine[]; discount: DecimalString} {
  const lines = lineItems.filter(line => !isNegativeDecimal(line.amount)).map(normalizeQuantity);
  const excess = subtractDecimals(sumDecimals(lines.map(line => line.amount)), netTotal);
  if (lines.length > 0 && !isNegativeDecimal(excess)) {
    return {lines, discount: excess};
  }
  const description = lines.length === 0 ? 'Purchase' : 'Other charges';
  return {lines: [...lines, createSingleLine(description, negateDecimal(excess))], discount: '0'};
}

/** Returns the values of a Purchase Invoice whose grand total equals the document's gross total. */
export function buildPurchaseInvoice(
  document: DocumentRow,
  supplier: string,
  {company, expenseAccount, taxAccount}: ErpnextAccounts,
): object {
  const grossTotal = document.grossTotal ?? '0';
  const taxTotal =
    document.taxTotal ?? subtractDecimals(grossTotal, document.netTotal ?? grossTotal);
  const isReturn = isNegativeDecimal(grossTotal);
  // A return has the rates of an invoice and negative quantities.
  const applySign = (value: DecimalString): DecimalString =>
    isReturn ? negateDecimal(value) : value;
  const {lines, discount} = buildLines(
    document.lineItems.map(line => ({...line, amount: applySign(line.amount)})),
    applySign(subtractDecimals(grossTotal, taxTotal)),
  );
  const date = getSortDate({...document, createdAt: document.createdAt.toISOString()});

  return {
    company,
    supplier,
    currency: document.currency,
    bill_no: document.invoiceNumber && formatDataField(document.invoiceNumber),
    bill_date: date,
    posting_date: date,
    set_posting_time: 1,
    due_date: document.dueDate && document.dueDate >= date ? document.dueDate : null,
    is_return: isReturn ? 1 : 0,
    remarks: getDocumentMarker(document.id),
    disable_rounded_total: 1,
    apply_discount_on: 'Net Total',
    discount_amount: Number(applySign(discount)),
    items: lines.map(line => ({
      item_name: formatDataField(line.description) || 'Item',
      description: html`${line.description}`.markup,
      qty: Number(applySign(line.quantity)),
      uom: 'Nos',
      conversion_factor: 1,
      rate: Number(line.unitPrice),
      expense_account: expenseAccount,
    })),
    // Also for zero tax, because an empty table can be filled from the default tax template.
    taxes: [
      {
        category: 'Total',
        add_deduct_tax: 'Add',
        charge_type: 'Actual',
        account_head: taxAccount,
        description: 'Tax',
        tax_amount: Number(taxTotal),
      },
    ],
    // ERPNext derives these when they are empty, which an update must trigger again.
    conversion_rate: 0,
    credit_to: null,
    payment_schedule: [],
  };
}
