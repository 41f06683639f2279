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

// Each step names the element in CII D16B, then in ZUGFeRD 1.
const HEADER = 'ExchangedDocument|HeaderExchangedDocument';
const TRANSACTION = 'SupplyChainTradeTransaction|SpecifiedSupplyChainTradeTransaction';
const AGREEMENT = 'ApplicableHeaderTradeAgreement|ApplicableSupplyChainTradeAgreement';
const SETTLEMENT = 'ApplicableHeaderTradeSettlement|ApplicableSupplyChainTradeSettlement';
const TOTALS =
  'SpecifiedTradeSettlementHeaderMonetarySummation|SpecifiedTradeSettlementMonetarySummation';
const LINE_AGREEMENT = 'SpecifiedLineTradeAgreement|SpecifiedSupplyChainTradeAgreement';
const LINE_DELIVERY = 'SpecifiedLineTradeDelivery|SpecifiedSupplyChainTradeDelivery';
const LINE_SETTLEMENT = 'SpecifiedLineTradeSettlement|SpecifiedSupplyChainTradeSettlement';
const LINE_TOTALS =
  'SpecifiedTradeSettlementLineMonetarySummation|SpecifiedTradeSettlementMonetarySummation';
const TAX_RATE = 'RateApplicablePercent|ApplicablePercent';

function readAddressLines(party: XmlElement | undefined): string[] {
  const address = findElement(party, 'PostalTradeAddress');
  return removeEmptyLines([
    ...readTexts(address, 'LineOne', 'LineTwo'),
    readJoinedText(address, 'PostcodeCode', 'CityName', 'CountryID'),
  ]);
}

/** Prefers the VAT identifier to a national tax number. */
function readTaxId(party: XmlElement | undefined): string | null {
  const identifiers = findElements(party, 'SpecifiedTaxRegistration/ID');
  return (
    (identifiers.find(({attributes}) => attributes.schemeID === 'VA') ?? identifiers[0])?.text ||
    null
  );
}

function readLineItem(line: XmlElement): LineItem {
  const price = findElement(line, `${LINE_AGREEMENT}/NetPriceProductTradePrice`);
  return createLineItem({
    description: readText(
      line,
      'SpecifiedTradeProduct/Name',
      'SpecifiedTradeProduct/Description',
      'AssociatedDocumentLineDocument/IncludedNote/Content',
    ),
    quantity: readDecimal(line, `${LINE_DELIVERY}/BilledQuantity`),
    unitPrice: readDecimal(price, 'ChargeAmount'),
    baseQuantity: readDecimal(price, 'BasisQuantity'),
    taxRate: readDecimal(line, `${LINE_SETTLEMENT}/ApplicableTradeTax/${TAX_RATE}`),
    amount: readDecimal(line, `${LINE_SETTLEMENT}/${LINE_TOTALS}/LineTotalAmount`),
  });
}

/** Reads a Cross Industry Invoice, which includes XRechnung, Factur-X and ZUGFeRD 1 and 2. */
export function readCii(root: XmlElement): EInvoice[] {
  const header = findElement(root, HEADER);
  const settlement = findElement(root, `${TRANSACTION}/${SETTLEMENT}`);
  if (!settlement) {
    return [];
  }
  const seller = findElement(root, `${TRANSACTION}/${AGREEMENT}/SellerTradeParty`);
  const buyer = findElement(root, `${TRANSACTION}/${AGREEMENT}/BuyerTradeParty`);
  const totals = findElement(settlement, TOTALS);
  const currency = readText(settlement, 'InvoiceCurrencyCode');
  const invoice: EInvoice = {
    isCreditNote: CREDIT_NOTE_TYPE_CODES.includes(readText(header, 'TypeCode') ?? ''),
    fields: {
      vendorName: readText(seller, 'Name'),
      vendorTaxId: readTaxId(seller),
      invoiceNumber: readText(header, 'ID'),
      invoiceDate: readDate(header, 'IssueDateTime/DateTimeString|DateTime'),
      dueDate: readDate(
        settlement,
        'SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString|DateTime',
      ),
      currency,
      netTotal: readAmountInCurrency(totals, 'TaxBasisTotalAmount', currency),
      taxTotal: readAmountInCurrency(totals, 'TaxTotalAmount', currency),
      grossTotal: readAmountInCurrency(totals, 'GrandTotalAmount', currency),
      paymentIban: readIban(
        settlement,
        'SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID',
      ),
      paymentReference: readText(settlement, 'PaymentReference'),
    },
    lineItems: findElements(root, `${TRANSACTION}/IncludedSupplyChainTradeLineItem`).map(
      readLineItem,
    ),
    adjustments: findElements(
      settlement,
      'SpecifiedTradeAllowanceCharge|SpecifiedLogisticsServiceCharge',
    ).map(element =>
      createAdjustment(
        isXmlTrue(readText(element, 'ChargeIndicator/Indicator') ?? 'true'),
        readText(element, 'Reason|Description'),
        readDecimal(element, 'ActualAmount|AppliedAmount'),
      ),
    ),
    amountDue: readDecimal(totals, 'DuePayableAmount'),
    sellerAddressLines: readAddressLines(seller),
    buyerLines: removeEmptyLines([readText(buyer, 'Name'), ...readAddressLines(buyer)]),
    notes: [
      ...readTexts(settlement, 'SpecifiedTradePaymentTerms/Description'),
      ...readTexts(header, 'IncludedNote/Content'),
    ],
  };
  return [invoice];
}
