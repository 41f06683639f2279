import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import type {FixtureOverrides} from '../../server/dev/fixtures/invoiceFixture.ts';
import type {Schemas} from '../../src/types/api';
import type {DocumentDetail} from '../../src/types/documents';
import type {TestFile, TestMember, TestUser} from './backend';
import {loadDocumentFixtures} from './documentFixtures';
import {createTestFile} from './uploads';

const POLL_INTERVAL_MS = 100;

export function fetchDocument({api}: TestUser, id: string): Promise<DocumentDetail> {
  return api.request('get', '/documents/{id}', {path: {id}});
}

/** Uploads `file` through the API, waits until it is processed and returns its id. */
export async function uploadDocument(member: TestMember, file: TestFile): Promise<string> {
  const body = new FormData();
  body.append('source', 'import');
  body.append('files', new File([new Uint8Array(file.buffer)], file.name));
  const {documentId} = await member.api.request('post', '/uploads', {
    query: {workspaceId: member.workspace.id},
    headers: {'Idempotency-Key': randomUUID()},
    body,
  });
  await expect
    .poll(async () => (await fetchDocument(member, documentId)).status, {
      intervals: [POLL_INTERVAL_MS],
      timeout: 60_000,
    })
    .not.toMatch(/queued|processing/);
  return documentId;
}

/** Uploads an e-invoice, which needs no text recognition, applies `changes` and returns its id. */
export async function uploadInvoice(
  member: TestMember,
  fields: FixtureOverrides = {},
  changes?: Schemas['DocumentPatch']['changes'],
): Promise<string> {
  const {generateUblInvoice} = await loadDocumentFixtures();
  const id = await uploadDocument(
    member,
    createTestFile('invoice.xml', generateUblInvoice(fields)),
  );
  if (changes) {
    await member.api.request('patch', '/documents/{id}', {path: {id}, body: {changes}});
  }
  return id;
}

/** Returns the visible cards or table rows that contain `text`. A list keeps hidden spare rows. */
export function getDocumentRows(page: Page, text: string | RegExp = ''): Locator {
  return page.getByTestId('document-row').filter({hasText: text, visible: true});
}
