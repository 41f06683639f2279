import type {PendingInvitation, User, Workspace} from '../../types/api';

export interface Account {
  /** Identifies the user and the server in storage keys and paths. */
  key: string;
  serverUrl: string;
  user: User;
}

/** `expired`: the server answered 401. `deleted`: the user deleted the account. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';

export interface SessionState {
  /** `locked`: a session exists but its token is unreadable, as on a locked device. */
  status: 'restoring' | 'locked' | 'signedOut' | 'signedIn';
  /** The account's server, or the server that Sign-in uses. */
  serverUrl: string | null;
  /** Non-null exactly when `status` is `signedIn`. */
  account: Account | null;
  /** Null until the account's workspaces have loaded once. */
  workspaces: Workspace[] | null;
  activeWorkspaceId: string | null;
  /** Not stored: an invitation can only be answered online. */
  invitations: PendingInvitation[];
  /** True from a sign-in with several workspaces, or one and an invitation, until `setActiveWorkspace`. */
  needsWorkspaceChoice: boolean;
  signOutReason: SignOutReason | null;
}

export type SessionEvent =
  /** `isRestored` is true when a stored session is resumed at launch. */
  | {type: 'signedIn'; account: Account; isRestored: boolean}
  | {type: 'signedOut'; account: Account; reason: SignOutReason}
  | {type: 'workspaceRemoved'; account: Account; workspaceId: string; workspaceName: string};
