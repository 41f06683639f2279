import {writeFile} from 'node:fs/promises';
import {type Page, test} from '@playwright/test';
import type {} from '../../dev/preview/PreviewControls';
import type {TestFile, TestUser} from './backend';
import {SAFE_AREA_INSETS} from './viewports';

/** One phone with the app installed. */
export interface AppDevice {
  page: Page;
  /** Stores `user`'s session without the sign-in screens. `workspaceId` defaults to the first. */
  signIn(user: TestUser, workspaceId?: string): Promise<void>;
  /** Switches airplane mode. It stays as set across `restartApp`. */
  setOnline(isOnline: boolean): Promise<void>;
  restartApp(): Promise<void>;
  openTab(name: 'Documents' | 'Uploads' | 'Support' | 'Settings'): Promise<void>;
  /** Answers the picker that `openPicker` opens. */
  pickFiles(files: TestFile[], openPicker: () => Promise<void>): Promise<void>;
  /** Sends files to the app through the system share menu. */
  shareFiles(files: TestFile[]): Promise<void>;
}

/** Playwright passes a path to the browser at once, but takes seconds to transfer a large buffer. */
async function writeTestFile({name, buffer}: TestFile): Promise<string> {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, buffer);
  return filePath;
}

export async function launchApp(page: Page): Promise<AppDevice> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {insets: SAFE_AREA_INSETS});

  async function loadApp(): Promise<void> {
    await page.goto(process.env.E2E_PREVIEW_URL ?? '');
    await page.waitForFunction(
      () => window.slipstack && window.slipstack.services.session.getState().status !== 'restoring',
    );
  }

  await loadApp();
  return {
    page,
    restartApp: loadApp,
    signIn: ({token, user}, workspaceId) =>
      page.evaluate(
        async input => {
          const {session} = window.slipstack.services;
          await session.completeSignIn(input);
          await session.setActiveWorkspace(
            input.workspaceId ?? session.getState().activeWorkspaceId ?? '',
          );
        },
        {token, user, workspaceId},
      ),
    setOnline: isOnline => page.evaluate(value => window.slipstack.setOnline(value), isOnline),
    openTab: name => page.getByRole('tab', {name}).click(),
    async pickFiles(files, openPicker) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await fileChooser.setFiles(files);
    },
    async shareFiles(files) {
      const input = await page.evaluateHandle(() =>
        Object.assign(document.createElement('input'), {type: 'file', multiple: true}),
      );
      await input.setInputFiles(await Promise.all(files.map(writeTestFile)));
      await input.evaluate(element => window.slipstack.shareFiles([...(element.files ?? [])]));
    },
  };
}
