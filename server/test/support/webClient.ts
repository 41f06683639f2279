import supertest from 'supertest';
import type {TestServer} from './testServer.ts';

/** A client with a cookie jar that follows redirects and submits forms with their CSRF token. */
export function createWebClient(server: TestServer) {
  const agent = supertest.agent(server.url).redirects(3);

  async function getCsrfToken() {
    const {text} = await agent.get('/web/sign-in');
    return /name="csrfToken" value="([^"]+)"/.exec(text)![1];
  }

  async function submitForm(path: string, fields: Record<string, string> = {}) {
    const csrfToken = await getCsrfToken();
    return agent
      .post(path)
      .type('form')
      .send({csrfToken, ...fields});
  }

  async function signIn(email: string, next = '') {
    await submitForm('/web/sign-in', {email});
    const code = server.sentMail.findLast(mail => mail.to === email)!.text.slice(0, 6);
    return submitForm('/web/sign-in/code', {email, code, next});
  }

  return {agent, getCsrfToken, submitForm, signIn};
}
