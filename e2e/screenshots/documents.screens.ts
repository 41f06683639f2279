import type {Page, Route} from '@playwright/test';
import {signInUser} from '../support/backend';
import {captureScreen} from '../support/captureScreen';
import {getDocumentRows, uploadInvoice} from '../support/documents';
import {expect, test} from '../support/fixtures';
import {VIEWPORTS} from '../support/viewports';

const DOCUMENT_REQUESTS = /\/documents(\/sync|\/counts)?\?/;

function failRequest(route: Route): Promise<void> {
  return route.fulfill({status: 503, headers: {'access-control-allow-origin': '*'}});
}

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

  await page.route(DOCUMENT_REQUESTS, failRequest);
  await app.restartApp();
  await expect(page.getByText('Couldn’t load the documents')).toBeVisible();
  await captureScreen(page, 'documents-error');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await app.setOnline(false);
  await captureScreen(page, 'documents-empty');
});

test('long values, unsent edits, a failed sync and a portrait tablet', async ({
  app,
  page,
  owner,
}) => {
  const totals = {netTotal: '1000000.00', taxTotal: '200000.00', grossTotal: '1200000.00'};
  const vendorName = 'Northern Counties Architectural Ironmongery & Fixings Co Ltd';
  await uploadInvoice(owner, {vendorName, ...totals}, {tags: ['office', 'refurbishment']});
  await uploadInvoice(owner, {vendorName: 'Westline Rail'});
  await uploadInvoice(owner, {vendorName: 'Quay Hardware'});
  await app.signIn(owner);
  const sheet = page.getByRole('dialog');

  await getDocumentRows(page, 'Quay Hardware').click({delay: 800});
  await page.getByRole('button', {name: 'Delete'}).click();
  await sheet.getByRole('button', {name: 'Delete'}).click();
  await expect(getDocumentRows(page)).toHaveCount(2);
  await expect(sheet).toHaveCount(0);

  await app.setOnline(false);
  await getDocumentRows(page, 'Northern').click({delay: 800});
  await page.getByRole('button', {name: 'Mark paid'}).click();
  await sheet.getByRole('button', {name: 'Mark paid'}).click();
  await captureScreen(page, 'documents-long');

  await page.route(DOCUMENT_REQUESTS, failRequest);
  await app.setOnline(true);
  await expect(page.getByText('This list may be out of date')).toBeVisible();
  await captureScreen(page, 'documents-outdated');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.getByRole('button', {name: 'Retry'}).click();
  await page.setViewportSize({width: 768, height: 1024});
  await getDocumentRows(page, 'Westline Rail').click({position: {x: 40, y: 20}});
  await page.waitForTimeout(1000);
  await page.screenshot({path: 'screenshots/documents-portrait.png'});
});
