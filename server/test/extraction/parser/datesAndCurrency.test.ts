import {describe, expect, it} from 'vitest';
import {parseText} from './parseText.ts';

function parseRows(rows: string[], baseCurrency: string | null = null) {
  return parseText(['Corner Shop', ...rows, 'Total  12.00', 'Cash  12.00'].join('\n'), {
    baseCurrency,
  });
}

describe('invoice date', () => {
  it.each([
    '18/03/202512:30',
    '18/03/2512:30:59',
    '3/18/25,10:04 AM',
    "Mar18'25 07:34PM",
    "MAR.18 ' 25",
    '18MAR2025',
    '18 03/2025',
    '03:- 18-2025',
    '18/O3/2O25',
    'Order 100021918/03/2025 06:20',
    '18th of March, 2025',
    '18 de marzo de 2025',
    '2025年3月18日',
  ])('reads %j', row => {
    expect(parseRows([row]).invoiceDate).toBe('2025-03-18');
  });

  it('does not read an item and its price as a date', () => {
    expect(parseRows(['Salmon set  21.90', 'Mayo 10.50']).invoiceDate).toBeNull();
  });

  it('flags an ambiguous order and offers the other reading', () => {
    const {invoiceDate, evidence, flaggedFields} = parseRows(['03/04/2025']);

    expect(flaggedFields).toContain('invoiceDate');
    expect([invoiceDate, ...(evidence.invoiceDate?.alternatives ?? [])]).toEqual([
      '2025-04-03',
      '2025-03-04',
    ]);
  });

  it.each([
    ['an address', ['Austin, TX 78701'], 'GBP', '2025-03-04'],
    ['another date', ['Valid until 04/25/2025'], 'GBP', '2025-03-04'],
    ['the language', ['Merci de votre visite, à bientôt'], 'USD', '2025-04-03'],
    ['a dollar workspace', [], 'USD', '2025-03-04'],
    ['a sterling workspace', [], 'GBP', '2025-04-03'],
  ])('resolves the order from %s', (_, rows, baseCurrency, expected) => {
    expect(parseRows(['Date: 03/04/2025', ...rows], baseCurrency)).toMatchObject({
      invoiceDate: expected,
      flaggedFields: expect.not.arrayContaining(['invoiceDate']),
    });
  });

  it('discards a reading in the future', () => {
    expect(parseRows(['02/11/2026']).invoiceDate).toBe('2026-02-11');
  });

  it('flags a date that can only be in the future', () => {
    expect(parseRows(['25 December 2031']).flaggedFields).toContain('invoiceDate');
  });

  it('flags two different dates with equal labels', () => {
    expect(parseRows(['18/03/2025 10:00', '18/08/2025 10:01']).flaggedFields).toContain(
      'invoiceDate',
    );
  });

  it('prefers the date beside the number to one in a sentence', () => {
    const parsed = parseRows(
      ['Rechnung Nr. 4711 vom 30.10.2025', 'Rechnung gemäß Fahrt vom 29.10.2025'],
      'EUR',
    );

    expect(parsed).toMatchObject({
      invoiceDate: '2025-10-30',
      flaggedFields: expect.not.arrayContaining(['invoiceDate']),
    });
  });
});

describe('due date', () => {
  it.each([
    ['Terms: Net 30', '2025-02-19'],
    ['Terms: 2/10 net 30', '2025-02-19'],
    ['Conditions de paiement : 30 jours fin de mois', '2025-02-28'],
    ['Condiciones de pago: 15 días', '2025-02-04'],
    ['Pagamento: bonifico 60 gg', '2025-03-21'],
    ['Returns accepted within 30 days', null],
    ['2% Skonto bei Zahlung innerhalb 10 Tagen', null],
    ['Net 30.00', null],
  ])('reads %j as %s', (row, expected) => {
    expect(parseRows(['Invoice date: 2025-01-20', row]).dueDate).toBe(expected);
  });
});

describe('currency', () => {
  it.each([
    ['Toronto ON M5K 1A1', 'CAD'],
    ['(604) 555-0100', 'CAD'],
    ['(626) 555-0100', 'USD'],
    ['ABN 51 824 753 556', 'AUD'],
    ['Tel +65 6555 0100', 'SGD'],
    ['Austin, TX 78701', 'USD'],
  ])('resolves a dollar sign from %j, against the workspace', (row, expected) => {
    expect(parseRows([row, 'Paper  $12.00'], 'NZD').currency).toBe(expected);
  });

  it('resolves a dollar sign from the workspace when the document does not', () => {
    const {currency, flaggedFields} = parseRows(['Paper  $12.00'], 'CAD');

    expect(currency).toBe('CAD');
    expect(flaggedFields).not.toContain('currency');
  });

  it('flags a dollar sign that nothing resolves', () => {
    const {flaggedFields, evidence} = parseRows(['Paper  $12.00'], 'EUR');

    expect(flaggedFields).toContain('currency');
    expect(evidence.currency?.alternatives).toContain('CAD');
  });

  it('stays empty without any evidence', () => {
    expect(parseRows(['Paper  12.00']).currency).toBeNull();
  });

  it('does not read the start of an accented word as a currency mark', () => {
    expect(parseRows(['2 Frühstück  12.00', 'Vielen Dank für Ihren Einkauf']).currency).toBe('EUR');
  });

  it('does not take the currency of a converted total', () => {
    expect(parseRows(['CHE-123.456.789 MWST', 'Entspricht  12.60 EUR']).currency).toBe('CHF');
  });

  it('does not take a dish for an address', () => {
    expect(parseRows(['New York strip  12.00'], 'GBP').currency).toBe('GBP');
  });
});
