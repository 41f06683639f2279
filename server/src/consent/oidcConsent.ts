import type {ServerContext} from '../context.ts';
import {createValidationError, ProblemError} from '../http/problems.ts';
import {
  createAuthorizationChecks,
  OidcError,
  type AuthorizationChecks,
  type OidcTokens,
} from '../oidc/oidcClient.ts';
import type {OidcProviderName} from '../oidc/oidcSettings.ts';
import {redeemConsentFlow, startConsentFlow, type FlowOwner, type NewFlow} from './consentFlows.ts';
import type {ConsentProof, ConsentStart} from './schemas.ts';

interface OidcFlowData<Data> {
  provider: OidcProviderName;
  checks: AuthorizationChecks;
  data: Data;
}

function throwProviderProblem({logger}: ServerContext, error: unknown): never {
  if (!(error instanceof OidcError)) {
    throw error;
  }
  logger.warn(error.message);
  const code = error.code === 'invalid_grant' ? 'consent_expired' : 'provider_unavailable';
  throw new ProblemError(code, `The provider's request failed with ${error.code}.`);
}

/** Starts a consent flow at an OpenID provider. `parameters` go into the authorization URL. */
export async function startOidcConsent(
  context: ServerContext,
  flow: NewFlow & {provider: OidcProviderName},
  parameters: Record<string, string>,
): Promise<ConsentStart> {
  const {provider} = flow;
  if (!context.oidcClient.isConfigured(provider)) {
    throw createValidationError([
      {field: 'provider', code: 'not_configured', message: 'Is not configured on this server'},
    ]);
  }
  const checks = createAuthorizationChecks(provider);
  const data: OidcFlowData<unknown> = {provider, checks, data: flow.data};
  const {flowId, state, redirectUri} = await startConsentFlow(context, {...flow, data});
  const url = await context.oidcClient
    .buildAuthorizationUrl(provider, {redirectUri, state, checks, parameters})
    .catch(error => throwProviderProblem(context, error));
  // Google refuses embedded web views.
  return {flowId, url, browser: provider === 'google' ? 'system' : 'in_app'};
}

export async function redeemOidcConsent<Data>(
  context: ServerContext,
  owner: FlowOwner,
  proof: ConsentProof,
): Promise<{data: Data; tokens: OidcTokens; callbackUrl: URL}> {
  const flow = await redeemConsentFlow<OidcFlowData<Data>>(context, owner, proof);
  const {provider, checks, data} = flow.data;
  const tokens = await context.oidcClient
    .exchangeCode(provider, flow.callbackUrl, checks)
    .catch(error => throwProviderProblem(context, error));
  return {data, tokens, callbackUrl: flow.callbackUrl};
}
