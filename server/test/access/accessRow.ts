import type {Response} from 'supertest';
import type {Role, Visibility} from '../../src/domain/policy.ts';
import type {TestMember, TestUser} from '../support/factories.ts';
import type {TestServer} from '../support/testServer.ts';

export type Outcome =
  'allowed' | 'unauthenticated' | 'forbidden' | 'membership_revoked' | 'not_found';

export interface Caller extends TestUser {
  name: string;
  /** Callers other than `active` have the owner role, so that only their standing can deny them. */
  standing: 'active' | 'invited' | 'removed' | 'otherWorkspace' | 'signedOut';
  role: Role;
  visibility: Visibility;
  membershipId: string;
}

/** A new workspace for each row. */
export interface AccessFixture {
  server: TestServer;
  workspaceId: string;
  /** An owner who is not one of the callers. */
  owner: TestMember;
  /** What callers with the `mailboxes` and `tags` scopes may see. */
  mailboxId: string;
  tag: string;
}

export interface AccessRow {
  operationId: string;
  /** Distinguishes several rows of one operation. */
  variant?: string;
  /** Roles are listed literally, so that the matrix checks the policy instead of repeating it. */
  audience: 'public' | 'anyUser' | readonly Role[] | ((caller: Caller) => Outcome);
  /** The scopes that include the target document. The others expect `not_found`. */
  visibleTo?: readonly Visibility[];
  /** An error that shows that authorization passed, for a request that cannot succeed here. */
  allowedProblemCode?: string;
  /** Runs once per caller. It creates its own target when the request changes or deletes one. */
  sendRequest(input: AccessFixture & {caller: Caller}): PromiseLike<Response>;
}

export const ALL_ROLES = ['owner', 'admin', 'member', 'accountant'] as const;
export const ADMINISTRATORS = ['owner', 'admin'] as const;
