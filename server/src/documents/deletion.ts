import {ProblemError} from '../http/problems.ts';
import {getDocumentPermissions, type DocumentAccess} from './documentAccess.ts';
import {scheduleMediaCleanup} from './documentMedia.ts';
import {deleteDocumentRow, type DocumentWrite} from './documentWriter.ts';

/** After the commit, `cleanUpMedia` removes the files ahead of the job that this schedules. */
export async function deleteDocument(
  write: DocumentWrite,
  {access, document}: DocumentAccess,
): Promise<void> {
  if (!getDocumentPermissions(access, document).canDelete) {
    throw new ProblemError('forbidden', 'Only the uploader, an owner or an admin may delete it.');
  }
  await deleteDocumentRow(write, document);
  await scheduleMediaCleanup(write.context, write.transaction, {document});
}
