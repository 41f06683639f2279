import {MAX_BULK_DOCUMENT_COUNT} from '../../../server/src/domain/limits';
import type {Schemas} from '../../types/api';
import type {DocumentDetail} from '../../types/documents';
import type {RequestBody} from '../api/operationTypes';
import type {BulkResult} from '../cache/applyBulkAction';
import type {ConsentService} from '../consent/createConsentService';
import type {CoreServices} from '../createCoreServices';

export type Destination = Schemas['Destination'];
export type DestinationKind = Schemas['DestinationKind'];
export type SendTarget = Schemas['SendTarget'];
export type SyncRecord = Schemas['SyncRecord'];

export interface ConnectionRequest {
  workspaceId: string;
  kind: DestinationKind;
  address: string;
  directory: string;
  /** For ERPNext, the identifier and secret of an OAuth client, or empty strings. */
  username: string;
  password: string;
}

export const DESTINATIONS_QUERY_KEY = ['destinations'];

/** These requests wait for the destination, which has timeouts of its own. */
const REMOTE_TIMEOUT = {timeoutMs: 45_000};

/** Every change to a destination resolves once the destination queries show it. */
export interface DestinationService {
  listDestinations(workspaceId: string): Promise<Schemas['DestinationList']>;
  listSendTargets(workspaceId: string): Promise<SendTarget[]>;
  listCompanies(id: string): Promise<Array<Schemas['CompanyChoice']>>;
  /** Shows a consent page where the kind has one. Resolves to null when the user cancels. */
  connectDestination(request: ConnectionRequest): Promise<Destination | null>;
  updateDestination(id: string, patch: Schemas['DestinationPatch']): Promise<unknown>;
  retryDestination(id: string): Promise<unknown>;
  disconnectDestination(id: string): Promise<unknown>;
  sendDocument(
    id: string,
    body: RequestBody<'post', '/documents/{id}/send'>,
  ): Promise<DocumentDetail>;
  /** Repeating it after a failure is harmless. */
  sendDocuments(body: RequestBody<'post', '/documents/send'>): Promise<BulkResult>;
}

export function createDestinationService(
  {api, events, queryClient}: CoreServices,
  consent: ConsentService,
): DestinationService {
  function refreshQueries(): Promise<void> {
    return queryClient.invalidateQueries({queryKey: DESTINATIONS_QUERY_KEY});
  }

  events.subscribe(({type, workspaceId}) => {
    if (type === 'destination.changed' || type === 'access.changed') {
      refreshQueries();
    } else if (type === 'document.changed' || type === 'document.removed') {
      // Only the list has figures about documents.
      const queryKey = [...DESTINATIONS_QUERY_KEY, workspaceId, 'list'];
      queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
    }
  });

  function requestConnection(request: ConnectionRequest): Promise<Destination | null> {
    const {workspaceId, kind, address, directory, username, password} = request;
    if (kind === 'erpnext') {
      const client = username ? {clientId: username, clientSecret: password} : undefined;
      return consent.requestConsent({
        title: 'ERPNext',
        start: codeChallenge =>
          api.request('post', '/destinations/erpnext/start', {
            ...REMOTE_TIMEOUT,
            body: {workspaceId, address, client, codeChallenge},
          }),
        complete: body =>
          api.request('post', '/destinations/erpnext/complete', {...REMOTE_TIMEOUT, body}),
      });
    }
    if (kind === 'nextcloud' || kind === 'nextcloud_ledger') {
      return consent.pollConsent({
        title: 'Nextcloud',
        start: codeChallenge =>
          api.request('post', '/destinations/nextcloud/start', {
            ...REMOTE_TIMEOUT,
            body: {workspaceId, kind, address, directory, codeChallenge},
          }),
        poll: async body =>
          (await api.request('post', '/destinations/nextcloud/poll', {...REMOTE_TIMEOUT, body}))
            .destination,
      });
    }
    const body = kind === 'bills_inbox' ? {workspaceId, kind, address} : {...request, kind};
    return api.request('post', '/destinations', {...REMOTE_TIMEOUT, body});
  }

  return {
    listDestinations: workspaceId => api.request('get', '/destinations', {query: {workspaceId}}),
    listSendTargets: async workspaceId =>
      (await api.request('get', '/destinations/targets', {query: {workspaceId}})).items,
    listCompanies: async id =>
      (await api.request('get', '/destinations/{id}/companies', {...REMOTE_TIMEOUT, path: {id}}))
        .items,
    connectDestination: request => requestConnection(request).finally(refreshQueries),
    updateDestination: (id, body) =>
      api
        .request('patch', '/destinations/{id}', {...REMOTE_TIMEOUT, path: {id}, body})
        .finally(refreshQueries),
    retryDestination: id =>
      api.request('post', '/destinations/{id}/retry', {path: {id}}).finally(refreshQueries),
    disconnectDestination: id =>
      api.request('delete', '/destinations/{id}', {path: {id}}).finally(refreshQueries),
    sendDocument: (id, body) => api.request('post', '/documents/{id}/send', {path: {id}, body}),
    async sendDocuments({documentIds, ...target}) {
      const result: BulkResult = {succeededIds: [], failures: []};
      for (let index = 0; index < documentIds.length; index += MAX_BULK_DOCUMENT_COUNT) {
        const body = {
          ...target,
          documentIds: documentIds.slice(index, index + MAX_BULK_DOCUMENT_COUNT),
        };
        const batchResult = await api.request('post', '/documents/send', {body});
        result.succeededIds.push(...batchResult.succeededIds);
        result.failures.push(...batchResult.failures);
      }
      return result;
    },
  };
}
