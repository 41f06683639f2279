import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import {addScannedPage, drawLayout, generatePdf} from '../../../dev/fixtures/generatePdf.ts';
import {
  createInvoiceFixture,
  generatePdfInvoice,
  generateReceiptImage,
  generateScannedPdf,
  generateUblInvoice,
} from '../../../dev/fixtures/index.ts';
import {convertToEInvoice} from '../../../dev/fixtures/invoiceFixture.ts';
import {layOutInvoice} from '../../../src/extraction/layout/layOutInvoice.ts';
import {getFieldRegions, getFontPath} from '../../../src/extraction/layout/pageLayout.ts';
import {EXTRACTION_LIMITS} from '../../../src/extraction/limits.ts';
import {isGarbledText} from '../../../src/extraction/pdf/needsOcr.ts';
import {extractSuccessfully, runExtraction} from './testExtraction.ts';

const IBAN = 'GB82WEST12345698765432';
const OTHER_IBAN = 'DE89370400440532013000';
const layouts = layOutInvoice(convertToEInvoice(createInvoiceFixture({paymentIban: IBAN})));
const receipt = await generateReceiptImage();

describe('text layer', () => {
  it('is read without OCR', async () => {
    const result = await extractSuccessfully(await generatePdfInvoice());

    expect(result.method).toBe('text_layer');
    expect(result.text).toContain('Printer paper A4 2 3.25 20% 6.50');
  });

  it('is completed by OCR when only an image names the seller', async () => {
    const logo = await sharp({
      text: {
        text: 'Harbour Stationery Ltd',
        fontfile: getFontPath('Regular'),
        font: 'Inter',
        dpi: 400,
      },
    })
      .negate()
      .png()
      .toBuffer();
    const texts = layouts[0]!.texts.filter(({text}) => !text.includes('Harbour'));
    const content = await generatePdf(pdf => {
      pdf.addPage({size: 'A4'}).image(logo, 48, 24, {width: 200});
      drawLayout(pdf, {...layouts[0]!, texts});
    });

    expect(await extractSuccessfully(content)).toMatchObject({
      method: 'text_layer',
      fields: {vendorName: 'Harbour Stationery Ltd'},
    });
  });

  it('includes the values of form fields', async () => {
    const content = await generatePdf(pdf => {
      drawLayout(pdf.addPage({size: 'A4'}), layouts[0]!);
      pdf.font('Helvetica').initForm().formText('order', 48, 600, 200, 16, {value: 'Order 7781'});
    });

    expect((await extractSuccessfully(content)).text).toContain('Order 7781');
  });

  it.each([
    [
      'the page is rotated',
      (pdf: PDFKit.PDFDocument) =>
        Object.assign(pdf.addPage({size: 'A4'}).page.dictionary.data, {Rotate: 90}),
    ],
    [
      'the content is upside down',
      (pdf: PDFKit.PDFDocument) => pdf.addPage({size: 'A4'}).rotate(180, {origin: [297.5, 421]}),
    ],
  ])('gives an upright page and regions when %s', async (_name, addPage) => {
    const content = await generatePdf(pdf => {
      addPage(pdf);
      drawLayout(pdf, layouts[0]!);
    });

    const {pages, evidence} = await extractSuccessfully(content);

    expect(pages[0]!.height).toBeGreaterThan(pages[0]!.width);
    expect(evidence.paymentIban?.region?.y).toBeCloseTo(getFieldRegions(layouts).paymentIban!.y, 2);
  });

  it.each([
    ['7RWDO \x14\x15\x11\x13\x13 ,QYRLFH 1XPEHU \x15\x13\x17', true],
    ['!"#$% &\'#( )*+,- ./0"1 23$4', true],
    ['\uE001\uE002\uE003 \uE004\uE005', true],
    ['tOqXl kPzWm aBcD eFgH 12.00', true],
    ['Rechnung Nr. RE-2025/14 vom 03.02.2025: 1.234,50 € (inkl. 19% MwSt.) ------', false],
  ])('judges %j as garbled: %s', (text, expected) => {
    expect(isGarbledText(text)).toBe(expected);
  });
});

describe('OCR fallback', () => {
  it('reads a scan without a text layer', async () => {
    const result = await extractSuccessfully(await generateScannedPdf([receipt]));

    expect(result).toMatchObject({method: 'ocr', fields: {grossTotal: '12.00'}});
  });

  it('reads a page whose fonts have no Unicode map', async () => {
    const source = (await generatePdfInvoice()).toString('latin1');

    const result = await extractSuccessfully(
      Buffer.from(source.replaceAll('/ToUnicode', '/Discarded'), 'latin1'),
    );

    expect(result).toMatchObject({method: 'ocr', fields: {grossTotal: '12.00'}});
  });

  it('ignores the invisible layer of another OCR program', async () => {
    const content = await generatePdf(pdf => {
      addScannedPage(pdf, receipt);
      pdf.addContent('3 Tr').text('Total 72.00 GBP '.repeat(20), 20, 20);
    });

    expect((await extractSuccessfully(content)).fields.grossTotal).toBe('12.00');
  });

  it('reads a scan whose only text is a stamp', async () => {
    const content = await generatePdf(pdf => {
      addScannedPage(pdf, receipt);
      pdf.text('Scanned with a phone', 10, 10);
    });

    expect((await extractSuccessfully(content)).method).toBe('ocr');
  });
});

describe('embedded XML', () => {
  const embeddedXml = generateUblInvoice({invoiceNumber: 'XML-1'});

  it('takes precedence over the page', async () => {
    const result = await extractSuccessfully(await generatePdfInvoice({}, {embeddedXml}));

    expect(result).toMatchObject({method: 'xml', fields: {invoiceNumber: 'XML-1'}});
  });

  it('is skipped with ignoreEmbeddedXml', async () => {
    const result = await extractSuccessfully(await generatePdfInvoice({}, {embeddedXml}), {
      ignoreEmbeddedXml: true,
    });

    expect(result.fields.invoiceNumber).toBe('INV-20417');
  });

  it('gives way to the page when it is malformed', async () => {
    const content = await generatePdfInvoice({}, {embeddedXml: embeddedXml.subarray(0, 500)});

    expect((await extractSuccessfully(content)).method).toBe('text_layer');
  });
});

describe('payment codes', async () => {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({overrides: {wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer}});

  async function extractWithCode(lines: string[]) {
    const {image} = await writeBarcode(lines.join('\r\n'), {format: 'QRCode', scale: 4});
    const png = await image!.arrayBuffer();
    return extractSuccessfully(
      await generatePdf(pdf => {
        drawLayout(pdf.addPage({size: 'A4'}), layouts[0]!);
        pdf.image(png, 400, 600, {width: 90});
      }),
    );
  }

  const createEpcLines = (iban: string) => [
    'BCD',
    '002',
    '1',
    'SCT',
    '',
    'Vendor',
    iban,
    'EUR12',
    '',
    'RF18539007547034',
  ];

  it('takes the reference from an EPC code', async () => {
    expect((await extractWithCode(createEpcLines(IBAN))).fields.paymentReference).toBe(
      'RF18539007547034',
    );
  });

  it('takes IBAN and reference from a Swiss QR-bill', async () => {
    const [paymentIban, paymentReference] = [
      'CH4431999123000889012',
      '210000000003139471430009017',
    ];

    const {fields} = await extractWithCode([
      'SPC',
      '0200',
      '1',
      paymentIban,
      ...Array(23).fill(''),
      'QRR',
      paymentReference,
      '',
      'EPD',
    ]);

    expect(fields).toMatchObject({paymentIban, paymentReference});
  });

  it('is uncertain about an IBAN that differs from the printed one', async () => {
    const {evidence} = await extractWithCode(createEpcLines(OTHER_IBAN));

    expect(evidence.paymentIban).toMatchObject({confidence: 0.5, alternatives: [IBAN]});
  });
});

describe('protected and defective files', () => {
  it('opens a PDF that only restricts editing', async () => {
    const content = await generatePdfInvoice(
      {},
      {ownerPassword: 'owner', permissions: {modifying: false}},
    );

    expect((await extractSuccessfully(content)).fields.grossTotal).toBe('12.00');
  });

  it('reports a PDF that needs a password', async () => {
    const content = await generatePdfInvoice({}, {userPassword: 'secret'});

    expect(await runExtraction(content)).toMatchObject({cause: 'password_protected'});
  });

  it('reports a truncated PDF as damaged', async () => {
    expect(await runExtraction((await generatePdfInvoice()).subarray(0, 300))).toMatchObject({
      cause: 'damaged',
    });
  });

  it('refuses more scanned pages than OCR can read in time', async () => {
    const content = await generateScannedPdf(
      Array(EXTRACTION_LIMITS.ocrPageCount + 1).fill(receipt),
    );

    expect(await runExtraction(content)).toMatchObject({cause: 'too_many_pages'});
  });

  it('refuses a PDF beyond the page limit', async () => {
    const content = await generatePdf(pdf => {
      for (let index = 0; index <= EXTRACTION_LIMITS.pdfPageCount; index++) {
        pdf.addPage();
      }
    });

    expect(await runExtraction(content)).toMatchObject({cause: 'too_many_pages'});
  });
});
