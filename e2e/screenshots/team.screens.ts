import {TEST_LOGINS} from '../../server/dev/seed/logins.ts';
import {createOwner, createWorkspace, signInUser} from '../support/backend';
import {getButton, openCamera, takeShots} from '../support/capture';
import {captureScreen} from '../support/captureScreen';
import {goBack} from '../support/documentDetail';
import {getDocumentRows, uploadInvoice} from '../support/documents';
import {test} from '../support/fixtures';
import {addMember, getMemberRows, openTeam, pressInSheet, removeMember} from '../support/team';

test('team', async ({app, page}) => {
  const user = await signInUser(TEST_LOGINS.owner.email);
  const [workspace] = (await user.api.request('get', '/workspaces', {})).items;
  const owner = {...user, workspace: workspace!};
  await uploadInvoice(owner, {invoiceNumber: 'T-1001'}, {tags: ['travel', 'office']});
  for (const email of [
    'bookkeeping.and.payroll@ledger-practice.example.com',
    'unknown@example.com',
  ]) {
    const grant = {role: 'accountant', visibility: 'tags'} as const;
    const body = {...grant, workspaceId: owner.workspace.id, email, visibleTags: ['travel']};
    await owner.api.request('post', '/invitations', {body});
  }
  await app.signIn(owner);
  await openTeam(app);
  await page.getByText(/was rejected/).waitFor();
  await captureScreen(page, 'team');
  await getButton(page, 'Invite').click();
  await page.getByLabel('Their email address').fill('colleague@example.com');
  await pressInSheet(page, 'Accountant', 'Chosen tags', 'travel', 'office');
  await captureScreen(page, 'team-invite');
  await page.getByText(/They will see/).click();
  await getDocumentRows(page).last().waitFor();
  await captureScreen(page, 'team-scope-preview');
  await goBack(page);
  await pressInSheet(page, 'Chosen mailboxes', 'Send invitation');
  await captureScreen(page, 'team-invite-error');
  await page.keyboard.press('Escape');
  await getMemberRows(page, 'Demo Member').click();
  await captureScreen(page, 'team-actions');
  await pressInSheet(page, 'Change role or access', 'Admin');
  await captureScreen(page, 'team-change-access');
  await page.keyboard.press('Escape');
  await getMemberRows(page, 'Demo Member').click();
  await pressInSheet(page, 'Hand over ownership');
  await captureScreen(page, 'team-handover');
  await pressInSheet(page, 'Cancel');
  await page.getByText('Access history').click();
  await captureScreen(page, 'team-history');
});

test('team of one', async ({app, page, owner}) => {
  await app.signIn(owner);
  await app.setOnline(false);
  await openTeam(app);
  await captureScreen(page, 'team-offline');
  await app.setOnline(true);
  await page.getByText('1 member').waitFor();
  await captureScreen(page, 'team-empty');
  await goBack(page);
  await page.getByText('Leave workspace').click();
  await captureScreen(page, 'leave-last-owner');
});

test('invitations', async ({app, page, owner}) => {
  const invitee = await signInUser();
  const otherOwner = await createOwner();
  const otherWorkspace = await createWorkspace(otherOwner, 'Quay Joinery and Shopfitting Partners');
  for (const {api, workspace} of [owner, {...otherOwner, workspace: otherWorkspace}]) {
    await api.request('post', '/invitations', {
      body: {
        workspaceId: workspace.id,
        email: invitee.user.email,
        role: 'member',
        visibility: 'own',
      },
    });
  }
  await app.signIn(invitee);
  await captureScreen(page, 'invitation-new-user');
  await getButton(page, 'Accept').first().click();
  await page.getByText('No documents yet').waitFor();
  await captureScreen(page, 'invitation-waiting');
  await page.route(/\/workspaces$/, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.invitations.push({
      ...json.invitations[0],
      id: 'expired',
      workspaceName: 'Ledger Practice',
      isExpired: true,
    });
    await route.fulfill({response, json});
  });
  await page.evaluate(() => window.slipstack.services.session.refreshWorkspaces());
  await page.getByRole('button', {name: /switch workspace/}).click();
  await captureScreen(page, 'invitation-switcher');
});

test('loss of access', async ({app, page, owner}) => {
  const admin = await addMember(owner, {role: 'admin', visibility: 'all'});
  await app.signIn(admin);
  await openTeam(app);
  await owner.api.request('patch', '/memberships/{id}', {
    path: {id: admin.workspace.membershipId},
    body: {role: 'member', visibility: 'tags', visibleTags: ['travel', 'office']},
  });
  await page.getByText('For owners and admins').waitFor();
  await captureScreen(page, 'team-not-permitted');
  await goBack(page);
  await page.getByText('Your access', {exact: true}).click();
  await captureScreen(page, 'own-access');
  await goBack(page);
  await app.setOnline(false);
  await app.openTab('Documents');
  await openCamera(page, 'Batch');
  await takeShots(page, 1);
  await app.restartApp();
  await app.openTab('Settings');
  await page.getByText('Leave workspace').click();
  await captureScreen(page, 'leave-workspace');
  await removeMember(owner, admin);
  await app.setOnline(true);
  await page.getByText(/no longer in Demo/).waitFor();
  await captureScreen(page, 'removal-notice');
});
