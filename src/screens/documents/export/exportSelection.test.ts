import {getExportSelection} from './exportSelection';

const IDS = Array.from({length: 1000}, (_, index) => `document-${index}`);
const LIST = {documents: IDS.map(id => ({id})), hasMore: false, isPartial: false};

it('names the documents of a small selection', () => {
  expect(getExportSelection(IDS.slice(0, 2), LIST)).toEqual({ids: ['document-0', 'document-1']});
});

it('names the documents that a large selection leaves out', () => {
  expect(getExportSelection(IDS.slice(1), LIST)).toEqual({excludedIds: ['document-0']});
});

it('refuses a large selection while the list has further pages', () => {
  expect(getExportSelection(IDS, {...LIST, hasMore: true})).toBeNull();
});

it('refuses a large selection that also leaves out too many documents', () => {
  expect(getExportSelection(IDS.slice(500), LIST)).toBeNull();
});
