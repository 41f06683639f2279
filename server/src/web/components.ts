import {html, type Html} from './html.ts';
import {CSRF_FIELD_NAME} from './webSession.ts';

export function renderForm(
  action: string,
  csrfToken: string,
  content: Html,
  hiddenFields: Record<string, string> = {},
): Html {
  const hiddenInputs = Object.entries({...hiddenFields, [CSRF_FIELD_NAME]: csrfToken}).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form class="stack" method="post" action="${action}">
    ${hiddenInputs}${content}
  </form>`;
}

/** `renderControl` receives the attributes that tie the control to its label and error. */
export function renderField(
  {name, label, error}: {name: string; label: string; error?: string},
  renderControl: (attributes: Html) => Html,
): Html {
  const errorAttributes = error && html`aria-invalid="true" aria-describedby="${name}-error"`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${renderControl(html`id="${name}" name="${name}" ${errorAttributes}`)}
    ${error && html`<p class="field-error" id="${name}-error" role="alert">${error}</p>`}
  </div>`;
}

export function renderHeading(title: string, description: Html | string): Html {
  return html`<div class="stack tight">
    <h1>${title}</h1>
    <p class="secondary">${description}</p>
  </div>`;
}

export function renderAlert(tone: 'success' | 'warning' | 'error', text: string): Html {
  return html`<p class="alert ${tone}" role="${tone === 'error' ? 'alert' : 'status'}">${text}</p>`;
}

export function renderAvatar(name: string): Html {
  const initial = /[\p{Letter}\p{Number}]/u.exec(name)?.[0].toUpperCase();
  return html`<span class="avatar" aria-hidden="true">${initial}</span>`;
}

/** Explains how to continue in the app, which needs this server's address. */
export function renderAppInstructions(email: string, publicUrl: string): Html {
  return html`<div class="stack tight">
    <p class="secondary">
      Open Slipstack on your phone and sign in with <strong>${email}</strong>. Under “Change
      server”, enter this address:
    </p>
    <p class="value">${publicUrl}</p>
  </div>`;
}
