import {z} from 'zod';
import {EXTRACTED_FIELD_NAMES} from '../../../server/src/domain/documentFields';
import {
  DOCUMENT_OVERRIDES,
  DOCUMENT_STATUSES,
  NOTICE_KINDS,
} from '../../../server/src/domain/documentState';
import type {DocumentChanges} from '../../../server/src/domain/fieldValues';
import type {OutboxEntry} from '../outbox/outboxEntry';

const fieldNamesSchema = z.array(z.enum(EXTRACTED_FIELD_NAMES));

/** The server validates the values, so a stored edit stays readable whatever they are. */
export const changesSchema = z.custom<DocumentChanges>(
  value => typeof value === 'object' && value !== null,
);

const documentReferenceSchema = z.object({workspaceId: z.string(), documentId: z.string()});

const editContentSchema = z.object({
  changes: changesSchema,
  confirmedFields: fieldNamesSchema,
  overrides: z.array(z.enum(DOCUMENT_OVERRIDES)),
  dismissedNotices: z.array(z.enum(NOTICE_KINDS)),
});

export const editPayloadSchema = z.object({
  ...documentReferenceSchema.shape,
  ...editContentSchema.shape,
  /** The result on the device. A list row lacks the data to compute it. */
  expectedResult: z.object({status: z.enum(DOCUMENT_STATUSES), flaggedFields: fieldNamesSchema}),
});

export const attachmentPayloadSchema = z.object({
  ...documentReferenceSchema.shape,
  /** Null for an entry that adds its file. */
  removedAttachmentId: z.string().nullable(),
});

export type DocumentReference = z.infer<typeof documentReferenceSchema>;
export type EditContent = z.infer<typeof editContentSchema>;
export type EditPayload = z.infer<typeof editPayloadSchema>;
export type AttachmentPayload = z.infer<typeof attachmentPayloadSchema>;
export type EditEntry = OutboxEntry<EditPayload>;
export type AttachmentEntry = OutboxEntry<AttachmentPayload>;

export const EMPTY_EDIT: EditContent = {
  changes: {},
  confirmedFields: [],
  overrides: [],
  dismissedNotices: [],
};

export function isEmptyEdit(edit: EditContent): boolean {
  const lists = [edit.confirmedFields, edit.overrides, edit.dismissedNotices];
  return Object.keys(edit.changes).length === 0 && lists.every(list => list.length === 0);
}
