import {once} from 'node:events';
import {eq} from 'drizzle-orm';
import {afterEach, describe, expect, it, vi} from 'vitest';
import {runDocumentWrite} from '../../src/documents/documentWriter.ts';
import {runNextJob} from '../../src/jobs/worker.ts';
import {acquireLease} from '../../src/processing/leases.ts';
import {finishProcessing} from '../../src/processing/processDocument.ts';
import {
  enqueueProcessing,
  MAX_ATTEMPT_COUNT,
  processDocumentJob,
  resumeProcessingJob,
} from '../../src/processing/processingJob.ts';
import {processingTasks} from '../../src/processing/tables.ts';
import {
  createDocument,
  createTestFile,
  getDocument,
  listMediaFiles,
  patchDocument,
  stubExtractor,
  uploadFiles,
} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const extractor = {...stubExtractor};
const server = useTestServer({dependencies: {extractor}, environment: {LOG_LEVEL: 'silent'}});

afterEach(async () => {
  vi.restoreAllMocks();
  await server.runJobs();
});

async function uploadDocument(result = {}) {
  const owner = await createOwner(server);
  const {body} = await uploadFiles(owner, [createTestFile(result)]);
  return {owner, documentId: body.documentId};
}

/** Delivers the job once, as the queue does for a first attempt or a retry. */
function deliverJob(documentId) {
  const payload = {documentId, priority: 'interactive'};
  return processDocumentJob.handler({context: server.context, payload});
}

/** Leaves the task as a worker does that is killed during extraction. */
async function abandonLease(documentId) {
  const lease = await acquireLease(server.database, documentId);
  await server.database
    .update(processingTasks)
    .set({leaseExpiresAt: new Date(0)})
    .where(eq(processingTasks.documentId, documentId));
  return lease;
}

function runDuringExtraction(callback) {
  vi.spyOn(extractor, 'extractDocument').mockImplementationOnce(async request => {
    await callback();
    return stubExtractor.extractDocument(request);
  });
}

describe('processing', () => {
  it('stores fields, flags and evidence', async () => {
    const result = {fields: {grossTotal: '12.50'}, confidences: {grossTotal: 0.9}};
    const {owner, documentId} = await uploadDocument(result);

    await server.runJobs();

    expect(await getDocument(owner, documentId)).toMatchObject({
      status: 'needs_review',
      vendorName: 'Corner Café',
      invoiceDate: '2024-03-04',
      flaggedFields: ['netTotal', 'taxTotal', 'grossTotal'],
      evidence: {grossTotal: {confidence: 0.9}},
    });
  });

  it('stores text that contains NUL characters and unpaired surrogates', async () => {
    const text = 'A\0B\ud800';
    const evidence = {vendorName: {confidence: 1, region: null, alternatives: [text]}};
    const result = {fields: {vendorName: text}, text, headerKey: text, evidence};
    const {owner, documentId} = await uploadDocument(result);

    await server.runJobs();

    expect((await getDocument(owner, documentId)).vendorName).toBe('AB');
  });

  it('keeps the file and the cause of a document that cannot be read', async () => {
    const {owner, documentId} = await uploadDocument({outcome: 'failed', cause: 'damaged'});

    await server.runJobs();

    const document = await getDocument(owner, documentId);
    expect(document).toMatchObject({status: 'failed', failureCause: 'damaged'});
    await owner.api.get(`/documents/${documentId}/originals/1`).expect(200);
  });

  it('keeps an edit made during extraction', async () => {
    const {owner, documentId} = await uploadDocument();
    runDuringExtraction(() => patchDocument(owner, documentId, {vendorName: 'Typed'}));

    await server.runJobs();

    const document = await getDocument(owner, documentId);
    expect(document).toMatchObject({status: 'ready', vendorName: 'Typed', grossTotal: '12.00'});
  });

  it('leaves no files of a document deleted during extraction', async () => {
    const {owner, documentId} = await uploadDocument();
    runDuringExtraction(() => owner.api.delete(`/documents/${documentId}`));

    await server.runJobs();

    expect(await listMediaFiles(server, owner.workspaceId)).toEqual([]);
  });

  it('runs an upload before earlier background work', async () => {
    const backfillOwner = await createOwner(server);
    const id = await createDocument(server, backfillOwner);
    await runDocumentWrite(server.context, backfillOwner.workspaceId, write =>
      enqueueProcessing(write, {id}, 'background'),
    );
    const {owner, documentId} = await uploadDocument();

    await runNextJob(server.context, processDocumentJob);

    expect((await getDocument(owner, documentId)).status).toBe('ready');
  });
});

describe('retries', () => {
  it('succeeds after a transient fault', async () => {
    const {owner, documentId} = await uploadDocument();
    vi.spyOn(extractor, 'extractDocument').mockRejectedValueOnce(new Error('Crash'));

    await expect(deliverJob(documentId)).rejects.toThrow('Crash');
    await deliverJob(documentId);

    expect((await getDocument(owner, documentId)).status).toBe('ready');
  });

  it('counts no attempt while the media volume is full', async () => {
    const {owner, documentId} = await uploadDocument();
    const writeSpy = vi
      .spyOn(server.context.mediaStorage, 'writeFile')
      .mockImplementation(async (_key, stream) => {
        await once(stream.resume(), 'close');
        throw Object.assign(new Error('No space left on device'), {code: 'ENOSPC'});
      });
    for (let attempt = 0; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      await deliverJob(documentId);
    }
    writeSpy.mockRestore();

    await deliverJob(documentId);

    expect((await getDocument(owner, documentId)).status).toBe('ready');
  });

  it('resumes a document whose job the queue has dropped', async () => {
    const {owner, documentId} = await uploadDocument();
    await server.context.jobQueue.boss.purgeQueue(processDocumentJob.name);
    await abandonLease(documentId);

    await resumeProcessingJob.handler({context: server.context});
    await server.runJobs();

    expect((await getDocument(owner, documentId)).status).toBe('ready');
  });

  it('ends as failed when every attempt rejects', async () => {
    const {owner, documentId} = await uploadDocument();
    vi.spyOn(extractor, 'extractDocument').mockRejectedValue(new Error('Crash'));

    for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      await expect(deliverJob(documentId)).rejects.toThrow('Crash');
    }
    await deliverJob(documentId);

    const document = await getDocument(owner, documentId);
    expect(document).toMatchObject({status: 'failed', failureCause: 'internal_error'});
  });

  it('ends as failed when every attempt kills its worker', async () => {
    const {owner, documentId} = await uploadDocument();
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      await abandonLease(documentId);
    }

    await deliverJob(documentId);

    expect((await getDocument(owner, documentId)).status).toBe('failed');
  });

  it('does not start a second attempt while the first holds its lease', async () => {
    const {documentId} = await uploadDocument();
    runDuringExtraction(() => deliverJob(documentId));

    await deliverJob(documentId);

    expect(extractor.extractDocument).toHaveBeenCalledOnce();
  });

  it('takes over an expired lease and discards the late result of its holder', async () => {
    const {owner, documentId} = await uploadDocument();
    const expiredLease = await abandonLease(documentId);
    const lateResult = {outcome: 'failed', cause: 'timeout'};
    runDuringExtraction(() =>
      finishProcessing(server.context, owner.workspaceId, expiredLease, lateResult),
    );

    await deliverJob(documentId);

    expect((await getDocument(owner, documentId)).status).toBe('ready');
  });
});

describe('POST /documents/:id/reprocess', () => {
  it('recovers a failed document', async () => {
    const {owner, documentId} = await uploadDocument();
    const failure = {outcome: 'failed', cause: 'timeout', message: ''};
    vi.spyOn(extractor, 'extractDocument').mockResolvedValueOnce(failure);
    await server.runJobs();

    await owner.api.post(`/documents/${documentId}/reprocess`).expect(200);
    await server.runJobs();

    expect(await getDocument(owner, documentId)).toMatchObject({
      status: 'ready',
      failureCause: null,
    });
  });

  it('keeps "This is an invoice" and gives the pages new keys', async () => {
    const owner = await createOwner(server);
    const documentId = await createDocument(server, owner, {isInvoice: false});
    const {body} = await patchDocument(owner, documentId, {}, {overrides: ['is_invoice']});

    await owner.api.post(`/documents/${documentId}/reprocess`);
    await server.runJobs();

    const document = await getDocument(owner, documentId);
    expect(document.status).toBe('ready');
    expect(document.pageKeys).not.toEqual(body.pageKeys);
  });
});
