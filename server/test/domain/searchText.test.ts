import {describe, expect, it} from 'vitest';
import {getDuplicateKey} from '../../src/domain/duplicateKey.ts';
import {
  createSearchKeys,
  getSearchPatterns,
  refreshSearchKeys,
} from '../../src/domain/searchText.ts';
import {createState} from './extractedContent.ts';

const fields = {vendorName: 'Büro Weiß GmbH', invoiceNumber: 'RE-2024/07', grossTotal: '1234.50'};
const state = {...createState({fields}), notes: 'Client’s office'};
const document = {...state, ...createSearchKeys(state, 'Milchkaffee 3,20 東京駅')};
const isMatch = (query, {searchText} = document) =>
  getSearchPatterns(query).every(pattern => searchText.includes(pattern));

describe('search', () => {
  it.each([
    'BURO weiss',
    'büroweiß',
    're-2024/07',
    'RE202407',
    '1.234,50',
    '1,234.50',
    '€1234,5',
    "client's",
    'kaffee',
    '3.20',
    '東京',
    'mi',
  ])('matches %s', query => {
    expect(isMatch(query)).toBe(true);
  });

  it.each(['buro tea', '1234.51', 'ff', '%'])('does not match %s', query => {
    expect(isMatch(query)).toBe(false);
  });

  it('replaces the field terms but keeps the text terms after an edit', () => {
    const keys = refreshSearchKeys({...document, vendorName: 'Paper Mill'});
    expect(['mill kaffee', 'buro'].map(query => isMatch(query, keys))).toEqual([true, false]);
  });
});

describe('getDuplicateKey', () => {
  it('ignores case, accents, punctuation and the legal form', () => {
    const variant = {vendorName: 'BURO WEISS', invoiceNumber: 're 2024-07', grossTotal: '1234.5'};
    expect(getDuplicateKey(variant)).toBe(getDuplicateKey(fields));
  });

  it('is null without an invoice number', () => {
    expect(getDuplicateKey({...fields, invoiceNumber: null})).toBeNull();
  });
});
