import {consentProofSchema, consentStartSchema} from '../consent/schemas.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {completeMailboxConsent, connectImapMailbox, startMailboxConsent} from './connectMailbox.ts';
import {
  deleteSkippedInvoices,
  getMailboxDetail,
  listMailboxes,
  publishMailboxChange,
  requireMailbox,
  serializeMailbox,
} from './queries.ts';
import {
  backfillSchema,
  connectImapSchema,
  mailboxDetailSchema,
  mailboxListSchema,
  mailboxSchema,
  startMailboxConsentSchema,
} from './schemas.ts';
import {
  archiveMailbox,
  cancelBackfill,
  disconnectMailbox,
  requestFetch,
  startBackfill,
} from './service.ts';
import {MAILBOX_PROVIDERS} from './tables.ts';
import {WEBMAIL_OIDC_PROVIDERS} from './webmailProviders.ts';

export const mailboxRoutes = [
  defineRoute({
    method: 'get',
    path: '/mailboxes',
    operationId: 'listMailboxes',
    summary: "List a workspace's mailboxes and the providers that can be connected",
    query: workspaceQuerySchema,
    response: mailboxListSchema,
    async handler({context: {database, oidcClient}, session, query: {workspaceId}}) {
      await requireWorkspaceAccess(database, session.user.id, workspaceId, 'manageMailboxes');
      return {
        items: (await listMailboxes(database, workspaceId)).map(serializeMailbox),
        providers: MAILBOX_PROVIDERS.filter(
          provider =>
            provider === 'imap' || oidcClient.isConfigured(WEBMAIL_OIDC_PROVIDERS[provider]),
        ),
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/mailboxes',
    operationId: 'connectImapMailbox',
    summary: 'Test an IMAP account, then connect or reconnect it',
    body: connectImapSchema,
    response: mailboxSchema,
    status: 201,
    handler: async ({context, session, body}) =>
      serializeMailbox(await connectImapMailbox(context, session.user.id, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/mailboxes/consent/start',
    operationId: 'startMailboxConsent',
    summary: "Get the address of a webmail provider's consent page",
    body: startMailboxConsentSchema,
    response: consentStartSchema,
    handler: ({context, session, body}) => startMailboxConsent(context, session.user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/mailboxes/consent/complete',
    operationId: 'completeMailboxConsent',
    summary: 'Connect or reconnect the mailbox that the user has consented to',
    body: consentProofSchema,
    response: mailboxSchema,
    status: 201,
    handler: async ({context, session, body}) =>
      serializeMailbox(await completeMailboxConsent(context, session.user.id, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/mailboxes/:id',
    operationId: 'getMailbox',
    summary: 'Get a mailbox with its latest skipped invoices',
    params: idParamsSchema,
    response: mailboxDetailSchema,
    handler: async ({context: {database}, session, params}) =>
      getMailboxDetail(database, await requireMailbox(database, session.user.id, params.id)),
  }),
  defineRoute({
    method: 'delete',
    path: '/mailboxes/:id',
    operationId: 'disconnectMailbox',
    summary: "Delete a mailbox's credentials and keep its documents",
    params: idParamsSchema,
    handler: async ({context, session, params}) =>
      disconnectMailbox(
        context,
        await requireMailbox(context.database, session.user.id, params.id),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/mailboxes/:id/archive',
    operationId: 'archiveMailbox',
    summary: 'Archive a disconnected mailbox until it is connected again',
    params: idParamsSchema,
    handler: async ({context, session, params}) =>
      archiveMailbox(context, await requireMailbox(context.database, session.user.id, params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/mailboxes/:id/fetch',
    operationId: 'fetchMailbox',
    summary: 'Fetch new mail ahead of the schedule',
    params: idParamsSchema,
    response: mailboxSchema,
    async handler({context, session, params}) {
      const mailbox = await requireMailbox(context.database, session.user.id, params.id);
      return serializeMailbox(await requestFetch(context, mailbox));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/mailboxes/:id/backfill',
    operationId: 'startBackfill',
    summary: 'Scan a past date range for invoices',
    params: idParamsSchema,
    body: backfillSchema,
    response: mailboxSchema,
    async handler({context, session, params, body}) {
      const mailbox = await requireMailbox(context.database, session.user.id, params.id);
      return serializeMailbox(await startBackfill(context, mailbox, body));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/mailboxes/:id/backfill',
    operationId: 'cancelBackfill',
    summary: 'Cancel a backfill and keep what it found',
    params: idParamsSchema,
    response: mailboxSchema,
    async handler({context, session, params}) {
      const mailbox = await requireMailbox(context.database, session.user.id, params.id);
      return serializeMailbox(await cancelBackfill(context, mailbox));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/mailboxes/:id/skipped-invoices',
    operationId: 'clearSkippedInvoices',
    summary: 'Clear the list of skipped invoices',
    params: idParamsSchema,
    async handler({context: {database}, session, params}) {
      const mailbox = await requireMailbox(database, session.user.id, params.id);
      await deleteSkippedInvoices(database, mailbox.id);
      await publishMailboxChange(database, mailbox);
    },
  }),
];
