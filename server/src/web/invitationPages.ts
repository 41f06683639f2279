import {INVITATION_VALIDITY_DAYS} from '../domain/policy.ts';
import {describeInvitation} from '../domain/invitationText.ts';
import {acceptInvitation, declineInvitation} from '../memberships/invitations.ts';
import type {PendingInvitation, Workspace} from '../workspaces/schemas.ts';
import {listWorkspaces} from '../workspaces/service.ts';
import {renderAppInstructions, renderAvatar, renderForm, renderHeading} from './components.ts';
import {defineWebRoute, getIdParameter, type WebRequest} from './defineWebRoute.ts';
import {html} from './html.ts';
import type {Page} from './layout.ts';

function renderPendingPage({csrfToken}: WebRequest, invitation: PendingInvitation): Page {
  const {id, workspaceName, invitedByName, role, visibility} = invitation;
  const title = `Join ${workspaceName}`;
  const description = `${invitedByName ?? 'The team'} has invited you. ${describeInvitation(role, visibility)}`;
  const buttons = html`<div class="stack tight">
    <button class="button">Accept</button>
    <button class="button tonal" formaction="/web/invitations/${id}/decline">Decline</button>
  </div>`;
  return {
    title,
    isNarrow: true,
    content: html`${renderAvatar(workspaceName)} ${renderHeading(title, description)}
    ${renderForm(`/web/invitations/${id}/accept`, csrfToken, buttons)}`,
  };
}

function renderAcceptedPage({context, session}: WebRequest, {name}: Workspace): Page {
  const title = `You’ve joined ${name}`;
  return {
    title,
    isNarrow: true,
    content: html`${renderAvatar(name)}
      <h1>${title}</h1>
      ${renderAppInstructions(session.user.email, context.config.publicUrl)}
      <a class="button tonal" href="/web/workspaces">See your workspaces</a>`,
  };
}

function renderDeclinedPage(): Page {
  const title = 'Invitation declined';
  return {
    title,
    isNarrow: true,
    content: html`${renderHeading(title, 'If you change your mind, ask to be invited again.')}
      <a class="button tonal" href="/web/workspaces">See your workspaces</a>`,
  };
}

/** One page for every cause, so that it reveals nothing about another person's invitation. */
function renderUnavailablePage({session, csrfToken}: WebRequest, membershipId: string): Page {
  const title = 'This invitation isn’t available';
  const description = html`It was sent to an address other than
    <strong>${session.user.email}</strong>, was withdrawn, or is more than
    ${INVITATION_VALIDITY_DAYS} days old. Ask the sender for a new one, or try another address.`;
  const button = html`<button class="button tonal">Use another address</button>`;
  return {
    title,
    isNarrow: true,
    status: 404,
    content: html`${renderHeading(title, description)}
    ${renderForm('/web/sign-out', csrfToken, button, {next: `/web/invitations/${membershipId}`})}`,
  };
}

export const invitationPages = [
  defineWebRoute({
    method: 'get',
    path: '/web/invitations/:id',
    async handler(webRequest) {
      const {context, session, request} = webRequest;
      const membershipId = getIdParameter(request);
      const {items, invitations} = await listWorkspaces(context.database, session.user);
      const invitation = invitations.find(({id}) => id === membershipId);
      if (invitation) {
        return renderPendingPage(webRequest, invitation);
      }
      const workspace = items.find(item => item.membershipId === membershipId);
      return workspace
        ? renderAcceptedPage(webRequest, workspace)
        : renderUnavailablePage(webRequest, membershipId);
    },
  }),
  defineWebRoute({
    method: 'post',
    path: '/web/invitations/:id/accept',
    async handler({context, session, request}) {
      const {id} = await acceptInvitation(context.database, session.user, getIdParameter(request));
      return {redirectTo: `/web/invitations/${id}`};
    },
  }),
  defineWebRoute({
    method: 'post',
    path: '/web/invitations/:id/decline',
    async handler({context, session, request}) {
      await declineInvitation(context.database, session.user, getIdParameter(request));
      return renderDeclinedPage();
    },
  }),
];
