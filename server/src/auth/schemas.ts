import {z} from 'zod';
import {emailSchema, idSchema, timestampSchema} from '../http/schemas.ts';
import {AUTH_PROVIDERS} from './tables.ts';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    authProvider: z.enum(AUTH_PROVIDERS),
    createdAt: timestampSchema,
  })
  .meta({id: 'User'});

export const signInResultSchema = z
  .object({token: z.string(), user: userSchema})
  .meta({id: 'SignInResult'});

export const startSignInSchema = z.object({email: emailSchema});

export const verifySignInSchema = startSignInSchema.extend({
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Must be 6 digits'),
});

export type User = z.infer<typeof userSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
