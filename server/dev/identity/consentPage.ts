/** Returns the local provider's only page, which asks for an address and for consent. */
export function renderConsentPage(title: string, email: string, requestsMail: boolean): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} (local stand-in)</title>
<style>
  body { font: 16px system-ui, sans-serif; color: #212529; background: #fff; max-width: 400px; margin: 0 auto; padding: 24px; }
  p { color: #666c73; line-height: 1.4; }
  label { display: block; margin: 16px 0; }
  input[type=email], button { box-sizing: border-box; width: 100%; margin-top: 8px; padding: 12px; font: inherit; border: 1px solid #c4c8cc; border-radius: 8px; background: none; color: inherit; }
  button[value=allow] { background: #212529; color: #fff; }
</style>
<h1>${title}</h1>
<p>This local stand-in accepts any address. Slipstack asks to see your email address${requestsMail ? ' and to read your mail' : ''}.</p>
<form method="post">
  <label>Email address <input type="email" name="email" value="${email}" required></label>
  <label><input type="checkbox" name="isVerified" checked> ${title} has verified this address</label>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny" formnovalidate>Deny</button>
</form>
</html>`;
}
