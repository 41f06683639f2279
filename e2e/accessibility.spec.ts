import {listAccessibilityViolations} from './support/accessibility';
import {getDocumentRows, uploadInvoice} from './support/documents';
import {expect, test} from './support/fixtures';

test('has no accessibility violation on the main screens', async ({app, page, owner}) => {
  async function expectNoViolations(screenName: string) {
    expect.soft(await listAccessibilityViolations(page), screenName).toEqual([]);
  }
  await uploadInvoice(owner);

  await expectNoViolations('sign-in');
  await app.signIn(owner);
  await getDocumentRows(page).waitFor();
  await expectNoViolations('documents');
  await app.openTab('Settings');
  await page.getByText('Leave workspace').waitFor();
  await expectNoViolations('settings');
  await page.emulateMedia({colorScheme: 'dark'});
  await app.openTab('Documents');
  await getDocumentRows(page).click();
  await page.getByText('Tags', {exact: true}).waitFor();
  await expectNoViolations('document in dark mode');
});

test('reports a control that is undersized and has no name', async ({app: {page}}) => {
  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'afterbegin',
      '<div role="button" style="width: 30px; height: 30px"></div>',
    ),
  );

  expect(await listAccessibilityViolations(page)).toEqual([
    expect.stringContaining('aria-command-name'),
    'target-size: "" is 30x30',
  ]);
});
