import {defineRoute, FakeProblem} from './defineRoute';
import {addUser, issueToken} from './state';

export const authRoutes = [
  defineRoute('get', '/health', () => {}),
  defineRoute('post', '/auth/email/start', ({state, body}) => {
    state.codeLog.set(body.email, String(100_000 + Math.floor(Math.random() * 900_000)));
  }),
  defineRoute('post', '/auth/email/verify', ({state, body: {email, code}}) => {
    if (!state.codeLog.has(email)) {
      throw new FakeProblem('code_expired');
    }
    if (state.codeLog.get(email) !== code) {
      throw new FakeProblem('code_incorrect');
    }
    state.codeLog.delete(email);
    const user = state.users.find(candidate => candidate.email === email) ?? addUser(state, email);
    return {token: issueToken(state, user), user};
  }),
  defineRoute('post', '/auth/sign-out', ({state, headers, requireUser}) => {
    requireUser();
    state.userIdsByToken.delete(headers.authorization?.replace('Bearer ', '') ?? '');
  }),
  defineRoute('get', '/me', ({requireUser}) => requireUser()),
  defineRoute('patch', '/me', ({requireUser, body}) => Object.assign(requireUser(), body)),
];
