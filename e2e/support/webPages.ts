import type {Page} from '@playwright/test';
import {getServerUrl, listMail} from './backend';

/** The dev entry point lists this address in `SUPPORT_EMAILS`. */
export const STAFF_EMAIL = 'support@example.com';

/** Opens one of the server's web pages and signs in by e-mail code. */
export async function openWebPage(page: Page, path: string, email: string): Promise<void> {
  await page.goto(`${getServerUrl()}${path}`);
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill((await listMail(email))[0]?.code ?? '');
  await page.getByRole('button', {name: 'Sign in'}).click();
}

export async function sendSupportReply(consolePage: Page, text: string): Promise<void> {
  await consolePage.getByLabel('Your reply').fill(text);
  await consolePage.getByRole('button', {name: 'Send reply'}).click();
  await consolePage.getByRole('listitem').filter({hasText: text}).waitFor();
}

export async function sendChatText(appPage: Page, text: string): Promise<void> {
  await appPage.getByLabel('Message', {exact: true}).fill(text);
  await appPage.getByRole('button', {name: 'Send', exact: true}).click();
  await appPage.getByLabel(`You: ${text}`).waitFor();
}
