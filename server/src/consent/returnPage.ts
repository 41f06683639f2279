import {randomBytes} from 'node:crypto';
import type {Response} from 'express';
import {html} from '../web/html.ts';

/**
 * Sends a page that opens `appLink`. An HTTP redirect would not do: a system browser may demand a
 * tap before it opens an app, and Android's web view does not report the redirect of a POST.
 */
export function sendReturnPage(response: Response, appLink: string): void {
  const nonce = randomBytes(16).toString('base64');
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta http-equiv="refresh" content="0; url=${appLink}" />
        <title>Return to Slipstack</title>
        <style nonce="${nonce}">
          body {
            font:
              16px system-ui,
              sans-serif;
            margin: 30vh 24px 0;
            text-align: center;
          }
          a {
            display: inline-block;
            padding: 14px 32px;
            border-radius: 12px;
            background: #1976d2;
            color: #fff;
            font-weight: 600;
            text-decoration: none;
          }
        </style>
      </head>
      <body>
        <h1>Finish in the app</h1>
        <a href="${appLink}">Open Slipstack</a>
      </body>
    </html>`;
  response
    .set(
      'Content-Security-Policy',
      `default-src 'none'; style-src 'nonce-${nonce}'; frame-ancestors 'none'`,
    )
    .type('html')
    .send(page.markup);
}
