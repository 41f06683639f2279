import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  applyDocumentEdit,
  getOverwrittenFields,
  getServerEditTime,
} from '../../src/domain/documentEdit.ts';
import {evaluateExtractionResult} from '../../src/domain/extractionResult.ts';
import {createLineItem, createState} from './extractedContent.ts';

const toTime = second => new Date(Date.UTC(2024, 2, 5, 10, 0, second)).toISOString();
const applyChanges = (state, changes, options = {}) =>
  applyDocumentEdit(state, {changes, editedAt: toTime(0), ...options});
const createMismatchedState = options => createState({fields: {grossTotal: '12.50'}, ...options});

describe('applyDocumentEdit', () => {
  it('clears the totals flags when the check passes', () => {
    const state = createMismatchedState({confidences: {netTotal: 0.5}});
    expect(applyChanges(state, {grossTotal: '12.00'})).toMatchObject({
      status: 'ready',
      flaggedFields: [],
      edited: true,
    });
  });

  it('keeps an unrelated low-confidence flag', () => {
    const state = createMismatchedState({confidences: {vendorName: 0.5}});
    expect(applyChanges(state, {grossTotal: '12.00'}).flaggedFields).toEqual(['vendorName']);
  });

  it('flags the other amounts when an edit breaks the totals', () => {
    expect(applyChanges(createState(), {grossTotal: '15.00'})).toMatchObject({
      status: 'needs_review',
      flaggedFields: ['netTotal', 'taxTotal'],
    });
  });

  it('accepts disagreeing totals once each is confirmed', () => {
    const confirmedFields = ['netTotal', 'taxTotal', 'grossTotal'];
    expect(applyChanges(createMismatchedState(), {}, {confirmedFields}).status).toBe('ready');
  });

  it('ignores a change that is older than the stored one', () => {
    const state = applyChanges(createState(), {notes: 'later'}, {editedAt: toTime(5)});
    expect(applyChanges(state, {notes: 'earlier', tags: ['a']})).toMatchObject({
      notes: 'later',
      tags: ['a'],
    });
  });

  it('normalises currency codes and tags', () => {
    const changes = {currency: ' gbp ', tags: [' Travel', 'travel', '']};
    expect(applyChanges(createState(), changes)).toMatchObject({currency: 'GBP', tags: ['travel']});
  });

  it('clears the paid date when a document is marked unpaid', () => {
    const state = applyChanges(createState(), {isPaid: true, paidAt: '2024-03-05'});
    expect(applyChanges(state, {isPaid: false}, {editedAt: toTime(1)}).paidAt).toBeNull();
  });

  it('asks for the remaining required fields of a failed document', () => {
    const state = evaluateExtractionResult({outcome: 'failed', cause: 'damaged'});
    expect(applyChanges(state, {vendorName: 'Typed'})).toMatchObject({
      status: 'needs_review',
      flaggedFields: ['invoiceDate', 'currency', 'grossTotal'],
    });
  });

  it('converges for every arrival order and with replays', () => {
    const amount = fc.constantFrom('2.00', '10.00', '12.00', null);
    const changes = {
      vendorName: fc.constantFrom('A', 'B', null),
      netTotal: amount,
      grossTotal: amount,
      lineItems: fc.array(fc.constantFrom('4.00', '6.00').map(createLineItem), {maxLength: 2}),
      isPaid: fc.boolean(),
      paidAt: fc.constantFrom('2024-03-01', '2024-03-02'),
      tags: fc.subarray(['a', 'b']),
    };
    const edit = fc.record({
      changes: fc.record(changes, {requiredKeys: []}),
      confirmedFields: fc.subarray(['vendorName', 'taxTotal']),
      overrides: fc.subarray(['not_duplicate', 'is_invoice']),
      editedAt: fc.nat(3).map(toTime),
    });
    const orders = fc.array(edit, {minLength: 2, maxLength: 6}).chain(edits => {
      const replayed = [...edits, edits[0]];
      return fc.tuple(
        fc.constant(edits),
        fc.shuffledSubarray(replayed, {minLength: replayed.length}),
      );
    });
    const state = createMismatchedState({confidences: {vendorName: 0.5}});

    fc.assert(
      fc.property(orders, ([edits, shuffledEdits]) => {
        expect(shuffledEdits.reduce(applyDocumentEdit, state)).toEqual(
          edits.reduce(applyDocumentEdit, state),
        );
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('getServerEditTime', () => {
  const now = new Date(toTime(30));

  it('cancels the offset of a wrong client clock', () => {
    const times = {editedAt: '2031-01-01T00:00:00Z', sentAt: '2031-01-01T00:00:20Z'};
    expect(getServerEditTime(now, times)).toBe(toTime(10));
  });

  it('never dates an edit in the future', () => {
    expect(getServerEditTime(now, {editedAt: toTime(20), sentAt: toTime(0)})).toBe(toTime(30));
  });
});

describe('getOverwrittenFields', () => {
  it('lists only the changes that the document does not have', () => {
    const changes = {grossTotal: '12,00', vendorName: 'Other'};
    expect(getOverwrittenFields(createState(), changes)).toEqual(['vendorName']);
  });
});
