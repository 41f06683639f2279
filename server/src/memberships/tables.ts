import {sql} from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../auth/tables.ts';
import {createTimestampColumn} from '../db/columns.ts';
import {MEMBERSHIP_STATUSES, ROLES, VISIBILITIES, type AccessGrant} from '../domain/policy.ts';
import {workspaces} from '../workspaces/tables.ts';

export const ACCESS_ACTIONS = [
  'invited',
  'invitation_resent',
  'invitation_revoked',
  'accepted',
  'declined',
  'access_changed',
  'removed',
  'left',
] as const;

/** `rejected`: the SMTP server refused the address. `undelivered`: the latest attempt failed. */
export const INVITATION_MAIL_ERRORS = ['rejected', 'undelivered'] as const;

/** One row per workspace and address. Inviting a removed member again reuses their row. */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    /** Set from the first acceptance on, so it distinguishes a former member from an invitee. */
    userId: uuid().references(() => users.id, {onDelete: 'cascade'}),
    email: text().notNull(),
    status: text({enum: MEMBERSHIP_STATUSES}).notNull(),
    role: text({enum: ROLES}).notNull(),
    visibility: text({enum: VISIBILITIES}).notNull(),
    visibleMailboxIds: uuid().array().notNull().default([]),
    visibleTags: text().array().notNull().default([]),
    /** Increases whenever the role, scope or status changes. */
    accessVersion: integer().notNull().default(1),
    invitedById: uuid().references(() => users.id, {onDelete: 'set null'}),
    /** Null for the creator of the workspace. */
    invitationExpiresAt: createTimestampColumn(),
    invitationMailError: text({enum: INVITATION_MAIL_ERRORS}),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    unique('memberships_email_workspace_unique').on(table.email, table.workspaceId),
    unique('memberships_user_workspace_unique').on(table.userId, table.workspaceId),
    index('memberships_workspace_id_index').on(table.workspaceId),
    check('memberships_active_has_user', sql`status <> 'active' or user_id is not null`),
  ],
);

export const accessHistory = pgTable(
  'access_history',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, {onDelete: 'cascade'}),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, {onDelete: 'cascade'}),
    actorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    action: text({enum: ACCESS_ACTIONS}).notNull(),
    previousGrant: jsonb().$type<AccessGrant>(),
    grant: jsonb().$type<AccessGrant>().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [index('access_history_workspace_index').on(table.workspaceId, table.id)],
);

export type MembershipRow = typeof memberships.$inferSelect;
export type AccessAction = (typeof ACCESS_ACTIONS)[number];
