import {z} from 'zod';
import {emailSchema, nameSchema} from '../http/schemas.ts';
import type {SignInProvider} from './tables.ts';

export const AUTHORIZATION_PARAMETERS: Record<SignInProvider, Record<string, string>> = {
  google: {scope: 'openid email profile', prompt: 'select_account'},
  microsoft: {scope: 'openid email profile', prompt: 'select_account'},
  apple: {scope: 'openid email name', response_mode: 'form_post'},
};

export interface ProviderIdentity {
  provider: SignInProvider;
  subject: string;
  email: string | null;
  /** True only when the provider is the authority on who controls `email`. */
  isEmailVerified: boolean;
  displayName?: string;
}

const appleUserSchema = z.object({
  name: z.object({firstName: z.string().default(''), lastName: z.string().default('')}),
});

/** Apple sends the name once, in the unsigned `user` field. Its address is therefore ignored. */
function readAppleName(userField: string | null): string | undefined {
  try {
    const {name} = appleUserSchema.parse(JSON.parse(userField ?? ''));
    return `${name.firstName} ${name.lastName}`;
  } catch {
    return undefined;
  }
}

/** Providers send booleans also as strings. */
function isTrueClaim(value: unknown): boolean {
  return ['true', '1'].includes(String(value));
}

function isAddressVerified(
  provider: SignInProvider,
  claims: Record<string, unknown>,
  email: string,
): boolean {
  switch (provider) {
    case 'google':
      // For an address that Google does not host, the verification may be years old.
      return (
        isTrueClaim(claims.email_verified) && (email.endsWith('@gmail.com') || Boolean(claims.hd))
      );
    case 'microsoft':
      // A tenant's administrator can put any address into `email`.
      return isTrueClaim(claims.xms_edov);
    case 'apple':
      return isTrueClaim(claims.email_verified);
  }
}

/** Interprets the claims of a validated ID token. */
export function readProviderIdentity(
  provider: SignInProvider,
  claims: Record<string, unknown>,
  callbackParameters: URLSearchParams,
): ProviderIdentity {
  const subjectClaims = provider === 'microsoft' ? [claims.tid, claims.oid] : [claims.sub];
  const email = emailSchema.safeParse(claims.email).data ?? null;
  const name = provider === 'apple' ? readAppleName(callbackParameters.get('user')) : claims.name;
  return {
    provider,
    subject: z.array(z.string().min(1)).parse(subjectClaims).join(':'),
    email,
    isEmailVerified: email !== null && isAddressVerified(provider, claims, email),
    displayName: nameSchema.safeParse(name).data,
  };
}
