import {evaluateExtractionResult} from '../../src/domain/extractionResult.ts';

export const RECEIPT_FIELDS = {
  vendorName: 'Corner Café',
  vendorTaxId: null,
  invoiceNumber: null,
  invoiceDate: '2024-03-04',
  dueDate: null,
  currency: 'EUR',
  netTotal: '10.00',
  taxTotal: '2.00',
  grossTotal: '12.00',
  paymentIban: null,
  paymentReference: null,
};

export function createContent({fields = {}, confidences = {}, ...overrides} = {}) {
  const evidence = Object.entries(confidences).map(([fieldName, confidence]) => [
    fieldName,
    {confidence, region: null, alternatives: []},
  ]);
  return {
    outcome: 'extracted',
    method: 'ocr',
    isInvoice: true,
    hasSaleEvidence: true,
    isCreditNote: false,
    fields: {...RECEIPT_FIELDS, ...fields},
    evidence: Object.fromEntries(evidence),
    lineItems: [],
    ...overrides,
  };
}

export function createState(options = {}) {
  return evaluateExtractionResult(createContent(options));
}

export function createLineItem(amount) {
  return {description: 'Item', quantity: '1', unitPrice: amount, taxRate: null, amount};
}
