import {expect, it, onTestFinished} from 'vitest';
import {generateUblInvoice} from '../../../dev/fixtures/index.ts';
import {createExtractor, type ExtractorOptions} from '../../../src/extraction/createExtractor.ts';
import {createRequest} from './testExtraction.ts';

async function createTestExtractor(options?: ExtractorOptions) {
  const request = await createRequest(generateUblInvoice());
  const extractor = createExtractor(options);
  onTestFinished(() => extractor.close());
  return {extractor, request};
}

it('starts no process before the first request', async () => {
  const {extractor} = await createTestExtractor();

  expect(extractor.getProcessIds()).toEqual([]);
});

it('rejects the request of a crashed process and serves the next', async () => {
  const {extractor, request} = await createTestExtractor();
  const [interrupted, queued] = [
    extractor.extractDocument(request),
    extractor.extractDocument(request),
  ];

  process.kill(extractor.getProcessIds()[0]!, 'SIGKILL');

  await expect(interrupted).rejects.toThrow('SIGKILL');
  expect(await queued).toMatchObject({fields: {grossTotal: '12.00'}});
});

it('ends a process that exceeds the timeout', async () => {
  const {extractor, request} = await createTestExtractor({timeoutMs: 1});

  expect(await extractor.extractDocument(request)).toMatchObject({cause: 'timeout'});
  expect(extractor.getProcessIds()).toEqual([]);
});

it('ends a process that holds too much memory', async () => {
  const {extractor, request} = await createTestExtractor({maxResidentByteCount: 1});

  expect(await extractor.extractDocument(request)).toMatchObject({outcome: 'extracted'});
  expect(extractor.getProcessIds()).toEqual([]);
});

it('serves a normal request before waiting background requests', async () => {
  const {extractor, request} = await createTestExtractor();
  const completionOrder: number[] = [];

  await Promise.all(
    (['background', 'background', undefined] as const).map(async (priority, index) => {
      await extractor.extractDocument({...request, priority});
      completionOrder.push(index);
    }),
  );

  expect(completionOrder).toEqual([0, 2, 1]);
});

it('rejects running and queued requests when it is closed', async () => {
  const {extractor, request} = await createTestExtractor();
  const results = Promise.allSettled([
    extractor.extractDocument(request),
    extractor.extractDocument(request),
  ]);

  await extractor.close();

  expect((await results).map(({status}) => status)).toEqual(['rejected', 'rejected']);
});
