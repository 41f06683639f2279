import {screen} from '@testing-library/react-native';
import {createExtraction} from '../../../../dev/fakeServer/documents';
import {
  getInput,
  getRouteName,
  navigateToDetail,
  openDetail,
  pressButton,
  runAndSettle,
  typeText,
} from '../../../../dev/testing/detailFixtures';
import {editElsewhere, saveChanges} from '../../../../dev/testing/editFixtures';
import {renderApp} from '../../../../dev/testing/renderApp';
import {setUpQueueTests} from '../../../../dev/testing/uploadFixtures';

import {navigationRef} from '../../../navigation/navigationRef';

setUpQueueTests();

it('says "Available when online" for a document that is not on the device', async () => {
  const {server, network} = await renderApp();
  await runAndSettle(() => network.setOnline(false));

  await navigateToDetail(server.addDocument().id);

  expect(screen.getByText('Available when online')).toBeVisible();
});

it('closes with an explanation when access is lost, also with unsaved changes', async () => {
  const {services, document} = await openDetail();
  typeText('Vendor', 'Unsaved');
  services.server.state.documents = [];

  await runAndSettle(() =>
    services.server.publishEvent({type: 'document.removed', workspaceId: document.workspaceId}),
  );

  expect(getRouteName()).toBe('Documents');
  expect(screen.getByText(/no longer have access to it/)).toBeVisible();
});

it('deletes the document after a confirmation', async () => {
  const {services} = await openDetail();

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(services.server.state.documents).toEqual([]);
  expect(screen.getByText('Document deleted')).toBeVisible();
  expect(getRouteName()).toBe('Documents');
});

it('shares the original file under its own name', async () => {
  const originals = [{fileName: 'Büro.pdf', mime: 'application/pdf', sizeBytes: 4}];
  const {device} = (await openDetail({originals})).services;
  device.fileStorage.setDownloadHandler(() => ({status: 200, content: Buffer.from('%PDF')}));

  await pressButton('More actions');
  await pressButton('Share');

  expect(device.shareSheet.sharedFiles).toMatchObject([
    {name: 'Büro.pdf', mimeType: 'application/pdf'},
  ]);
});

it('shows no link for a duplicate of a hidden document', async () => {
  await openDetail({status: 'duplicate', isDuplicate: true});

  expect(screen.getByText('Already in this workspace')).toBeVisible();
  expect(screen.queryByText('View the original')).toBeNull();
});

it('overrides the result "not an invoice"', async () => {
  const {document} = await openDetail({}, {...createExtraction(), isInvoice: false});

  await pressButton('This is an invoice');

  expect(document.isInvoice).toBe(true);
});

it('lets a failed document be filled in by hand', async () => {
  const {document} = await openDetail({}, {outcome: 'failed', cause: 'password_protected'});
  expect(screen.getByText(/protected by a password/)).toBeVisible();

  typeText('Vendor', 'Lanternside Hotel');
  typeText('Date', '2026-01-08');
  typeText('Currency', 'gbp');
  typeText('Total', '240');
  await pressButton('Save');

  expect(document).toMatchObject({status: 'ready', currency: 'GBP', grossTotal: '240.00'});
});

it('offers to restore a value that was changed elsewhere', async () => {
  const {services, document} = await openDetail();
  typeText('Vendor', 'Mine');
  await pressButton('Save');
  await runAndSettle(() => editElsewhere(services, document, {vendorName: 'Theirs'}));

  await pressButton('Restore mine: Vendor');

  expect(getInput('Vendor')).toHaveDisplayValue('Mine');
});

it('keeps an edit that the server rejects, and lets it be corrected', async () => {
  const {services, document} = await openDetail();
  await runAndSettle(() => services.network.setOnline(false));
  typeText('Due date', '2026-01-20');
  await pressButton('Save');
  editElsewhere(services, document, {invoiceDate: '2026-02-01'});
  await runAndSettle(() => services.network.setOnline(true));
  expect(screen.getByText(/^The due date can’t be before/)).toBeVisible();

  await pressButton('Correct it');
  typeText('Due date', '2026-02-20');
  await pressButton('Save');

  expect(document.dueDate).toBe('2026-02-20');
  expect(services.edits.editOutbox.getState()).toEqual([]);
});

it('opens the document of an invalid edit from Documents', async () => {
  const {services, document} = await openDetail();
  await runAndSettle(() => navigationRef.goBack());
  await runAndSettle(() => saveChanges(services, document, {dueDate: '2000-01-01'}));
  await pressButton('1 change wasn’t saved');

  await pressButton('Open the document');

  expect(screen.getByRole('button', {name: 'Correct it'})).toBeVisible();
});

it('lists a rejected edit of a deleted document on Documents until it is discarded', async () => {
  const services = await renderApp();
  const document = services.server.addDocument();
  services.server.state.documents = [];
  await runAndSettle(() => saveChanges(services, document, {notes: 'Lunch'}));
  await pressButton('1 change wasn’t saved');
  expect(screen.getByText(/The document was deleted.*Notes: Lunch/)).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard');

  expect(services.edits.editOutbox.getState()).toEqual([]);
});

it('counts unsent edits in the sign-out warning', async () => {
  const {services} = await openDetail();
  await runAndSettle(() => services.network.setOnline(false));
  typeText('Vendor', 'Unsent');
  await pressButton('Save');

  await runAndSettle(() => navigationRef.navigate('Tabs', {screen: 'Settings'}));
  await pressButton('Sign out');

  expect(screen.getByText('1 edit or message is waiting to be sent.')).toBeOnTheScreen();
});
