import {createWorkspace, signInUser} from '../support/backend';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {createTestFile} from '../support/uploads';
import {openWebPage, sendChatText, sendSupportReply, STAFF_EMAIL} from '../support/webPages';

test('support chat and console', async ({app, page, context}) => {
  const consolePage = await context.newPage();
  await openWebPage(consolePage, '/web/support', STAFF_EMAIL);
  await captureScreen(consolePage, 'console-empty');

  await app.signIn(await signInUser('member@example.com'));
  await page.route('**/chat?*', route => route.abort());
  await app.openTab('Support');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'support-error');
  await page.route('**/chat?*', () => {});
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'support-loading');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await app.restartApp();
  await app.openTab('Support');
  await captureScreen(page, 'support-empty');

  const screenshot = await page.screenshot();
  const attachImage = (buffer: Buffer) =>
    app.pickFiles([createTestFile('Screenshot.png', buffer)], () =>
      page.getByRole('button', {name: 'Attach an image'}).click(),
    );
  await attachImage(screenshot);
  await captureScreen(page, 'support-attachment');
  await sendChatText(page, 'Hello! I can’t find last month’s train tickets. Where did they go?');
  await app.openTab('Settings');
  await consolePage.reload();
  await captureScreen(consolePage, 'console-waiting');
  await consolePage.getByRole('link', {name: 'Demo Member'}).click();
  await sendSupportReply(
    consolePage,
    'A date filter may be hiding them. Open Documents, tap the filter and choose Clear.',
  );
  await captureScreen(consolePage, 'console-thread');
  await captureScreen(page, 'settings');
  await app.openTab('Support');
  await captureScreen(page, 'support-thread');
  await page.getByRole('button', {name: 'Open image'}).click();
  await captureScreen(page, 'support-image');
  await page.getByRole('button', {name: 'Close'}).click();

  await attachImage(screenshot.subarray(0, 100));
  await sendChatText(page, 'Here is another one.');
  await page.getByText('Not sent.').waitFor();
  await app.setOnline(false);
  await sendChatText(page, 'That was it, thank you!');
  await captureScreen(page, 'support-unsent');
});

test('settings', async ({app, page}) => {
  const owner = await signInUser('owner@example.com');
  await app.signIn(owner);
  await app.openTab('Settings');
  for (const [rowText, name] of [
    ['owner@example.com', 'settings-name'],
    ['Delete local cache', 'settings-cache'],
    ['Sign out', 'settings-sign-out'],
  ] as const) {
    await page.getByText(rowText).click();
    await captureScreen(page, name);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
  }
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await page.getByText('Open-source licences').click();
  await page.getByText('SIL Open Font License 1.1').click();
  await captureScreen(page, 'settings-licences');
  await page.getByLabel(/back/i).click();
  await createWorkspace(owner, 'Side Project');
  await page.getByText('Delete account').click();
  await captureScreen(page, 'delete-account-blocked');
});

test('account deletion', async ({app, page, owner}) => {
  await app.signIn(owner);
  await app.openTab('Settings');
  await page.getByText('Delete account').click();
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await captureScreen(page, 'delete-account-confirm');
  await page.getByRole('button', {name: 'Delete for good'}).click();
  await page.getByText('Your account has been deleted.').waitFor();
  await captureScreen(page, 'delete-account-done');
});

test('intake tokens', async ({page}) => {
  await openWebPage(page, '/web/workspaces', 'admin@example.com');
  await captureScreen(page, 'web-workspaces');
  await page.getByRole('link', {name: 'Intake tokens'}).click();
  await captureScreen(page, 'intake-empty');
  await page.getByLabel('What is it for?').fill('Office laptop');
  await page.getByRole('button', {name: 'Create token'}).click();
  await captureScreen(page, 'intake-created');
  await page.goto(page.url());
  await captureScreen(page, 'intake-list');
});
