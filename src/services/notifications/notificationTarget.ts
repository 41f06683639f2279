import {z} from 'zod';

/** The data of a notification. The system keeps it across releases, so fields may only be added. */
export const notificationTargetSchema = z.object({
  kind: z.enum(['results', 'failures', 'reply']),
  accountKey: z.string(),
  workspaceId: z.string(),
  /** The `localId` of each announced upload, separated by spaces. */
  localIds: z.string().default(''),
  /** Set when the notification announces a single document. */
  documentId: z.string().optional(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** A workspace has at most one notification of each kind. */
export function getNotificationId({
  kind,
  workspaceId,
}: Pick<NotificationTarget, 'kind' | 'workspaceId'>): string {
  return `${kind}/${workspaceId}`;
}

export function getLocalIds({localIds}: NotificationTarget): string[] {
  return localIds.split(' ').filter(Boolean);
}
