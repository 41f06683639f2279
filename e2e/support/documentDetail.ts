import {expect, type Locator, type Page} from '@playwright/test';

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', {name: label, exact: true});
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** Opens the first row of Documents that contains `text`. */
export async function openDocument(page: Page, text: string | RegExp): Promise<void> {
  await page.getByRole('button', {name: text}).first().click();
  await expect(getField(page, 'Vendor')).toBeVisible();
}

export function goBack(page: Page): Promise<void> {
  return page
    .getByRole('link', {name: /back/i})
    .or(page.getByRole('button', {name: /back$/i}))
    .click();
}
