import {DomUtils, parseDocument} from 'htmlparser2';
import {FormData} from 'undici';
import {z} from 'zod';
import type {ServerContext} from '../../../context.ts';
import {normalizeLine} from '../../../domain/text.ts';
import {decryptCredentials} from '../../credentials.ts';
import type {DestinationRow} from '../../tables.ts';
import type {DocumentFile} from '../documentFile.ts';
import {
  createStatusError,
  parseResponse,
  sendRequest,
  type RemoteRequest,
  type RemoteResponse,
} from '../remoteRequest.ts';
import {refreshCredentials, type ErpnextCredentials} from './oauth.ts';

const MAX_MESSAGE_LENGTH = 300;

const savedRecordSchema = z.object({name: z.string(), modified: z.string()});

export type SavedRecord = z.infer<typeof savedRecordSchema>;
export type Filter = [fieldName: string, operator: '=' | '<' | 'like', value: string | number];

export interface FrappeClient {
  /** Returns every match, with the fields that `schema` names. */
  listRecords<Schema extends z.ZodObject>(
    doctype: string,
    filters: Filter[],
    schema: Schema,
  ): Promise<z.output<Schema>[]>;
  /** Updates the record `name`, or creates one without it. */
  saveRecord(doctype: string, values: object, name?: string): Promise<SavedRecord>;
  attachFile(doctype: string, name: string, fileName: string, file: DocumentFile): Promise<void>;
}

/** `_server_messages` is a JSON array of JSON objects, whose `message` is HTML. */
function readServerMessage({body}: RemoteResponse): string | undefined {
  try {
    const {_server_messages} = JSON.parse(body.toString()) as {_server_messages: string};
    const lastEntry = (JSON.parse(_server_messages) as string[]).at(-1) ?? '';
    const {message} = JSON.parse(lastEntry) as {message: string};
    const text = DomUtils.textContent(parseDocument(message.replaceAll('<br>', ' ')));
    return normalizeLine(text.slice(0, MAX_MESSAGE_LENGTH));
  } catch {
    return undefined;
  }
}

export function createFrappeClient(
  context: ServerContext,
  destination: DestinationRow,
): FrappeClient {
  let {accessToken} = decryptCredentials<ErpnextCredentials>(context, destination);

  function sendAuthorized(path: string, request: RemoteRequest): Promise<RemoteResponse> {
    return sendRequest(context, `${destination.address}/api/${path}`, {
      ...request,
      headers: {
        ...request.headers,
        Accept: 'application/json',
        Authorization: `Bearer ${accessToken}`,
      },
    });
  }

  async function callApi(path: string, request: RemoteRequest = {}): Promise<RemoteResponse> {
    let response = await sendAuthorized(path, request);
    if (response.status === 401) {
      ({accessToken} = await refreshCredentials(context, destination.id, accessToken));
      response = await sendAuthorized(path, request);
    }
    if (!response.ok) {
      throw createStatusError(response, readServerMessage(response));
    }
    return response;
  }

  return {
    async listRecords(doctype, filters, schema) {
      const query = new URLSearchParams({
        fields: JSON.stringify(Object.keys(schema.shape)),
        filters: JSON.stringify(filters),
        order_by: 'name asc',
        limit_page_length: '0',
      });
      const response = await callApi(`resource/${encodeURIComponent(doctype)}?${query.toString()}`);
      return parseResponse(response, z.object({data: z.array(schema)})).data;
    },
    async saveRecord(doctype, values, name) {
      const segments = name === undefined ? [doctype] : [doctype, name];
      const response = await callApi(`resource/${segments.map(encodeURIComponent).join('/')}`, {
        method: name === undefined ? 'POST' : 'PUT',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(values),
      });
      return parseResponse(response, z.object({data: savedRecordSchema})).data;
    },
    async attachFile(doctype, name, fileName, {content, mime}) {
      const body = new FormData();
      body.set('doctype', doctype);
      body.set('docname', name);
      body.set('is_private', '1');
      body.set('file', new Blob([new Uint8Array(content)], {type: mime}), fileName);
      await callApi('method/upload_file', {method: 'POST', body});
    },
  };
}
