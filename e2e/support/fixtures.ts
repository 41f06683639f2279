import {type BrowserContext, test as baseTest, expect} from '@playwright/test';
import {type AppDevice, launchApp} from './appDevice';
import {createOwner, type TestMember} from './backend';

interface Fixtures {
  /** A fresh installation, signed out. Its page is the `page` fixture. */
  app: AppDevice;
  /** A new user with one empty workspace. */
  owner: TestMember;
  launchSecondDevice(): Promise<AppDevice>;
  /** Fails the test when any device throws an uncaught error. */
  uncaughtErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  async uncaughtErrors({context}, provide) {
    const errors: Error[] = [];
    context.on('weberror', webError => errors.push(webError.error()));
    await provide(errors);
    expect(errors).toEqual([]);
  },
  app: async ({page, uncaughtErrors: _}, provide) => provide(await launchApp(page)),
  // Playwright reads a fixture's dependencies from this pattern.
  owner: async ({}, provide) => provide(await createOwner()),
  async launchSecondDevice({browser, uncaughtErrors}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      return launchApp(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
