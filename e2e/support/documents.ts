import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import type {FixtureOverrides} from '../../server/dev/fixtures/invoiceFixture.ts';
import type {Schemas} from '../../src/types/api';
import type {TestMember} from './backend';
import {loadDocumentFixtures} from './documentFixtures';

/** Uploads an e-invoice, waits until it is processed, applies `changes` and returns its id. */
export async function uploadInvoice(
  {api, workspace}: TestMember,
  fields: FixtureOverrides,
  changes: Schemas['DocumentPatch']['changes'] = {},
): Promise<string> {
  const {generateUblInvoice} = await loadDocumentFixtures();
  const body = new FormData();
  body.append('source', 'import');
  body.append('files', new Blob([new Uint8Array(generateUblInvoice(fields))]), 'invoice.xml');
  const {documentId} = await api.request('post', '/uploads', {
    query: {workspaceId: workspace.id},
    headers: {'Idempotency-Key': randomUUID()},
    body,
  });
  const path = {id: documentId};
  await expect
    .poll(async () => (await api.request('get', '/documents/{id}', {path})).status, {
      timeout: 30_000,
    })
    .not.toMatch(/queued|processing/);
  await api.request('patch', '/documents/{id}', {path, body: {changes}});
  return documentId;
}

/** Returns the visible cards or table rows that contain `text`. A list keeps hidden spare rows. */
export function getDocumentRows(page: Page, text: string | RegExp = ''): Locator {
  return page.getByTestId('document-row').filter({hasText: text, visible: true});
}
