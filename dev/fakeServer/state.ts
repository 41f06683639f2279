import type {ExtractionOutcome} from '../../server/src/domain/extractionResult';
import {getPermissions} from '../../server/src/domain/policy';
import type {PendingInvitation, Schemas, User, Workspace} from '../../src/types/api';
import type {FakeChatMessage} from './chatRoutes';
import {createExtraction, type FakeDocument} from './documents';

/** The token of the default user. Other users get it with their id appended. */
export const FIXED_TOKEN = 'fake-session-token';

/** One user's view of a workspace. */
export interface FakeMembership {
  userId: string;
  workspace: Workspace;
  isRevoked: boolean;
}

export interface FakeState {
  users: User[];
  userIdsByToken: Map<string, string>;
  /** The latest unused sign-in code of each address. */
  codeLog: Map<string, string>;
  memberships: FakeMembership[];
  /** The invitations that the signed-in user has received. */
  invitations: PendingInvitation[];
  sentInvitations: Array<Schemas['Membership']>;
  accessHistory: Array<Schemas['AccessHistoryEntry']>;
  signInProviders: Array<Schemas['SignInProvider']>;
  mailboxes: Array<Schemas['MailboxDetail']>;
  chatMessages: FakeChatMessage[];
  destinations: Array<Schemas['Destination']>;
  documents: FakeDocument[];
  /** One entry per detail response. A sync reports the removal of these documents too. */
  servedDocumentIds: string[];
  documentIdsByUploadKey: Map<string, string>;
  /** The result for each upload. Null leaves uploads queued until `processDocuments`. */
  extraction: ExtractionOutcome | null;
}

export function createState(): FakeState {
  return {
    users: [],
    userIdsByToken: new Map(),
    codeLog: new Map(),
    memberships: [],
    invitations: [],
    sentInvitations: [],
    accessHistory: [],
    signInProviders: [],
    mailboxes: [],
    chatMessages: [],
    destinations: [],
    documents: [],
    servedDocumentIds: [],
    documentIdsByUploadKey: new Map(),
    extraction: createExtraction(),
  };
}

export function addUser(state: FakeState, email: string, displayName = email): User {
  const user: User = {
    id: crypto.randomUUID(),
    email,
    displayName,
    authProvider: 'email',
    createdAt: new Date().toISOString(),
  };
  state.users.push(user);
  return user;
}

export function issueToken(state: FakeState, user: User): string {
  const token = user === state.users[0] ? FIXED_TOKEN : `${FIXED_TOKEN}-${user.id}`;
  state.userIdsByToken.set(token, user.id);
  return token;
}

/** Makes `user` a member of a new workspace, or of an existing one when `overrides` has its id. */
export function addWorkspace(
  state: FakeState,
  user: User,
  overrides: Partial<Workspace> = {},
): Workspace {
  const workspace: Workspace = {
    id: crypto.randomUUID(),
    name: 'Demo Studio',
    baseCurrency: 'GBP',
    createdAt: new Date().toISOString(),
    membershipId: crypto.randomUUID(),
    role: 'owner',
    visibility: 'all',
    visibleMailboxIds: [],
    visibleTags: [],
    accessVersion: 1,
    permissions: getPermissions(overrides.role ?? 'owner'),
    ...overrides,
  };
  state.memberships.push({userId: user.id, workspace, isRevoked: false});
  return workspace;
}
