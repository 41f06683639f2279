import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {createInvoiceFixture, generateUblInvoice} from '../../../dev/fixtures/index.ts';
import {convertToEInvoice} from '../../../dev/fixtures/invoiceFixture.ts';
import {evaluateExtractionResult} from '../../../src/domain/extractionResult.ts';
import {ExtractionError} from '../../../src/extraction/ExtractionError.ts';
import {layOutInvoice} from '../../../src/extraction/layout/layOutInvoice.ts';
import {parseXml} from '../../../src/extraction/xml/parseXml.ts';
import {readEInvoices} from '../../../src/extraction/xml/readEInvoices.ts';
import {extractSuccessfully, runExtraction} from './testExtraction.ts';
import {CII_INVOICE, createFatturaPa, ZUGFERD_1_INVOICE} from './xmlSamples.ts';

const UBL_INVOICE = generateUblInvoice({vendorName: 'Café € & Söhne'}).toString();
const SEED = 20250314;

function readInvoice(xml: string | Buffer) {
  return readEInvoices(parseXml(Buffer.from(xml)))[0];
}

describe('syntaxes', () => {
  it('reads every field and line of a UBL invoice', () => {
    const fixture = createInvoiceFixture({
      vendorTaxId: 'GB123456789',
      dueDate: '2025-04-13',
      paymentIban: 'GB82WEST12345698765432',
      paymentReference: '000123',
    });
    const {fields, lineItems} = convertToEInvoice(fixture);

    expect(readInvoice(generateUblInvoice(fixture))).toMatchObject({fields, lineItems});
  });

  it.each([
    ['CII', CII_INVOICE],
    ['ZUGFeRD 1', ZUGFERD_1_INVOICE],
  ])('reads %s', (_name, xml) => {
    expect(readInvoice(xml)).toMatchObject({
      fields: {
        vendorTaxId: 'DE123456789',
        invoiceNumber: '0042',
        invoiceDate: '2025-03-14',
        taxTotal: '1.90',
        grossTotal: '11.90',
      },
      lineItems: [
        {description: 'Screws', quantity: '200', unitPrice: '0.05', taxRate: '19', amount: '10.00'},
      ],
    });
  });

  it('sums the totals of a FatturaPA invoice over its tax rates', () => {
    expect(readInvoice(createFatturaPa(1))?.fields).toMatchObject({
      vendorTaxId: 'IT01234567890',
      netTotal: '30.00',
      taxTotal: '6.60',
      grossTotal: '36.60',
    });
  });

  it('unwraps a Peppol envelope', () => {
    const xml = `<StandardBusinessDocument><StandardBusinessDocumentHeader/>${CII_INVOICE}</StandardBusinessDocument>`;

    expect(readInvoice(xml)?.fields.invoiceNumber).toBe('0042');
  });

  it.each([
    ['a UBL credit note', UBL_INVOICE.replace(/(<\/?)Invoice\b/g, '$1CreditNote'), '-12.00'],
    ['a CII credit note', CII_INVOICE.replace('>380<', '>381<'), '-11.90'],
    ['a FatturaPA credit note', createFatturaPa(1).replace('TD01', 'TD04'), '-36.60'],
    [
      'a credit note that is already negative',
      generateUblInvoice({grossTotal: '-5.00'}).toString().replace('>380<', '>381<'),
      '-5.00',
    ],
  ])('gives %s a negative total', (_name, xml, grossTotal) => {
    expect(readInvoice(xml)).toMatchObject({isCreditNote: true, fields: {grossTotal}});
  });
});

describe('serialisations', () => {
  it.each([
    ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${UBL_INVOICE}`)],
    ['UTF-16', Buffer.from(`\uFEFF${UBL_INVOICE.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
    [
      'windows-1252',
      Buffer.from(UBL_INVOICE.replace('UTF-8', 'windows-1252').replace('€', '\x80'), 'latin1'),
    ],
    [
      'ISO-8859-15',
      Buffer.from(UBL_INVOICE.replace('UTF-8', 'ISO-8859-15').replace('€', '\xa4'), 'latin1'),
    ],
    ['character references', UBL_INVOICE.replace('é', '&#233;').replace('€', '&#x20AC;')],
    ['CDATA', UBL_INVOICE.replace('&amp;', '<![CDATA[&]]>')],
    ['other prefixes', UBL_INVOICE.replaceAll('cbc', 'ns2').replaceAll('cac', 'ns3')],
    ['a leading blank line', `\r\n${UBL_INVOICE}`],
    [
      'a large attachment',
      UBL_INVOICE.replace(
        '<cac:PaymentMeans>',
        `<cac:Attachment><cbc:EmbeddedDocumentBinaryObject>${'QUJD'.repeat(2_500_000)}</cbc:EmbeddedDocumentBinaryObject></cac:Attachment>$&`,
      ),
    ],
  ])('reads the same invoice with %s', (_name, xml) => {
    expect(readInvoice(xml)).toEqual(readInvoice(UBL_INVOICE));
  });
});

describe('documents', () => {
  it('is ready as issued, even when the totals disagree', async () => {
    const result = await extractSuccessfully(generateUblInvoice({grossTotal: '12.50'}));

    expect(evaluateExtractionResult(result)).toMatchObject({status: 'ready', grossTotal: '12.50'});
  });

  it('continues a long invoice on further pages', async () => {
    const lineItems = Array(40).fill(createInvoiceFixture().lineItems[0]);

    const {pages, evidence} = await extractSuccessfully(generateUblInvoice({lineItems}));

    expect(pages).toHaveLength(2);
    expect(evidence.grossTotal?.region?.pageNumber).toBe(2);
  });

  it('sends a batch of several invoices to review', async () => {
    const result = await extractSuccessfully(Buffer.from(createFatturaPa(2)));

    expect(result.pages).toHaveLength(2);
    expect(evaluateExtractionResult(result).status).toBe('needs_review');
  });

  it.each(['<rss><title>News</title></rss>', '<Invoice><Template>Blank</Template></Invoice>'])(
    'finds no invoice in %s',
    async xml => {
      expect(evaluateExtractionResult(await extractSuccessfully(Buffer.from(xml))).status).toBe(
        'not_invoice',
      );
    },
  );

  it.each([
    ['truncation', UBL_INVOICE.slice(0, 900), 'damaged', /malformed/],
    ['a wrong encoding', Buffer.from(UBL_INVOICE, 'latin1'), 'damaged', /UTF-8/],
    ['a decimal comma', UBL_INVOICE.replace('12.00', '12,00'), 'damaged', /TaxInclusiveAmount/],
    ['an impossible date', UBL_INVOICE.replace('03-14', '02-30'), 'damaged', /IssueDate/],
    ['entity declarations', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 'damaged', /entities/],
    ['deep nesting', `${'<a>'.repeat(100)}${'</a>'.repeat(100)}`, 'too_large', /nested/],
    ['too much text', `<a>${'b'.repeat(8_000_000)}</a>`, 'too_large', /characters/],
    ['too many tags', `<a>${'<b/>'.repeat(400_000)}</a>`, 'too_large', /tags/],
  ])('names the cause for %s', async (_name, xml, cause, message) => {
    expect(await runExtraction(Buffer.from(xml))).toEqual({
      outcome: 'failed',
      cause,
      message: expect.stringMatching(message),
    });
  });
});

describe('properties', () => {
  it('returns any vendor name and amount unchanged', () => {
    const vendorName = fc
      .stringMatching(/^[!-~ä€][ -~ä€]{0,30}[!-~]$/)
      .map(name => name.replace(/ +/g, ' '));
    const grossTotal = fc.stringMatching(/^-?[1-9]\d{0,14}\.\d\d$/);
    fc.assert(
      fc.property(fc.record({vendorName, grossTotal}), fields => {
        expect(readInvoice(generateUblInvoice(fields))?.fields).toMatchObject(fields);
      }),
      {seed: SEED, numRuns: 150},
    );
  });

  it('either reads and lays out a mutated invoice or reports a defect', () => {
    const sample = fc.constantFrom(UBL_INVOICE, CII_INVOICE, createFatturaPa(1));
    const insertion = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.constantFrom('<', '&', '&#0;', '&#xD800;', '<__proto__/>', ']]>', '-', '9'.repeat(40)),
    );
    fc.assert(
      fc.property(sample, fc.nat(), fc.nat(12), insertion, (xml, position, removedLength, text) => {
        const tagEnds = [...xml.matchAll(/>/g)];
        const start = tagEnds[position % tagEnds.length]!.index + 1;
        const mutated = xml.slice(0, start) + text + xml.slice(start + removedLength);
        try {
          readEInvoices(parseXml(Buffer.from(mutated))).forEach(invoice => layOutInvoice(invoice));
        } catch (error) {
          expect(error).toBeInstanceOf(ExtractionError);
        }
      }),
      {seed: SEED, numRuns: 400},
    );
  });
});
