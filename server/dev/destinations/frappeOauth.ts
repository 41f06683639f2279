import {createHash, randomUUID} from 'node:crypto';
import express, {Router, type RequestHandler} from 'express';
import {html} from '../../src/web/html.ts';
import {renderPeerPage} from './httpPeer.ts';

const METHOD_PREFIX = '/api/method/frappe.integrations.oauth2';

type Fields = Partial<Record<string, string>>;

export interface FrappeOauth {
  /** False imitates Frappe 15, which has no client registration. */
  settings: {canRegisterClients: boolean};
  clients: Map<string, {secret: string; redirectUris: string[]}>;
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
  handler: RequestHandler;
}

/** Follows frappe/integrations/oauth2.py. Refresh tokens are single-use, which is stricter. */
export function createFrappeOauth(): FrappeOauth {
  const settings = {canRegisterClients: true};
  const clients: FrappeOauth['clients'] = new Map();
  const [accessTokens, refreshTokens] = [new Set<string>(), new Set<string>()];
  const requestsByCode = new Map<string, Fields>();

  function redeemGrant(fields: Fields): boolean {
    if (fields.grant_type === 'refresh_token') {
      return refreshTokens.delete(fields.refresh_token ?? '');
    }
    const request = requestsByCode.get(fields.code ?? '');
    const challenge = createHash('sha256')
      .update(fields.code_verifier ?? '')
      .digest('base64url');
    return (
      requestsByCode.delete(fields.code ?? '') &&
      request?.code_challenge === challenge &&
      request.redirect_uri === fields.redirect_uri
    );
  }

  const handler = Router()
    .use(express.urlencoded(), express.json())
    .post(`${METHOD_PREFIX}.register_client`, (request, response) => {
      if (!settings.canRegisterClients) {
        response.status(417).json({exc_type: 'ValidationError'});
        return;
      }
      const [clientId, secret] = [randomUUID(), randomUUID()];
      const redirectUris = (request.body as {redirect_uris: string[]}).redirect_uris;
      clients.set(clientId, {secret, redirectUris});
      response.status(201).json({client_id: clientId, client_secret: secret});
    })
    .all(`${METHOD_PREFIX}.authorize`, (request, response) => {
      const query = request.query as Fields;
      const {client_id: clientId = '', redirect_uri: redirectUri = '', state = ''} = query;
      if (!clients.get(clientId)?.redirectUris.includes(redirectUri) || query.scope !== 'all') {
        response.status(400).json({error: 'invalid_request'});
      } else if (request.method === 'GET') {
        const form = html`<p>Slipstack wants to access your account.</p>
          <form method="post">
            <button name="decision" value="allow">Allow</button>
            <button name="decision" value="deny">Deny</button>
          </form>`;
        response.send(renderPeerPage('ERPNext', form));
      } else if ((request.body as Fields).decision === 'allow') {
        const code = randomUUID();
        requestsByCode.set(code, query);
        response.redirect(`${redirectUri}?code=${code}&state=${state}`);
      } else {
        response.redirect(`${redirectUri}?error=access_denied&state=${state}`);
      }
    })
    .post(`${METHOD_PREFIX}.get_token`, (request, response) => {
      const fields = request.body as Fields;
      if (clients.get(fields.client_id ?? '')?.secret !== fields.client_secret) {
        response.status(400).json({error: 'invalid_client'});
      } else if (redeemGrant(fields)) {
        const tokens = {access_token: randomUUID(), refresh_token: randomUUID()};
        accessTokens.add(tokens.access_token);
        refreshTokens.add(tokens.refresh_token);
        response.json({...tokens, expires_in: 3600, token_type: 'Bearer', scope: 'all'});
      } else {
        response.status(400).json({error: 'invalid_grant'});
      }
    })
    .post(`${METHOD_PREFIX}.revoke_token`, (request, response) => {
      refreshTokens.delete((request.body as Fields).token ?? '');
      response.json({});
    });
  return {settings, clients, accessTokens, refreshTokens, handler};
}
