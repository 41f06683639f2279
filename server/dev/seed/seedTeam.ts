import type {UserRow} from '../../src/auth/tables.ts';
import {findOrCreateUser} from '../../src/auth/users.ts';
import type {ServerContext} from '../../src/context.ts';
import type {Role} from '../../src/domain/policy.ts';
import {acceptInvitation, inviteMember} from '../../src/memberships/invitations.ts';
import {createWorkspace} from '../../src/workspaces/service.ts';
import {TEST_LOGINS} from './logins.ts';

export interface SeededTeam {
  workspaceId: string;
  users: Record<Role, UserRow>;
}

/** Creates the main workspace with a member in each role, and a second one for the accountant. */
export async function seedTeam(context: ServerContext): Promise<SeededTeam> {
  const {database} = context;
  const createUser = (role: Role): Promise<UserRow> =>
    findOrCreateUser(database, {...TEST_LOGINS[role], authProvider: 'email'});
  const users = {
    owner: await createUser('owner'),
    admin: await createUser('admin'),
    member: await createUser('member'),
    accountant: await createUser('accountant'),
  };
  const {id: workspaceId} = await createWorkspace(database, users.owner, {
    name: 'Harbour Studio',
    baseCurrency: 'GBP',
  });
  for (const role of ['admin', 'member', 'accountant'] as const) {
    const invitation = await inviteMember(context, users.owner, {
      ...TEST_LOGINS[role],
      workspaceId,
      role,
      visibleMailboxIds: [],
      visibleTags: [],
    });
    await acceptInvitation(database, users[role], invitation.id);
  }
  await createWorkspace(database, users.accountant, {name: 'Ledger Practice', baseCurrency: 'EUR'});
  return {workspaceId, users};
}
