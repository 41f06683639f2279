import {z} from 'zod';
import {codeChallengeSchema} from '../consent/schemas.ts';
import {
  MAX_DIRECTORY_LENGTH,
  normalizeDirectory,
  normalizeServerUrl,
} from '../domain/destinationAddress.ts';
import {emailSchema, idSchema, timestampSchema} from '../http/schemas.ts';
import {DESTINATION_ERROR_CODES} from './destinationErrors.ts';
import {DESTINATION_KINDS, DESTINATION_STATES, SYNC_STATES} from './tables.ts';

const errorCodeSchema = z.enum(DESTINATION_ERROR_CODES).meta({id: 'DestinationErrorCode'});
const recordNameSchema = z.string().min(1).max(140);
const secretSchema = z.string().min(1).max(1024);

const addressSchema = z
  .string()
  .max(500)
  .transform(normalizeServerUrl)
  .pipe(z.string('Must be an http or https URL without credentials'));

const directorySchema = z
  .string()
  .max(MAX_DIRECTORY_LENGTH)
  .transform(normalizeDirectory)
  .pipe(z.string('Must be a relative path without dot segments or reserved characters'));

const accountsSchema = z
  .object({
    company: recordNameSchema,
    expenseAccount: recordNameSchema,
    taxAccount: recordNameSchema,
  })
  .meta({id: 'ErpnextAccounts'});

const sendTargetShape = {
  id: idSchema,
  kind: z.enum(DESTINATION_KINDS).meta({id: 'DestinationKind'}),
  host: z.string(),
  isDefault: z.boolean(),
};

const sendTargetSchema = z
  .object(sendTargetShape)
  .meta({id: 'SendTarget', description: 'What every member may know about a destination.'});

export const sendTargetListSchema = z.object({items: z.array(sendTargetSchema)});

export const destinationSchema = z
  .object({
    ...sendTargetShape,
    workspaceId: idSchema,
    address: z.string(),
    username: z.string(),
    directory: z.string(),
    accounts: accountsSchema.nullable(),
    state: z.enum(DESTINATION_STATES),
    errorCode: errorCodeSchema.nullable(),
    retryAt: timestampSchema.nullable(),
    autoSend: z.boolean(),
    sentCount: z.int(),
    pendingCount: z.int(),
    failedCount: z.int(),
    lastSentAt: timestampSchema.nullable(),
  })
  .meta({id: 'Destination', description: "The figures cover the caller's visible documents."});

export const destinationListSchema = z
  .object({
    items: z.array(destinationSchema),
    erpnextRedirectUri: z.string(),
    senderAddress: z.string().meta({description: 'The From header of mail to a bills inbox.'}),
  })
  .meta({id: 'DestinationList'});

export const connectDestinationSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('bills_inbox'), workspaceId: idSchema, address: emailSchema}),
  z.object({
    kind: z.enum(['webdav', 'webdav_ledger']),
    workspaceId: idSchema,
    address: addressSchema,
    directory: directorySchema,
    username: z.string().trim().min(1).max(254),
    password: secretSchema,
  }),
]);

const consentShape = {
  workspaceId: idSchema,
  address: addressSchema,
  codeChallenge: codeChallengeSchema,
};

export const startErpnextConsentSchema = z.object({
  ...consentShape,
  client: z
    .object({clientId: secretSchema, clientSecret: secretSchema})
    .optional()
    .meta({description: 'For a site that does not register OAuth clients itself.'}),
});

export const startNextcloudConsentSchema = z.object({
  ...consentShape,
  kind: z.enum(['nextcloud', 'nextcloud_ledger']),
  directory: directorySchema,
});

export const pollResultSchema = z.object({destination: destinationSchema.nullable()});

export const destinationPatchSchema = z
  .object({isDefault: z.boolean(), autoSend: z.boolean(), accounts: accountsSchema})
  .partial()
  .meta({id: 'DestinationPatch'});

const companyChoiceSchema = z
  .object({
    name: z.string(),
    currency: z.string(),
    expenseAccounts: z.array(z.string()),
    taxAccounts: z.array(z.string()),
  })
  .meta({id: 'CompanyChoice'});

export const companyChoiceListSchema = z.object({items: z.array(companyChoiceSchema)});

export const syncRecordSchema = z
  .object({
    id: idSchema,
    documentId: idSchema,
    destinationId: idSchema,
    destination: sendTargetSchema,
    state: z.enum(SYNC_STATES),
    externalId: z.string().nullable(),
    error: errorCodeSchema.nullable(),
    remoteMessage: z.string().nullable().meta({description: "The destination's own error text."}),
    at: timestampSchema,
    sentAt: timestampSchema.nullable(),
    isChangedSinceSent: z.boolean(),
    nextAction: z
      .enum(['retry', 'reconnect', 'update', 'send_copy'])
      .nullable()
      .meta({description: '`send_copy` needs `allowDuplicate`.'}),
  })
  .meta({id: 'SyncRecord'});

export const destinationIdShape = {
  destinationId: idSchema.optional().meta({description: "Defaults to the workspace's default."}),
};

export const sendDocumentSchema = z
  .object({
    ...destinationIdShape,
    allowDuplicate: z
      .boolean()
      .optional()
      .meta({description: 'Sends a new copy when the earlier one cannot be updated or verified.'}),
  })
  .optional();

export type Destination = z.infer<typeof destinationSchema>;
export type DestinationPatch = z.infer<typeof destinationPatchSchema>;
export type SendTarget = z.infer<typeof sendTargetSchema>;
export type CompanyChoice = z.infer<typeof companyChoiceSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
