import {z} from 'zod';
import type {ServerContext} from '../../../context.ts';
import type {DocumentRow} from '../../../documents/tables.ts';
import {isNegativeDecimal} from '../../../domain/money.ts';
import {getReadableName} from '../../../exports/originalsExport.ts';
import {DestinationError} from '../../destinationErrors.ts';
import {
  selectInvoiceValues,
  type Delivery,
  type DestinationAdapter,
} from '../destinationAdapter.ts';
import {readDocumentFile} from '../documentFile.ts';
import {createFrappeClient, type Filter, type FrappeClient} from './frappeClient.ts';
import {revokeTokens} from './oauth.ts';
import {
  buildPurchaseInvoice,
  DOCUMENT_MARKER_PREFIX,
  formatDataField,
  getDocumentMarker,
} from './purchaseInvoice.ts';

const INVOICE_DOCTYPE = 'Purchase Invoice';
const DRAFT_DOCSTATUS = 0;
const NOT_CANCELLED: Filter = ['docstatus', '<', 2];

const nameSchema = z.object({name: z.string()});

const invoiceSchema = z.object({
  name: z.string(),
  company: z.string(),
  docstatus: z.int(),
  modified: z.string(),
  bill_date: z.string().nullable(),
  grand_total: z.number(),
  remarks: z.string().nullable(),
});

type Invoice = z.infer<typeof invoiceSchema>;

/** `modified` after the last write. It is null while the outcome of a write is unknown. */
interface InvoiceCheckpoint {
  modified: string | null;
}

async function findOrCreateSupplier(
  client: FrappeClient,
  {vendorName, vendorTaxId}: DocumentRow,
): Promise<string> {
  const supplierName = formatDataField(vendorName ?? '') || 'Unknown supplier';
  const filters: Filter[] = [
    ...(vendorTaxId ? [['tax_id', '=', vendorTaxId] satisfies Filter] : []),
    ['supplier_name', '=', supplierName],
    ['name', '=', supplierName],
  ];
  for (const filter of filters) {
    const [supplier] = await client.listRecords('Supplier', [filter], nameSchema);
    if (supplier) {
      return supplier.name;
    }
  }
  const values = {supplier_name: supplierName, supplier_type: 'Company', tax_id: vendorTaxId};
  return (await client.saveRecord('Supplier', values)).name;
}

/** Returns the invoice of an earlier attempt. Rejects when an update is due and impossible. */
async function findOwnInvoice(
  client: FrappeClient,
  company: string,
  {document, record}: Delivery,
): Promise<(Invoice & {isEditable: boolean}) | undefined> {
  const filter: Filter =
    record.externalId === null
      ? ['remarks', 'like', `%${getDocumentMarker(document.id)}%`]
      : ['name', '=', record.externalId];
  const [invoice] = await client.listRecords(
    INVOICE_DOCTYPE,
    [filter, NOT_CANCELLED],
    invoiceSchema,
  );
  const checkpoint = record.checkpoint as InvoiceCheckpoint | null;
  const isEditable =
    invoice?.docstatus === DRAFT_DOCSTATUS &&
    invoice.company === company &&
    checkpoint !== null &&
    (checkpoint.modified ?? invoice.modified) === invoice.modified;
  if (record.externalId !== null && !isEditable) {
    throw new DestinationError('record_locked', 'the invoice was edited, submitted or deleted');
  }
  return invoice && {...invoice, isEditable};
}

/** `invoice` has the document's supplier and number, which suppliers reuse. */
function isSameInvoice(
  {bill_date, grand_total, remarks}: Invoice,
  {invoiceDate, grossTotal}: DocumentRow,
): boolean {
  // A credit note can carry the number of the invoice that it corrects.
  if (grand_total < 0 !== isNegativeDecimal(grossTotal ?? '0')) {
    return false;
  }
  if (bill_date === null || invoiceDate === null) {
    return true;
  }
  // The date of an invoice that was entered manually can be the day of its entry.
  return remarks?.includes(DOCUMENT_MARKER_PREFIX)
    ? bill_date === invoiceDate
    : bill_date.startsWith(invoiceDate.slice(0, 4));
}

/** An invoice that somebody else entered stands for the document if its total is the same. */
function adoptInvoice({name, grand_total}: Invoice, {document, record}: Delivery): string {
  if (record.sentAt) {
    throw new DestinationError('record_locked', 'the invoice still exists', {externalId: name});
  }
  if (grand_total !== Number(document.grossTotal)) {
    throw new DestinationError('already_exists', 'the existing invoice has another total', {
      remoteMessage: name,
    });
  }
  return name;
}

async function attachDocumentFile(
  context: ServerContext,
  client: FrappeClient,
  invoiceName: string,
  document: DocumentRow,
): Promise<void> {
  const file = await readDocumentFile(context, document);
  const filters: Filter[] = [
    ['attached_to_doctype', '=', INVOICE_DOCTYPE],
    ['attached_to_name', '=', invoiceName],
    ['file_size', '=', file.content.length],
  ];
  if ((await client.listRecords('File', filters, nameSchema)).length === 0) {
    const fileName = `${getReadableName(document)}.${file.extension}`;
    await client.attachFile(INVOICE_DOCTYPE, invoiceName, fileName, file);
  }
}

/** Creates a draft Purchase Invoice, and updates it until somebody changes it in ERPNext. */
export const erpnextAdapter: DestinationAdapter = {
  canUpdate: true,
  batchSize: 1,
  selectSentValues: document =>
    selectInvoiceValues({...document, paymentIban: null, paymentReference: null}),
  revokeAccess: revokeTokens,
  async sendDocuments(context, destination, [delivery]) {
    const {accounts} = destination;
    if (!accounts) {
      throw new DestinationError('setup_required', 'no company and accounts are chosen');
    }
    const {document, record, saveCheckpoint} = delivery;
    const client = createFrappeClient(context, destination);
    const ownInvoice = await findOwnInvoice(client, accounts.company, delivery);
    if (ownInvoice && !ownInvoice.isEditable) {
      return adoptInvoice(ownInvoice, delivery);
    }
    const supplier = await findOrCreateSupplier(client, document);
    if (!ownInvoice && document.invoiceNumber) {
      const filters: Filter[] = [
        ['company', '=', accounts.company],
        ['supplier', '=', supplier],
        ['bill_no', '=', formatDataField(document.invoiceNumber)],
        NOT_CANCELLED,
      ];
      const invoices = await client.listRecords(INVOICE_DOCTYPE, filters, invoiceSchema);
      const otherInvoice = invoices.find(invoice => isSameInvoice(invoice, document));
      if (otherInvoice) {
        await saveCheckpoint(null);
        return adoptInvoice(otherInvoice, delivery);
      }
    }

    await saveCheckpoint({modified: null});
    // With `modified`, Frappe refuses the update if the invoice has changed since it was read.
    const values = {
      ...buildPurchaseInvoice(document, supplier, accounts),
      modified: ownInvoice?.modified,
    };
    const {name, modified} = await client
      .saveRecord(INVOICE_DOCTYPE, values, ownInvoice?.name)
      .catch(async (error: unknown) => {
        const isRefused =
          error instanceof DestinationError && !['unavailable', 'timeout'].includes(error.code);
        if (ownInvoice && isRefused) {
          await saveCheckpoint({modified: ownInvoice.modified});
        }
        throw error;
      });
    await saveCheckpoint({modified});
    if (record.externalId === null) {
      await attachDocumentFile(context, client, name, document);
    }
    return name;
  },
};
