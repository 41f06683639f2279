import {TEST_LOGINS} from '../../server/dev/seed/logins.ts';
import {signInUser} from '../support/backend';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('sign-in', async ({app: {page}}) => {
  await captureScreen(page, 'sign-in');
  await page.getByText('Change server').click();
  await page.getByLabel('Server address').fill('http://books.example.com');
  await page.getByRole('button', {name: 'Use this server'}).click();
  await captureScreen(page, 'sign-in-server');
  await page.keyboard.press('Escape');
  await page.getByLabel('Work email').fill(TEST_LOGINS.owner.email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await page.getByLabel('Code', {exact: true}).fill('000000');
  await captureScreen(page, 'sign-in-code');
});

test('no workspace', async ({app, page}) => {
  await app.signIn(await signInUser());
  await captureScreen(page, 'no-workspace');
});

test('workspace switcher and Settings', async ({app, page}) => {
  await app.signIn(await signInUser(TEST_LOGINS.owner.email));
  await page.getByRole('button', {name: /switch workspace/}).click();
  await captureScreen(page, 'workspace-switcher');
  await page.keyboard.press('Escape');
  await app.openTab('Settings');
  await captureScreen(page, 'settings');
});
