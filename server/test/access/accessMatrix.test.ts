import {describe, expect, it} from 'vitest';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {VISIBILITIES} from '../../src/domain/policy.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import type {AccessFixture, AccessRow, Caller, Outcome} from './accessRow.ts';
import {accessRows} from './rows/index.ts';

type CallerProfile = Pick<Caller, 'standing' | 'role' | 'visibility'>;

const CALLER_PROFILES: CallerProfile[] = [
  {standing: 'active', role: 'owner', visibility: 'all'},
  {standing: 'active', role: 'admin', visibility: 'all'},
  ...(['member', 'accountant'] as const).flatMap(role =>
    VISIBILITIES.map(visibility => ({standing: 'active' as const, role, visibility})),
  ),
  ...(['invited', 'removed', 'otherWorkspace', 'signedOut'] as const).map(standing => ({
    standing,
    role: 'owner' as const,
    visibility: 'all' as const,
  })),
];

const server = useTestServer({environment: {SIGN_IN_LIMIT_PER_IP: '1000'}});

async function createFixture(): Promise<AccessFixture> {
  const owner = await createOwner(server);
  const {workspaceId} = owner;
  const mailbox = await createMailbox(server, workspaceId);
  return {server, owner, workspaceId, mailboxId: mailbox.id, tag: 'shared'};
}

async function createCaller(fixture: AccessFixture, profile: CallerProfile): Promise<Caller> {
  const {standing, role, visibility} = profile;
  const member =
    standing === 'otherWorkspace'
      ? await createOwner(server)
      : await createMember(server, fixture.workspaceId, {
          role,
          visibility,
          status: standing === 'signedOut' ? 'active' : standing,
          visibleMailboxIds: visibility === 'mailboxes' ? [fixture.mailboxId] : [],
          visibleTags: visibility === 'tags' ? [fixture.tag] : [],
        });
  const name = standing === 'active' ? `${role} (${visibility})` : standing;
  const api = standing === 'signedOut' ? server.api : member.api;
  return {...member, ...profile, name, api};
}

function getExpectedOutcome({audience, visibleTo}: AccessRow, caller: Caller): Outcome {
  if (typeof audience === 'function') {
    return audience(caller);
  }
  if (audience === 'public') {
    return 'allowed';
  }
  if (caller.standing === 'signedOut') {
    return 'unauthenticated';
  }
  if (audience === 'anyUser') {
    return 'allowed';
  }
  if (caller.standing === 'removed') {
    return 'membership_revoked';
  }
  if (caller.standing !== 'active' || (visibleTo && !visibleTo.includes(caller.visibility))) {
    return 'not_found';
  }
  return audience.includes(caller.role) ? 'allowed' : 'forbidden';
}

async function getActualOutcome(row: AccessRow, fixture: AccessFixture, caller: Caller) {
  const {status, body} = await row.sendRequest({...fixture, caller});
  // The response to a HEAD request has no body.
  const code = body.code ?? (status === 401 ? 'unauthenticated' : `status ${status}`);
  return status < 400 || code === row.allowedProblemCode ? 'allowed' : code;
}

describe('access matrix', () => {
  it('has a row for exactly the operations in openapi.json', () => {
    const operationIds = Object.values(openApiDocument.paths).flatMap(pathItem =>
      Object.values(pathItem).map(operation => operation.operationId),
    );

    expect(new Set(accessRows.map(row => row.operationId))).toEqual(new Set(operationIds));
  });

  it.each(accessRows.map(row => [[row.operationId, row.variant].join(' ').trim(), row] as const))(
    'authorizes %s',
    async (_, row) => {
      const fixture = await createFixture();
      const callers = await Promise.all(
        CALLER_PROFILES.map(profile => createCaller(fixture, profile)),
      );
      const actualOutcomes: Record<string, string> = {};
      for (const caller of callers) {
        actualOutcomes[caller.name] = await getActualOutcome(row, fixture, caller);
      }

      expect(actualOutcomes).toEqual(
        Object.fromEntries(callers.map(caller => [caller.name, getExpectedOutcome(row, caller)])),
      );
    },
  );
});
