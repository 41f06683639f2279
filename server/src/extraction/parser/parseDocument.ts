import {
  EXTRACTED_FIELD_NAMES,
  type ExtractedFieldName,
  type ExtractedFields,
  type FieldEvidenceMap,
} from '../../domain/documentFields.ts';
import type {ParsedDocument, ParseOptions, TextPage} from '../types.ts';
import {classifyDocument} from './classifyDocument.ts';
import {findBuyerCells} from './fields/buyerBlocks.ts';
import {hasCreditNoteTitle} from './fields/creditNote.ts';
import {readCurrency} from './fields/currency.ts';
import {findLabelledDates} from './fields/dateLabels.ts';
import {readDueDate} from './fields/dueDate.ts';
import {readHeaderKey} from './fields/headerKey.ts';
import {readInvoiceDate} from './fields/invoiceDate.ts';
import {readInvoiceNumber} from './fields/invoiceNumber.ts';
import {readPaymentIban} from './fields/paymentIban.ts';
import {readPaymentReference} from './fields/paymentReference.ts';
import {readVendorName} from './fields/vendorName.ts';
import {readVendorTaxId} from './fields/vendorTaxId.ts';
import {findItemRows} from './lineItems/itemRows.ts';
import {readLineItems} from './lineItems/readLineItems.ts';
import {scoreCountries} from './locale/country.ts';
import {createDateContext} from './locale/dateOrder.ts';
import {getCellAt} from './text/lineQueries.ts';
import type {FieldReading} from './text/model.ts';
import {tokenizeDocument} from './text/tokenizeDocument.ts';
import {findLabelledAmounts} from './totals/labelledAmounts.ts';
import {readTotals} from './totals/readTotals.ts';

type FieldReadings = Record<ExtractedFieldName, FieldReading | null>;

function getFields(readings: FieldReadings): ExtractedFields {
  const entries = EXTRACTED_FIELD_NAMES.map(name => [name, readings[name]?.value ?? null]);
  return Object.fromEntries(entries) as ExtractedFields;
}

function getEvidence(readings: FieldReadings): FieldEvidenceMap {
  const evidence: FieldEvidenceMap = {};
  for (const name of EXTRACTED_FIELD_NAMES) {
    const reading = readings[name];
    if (reading) {
      const {confidence, alternatives, location} = reading;
      const cell = location && getCellAt(location.line, location.span.start);
      evidence[name] = {confidence, alternatives, region: cell?.segment.region ?? null};
    }
  }
  return evidence;
}

/** Reads the fields of an invoice or receipt from positioned text. */
export function parseDocument(
  pages: TextPage[],
  {baseCurrency, today}: ParseOptions,
): ParsedDocument {
  const document = tokenizeDocument(pages);
  const {lines} = document;
  const buyerCells = findBuyerCells(lines);
  const countries = scoreCountries(document, buyerCells);

  const amounts = findLabelledAmounts(lines);
  const itemRows = findItemRows(amounts);
  const isTitledCreditNote = hasCreditNoteTitle(lines);
  const totals = readTotals(lines, amounts, itemRows, isTitledCreditNote);
  const lineItems = totals ? readLineItems(lines, itemRows, totals) : [];
  const isCreditNote = isTitledCreditNote || totals?.sign === -1n;

  const grossLocation = totals?.grossTotal.location ?? null;
  const currency = readCurrency({lines, countries, baseCurrency, grossLocation});
  const dates = findLabelledDates(lines);
  const dateContext = createDateContext(document, countries, currency, today);
  const invoiceNumber = readInvoiceNumber(lines, isCreditNote);
  const invoiceDate = readInvoiceDate(dates, dateContext, invoiceNumber);

  const readings: FieldReadings = {
    vendorName: readVendorName(lines, buyerCells),
    vendorTaxId: readVendorTaxId(lines, buyerCells),
    invoiceNumber,
    invoiceDate,
    dueDate: readDueDate(lines, dates, dateContext, invoiceDate),
    currency,
    netTotal: totals?.netTotal ?? null,
    taxTotal: totals?.taxTotal ?? null,
    grossTotal: totals?.grossTotal ?? null,
    paymentIban: readPaymentIban(lines, buyerCells),
    paymentReference: readPaymentReference(lines, invoiceNumber),
  };
  const {isInvoice, hasSaleEvidence} = classifyDocument({lines, amounts, totals, invoiceNumber});
  return {
    isInvoice,
    hasSaleEvidence,
    isCreditNote: isInvoice && isCreditNote,
    fields: getFields(readings),
    evidence: getEvidence(readings),
    lineItems,
    hasUnreadLineItems:
      lineItems.length === 0 &&
      itemRows.some(row => row.amounts.some(amount => amount.cents !== totals?.structure.gross)),
    headerKey: readHeaderKey(lines, buyerCells, readings.vendorName),
  };
}
