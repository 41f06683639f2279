import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {OutgoingFile, ShareSheet} from '../ShareSheet';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {removeIfPresent} from './removeIfPresent';

/** The library's Android file provider exposes only the cache directory. */
const OUTGOING_DIRECTORY = `${fs.CachesDirectoryPath}/outgoing`;

/** The receiving app shows the file's name on disk, so each copy gets its readable name. */
async function copyForSharing(file: OutgoingFile, index: number): Promise<string> {
  const directory = `${OUTGOING_DIRECTORY}/${index}`;
  const path = `${directory}/${file.name.replace(/[/\\:]|^\./g, '_').slice(-80)}`;
  await fs.mkdir(directory);
  await fs.copyFile(convertUriToPath(file.uri), path);
  return convertPathToUri(path);
}

export function createShareSheet(): ShareSheet {
  // A receiving app may read a copy after the sheet closes. Copies go at the next start or share.
  const startupCleanup = removeIfPresent(OUTGOING_DIRECTORY).catch(() => undefined);

  return {
    async shareFiles(files) {
      await startupCleanup;
      await removeIfPresent(OUTGOING_DIRECTORY);
      const mimeTypes = [...new Set(files.map(file => file.mimeType))];
      await Share.open({
        urls: await Promise.all(files.map(copyForSharing)),
        type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
        failOnCancel: false,
      });
    },
  };
}
