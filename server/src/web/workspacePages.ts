import {isSupportStaff} from '../chat/supportConsole.ts';
import {ROLE_LABELS} from '../domain/roleLabels.ts';
import {
  CURRENCY_CODES,
  newWorkspaceSchema,
  type PendingInvitation,
  type Workspace,
} from '../workspaces/schemas.ts';
import {createWorkspace, listWorkspaces} from '../workspaces/service.ts';
import {
  renderAlert,
  renderAppInstructions,
  renderAvatar,
  renderField,
  renderForm,
  renderHeading,
} from './components.ts';
import {defineWebRoute, type WebRequest} from './defineWebRoute.ts';
import {html, type Html} from './html.ts';
import type {Page} from './layout.ts';

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD'];

const currencyNames = new Intl.DisplayNames('en-GB', {type: 'currency'});

function renderWorkspaceRow(workspace: Workspace): Html {
  return html`<li class="row">
    ${renderAvatar(workspace.name)}
    <div class="row-content">
      <strong>${workspace.name}</strong>
      <p class="secondary small">${currencyNames.of(workspace.baseCurrency)}</p>
      ${workspace.permissions.manageIntakeTokens && html`<a class="button plain" href="/web/workspaces/${workspace.id}/intake" aria-label="Intake tokens of ${workspace.name}">Intake tokens</a>`}
    </div>
    <span class="chip">${ROLE_LABELS[workspace.role]}</span>
  </li>`;
}

function renderInvitationRow({id, workspaceName, invitedByName}: PendingInvitation): Html {
  return html`<li class="row">
    ${renderAvatar(workspaceName)}
    <div class="row-content">
      <strong>${workspaceName}</strong>
      <p class="secondary small">${invitedByName ? `Invited by ${invitedByName}` : 'Invited'}</p>
    </div>
    <a
      class="button tonal"
      href="/web/invitations/${id}"
      aria-label="View the invitation to ${workspaceName}"
      >View</a
    >
  </li>`;
}

function renderCurrencyOptions(selectedCode: string | undefined): Html {
  const renderOption = (code: string): Html =>
    html`<option value="${code}" ${code === selectedCode && 'selected'}>
      ${code} – ${currencyNames.of(code)}
    </option>`;
  const otherCodes = CURRENCY_CODES.filter(code => !COMMON_CURRENCY_CODES.includes(code));
  return html`<option value="">Choose a currency</option>
    <optgroup label="Common">${COMMON_CURRENCY_CODES.map(renderOption)}</optgroup>
    <optgroup label="Others">${otherCodes.map(renderOption)}</optgroup>`;
}

function renderCreationForm({fields, csrfToken}: WebRequest, invalidFields: PropertyKey[]): Html {
  const getError = (name: string, text: string): string | undefined =>
    invalidFields.includes(name) ? text : undefined;
  const nameField = renderField(
    {name: 'name', label: 'Name', error: getError('name', 'Enter a name of up to 80 characters.')},
    attributes =>
      html`<input
        ${attributes}
        value="${fields.name}"
        maxlength="80"
        autocomplete="organization"
        required />`,
  );
  const currencyField = renderField(
    {
      name: 'baseCurrency',
      label: 'Main currency',
      error: getError('baseCurrency', 'Choose a currency.'),
    },
    attributes =>
      html`<select ${attributes} required>
        ${renderCurrencyOptions(fields.baseCurrency)}
      </select>`,
  );
  return renderForm(
    '/web/workspaces',
    csrfToken,
    html`<div class="columns">${nameField} ${currencyField}</div>
      <div><button class="button">Create workspace</button></div>`,
  );
}

async function renderWorkspacesPage(
  webRequest: WebRequest,
  invalidFields: PropertyKey[] = [],
): Promise<Page> {
  const {context, session, fields} = webRequest;
  const {items, invitations} = await listWorkspaces(context.database, session.user);
  const rows = [
    ...invitations.filter(({isExpired}) => !isExpired).map(renderInvitationRow),
    ...items.map(renderWorkspaceRow),
  ];
  const createdWorkspace = items.find(workspace => workspace.id === fields.created);
  return {
    title: 'Workspaces',
    status: invalidFields.length > 0 ? 422 : 200,
    content: html`
      ${renderHeading('Workspaces', 'A workspace holds the receipts and invoices of one business.')}
      ${isSupportStaff(context.config, session.user) && html`<a class="button tonal" href="/web/support">Open the support console</a>`}
      ${createdWorkspace && renderAlert('success', `${createdWorkspace.name} is ready.`)}
      ${
        rows.length > 0 &&
        html`<ul class="list">
          ${rows}
        </ul>`
      }
      ${
        items.length > 0 &&
        html`<section class="card stack tight">
          <h2>Continue in the app</h2>
          ${renderAppInstructions(session.user.email, context.config.publicUrl)}
        </section>`
      }
      <section class="card stack">
        <h2>${items.length > 0 ? 'New workspace' : 'Create your first workspace'}</h2>
        ${renderCreationForm(webRequest, invalidFields)}
      </section>
    `,
  };
}

export const workspacePages = [
  defineWebRoute({method: 'get', path: '/web/workspaces', handler: renderWorkspacesPage}),
  defineWebRoute({
    method: 'post',
    path: '/web/workspaces',
    async handler(webRequest) {
      const {context, session, fields} = webRequest;
      const {data, error} = newWorkspaceSchema.safeParse(fields);
      if (error) {
        return renderWorkspacesPage(
          webRequest,
          error.issues.flatMap(issue => issue.path),
        );
      }
      const workspace = await createWorkspace(context.database, session.user, data);
      return {redirectTo: `/web/workspaces?created=${workspace.id}`};
    },
  }),
];
