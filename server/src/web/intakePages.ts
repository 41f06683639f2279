import {nameSchema} from '../http/schemas.ts';
import {
  createIntakeToken,
  listIntakeTokens,
  revokeIntakeToken,
  type IntakeTokenSummary,
} from '../intake/tokens.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {getWorkspace} from '../workspaces/service.ts';
import type {WorkspaceRow} from '../workspaces/tables.ts';
import {renderAlert, renderField, renderForm, renderHeading} from './components.ts';
import {defineWebRoute, getIdParameter, type WebRequest} from './defineWebRoute.ts';
import {renderAge} from './formatTime.ts';
import {html, type Html} from './html.ts';
import type {Page} from './layout.ts';

async function requireManagedWorkspace({
  context: {database},
  session,
  request,
}: WebRequest): Promise<WorkspaceRow> {
  const workspaceId = getIdParameter(request);
  await requireWorkspaceAccess(database, session.user.id, workspaceId, 'manageIntakeTokens');
  return getWorkspace(database, workspaceId);
}

function getPagePath(workspaceId: string): string {
  return `/web/workspaces/${workspaceId}/intake`;
}

function renderTokenRow(token: IntakeTokenSummary, csrfToken: string): Html {
  const usage = token.lastUsedAt ? html`Last used ${renderAge(token.lastUsedAt)}` : 'Never used';
  return html`<li class="row">
    <div class="row-content">
      <strong>${token.name}</strong>
      <p class="secondary small">
        Created by ${token.creatorName} ${renderAge(token.createdAt)} · ${usage}
      </p>
      ${!token.isActive && html`<p class="field-error">Stopped, because its creator is no longer an owner or admin.</p>`}
    </div>
    ${renderForm(
      `${getPagePath(token.workspaceId)}/${token.id}/revoke`,
      csrfToken,
      html`<button class="button plain danger" aria-label="Revoke ${token.name}">Revoke</button>`,
    )}
  </li>`;
}

function renderExample(publicUrl: string, token: string): Html {
  const command = [
    `curl ${publicUrl}/intake`,
    `-H "Authorization: Bearer ${token}"`,
    '-F source=extension',
    '-F files=@invoice.pdf',
  ].join(' \\\n  ');
  return html`<pre class="value">${command}</pre>`;
}

function renderNewToken(publicUrl: string, token: string): Html {
  return html`<section class="card stack">
    <h2>Your new token</h2>
    ${renderAlert('warning', 'Copy it now. You won’t be able to see it again.')}
    <p class="value" id="new-token">${token}</p>
    <p class="secondary">
      Paste it into your extension or messaging service, or try it in a terminal:
    </p>
    ${renderExample(publicUrl, token)}
  </section>`;
}

async function renderIntakePage(
  {context, fields, csrfToken}: WebRequest,
  workspace: WorkspaceRow,
  {newToken, error}: {newToken?: string; error?: string} = {},
): Promise<Page> {
  const tokens = await listIntakeTokens(context.database, workspace.id);
  const nameField = renderField(
    {name: 'name', label: 'What is it for?', error},
    attributes =>
      html`<input
        ${attributes}
        value="${error && fields.name}"
        placeholder="Browser on the office laptop"
        maxlength="80"
        autocomplete="off"
        required />`,
  );
  const description = html`A token lets a browser extension or a messaging service add documents to
    <strong>${workspace.name}</strong>. It can’t read or change anything.`;
  return {
    title: 'Intake tokens',
    status: error ? 422 : 200,
    content: html`
      <div>
        <a class="button plain" href="/web/workspaces">‹ Workspaces</a>
        ${renderHeading('Intake tokens', description)}
      </div>
      ${fields.revoked && renderAlert('success', 'The token is revoked and no longer works.')}
      ${newToken && renderNewToken(context.config.publicUrl, newToken)}
      ${
        tokens.length > 0 &&
        html`<ul class="list">
          ${tokens.map(token => renderTokenRow(token, csrfToken))}
        </ul>`
      }
      <section class="card stack">
        <h2>${tokens.length > 0 ? 'New token' : 'Create your first token'}</h2>
        ${renderForm(
          getPagePath(workspace.id),
          csrfToken,
          html`${nameField}
            <div><button class="button">Create token</button></div>`,
        )}
      </section>
    `,
  };
}

export const intakePages = [
  defineWebRoute({
    method: 'get',
    path: '/web/workspaces/:id/intake',
    handler: async webRequest =>
      renderIntakePage(webRequest, await requireManagedWorkspace(webRequest)),
  }),
  defineWebRoute({
    method: 'post',
    path: '/web/workspaces/:id/intake',
    async handler(webRequest) {
      const {context, session, fields} = webRequest;
      const workspace = await requireManagedWorkspace(webRequest);
      const {data: name} = nameSchema.safeParse(fields.name);
      if (!name) {
        return renderIntakePage(webRequest, workspace, {
          error: 'Enter a name of up to 80 characters.',
        });
      }
      const values = {workspaceId: workspace.id, creatorId: session.user.id, name};
      // No redirect follows, because the value must not appear in a URL.
      const newToken = await createIntakeToken(context.database, values);
      return renderIntakePage(webRequest, workspace, {newToken});
    },
  }),
  defineWebRoute({
    method: 'post',
    path: '/web/workspaces/:id/intake/:tokenId/revoke',
    async handler(webRequest) {
      const {context, request} = webRequest;
      const workspace = await requireManagedWorkspace(webRequest);
      await revokeIntakeToken(context.database, workspace.id, getIdParameter(request, 'tokenId'));
      return {redirectTo: `${getPagePath(workspace.id)}?revoked=1`};
    },
  }),
];
