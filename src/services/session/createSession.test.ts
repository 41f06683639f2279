import {waitFor} from '@testing-library/react-native';
import {addUser, FIXED_TOKEN} from '../../../dev/fakeServer/state';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {getCachePrefix} from '../storageKeys';

async function writeData({platform}, prefix) {
  await platform.keyValueStorage.setItem(`${prefix}record`, 'value');
  await platform.fileStorage.writeBase64(`${prefix}page.jpg`, 'AAAA');
}

async function findData({platform}, prefix) {
  return {
    hasRecord: (await platform.keyValueStorage.getItem(`${prefix}record`)) !== null,
    hasFile: (await platform.fileStorage.getSizeBytes(`${prefix}page.jpg`)) !== null,
  };
}

function getWorkspaceCachePrefix({session}, workspace) {
  return getCachePrefix(session.getState().account.key, workspace.id);
}

afterEach(() => jest.restoreAllMocks());

describe('restoring', () => {
  it('starts offline with the stored user and active workspace', async () => {
    const {server, session, network, restartApp} = await createTestServices();
    const workspace = server.addWorkspace({name: 'Second Studio'});
    await session.refreshWorkspaces();
    await session.setActiveWorkspace(workspace.id);
    network.setOnline(false);

    const restarted = await restartApp();

    expect(restarted.session.getState()).toMatchObject({
      status: 'signedIn',
      account: {user: server.user},
      activeWorkspaceId: workspace.id,
    });
  });

  it('keeps the token out of key-value storage', async () => {
    const {keyValueStorage} = (await createTestServices()).platform;

    const values = await keyValueStorage.getMany(await keyValueStorage.getAllKeys());

    expect(JSON.stringify(values)).not.toContain(FIXED_TOKEN);
  });

  it('resumes the session once a locked device is unlocked', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {device, restartApp} = await createTestServices();
    device.secureStorage.setLocked(true);
    const {session} = await restartApp();
    expect(session.getState().status).toBe('locked');

    device.secureStorage.setLocked(false);
    await session.restoreSession();

    expect(session.getState().status).toBe('signedIn');
  });

  it('ignores a token that the keychain kept from an earlier installation', async () => {
    const {platform, restartApp} = await createTestServices();
    await platform.keyValueStorage.removeMany(await platform.keyValueStorage.getAllKeys());

    expect((await restartApp()).session.getState().status).toBe('signedOut');
  });
});

describe('signing out', () => {
  it('deletes the cache and nothing else', async () => {
    const services = await createTestServices();
    const cachePrefix = getWorkspaceCachePrefix(services, services.workspace);
    await writeData(services, cachePrefix);
    await writeData(services, 'unsent/');

    await services.session.signOut();

    expect(await findData(services, cachePrefix)).toEqual({hasRecord: false, hasFile: false});
    expect(await findData(services, 'unsent/')).toEqual({hasRecord: true, hasFile: true});
  });

  it('clears cached queries', async () => {
    const {session, queryClient} = await createTestServices();
    queryClient.setQueryData(['members'], ['Demo Member']);

    await session.signOut();

    expect(queryClient.getQueryData(['members'])).toBeUndefined();
  });

  it('revokes the token when the connection returns', async () => {
    const {session, network, server} = await createTestServices();
    network.setOnline(false);
    await session.signOut();
    expect(server.state.userIdsByToken.size).toBe(1);

    network.setOnline(true);

    await waitFor(() => expect(server.state.userIdsByToken.size).toBe(0));
  });

  it('stays signed out after a 401 and a restart', async () => {
    const {api, server, platform, restartApp} = await createTestServices();
    server.revokeTokens();

    await expect(api.request('get', '/me', {})).rejects.toMatchObject({status: 401});

    await waitFor(async () =>
      expect(await platform.secureStorage.getSecret('session.token')).toBeNull(),
    );
    expect((await restartApp()).session.getState().status).toBe('signedOut');
  });

  it('ignores a late 401 for the previous account', async () => {
    const {api, server, session, signIn} = await createTestServices();
    server.stallRequests('GET /me');
    const response = api.request('get', '/me', {}).catch(error => error);
    await session.signOut();
    server.revokeTokens();
    await signIn(addUser(server.state, 'member@example.com'));

    server.resumeRequests();

    expect(await response).toMatchObject({status: 401});
    expect(session.getState().status).toBe('signedIn');
  });
});

describe('removal from a workspace', () => {
  it('deletes the cache of only that workspace after a 403 membership_revoked', async () => {
    const services = await createTestServices();
    const {api, server, session, workspace} = services;
    const otherWorkspace = server.addWorkspace();
    const removedPrefix = getWorkspaceCachePrefix(services, workspace);
    const otherPrefix = getWorkspaceCachePrefix(services, otherWorkspace);
    await writeData(services, removedPrefix);
    await writeData(services, otherPrefix);
    server.revokeMembership(workspace.id);
    server.failRequests('GET /me', 'membership_revoked');

    await api.request('get', '/me', {}).catch(() => {});

    await waitFor(async () =>
      expect(await findData(services, removedPrefix)).toEqual({hasRecord: false, hasFile: false}),
    );
    expect(await findData(services, otherPrefix)).toEqual({hasRecord: true, hasFile: true});
    expect(session.getState().activeWorkspaceId).toBe(otherWorkspace.id);
  });

  it('acts on a 403 membership_revoked even when the workspace list is unavailable', async () => {
    const {api, server, session, workspace} = await createTestServices();
    server.failRequests('GET /workspaces', 'network_error');
    server.failRequests('GET /me', {
      status: 403,
      body: {code: 'membership_revoked', workspaceId: workspace.id},
    });

    await api.request('get', '/me', {}).catch(() => {});

    await waitFor(() => expect(session.getState().workspaces).toEqual([]));
  });

  it('completes a removal that a kill interrupted', async () => {
    const services = await createTestServices();
    const cachePrefix = getWorkspaceCachePrefix(services, services.workspace);
    await writeData(services, cachePrefix);
    services.server.revokeMembership(services.workspace.id);
    await new Promise(resolve => {
      services.session.subscribeToEvents(() => resolve(services.process.kill()));
      services.session.refreshWorkspaces();
    });

    const restarted = await services.restartApp();
    await restarted.session.refreshWorkspaces();

    expect(await findData(restarted, cachePrefix)).toEqual({hasRecord: false, hasFile: false});
  });

  it('keeps the workspaces when a captive portal answers', async () => {
    const {server, session} = await createTestServices();
    server.failRequests('GET /workspaces', {status: 200, body: {status: 'login required'}});

    await expect(session.refreshWorkspaces()).rejects.toMatchObject({code: 'unexpected_response'});

    expect(session.getState().workspaces).toHaveLength(1);
  });
});
