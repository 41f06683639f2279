import {z} from 'zod';

/** Lower case, so that an identifier from a request equals the same one from the database. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

export const idParamsSchema = z.object({id: idSchema});

export const workspaceQuerySchema = z.object({workspaceId: idSchema});

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** A name that is shown on one line and may appear in a mail subject. */
export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(80)
  .refine(name => !/\p{Control}/u.test(name), 'Must not contain control characters');
