import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../domain/limits.ts';

/** Lower case, so that an identifier from a request equals the same one from the database. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

export const idParamsSchema = z.object({id: idSchema});

export const workspaceQuerySchema = z.object({workspaceId: idSchema});

/** Zod's default pattern rejects valid local parts such as `r&d`. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({pattern: z.regexes.html5Email}))
  .refine(email => /@.+\./.test(email), 'The domain must contain a dot');

/** A name that is shown on one line and may appear in a mail subject. */
export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .refine(name => !/\p{Control}/u.test(name), 'Must not contain control characters');
