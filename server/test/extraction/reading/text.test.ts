import {describe, expect, it} from 'vitest';
import {decodeSteps} from '../../../src/extraction/ocr/decodeSteps.ts';
import {joinOverlappingBoxes} from '../../../src/extraction/ocr/joinOverlappingBoxes.ts';
import {
  hasDisputedDigit,
  mergeAccents,
  mergeCurrencySymbols,
} from '../../../src/extraction/ocr/mergeReadings.ts';
import {chooseReading} from '../../../src/extraction/ocr/rereadDoubtfulTexts.ts';

/** In `pattern`, `_` is a blank and `~`, `'` and `^` are blanks that may be a space, a dot and a slash. */
function decodePattern(pattern: string) {
  const steps = [...pattern].map(symbol => ({
    character: "_~'^".includes(symbol) ? '' : symbol,
    probability: 1,
    spaceProbability: symbol === '~' ? 0.1 : 0,
    separator: {character: symbol === '^' ? '/' : '.', probability: /['^]/.test(symbol) ? 0.1 : 0},
    rivalProbability: 0,
  }));
  return decodeSteps(steps).text;
}

describe('chooseReading', () => {
  const box = {centerX: 0, centerY: 0, width: 1, height: 1, angle: 0};

  it.each([
    ['completes an amount', '$56.3', '$56.38', '$56.38'],
    ['is more confident', 'KETTIE', 'KETTLE', 'KETTLE'],
    ['drops a letter', 'KETTLE', 'KTTLE', 'KETTLE'],
  ])('judges a second reading that %s', (_, first, second, expected) => {
    const reading = chooseReading(
      {box, text: first, confidence: 0.9},
      {box, text: second, confidence: 0.95},
    );

    expect(reading.text).toBe(expected);
  });
});

describe('decodeSteps', () => {
  it('collapses repeats unless a blank separates them', () => {
    expect(decodePattern('11_0_00')).toBe('100');
  });

  it.each([
    ["1_4_'_7_3", '14.73'],
    ['2_7_^_0_3_^_2_0_1_8', '27/03/2018'],
    ["4_1_'_7_3_5", '41735'],
  ])('restores a faint separator only in an amount or a date: %s', (pattern, expected) => {
    expect(decodePattern(pattern)).toBe(expected);
  });

  it('lowers the confidence of a line with a digit that has a rival', () => {
    const separator = {character: '.', probability: 0};
    const step = {character: '6', probability: 1, spaceProbability: 0, separator};

    expect(decodeSteps([{...step, rivalProbability: 0.3}]).confidence).toBeLessThan(0.88);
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
