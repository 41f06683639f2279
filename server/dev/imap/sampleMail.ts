import {createTransport, type SendMailOptions} from 'nodemailer';
import {generatePdf, generatePdfInvoice} from '../fixtures/generatePdf.ts';
import type {PeerMessage} from './imapPeer.ts';

const DAY_MS = 86_400_000;
const composer = createTransport({streamTransport: true, buffer: true, newline: 'windows'});

export interface SampleInvoice {
  vendorName: string;
  invoiceNumber: string;
  issuedAt: Date;
  /** A multiple of 5, so that the tax of 20% is a whole number. */
  netPounds: number;
}

export function getDateDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

export async function composeMessage(
  mail: SendMailOptions,
  receivedAt: Date = new Date(),
): Promise<PeerMessage> {
  const {message} = await composer.sendMail({
    from: 'Demo Sender <sender@example.com>',
    to: 'recipient@example.com',
    date: receivedAt,
    ...mail,
  });
  return {content: message as Buffer, receivedAt};
}

function getInvoiceRows({invoiceNumber, issuedAt, netPounds}: SampleInvoice): string[][] {
  return [
    ['12 Quay Street, Bristol BS1 4DJ, United Kingdom'],
    [`Invoice number: ${invoiceNumber}`],
    [`Invoice date: ${issuedAt.toISOString().slice(0, 10)}`],
    ['Description', 'Qty', 'Unit price', 'Amount'],
    ['Monthly service', '1', `£${netPounds}.00`, `£${netPounds}.00`],
    ['Subtotal', `£${netPounds}.00`],
    ['VAT 20%', `£${netPounds / 5}.00`],
    ['Total', `£${netPounds + netPounds / 5}.00`],
  ];
}

export function createInvoicePdf(invoice: SampleInvoice): Promise<Buffer> {
  const {vendorName, invoiceNumber, issuedAt, netPounds} = invoice;
  return generatePdfInvoice({
    vendorName,
    invoiceNumber,
    invoiceDate: issuedAt.toISOString().slice(0, 10),
    netTotal: `${netPounds}.00`,
    taxTotal: `${netPounds / 5}.00`,
    grossTotal: `${netPounds + netPounds / 5}.00`,
  });
}

export function createLetterPdf(): Promise<Buffer> {
  return generatePdf(pdf => {
    pdf.addPage().text('Meet at the north gate at nine. Bring boots, a coat and a packed lunch.');
    pdf.text('We follow the river to the old mill and come back through the woods before dark.');
  });
}

export async function composeInvoiceMessage(invoice: SampleInvoice): Promise<PeerMessage> {
  const {vendorName, invoiceNumber, issuedAt} = invoice;
  const attachments = [
    {filename: `${invoiceNumber}.pdf`, content: await createInvoicePdf(invoice)},
  ];
  const from = {name: vendorName, address: 'billing@vendor.example'};
  const subject = `Your invoice ${invoiceNumber}`;
  return composeMessage({from, subject, text: 'Your invoice is attached.', attachments}, issuedAt);
}

export function composeBodyReceipt(invoice: SampleInvoice, extraHtml = ''): Promise<PeerMessage> {
  const tableRows = getInvoiceRows(invoice).map(
    cells => `<tr>${cells.map(cell => `<td><p>${cell}</p></td>`).join('')}</tr>`,
  );
  return composeMessage(
    {
      from: {name: invoice.vendorName, address: 'no-reply@vendor.example'},
      subject: 'Your receipt',
      html: `<html><body>${extraHtml}<table>${tableRows.join('')}</table></body></html>`,
    },
    invoice.issuedAt,
  );
}

/** Returns six monthly invoices, a receipt in a body, a damaged invoice and personal mail. */
export async function createSampleMailbox(vendorName: string): Promise<PeerMessage[]> {
  const prefix = vendorName.slice(0, 3).toUpperCase();
  const createInvoice = (dayCount: number): SampleInvoice => ({
    vendorName,
    invoiceNumber: `${prefix}-${2400 - dayCount}`,
    issuedAt: getDateDaysAgo(dayCount),
    netPounds: 40 + 5 * (dayCount % 17),
  });
  const months = Array.from({length: 6}, (_, index) => 5 - index);
  const damagedPdf = {filename: 'invoice.pdf', content: '%PDF-1.7\nThe transfer ended here.'};
  return Promise.all([
    ...months.flatMap(month => [
      composeMessage(
        {subject: 'Lunch on Friday?', text: 'Same café?'},
        getDateDaysAgo(month * 30 + 9),
      ),
      composeInvoiceMessage(createInvoice(month * 30 + 4)),
    ]),
    composeMessage(
      {
        subject: 'Saturday’s walk',
        attachments: [{filename: 'route.pdf', content: await createLetterPdf()}],
      },
      getDateDaysAgo(3),
    ),
    composeMessage(
      {
        from: 'Ashby Print Co. <accounts@vendor.example>',
        subject: 'Invoice 5521',
        attachments: [damagedPdf],
      },
      getDateDaysAgo(2),
    ),
    composeBodyReceipt({...createInvoice(1), vendorName: 'Westline Rail Ltd'}),
  ]);
}
