import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';
import {parseConfig, type Environment} from '../src/config.ts';
import {createDependencies} from '../src/createDependencies.ts';
import {getSqlState} from '../src/db/errors.ts';
import {migrateDatabase} from '../src/db/migrations.ts';
import {startServer, type RunningServer} from '../src/startServer.ts';
import {createNamedDatabase, getDevelopmentDatabaseUrl} from './databases.ts';
import {startDestinationPeers} from './destinations/startDestinationPeers.ts';
import {createCorsMiddleware, createMailboxRouter} from './middleware.ts';
import {SUPPORT_LOGIN_EMAIL} from './seed/logins.ts';
import {SEED_LEVELS, seedDatabase} from './seed/seedDatabase.ts';
import {startSmtpPeer, type ReceivedMail} from './smtpPeer.ts';
import {startMailboxPeers} from './startMailboxPeers.ts';

const DEFAULT_PORT = '4000';
const UNKNOWN_DATABASE_SQL_STATE = '3D000';

const DEVELOPMENT_DEFAULTS: Environment = {
  MAIL_FROM: 'Slipstack <no-reply@example.com>',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
  // Constant, so that stored credentials can be decrypted after a restart.
  ENCRYPTION_KEY: createHash('sha256').update('slipstack development key').digest('base64'),
  LOG_LEVEL: 'warn',
  SIGN_IN_LIMIT_PER_ADDRESS: '10000',
  SIGN_IN_LIMIT_PER_IP: '10000',
};

/** The public URL contains the port, so it must be known before the server starts. */
async function findFreePort(): Promise<string> {
  const probeServer = createServer().listen(0);
  await once(probeServer, 'listening');
  const {port} = probeServer.address() as AddressInfo;
  await once(probeServer.close(), 'close');
  return String(port);
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (getSqlState(error) !== UNKNOWN_DATABASE_SQL_STATE) {
      throw error;
    }
    await createNamedDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await migrateDatabase(databaseUrl);
  }
}

function logMail({to, subject, code}: ReceivedMail): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

/** Starts the server with its local peers. Variables in `process.env` override the defaults. */
export async function startDevServer(): Promise<RunningServer> {
  const seedLevel = z.enum(SEED_LEVELS).default('full').parse(process.env.SEED);
  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const port = process.env.PORT === '0' ? await findFreePort() : process.env.PORT || DEFAULT_PORT;
  const smtpPeer = await startSmtpPeer(logMail);
  const config = parseConfig({
    ...DEVELOPMENT_DEFAULTS,
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: smtpPeer.url,
    SUPPORT_EMAILS: SUPPORT_LOGIN_EMAIL,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
  });
  const mailboxPeers = await startMailboxPeers(config);
  const destinationPeers = await startDestinationPeers();
  const server = await startServer(createDependencies(mailboxPeers.config), {
    middleware: [
      createCorsMiddleware(),
      createMailboxRouter(smtpPeer),
      mailboxPeers.middleware,
      destinationPeers.middleware,
    ],
  });
  await seedDatabase(server.context, seedLevel, destinationPeers.webdavUrl);

  return {
    ...server,
    async stop() {
      await server.stop();
      await smtpPeer.close();
      await mailboxPeers.close();
      await destinationPeers.close();
    },
  };
}
