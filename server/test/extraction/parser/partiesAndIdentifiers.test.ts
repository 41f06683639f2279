import {describe, expect, it} from 'vitest';
import {parseText} from './parseText.ts';

const ADDRESS = '4 Quay Road, London E16 1AG';

function parseRows(rows: string[], options?: Parameters<typeof parseText>[1]) {
  return parseText([...rows, '14 March 2025', 'Total  12.00', 'Cash  12.00'].join('\n'), options);
}

describe('vendor name', () => {
  it.each([
    [['Harbour Stationery', 'Ltd'], 'Harbour Stationery Ltd'],
    [['THREE BELLS', 'BISTRO & CAFE'], 'THREE BELLS BISTRO & CAFE'],
    [['Go1den Sp0on Ltd (1234567-A)'], 'Golden Spoon Ltd'],
    [['PAID', 'Harbour Stationery'], 'Harbour Stationery'],
    [['Operated by: Harbour Foods Ltd'], 'Harbour Foods Ltd'],
    [["Bill's Diner"], "Bill's Diner"],
    [['SERI MAJU 5ON.BHO'], 'SERI MAJU SDN BHD'],
    [['Quay Mobile'], 'Quay Mobile'],
    [['Harbour Stationery Invoice'], 'Harbour Stationery'],
    [['Harbour Pharmacy', '(LLP0007299-LGN)'], 'Harbour Pharmacy'],
  ])('reads %j', (rows, expected) => {
    expect(parseRows([...rows, ADDRESS]).vendorName).toBe(expected);
  });

  it.each([
    ['a town', ['8030 Ridge Parkway', 'Durham, NC 27713']],
    ['a street without a street word', ['Am Hof 3', '06108 Halle']],
    ['a column heading', [ADDRESS, 'EUR']],
    ['opening hours', [ADDRESS, 'MO.-SA 9 - 20']],
  ])('does not take %s for the name', (_, rows) => {
    expect(parseRows(rows).vendorName).toBeNull();
  });

  it('offers the web address, flagged, when the name is only in a logo', () => {
    const parsed = parseRows([ADDRESS, 'www.harbour-books.co.uk']);

    expect(parsed).toMatchObject({vendorName: 'Harbour Books', flaggedFields: ['vendorName']});
  });

  it('flags a brand above another company, and offers both', () => {
    const {vendorName, evidence, flaggedFields} = parseRows([
      'Sunny Subs',
      'Quayside Catering Ltd',
      ADDRESS,
    ]);

    expect(flaggedFields).toEqual(['vendorName']);
    expect([vendorName, ...(evidence.vendorName?.alternatives ?? [])]).toEqual([
      'Quayside Catering Ltd',
      'Sunny Subs',
    ]);
  });

  it("flags an invoice's logo when the footer names another company", () => {
    const {flaggedFields} = parseRows([
      'Brewmaster'.padEnd(70) + 'Invoice 1042',
      'www.brewmaster.example',
      ADDRESS,
      'Description  Quantity  Amount',
      'Quayside Retail Ltd  VAT No GB123456789',
    ]);

    expect(flaggedFields).toContain('vendorName');
  });

  it('accepts a name above a street without a postal code', () => {
    const parsed = parseRows(['Westline Cycles', '21 The Green, Exeter'], {baseCurrency: 'GBP'});

    expect(parsed).toMatchObject({vendorName: 'Westline Cycles', status: 'ready'});
  });

  it('flags a name that only describes a kind of business', () => {
    expect(parseRows(['BISTRO & CAFE', ADDRESS]).flaggedFields).toEqual(['vendorName']);
  });

  it('flags a short name that OCR is not sure of', () => {
    expect(parseRows(['Kiosko', ADDRESS], {confidence: 0.93}).flaggedFields).toEqual([
      'vendorName',
    ]);
  });

  it('does not take a customer printed under the title', () => {
    const parsed = parseRows([
      'Harbour Hardware',
      ADDRESS,
      'Tel 020 7946 0100',
      'TAX INVOICE',
      'Example Builders Ltd',
      'Receipt #: 00084670',
    ]);

    expect(parsed.vendorName).toBe('Harbour Hardware');
  });
});

describe('header key', () => {
  it('is the same for two receipts of a shop, despite OCR errors', () => {
    const first = parseRows(['Golden Spoon', ADDRESS, 'Order 1001']);
    const second = parseRows(['GO1DEN SP0 ON', ADDRESS, 'Order 2417']);

    expect(first.headerKey).toEqual(expect.any(String));
    expect(second.headerKey).toBe(first.headerKey);
  });

  it('differs between shops at one address', () => {
    expect(parseRows(['Golden Spoon', ADDRESS]).headerKey).not.toBe(
      parseRows(['Silver Fork', ADDRESS]).headerKey,
    );
  });
});

describe('invoice number', () => {
  it.each([
    [['Rechnung Nr. 77812'], '77812'],
    [['Facture n°562044387'], '562044387'],
    [['Nº de factura: A/145'], 'A/145'],
    [['Invoice No. : CR 1803/0064'], 'CR 1803/0064'],
    [['FACTURA', 'Número: 2025-19'], '2025-19'],
    [['Order # 555001', 'Invoice # 1042'], '1042'],
    [['Invoice date: 2025-03-14'], null],
    [['TAX INVOICE - ABN 51 824 753 556'], null],
    [['Order # 39'], null],
  ])('reads %j as %s', (rows, expected) => {
    expect(parseRows(rows).invoiceNumber).toBe(expected);
  });
});

describe('tax ID', () => {
  it("skips the customer's VAT number", () => {
    expect(parseRows(['N° TVA client  FR83404833048', 'TVA : FR40303265045']).vendorTaxId).toBe(
      'FR40303265045',
    );
  });

  it('prefers the VAT number to the national tax number', () => {
    expect(
      parseRows(['Steuernummer: 201/113/40209', 'USt-IdNr.: DE 136 695 976']).vendorTaxId,
    ).toBe('DE136695976');
  });

  it("does not take a card terminal's UID", () => {
    expect(parseRows(['UID: 715615506682']).vendorTaxId).toBeNull();
  });
});

describe('IBAN and reference', () => {
  it('repairs OCR letters when the checksum confirms it', () => {
    expect(parseRows(['IBAN NL91 ABNA O417 I643 OO']).paymentIban).toBe('NL91ABNA0417164300');
  });

  it('flags a labelled IBAN with a wrong checksum', () => {
    expect(parseRows(['IBAN DE89 3704 0044 0532 0130 01']).flaggedFields).toContain('paymentIban');
  });

  it('does not take "facture à régler" for the heading "facturé à"', () => {
    const parsed = parseRows([
      'Facture à régler par virement :',
      'IBAN FR14 2004 1010 0505 0001 3M02 606',
    ]);

    expect(parsed.paymentIban).toBe('FR1420041010050500013M02606');
  });

  it('reads a creditor reference without a label', () => {
    expect(parseRows(['RF18 5390 0754 7034']).paymentReference).toBe('RF18539007547034');
  });
});
