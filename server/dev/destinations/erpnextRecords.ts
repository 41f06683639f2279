export type FrappeRecord = Record<string, unknown> & {name: string};

export interface PurchaseInvoice extends FrappeRecord {
  company: string;
  supplier: string;
  posting_date: string;
  bill_date: string;
  due_date: string | null;
  is_return: number;
  discount_amount: number;
  items: {item_name: string; qty: number; uom: string; rate: number; expense_account: string}[];
  taxes: {charge_type: string; account_head: string; description: string; tax_amount: number}[];
}

export type ErpnextRecords = Record<string, FrappeRecord[]>;

export class ValidationError extends Error {}

const COMPANIES = [
  {name: 'Harbour Studio Ltd', abbreviation: 'HS', default_currency: 'GBP'},
  {name: 'Harbour Studio GmbH', abbreviation: 'HSG', default_currency: 'EUR'},
];

const ACCOUNTS = [
  ['Administrative Expenses', 'Expense', ''],
  ['Marketing Expenses', 'Expense', ''],
  ['Office Maintenance Expenses', 'Expense', ''],
  ['Travel Expenses', 'Expense', ''],
  ['Input VAT', 'Asset', 'Tax'],
  ['VAT', 'Liability', 'Tax'],
  ['Creditors', 'Liability', 'Payable'],
];

export function createErpnextRecords(): ErpnextRecords {
  const accounts = COMPANIES.flatMap(({name: company, abbreviation}) =>
    ACCOUNTS.map(([name, root_type, account_type]) => ({
      ...{company, root_type, account_type, is_group: 0, disabled: 0},
      name: `${name} - ${abbreviation}`,
    })),
  );
  return {Company: COMPANIES, Account: accounts, Supplier: [], 'Purchase Invoice': [], File: []};
}

function requireCondition(isValid: unknown, message: string): void {
  if (!isValid) {
    throw new ValidationError(message);
  }
}

function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}

/** Applies the checks of purchase_invoice.py and its controllers. Returns the grand total. */
export function validateInvoice(records: ErpnextRecords, invoice: PurchaseInvoice): number {
  const {company, supplier, items, taxes} = invoice;
  const hasAccount = (name: string): boolean =>
    !!records.Account?.some(account => account.name === name && account.company === company);
  const hasSupplier = records.Supplier?.some(({name}) => name === supplier);
  requireCondition(hasSupplier, `Could not find Supplier: ${supplier}`);
  requireCondition(items.length > 0, 'Data missing in table: Items');
  requireCondition(
    invoice.bill_date <= invoice.posting_date,
    'Supplier Invoice Date cannot be greater than Posting Date',
  );
  requireCondition(
    !invoice.due_date || invoice.due_date >= invoice.bill_date,
    'Due Date cannot be before Posting / Supplier Invoice Date',
  );
  for (const {item_name, qty, uom, rate, expense_account} of items) {
    requireCondition(item_name && item_name.length <= 140, 'Item Name is missing or too long');
    requireCondition(uom === 'Nos' && Number.isInteger(qty), 'Quantity cannot be a fraction');
    requireCondition(invoice.is_return ? qty < 0 : qty > 0, 'Quantity has the wrong sign');
    requireCondition(rate >= 0, 'Rate must be a positive number');
    requireCondition(hasAccount(expense_account), `Could not find Account: ${expense_account}`);
  }
  for (const {account_head, description} of taxes) {
    requireCondition(description && hasAccount(account_head), 'The tax row is incomplete');
  }
  const amounts = [
    ...items.map(item => item.qty * roundToCents(item.rate)),
    ...taxes.map(tax => (tax.charge_type === 'Actual' ? tax.tax_amount : 0)),
  ];
  return roundToCents(amounts.reduce((sum, amount) => sum + amount, -invoice.discount_amount));
}
