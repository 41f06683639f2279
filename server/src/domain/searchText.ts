import type {EditableFields} from './documentState.ts';
import {getIdentifierKey, getVendorKey, splitWords} from './text.ts';

/** Limits the distinct words of a document's text that are searchable, in characters. */
const MAX_CONTENT_TERMS_LENGTH = 16_000;
const MAX_INDEXED_TEXT_LENGTH = 200_000;
const MIN_SUBSTRING_LENGTH = 3;
const GROUPED_AMOUNT = /^\d{1,3}([.,]\d{3}){1,4}[.,]\d{1,2}$/;

export interface SearchKeys {
  /** The terms of the fields, a line feed, then the terms of the text. A space precedes each. */
  searchText: string;
  vendorKey: string | null;
}

export type SearchedFields = Pick<
  EditableFields,
  'vendorName' | 'invoiceNumber' | 'netTotal' | 'taxTotal' | 'grossTotal' | 'tags' | 'notes'
>;

/** Gives `1.234,56`, `1,234.56` and `1234,56` the same form. */
function normalizeTerm(word: string): string {
  const term = word.replace(/,/g, '.');
  return GROUPED_AMOUNT.test(term) ? term.replace(/\.(?=.*\.)/g, '') : term;
}

function getTerms(text: string): string[] {
  return Array.from(new Set(splitWords(text).map(normalizeTerm)));
}

function joinTerms(text: string): string {
  return ` ${getTerms(text).join(' ')}`;
}

function createKeys(fields: SearchedFields, contentTerms: string): SearchKeys {
  const {vendorName, invoiceNumber, netTotal, taxTotal, grossTotal, tags, notes} = fields;
  const vendorKey = getVendorKey(vendorName);
  const identifiers = [vendorName, vendorKey, invoiceNumber, getIdentifierKey(invoiceNumber)];
  const fieldText = [...identifiers, netTotal, taxTotal, grossTotal, ...tags, notes].join(' ');
  return {searchText: `${joinTerms(fieldText)}\n${contentTerms}`, vendorKey};
}

/** Builds the keys from a document's fields and its extracted `text`. */
export function createSearchKeys(fields: SearchedFields, text: string): SearchKeys {
  const contentTerms = joinTerms(text.slice(0, MAX_INDEXED_TEXT_LENGTH));
  return createKeys(fields, contentTerms.slice(0, MAX_CONTENT_TERMS_LENGTH));
}

/** Rebuilds the keys after an edit, keeping the terms of the document's text. */
export function refreshSearchKeys(document: SearchedFields & {searchText: string}): SearchKeys {
  return createKeys(document, document.searchText.split('\n')[1] ?? '');
}

/**
 * Returns the substrings that `searchText` must all contain to match `query`. A term of one or
 * two characters matches only the start of a word.
 */
export function getSearchPatterns(query: string): string[] {
  const terms = getTerms(query);
  if (terms.length === 0 && query.trim() !== '') {
    // Punctuation is not indexed, so a query that has nothing else matches no document.
    return ['  unmatched'];
  }
  return terms.map(term => (term.length < MIN_SUBSTRING_LENGTH ? ` ${term}` : term));
}
