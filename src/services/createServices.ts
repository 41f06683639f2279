import type {PlatformAdapters} from '../platform';
import type {BackgroundTask} from '../platform/BackgroundTasks';
import {logError} from '../utils/logError';
import {type AccountService, createAccountService} from './account/createAccountService';
import {createProviderSignInApi, type ProviderSignInApi} from './api/providerSignInApi';
import {type Chat, createChat} from './chat/createChat';
import {type ConsentService, createConsentService} from './consent/createConsentService';
import {createDocumentCache, type DocumentCache} from './cache/createDocumentCache';
import {type CoreServices, createCoreServices, type ServiceOptions} from './createCoreServices';
import {
  createDestinationService,
  type DestinationService,
} from './destinations/createDestinationService';
import {createEdits, type Edits} from './edits/createEdits';
import {createMailboxService, type MailboxService} from './mailboxes/createMailboxService';
import {
  createNotificationCenter,
  type NotificationCenter,
} from './notifications/createNotificationCenter';
import {notifyReplies} from './notifications/notifyReplies';
import {notifyUploads} from './notifications/notifyUploads';
import type {Outbox} from './outbox/createOutbox';
import {
  createTableColumnsPreference,
  type TableColumnsPreference,
} from './preferences/tableColumns';
import {createScanner, type Scanner} from './scanner/createScanner';
import {createTeamService, type TeamService} from './team/createTeamService';
import {createShareInbox, type ShareInbox} from './uploads/createShareInbox';
import {createUploadQueue, type UploadQueue} from './uploads/createUploadQueue';

export interface Services extends CoreServices {
  uploadQueue: UploadQueue;
  shareInbox: ShareInbox;
  scanner: Scanner;
  documentCache: DocumentCache;
  edits: Edits;
  /** Every outbox, for the count of unsent changes. */
  outboxes: Outbox<unknown>[];
  tableColumns: TableColumnsPreference;
  consent: ConsentService;
  providerSignInApi: ProviderSignInApi;
  mailboxes: MailboxService;
  destinations: DestinationService;
  team: TeamService;
  chat: Chat;
  notificationCenter: NotificationCenter;
  accountService: AccountService;
  /** Runs every feature's background work. Does nothing while signed out or locked. */
  runBackgroundTask: BackgroundTask;
}

/** Builds the services of one JavaScript runtime and starts restoring the stored session. */
export function createServices(platform: PlatformAdapters, options: ServiceOptions = {}): Services {
  const core = createCoreServices(platform, options);
  const uploadQueue = createUploadQueue(core);
  const scanner = createScanner(core, uploadQueue);
  const consent = createConsentService(platform);
  const shareInbox = createShareInbox(platform, uploadQueue);
  const documentCache = createDocumentCache(core, uploadQueue);
  const team = createTeamService(core);
  const edits = createEdits(core, documentCache);
  const chat = createChat(core);
  const notificationCenter = createNotificationCenter(core);
  const announceUploadOutcomes = notifyUploads(core, uploadQueue, notificationCenter);
  notifyReplies(core, chat.unreadChats, notificationCenter);

  const outboxes: Outbox<unknown>[] = [edits.editOutbox, edits.attachmentOutbox, chat.outbox];
  const backgroundTasks: BackgroundTask[] = [
    uploadQueue.drainQueue,
    chat.unreadChats.refreshUnreadChats,
    ...outboxes.map(outbox => outbox.drainOutbox),
  ];

  async function runBackgroundTask(signal: AbortSignal): Promise<void> {
    await core.session.restoreSession();
    if (core.session.getState().status === 'signedIn') {
      // A reachability check that a suspension interrupted has left the device marked as offline.
      await platform.network.refreshState();
      await Promise.all(
        backgroundTasks.map(task =>
          task(signal).catch(error => logError('Background task', error)),
        ),
      );
      // Also waits for the notifications that the tasks have started.
      await announceUploadOutcomes();
    }
  }

  core.session.restoreSession();
  return {
    ...core,
    uploadQueue,
    shareInbox,
    scanner,
    documentCache,
    edits,
    outboxes,
    tableColumns: createTableColumnsPreference(platform.keyValueStorage),
    consent,
    providerSignInApi: createProviderSignInApi(core.api),
    mailboxes: createMailboxService(core, consent),
    destinations: createDestinationService(core, consent),
    team,
    chat,
    notificationCenter,
    accountService: createAccountService(core, {uploadQueue, scanner, outboxes}),
    runBackgroundTask,
  };
}
