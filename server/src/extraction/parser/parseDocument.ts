import type {ExtractedFieldName, FieldEvidenceMap} from '../../domain/documentFields.ts';
import type {ParsedDocument, ParseOptions, TextPage, TextRow} from '../types.ts';

const CURRENCY_SYMBOLS: Record<string, string> = {'€': 'EUR', '£': 'GBP', $: 'USD'};

function getRowText(row: TextRow): string {
  return row.segments.map(segment => segment.text).join(' ');
}

/** Reads labelled fields from positioned text. */
export function parseDocument(pages: TextPage[], options: ParseOptions): ParsedDocument {
  const rows = pages.flatMap(page => page.rows);
  const evidence: FieldEvidenceMap = {};
  function readField(name: ExtractedFieldName, pattern: RegExp): string | null {
    for (const row of rows) {
      const value = pattern.exec(getRowText(row).slice(0, 200))?.[1];
      if (value) {
        evidence[name] = {
          confidence: 0.9,
          region: row.segments[0]?.region ?? null,
          alternatives: [],
        };
        return value;
      }
    }
    return null;
  }
  function readAmount(name: ExtractedFieldName, label: string): string | null {
    const pattern = new RegExp(`^(?:${label}).*?(\\d+[.,] ?\\d\\d)\\D*$`, 'i');
    return readField(name, pattern)?.replace(/[.,] ?/, '.') ?? null;
  }
  const date = readField('invoiceDate', /(\d{4}-\d\d-\d\d|\d\d[./]\d\d[./]\d{4})/);
  const currency = readField('currency', /(EUR|GBP|USD|[€£$])/);
  const fields = {
    vendorName: readField('vendorName', /^(.*\p{L}{3}.*)$/u),
    vendorTaxId: null,
    invoiceNumber: readField('invoiceNumber', /(?:invoice|receipt) ?(?:no|number|#)\W*(\S+)/i),
    invoiceDate: date?.replace(/(\d\d)[./](\d\d)[./](\d{4})/, '$3-$2-$1') ?? null,
    dueDate: null,
    currency: currency ? (CURRENCY_SYMBOLS[currency] ?? currency) : options.baseCurrency,
    netTotal: readAmount('netTotal', 'net|sub ?total'),
    taxTotal: readAmount('taxTotal', 'tax|vat|mwst'),
    grossTotal: readAmount('grossTotal', 'total|gross|summe'),
    paymentIban: null,
    paymentReference: null,
  };
  return {
    isInvoice: fields.grossTotal !== null,
    isCreditNote: false,
    fields,
    evidence,
    lineItems: [],
    hasUnreadLineItems: false,
    headerKey: null,
  };
}
