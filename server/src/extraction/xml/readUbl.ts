import type {LineItem} from '../../domain/documentFields.ts';
import {
  createAdjustment,
  createLineItem,
  CREDIT_NOTE_TYPE_CODES,
  isXmlTrue,
  removeEmptyLines,
  type EInvoice,
} from './eInvoice.ts';
import type {XmlElement} from './parseXml.ts';
import {
  findElement,
  findElements,
  readAmountInCurrency,
  readDate,
  readDecimal,
  readIban,
  readJoinedText,
  readText,
  readTexts,
} from './queryXml.ts';

function readPartyName(party: XmlElement | undefined): string | null {
  return readText(party, 'PartyLegalEntity/RegistrationName', 'PartyName/Name');
}

function readAddressLines(party: XmlElement | undefined): string[] {
  const address = findElement(party, 'PostalAddress');
  return removeEmptyLines([
    readJoinedText(address, 'StreetName', 'BuildingNumber'),
    readText(address, 'AdditionalStreetName'),
    readJoinedText(address, 'PostalZone', 'CityName', 'Country/IdentificationCode'),
  ]);
}

/** Prefers the VAT identifier to a national tax number. */
function readTaxId(party: XmlElement | undefined): string | null {
  const vatScheme = findElements(party, 'PartyTaxScheme').find(
    scheme => readText(scheme, 'TaxScheme/ID') === 'VAT',
  );
  return readText(vatScheme, 'CompanyID') ?? readText(party, 'PartyTaxScheme/CompanyID');
}

function readLineItem(line: XmlElement): LineItem {
  return createLineItem({
    description: readText(line, 'Item/Name', 'Item/Description'),
    quantity: readDecimal(line, 'InvoicedQuantity|CreditedQuantity'),
    unitPrice: readDecimal(line, 'Price/PriceAmount'),
    baseQuantity: readDecimal(line, 'Price/BaseQuantity'),
    taxRate: readDecimal(line, 'Item/ClassifiedTaxCategory/Percent'),
    amount: readDecimal(line, 'LineExtensionAmount'),
  });
}

/** Reads a UBL 2 invoice or credit note, which includes Peppol BIS and XRechnung. */
export function readUbl(root: XmlElement): EInvoice[] {
  const totals = findElement(root, 'LegalMonetaryTotal');
  if (!totals) {
    return [];
  }
  const seller = findElement(root, 'AccountingSupplierParty/Party');
  const buyer = findElement(root, 'AccountingCustomerParty/Party');
  const currency =
    readText(root, 'DocumentCurrencyCode') ??
    findElement(totals, 'PayableAmount')?.attributes.currencyID ??
    null;
  const invoice: EInvoice = {
    isCreditNote:
      root.name.endsWith('CreditNote') ||
      CREDIT_NOTE_TYPE_CODES.includes(readText(root, 'InvoiceTypeCode') ?? ''),
    fields: {
      vendorName: readPartyName(seller),
      vendorTaxId: readTaxId(seller),
      invoiceNumber: readText(root, 'ID'),
      invoiceDate: readDate(root, 'IssueDate'),
      dueDate: readDate(
        root,
        'DueDate',
        'PaymentMeans/PaymentDueDate',
        'PaymentTerms/PaymentDueDate',
      ),
      currency,
      netTotal: readDecimal(totals, 'TaxExclusiveAmount'),
      taxTotal: readAmountInCurrency(root, 'TaxTotal/TaxAmount', currency),
      grossTotal: readDecimal(totals, 'TaxInclusiveAmount', 'PayableAmount'),
      paymentIban: readIban(root, 'PaymentMeans/PayeeFinancialAccount/ID'),
      paymentReference: readText(root, 'PaymentMeans/PaymentID'),
    },
    lineItems: findElements(root, 'InvoiceLine|CreditNoteLine').map(readLineItem),
    adjustments: findElements(root, 'AllowanceCharge').map(element =>
      createAdjustment(
        isXmlTrue(readText(element, 'ChargeIndicator')),
        readText(element, 'AllowanceChargeReason'),
        readDecimal(element, 'Amount'),
      ),
    ),
    amountDue: readDecimal(totals, 'PayableAmount'),
    sellerAddressLines: readAddressLines(seller),
    buyerLines: removeEmptyLines([readPartyName(buyer), ...readAddressLines(buyer)]),
    notes: readTexts(root, 'PaymentTerms/Note', 'Note'),
  };
  return [invoice];
}
