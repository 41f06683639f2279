import type {Config} from './config.ts';
import type {Database} from './db/database.ts';
import type {NotificationListener} from './db/notifications.ts';
import type {SerialQueue} from './db/serialQueue.ts';
import type {Extractor} from './extraction/types.ts';
import type {JobQueue} from './jobs/jobQueue.ts';
import type {Logger} from './logger.ts';
import type {Mailer} from './mail/mailer.ts';
import type {MediaStorage} from './media/mediaStorage.ts';
import type {OutboundClients} from './outbound/createOutboundClients.ts';

/** What an entry point passes to `startServer`. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  extractor: Extractor;
}

/** What route handlers and job handlers receive. */
export interface ServerContext extends ServerDependencies, OutboundClients {
  database: Database;
  documentWriteQueue: SerialQueue;
  jobQueue: JobQueue;
  notificationListener: NotificationListener;
}
