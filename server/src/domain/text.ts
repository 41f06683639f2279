import {MAX_TEXT_FIELD_LENGTH} from './limits.ts';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u2018\u2019\u02bc]/g;
/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** Letters and digits of any script, continued by a period or comma between two digits. */
const WORD = /(?:\d[.,](?=\d)|[a-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff])+/g;
const LEGAL_FORMS = new Set(
  (
    'ab ag bhd bv co company corp corporation ek gbr gmbh inc kg limited llc llp ltd nv ohg oy ' +
    'plc pte pty sa sarl sas sdn se sl spa srl ug'
  ).split(' '),
);

/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits `text` into folded words without punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text.replace(APOSTROPHES, '')).match(WORD) ?? [];
}

/** Returns the key under which spellings of one vendor compare equal, or null without a name. */
export function getVendorKey(vendorName: string | null): string | null {
  const words = splitWords((vendorName ?? '').replace(/\./g, ''));
  while (words.length > 1 && LEGAL_FORMS.has(words[words.length - 1] ?? '')) {
    words.pop();
  }
  return words.join('').slice(0, MAX_TEXT_FIELD_LENGTH) || vendorName?.trim() || null;
}

/** Returns the comparison key of an invoice number, tax ID or IBAN, or null without one. */
export function getIdentifierKey(identifier: string | null): string | null {
  return (
    splitWords(identifier ?? '')
      .join('')
      .slice(0, MAX_TEXT_FIELD_LENGTH) || null
  );
}

/** Removes what PostgreSQL cannot store: NUL characters and unpaired surrogates. */
export function removeInvalidCharacters(text: string): string {
  return text
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, units =>
      units.length === 2 ? units : '',
    )
    .split('\0')
    .join('');
}

/** Trims `text` and collapses each run of whitespace into one space. */
export function normalizeLine(text: string): string {
  return removeInvalidCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function normalizeTag(tag: string): string {
  return normalizeLine(tag).toLowerCase();
}

/** Normalises each tag, then drops empty and repeated ones. */
export function normalizeTags(tags: readonly string[]): string[] {
  return Array.from(new Set(tags.map(normalizeTag))).filter(tag => tag !== '');
}
