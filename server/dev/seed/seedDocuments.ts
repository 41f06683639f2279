import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {ServerContext} from '../../src/context.ts';
import {getOnlyRow} from '../../src/db/database.ts';
import {editDocument, runDocumentEdit} from '../../src/documents/edits.ts';
import type {DocumentSource} from '../../src/domain/documentState.ts';
import type {DocumentChanges} from '../../src/domain/fieldValues.ts';
import {mailboxes} from '../../src/mailboxes/tables.ts';
import {createDocumentFromFiles} from '../../src/uploads/createDocument.ts';
import type {InvoiceFixture} from '../fixtures/index.ts';
import {generateSample} from './generateSample.ts';
import {
  createSampleFixture,
  getDateBefore,
  getVendor,
  SAMPLE_DOCUMENTS,
  type SampleDocument,
} from './sampleDocuments.ts';
import type {SeededTeam} from './seedTeam.ts';

function getSource(sample: SampleDocument): DocumentSource {
  if (sample.uploader === null) {
    return 'email';
  }
  return sample.source ?? (getVendor(sample).format === 'receipt' ? 'camera' : 'import');
}

function getChanges(sample: SampleDocument, fixture: InvoiceFixture, now: Date): DocumentChanges {
  const today = now.toISOString().slice(0, 10);
  const paidAt = fixture.dueDate && fixture.dueDate < today ? fixture.dueDate : fixture.invoiceDate;
  return {
    ...(!sample.variant && {tags: getVendor(sample).tags}),
    ...(sample.isPaid && {isPaid: true, paidAt}),
    notes: sample.notes,
  };
}

/** Adds the sample documents through the production services, oldest first. */
export async function seedDocuments(
  context: ServerContext,
  {workspaceId, users}: SeededTeam,
): Promise<void> {
  const mailbox = getOnlyRow(
    await context.database
      .insert(mailboxes)
      .values({workspaceId, provider: 'imap', address: 'bills@example.com', state: 'disconnected'})
      .returning(),
  );
  const now = new Date();
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'slipstack-seed-'));
  try {
    const generatedSamples = await Promise.all(
      SAMPLE_DOCUMENTS.map(async sample => {
        const fixture = createSampleFixture(sample, now);
        const outputDirectory = await mkdtemp(path.join(workingDirectory, 'sample-'));
        return {sample, fixture, ...(await generateSample(sample, fixture, outputDirectory))};
      }),
    );
    for (const [index, {sample, fixture, file, extraction}] of generatedSamples.entries()) {
      const {documentId} = await createDocumentFromFiles(context, {
        workspaceId,
        uploaderId: sample.uploader && users[sample.uploader].id,
        mailboxId: sample.uploader ? undefined : mailbox.id,
        source: getSource(sample),
        idempotencyKey: `sample-${index}`,
        files: [file],
        extraction,
        createdAt: new Date(getDateBefore(now, sample.ageDays).getTime() + index * 1000),
      });
      const changes = getChanges(sample, fixture, now);
      await runDocumentEdit(context, users.owner.id, documentId, (write, target) =>
        editDocument(write, target, {changes}, now),
      );
    }
  } finally {
    await rm(workingDirectory, {recursive: true, force: true});
  }
}
