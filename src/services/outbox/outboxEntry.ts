import {z} from 'zod';

export const outboxRecordSchema = z.object({
  formatVersion: z.literal(1),
  /** A UUID, also the idempotency key of the entry's request. */
  id: z.string(),
  accountKey: z.string(),
  /** Orders the entries independently of the device clock. */
  sequenceNumber: z.number(),
  createdAtMs: z.number(),
  payload: z.unknown(),
  file: z
    .object({path: z.string(), name: z.string(), mimeType: z.string(), sizeBytes: z.number()})
    .nullable(),
  /** Set once the server has refused the entry. It is then sent only by `retryEntry`. */
  rejection: z
    .object({code: z.string(), errors: z.array(z.object({field: z.string(), code: z.string()}))})
    .nullable(),
});

type OutboxRecord = z.infer<typeof outboxRecordSchema>;

export type OutboxFile = NonNullable<OutboxRecord['file']>;
export type OutboxRejection = NonNullable<OutboxRecord['rejection']>;

export interface OutboxEntry<Payload> extends OutboxRecord {
  payload: Payload;
}
