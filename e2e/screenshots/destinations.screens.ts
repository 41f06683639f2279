import {captureScreen} from '../support/captureScreen';
import {
  answerConsent,
  chooseOption,
  createSyncErrors,
  fetchPeers,
  openDestinationForm,
  openDestinations,
  submitWebdavForm,
} from '../support/destinations';
import {getButton, getField, goBack, openDocument} from '../support/documentDetail';
import {getDocumentRows, uploadInvoice} from '../support/documents';
import {test} from '../support/fixtures';
import {addMember} from '../support/team';

test('connecting destinations', async ({app, page, owner}) => {
  await openDestinations(app, owner);
  await page.getByText('Send documents to your books').waitFor();
  await captureScreen(page, 'destinations-empty');
  await getButton(page, 'Add a destination').click();
  await captureScreen(page, 'destinations-add');
  await page.getByText('ERPNext', {exact: true}).click();
  await getField(page, 'ERPNext address').fill((await fetchPeers()).erpnext);
  const json = {
    code: 'destination_connection_failed',
    status: 422,
    errors: [{code: 'client_required'}],
  };
  await page.route(
    '**/erpnext/start',
    route => route.fulfill({status: 422, contentType: 'application/problem+json', json}),
    {times: 1},
  );
  await getButton(page, 'Continue to ERPNext').click();
  await getField(page, 'Client ID').waitFor();
  await captureScreen(page, 'destination-form-erpnext');
  await goBack(page);
  await getButton(page, 'Discard').click();
  await openDestinationForm(page, 'Spreadsheet');
  await page.getByRole('radio', {name: 'WebDAV'}).click();
  await submitWebdavForm(page, 'wrong');
  await page.getByText(/didn’t accept/).waitFor();
  await captureScreen(page, 'destination-form-spreadsheet');
});

test('ERPNext accounts', async ({app, page, owner}) => {
  await openDestinations(app, owner);
  await openDestinationForm(page, 'ERPNext');
  await getField(page, 'ERPNext address').fill((await fetchPeers()).erpnext);
  await getButton(page, 'Continue to ERPNext').click();
  await answerConsent(page, 'Allow');
  await chooseOption(page, 'Company', 'Harbour Studio Ltd');
  await chooseOption(page, 'Tax account', 'Input VAT');
  await captureScreen(page, 'destination-accounts');
  await page.getByRole('button', {name: 'Expense account'}).click();
  await captureScreen(page, 'destination-account-sheet');
  await page.getByRole('radio', {name: 'Travel Expenses'}).click();
  await getButton(page, 'Save').click();
  await page.getByRole('switch', {name: 'Send automatically'}).first().click();
  await uploadInvoice(owner, {});
  await page.getByText(/^Latest:/).waitFor();
  await captureScreen(page, 'destination');
});

test('sending', async ({app, page, owner}) => {
  const {
    api,
    workspace: {id: workspaceId},
  } = owner;
  const {webdav: address, username, password} = await fetchPeers();
  const id = await uploadInvoice(owner, {vendorName: 'Westline Rail'});
  await api.request('post', '/destinations', {
    body: {workspaceId, kind: 'bills_inbox', address: 'bills@books.example'},
  });
  await api.request('post', '/documents/{id}/send', {path: {id}, body: {}});
  for (const kind of ['webdav_ledger', 'webdav'] as const) {
    const body = {workspaceId, kind, address, username, password, directory: 'Books'};
    const {id: destinationId} = await api.request('post', '/destinations', {body});
    if (kind === 'webdav') {
      await api.request('post', '/documents/{id}/send', {path: {id}, body: {destinationId}});
    }
  }
  await createSyncErrors(owner, [id]);
  await api.request('patch', '/documents/{id}', {
    path: {id},
    body: {changes: {invoiceNumber: 'WR-204'}},
  });
  await openDestinations(app, owner);
  await page.getByText('Expired').waitFor();
  await captureScreen(page, 'destinations');
  await page.getByText('Expired').click();
  await captureScreen(page, 'destination-expired');
  await app.restartApp();
  await getDocumentRows(page).click({delay: 700});
  await getButton(page, 'Send').click();
  await captureScreen(page, 'documents-send');
  await app.restartApp();
  await openDocument(page, 'Westline Rail');
  await captureScreen(page, 'document-sync-error');
  await getButton(page, 'See why').click();
  await captureScreen(page, 'document-destinations');
});

test('read-only, offline and error states', async ({app, page, owner}) => {
  await createSyncErrors(owner, [await uploadInvoice(owner, {})]);
  await page.route('**/destinations?*', route => route.abort());
  await openDestinations(app, await addMember(owner, {role: 'accountant', visibility: 'all'}));
  await getButton(page, 'Retry').waitFor({timeout: 30_000});
  await captureScreen(page, 'destinations-error');
  await page.unroute('**/destinations?*');
  await getButton(page, 'Retry').click();
  await page.getByText('Expired').waitFor();
  await captureScreen(page, 'destinations-read-only');
  await page.getByText('Expired').click();
  await app.setOnline(false);
  await captureScreen(page, 'destination-read-only-offline');
});

test('a document without destinations', async ({app, page, owner}) => {
  await uploadInvoice(owner, {vendorName: 'Westline Rail'});
  await app.signIn(owner);
  await openDocument(page, 'Westline Rail');
  await getButton(page, 'Add a destination').scrollIntoViewIfNeeded();
  await captureScreen(page, 'document-no-destination');
});
