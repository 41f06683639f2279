import type {UserRow} from '../auth/tables.ts';
import {renderForm} from './components.ts';
import {html, type Html} from './html.ts';

export interface Page {
  title: string;
  content: Html;
  /** A single centred card, for a page with one task. */
  isNarrow?: boolean;
  /** The HTTP status. The default is 200. */
  status?: number;
}

interface Account {
  user: UserRow;
  csrfToken: string;
}

function renderAccount({user, csrfToken}: Account): Html {
  return html`<span class="secondary small">${user.email}</span>
    ${renderForm('/web/sign-out', csrfToken, html`<button class="button plain">Sign out</button>`)}`;
}

export function renderLayout({title, content, isNarrow}: Page, account: Account | null): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Slipstack</title>
        <link rel="icon" href="/web/assets/logo.svg" />
        <link rel="stylesheet" href="/web/assets/styles.css" />
      </head>
      <body>
        <header class="site-header">
          <nav>
            <a class="brand" href="/web/workspaces">
              <img src="/web/assets/logo.svg" alt="" width="32" height="32" />Slipstack
            </a>
            ${account && renderAccount(account)}
          </nav>
        </header>
        ${
          isNarrow
            ? html`<main class="narrow"><div class="card stack">${content}</div></main>`
            : html`<main>${content}</main>`
        }
      </body>
    </html>`.markup;
}
