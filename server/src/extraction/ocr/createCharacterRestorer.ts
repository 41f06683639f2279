import type {Raster} from '../image/raster.ts';
import type {PositionedText} from '../text/textBox.ts';
import {createLineReader} from './createLineReader.ts';
import {findHeaderTexts} from './findHeaderTexts.ts';
import {hasDisputedDigit, mergeAccents, mergeCurrencySymbols} from './mergeReadings.ts';

const AMOUNT = /(?<![\d.,])\d+(?:[.,]\d{3})*[.,]\d\d(?![.,]?\d| ?%)/;
/** Currency symbols that the recognizer reads itself. */
const LEGIBLE_CURRENCY = /\$ ?\d|\bRM(?![A-Za-z])/;
/** When none of the largest amounts has a symbol, the others are not read again. */
const PROBE_COUNT = 3;
const MAX_AMOUNT_COUNT = 30;
const DISPUTED_CONFIDENCE = 0.5;
const MIN_KEYWORD_COUNT = 2;

const LANGUAGE_KEYWORDS = [
  {
    language: 'deu',
    pattern:
      /\b(gmbh|mwst|ust|summe|gesamt|betrag|rechnung|danke?|vielen|datum|netto|brutto|uhr)\b/gi,
  },
  {
    language: 'fra',
    pattern: /\b(tva|ttc|ht|siret|merci|montant|rue|facture|sarl|votre|visite|caisse)\b/gi,
  },
  {
    language: 'spa',
    pattern: /\b(iva|[cn]if|gracias|importe|factura|fecha|calle|visita|efectivo|tarjeta)\b/gi,
  },
] as const;

export type CharacterRestorer = (
  image: Raster,
  texts: PositionedText[],
  pageNumber: number,
) => Promise<PositionedText[]>;

/** Returns the texts that contain an amount, the one with the most minor units first. */
function findAmountTexts(texts: PositionedText[]): PositionedText[] {
  const getMinorUnits = ({text}: PositionedText): number =>
    Number(AMOUNT.exec(text)?.[0].replace(/\D/g, ''));
  return texts
    .filter(({text}) => AMOUNT.test(text))
    .sort((first, second) => getMinorUnits(second) - getMinorUnits(first));
}

function detectAccentedLanguage(pageText: string): 'deu' | 'fra' | 'spa' | undefined {
  return LANGUAGE_KEYWORDS.map(({language, pattern}) => ({
    language,
    count: pageText.match(pattern)?.length ?? 0,
  }))
    .filter(({count}) => count >= MIN_KEYWORD_COUNT)
    .sort((first, second) => second.count - first.count)[0]?.language;
}

/** Restores € and £ beside amounts, and the accents of the first lines, where the vendor is named. */
export function createCharacterRestorer(): CharacterRestorer {
  const lineReaders = {
    eng: createLineReader('eng'),
    deu: createLineReader('deu'),
    fra: createLineReader('fra'),
    spa: createLineReader('spa'),
  };

  async function restoreCurrencySymbols(image: Raster, texts: PositionedText[]): Promise<void> {
    let hasSymbol = false;
    for (const [index, entry] of findAmountTexts(texts).slice(0, MAX_AMOUNT_COUNT).entries()) {
      if (index >= PROBE_COUNT && !hasSymbol) {
        return;
      }
      const secondReading = await lineReaders.eng(image, entry.box);
      if (hasDisputedDigit(entry.text, secondReading)) {
        entry.confidence = Math.min(entry.confidence, DISPUTED_CONFIDENCE);
      }
      entry.text = mergeCurrencySymbols(entry.text, secondReading);
      hasSymbol ||= /[€£]/.test(secondReading);
    }
  }

  return async (image, originalTexts, pageNumber) => {
    const texts = originalTexts.map(text => ({...text}));
    const pageText = texts.map(({text}) => text).join('\n');
    if (!LEGIBLE_CURRENCY.test(pageText)) {
      await restoreCurrencySymbols(image, texts);
    }
    const language = pageNumber === 1 ? detectAccentedLanguage(pageText) : undefined;
    if (language) {
      for (const entry of findHeaderTexts(texts)) {
        entry.text = mergeAccents(entry.text, await lineReaders[language](image, entry.box));
      }
    }
    return texts;
  };
}
