import {createIntakeToken} from '../../src/intake/tokens.ts';
import {createChatImage} from '../support/chat.ts';
import {attachFile, createDocument} from '../support/documents.ts';
import {createMember, createOwner} from '../support/factories.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {createExampleRequests, JSON_TYPE, MULTIPART_TYPE} from './openApiOperations.ts';

const PROBLEM_TYPE = 'application/problem+json';

/** Creates a workspace with one of each resource, so that a request gets past authorization. */
async function createKnownValues(server, owner, path) {
  const {workspaceId} = owner;
  const binary = await createChatImage();
  const documentId = path.startsWith('/documents')
    ? await createDocument(server, owner)
    : undefined;
  const {id: mailboxId} = await createMailbox(server, workspaceId);
  const createMembershipId = async status =>
    (await createMember(server, workspaceId, {status})).membershipId;
  const createId = {
    documents: () => documentId,
    mailboxes: () => mailboxId,
    memberships: () => createMembershipId('active'),
    invitations: () => createMembershipId('invited'),
  }[path.split('/')[1]];
  const {hostname, port} = new URL(server.url);
  return {
    id: await createId?.(),
    attachmentId: path.includes('{attachmentId}')
      ? (await attachFile(owner, documentId, binary)).body.id
      : undefined,
    workspaceId,
    documentId,
    ids: documentId,
    visibleMailboxId: mailboxId,
    binary,
    code: '123456',
    codeChallenge: 'a'.repeat(43),
    currency: 'GBP',
    baseCurrency: 'GBP',
    provider: 'google',
    filters: '{}',
    previewScope: '{"visibility":"all"}',
    // The address guard refuses the test server's own address, so no connection is opened.
    host: hostname,
    port: Number(port),
    address: server.url,
  };
}

function formatValue(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

/** A list becomes a repeated name. */
function listEntries(values = {}) {
  return Object.entries(Object(values))
    .flatMap(([name, value]) => [value].flat().map(item => [name, item]))
    .filter(([, value]) => value !== undefined);
}

function encodeParameters(values) {
  return new URLSearchParams(
    listEntries(values).map(([name, value]) => [name, formatValue(value)]),
  );
}

async function encodeMultipart(values) {
  const form = new FormData();
  for (const [name, value] of listEntries(values)) {
    const isFile = Buffer.isBuffer(value);
    form.append(
      name,
      isFile ? new File([value], 'scan.jpg', {type: 'image/jpeg'}) : formatValue(value),
    );
  }
  const encoded = new Response(form);
  const contentType = encoded.headers.get('Content-Type');
  return {contentType, bytes: Buffer.from(await encoded.arrayBuffer())};
}

export async function encodeBody({contentType}, body) {
  if (contentType === MULTIPART_TYPE) {
    return encodeMultipart(body);
  }
  const text = contentType === JSON_TYPE ? JSON.stringify(body) : encodeParameters(body);
  return contentType && {contentType, bytes: Buffer.from(String(text ?? ''))};
}

/** Sends requests for `operation` as the owner of a new workspace. */
export async function createOperationClient(server, operation) {
  const owner = await createOwner(server);
  const intakeValues = {workspaceId: owner.workspaceId, creatorId: owner.id, name: 'Test'};
  const token = operation.isIntake
    ? await createIntakeToken(server.database, intakeValues)
    : owner.token;

  /** Returns `accepted`, `refused` for a 4xx that explains itself, or else the response as text. */
  async function getOutcome(request, encodedBody = undefined) {
    const {contentType, bytes} = encodedBody ?? (await encodeBody(operation, request.body)) ?? {};
    const path = operation.path.replace(/{(\w+)}/g, (_, name) =>
      encodeURIComponent(formatValue(request.path?.[name])),
    );
    const headers = new Headers({Authorization: `Bearer ${token}`});
    for (const [name, value] of listEntries(request.header)) {
      // An unchanged idempotency key would turn every later request into a replay.
      headers.append(name, value === '1' ? crypto.randomUUID() : encodeURI(formatValue(value)));
    }
    if (contentType) {
      headers.set('Content-Type', contentType);
    }
    const response = await fetch(`${server.url}${path}?${encodeParameters(request.query)}`, {
      method: operation.method.toUpperCase(),
      headers,
      body: bytes,
      redirect: 'manual',
    });
    const text = await response.text();
    const [responseType] = (response.headers.get('Content-Type') ?? '').split(';');
    const isExplained =
      responseType === PROBLEM_TYPE ? JSON.parse(text).detail : responseType === 'text/html';
    if (response.status < 400) {
      return 'accepted';
    }
    return response.status < 500 && isExplained ? 'refused' : `${response.status} ${text}`;
  }

  const knownValues = await createKnownValues(server, owner, operation.path);
  return {examples: createExampleRequests(operation, knownValues), getOutcome};
}
