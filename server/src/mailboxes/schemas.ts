import {isIP} from 'node:net';
import {domainToASCII} from 'node:url';
import {z} from 'zod';
import {codeChallengeSchema} from '../consent/schemas.ts';
import {isDateString, MAX_UTC_OFFSET_MINUTES} from '../domain/calendarDate.ts';
import {idSchema, timestampSchema} from '../http/schemas.ts';
import {MAILBOX_ERROR_CODES} from './mailboxErrors.ts';
import {
  BACKFILL_STATES,
  MAILBOX_PROVIDERS,
  MAILBOX_STATES,
  SKIP_REASONS,
  WEBMAIL_PROVIDERS,
} from './tables.ts';

const dateSchema = z.string().refine(isDateString, 'Must be a date, YYYY-MM-DD');
const providerSchema = z.enum(MAILBOX_PROVIDERS).meta({id: 'MailboxProvider'});
const singleLineSchema = z.string().regex(/^\P{Control}*$/u, 'Must not contain control characters');

export const mailboxSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    provider: providerSchema,
    address: z.string(),
    state: z.enum(MAILBOX_STATES),
    isArchived: z
      .boolean()
      .meta({description: 'Listed only because documents and scopes refer to it.'}),
    errorCode: z.enum(MAILBOX_ERROR_CODES).meta({id: 'MailboxErrorCode'}).nullable(),
    retryAt: timestampSchema.nullable().meta({description: 'Set while a retry is scheduled.'}),
    lastFetchAt: timestampSchema.nullable(),
    isFetchPending: z.boolean(),
    imapAccount: z
      .object({host: z.string(), port: z.int(), useSsl: z.boolean(), user: z.string()})
      .nullable(),
    backfill: z.object({
      from: dateSchema.nullable(),
      to: dateSchema.nullable(),
      state: z.enum(BACKFILL_STATES),
      found: z.int(),
      scannedCount: z.int(),
      totalCount: z.int().nullable().meta({description: 'Null until the messages are counted.'}),
    }),
  })
  .meta({id: 'Mailbox'});

export const mailboxListSchema = z
  .object({
    items: z.array(mailboxSchema),
    providers: z.array(providerSchema).meta({description: 'The providers that can be connected.'}),
  })
  .meta({id: 'MailboxList'});

export const mailboxDetailSchema = z
  .object({
    ...mailboxSchema.shape,
    documentCount: z.int(),
    skippedInvoiceCount: z.int(),
    skippedInvoices: z.array(
      z
        .object({
          id: z.string(),
          sender: z.string(),
          subject: z.string(),
          fileName: z.string(),
          reason: z.enum(SKIP_REASONS),
          receivedAt: timestampSchema,
        })
        .meta({id: 'SkippedInvoice'}),
    ),
  })
  .meta({id: 'MailboxDetail'});

export const connectImapSchema = z.object({
  workspaceId: idSchema,
  host: z
    .string()
    .trim()
    .max(253)
    .overwrite(host => (isIP(host) ? host : domainToASCII(host)))
    .regex(/^[\w.:-]+$/, 'Must be a host name or an IP address'),
  port: z.int().min(1).max(65_535),
  useSsl: z.boolean(),
  user: singleLineSchema.trim().min(1).max(254),
  password: singleLineSchema.min(1).max(1024),
});

export const startMailboxConsentSchema = z.object({
  workspaceId: idSchema,
  provider: z.enum(WEBMAIL_PROVIDERS),
  codeChallenge: codeChallengeSchema,
  loginHint: singleLineSchema.max(254).optional(),
});

export const backfillSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  utcOffsetMinutes: z
    .int()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES)
    .default(0)
    .meta({description: "The user's time zone, in which both dates are whole days."}),
});

export type Mailbox = z.infer<typeof mailboxSchema>;
export type MailboxDetail = z.infer<typeof mailboxDetailSchema>;
