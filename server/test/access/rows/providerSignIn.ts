import {randomUUID} from 'node:crypto';
import {createPkcePair} from '../../support/consent.ts';
import type {AccessRow} from '../accessRow.ts';

export const UNKNOWN_CONSENT_PROOF = {flowId: randomUUID(), code: 'unknown', ...createPkcePair()};

export const providerSignInRows: AccessRow[] = [
  {
    operationId: 'listSignInProviders',
    audience: 'public',
    sendRequest: ({caller}) => caller.api.get('/auth/providers'),
  },
  {
    operationId: 'startProviderSignIn',
    audience: 'public',
    allowedProblemCode: 'validation_failed',
    sendRequest: ({caller}) =>
      caller.api.post('/auth/providers/start').send({provider: 'google', ...createPkcePair()}),
  },
  {
    operationId: 'completeProviderSignIn',
    audience: 'public',
    allowedProblemCode: 'consent_expired',
    sendRequest: ({caller}) =>
      caller.api.post('/auth/providers/complete').send(UNKNOWN_CONSENT_PROOF),
  },
  {
    operationId: 'confirmProviderSignIn',
    audience: 'public',
    allowedProblemCode: 'consent_expired',
    sendRequest: ({caller}) =>
      caller.api
        .post('/auth/providers/confirm')
        .send({email: caller.email, code: '123456', linkToken: 'unknown'}),
  },
  {
    operationId: 'receiveConsentRedirect',
    audience: 'public',
    sendRequest: ({caller}) => caller.api.get('/consent/google/callback'),
  },
  {
    operationId: 'receiveConsentForm',
    audience: 'public',
    sendRequest: ({caller}) => caller.api.post('/consent/apple/callback'),
  },
];
