export const ROLES = ['owner', 'admin', 'member', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

export const VISIBILITIES = ['all', 'own', 'mailboxes', 'tags'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const MEMBERSHIP_STATUSES = ['invited', 'active', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const INVITATION_VALIDITY_DAYS = 14;

/** Which documents a member sees in addition to their own uploads. */
export interface Scope {
  visibility: Visibility;
  visibleMailboxIds: string[];
  visibleTags: string[];
}

export interface AccessGrant extends Scope {
  role: Role;
}

const ADMINISTRATOR_ROLES: readonly Role[] = ['owner', 'admin'];

const ROLES_BY_PERMISSION = {
  scanDocuments: ['owner', 'admin', 'member'],
  importDocuments: ROLES,
  editDocuments: ROLES,
  /** Without it, a member deletes only their own uploads. */
  deleteAnyDocument: ADMINISTRATOR_ROLES,
  sendDocuments: ROLES,
  exportDocuments: ROLES,
  manageTeam: ADMINISTRATOR_ROLES,
  /** Grant, change or remove the owner role. */
  manageOwners: ['owner'],
  manageMailboxes: ADMINISTRATOR_ROLES,
  viewDestinations: ['owner', 'admin', 'accountant'],
  manageDestinations: ADMINISTRATOR_ROLES,
  manageIntakeTokens: ADMINISTRATOR_ROLES,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;
export type Permissions = Record<Permission, boolean>;

export const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION) as Permission[];

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

export function getPermissions(role: Role): Permissions {
  const entries = PERMISSIONS.map(permission => [permission, hasPermission(role, permission)]);
  return Object.fromEntries(entries) as Permissions;
}

/** Owners and admins see every document, whatever scope was requested for them. */
export function hasFixedScope(role: Role): boolean {
  return ADMINISTRATOR_ROLES.includes(role);
}

/** Whether `actorRole` may grant `targetRole`, or change or remove a membership that has it. */
export function canManageRole(actorRole: Role, targetRole: Role): boolean {
  return hasPermission(actorRole, targetRole === 'owner' ? 'manageOwners' : 'manageTeam');
}

function sortDistinct(values: string[]): string[] {
  return [...new Set(values)].sort();
}

/** Returns the stored form of a grant: lists are sorted, and empty unless `visibility` uses them. */
export function normalizeGrant(grant: AccessGrant): AccessGrant {
  const visibility = hasFixedScope(grant.role) ? 'all' : grant.visibility;
  return {
    role: grant.role,
    visibility,
    visibleMailboxIds: visibility === 'mailboxes' ? sortDistinct(grant.visibleMailboxIds) : [],
    visibleTags: visibility === 'tags' ? sortDistinct(grant.visibleTags) : [],
  };
}

/** The grant to which a new invitation's values are applied. */
export const MINIMAL_GRANT: AccessGrant = {
  role: 'member',
  visibility: 'own',
  visibleMailboxIds: [],
  visibleTags: [],
};

/** A demoted owner or admin sees only their own uploads unless `changes` names a visibility. */
export function applyGrantChanges(grant: AccessGrant, changes: Partial<AccessGrant>): AccessGrant {
  return normalizeGrant({
    role: changes.role ?? grant.role,
    visibility: changes.visibility ?? (hasFixedScope(grant.role) ? 'own' : grant.visibility),
    visibleMailboxIds: changes.visibleMailboxIds ?? grant.visibleMailboxIds,
    visibleTags: changes.visibleTags ?? grant.visibleTags,
  });
}
