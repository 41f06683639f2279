import {applyCreditSign, type EInvoice} from './eInvoice.ts';
import type {XmlElement} from './parseXml.ts';
import {readCii} from './readCii.ts';
import {readFatturaPa} from './readFatturaPa.ts';
import {readUbl} from './readUbl.ts';

/** Returns the invoices in an XML document, or none when it is of another kind. */
export function readEInvoices(root: XmlElement): EInvoice[] {
  switch (root.name) {
    case 'Invoice':
    case 'CreditNote':
    case 'SelfBilledInvoice':
    case 'SelfBilledCreditNote':
      return readUbl(root).map(applyCreditSign);
    case 'CrossIndustryInvoice':
    case 'CrossIndustryDocument':
      return readCii(root).map(applyCreditSign);
    case 'FatturaElettronica':
      return readFatturaPa(root).map(applyCreditSign);
    // The envelope in which Peppol access points deliver a document.
    case 'StandardBusinessDocument':
      return root.children.flatMap(readEInvoices);
    default:
      return [];
  }
}
