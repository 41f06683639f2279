import {createFakeServer} from '../../../dev/fakeServer/createFakeServer';
import {type Draft, EMPTY_DRAFT, evaluateDraft} from './drafts';

function evaluateInput(draft: Partial<Draft>, documentValues = {}) {
  const document = createFakeServer().addDocument(documentValues);
  return evaluateDraft(document, {...EMPTY_DRAFT, ...draft}, '2026-02-01');
}

it.each(['1.234,56', '1,234.56', '1 234,56'])(
  'sends the typed amount %s as 1234.56',
  grossTotal => {
    expect(evaluateInput({changes: {grossTotal}}).edit.changes).toEqual({grossTotal: '1234.56'});
  },
);

it('sees no change in another notation of the saved value', () => {
  expect(evaluateInput({changes: {grossTotal: '12,0', currency: ' gbp'}}).hasChanges).toBe(false);
});

it('keeps a malformed amount out of the preview', () => {
  const {preview, errors} = evaluateInput({changes: {grossTotal: '12,,'}});

  expect(preview.grossTotal).toBe('12.00');
  expect(errors).toEqual([{field: 'grossTotal', code: 'invalid_amount'}]);
});

it('adds the text of the tag input as a tag', () => {
  expect(evaluateInput({tagText: ' Travel '}, {tags: ['meals']}).edit.changes).toEqual({
    tags: ['meals', 'travel'],
  });
});

it('sends the paid state together with a changed paid date', () => {
  const {edit} = evaluateInput(
    {changes: {paidAt: '2026-01-10'}},
    {isPaid: true, paidAt: '2026-01-09'},
  );

  expect(edit.changes).toEqual({isPaid: true, paidAt: '2026-01-10'});
});

it('sees no change once paid is switched on, dated and switched off again', () => {
  expect(evaluateInput({changes: {isPaid: false, paidAt: '2026-01-10'}}).hasChanges).toBe(false);
});
