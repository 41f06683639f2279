import type {Schemas} from '../../src/types/api';
import {defineRoute} from './defineRoute';
import {addUser, issueToken} from './state';

export const FAKE_FLOW_ID = 'fake-flow';

/** Returns the link with which a consent page ends. The fake takes `email` as the code. */
export function createConsentLink(email: string): string {
  return `slipstack://consent?flowId=${FAKE_FLOW_ID}&code=${encodeURIComponent(email)}`;
}

export function createConsentStart(provider: string): Schemas['ConsentStart'] {
  const browser = provider === 'google' || provider === 'gmail' ? 'system' : 'in_app';
  return {flowId: FAKE_FLOW_ID, url: `https://${provider}.example/authorize`, browser};
}

export const providerSignInRoutes = [
  defineRoute('get', '/auth/providers', ({state}) => ({items: state.signInProviders})),
  defineRoute('post', '/auth/providers/start', ({body}) => createConsentStart(body.provider)),
  defineRoute('post', '/auth/providers/complete', ({state, body: {code: email}}) => {
    const user = state.users.find(candidate => candidate.email === email) ?? addUser(state, email);
    return {outcome: 'signed_in' as const, token: issueToken(state, user), user};
  }),
];
