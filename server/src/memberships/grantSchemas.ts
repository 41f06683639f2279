import {z} from 'zod';
import {PERMISSIONS, ROLES, VISIBILITIES} from '../domain/policy.ts';
import {idSchema} from '../http/schemas.ts';

export const roleSchema = z.enum(ROLES).meta({id: 'Role'});

export const visibilitySchema = z.enum(VISIBILITIES).meta({id: 'Visibility'});

export const grantShape = {
  role: roleSchema,
  visibility: visibilitySchema,
  visibleMailboxIds: z.array(idSchema),
  visibleTags: z.array(z.string()),
};

export const permissionsSchema = z.record(z.enum(PERMISSIONS), z.boolean()).meta({
  id: 'Permissions',
  properties: Object.fromEntries(PERMISSIONS.map(name => [name, {type: 'boolean'}])),
  additionalProperties: false,
});
