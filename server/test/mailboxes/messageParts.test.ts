import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {hasTotalRow, mayHaveReceiptBody} from '../../src/mailboxes/messages/billingTerms.ts';
import {getHtmlRows, getPlainTextRows} from '../../src/mailboxes/messages/bodyRows.ts';
import {selectParts} from '../../src/mailboxes/messages/partSelection.ts';
import {extractReceiptBody} from '../../src/mailboxes/messages/receiptBody.ts';

function selectFiles(type: string, name: string, size: number, disposition = 'attachment') {
  const childNodes = [{part: '1', type, size, disposition, parameters: {name}}];
  return selectParts({type: 'multipart/mixed', childNodes}).files;
}

describe('selectParts', () => {
  it.each([
    ['application/pdf', '', 900, 'inline'],
    ['application/octet-stream', 'SCAN.PDF', 900, 'attachment'],
    ['application/octet-stream', '2024.0031', 900, 'attachment'],
    ['text/xml', 'ubl.xml', 900, 'attachment'],
    ['image/heic', 'IMG_0001.HEIC', 900_000, 'inline'],
    ['image/png', 'receipt.png', 9_000, 'attachment'],
  ])('takes %s "%s"', (type, name, size, disposition) => {
    expect(selectFiles(type, name, size, disposition)).toHaveLength(1);
  });

  it.each([
    ['image/png', 'image001.png', 4_000],
    ['image/jpeg', 'company-logo.jpg', 90_000],
    ['image/gif', 'animation.gif', 90_000],
    ['application/pkcs7-signature', 'smime.p7s', 5_000],
    ['application/octet-stream', 'holiday.mov', 9_000_000],
  ])('leaves %s "%s"', (type, name, size) => {
    expect(selectFiles(type, name, size)).toEqual([]);
  });
});

describe('getHtmlRows', () => {
  it('keeps paragraphs in neighbouring cells on one row', () => {
    const html =
      '<p>Thanks</p><table><tr><td></td><td><p>Total</p></td><td><p>&pound;12.<b>50</b></p></td></tr></table>';

    expect(getHtmlRows(html)).toEqual([['Thanks'], ['Total', '£12.50']]);
  });

  it('keeps nested layout tables in neighbouring cells on one row', () => {
    const createCell = (text: string) => `<td><table><tr><td>${text}</td></tr></table></td>`;
    const html = `<table><tr>${createCell('Tax')}${createCell('2.00')}</tr><tr>${createCell('End')}</tr></table>`;

    expect(getHtmlRows(html)).toEqual([['Tax', '2.00'], ['End']]);
  });

  it('drops styles, scripts and hidden text', () => {
    const html =
      '<style>p{}</style><script>1</script><div style="display: none"><br>Preview</div>Shown';

    expect(getHtmlRows(html)).toEqual([['Shown']]);
  });

  it('keeps all visible text in order, however the tags are nested', () => {
    const tag = fc.constantFrom(
      ...['table', 'tr', 'td', 'p', 'b', 'br'].flatMap(name => [`<${name}>`, `</${name}>`]),
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(tag, fc.nat().map(String)), {maxLength: 60}), tokens => {
        const expected = tokens.filter(token => !token.startsWith('<')).join('');

        expect(getHtmlRows(tokens.join('')).flat().join('')).toBe(expected);
      }),
      {seed: 1},
    );
  });
});

describe('receipt bodies', () => {
  it('finds a total in aligned plain text', () => {
    expect(hasTotalRow(getPlainTextRows('Coffee    3.20\r\n> Total     3.20'))).toBe(true);
  });

  it('drops the note above a forwarded receipt and takes the original sender', () => {
    const rows = getPlainTextRows(
      'Private note\nFrom: Westline Rail <a@rail.example>\nTotal  £5.00',
    );

    expect(extractReceiptBody({subject: 'Fwd: Your receipt'}, rows)).toMatchObject({
      senderName: 'Westline Rail',
      rows: [['Total', '£5.00']],
    });
  });

  it('does not take a sentence about money for a total', () => {
    expect(hasTotalRow([['I think the total for last night came to about £48.50 each']])).toBe(
      false,
    );
  });

  it.each([
    ['Lunch on Friday?', 'friend@example.com'],
    ['Re: Your receipt', 'friend@example.com'],
  ])('does not download the body of "%s"', (subject, sender) => {
    expect(mayHaveReceiptBody(subject, sender)).toBe(false);
  });
});
