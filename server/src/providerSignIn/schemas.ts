import {z} from 'zod';
import {signInResultSchema, verifySignInSchema} from '../auth/schemas.ts';
import {SIGN_IN_PROVIDERS} from './tables.ts';

export const signInProviderSchema = z.enum(SIGN_IN_PROVIDERS).meta({id: 'SignInProvider'});

export const providerSignInResultSchema = z
  .union([
    z.object({outcome: z.literal('signed_in'), ...signInResultSchema.shape}),
    z.object({
      outcome: z.literal('confirmation_required'),
      email: z.string().nullable(),
      linkToken: z.string(),
    }),
  ])
  .meta({id: 'ProviderSignInResult'});

export const confirmSignInSchema = verifySignInSchema.extend({linkToken: z.string().max(4096)});

export type ProviderSignInResult = z.infer<typeof providerSignInResultSchema>;
