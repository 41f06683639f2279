import {isIP} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {ImapFlow, type MessageEnvelopeObject, type MessageStructureObject} from 'imapflow';
import type {AddressGuard} from '../../outbound/addressGuard.ts';
import {MailboxError} from '../mailboxErrors.ts';
import {selectFolderPaths} from './folderSelection.ts';
import {isTemporaryRefusal, toMailboxError} from './imapErrors.ts';

// Two of these timeouts fit into the app's 15 s request timeout during a connection test.
const CONNECT_TIMEOUT_MS = 6_000;
const SOCKET_TIMEOUT_MS = 120_000;
const DOWNLOAD_CHUNK_BYTES = 2 * 1024 * 1024;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const DAY_MS = 86_400_000;

export interface ImapServer {
  host: string;
  port: number;
  /** True for implicit TLS. Otherwise STARTTLS is required, unless the operator lists `host`. */
  useSsl: boolean;
}

export type ImapLogin = {user: string; pass: string} | {user: string; accessToken: string};

export interface ImapOptions {
  addressGuard: AddressGuard;
  connectTimeoutMs?: number;
}

export interface FolderStatus {
  uidValidity: string;
  /** No message in the folder has a higher UID. Null when the server omits UIDNEXT. */
  highestUid: number | null;
}

/** What the server tells about a message without sending its content. */
export interface MessageSummary {
  uid: number;
  receivedAt: Date;
  sizeBytes: number;
  isDraft: boolean;
  isInInbox: boolean;
  /** Only Gmail has labels. */
  hasSentLabel: boolean;
  envelope: MessageEnvelopeObject;
  structure: MessageStructureObject;
}

export interface MessageQuery {
  afterUid: number;
  since: Date;
  before?: Date;
}

/** A read-only IMAP connection. Every method rejects with `MailboxError` when it is lost. */
export interface ImapSession {
  listFolderPaths(): Promise<string[]>;
  /** Resolves to null when the server refuses to open the folder. */
  openFolder(path: string): Promise<FolderStatus | null>;
  /** Returns ascending UIDs. The dates are widened by a day, so filter by `receivedAt`. */
  searchUids(query: MessageQuery): Promise<number[]>;
  /** Returns the summaries, without the messages that the server cannot describe. */
  fetchSummaries(uids: number[]): Promise<MessageSummary[]>;
  /** Returns at most `maxBytes` of decoded content, or null when the part cannot be read. */
  downloadPart(uid: number, partId: string, maxBytes: number): Promise<Buffer | null>;
  close(): void;
}

async function connectClient(
  server: ImapServer,
  login: ImapLogin,
  {addressGuard, connectTimeoutMs = CONNECT_TIMEOUT_MS}: ImapOptions,
): Promise<ImapFlow> {
  const requiresStartTls = !server.useSsl && !addressGuard.isAllowedHost(server.host);
  const client = new ImapFlow({
    host: await addressGuard.resolveAddress(server.host),
    servername: isIP(server.host) ? undefined : server.host,
    port: server.port,
    secure: server.useSsl,
    doSTARTTLS: requiresStartTls ? true : undefined,
    auth: login,
    clientInfo: {name: 'Slipstack'},
    uidOnly: 'auto',
    disableAutoIdle: true,
    connectionTimeout: connectTimeoutMs,
    greetingTimeout: connectTimeoutMs,
    socketTimeout: SOCKET_TIMEOUT_MS,
    maxLiteralSize: MAX_RESPONSE_BYTES,
    maxLineLength: MAX_RESPONSE_BYTES,
    logger: false,
  });
  // A socket error also rejects the pending command, which is where it is handled.
  client.on('error', () => client.close());
  try {
    await client.connect();
  } catch (error) {
    client.close();
    throw error;
  }
  return client;
}

export async function openImapSession(
  server: ImapServer,
  login: ImapLogin,
  options: ImapOptions,
): Promise<ImapSession> {
  const client = await connectClient(server, login, options).catch((error: unknown) => {
    throw toMailboxError(error);
  });

  /** Resolves to null when the server refuses `command` for a reason that a retry won't change. */
  async function runCommand<Result>(command: () => Promise<Result>): Promise<Result | null> {
    try {
      const result = await command();
      // After a disconnect, some ImapFlow methods resolve to an empty result instead of rejecting.
      if (!client.usable) {
        throw new MailboxError('unavailable', 'the connection was closed');
      }
      return result;
    } catch (error) {
      const mailboxError = toMailboxError(error);
      if (!client.usable || mailboxError.code !== 'unavailable' || isTemporaryRefusal(error)) {
        throw mailboxError;
      }
      return null;
    }
  }

  async function requireResult<Result>(command: () => Promise<Result>): Promise<Result & object> {
    const result = await runCommand(command);
    if (!result) {
      throw new MailboxError('unavailable', 'the server refused LIST or SEARCH');
    }
    return result;
  }

  async function fetchSummaries(uids: number[]): Promise<MessageSummary[]> {
    const query = {
      envelope: true,
      bodyStructure: true,
      internalDate: true,
      size: true,
      flags: true,
      labels: true,
    };
    const messages = await runCommand(() => client.fetchAll(uids, query, {uid: true}));
    if (!messages) {
      // One damaged message can fail the whole command, so isolate it by bisection.
      const middle = Math.floor(uids.length / 2);
      return middle === 0
        ? []
        : [
            ...(await fetchSummaries(uids.slice(0, middle))),
            ...(await fetchSummaries(uids.slice(middle))),
          ];
    }
    return messages.flatMap(({uid, envelope, bodyStructure, internalDate, size, flags, labels}) =>
      envelope && bodyStructure && internalDate
        ? {
            uid,
            envelope,
            structure: bodyStructure,
            receivedAt: new Date(internalDate),
            sizeBytes: size ?? 0,
            isDraft: Boolean(flags?.has('\\Draft') || labels?.has('\\Draft')),
            hasSentLabel: Boolean(labels?.has('\\Sent')),
            isInInbox:
              labels?.has('\\Inbox') ?? (client.mailbox && client.mailbox.path === 'INBOX'),
          }
        : [],
    );
  }

  return {
    async listFolderPaths(): Promise<string[]> {
      const isGmail = client.capabilities.has('X-GM-EXT-1');
      return selectFolderPaths(await requireResult(() => client.list()), isGmail);
    },

    async openFolder(path: string): Promise<FolderStatus | null> {
      const opened = await runCommand(() => client.mailboxOpen(path, {readOnly: true}));
      return (
        opened && {
          uidValidity: String(opened.uidValidity),
          highestUid: opened.uidNext ? opened.uidNext - 1 : null,
        }
      );
    },

    async searchUids({afterUid, since, before}: MessageQuery): Promise<number[]> {
      const criteria = {
        uid: `${afterUid + 1}:*`,
        since: new Date(since.getTime() - DAY_MS),
        ...(before && {before: new Date(before.getTime() + DAY_MS)}),
      };
      const uids = await requireResult(() => client.search(criteria, {uid: true}));
      // `n:*` includes the last message even when its UID is below n.
      return uids.filter(uid => uid > afterUid).sort((left, right) => left - right);
    },

    fetchSummaries,

    downloadPart(uid: number, partId: string, maxBytes: number): Promise<Buffer | null> {
      return runCommand(async () => {
        const downloadOptions = {uid: true, maxBytes, chunkSize: DOWNLOAD_CHUNK_BYTES};
        const {content} = await client.download(uid, partId, downloadOptions);
        return content ? buffer(content) : null;
      });
    },

    close: () => client.close(),
  };
}
