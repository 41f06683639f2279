import type {Locator, Page} from '@playwright/test';
import type {AppDevice} from './appDevice';
import type {TestFile} from './backend';

/** The app ignores the declared type, so every test file declares the same one. */
export function createTestFile(name: string, buffer: Buffer): TestFile {
  return {name, buffer, mimeType: 'application/octet-stream'};
}

/** Imports `files` from the Documents tab. */
export async function importFiles(
  app: AppDevice,
  files: TestFile[],
  source: 'Files' | 'Photo library' = 'Files',
): Promise<void> {
  await app.openTab('Documents');
  await app.page.getByRole('button', {name: 'Import files'}).click();
  await app.pickFiles(files, () =>
    app.page.getByRole('dialog').getByText(source, {exact: true}).click(),
  );
}

/** Returns the rows of the Uploads screen that contain `text`. */
export function getUploadRows(page: Page, text: string | RegExp = ''): Locator {
  return page.getByTestId('upload-row').filter({hasText: text});
}
