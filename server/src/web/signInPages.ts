import {startEmailSignIn, verifyEmailSignIn} from '../auth/emailSignIn.ts';
import {startSignInSchema, verifySignInSchema} from '../auth/schemas.ts';
import {revokeSessions, type Session} from '../auth/sessions.ts';
import {convertToProblemError} from '../http/errorHandler.ts';
import {getClientNetwork} from '../http/rateLimit.ts';
import {renderField, renderForm, renderHeading} from './components.ts';
import {definePublicWebRoute, type WebRequest} from './defineWebRoute.ts';
import {html} from './html.ts';
import type {Page} from './layout.ts';
import {getProblemText} from './problemText.ts';
import {clearSessionCookie, setSessionCookie} from './webSession.ts';

type PublicRequest = WebRequest<Session | null>;

interface FormError {
  status: number;
  text: string;
}

/** Only a path of these pages is accepted, so that `next` cannot redirect to another site. */
function getNextPath({fields: {next = ''}}: PublicRequest): string {
  return /^\/web(\/[\w-]+)+$/.test(next) ? next : '/web/workspaces';
}

function convertToFormError({request}: PublicRequest, error: unknown): FormError {
  const {problem} = convertToProblemError(error);
  if (problem.status >= 500) {
    request.log.error({err: error}, 'Sign-in failed');
  }
  return {status: problem.status, text: getProblemText(problem)};
}

function renderEmailPage(webRequest: PublicRequest, error?: FormError): Page {
  const next = getNextPath(webRequest);
  const heading = next.startsWith('/web/invitations/')
    ? renderHeading('You’re invited', 'Sign in with the address that received the invitation.')
    : renderHeading('Sign in', 'We’ll email you a code. New here? That creates your account too.');
  const emailField = renderField(
    {name: 'email', label: 'Work email', error: error?.text},
    attributes =>
      html`<input
        ${attributes}
        type="email"
        value="${webRequest.fields.email}"
        autocomplete="email"
        required
        autofocus />`,
  );
  const formContent = html`${emailField} <button class="button">Email me a code</button>`;
  return {
    title: 'Sign in',
    isNarrow: true,
    status: error?.status,
    content: html`${heading}
    ${renderForm('/web/sign-in', webRequest.csrfToken, formContent, {next})}`,
  };
}

function renderCodePage(webRequest: PublicRequest, error?: FormError): Page {
  const {email = '', resent} = webRequest.fields;
  const hiddenFields = {email, next: getNextPath(webRequest)};
  const codeField = renderField(
    {name: 'code', label: '6-digit code', error: error?.text},
    attributes =>
      html`<input
        ${attributes}
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus />`,
  );
  const formContent = html`${codeField} <button class="button">Sign in</button>
    <div class="actions">
      <button class="button plain" name="resent" value="1" formaction="/web/sign-in" formnovalidate>
        Send a new code
      </button>
      <a class="button plain" href="/web/sign-in?${String(new URLSearchParams(hiddenFields))}"
        >Change address</a
      >
    </div>`;
  return {
    title: 'Check your email',
    isNarrow: true,
    status: error?.status,
    content: html`${renderHeading('Check your email', html`We sent ${resent ? 'a new' : 'a'} code to <strong>${email}</strong>.`)}
    ${renderForm('/web/sign-in/code', webRequest.csrfToken, formContent, hiddenFields)}`,
  };
}

export const signInPages = [
  definePublicWebRoute({
    method: 'get',
    path: '/web/sign-in',
    handler: async webRequest =>
      webRequest.session ? {redirectTo: getNextPath(webRequest)} : renderEmailPage(webRequest),
  }),
  definePublicWebRoute({
    method: 'post',
    path: '/web/sign-in',
    async handler(webRequest) {
      const {data} = startSignInSchema.safeParse(webRequest.fields);
      if (!data) {
        return renderEmailPage(webRequest, {status: 422, text: 'Enter a valid email address.'});
      }
      try {
        await startEmailSignIn(
          webRequest.context,
          data.email,
          getClientNetwork(webRequest.request),
        );
      } catch (error) {
        return renderEmailPage(webRequest, convertToFormError(webRequest, error));
      }
      const query = new URLSearchParams({email: data.email, next: getNextPath(webRequest)});
      if (webRequest.fields.resent) {
        query.set('resent', '1');
      }
      return {redirectTo: `/web/sign-in/code?${query}`};
    },
  }),
  definePublicWebRoute({
    method: 'get',
    path: '/web/sign-in/code',
    handler: async webRequest =>
      startSignInSchema.safeParse(webRequest.fields).success
        ? renderCodePage(webRequest)
        : {redirectTo: '/web/sign-in'},
  }),
  definePublicWebRoute({
    method: 'post',
    path: '/web/sign-in/code',
    async handler(webRequest) {
      const {context, fields, request, response} = webRequest;
      const {data} = verifySignInSchema.safeParse(fields);
      if (!data) {
        return renderCodePage(webRequest, {
          status: 422,
          text: 'Enter the 6 digits from the email.',
        });
      }
      try {
        const {token} = await verifyEmailSignIn(context, data, getClientNetwork(request));
        setSessionCookie(context.config, response, token);
      } catch (error) {
        return renderCodePage(webRequest, convertToFormError(webRequest, error));
      }
      return {redirectTo: getNextPath(webRequest)};
    },
  }),
  definePublicWebRoute({
    method: 'post',
    path: '/web/sign-out',
    async handler(webRequest) {
      const {context, session, response} = webRequest;
      if (session) {
        await revokeSessions(context.database, session.user.id, session.id);
      }
      clearSessionCookie(context.config, response);
      return {redirectTo: `/web/sign-in?${new URLSearchParams({next: getNextPath(webRequest)})}`};
    },
  }),
];
