import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import createHoodiecrowServer, {type HoodiecrowServer} from 'hoodiecrow-imap';

export const PEER_FOLDER_PATHS = ['INBOX', 'Archive', 'Sent', 'Trash'] as const;

export interface PeerMessage {
  content: Buffer;
  receivedAt: Date;
  folderPath?: (typeof PEER_FOLDER_PATHS)[number];
}

/** An IMAP server on the loopback interface, with one account and no TLS. */
export interface ImapPeer {
  host: string;
  port: number;
  appendMessages(messages: PeerMessage[]): Promise<void>;
  deleteMessages(): Promise<void>;
  /** Gives INBOX a new UIDVALIDITY and renumbers its messages, as a restore from backup does. */
  changeUidValidity(): Promise<void>;
  close(): Promise<void>;
}

export interface ImapPeerOptions {
  port?: number;
  account?: {user: string; password: string};
  /** Fills the mailbox on the first connection, which keeps the start quick. */
  createMessages?: () => Promise<PeerMessage[]>;
  /** Enables XOAUTH2. */
  verifyAccessToken?: (user: string, accessToken: string) => Promise<boolean>;
}

function enableXoauth2(
  server: HoodiecrowServer,
  verifyAccessToken: NonNullable<ImapPeerOptions['verifyAccessToken']>,
): void {
  server.registerCapability('AUTH=XOAUTH2');
  server.setCommandHandler('AUTHENTICATE XOAUTH2', async (connection, command, _data, done) => {
    const response = Buffer.from(command.attributes[0]?.value ?? '', 'base64').toString();
    const [userField = '', tokenField = ''] = response.split('\x01');
    const {socket} = connection;
    if (
      await verifyAccessToken(
        userField.replace('user=', ''),
        tokenField.replace('auth=Bearer ', ''),
      )
    ) {
      connection.state = 'Authenticated';
      socket.write(`${command.tag} OK Authenticated\r\n`);
    } else {
      socket.write(`${command.tag} NO [AUTHENTICATIONFAILED] Invalid credentials\r\n`);
    }
    done();
  });
}

export async function startImapPeer(options: ImapPeerOptions): Promise<ImapPeer> {
  const {account, verifyAccessToken} = options;
  const server = createHoodiecrowServer({
    plugins: ['SASL-IR', 'NAMESPACE', 'SPECIAL-USE', 'LITERALPLUS'],
    users: account ? {[account.user]: {password: account.password}} : {},
    storage: {
      INBOX: {},
      '': {
        separator: '/',
        folders: {Archive: {}, Sent: {'special-use': '\\Sent'}, Trash: {'special-use': '\\Trash'}},
      },
    },
  });
  if (verifyAccessToken) {
    enableXoauth2(server, verifyAccessToken);
  }
  const sockets = new Set<Socket>();
  let initialization: Promise<void> | undefined;

  async function appendMessages(messages: PeerMessage[]): Promise<void> {
    for (const {content, receivedAt, folderPath = 'INBOX'} of messages) {
      server.appendMessage(folderPath, [], receivedAt, content.toString('binary'));
    }
  }

  const listener = createServer({noDelay: true}, async socket => {
    sockets.add(socket.on('error', () => socket.destroy()));
    initialization ??= options.createMessages?.().then(appendMessages);
    await initialization;
    server.createClient(socket);
  });
  await once(listener.listen(options.port ?? 0, '127.0.0.1'), 'listening');

  return {
    host: '127.0.0.1',
    port: (listener.address() as AddressInfo).port,
    appendMessages,

    async deleteMessages(): Promise<void> {
      PEER_FOLDER_PATHS.forEach(path => server.getMailbox(path).messages.splice(0));
    },

    async changeUidValidity(): Promise<void> {
      const inbox = server.getMailbox('INBOX');
      inbox.uidvalidity += 1;
      inbox.messages.reverse().forEach((message, index) => (message.uid = index + 1));
      inbox.uidnext = inbox.messages.length + 1;
    },

    async close(): Promise<void> {
      sockets.forEach(socket => socket.destroy());
      await once(listener.close(), 'close');
    },
  };
}
