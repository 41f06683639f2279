import {describe, expect, it} from 'vitest';
import {parseText} from './parseText.ts';

describe('noisy text', () => {
  it('counts a smaller unknown row under a tax as a local tax', () => {
    expect(parseText('Subtotal  45.00\nGST  2.25\nPLT  1.05\nTotal  48.30').taxTotal).toBe('3.30');
  });

  it('counts a misread "Tax" that completes the total', () => {
    expect(parseText('Subtotal  82.95\nTak  8.50\nTotal  91.45').taxTotal).toBe('8.50');
  });

  it('reads a date whose separators are lost', () => {
    expect(parseText('Receipt\n27 03 2018\nTotal  4.00').invoiceDate).toBe('2018-03-27');
  });

  it('prefers the timestamp to a date inside a sentence', () => {
    const text = '27.02.2020 15:56\nSumme  1,95\nMwSt  0,31\nAktion vom 28.01.2020 an den Kassen';

    expect(parseText(text).invoiceDate).toBe('2020-02-27');
  });

  it('prefers repeated local symbols to one foreign symbol beside the total', () => {
    const text = '75011 Paris France\nCafé  €2.00\nThé  €4.70\nTotal  £6.70\nCarte bleue  €6.70';

    expect(parseText(text).currency).toBe('EUR');
  });

  it('finds the total after more text than the parser reads', () => {
    const text = `${`${'x'.repeat(300)}\n`.repeat(800)}Total  4.00`;

    expect(parseText(text).grossTotal).toBe('4.00');
  });
});
