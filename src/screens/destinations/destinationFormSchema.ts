import {z} from 'zod';
import {
  MAX_DIRECTORY_LENGTH,
  normalizeDirectory,
  normalizeServerUrl,
} from '../../../server/src/domain/destinationAddress';
import type {DestinationKind} from '../../services/destinations/createDestinationService';
import {emailSchema} from '../../utils/emailSchema';
import {DESTINATION_KINDS, isOnWebdav} from './destinationKinds';

export type DestinationFormValues = Record<
  'address' | 'directory' | 'username' | 'password',
  string
>;

const directorySchema = z
  .string()
  .max(MAX_DIRECTORY_LENGTH, 'Enter a shorter folder name.')
  .refine(
    text => normalizeDirectory(text) !== null,
    'Enter a folder such as Books/Receipts, without < > : " | ? or *.',
  );

/** For ERPNext, `username` and `password` hold the OAuth client when `needsClient` is true. */
export function createDestinationFormSchema(
  kind: DestinationKind,
  needsClient: boolean,
): z.ZodType<DestinationFormValues, DestinationFormValues> {
  const minLength = isOnWebdav(kind) || needsClient ? 1 : 0;
  const urlSchema = z
    .string()
    .refine(
      text => normalizeServerUrl(text) !== null,
      `Enter an address such as ${DESTINATION_KINDS[kind].addressPlaceholder}.`,
    );
  return z.object({
    address: kind === 'bills_inbox' ? emailSchema : urlSchema,
    directory: directorySchema,
    username: z
      .string()
      .trim()
      .min(minLength, needsClient ? 'Enter the client ID.' : 'Enter your username.'),
    password: z
      .string()
      .min(minLength, needsClient ? 'Enter the client secret.' : 'Enter your password.'),
  });
}
