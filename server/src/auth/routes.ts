import {z} from 'zod';
import {definePublicRoute, defineRoute} from '../http/defineRoute.ts';
import {getClientNetwork} from '../http/rateLimit.ts';
import {nameSchema} from '../http/schemas.ts';
import {startEmailSignIn, verifyEmailSignIn} from './emailSignIn.ts';
import {signInResultSchema, startSignInSchema, userSchema, verifySignInSchema} from './schemas.ts';
import {revokeSessions} from './sessions.ts';
import {renameUser, serializeUser} from './users.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/email/start',
    operationId: 'startEmailSignIn',
    summary: 'Mail a six-digit sign-in code',
    body: startSignInSchema,
    handler: ({context, body, request}) =>
      startEmailSignIn(context, body.email, getClientNetwork(request)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email/verify',
    operationId: 'verifyEmailSignIn',
    summary: 'Exchange a sign-in code for a session token',
    body: verifySignInSchema,
    response: signInResultSchema,
    handler: ({context, body, request}) =>
      verifyEmailSignIn(context, body, getClientNetwork(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the session token',
    handler: ({context, session}) => revokeSessions(context.database, session.user.id, session.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    response: userSchema,
    handler: async ({session}) => serializeUser(session.user),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: "Change the signed-in user's display name",
    body: z.object({displayName: nameSchema}),
    response: userSchema,
    handler: async ({context, session, body}) =>
      serializeUser(await renameUser(context.database, session.user.id, body.displayName)),
  }),
];
