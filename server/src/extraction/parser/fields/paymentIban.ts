import {createReading, getValues, rankCandidates, type Candidate} from '../text/candidates.ts';
import {getCellAt, hasConcept} from '../text/lineQueries.ts';
import type {FieldReading, Line} from '../text/model.ts';
import type {BuyerCells} from './buyerBlocks.ts';

const IBAN_LENGTHS = new Map(
  `AD24 AE23 AT20 BE16 BG22 BR29 CH21 CY28 CZ24 DE22 DK18 EE20 ES24 FI18 FR27 GB22 GI23 GR27 HR21
  HU28 IE22 IL23 IS26 IT27 LI21 LT20 LU20 LV21 MC27 MT31 NL18 NO15 PK24 PL28 PT25 QA29 RO24 RS22 SA24
  SE24 SI19 SK24 SM27 TR26 UA29`
    .split(/\s+/)
    .map(entry => [entry.slice(0, 2), Number(entry.slice(2))]),
);
const IBAN_START = /(?<![A-Za-z\d])(?:IBAN)?(?=([A-Z]{2}) ?[\dO]{2}((?:[ -]{0,2}[A-Z\d]){11,30}))/g;

/** Checks the ISO 7064 mod 97-10 checksum of an IBAN or an RF creditor reference. */
export function hasValidMod97Checksum(code: string): boolean {
  const digits = [...(code.slice(4) + code.slice(0, 4))].map(character => parseInt(character, 36));
  return BigInt(digits.join('')) % 97n === 1n;
}

/** Returns the IBAN's spellings with the letters that OCR reads for digits replaced. */
function getSpellings(iban: string, isOcr: boolean): string[] {
  const repairFrom = (start: number, text: string): string =>
    text.slice(0, start) + text.slice(start).replace(/O/g, '0').replace(/I/g, '1');
  const withCheckDigits = repairFrom(2, iban.slice(0, 4)) + iban.slice(4);
  const withBankLetters =
    withCheckDigits.slice(0, 4) +
    withCheckDigits.slice(4, 8).replace(/0/g, 'O').replace(/1/g, 'I') +
    iban.slice(8);
  return isOcr ? [iban, repairFrom(2, iban), repairFrom(8, withBankLetters)] : [iban];
}

function findIbans(line: Line): Candidate[] {
  return [...line.text.matchAll(IBAN_START)].flatMap(match => {
    const length = IBAN_LENGTHS.get(match[1] ?? '');
    const start = match.index + match[0].length;
    const text =
      length &&
      new RegExp(`^(?:[ -]{0,2}[A-Z\\d]){${length}}(?!\\d)`).exec(line.text.slice(start))?.[0];
    if (!text || (text.match(/\d/g)?.length ?? 0) < 8 || /ZZZ/.test(text)) {
      return [];
    }
    const printed = text.replace(/[ -]/g, '');
    const valid = getSpellings(printed, line.isOcr).find(
      spelling => /^..\d\d/.test(spelling) && hasValidMod97Checksum(spelling),
    );
    if (!valid && !/IBAN/i.test(line.text)) {
      return [];
    }
    const location = {line, span: {start, end: start + text.length}};
    return [{value: valid ?? printed, score: valid ? 1 : 0, location}];
  });
}

/** Reads the seller's IBAN. A labelled IBAN with a wrong checksum gets a low confidence. */
export function readPaymentIban(lines: Line[], buyerCells: BuyerCells): FieldReading | null {
  const ranked = rankCandidates(
    lines.flatMap(findIbans).filter(({location: {line, span}}) => {
      const cell = getCellAt(line, span.start);
      const previousLine = lines[line.index - 1];
      const isDebitedAccount =
        hasConcept(line.terms, 'directDebit') ||
        (previousLine?.cells.length === 1 && hasConcept(previousLine.terms, 'directDebit'));
      return !isDebitedAccount && !(cell && buyerCells.has(cell));
    }),
  );
  const [best] = ranked;
  return best ? createReading(best, best.score > 0 ? 0.98 : 0.5, getValues(ranked)) : null;
}
