import {act, fireEvent, screen} from '@testing-library/react-native';
import {getPermissions} from '../../server/src/domain/policy';
import type {PendingInvitation, Role, Workspace} from '../../src/types/api';
import {createFakeServer, type FakeServer} from '../fakeServer/createFakeServer';
import {addUser, addWorkspace} from '../fakeServer/state';
import {changeAccess} from './cacheFixtures';
import {createTestServices, type TestServices} from './createTestServices';

/** Signs in with `access` to a workspace that also has "Demo Member", who sees their own uploads. */
export async function createTeamServices(
  access: Partial<Workspace> = {},
): Promise<TestServices & {member: Workspace}> {
  const server = createFakeServer();
  Object.assign(server.workspace, access, {permissions: getPermissions(access.role ?? 'owner')});
  const user = addUser(server.state, 'member@example.com', 'Demo Member');
  const {id} = server.workspace;
  const member = addWorkspace(server.state, user, {id, role: 'member', visibility: 'own'});
  return {...(await createTestServices({server})), member};
}

export function addInvitation(
  server: FakeServer,
  overrides: Partial<PendingInvitation> = {},
): void {
  server.state.invitations.push({
    id: crypto.randomUUID(),
    workspaceId: crypto.randomUUID(),
    workspaceName: 'Second Studio',
    invitedByName: 'Demo Admin',
    role: 'accountant',
    visibility: 'all',
    expiresAt: '2030-01-15T12:00:00Z',
    isExpired: false,
    ...overrides,
  });
}

export function publishAccessChange({server, workspace}: TestServices): Promise<void> {
  return act(async () => server.publishEvent({type: 'access.changed', workspaceId: workspace.id}));
}

export function changeRole(services: TestServices, role: Role): Promise<void> {
  changeAccess(services, {role, permissions: getPermissions(role)});
  return publishAccessChange(services);
}

/** Presses the elements with these texts in turn, each as soon as it is shown. */
export async function pressTexts(...texts: Array<string | RegExp>): Promise<void> {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
  }
}
