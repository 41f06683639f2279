import type {OidcProviderName} from '../oidc/oidcSettings.ts';
import type {ImapServer} from './imap/imapSession.ts';
import type {WebmailProvider} from './tables.ts';

export const WEBMAIL_SERVERS: Record<WebmailProvider, ImapServer> = {
  gmail: {host: 'imap.gmail.com', port: 993, useSsl: true},
  outlook: {host: 'outlook.office365.com', port: 993, useSsl: true},
  yahoo: {host: 'imap.mail.yahoo.com', port: 993, useSsl: true},
};

export const WEBMAIL_OIDC_PROVIDERS: Record<WebmailProvider, OidcProviderName> = {
  gmail: 'google',
  outlook: 'microsoft',
  yahoo: 'yahoo',
};

export const WEBMAIL_AUTHORIZATION_PARAMETERS: Record<WebmailProvider, Record<string, string>> = {
  // Google issues a refresh token only with both access_type and prompt.
  gmail: {
    scope: 'openid email https://mail.google.com/',
    access_type: 'offline',
    prompt: 'consent',
  },
  outlook: {
    scope: 'openid email profile offline_access https://outlook.office.com/IMAP.AccessAsUser.All',
    prompt: 'select_account',
  },
  yahoo: {scope: 'openid email mail-r'},
};
