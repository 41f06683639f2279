import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import type {DocumentDetail} from '../../src/types/documents';
import type {TestFile, TestMember, TestUser} from './backend';

export function fetchDocument({api}: TestUser, id: string): Promise<DocumentDetail> {
  return api.request('get', '/documents/{id}', {path: {id}});
}

/** Uploads `file` through the API and resolves once it has been processed. */
export async function uploadDocument(member: TestMember, file: TestFile): Promise<DocumentDetail> {
  const body = new FormData();
  body.append('source', 'import');
  body.append('files', new File([new Uint8Array(file.buffer)], file.name));
  const {documentId} = await member.api.request('post', '/uploads', {
    query: {workspaceId: member.workspace.id},
    headers: {'Idempotency-Key': randomUUID()},
    body,
  });
  await expect
    .poll(async () => (await fetchDocument(member, documentId)).status, {timeout: 60_000})
    .not.toMatch(/queued|processing/);
  return fetchDocument(member, documentId);
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', {name: label, exact: true});
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** Opens the first row of Documents that contains `text`. */
export async function openDocument(page: Page, text: string | RegExp): Promise<void> {
  await page.getByRole('button', {name: text}).first().click();
  await expect(getField(page, 'Vendor')).toBeVisible();
}

export function goBack(page: Page): Promise<void> {
  return page
    .getByRole('link', {name: /back/i})
    .or(page.getByRole('button', {name: /back$/i}))
    .click();
}
