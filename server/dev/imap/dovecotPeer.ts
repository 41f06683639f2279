import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {chmod, mkdir, mkdtemp, readdir, rm, utimes, writeFile} from 'node:fs/promises';
import {connect, createServer, type AddressInfo} from 'node:net';
import {tmpdir, userInfo} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {PEER_FOLDER_PATHS, type ImapPeer, type PeerMessage} from './imapPeer.ts';

const DOVECOT_PATH = '/usr/sbin/dovecot';
const HOST = '127.0.0.1';

/** The configuration below uses the syntax of Dovecot 2.3, which 2.4 does not read. */
export function isDovecotInstalled(): boolean {
  return (
    existsSync(DOVECOT_PATH) &&
    execFileSync(DOVECOT_PATH, ['--version']).toString().startsWith('2.3')
  );
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(port: number): Promise<void> {
  for (let attempt = 0; attempt < 400; attempt += 1) {
    const socket = connect(port, HOST);
    try {
      await once(socket, 'data');
      return;
    } catch {
      await sleep(25);
    } finally {
      socket.destroy();
    }
  }
  throw new Error(`Dovecot did not listen on port ${port}`);
}

function buildConfiguration(directory: string, port: number, systemUser: string): string {
  const group = execFileSync('id', ['-gn', systemUser]).toString().trim();
  return `
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = ${directory}/dovecot.log
protocols = imap
listen = ${HOST}
ssl = no
disable_plaintext_auth = no
auth_failure_delay = 0
default_login_user = ${systemUser}
default_internal_user = ${systemUser}
default_internal_group = ${group}
first_valid_uid = 1
mail_fsync = never
mail_location = maildir:${directory}/mail
passdb {
  driver = passwd-file
  args = ${directory}/passwords
}
userdb {
  driver = static
  args = uid=${systemUser} gid=${group} home=${directory}
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
# Reused processes make a login much quicker.
service imap {
  service_count = 0
}
service imap-login {
  service_count = 0
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
`;
}

/** Runs the installed Dovecot from a temporary directory, with the interface of the Node peer. */
export async function startDovecotPeer(account: {
  user: string;
  password: string;
}): Promise<ImapPeer> {
  const directory = await mkdtemp(join(tmpdir(), 'slipstack-dovecot-'));
  const port = await findFreePort();
  const inboxDirectory = join(directory, 'mail');
  const getFolderDirectory = (path: string): string =>
    path === 'INBOX' ? inboxDirectory : join(inboxDirectory, `.${path}`);
  for (const path of PEER_FOLDER_PATHS) {
    for (const name of ['cur', 'new', 'tmp']) {
      await mkdir(join(getFolderDirectory(path), name), {recursive: true});
    }
  }
  // Dovecot refuses to read mail as root.
  const isRoot = userInfo().uid === 0;
  const configurationPath = join(directory, 'dovecot.conf');
  await writeFile(
    configurationPath,
    buildConfiguration(directory, port, isRoot ? 'nobody' : userInfo().username),
  );
  await writeFile(join(directory, 'passwords'), `${account.user}:{PLAIN}${account.password}\n`);
  if (isRoot) {
    await chmod(directory, 0o755);
    execFileSync('chown', ['-R', 'nobody', inboxDirectory]);
  }
  const dovecot = spawn(DOVECOT_PATH, ['-F', '-c', configurationPath], {stdio: 'ignore'});
  await waitUntilListening(port);
  let messageCount = 0;

  return {
    host: HOST,
    port,

    async appendMessages(messages: PeerMessage[]): Promise<void> {
      for (const {content, receivedAt, folderPath = 'INBOX'} of messages) {
        messageCount += 1;
        const path = join(getFolderDirectory(folderPath), 'new', `${1e9 + messageCount}.peer`);
        await writeFile(path, content);
        await utimes(path, receivedAt, receivedAt);
      }
    },

    async deleteMessages(): Promise<void> {
      const paths = await readdir(inboxDirectory, {recursive: true});
      for (const path of paths.filter(name => name.includes('.peer'))) {
        await rm(join(inboxDirectory, path), {force: true});
      }
    },

    async changeUidValidity(): Promise<void> {
      const names = await readdir(inboxDirectory);
      for (const name of names.filter(fileName => /^dovecot(-uidlist|\.)/.test(fileName))) {
        await rm(join(inboxDirectory, name));
      }
    },

    async close(): Promise<void> {
      // Dovecot exits a second after the signal, and does not need its directory for that.
      dovecot.kill();
      await rm(directory, {recursive: true, force: true, maxRetries: 5});
    },
  };
}
