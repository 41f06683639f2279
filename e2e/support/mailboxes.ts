import type {Page} from '@playwright/test';
import type {AppDevice} from './appDevice';
import {getServerUrl, type TestUser} from './backend';

export async function openMailboxes(app: AppDevice, user: TestUser): Promise<void> {
  await app.signIn(user);
  await app.openTab('Settings');
  await app.page.getByRole('button', {name: 'Mailboxes'}).click();
}

/** Submits the IMAP form with the development server's test mailbox. */
export async function fillImapForm(page: Page, password?: string): Promise<void> {
  const account = await (await fetch(`${getServerUrl()}/dev/imap-account`)).json();
  await page.getByLabel('Email address or username').fill(account.user);
  await page.getByLabel('Password', {exact: true}).fill(password ?? account.password);
  await page.getByLabel('IMAP server').fill(account.host);
  await page.getByRole('switch', {name: 'Use SSL'}).first().setChecked(account.useSsl);
  await page.getByLabel('Port', {exact: true}).fill(String(account.port));
  await page.getByRole('button', {name: 'Connect', exact: true}).click();
}
