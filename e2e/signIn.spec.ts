import {createWorkspace, readSignInCode, signInUser} from './support/backend';
import {expect, test} from './support/fixtures';

test('signs in with the e-mailed code and chooses among several workspaces', async ({
  app: {page},
  owner,
}) => {
  await createWorkspace(owner, 'Second Studio');

  await page.getByLabel('Work email').fill(owner.user.email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Code', {exact: true}).fill(await readSignInCode(owner.user.email));
  await page.getByRole('radio', {name: /Second Studio/}).click();

  await expect(page.getByRole('button', {name: 'Second Studio, switch workspace'})).toBeVisible();
});

test('starts offline in the stored workspace', async ({app, page, owner}) => {
  await app.signIn(owner);

  await app.setOnline(false);
  await app.restartApp();

  await expect(page.getByRole('button', {name: 'Demo Studio, switch workspace'})).toBeVisible();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
});

test('opens a workspace that was created on the web', async ({app, page}) => {
  const user = await signInUser();
  await app.signIn(user);
  await expect(page.getByText('No workspace — create one on the web')).toBeVisible();

  await createWorkspace(user);

  await expect(page.getByRole('button', {name: 'Demo Studio, switch workspace'})).toBeVisible();
});

test('revokes the token on sign-out', async ({app, page, owner}) => {
  await app.signIn(owner);

  await app.openTab('Settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();

  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect
    .poll(() => owner.api.request('get', '/me', {}).catch(error => error.status))
    .toBe(401);
});
