import {describe, expect, it} from 'vitest';
import {parseText} from './parseText.ts';

function parseRows(rows: string[], options?: Parameters<typeof parseText>[1]) {
  return parseText(
    ['Harbour Stationery Ltd', '4 Quay Road, London E16 1AG', '14 March 2025', ...rows].join('\n'),
    options,
  );
}

describe('totals', () => {
  it.each([
    ['Net', []],
    ['Subtotal', []],
    ['Subtotal', ['Visa  12.50']],
    ['Net', ['Cash  20.00', 'Change  7.50']],
  ])('keeps a printed %s, tax and total that disagree, followed by %j', (netLabel, paymentRows) => {
    const parsed = parseRows([
      'Paper  10.00',
      `${netLabel}  10.00`,
      'VAT 20%  2.00',
      'Total  12.50',
      ...paymentRows,
    ]);

    expect(parsed).toMatchObject({netTotal: '10.00', taxTotal: '2.00', grossTotal: '12.50'});
    expect(parsed.flaggedFields).toEqual(['netTotal', 'taxTotal', 'grossTotal']);
  });

  it('offers net plus tax as the first alternative to a total that disagrees', () => {
    const {evidence} = parseRows(['Net  10.00', 'VAT  2.00', 'Total  12.50']);

    expect(evidence.grossTotal?.alternatives[0]).toBe('12.00');
  });

  it('leaves an unknown tax empty', () => {
    expect(parseRows(['Paper  10.00', 'Total  10.00'])).toMatchObject({
      taxTotal: null,
      status: 'ready',
    });
  });

  it('flags two totals that nothing connects', () => {
    expect(parseRows(['Total  18.00', 'Total  13.00']).flaggedFields).toEqual(['grossTotal']);
  });

  it('flags a total that the payment contradicts', () => {
    expect(parseRows(['Total  18.00', 'Cash  20.00', 'Change  7.00']).flaggedFields).toEqual([
      'grossTotal',
    ]);
  });

  it('flags a net total when the total after tax is missing', () => {
    expect(
      parseRows(['Paper  10.00', 'Total excl. VAT  10.00', 'VAT  2.00']).flaggedFields,
    ).toContain('grossTotal');
  });

  it('flags a total that an illegible larger total follows', () => {
    expect(parseRows(['Amount  40.00', 'Tip  8', 'Total  4B.o']).flaggedFields).toContain(
      'grossTotal',
    );
  });

  it('flags an unchecked total that OCR is unsure of', () => {
    expect(parseRows(['Paper  3.00', 'Total  18.00'], {confidence: 0.9}).flaggedFields).toContain(
      'grossTotal',
    );
  });

  it('offers tendered minus change when the total is illegible', () => {
    const parsed = parseRows(['Paper  3.00', 'Cash  20.00', 'Change  11.20']);

    expect(parsed).toMatchObject({grossTotal: '8.80', flaggedFields: ['grossTotal']});
  });

  it('takes the total after a charge whose rounding is illegible', () => {
    const parsed = parseRows([
      'Total  49.60',
      'Service 10%  4.96',
      'VAT 6%  3.27',
      'Rounding  -0.0:3',
      'Total  57.80',
      'Card  57.80',
    ]);

    expect(parsed.grossTotal).toBe('57.80');
  });

  it('follows a rounding to a payment whose label is illegible', () => {
    expect(parseRows(['Total  41.48', 'Rounding  0.02', 'aster 5148  41.50']).grossTotal).toBe(
      '41.50',
    );
  });

  it('verifies a tax against the items when there is no subtotal', () => {
    const parsed = parseRows(['Samosa  5.99', 'Tax  0.57', 'Payment  6.56']);

    expect(parsed).toMatchObject({netTotal: '5.99', grossTotal: '6.56', status: 'ready'});
  });

  it('counts a tax that is named by its authority alone', () => {
    const parsed = parseRows([
      'Subtotal  14.85',
      'IL Sales  1.52',
      'City Tax  0.15',
      'Total  16.52',
    ]);

    expect(parsed.taxTotal).toBe('1.67');
  });

  it.each([
    'T0TAL  170. 00',
    'Totai  17O.OO',
    'TOTALAMOUNT  170,00',
    'Tatal  170 .00',
    'T O T A L  170.00',
  ])('reads the OCR errors in %j', row => {
    expect(parseRows(['Paper  20.00', row, 'Cash  200.00']).grossTotal).toBe('170.00');
  });

  it('flags a whole number whose decimal point OCR may have lost', () => {
    expect(parseRows(['Paper  20.10', 'Total  £5038']).flaggedFields).toContain('grossTotal');
  });

  it('flags a single minus sign that would make a purchase a refund', () => {
    const {flaggedFields, evidence} = parseRows(['Paper  10.00', 'Total  -10.00']);

    expect(flaggedFields).toEqual(['grossTotal']);
    expect(evidence.grossTotal?.alternatives).toContain('10.00');
  });

  it('does not take a mention of credit notes for a title', () => {
    const parsed = parseRows([
      'Returned goods are refunded by credit note only',
      'Paper  10.00',
      'Total  10.00',
    ]);

    expect(parsed).toMatchObject({isCreditNote: false, grossTotal: '10.00'});
  });

  it('points to the box in which the total was read', () => {
    const {evidence} = parseRows(['Total           10.00']);

    expect(evidence.grossTotal?.region).toMatchObject({pageNumber: 1, x: 0.5, y: 0.75});
  });
});

describe('line items', () => {
  it('keeps none when one is illegible, and leaves the total unflagged', () => {
    const parsed = parseRows([
      'Paper  6.50',
      'Pens  3.S',
      'Net  10.00',
      'VAT  2.00',
      'Total  12.00',
    ]);

    expect(parsed).toMatchObject({lineItems: [], hasUnreadLineItems: true, status: 'ready'});
  });

  it('stores tax-inclusive lines as net amounts with their rate', () => {
    const {lineItems} = parseRows(['Paper  2  6.00  12.00', 'Total  12.00', 'incl. VAT 20%  2.00']);

    expect(lineItems).toEqual([
      {description: 'Paper', quantity: '2', unitPrice: '5.00', taxRate: '20', amount: '10.00'},
    ]);
  });

  it('takes the description from the row above the numbers', () => {
    const {lineItems} = parseRows(['Copy paper', '5012345  3  2.00  6.00', 'Total  6.00']);

    expect(lineItems).toMatchObject([
      {description: 'Copy paper', quantity: '3', unitPrice: '2.00'},
    ]);
  });

  it('does not read the tax summary as items', () => {
    const {lineItems} = parseRows([
      'Paper  10.00',
      'Books  20.00',
      'VAT 20%  10.00  2.00',
      'VAT 5%  20.00  1.00',
      'Net  30.00',
      'Total  33.00',
    ]);

    expect(lineItems.map(item => item.description)).toEqual(['Paper', 'Books']);
  });

  it('prefers the items to their category totals', () => {
    const {lineItems} = parseRows([
      'Soup  6.00',
      'Steak  20.00',
      'Cider  4.00',
      'Food  26.00',
      'Drinks  4.00',
      'Total  30.00',
    ]);

    expect(lineItems.map(item => item.description)).toEqual(['Soup', 'Steak', 'Cider']);
  });

  it('gives no rate to items when the tax applies to some of them only', () => {
    const {lineItems} = parseRows([
      'Bread  3.00',
      'Soap  5.00',
      'Subtotal  8.00',
      'Tax 8%  0.40',
      'Total  8.40',
    ]);

    expect(lineItems.map(item => item.taxRate)).toEqual([null, null]);
  });
});
