import type {LineItem} from '../../domain/documentFields.ts';
import {sumDecimals} from '../../domain/money.ts';
import {createAdjustment, createLineItem, removeEmptyLines, type EInvoice} from './eInvoice.ts';
import type {XmlElement} from './parseXml.ts';
import {
  findElement,
  findElements,
  readDate,
  readDecimal,
  readDecimals,
  readIban,
  readJoinedText,
  readText,
  readTexts,
} from './queryXml.ts';

const CREDIT_NOTE_TYPES = ['TD04', 'TD08'];

function readPartyName(party: XmlElement | undefined): string | null {
  return readJoinedText(party, 'DatiAnagrafici/Anagrafica/Denominazione|Nome|Cognome');
}

function readAddressLines(party: XmlElement | undefined): string[] {
  return removeEmptyLines([
    readJoinedText(party, 'Sede/Indirizzo|NumeroCivico'),
    readJoinedText(party, 'Sede/CAP|Comune|Provincia|Nazione'),
  ]);
}

function readLineItem(line: XmlElement): LineItem {
  return createLineItem({
    description: readText(line, 'Descrizione'),
    quantity: readDecimal(line, 'Quantita'),
    unitPrice: readDecimal(line, 'PrezzoUnitario'),
    baseQuantity: null,
    taxRate: readDecimal(line, 'AliquotaIVA'),
    amount: readDecimal(line, 'PrezzoTotale'),
  });
}

function readBody(header: XmlElement | undefined, body: XmlElement): EInvoice {
  const seller = findElement(header, 'CedentePrestatore');
  const buyer = findElement(header, 'CessionarioCommittente');
  const general = findElement(body, 'DatiGenerali/DatiGeneraliDocumento');
  const netAmounts = readDecimals(body, 'DatiBeniServizi/DatiRiepilogo/ImponibileImporto');
  const taxAmounts = readDecimals(body, 'DatiBeniServizi/DatiRiepilogo/Imposta');
  const sumAmounts = (amounts: string[]): string | null =>
    amounts.length > 0 ? sumDecimals(amounts) : null;
  return {
    isCreditNote: CREDIT_NOTE_TYPES.includes(readText(general, 'TipoDocumento') ?? ''),
    fields: {
      vendorName: readPartyName(seller),
      vendorTaxId:
        readTexts(seller, 'DatiAnagrafici/IdFiscaleIVA/IdPaese|IdCodice').join('') || null,
      invoiceNumber: readText(general, 'Numero'),
      invoiceDate: readDate(general, 'Data'),
      dueDate: readDate(body, 'DatiPagamento/DettaglioPagamento/DataScadenzaPagamento'),
      currency: readText(general, 'Divisa'),
      netTotal: sumAmounts(netAmounts),
      taxTotal: sumAmounts(taxAmounts),
      grossTotal:
        readDecimal(general, 'ImportoTotaleDocumento') ??
        sumAmounts([...netAmounts, ...taxAmounts]),
      paymentIban: readIban(body, 'DatiPagamento/DettaglioPagamento/IBAN'),
      paymentReference: readText(body, 'DatiPagamento/DettaglioPagamento/CodicePagamento'),
    },
    lineItems: findElements(body, 'DatiBeniServizi/DettaglioLinee').map(readLineItem),
    adjustments: readDecimals(general, 'DatiCassaPrevidenziale/ImportoContributoCassa').map(
      amount => createAdjustment(true, 'Pension fund contribution', amount),
    ),
    amountDue: sumAmounts(readDecimals(body, 'DatiPagamento/DettaglioPagamento/ImportoPagamento')),
    sellerAddressLines: readAddressLines(seller),
    buyerLines: removeEmptyLines([readPartyName(buyer), ...readAddressLines(buyer)]),
    notes: readTexts(general, 'Causale'),
  };
}

/** Reads an Italian FatturaPA file, which may hold a batch of invoices between the same parties. */
export function readFatturaPa(root: XmlElement): EInvoice[] {
  const header = findElement(root, 'FatturaElettronicaHeader');
  return findElements(root, 'FatturaElettronicaBody').map(body => readBody(header, body));
}
