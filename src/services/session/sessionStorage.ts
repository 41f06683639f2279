import {z} from 'zod';
import type {PlatformAdapters} from '../../platform';
import type {User, Workspace} from '../../types/api';
import {parseJson} from '../../utils/parseJson';

const SERVER_URL_KEY = 'session/serverUrl';
const RECORD_KEY = 'session/record';
const TOKEN_KEY = 'session.token';

const identifiedSchema = z.looseObject({id: z.string()});

const recordSchema = z.object({
  formatVersion: z.literal(1),
  serverUrl: z.string(),
  user: z.custom<User>(value => identifiedSchema.safeParse(value).success),
  workspaces: z
    .array(z.custom<Workspace>(value => identifiedSchema.safeParse(value).success))
    .nullable(),
  activeWorkspaceId: z.string().nullable(),
});

/** What the app needs to start offline. The token is stored separately, in `SecureStorage`. */
export type SessionRecord = Omit<z.infer<typeof recordSchema>, 'formatVersion'>;

export interface SessionStorage {
  readServerUrl(): Promise<string | null>;
  writeServerUrl(serverUrl: string): Promise<void>;
  readRecord(): Promise<SessionRecord | null>;
  writeRecord(record: SessionRecord): Promise<void>;
  /** Rejects while the device is locked. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeSession(): Promise<void>;
}

export function createSessionStorage({
  keyValueStorage,
  secureStorage,
}: Pick<PlatformAdapters, 'keyValueStorage' | 'secureStorage'>): SessionStorage {
  return {
    readServerUrl: () => keyValueStorage.getItem(SERVER_URL_KEY),
    writeServerUrl: serverUrl => keyValueStorage.setItem(SERVER_URL_KEY, serverUrl),
    readRecord: async () => parseJson(await keyValueStorage.getItem(RECORD_KEY), recordSchema),
    writeRecord: record =>
      keyValueStorage.setItem(RECORD_KEY, JSON.stringify({formatVersion: 1, ...record})),
    readToken: () => secureStorage.getSecret(TOKEN_KEY),
    writeToken: token => secureStorage.setSecret(TOKEN_KEY, token),
    async removeSession() {
      // The record goes first: a token without a record is never used.
      await keyValueStorage.removeItem(RECORD_KEY);
      await secureStorage.removeSecret(TOKEN_KEY);
    },
  };
}
