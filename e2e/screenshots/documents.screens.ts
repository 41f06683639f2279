import type {Page} from '@playwright/test';
import {signInUser} from '../support/backend';
import {captureScreen} from '../support/captureScreen';
import {getDocumentRows} from '../support/documents';
import {expect, test} from '../support/fixtures';
import {VIEWPORTS} from '../support/viewports';

const DOCUMENT_REQUESTS = /\/documents(\/sync|\/counts)?\?/;

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await page.getByRole('button', {name: buttonName}).click();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a workspace with documents', async ({app, page}) => {
  await app.signIn(await signInUser('owner@example.com'));
  await expect(getDocumentRows(page).first()).toBeVisible();
  await page.waitForTimeout(2000);
  await captureScreen(page, 'documents');
  await captureSheet(page, /^Sort:/, 'documents-sort');
  await captureSheet(page, 'Export', 'documents-export');
  await page.getByRole('checkbox', {name: /Unpaid/}).click();
  await captureSheet(page, /^Filter/, 'documents-filter');

  await page.getByRole('button', {name: 'Select'}).click();
  await getDocumentRows(page).nth(0).click();
  await getDocumentRows(page).nth(2).click();
  await captureScreen(page, 'documents-selection');
  await captureSheet(page, 'Tag', 'documents-tag');
  await captureSheet(page, 'Mark paid', 'documents-mark-paid');
  await captureSheet(page, 'Delete', 'documents-delete');
  await page.getByRole('button', {name: 'Stop selecting'}).click();

  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'documents-no-results');
  await page.getByRole('button', {name: 'Clear search and filters'}).click();
  await page.getByRole('button', {name: /^Sort:/}).click();
  await page.getByRole('radio', {name: 'Highest total first'}).click();
  await app.setOnline(false);
  await captureScreen(page, 'documents-offline');

  await app.setOnline(true);
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.getByRole('button', {name: 'Sort by Date'}).click();
  await getDocumentRows(page, 'Needs review').first().click();
  const tabletVariants: Parameters<typeof captureScreen>[2] = [
    ['tablet', 'light'],
    ['tablet', 'dark'],
  ];
  await page.waitForTimeout(1000);
  await captureScreen(page, 'documents-pane', tabletVariants);
  await page.getByRole('button', {name: 'Columns'}).click();
  await captureScreen(page, 'documents-columns', tabletVariants);
});

test('loading, failure and an empty workspace', async ({app, page, owner}) => {
  await page.route(DOCUMENT_REQUESTS, () => undefined);
  await app.signIn(owner);
  await captureScreen(page, 'documents-loading');

  await page.route(DOCUMENT_REQUESTS, route =>
    route.fulfill({status: 503, headers: {'access-control-allow-origin': '*'}}),
  );
  await app.restartApp();
  await expect(page.getByText('Couldn’t load the documents')).toBeVisible();
  await captureScreen(page, 'documents-error');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await app.setOnline(false);
  await captureScreen(page, 'documents-empty');
});
