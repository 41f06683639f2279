export type Language = 'en' | 'de' | 'fr' | 'es' | 'it' | 'nl' | 'other';

/** The meaning of a term. A label combines concepts: "Total excl. VAT" is total, excluding, tax. */
export type Concept =
  // Amount labels
  | 'amount'
  | 'total'
  | 'grandTotal'
  | 'amountDue'
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'including'
  | 'excluding'
  | 'cash'
  | 'card'
  | 'paid'
  | 'prepayment'
  | 'change'
  | 'tip'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'suggestion'
  | 'carryOver'
  | 'unrelatedAmount'
  // Item table headings
  | 'description'
  | 'quantity'
  | 'unitPrice'
  // Dates
  | 'date'
  | 'invoiceDate'
  | 'dueDate'
  | 'serviceDate'
  | 'unrelatedDate'
  | 'paymentTerms'
  | 'days'
  | 'immediate'
  | 'earlyPaymentDiscount'
  // Document types and identifiers
  | 'invoice'
  | 'receipt'
  | 'creditNote'
  | 'order'
  | 'number'
  | 'related'
  | 'vatId'
  | 'taxNumber'
  | 'paymentReference'
  | 'directDebit'
  | 'currency'
  // Parties
  | 'seller'
  | 'buyer'
  | 'attention'
  | 'customer'
  | 'name'
  | 'vendorIntroduction'
  | 'operator'
  | 'remittance'
  | 'greeting'
  | 'businessType'
  | 'street'
  | 'contact'
  | 'bank'
  // Context
  | 'pointOfSale'
  | 'boilerplate'
  | 'otherDocument'
  | 'personalFinance';

/**
 * Comma-separated terms. Case, accents, spaces and punctuation are ignored, and the longest term
 * at a position wins.
 */
export interface Vocabulary {
  terms: Partial<Record<Concept, string>>;
  /** Twelve comma-separated entries, each with its space-separated spellings. */
  months: string;
}
