import {z} from 'zod';
import {signInResultSchema} from '../auth/schemas.ts';
import {codeChallengeSchema, consentProofSchema, consentStartSchema} from '../consent/schemas.ts';
import {definePublicRoute} from '../http/defineRoute.ts';
import {getClientNetwork} from '../http/rateLimit.ts';
import {confirmSignInSchema, providerSignInResultSchema, signInProviderSchema} from './schemas.ts';
import {completeProviderSignIn, confirmProviderSignIn, startProviderSignIn} from './service.ts';
import {SIGN_IN_PROVIDERS} from './tables.ts';

export const providerSignInRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/auth/providers',
    operationId: 'listSignInProviders',
    summary: 'List the identity providers that this server is registered with',
    response: z.object({items: z.array(signInProviderSchema)}),
    handler: async ({context}) => ({
      items: SIGN_IN_PROVIDERS.filter(context.oidcClient.isConfigured),
    }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/providers/start',
    operationId: 'startProviderSignIn',
    summary: "Get the address of a provider's sign-in page",
    body: z.object({provider: signInProviderSchema, codeChallenge: codeChallengeSchema}),
    response: consentStartSchema,
    handler: ({context, body, request}) =>
      startProviderSignIn(context, body, getClientNetwork(request)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/providers/complete',
    operationId: 'completeProviderSignIn',
    summary:
      'Exchange the returned code for a session token, or for a link token if the address is unverified',
    body: consentProofSchema,
    response: providerSignInResultSchema,
    handler: ({context, body}) => completeProviderSignIn(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/providers/confirm',
    operationId: 'confirmProviderSignIn',
    summary: 'Exchange a link token and a mailed sign-in code for a session token',
    body: confirmSignInSchema,
    response: signInResultSchema,
    handler: ({context, body, request}) =>
      confirmProviderSignIn(context, body, getClientNetwork(request)),
  }),
];
