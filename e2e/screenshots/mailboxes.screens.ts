import {createOwner} from '../support/backend';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {fillImapForm, openMailboxes} from '../support/mailboxes';
import {pressInSheet} from '../support/team';

test('provider sign-in', async ({app: {page}}) => {
  await page.getByRole('button', {name: 'Continue with Google'}).waitFor();
  await captureScreen(page, 'sign-in-providers');
  await page.getByRole('button', {name: 'Continue with Google'}).click();
  await page.getByText('Carry on in your browser').waitFor();
  await captureScreen(page, 'consent-system-browser');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Continue with Microsoft'}).click();
  await page.frameLocator('iframe').getByRole('checkbox').uncheck();
  await captureScreen(page, 'consent-in-app');
  await page.frameLocator('iframe').getByRole('button', {name: 'Allow'}).click();
  await page.getByText('Confirm your email').waitFor();
  await captureScreen(page, 'confirm-email');
});

test('mailboxes', async ({app, page}) => {
  await openMailboxes(app, await createOwner());
  await captureScreen(page, 'mailboxes-empty');
  await page.getByRole('button', {name: 'Add a mailbox'}).click();
  await captureScreen(page, 'mailboxes-add');
  await page.getByText('Another provider').click();
  await fillImapForm(page, 'wrong');
  await page.getByText(/didn’t accept/).waitFor();
  await captureScreen(page, 'imap-form');
  await fillImapForm(page);
  await page.getByText('Skipped invoices').waitFor({timeout: 60_000});
  await page
    .getByText(/Last checked/)
    .last()
    .waitFor({timeout: 60_000});
  await captureScreen(page, 'mailbox');
  await page.getByText('Find older invoices').click();
  await captureScreen(page, 'backfill');
  await page.getByRole('radio', {name: 'Choose dates'}).click();
  await page.getByRole('button', {name: 'Previous month'}).click();
  await pressInSheet(page, '9', '18');
  await captureScreen(page, 'backfill-calendar');
});

test('mailbox states', async ({app, page, owner}) => {
  const backfill = {
    from: '2025-01-01',
    to: '2025-12-31',
    found: 37,
    scannedCount: 1840,
    totalCount: 5120,
  };
  const createMailbox = (id: string, overrides: object): object => ({
    id,
    provider: id,
    address: `invoices@${id}.example`,
    state: 'connected',
    errorCode: null,
    retryAt: null,
    lastFetchAt: new Date().toISOString(),
    backfill: {from: null, state: 'idle'},
    documentCount: 214,
    skippedInvoiceCount: 0,
    skippedInvoices: [],
    ...overrides,
  });
  const items = {
    gmail: createMailbox('gmail', {backfill: {...backfill, state: 'running'}}),
    outlook: createMailbox('outlook', {
      address: 'accounts-payable.head-office@a-company-with-a-long-name.example',
      state: 'error',
      errorCode: 'authorization_expired',
      backfill: {...backfill, state: 'failed'},
    }),
    yahoo: createMailbox('yahoo', {state: 'disconnected'}),
  };
  await page.route('**/mailboxes?*', route => route.fulfill({json: {items: Object.values(items)}}));
  await openMailboxes(app, owner);
  await captureScreen(page, 'mailboxes');
  for (const [index, [id, json]] of Object.entries(items).entries()) {
    await page.route(`**/mailboxes/${id}`, route => route.fulfill({json}));
    await page
      .getByRole('button', {name: /Last checked/})
      .nth(index)
      .click();
    await captureScreen(page, `mailbox-${id}`);
    await page.getByLabel(/back/i).last().click();
  }
});
