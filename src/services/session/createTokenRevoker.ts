import {z} from 'zod';
import type {SecureStorage} from '../../platform/SecureStorage';
import {parseJson} from '../../utils/parseJson';
import {isTransientError} from '../api/ApiError';
import type {AuthApi} from '../api/authApi';

const STORAGE_KEY = 'session.pendingRevocations';

const recordSchema = z.object({
  formatVersion: z.literal(1),
  sessions: z.array(z.object({serverUrl: z.string(), token: z.string()})),
});

type PendingRevocation = z.infer<typeof recordSchema>['sessions'][number];

/** Revokes signed-out tokens on their servers, later if the device is offline at sign-out. */
export interface TokenRevoker {
  addToken(revocation: PendingRevocation): Promise<void>;
  revokePendingTokens(): Promise<void>;
}

export function createTokenRevoker(secureStorage: SecureStorage, authApi: AuthApi): TokenRevoker {
  async function readPending(): Promise<PendingRevocation[]> {
    return parseJson(await secureStorage.getSecret(STORAGE_KEY), recordSchema)?.sessions ?? [];
  }

  function writePending(sessions: PendingRevocation[]): Promise<void> {
    return sessions.length === 0
      ? secureStorage.removeSecret(STORAGE_KEY)
      : secureStorage.setSecret(STORAGE_KEY, JSON.stringify({formatVersion: 1, sessions}));
  }

  return {
    addToken: async revocation => writePending([...(await readPending()), revocation]),
    async revokePendingTokens() {
      for (const {serverUrl, token} of await readPending()) {
        const isSettled = await authApi.revokeSession(serverUrl, token).then(
          () => true,
          error => !isTransientError(error),
        );
        if (isSettled) {
          await writePending((await readPending()).filter(pending => pending.token !== token));
        }
      }
    },
  };
}
