import {describe, expect, it} from 'vitest';
import {applyDocumentEdit} from '../../src/domain/documentEdit.ts';
import {
  applyExtractionResult,
  evaluateExtractionResult,
} from '../../src/domain/extractionResult.ts';
import {createContent, createLineItem, createState} from './extractedContent.ts';

const editedAt = '2024-03-05T10:00:00.000Z';

describe('evaluateExtractionResult', () => {
  it('is ready when the totals differ by no more than 0.02', () => {
    expect(createState({fields: {grossTotal: '12.02'}}).status).toBe('ready');
  });

  it('flags net, tax and gross when they disagree', () => {
    expect(createState({fields: {grossTotal: '12.03'}})).toMatchObject({
      status: 'needs_review',
      flaggedFields: ['netTotal', 'taxTotal', 'grossTotal'],
      flagReasons: {grossTotal: 'totals_mismatch'},
    });
  });

  it('flags only fields below 0.80 confidence', () => {
    const state = createState({confidences: {vendorName: 0.79, invoiceDate: 0.8}});
    expect(state.flagReasons).toEqual({vendorName: 'low_confidence'});
  });

  it('flags a missing required field but not a missing optional one', () => {
    const state = createState({fields: {currency: null, taxTotal: null}});
    expect(state.flagReasons).toEqual({currency: 'missing'});
  });

  it('treats a malformed value as missing', () => {
    const state = createState({fields: {invoiceDate: '2024-02-30'}});
    expect(state.flagReasons).toEqual({invoiceDate: 'missing'});
  });

  it('flags net when the lines do not add up to it', () => {
    const state = createState({lineItems: [createLineItem('4.00'), createLineItem('5.00')]});
    expect(state.flagReasons).toEqual({netTotal: 'line_items_mismatch'});
  });

  it('never flags XML values', () => {
    const state = createState({method: 'xml', fields: {grossTotal: '99.00', vendorName: null}});
    expect(state).toMatchObject({status: 'ready', flaggedFields: []});
  });

  it('tags a credit note', () => {
    expect(createState({isCreditNote: true}).tags).toEqual(['credit']);
  });

  it('ranks not_invoice above duplicate', () => {
    const content = createContent({isInvoice: false});
    expect(evaluateExtractionResult(content, {isDuplicate: true}).status).toBe('not_invoice');
  });

  it('ranks duplicate above needs_review', () => {
    const content = createContent({fields: {currency: null}});
    expect(evaluateExtractionResult(content, {isDuplicate: true}).status).toBe('duplicate');
  });

  it('keeps the cause of a failure', () => {
    expect(evaluateExtractionResult({outcome: 'failed', cause: 'damaged'})).toMatchObject({
      status: 'failed',
      failureCause: 'damaged',
    });
  });
});

describe('applyExtractionResult', () => {
  it('keeps edited and confirmed fields', () => {
    const edited = applyDocumentEdit(createState(), {
      changes: {vendorName: 'Typed', lineItems: [createLineItem('10.00')]},
      confirmedFields: ['currency'],
      editedAt,
    });
    const fields = {vendorName: 'Read', currency: 'USD', invoiceNumber: 'A-1'};

    expect(applyExtractionResult(edited, createContent({fields}))).toMatchObject({
      vendorName: 'Typed',
      currency: 'EUR',
      invoiceNumber: 'A-1',
      lineItems: [{amount: '10.00'}],
    });
  });
});
