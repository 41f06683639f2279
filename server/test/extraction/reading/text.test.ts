import {describe, expect, it} from 'vitest';
import {decodeSteps} from '../../../src/extraction/ocr/decodeSteps.ts';
import {joinOverlappingBoxes} from '../../../src/extraction/ocr/joinOverlappingBoxes.ts';
import {
  hasDisputedDigit,
  mergeAccents,
  mergeCurrencySymbols,
} from '../../../src/extraction/ocr/mergeReadings.ts';

/** In `pattern`, `_` is a blank and `~` a blank with a low probability of a space. */
function decodePattern(pattern: string) {
  const steps = [...pattern].map(symbol => ({
    character: '_~'.includes(symbol) ? '' : symbol,
    probability: 1,
    spaceProbability: symbol === '~' ? 0.1 : 0,
  }));
  return decodeSteps(steps).text;
}

describe('decodeSteps', () => {
  it('collapses repeats unless a blank separates them', () => {
    expect(decodePattern('11_0_00')).toBe('100');
  });

  it('accepts an improbable space at a wide gap', () => {
    expect(decodePattern('2_0_2_5_~_1_4')).toBe('2025 14');
  });

  it('accepts an improbable space before a capitalised word', () => {
    expect(decodePattern('D_e_l_i~B_a_r')).toBe('Deli Bar');
  });

  it('rejects an improbable space at the normal pitch', () => {
    expect(decodePattern('P_L~A_T_E')).toBe('PLATE');
  });
});

describe('merging a second reading', () => {
  it.each([
    ['Total f216.00', 'Total £216.00', 'Total £216.00'],
    ['7,99', '€799', '€7,99'],
    ['8,20e', '8,20€', '8,20 €'],
    ['8,20 C', '8,20 € C', '8,20 € C'],
    ['COFFEE 3.50', 'COFFEE £3.50', 'COFFEE £3.50'],
    ['23.49', '£3.49', '23.49'],
  ])('merges the symbols of %j and %j to %j', (text, secondReading, expected) => {
    expect(mergeCurrencySymbols(text, secondReading)).toBe(expected);
  });

  it('detects a first digit that may be a currency symbol', () => {
    expect(hasDisputedDigit('23.49', '£3.49')).toBe(true);
  });

  it('adopts only words that differ in accented letters', () => {
    expect(mergeAccents('Miller StraBe Sohne', 'Müller Straße Böhme')).toBe('Müller Straße Sohne');
  });
});

describe('joinOverlappingBoxes', () => {
  const box = {centerX: 50, centerY: 10, width: 100, height: 20, angle: 0};

  it('joins boxes that share a character', () => {
    expect(joinOverlappingBoxes([box, {...box, centerX: 140}])).toEqual([
      {...box, centerX: 95, width: 190},
    ]);
  });

  it.each([
    ['the next column', {centerX: 160}],
    ['the next line', {centerY: 25}],
  ])('keeps a box in %s apart', (_name, position) => {
    expect(joinOverlappingBoxes([box, {...box, ...position}])).toHaveLength(2);
  });
});
