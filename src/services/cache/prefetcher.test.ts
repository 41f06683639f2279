import {createFakeServer} from '../../../dev/fakeServer/createFakeServer';
import {createPrefetcher} from './prefetcher';

it('downloads a document of high priority before the queued ones', async () => {
  const document = createFakeServer().addDocument();
  const loadCurrentDetail = jest.fn(async (_documentId: string) => document);
  const {prefetchDocuments} = createPrefetcher({loadCurrentDetail, getFileUri: async () => ''});

  prefetchDocuments(['first', 'second', 'third'], 'low');
  await prefetchDocuments(['third'], 'high');

  expect(loadCurrentDetail.mock.calls.flat()).toEqual(['first', 'third', 'second']);
});
