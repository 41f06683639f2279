import {getRedirectUri} from '../consent/consentFlows.ts';
import {consentProofSchema, consentStartSchema} from '../consent/schemas.ts';
import type {ServerContext} from '../context.ts';
import {getOnlyRow} from '../db/database.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, workspaceQuerySchema} from '../http/schemas.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {connectDestination} from './connectDestination.ts';
import {reportConnectionProblem} from './connectionProblem.ts';
import {
  completeErpnextConsent,
  pollNextcloudConsent,
  startErpnextConsent,
  startNextcloudConsent,
} from './consent.ts';
import {listDestinations, requireManagedDestination, serializeDestinations} from './queries.ts';
import {
  companyChoiceListSchema,
  connectDestinationSchema,
  destinationListSchema,
  destinationPatchSchema,
  destinationSchema,
  pollResultSchema,
  startErpnextConsentSchema,
  startNextcloudConsentSchema,
  type Destination,
} from './schemas.ts';
import {sendingRoutes} from './sending/routes.ts';
import {
  disconnectDestination,
  listCompanies,
  retryDestination,
  updateDestination,
} from './service.ts';

async function getDestination(
  {database}: ServerContext,
  userId: string,
  destinationId: string,
): Promise<Destination> {
  const {access, destination} = await requireManagedDestination(database, userId, destinationId);
  return getOnlyRow(await serializeDestinations(database, access, [destination]));
}

const connectionRoutes = [
  defineRoute({
    method: 'post',
    path: '/destinations',
    operationId: 'connectDestination',
    summary: 'Connect or reconnect a bills inbox, a WebDAV drive or a ledger on one',
    body: connectDestinationSchema,
    response: destinationSchema,
    status: 201,
    async handler({context, session: {user}, body}) {
      const id = await connectDestination(context, user.id, body).catch(reportConnectionProblem);
      return getDestination(context, user.id, id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/destinations/erpnext/start',
    operationId: 'startErpnextConsent',
    summary: "Get the address of an ERPNext site's consent page",
    body: startErpnextConsentSchema,
    response: consentStartSchema,
    handler: ({context, session, body}) =>
      startErpnextConsent(context, session.user.id, body).catch(reportConnectionProblem),
  }),
  defineRoute({
    method: 'post',
    path: '/destinations/erpnext/complete',
    operationId: 'completeErpnextConsent',
    summary: 'Connect or reconnect the ERPNext site that the user has consented to',
    body: consentProofSchema,
    response: destinationSchema,
    status: 201,
    async handler({context, session: {user}, body}) {
      const id = await completeErpnextConsent(context, user.id, body).catch(
        reportConnectionProblem,
      );
      return getDestination(context, user.id, id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/destinations/nextcloud/start',
    operationId: 'startNextcloudConsent',
    summary: "Get the address of a Nextcloud server's login page",
    body: startNextcloudConsentSchema,
    response: consentStartSchema,
    handler: ({context, session, body}) =>
      startNextcloudConsent(context, session.user.id, body).catch(reportConnectionProblem),
  }),
  defineRoute({
    method: 'post',
    path: '/destinations/nextcloud/poll',
    operationId: 'pollNextcloudConsent',
    summary: 'Connect or reconnect the Nextcloud server once the user has granted access',
    body: consentProofSchema.omit({code: true}),
    response: pollResultSchema,
    async handler({context, session: {user}, body}) {
      const id = await pollNextcloudConsent(context, user.id, body).catch(reportConnectionProblem);
      return {destination: id === null ? null : await getDestination(context, user.id, id)};
    },
  }),
];

export const destinationRoutes = [
  ...connectionRoutes,
  ...sendingRoutes,
  defineRoute({
    method: 'get',
    path: '/destinations',
    operationId: 'listDestinations',
    summary: "List a workspace's destinations",
    query: workspaceQuerySchema,
    response: destinationListSchema,
    async handler({context: {database, config}, session: {user}, query: {workspaceId}}) {
      const access = await requireWorkspaceAccess(
        database,
        user.id,
        workspaceId,
        'viewDestinations',
      );
      const rows = await listDestinations(database, workspaceId);
      return {
        items: await serializeDestinations(database, access, rows),
        erpnextRedirectUri: getRedirectUri(config, 'erpnext'),
        senderAddress: /<(.+)>/.exec(config.mailFrom)?.[1] ?? config.mailFrom,
      };
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/destinations/:id',
    operationId: 'updateDestination',
    summary: 'Set the default, auto-send, or the ERPNext company and accounts',
    params: idParamsSchema,
    body: destinationPatchSchema,
    response: destinationSchema,
    async handler({context, session: {user}, params: {id}, body}) {
      const {destination} = await requireManagedDestination(context.database, user.id, id);
      await updateDestination(context, destination, body);
      return getDestination(context, user.id, id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/destinations/:id/companies',
    operationId: 'listDestinationCompanies',
    summary: 'List the companies and accounts of an ERPNext site',
    params: idParamsSchema,
    response: companyChoiceListSchema,
    async handler({context, session: {user}, params: {id}}) {
      const {destination} = await requireManagedDestination(context.database, user.id, id);
      return {items: await listCompanies(context, destination)};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/destinations/:id/retry',
    operationId: 'retryDestination',
    summary: "Retry a destination's failed sends",
    params: idParamsSchema,
    async handler({context, session: {user}, params: {id}}) {
      const {destination} = await requireManagedDestination(context.database, user.id, id);
      await retryDestination(context, destination);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/destinations/:id',
    operationId: 'disconnectDestination',
    summary: "Delete a destination's credentials and keep what was sent",
    params: idParamsSchema,
    async handler({context, session: {user}, params: {id}}) {
      const {destination} = await requireManagedDestination(context.database, user.id, id);
      await disconnectDestination(context, destination);
    },
  }),
];
