import type {ServerContext} from '../context.ts';
import {DecryptionError} from '../credentials/credentialCipher.ts';
import {DestinationError} from './destinationErrors.ts';
import type {DestinationRow} from './tables.ts';

/** The columns that identify a destination. */
export type DestinationTarget = Pick<
  DestinationRow,
  'workspaceId' | 'kind' | 'address' | 'username' | 'directory'
>;

/** The columns with which the credentials can be decrypted and used. */
export type StoredConnection = Pick<
  DestinationRow,
  'workspaceId' | 'kind' | 'address' | 'encryptedCredentials'
>;

function getCipherContext({workspaceId, address}: DestinationTarget | StoredConnection): string {
  return `destination:${workspaceId}:${address}`;
}

export function encryptCredentials(
  {credentialCipher}: ServerContext,
  target: DestinationTarget,
  credentials: object,
): string {
  return credentialCipher.encryptJson(credentials, getCipherContext(target));
}

export function decryptCredentials<Credentials>(
  {credentialCipher}: ServerContext,
  destination: StoredConnection,
): Credentials {
  if (destination.encryptedCredentials === null) {
    throw new DestinationError('authentication_failed', 'no credentials are stored');
  }
  try {
    return credentialCipher.decryptJson(
      destination.encryptedCredentials,
      getCipherContext(destination),
    );
  } catch (error) {
    throw error instanceof DecryptionError
      ? new DestinationError('authentication_failed', 'ENCRYPTION_KEY has changed')
      : error;
  }
}
