import {z} from 'zod';
import {idSchema} from '../http/schemas.ts';

export const codeChallengeSchema = z
  .string()
  .regex(/^[\w-]{43}$/)
  .meta({description: 'The SHA-256 hash of `codeVerifier`, in base64url (RFC 7636).'});

export const consentStartSchema = z
  .object({
    flowId: idSchema,
    url: z.string(),
    browser: z.enum(['in_app', 'system']),
  })
  .meta({id: 'ConsentStart'});

export const consentProofSchema = z
  .object({
    flowId: idSchema,
    code: z.string().max(128),
    codeVerifier: z.string().min(43).max(128),
  })
  .meta({id: 'ConsentProof'});

export type ConsentStart = z.infer<typeof consentStartSchema>;
export type ConsentProof = z.infer<typeof consentProofSchema>;
