import {z} from 'zod';
import {idSchema} from '../http/schemas.ts';

export const serverEventSchema = z
  .object({
    type: z.enum([
      'connected',
      'heartbeat',
      'access.changed',
      'members.changed',
      'document.changed',
      'document.removed',
      'mailbox.changed',
      'destination.changed',
      'chat.message',
    ]),
    workspaceId: idSchema.optional(),
    documentId: idSchema.optional(),
    mailboxId: idSchema.optional(),
    destinationId: idSchema.optional(),
    messageId: idSchema.optional(),
  })
  .meta({id: 'ServerEvent', description: 'A hint to fetch again. It carries identifiers only.'});

export type ServerEvent = z.infer<typeof serverEventSchema>;
