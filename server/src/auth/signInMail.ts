import {renderMailLayout, renderMailParagraph} from '../mail/mailLayout.ts';
import type {MailMessage} from '../mail/mailer.ts';
import {html} from '../web/html.ts';

export function createSignInMail(
  email: string,
  code: string,
  validityMinutes: number,
): MailMessage {
  const instruction = `Enter this code to sign in. It works once, for ${validityMinutes} minutes.`;
  const footer = 'If you didn’t ask for a code, you can ignore this email. Never share the code.';
  return {
    to: email,
    subject: `${code} is your Slipstack code`,
    text: `${code}\n\n${instruction}\n\n${footer}\n`,
    html: renderMailLayout(
      'Your sign-in code',
      html`${renderMailParagraph(instruction)}
        <p
          style="margin:0;padding:16px;border-radius:12px;background:#e8f1fb;color:#1565c0;font-size:30px;font-weight:700;letter-spacing:6px;text-align:center">
          ${code}
        </p>`,
      footer,
    ),
  };
}
