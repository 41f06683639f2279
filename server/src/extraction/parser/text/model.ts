import type {DateString, DecimalString} from '../../../domain/documentFields.ts';
import type {TextSegment} from '../../types.ts';
import type {Concept, Language} from '../vocabulary/concepts.ts';

/** A range of `Line.text`. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Cell extends Span {
  text: string;
  segment: TextSegment;
}

export interface Term extends Span {
  concepts: ReadonlySet<Concept>;
  languages: ReadonlySet<Language>;
  /** Count of letters and digits. */
  length: number;
}

export interface NumberToken extends Span {
  /** Without sign. */
  value: DecimalString;
  /** `value` in hundredths, rounded. */
  cents: bigint;
  fractionDigitCount: number;
  isNegative: boolean;
  isPercentage: boolean;
  /** True when the format or a currency mark identifies the number as money. */
  isAmount: boolean;
  currencyMark: string | null;
}

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface DateReading {
  date: DateString;
  /** Null when a month name or a leading four-digit year fixes the order. */
  order: DateOrder | null;
}

export interface DateToken extends Span {
  /** The valid calendar dates that the text can denote. Never empty. */
  readings: DateReading[];
  separator: string;
  hasFullYear: boolean;
  hasTime: boolean;
}

/** One row of a page with its tokens. */
export interface Line {
  /** Position in the whole document. */
  index: number;
  pageNumber: number;
  centerY: number;
  isOcr: boolean;
  /** The cells' texts, joined by two spaces. */
  text: string;
  cells: Cell[];
  terms: Term[];
  dates: DateToken[];
  numbers: NumberToken[];
  /** The subset of `numbers` that is money. */
  amounts: NumberToken[];
}

export interface TokenizedDocument {
  lines: Line[];
  /** The language with the most distinct terms. */
  language: Language;
}

export interface TextLocation {
  line: Line;
  span: Span;
}

/** A field's chosen value. */
export interface FieldReading {
  value: string;
  confidence: number;
  location: TextLocation | null;
  alternatives: string[];
}
