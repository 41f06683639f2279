import {addUser} from '../../../dev/fakeServer/state';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {advanceTime} from '../../../dev/testing/uploadFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createRemovedServices() {
  const services = await createTestServices();
  services.server.revokeMembership(services.workspace.id);
  await services.session.refreshWorkspaces();
  return services;
}

it('keeps a notice across a restart', async () => {
  const {restartApp, workspace} = await createRemovedServices();

  const {team} = await restartApp();
  await advanceTime(0);

  expect(team.removalNotices.getState()).toEqual([
    {workspaceId: workspace.id, workspaceName: 'Demo Studio'},
  ]);
});

it('does not restore a dismissed notice', async () => {
  const services = await createRemovedServices();
  services.team.removalNotices.dismissNotice(services.workspace.id);
  await advanceTime(0);

  const {team} = await services.restartApp();
  await advanceTime(0);

  expect(team.removalNotices.getState()).toEqual([]);
});

it('shows no notice to another account', async () => {
  const {server, session, signIn, team} = await createRemovedServices();

  await session.signOut();
  await signIn(addUser(server.state, 'other@example.com'));

  expect(team.removalNotices.getState()).toEqual([]);
});

it('reports a later removal after a failed attempt to leave', async () => {
  const {server, session, team, workspace} = await createTestServices();
  server.failRequests('DELETE /memberships', 'network_error');
  await expect(team.leaveWorkspace(workspace.id, workspace.membershipId)).rejects.toThrow();

  server.revokeMembership(workspace.id);
  await session.refreshWorkspaces();

  expect(team.removalNotices.getState()).toHaveLength(1);
});
