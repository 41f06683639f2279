import {readSignInCode} from './support/backend';
import {expect, test} from './support/fixtures';

test('signs in with Google in the system browser', async ({app: {page}, owner}) => {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', {name: 'Continue with Google'}).click();
  const systemBrowser = await popupPromise;
  await systemBrowser.getByLabel('Email address').fill(owner.user.email);
  await systemBrowser.getByRole('button', {name: 'Allow'}).click();

  await expect(page.getByRole('button', {name: /switch workspace/})).toBeVisible();
});

test('signs in with Apple after a cancelled attempt', async ({app: {page}, owner}) => {
  const consentPage = page.frameLocator('iframe');
  await page.getByRole('button', {name: 'Continue with Apple'}).click();
  await consentPage.getByRole('button', {name: 'Deny'}).click();

  await page.getByRole('button', {name: 'Continue with Apple'}).click();
  await consentPage.getByLabel('Email address').fill(owner.user.email);
  await consentPage.getByRole('button', {name: 'Allow'}).click();

  await expect(page.getByRole('button', {name: /switch workspace/})).toBeVisible();
});

test('confirms an address that Microsoft has not verified', async ({app: {page}, owner}) => {
  const {email} = owner.user;
  const consentPage = page.frameLocator('iframe');
  await page.getByRole('button', {name: 'Continue with Microsoft'}).click();
  await consentPage.getByLabel('Email address').fill(email);
  await consentPage.getByRole('checkbox').uncheck();
  await consentPage.getByRole('button', {name: 'Allow'}).click();

  await expect(page.getByText('Confirm your email')).toBeVisible();
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Code', {exact: true}).fill(await readSignInCode(email));

  await expect(page.getByRole('button', {name: /switch workspace/})).toBeVisible();
});
