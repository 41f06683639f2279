import {html, type Html} from '../web/html.ts';

export function renderMailParagraph(content: Html | string): Html {
  return html`<p style="margin:0 0 16px">${content}</p>`;
}

export function renderMailButton(label: string, url: string): Html {
  return html`<p style="margin:24px 0 0">
    <a
      href="${url}"
      style="display:inline-block;padding:12px 24px;border-radius:12px;background:#1976d2;color:#ffffff;font-weight:600;text-decoration:none"
      >${label}</a
    >
  </p>`;
}

/** Styles are inline because most mail clients drop style sheets. */
export function renderMailLayout(heading: string, body: Html, footer: string): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="margin:0;padding:24px 16px;background:#f5f5f5">
        <div
          style="max-width:480px;margin:0 auto;color:#212529;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;overflow-wrap:anywhere">
          <p style="margin:0 0 16px;color:#1565c0;font-size:20px;font-weight:700">Slipstack</p>
          <div style="padding:24px;border:1px solid #e4e6e9;border-radius:12px;background:#ffffff">
            <h1 style="margin:0 0 12px;font-size:20px;line-height:1.3">${heading}</h1>
            ${body}
          </div>
          <p style="margin:16px 0 0;color:#666c73;font-size:13px">${footer}</p>
        </div>
      </body>
    </html>`.markup;
}
