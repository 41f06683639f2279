import {expect, test} from './support/fixtures';
import {fillImapForm, openMailboxes} from './support/mailboxes';

const FETCH_TIMEOUT = {timeout: 30_000};

test('connects an IMAP mailbox after a wrong password', async ({app, page, owner}) => {
  await openMailboxes(app, owner);
  await page.getByRole('button', {name: 'Add a mailbox'}).click();
  await page.getByText('Another provider').click();
  await fillImapForm(page, 'wrong');
  await expect(page.getByText(/didn’t accept this username and password/)).toBeVisible();

  await fillImapForm(page);

  await expect(page.getByText('The file is damaged')).toBeVisible(FETCH_TIMEOUT);
});

test('connects Outlook by consent and finds older invoices', async ({app, page, owner}) => {
  await openMailboxes(app, owner);
  await page.getByRole('button', {name: 'Add a mailbox'}).click();
  await page.getByText('Outlook', {exact: true}).click();
  await page.frameLocator('iframe').getByRole('button', {name: 'Allow'}).click();

  await page.getByText('Find older invoices').click(FETCH_TIMEOUT);
  await page.getByRole('button', {name: 'Start searching'}).click();

  await expect(page.getByText('Found 2 new invoices')).toBeVisible(FETCH_TIMEOUT);
});
