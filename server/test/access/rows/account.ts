import type {AccessRow} from '../accessRow.ts';

export const accountRows: AccessRow[] = [
  {
    operationId: 'getHealth',
    audience: 'public',
    sendRequest: ({caller}) => caller.api.get('/health'),
  },
  {
    operationId: 'startEmailSignIn',
    audience: 'public',
    sendRequest: ({caller}) => caller.api.post('/auth/email/start').send({email: caller.email}),
  },
  {
    operationId: 'verifyEmailSignIn',
    audience: 'public',
    allowedProblemCode: 'code_expired',
    sendRequest: ({caller}) =>
      caller.api.post('/auth/email/verify').send({email: caller.email, code: '123456'}),
  },
  {
    operationId: 'signOut',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.post('/auth/sign-out'),
  },
  {
    operationId: 'getCurrentUser',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.get('/me'),
  },
  {
    operationId: 'updateCurrentUser',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.patch('/me').send({displayName: 'Demo User'}),
  },
  {
    operationId: 'listWorkspaces',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.get('/workspaces'),
  },
  {
    operationId: 'createWorkspace',
    audience: 'anyUser',
    sendRequest: ({caller}) =>
      caller.api.post('/workspaces').send({name: 'New', baseCurrency: 'EUR'}),
  },
  {
    operationId: 'streamEvents',
    audience: 'anyUser',
    sendRequest: ({caller}) => caller.api.head('/events'),
  },
];
