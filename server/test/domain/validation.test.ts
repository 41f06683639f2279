import {describe, expect, it} from 'vitest';
import {validateChanges} from '../../src/domain/validation.ts';
import {createLineItem, createState} from './extractedContent.ts';

const TODAY = '2024-03-10';

describe('validateChanges', () => {
  it.each([
    [{grossTotal: '-1.00'}, 'grossTotal', 'negative_gross_requires_credit_tag'],
    [{grossTotal: 'twelve'}, 'grossTotal', 'invalid_amount'],
    [{dueDate: '2024-03-03'}, 'dueDate', 'due_date_before_invoice_date'],
    [{invoiceDate: '2023-02-29'}, 'invoiceDate', 'invalid_date'],
    [{currency: 'EURO'}, 'currency', 'invalid_currency'],
    [{isPaid: true}, 'paidAt', 'paid_date_required'],
    [{isPaid: true, paidAt: '2024-03-11'}, 'paidAt', 'paid_date_in_future'],
    [{lineItems: [createLineItem('x')]}, 'lineItems', 'invalid_amount'],
    [{tags: ['a'.repeat(41)]}, 'tags', 'too_long'],
  ])('rejects %j', (changes, field, code) => {
    expect(validateChanges(createState(), changes, TODAY)).toEqual([{field, code}]);
  });

  it.each([
    {grossTotal: '-1.00', tags: [' Credit ']},
    {grossTotal: '1.234,56'},
    {dueDate: '2024-03-04'},
    {isPaid: true, paidAt: TODAY},
    {currency: ' usd'},
  ])('accepts %j', changes => {
    expect(validateChanges(createState(), changes, TODAY)).toEqual([]);
  });

  it('rejects removing the credit tag from a negative total', () => {
    const state = createState({fields: {grossTotal: '-12.00'}});
    expect(validateChanges(state, {tags: []}, TODAY)).toHaveLength(1);
  });

  it('ignores an issued due date that the edit does not touch', () => {
    const state = createState({fields: {dueDate: '2020-01-01'}});
    expect(validateChanges(state, {tags: ['travel']}, TODAY)).toEqual([]);
  });
});
