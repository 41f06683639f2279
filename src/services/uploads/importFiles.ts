import type {FileStorage} from '../../platform/FileStorage';
import type {ExternalFile} from '../../platform/types';
import {logError} from '../../utils/logError';
import type {UploadQueue} from './createUploadQueue';
import {getRejectionReason, type RejectionReason} from './FileRejectedError';

export interface RejectedFile {
  name: string;
  rejection: RejectionReason;
}

export interface ImportReport {
  queuedCount: number;
  rejectedFiles: RejectedFile[];
}

/** Queues each picked file as its own document. One rejected file does not affect the others. */
export async function importFiles(
  {uploadQueue, fileStorage}: {uploadQueue: UploadQueue; fileStorage: FileStorage},
  files: ExternalFile[],
  destination: {accountKey: string; workspaceId: string},
): Promise<ImportReport> {
  const rejectedFiles: RejectedFile[] = [];
  for (const file of files) {
    try {
      await uploadQueue.enqueueDocument({
        ...destination,
        source: 'import',
        mode: 'single',
        pages: [file],
      });
    } catch (error) {
      rejectedFiles.push({name: file.name, rejection: getRejectionReason(error)});
    }
    await fileStorage
      .releaseExternalFile(file.uri)
      .catch(error => logError('Releasing a picked file', error));
  }
  return {queuedCount: files.length - rejectedFiles.length, rejectedFiles};
}
