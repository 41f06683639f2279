import {z} from 'zod';
import {idSchema, nameSchema, timestampSchema} from '../http/schemas.ts';
import {grantShape, permissionsSchema} from '../memberships/grantSchemas.ts';

export const CURRENCY_CODES = Intl.supportedValuesOf('currency');

export const newWorkspaceSchema = z.object({
  name: nameSchema,
  baseCurrency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(code => CURRENCY_CODES.includes(code), 'Must be an ISO 4217 currency code'),
});

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    baseCurrency: z.string(),
    createdAt: timestampSchema,
    membershipId: idSchema,
    ...grantShape,
    accessVersion: z.int().meta({description: "Changes with the caller's role or scope."}),
    permissions: permissionsSchema,
  })
  .meta({id: 'Workspace', description: "A workspace with the caller's access to it."});

const pendingInvitationSchema = z
  .object({
    id: idSchema.meta({description: "The membership's identifier."}),
    workspaceId: idSchema,
    workspaceName: z.string(),
    invitedByName: z.string().nullable(),
    role: grantShape.role,
    visibility: grantShape.visibility,
    expiresAt: timestampSchema,
    isExpired: z.boolean().meta({description: 'An expired invitation can only be declined.'}),
  })
  .meta({id: 'PendingInvitation'});

export const workspaceListSchema = z
  .object({items: z.array(workspaceSchema), invitations: z.array(pendingInvitationSchema)})
  .meta({id: 'WorkspaceList'});

export type NewWorkspace = z.infer<typeof newWorkspaceSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
export type PendingInvitation = z.infer<typeof pendingInvitationSchema>;
export type WorkspaceList = z.infer<typeof workspaceListSchema>;
