import {randomBytes} from 'node:crypto';
import supertest from 'supertest';
import {createSession} from '../../src/auth/sessions.ts';
import {findOrCreateUser} from '../../src/auth/users.ts';
import {getOnlyRow} from '../../src/db/database.ts';
import {hasFixedScope} from '../../src/domain/policy.ts';
import {memberships, type MembershipRow} from '../../src/memberships/tables.ts';
import {createWorkspace} from '../../src/workspaces/service.ts';
import type {TestServer} from './testServer.ts';

type Server = Pick<TestServer, 'url' | 'database'>;

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestMember = TestUser & {workspaceId: string; membershipId: string};

export function createEmailAddress() {
  return `user-${randomBytes(6).toString('hex')}@example.com`;
}

/** Creates a signed-in user. `api` sends requests with their session token. */
export async function createUser(server: Server, email = createEmailAddress()) {
  const user = await findOrCreateUser(server.database, {email, authProvider: 'email'});
  const token = await createSession(server.database, user.id);
  const api = supertest.agent(server.url).set('Authorization', `Bearer ${token}`);
  return {...user, token, api};
}

/** Creates a workspace and returns its owner. */
export async function createOwner(
  server: Server,
  {name = 'Test Workspace', baseCurrency = 'GBP'} = {},
): Promise<TestMember> {
  const user = await createUser(server);
  const workspace = await createWorkspace(server.database, user, {name, baseCurrency});
  return {...user, workspaceId: workspace.id, membershipId: workspace.membershipId};
}

/** Adds a user to a workspace, by default as an active member who sees their own uploads. */
export async function createMember(
  server: Server,
  workspaceId: string,
  {role = 'member', status = 'active', ...overrides}: Partial<MembershipRow> = {},
): Promise<TestMember> {
  const user = await createUser(server);
  const membership = getOnlyRow(
    await server.database
      .insert(memberships)
      .values({
        workspaceId,
        userId: status === 'invited' ? null : user.id,
        email: user.email,
        role,
        status,
        visibility: hasFixedScope(role) ? 'all' : 'own',
        invitationExpiresAt: new Date(Date.now() + 3_600_000),
        ...overrides,
      })
      .returning(),
  );
  return {...user, workspaceId, membershipId: membership.id};
}
