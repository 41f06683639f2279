import {and, DrizzleQueryError, eq} from 'drizzle-orm';
import {attachments} from '../attachments/tables.ts';
import type {ServerContext} from '../context.ts';
import type {Queryable} from '../db/database.ts';
import {isTransientDatabaseError} from '../db/errors.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {documents} from './tables.ts';

/** Longer than an upload request or an extraction can last. */
const CLEANUP_DELAY_SECONDS = 3600;

export interface DocumentLocation {
  workspaceId: string;
  id: string;
}

/** A document's media directory, or the subdirectory of one attachment or one set of pages. */
export interface MediaDirectory {
  document: DocumentLocation;
  subdirectory?: {kind: 'attachments' | 'pages'; id: string};
}

export function getWorkspaceMediaKey(workspaceId: string): string {
  return `workspaces/${workspaceId}`;
}

/** Resolves the key of an original, page, thumbnail or attachment to a media storage key. */
export function getMediaKey({workspaceId, id}: DocumentLocation, relativeKey?: string): string {
  const directoryKey = `${getWorkspaceMediaKey(workspaceId)}/documents/${id.slice(0, 2)}/${id}`;
  return relativeKey === undefined ? directoryKey : `${directoryKey}/${relativeKey}`;
}

async function isReferenced(
  queryable: Queryable,
  documentId: string,
  subdirectory: MediaDirectory['subdirectory'],
): Promise<boolean> {
  if (subdirectory?.kind === 'attachments') {
    const condition = and(
      eq(attachments.documentId, documentId),
      eq(attachments.id, subdirectory.id),
    );
    return (await queryable.$count(attachments, condition)) > 0;
  }
  const [row] = await queryable
    .select({thumbnailKey: documents.thumbnailKey})
    .from(documents)
    .where(eq(documents.id, documentId));
  return subdirectory ? !!row?.thumbnailKey?.startsWith(`pages/${subdirectory.id}/`) : !!row;
}

/** Deletes the directory unless a committed row refers to it. */
async function deleteUnreferencedMedia(
  {database, mediaStorage}: ServerContext,
  {document, subdirectory}: MediaDirectory,
): Promise<void> {
  if (!(await isReferenced(database, document.id, undefined))) {
    await mediaStorage.deleteFiles(getMediaKey(document));
  } else if (subdirectory && !(await isReferenced(database, document.id, subdirectory))) {
    await mediaStorage.deleteFiles(
      getMediaKey(document, `${subdirectory.kind}/${subdirectory.id}`),
    );
  }
}

export const cleanUpMediaJob = defineJob<MediaDirectory>({
  name: 'clean-up-media',
  retryLimit: 10,
  retryDelaySeconds: 60,
  timeoutSeconds: 120,
  handler: ({context, payload}) => deleteUnreferencedMedia(context, payload),
});

/** Guarantees that the directory is deleted if it ends up unreferenced, also after a crash. */
export async function scheduleMediaCleanup(
  {jobQueue}: ServerContext,
  queryable: Queryable,
  {document: {id, workspaceId}, subdirectory}: MediaDirectory,
): Promise<void> {
  const payload = {document: {id, workspaceId}, subdirectory};
  await jobQueue.enqueueJob(queryable, cleanUpMediaJob, payload, {
    startAfter: CLEANUP_DELAY_SECONDS,
  });
}

/** Cleans up ahead of the scheduled job, which also covers a failure here. */
export async function cleanUpMedia(
  context: ServerContext,
  directory: MediaDirectory,
): Promise<void> {
  try {
    await deleteUnreferencedMedia(context, directory);
  } catch (error) {
    context.logger.warn({err: error, documentId: directory.document.id}, 'Media cleanup deferred');
  }
}

/**
 * Runs `callback`, which writes files into `directory` and then commits the row that refers to
 * them. The files are deleted when it does not.
 */
export async function runWithMediaCleanup<Result>(
  context: ServerContext,
  directory: MediaDirectory,
  callback: () => Promise<Result>,
): Promise<Result> {
  await scheduleMediaCleanup(context, context.database, directory);
  try {
    const result = await callback();
    await cleanUpMedia(context, directory);
    return result;
  } catch (error) {
    // A commit whose connection was lost can still take effect, so the scheduled job decides.
    const isCommitPossible = error instanceof DrizzleQueryError && isTransientDatabaseError(error);
    if (!isCommitPossible) {
      await cleanUpMedia(context, directory);
    }
    throw error;
  }
}
