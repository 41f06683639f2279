import type {Locator, Page} from '@playwright/test';
import type {AccessGrant} from '../../src/services/team/createTeamService';
import type {AppDevice} from './appDevice';
import {createEmailAddress, signInUser, type TestMember} from './backend';

/** Invites a new user to `owner`'s workspace and accepts for them. */
export async function addMember(
  owner: TestMember,
  grant: Pick<AccessGrant, 'role' | 'visibility'> & Partial<AccessGrant>,
): Promise<TestMember> {
  const member = await signInUser(createEmailAddress(grant.role));
  const {id} = await owner.api.request('post', '/invitations', {
    body: {workspaceId: owner.workspace.id, email: member.user.email, ...grant},
  });
  await member.api.request('post', '/invitations/{id}/accept', {path: {id}});
  const {items} = await member.api.request('get', '/workspaces', {});
  return {...member, workspace: items[0]!};
}

export function removeMember(owner: TestMember, {workspace}: TestMember): Promise<unknown> {
  return owner.api.request('delete', '/memberships/{id}', {path: {id: workspace.membershipId}});
}

export async function openTeam(app: AppDevice): Promise<void> {
  await app.openTab('Settings');
  await app.page.getByRole('button', {name: 'Team', exact: true}).click();
}

export function getMemberRows(page: Page, text: string | RegExp = ''): Locator {
  return page.getByTestId('member-row').filter({hasText: text});
}

/** Presses the controls with these texts in turn, each in the topmost sheet. */
export async function pressInSheet(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    await page.getByRole('dialog').last().getByText(text, {exact: true}).last().click();
  }
}

/** Returns every stored key with its value, and the path of every stored file. */
function readDeviceStorage(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const {keyValueStorage, fileStorage} = window.slipstack.services.platform;
    const values = await keyValueStorage.getMany(await keyValueStorage.getAllKeys());
    const entries = Object.entries(values).map(([key, value]) => `${key}=${value}`);
    const directories = [''];
    for (const directory of directories) {
      for (const {name, isDirectory} of await fileStorage.listDirectory(directory)) {
        (isDirectory ? directories : entries).push(directory ? `${directory}/${name}` : name);
      }
    }
    return entries;
  });
}

export async function searchDeviceStorage(page: Page, pattern: RegExp): Promise<string[]> {
  return (await readDeviceStorage(page)).filter(entry => pattern.test(entry));
}
