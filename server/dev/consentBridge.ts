import type {RequestHandler} from 'express';

// A desktop browser cannot deliver a slipstack:// link to the preview, which shows consent pages in
// a frame or a popup. On a phone the page has neither a parent nor an opener, and nothing changes.
const BRIDGE_SCRIPT = `<script>
  const preview = window.opener ?? (window.parent === window ? null : window.parent);
  if (preview) {
    window.stop();
    preview.postMessage({appLink: document.querySelector('a').href}, '*');
    window.close();
  }
</script>`;

/** Makes the consent return page pass its link to the browser preview. */
export function createConsentBridge(): RequestHandler {
  return (_request, response, next) => {
    const sendBody = response.send.bind(response);
    response.send = (body: unknown) => {
      for (const name of [
        'Content-Security-Policy',
        'Cross-Origin-Opener-Policy',
        'X-Frame-Options',
      ]) {
        response.removeHeader(name);
      }
      return sendBody(
        typeof body === 'string' ? body.replace('</body>', `${BRIDGE_SCRIPT}</body>`) : body,
      );
    };
    next();
  };
}
