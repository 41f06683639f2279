import {createEmailAddress, createWorkspace, listMail, signInUser} from './support/backend';
import {getButton, openCamera, takeShots} from './support/capture';
import {goBack} from './support/documentDetail';
import {loadDocumentFixtures} from './support/documentFixtures';
import {getDocumentRows, uploadInvoice} from './support/documents';
import {expect, test} from './support/fixtures';
import {
  addMember,
  getMemberRows,
  openTeam,
  pressInSheet,
  removeMember,
  searchDeviceStorage,
} from './support/team';
import {createTestFile, getUploadRows, importFiles} from './support/uploads';

const TRAVEL_INVOICE = {vendorName: 'Westline Rail', invoiceNumber: 'W-1001'};
const PAYROLL_INVOICE = {vendorName: 'Payslip Bureau', invoiceNumber: 'P-2002'};

test('shows a member with own visibility only their uploads, and no Team screen', async ({
  app,
  page,
  owner,
}) => {
  const member = await addMember(owner, {role: 'member', visibility: 'own'});
  await Promise.all([uploadInvoice(owner, PAYROLL_INVOICE), uploadInvoice(member, TRAVEL_INVOICE)]);

  await app.signIn(member);

  await expect(getDocumentRows(page)).toHaveText([/Westline Rail/]);
  await app.openTab('Settings');
  await expect(page.getByText('Your access')).toBeVisible();
  await expect(page.getByText(/^(Team|Mailboxes|Destinations)$/)).toHaveCount(0);
});

test('follows an invitation, a narrowed scope and a removal on the other phone', async ({
  app,
  page,
  owner,
  launchSecondDevice,
}) => {
  const email = createEmailAddress('accountant');
  const [travelId, payrollId, inviteeApp] = await Promise.all([
    uploadInvoice(owner, TRAVEL_INVOICE, {tags: ['travel']}),
    uploadInvoice(owner, PAYROLL_INVOICE, {tags: ['payroll']}),
    launchSecondDevice(),
    app.signIn(owner),
  ]);
  const inviteePage = inviteeApp.page;

  await test.step('invite', async () => {
    await openTeam(app);
    await getButton(page, 'Invite').click();
    await page.getByLabel('Their email address').fill(email);
    await pressInSheet(page, 'Accountant', 'Chosen tags', 'travel');
    await page.getByText('They will see 1 of 2 documents.').click();
    await expect(getDocumentRows(page, 'Westline Rail').last()).toBeVisible();
    await goBack(page);
    await pressInSheet(page, 'payroll', 'Send invitation');
    await expect(getMemberRows(page, email)).toContainText('tagged payroll or travel');
    await expect
      .poll(() => listMail(email))
      .toMatchObject([{subject: 'Join Demo Studio on Slipstack'}]);
  });

  await test.step('accept', async () => {
    await inviteeApp.signIn(await signInUser(email));
    await getButton(inviteePage, 'Accept').click();
    await expect(getDocumentRows(inviteePage)).toHaveCount(2);
    await expect(page.getByText('2 members')).toBeVisible();
  });

  await test.step('narrow the scope while the document is open', async () => {
    await getDocumentRows(inviteePage, 'Payslip Bureau').click();
    await expect
      .poll(() => searchDeviceStorage(inviteePage, new RegExp(`^cache/[^=]*${payrollId}[^=]*$`)))
      .not.toEqual([]);
    await getMemberRows(page, 'Accountant').click();
    await pressInSheet(page, 'Change role or access', 'payroll', 'Save');
    await expect(inviteePage.getByRole('textbox', {name: 'Invoice number'})).toBeHidden();
    await expect(getDocumentRows(inviteePage)).toHaveText([/Westline Rail/]);
    await expect
      .poll(() => searchDeviceStorage(inviteePage, new RegExp(`${payrollId}|Payslip`)))
      .toEqual([]);
  });

  await test.step('remove', async () => {
    await getMemberRows(page, 'Accountant').click();
    await pressInSheet(page, 'Remove from team', 'Remove');
    await expect(inviteePage.getByText('You’re no longer in Demo Studio')).toBeVisible();
    await expect
      .poll(() => searchDeviceStorage(inviteePage, new RegExp(`${travelId}|Westline`)))
      .toEqual([]);
    await page.getByText('Access history').click();
    await expect(
      page
        .getByText(/ (removed |changed access for |joined$|invited accountant)/)
        .filter({visible: true}),
    ).toHaveCount(4);
  });
});

test('wipes a workspace that was lost offline, and keeps its unsent scans', async ({
  app,
  page,
  owner,
}) => {
  const member = await addMember(owner, {role: 'member', visibility: 'all'});
  const documentId = await uploadInvoice(owner, PAYROLL_INVOICE);
  await createWorkspace(member, 'Second Studio');
  await app.signIn(member, owner.workspace.id);
  const cachePattern = new RegExp(`^cache/[^/]+/${owner.workspace.id}/|${documentId}|Payslip`);
  await expect(getDocumentRows(page, 'Payslip Bureau')).toBeVisible();
  await app.setOnline(false);
  await openCamera(page, 'Batch');
  await takeShots(page, 2);
  await app.restartApp();
  await removeMember(owner, member);
  expect(await searchDeviceStorage(page, cachePattern)).not.toEqual([]);

  await app.setOnline(true);

  await expect(page.getByText('You’re now in Second Studio.')).toBeVisible();
  await expect.poll(() => searchDeviceStorage(page, cachePattern)).toEqual([]);
  await app.restartApp();
  await expect(page.getByText('2 unsent uploads kept')).toBeVisible();
  await pressInSheet(page, 'Open Uploads');
  await expect(getUploadRows(page, 'no longer in the workspace')).toHaveCount(2);
  expect(await searchDeviceStorage(page, /^uploads\/[^=]+\.jpg$/)).toHaveLength(2);
});

test('removes the notifications and finished uploads of a lost workspace', async ({
  app,
  page,
  owner,
}) => {
  const {generateUblInvoice} = await loadDocumentFixtures();
  const member = await addMember(owner, {role: 'member', visibility: 'own'});
  const countNotifications = () =>
    page.evaluate(() => window.slipstack.notifications.displayedNotifications.size);
  await app.signIn(member);
  await page.evaluate(() => window.slipstack.notifications.setPermission('granted'));
  await importFiles(app, [createTestFile('invoice.xml', generateUblInvoice(TRAVEL_INVOICE))]);
  await expect.poll(countNotifications).toBe(1);

  await removeMember(owner, member);

  await expect.poll(countNotifications).toBe(0);
  await expect.poll(() => searchDeviceStorage(page, /^uploads\/|Westline/)).toEqual([]);
});

test('shows nothing of one account under the next', async ({app, page, owner}) => {
  const member = await addMember(owner, {role: 'member', visibility: 'own'});
  const documentId = await uploadInvoice(owner, PAYROLL_INVOICE);
  await app.signIn(owner);
  await expect(getDocumentRows(page, 'Payslip Bureau')).toBeVisible();

  await page.evaluate(() => window.slipstack.services.session.signOut());
  await app.signIn(member);

  await expect(page.getByText('No documents yet')).toBeVisible();
  expect(
    await searchDeviceStorage(page, new RegExp(`${documentId}|Payslip|${owner.user.email}`)),
  ).toEqual([]);
});
