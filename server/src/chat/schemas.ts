import {z} from 'zod';
import {MAX_CHAT_MESSAGE_LENGTH} from '../domain/limits.ts';
import {idSchema, timestampSchema} from '../http/schemas.ts';

export const sequenceNumberSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(2 ** 31 - 1);

/** Forms encode a line break as CRLF, which must not count as two characters. */
export const messageTextSchema = z
  .string()
  .overwrite(text => text.replace(/\r\n?/g, '\n'))
  .trim()
  .max(MAX_CHAT_MESSAGE_LENGTH);

export const chatMessageSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    userId: idSchema,
    sequenceNumber: z.int().meta({description: 'Counts the messages of a thread from 1.'}),
    idempotencyKey: z.string(),
    fromSupport: z.boolean(),
    text: z.string(),
    imageKey: z.string().nullable(),
    imageSize: z.object({width: z.int(), height: z.int()}).nullable(),
    sentAt: timestampSchema,
  })
  .meta({id: 'ChatMessage'});

export const chatPageSchema = z
  .object({
    items: z.array(chatMessageSchema).meta({description: 'Newest first.'}),
    nextCursor: z.string().nullable(),
    hasSupportStaff: z.boolean().meta({description: 'False when nobody is configured to reply.'}),
  })
  .meta({id: 'ChatPage'});

export const unreadChatSchema = z
  .object({workspaceId: idSchema, unreadCount: z.int(), latestReply: chatMessageSchema})
  .meta({id: 'UnreadChat'});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type UnreadChat = z.infer<typeof unreadChatSchema>;
