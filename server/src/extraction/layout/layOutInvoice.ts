import type {DateString, DecimalString, ExtractedFieldName} from '../../domain/documentFields.ts';
import {MAX_LINE_ITEM_COUNT} from '../../domain/limits.ts';
import type {EInvoice} from '../xml/eInvoice.ts';
import {A4_SIZE, createPageFlow, type Cell, type PageFlow} from './createPageFlow.ts';
import type {PageLayout, TextStyle} from './pageLayout.ts';

const MARGIN = 48;
const MAX_LIST_LENGTH = 50;
const RULE_COLOR = '#d5d9e0';
const BODY: TextStyle = {fontSize: 10, weight: 'Regular', color: '#1b1f27'};
const MUTED: TextStyle = {...BODY, color: '#59616f'};
const STRONG: TextStyle = {...BODY, weight: 'SemiBold'};
const TOTAL: TextStyle = {...STRONG, fontSize: 12};
const HEADING: TextStyle = {...STRONG, fontSize: 17};
const TABLE_HEADINGS = ['Description', 'Qty', 'Unit price', 'VAT', 'Amount'];
const TABLE_SPANS: Cell['span'][] = [
  [0, 0.46],
  [0.47, 0.57],
  [0.58, 0.73],
  [0.74, 0.82],
  [0.83, 1],
];

const dateFormat = new Intl.DateTimeFormat('en-GB', {dateStyle: 'long', timeZone: 'UTC'});

export function formatDate(date: DateString): string {
  return dateFormat.format(new Date(date));
}

export function formatAmount(amount: DecimalString): string {
  return amount.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

function addParties(flow: PageFlow, invoice: EInvoice, accentColor: string): void {
  const {fields} = invoice;
  flow.addRow(
    {
      text: fields.vendorName ?? '',
      style: {...HEADING, color: accentColor, fieldName: 'vendorName'},
      span: [0, 0.76],
    },
    {
      text: invoice.isCreditNote ? 'Credit note' : 'Invoice',
      style: HEADING,
      span: [0.78, 1],
      alignment: 'right',
    },
  );
  for (const text of invoice.sellerAddressLines.slice(0, MAX_LIST_LENGTH)) {
    flow.addRow({text, style: MUTED, span: [0, 0.76]});
  }
  if (fields.vendorTaxId) {
    flow.addRow({
      text: `VAT ID: ${fields.vendorTaxId}`,
      style: {...MUTED, fieldName: 'vendorTaxId'},
      span: [0, 0.76],
    });
  }
  flow.addSpace(8);
  flow.addRule(accentColor, 1.5);
  flow.addSpace(8);

  const allDetails: [string, ExtractedFieldName, string | null][] = [
    [
      invoice.isCreditNote ? 'Credit note no.' : 'Invoice number',
      'invoiceNumber',
      fields.invoiceNumber,
    ],
    ['Invoice date', 'invoiceDate', fields.invoiceDate && formatDate(fields.invoiceDate)],
    ['Due date', 'dueDate', fields.dueDate && formatDate(fields.dueDate)],
    ['Currency', 'currency', fields.currency],
  ];
  const details = allDetails.filter(([, , value]) => value !== null);
  const buyerLines =
    invoice.buyerLines.length > 0
      ? ['Bill to', ...invoice.buyerLines.slice(0, MAX_LIST_LENGTH)]
      : [];
  for (let index = 0; index < Math.max(buyerLines.length, details.length); index++) {
    const [label, fieldName, value] = details[index] ?? [];
    flow.addRow(
      {text: buyerLines[index] ?? '', style: [MUTED, STRONG][index] ?? BODY, span: [0, 0.48]},
      {text: label ?? '', style: MUTED, span: [0.53, 0.71]},
      {text: value ?? '', style: {...BODY, fieldName}, span: [0.72, 1], alignment: 'right'},
    );
  }
}

function addLineItems(flow: PageFlow, {lineItems, adjustments}: EInvoice): void {
  function addTableRow(texts: string[], style: TextStyle): void {
    const cells = TABLE_SPANS.map((span, index): Cell => ({
      text: texts[index] ?? '',
      style,
      span,
      alignment: index === 0 ? 'left' : 'right',
    }));
    flow.addRow(...cells);
    flow.addRule(RULE_COLOR);
  }

  flow.addSpace(24);
  addTableRow(TABLE_HEADINGS, MUTED);
  for (const {description, quantity, unitPrice, taxRate, amount} of lineItems.slice(
    0,
    MAX_LINE_ITEM_COUNT,
  )) {
    const rate = taxRate === null ? '' : `${taxRate}%`;
    addTableRow([description, quantity, formatAmount(unitPrice), rate, formatAmount(amount)], BODY);
  }
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    addTableRow(
      [`${lineItems.length - MAX_LINE_ITEM_COUNT} more lines in the original file`],
      MUTED,
    );
  }
  for (const {label, amount} of adjustments.slice(0, MAX_LIST_LENGTH)) {
    addTableRow([label, '', '', '', formatAmount(amount)], BODY);
  }
}

function addTotals(flow: PageFlow, {fields, amountDue}: EInvoice): void {
  function addTotal(label: string, amount: DecimalString | null, style: Cell['style']): void {
    if (amount !== null) {
      flow.addRow(
        {text: label, style: {...style, fieldName: undefined}, span: [0.53, 0.71]},
        {
          text: `${formatAmount(amount)} ${fields.currency ?? ''}`,
          style,
          span: [0.72, 1],
          alignment: 'right',
        },
      );
      flow.addSpace(3);
    }
  }

  flow.reserveSpace(80);
  flow.addSpace(4);
  addTotal('Net total', fields.netTotal, {...BODY, fieldName: 'netTotal'});
  addTotal('VAT', fields.taxTotal, {...BODY, fieldName: 'taxTotal'});
  addTotal('Total', fields.grossTotal, {...TOTAL, fieldName: 'grossTotal'});
  addTotal('Amount due', amountDue === fields.grossTotal ? null : amountDue, BODY);
}

function addPaymentDetails(flow: PageFlow, {fields, notes}: EInvoice): void {
  const details: [string, ExtractedFieldName, string | null | undefined][] = [
    ['IBAN', 'paymentIban', fields.paymentIban?.replace(/.{4}/g, '$& ')],
    ['Payment reference', 'paymentReference', fields.paymentReference],
  ];
  flow.addSpace(24);
  for (const [label, fieldName, value] of details) {
    if (value) {
      flow.addRow(
        {text: label, style: MUTED, span: [0, 0.21]},
        {text: value, style: {...BODY, fieldName}, span: [0.22, 1]},
      );
    }
  }
  for (const text of notes.slice(0, MAX_LIST_LENGTH)) {
    flow.addSpace(8);
    flow.addRow({text, style: MUTED, span: [0, 1]});
  }
}

/** Lays out an e-invoice on A4 pages that a person can read. */
export function layOutInvoice(invoice: EInvoice, accentColor = BODY.color): PageLayout[] {
  const flow = createPageFlow(A4_SIZE, MARGIN);
  addParties(flow, invoice, accentColor);
  addLineItems(flow, invoice);
  addTotals(flow, invoice);
  addPaymentDetails(flow, invoice);
  return flow.pages;
}

/** Lays out a heading and as many of `lines` as fit on one A4 page. */
export function layOutExcerpt(heading: string, lines: string[]): PageLayout[] {
  const flow = createPageFlow(A4_SIZE, MARGIN);
  flow.addRow({text: heading, style: HEADING, span: [0, 1]});
  flow.addRule(RULE_COLOR);
  for (const text of lines.slice(0, MAX_LIST_LENGTH)) {
    flow.addRow({text, style: BODY, span: [0, 1]});
  }
  return flow.pages.slice(0, 1);
}
