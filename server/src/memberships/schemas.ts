import {z} from 'zod';
import {MAX_TAG_LENGTH} from '../domain/limits.ts';
import {MEMBERSHIP_STATUSES} from '../domain/policy.ts';
import {normalizeTags} from '../domain/text.ts';
import {emailSchema, idSchema, timestampSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {grantShape, roleSchema, visibilitySchema} from './grantSchemas.ts';
import {ACCESS_ACTIONS, INVITATION_MAIL_ERRORS} from './tables.ts';

const MAX_SCOPE_VALUE_COUNT = 100;

export const grantChangesSchema = z
  .object({
    role: roleSchema,
    visibility: visibilitySchema,
    visibleMailboxIds: z.array(idSchema).max(MAX_SCOPE_VALUE_COUNT),
    visibleTags: z
      .array(z.string().trim().max(MAX_TAG_LENGTH))
      .max(MAX_SCOPE_VALUE_COUNT)
      .overwrite(normalizeTags),
  })
  .partial();

export const newInvitationSchema = grantChangesSchema.extend({
  workspaceId: idSchema,
  email: emailSchema,
  role: roleSchema,
  visibility: visibilitySchema,
});

export const membershipSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    userId: idSchema.nullable().meta({description: 'Null until the first acceptance.'}),
    email: z.string(),
    displayName: z.string().nullable(),
    invitedEmail: z.string().nullable().meta({description: 'Null for the creator.'}),
    status: z.enum(MEMBERSHIP_STATUSES).meta({id: 'MembershipStatus'}),
    ...grantShape,
    invitationExpiresAt: timestampSchema.nullable().meta({description: 'Set while invited.'}),
    isExpired: z.boolean(),
    invitationMailError: z.enum(INVITATION_MAIL_ERRORS).nullable().meta({
      description: 'Why the mail of an open invitation was not sent. `undelivered` is retried.',
    }),
    canManage: z.boolean().meta({description: 'Whether the caller may change or remove it.'}),
    createdAt: timestampSchema,
  })
  .meta({id: 'Membership'});

export const membershipListSchema = z
  .object({
    items: z.array(membershipSchema),
    formerMembers: z
      .array(z.object({email: z.string(), userId: idSchema}))
      .meta({description: 'They see their earlier uploads when they are invited again.'}),
  })
  .meta({id: 'MembershipList'});

const accessGrantSchema = z.object(grantShape).meta({id: 'AccessGrant'});

export const accessHistoryQuerySchema = workspaceQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

const accessHistoryEntrySchema = z
  .object({
    id: z.string(),
    action: z.enum(ACCESS_ACTIONS),
    actorName: z.string().nullable().meta({description: 'Null after account deletion.'}),
    membershipId: idSchema,
    memberEmail: z.string(),
    memberName: z.string().nullable(),
    previousGrant: accessGrantSchema.nullable().meta({description: 'Set for `access_changed`.'}),
    grant: accessGrantSchema,
    createdAt: timestampSchema,
  })
  .meta({id: 'AccessHistoryEntry'});

export const accessHistorySchema = z
  .object({items: z.array(accessHistoryEntrySchema), nextCursor: z.string().nullable()})
  .meta({id: 'AccessHistory'});

export type GrantChanges = z.infer<typeof grantChangesSchema>;
export type NewInvitation = z.infer<typeof newInvitationSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type AccessHistory = z.infer<typeof accessHistorySchema>;
