import {getReadableName} from '../../exports/originalsExport.ts';
import {decryptCredentials} from '../credentials.ts';
import {DestinationError} from '../destinationErrors.ts';
import type {DestinationAdapter} from './destinationAdapter.ts';
import {readDocumentFile} from './documentFile.ts';
import {
  createWebdavClient,
  generateCandidatePaths,
  hashContent,
  type WebdavClient,
} from './webdavClient.ts';

/** The file has this content and is at one of these paths, if the last write took effect. */
interface DriveCheckpoint {
  paths: string[];
  contentHash: string;
}

async function findOwnFile(
  client: WebdavClient,
  checkpoint: DriveCheckpoint | null,
): Promise<{path: string; contentHash: string} | null> {
  for (const path of checkpoint?.paths ?? []) {
    const file = await client.findFile(path);
    if (file && file.contentHash === checkpoint?.contentHash) {
      return {path, contentHash: file.contentHash};
    }
  }
  return null;
}

/** Stores `DIRECTORY/YYYY/MM/NAME`. An edit that changes the name moves the file. */
export const driveAdapter: DestinationAdapter = {
  canUpdate: true,
  batchSize: 1,
  selectSentValues: getReadableName,
  async sendDocuments(context, destination, [{document, record, saveCheckpoint}]) {
    const client = createWebdavClient(context, decryptCredentials(context, destination));
    const ownFile = await findOwnFile(client, record.checkpoint as DriveCheckpoint | null);
    if (!ownFile && record.externalId !== null) {
      throw new DestinationError('record_locked', 'the file was changed, moved or deleted');
    }
    const {content, extension} = await readDocumentFile(context, document);
    const contentHash = ownFile?.contentHash ?? hashContent(content);
    const name = getReadableName(document);
    const basePath = [destination.directory, name.slice(0, 4), name.slice(5, 7), name].join('/');

    for (const path of generateCandidatePaths(basePath, extension)) {
      if (path === ownFile?.path) {
        return path;
      }
      // Some servers ignore preconditions, so a path is also checked before the write.
      if (await client.findFile(path)) {
        continue;
      }
      await saveCheckpoint({paths: ownFile ? [ownFile.path, path] : [path], contentHash});
      const isWritten = ownFile
        ? await client.moveFile(ownFile.path, path)
        : await client.writeFile(path, content, null);
      if (isWritten) {
        return path;
      }
    }
    throw new DestinationError('rejected', 'every candidate path is taken');
  },
};
