import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {getFontPath} from '../../extraction/layout/pageLayout.ts';
import type {ReceiptBody} from './receiptBody.ts';

const MARGIN = 56;
const COLUMN_GAP = 16;
const ROW_GAP = 6;
const MAX_ROW_COUNT = 400;
const MAX_CELL_COUNT = 6;
const MAX_CELL_LENGTH = 1000;

function drawRow(pdf: PDFKit.PDFDocument, row: string[]): void {
  const cells = [...row.slice(0, MAX_CELL_COUNT - 1), row.slice(MAX_CELL_COUNT - 1).join(' ')]
    .filter(cell => cell !== '')
    .map(cell => cell.slice(0, MAX_CELL_LENGTH));
  const rowWidth = pdf.page.width - 2 * MARGIN;
  // The first cell is a description and gets a double share. The others are right-aligned.
  const share = rowWidth / (cells.length + 1);
  const boxes = cells.map((text, index) => {
    const width = cells.length === 1 ? rowWidth : index === 0 ? 2 * share : share - COLUMN_GAP;
    const left = index === 0 ? MARGIN : MARGIN + (index + 1) * share + COLUMN_GAP;
    return {text, left, options: {width, align: index === 0 ? 'left' : 'right'} as const};
  });
  const height = Math.max(...boxes.map(box => pdf.heightOfString(box.text, box.options)), 0);
  if (pdf.y + height > pdf.page.height - MARGIN) {
    pdf.addPage();
  }
  const top = pdf.y;
  for (const box of boxes) {
    pdf.text(box.text, box.left, top, box.options);
  }
  pdf.y = top + height + ROW_GAP;
}

/** Typesets a mail body as a PDF with a text layer. The same body gives the same bytes. */
export function renderBodyPdf({senderName, headerLines, rows}: ReceiptBody): Promise<Buffer> {
  const pdf = new PDFDocument({size: 'A4', margin: MARGIN, info: {CreationDate: new Date(0)}});
  drawRow(pdf.font(getFontPath('SemiBold')).fontSize(18), [senderName]);
  pdf.font(getFontPath('Regular')).fontSize(10).fillColor('#555555');
  for (const line of headerLines) {
    drawRow(pdf, [line]);
  }
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(pdf.page.width - MARGIN, pdf.y)
    .stroke('#cccccc');
  pdf.moveDown().fillColor('black');
  for (const row of rows.slice(0, MAX_ROW_COUNT)) {
    drawRow(pdf, row);
  }
  pdf.end();
  return buffer(pdf);
}
